// How an item advances, and how far the whole list has come.
import type { ItemState } from '@/lib/model/choices';
import type { Item } from '@/lib/model/records';

export const NEXT_STATE: Record<ItemState, ItemState> = {
  todo: 'inProgress',
  inProgress: 'done',
  done: 'todo',
};

export interface Progress {
  done: number;
  total: number;
  /** Null when there are no items. */
  percent: number | null;
}

export function progressOf(items: readonly Item[]): Progress {
  const done = items.filter((item) => item.state === 'done').length;
  const total = items.length;
  return { done, total, percent: total === 0 ? null : Math.round((done * 100) / total) };
}
