// Dated items as Home and Deadlines show them. Both take items in due-date order.
import { groupBy } from '@/lib/collections';
import type { Day } from '@/lib/dates/day';
import type { Item } from '@/lib/model/records';
import { URGENCIES, urgencyOn } from './urgency';

const BUCKETS = [...URGENCIES, 'later', 'done'] as const;
export type DeadlineBucket = (typeof BUCKETS)[number];

export interface DeadlineGroup {
  bucket: DeadlineBucket;
  items: Item[];
}

export function groupDeadlines(items: readonly Item[], today: Day): DeadlineGroup[] {
  const urgencyOf = urgencyOn(today);
  const groups = groupBy(
    items.filter((item) => item.dueDate !== null),
    (item): DeadlineBucket => urgencyOf(item) ?? (item.state === 'done' ? 'done' : 'later'),
  );
  return BUCKETS.map((bucket) => ({ bucket, items: groups.get(bucket) ?? [] })).filter(
    (group) => group.items.length > 0,
  );
}

export function openDeadlines(items: readonly Item[]): Item[] {
  return items.filter((item) => item.dueDate !== null && item.state !== 'done');
}

export const nextDeadlines = (items: readonly Item[]): Item[] => openDeadlines(items).slice(0, 3);
