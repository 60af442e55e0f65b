// What the Documents screen shows for a query and some chips.
import type { Day } from '@/lib/dates/day';
import { urgencyOn } from '@/lib/deadlines/urgency';
import type { Checklist } from '@/lib/model/checklist';
import type { Category, Item } from '@/lib/model/records';
import { groupByCategory } from './categories';
import { addTo, type ChipCounts, copyCounts, type Filters, tallyFor } from './filters';
import { search } from './search';
import type { WordMatcher } from './words/matcher';

export interface Criteria {
  query: string;
  filters: Filters;
  /** Ids of categories whose rows are hidden under their heading. */
  folded: readonly string[];
  /** Ids of rows that stay although a tap has taken them out of the filters. */
  pinned: ReadonlySet<string>;
}

/** A heading, or an item's id. Rows read their own item, so a tap leaves this list as it is. */
export type ListRow = { category: Category; folded: boolean } | string;

export interface Listing {
  rows: readonly ListRow[];
  /** Includes the items of folded groups. */
  shown: readonly Item[];
  total: number;
  matchers: readonly WordMatcher[];
  counts: ChipCounts;
  /** Of whole categories, whatever the criteria, by category id. */
  progress: { done: Map<string, number>; total: Map<string, number> };
}

const doneness = (item: Item): number => (item.state === 'done' ? 1 : 0);

function progressByCategory(items: readonly Item[]): Listing['progress'] {
  const progress = { done: new Map<string, number>(), total: new Map<string, number>() };
  for (const item of items) {
    addTo(progress.done, item.categoryId, doneness(item));
    addTo(progress.total, item.categoryId, 1);
  }
  return progress;
}

export function buildListing(
  { items, categories }: Checklist,
  criteria: Criteria,
  today: Day,
): Listing {
  const { hits, matchers } = search(items, criteria.query);
  const tally = tallyFor(criteria.filters, urgencyOn(today));
  const counts = copyCounts();
  const shown = hits.filter((item) => tally(item, counts, 1) || criteria.pinned.has(item.id));
  const rows = groupByCategory(shown, categories).flatMap(({ category, members }): ListRow[] => {
    const folded = criteria.folded.includes(category.id);
    return [{ category, folded }, ...(folded ? [] : members.map((item) => item.id))];
  });
  return {
    rows,
    shown,
    total: items.length,
    matchers,
    counts,
    progress: progressByCategory(items),
  };
}

/** The listing after a shown item changed state: the same rows, with the counts adjusted. */
export function afterStateChange(
  listing: Listing,
  { before, item }: { before: Item; item: Item },
  filters: Filters,
  today: Day,
): Listing {
  const tally = tallyFor(filters, urgencyOn(today));
  const counts = copyCounts(listing.counts);
  tally(before, counts, -1);
  tally(item, counts, 1);
  const done = new Map(listing.progress.done);
  addTo(done, item.categoryId, doneness(item) - doneness(before));
  return { ...listing, counts, progress: { ...listing.progress, done } };
}
