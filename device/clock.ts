// Reports the current day at midnight and whenever the app comes to the foreground.
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { AppState } from 'react-native';
import { type Day, dayOf } from '@/lib/dates/day';

/** A long timer would miss a change of the clock or the time zone. */
const LONGEST_WAIT_MS = 60_000;

export const currentDay = (): Day => dayOf(new Date());

export function watchDay(onDay: (day: Day) => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const check = (): void => {
    clearTimeout(timer);
    onDay(currentDay());
    const now = Date.now();
    timer = setTimeout(
      check,
      Math.min(startOfDay(addDays(now, 1)).getTime() - now, LONGEST_WAIT_MS),
    );
  };
  const foreground = AppState.addEventListener('change', check);
  check();
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}
