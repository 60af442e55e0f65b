import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { WORDINGS } from '@/constants/wording';
import { filterChips } from '@/lib/checklist/chips';
import { categoryForNewItem, type Filters, NO_FILTERS } from '@/lib/checklist/filters';
import { afterStateChange, buildListing, type Listing } from '@/lib/checklist/listing';
import { URGENCIES } from '@/lib/deadlines/urgency';
import { applyChange, type Checklist } from '@/lib/model/checklist';
import { ITEM_STATES, SEEDED_CATEGORY_IDS } from '@/lib/model/choices';
import { anyItem, anyState, seeded } from './support/arbitraries';
import { aChecklist, anItem, present, TODAY } from './support/builders';

const CHIPS = filterChips(aChecklist().categories, WORDINGS.en);
const anyList = fc
  .array(anyItem, { minLength: 15, maxLength: 40 })
  .map((items) => aChecklist({ items }));
const anyQuery = fc.constantFrom('', 'けんこう', 'コピー', 'health');
const anyFilters = fc.record({
  state: fc.subarray([...ITEM_STATES]),
  urgency: fc.subarray([...URGENCIES]),
  category: fc.subarray([...SEEDED_CATEGORY_IDS]),
});

const listingOf = (list: Checklist, query: string, filters: Filters): Listing =>
  buildListing(list, { query, filters, folded: [], pinned: new Set() }, TODAY);
const countsOf = ({ counts }: Listing): number[] =>
  CHIPS.map(({ group, value }) => counts[group].get(value) ?? 0);

it('joins chips by OR within a group and AND across groups', () => {
  const items = ITEM_STATES.flatMap((state) =>
    ['health', 'other'].map((categoryId) =>
      anItem({ id: `${state} ${categoryId}`, state, categoryId }),
    ),
  );
  const { shown } = listingOf(aChecklist({ items }), '', {
    state: ['todo', 'done'],
    urgency: [],
    category: ['health'],
  });
  expect(shown.map(({ id }) => id)).toEqual(['done health', 'todo health']);
});

it('counts for each chip what it gives when chosen alone in its group', () => {
  fc.assert(
    fc.property(anyList, anyQuery, anyFilters, (list, query, filters) => {
      expect(countsOf(listingOf(list, query, filters))).toEqual(
        CHIPS.map(
          ({ group, value }) =>
            listingOf(list, query, { ...filters, [group]: [value] }).shown.length,
        ),
      );
    }),
    seeded(150),
  );
});

it('adjusts the counts after a tap to what a rebuild gives', () => {
  fc.assert(
    fc.property(anyList, anyQuery, anyFilters, anyState, (list, query, filters, state) => {
      const listing = listingOf(list, query, filters);
      fc.pre(listing.shown.length > 0);
      const before = present(listing.shown[0]);
      const change = { kind: 'state', before, item: { ...before, state } } as const;
      const adjusted = afterStateChange(listing, change, filters, TODAY);
      const rebuilt = listingOf(applyChange(list, change), query, filters);
      expect(countsOf(adjusted)).toEqual(countsOf(rebuilt));
      expect(adjusted.progress).toEqual(rebuilt.progress);
    }),
    seeded(150),
  );
});

it('files a new item in the filtered category if there is just one', () => {
  const chosen = [[], ['health'], ['health', 'license']];
  expect(chosen.map((category) => categoryForNewItem({ ...NO_FILTERS, category }))).toEqual([
    'other',
    'health',
    'other',
  ]);
});
