// Filter chips: OR within a group, AND across groups.
import { toggled } from '@/lib/collections';
import type { UrgencyOf } from '@/lib/deadlines/urgency';
import type { Item } from '@/lib/model/records';
import { FALLBACK_CATEGORY_ID } from './categories';

export type ChipGroup = 'state' | 'urgency' | 'category';
export type Filters = Record<ChipGroup, readonly string[]>;

export const NO_FILTERS: Filters = { state: [], urgency: [], category: [] };

export function toggleChip(filters: Filters, group: ChipGroup, value: string): Filters {
  return { ...filters, [group]: toggled(filters[group], value) };
}

export function hasFilters(filters: Filters): boolean {
  return Object.values(filters).some((values) => values.length > 0);
}

/** The filtered category, if there is just one. */
export function categoryForNewItem({ category: [first, ...others] }: Filters): string {
  return first !== undefined && others.length === 0 ? first : FALLBACK_CATEGORY_ID;
}

/** For each chip, the items that match it and the other groups. */
export type ChipCounts = Record<ChipGroup, Map<string, number>>;

export function copyCounts(counts?: ChipCounts): ChipCounts {
  return {
    state: new Map(counts?.state),
    urgency: new Map(counts?.urgency),
    category: new Map(counts?.category),
  };
}

export function addTo(counts: Map<string, number>, key: string, amount: number): void {
  counts.set(key, (counts.get(key) ?? 0) + amount);
}

/** Adds an item to the counts (or takes it out, with −1) and says whether it passes the filters. */
export type Tally = (item: Item, counts: ChipCounts, weight: 1 | -1) => boolean;

export function tallyFor({ state, urgency, category }: Filters, urgencyOf: UrgencyOf): Tally {
  return (item, counts, weight) => {
    const bucket = urgencyOf(item);
    const inState = state.length === 0 || state.includes(item.state);
    const inUrgency = urgency.length === 0 || (bucket !== null && urgency.includes(bucket));
    const inCategory = category.length === 0 || category.includes(item.categoryId);
    if (inUrgency && inCategory) addTo(counts.state, item.state, weight);
    if (inState && inCategory && bucket) addTo(counts.urgency, bucket, weight);
    if (inState && inUrgency) addTo(counts.category, item.categoryId, weight);
    return inState && inUrgency && inCategory;
  };
}
