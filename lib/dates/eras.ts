// The Japanese eras that a working nurse's papers can be dated in.
import type { Day } from './day';

export interface Era {
  name: { ja: string; en: string };
  firstDay: Day;
}

/** Newest first. Each ends the day before the one above it starts. */
export const ERAS: readonly Era[] = [
  { name: { ja: '令和', en: 'Reiwa' }, firstDay: '2019-05-01' },
  { name: { ja: '平成', en: 'Heisei' }, firstDay: '1989-01-08' },
  { name: { ja: '昭和', en: 'Showa' }, firstDay: '1926-12-25' },
];

export function eraOf(day: Day): Era | undefined {
  return ERAS.find((era) => day >= era.firstDay);
}

/** What to add to a year of this era to get the Western year. */
export function yearOffset(era: Era): number {
  return Number(era.firstDay.slice(0, 4)) - 1;
}
