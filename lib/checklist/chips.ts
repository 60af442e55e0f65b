// The filter chips on offer, with their labels.
import type { Wording } from '@/constants/wording';
import { URGENCIES } from '@/lib/deadlines/urgency';
import { ITEM_STATES } from '@/lib/model/choices';
import type { Category } from '@/lib/model/records';
import type { ChipGroup } from './filters';

export interface FilterChip {
  group: ChipGroup;
  value: string;
  label: string;
}

export function filterChips(categories: readonly Category[], wording: Wording): FilterChip[] {
  return [
    ...ITEM_STATES.map((value): FilterChip => ({
      group: 'state',
      value,
      label: wording.states[value],
    })),
    ...URGENCIES.map((value): FilterChip => ({
      group: 'urgency',
      value,
      label: wording.urgencies[value],
    })),
    ...categories.map(({ id, name }): FilterChip => ({
      group: 'category',
      value: id,
      label: name,
    })),
  ];
}
