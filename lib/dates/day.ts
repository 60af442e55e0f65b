// Calendar days in local time. They never pass through UTC, and they sort as plain strings.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD` */
export type Day = string;

export function dayOf(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

/** Noon, so that a picker or a clock change cannot tip it into another day. */
export function noonOf(day: Day): Date {
  return parseISO(`${day}T12:00`);
}

export function isDay(text: string): boolean {
  const parts = /^([1-9]\d{3})-(\d\d)-(\d\d)$/.exec(text);
  return parts !== null && isExists(Number(parts[1]), Number(parts[2]) - 1, Number(parts[3]));
}

export function plusDays(day: Day, days: number): Day {
  return dayOf(addDays(noonOf(day), days));
}

/** Negative when `day` has passed. */
export function daysUntil(day: Day, today: Day): number {
  return differenceInCalendarDays(noonOf(day), noonOf(today));
}

export const earlier = (a: Day, b: Day): Day => (a < b ? a : b);
export const later = (a: Day, b: Day): Day => (a > b ? a : b);
