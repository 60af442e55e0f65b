// Shows what Finish would do by doing it on a copy, so that the two cannot disagree.
import { byDueDate, type Checklist } from '@/lib/model/checklist';
import type { Item } from '@/lib/model/records';
import { mayHaveMissedLegalLimit, wasMovedUp } from './advice';
import { applySetup, type SetupRequest } from './apply';

export interface PreviewLine {
  item: Item;
  categoryId: string;
  fate: 'new' | 'kept' | 'removed' | 'skipped';
  /** The key to tick or untick, or null where the user has no choice. */
  tickKey: string | null;
  mayMissLegalLimit: boolean;
}

/** What Replace would take away. */
export interface SetupLosses {
  /** Items whose state goes back to todo, or goes with them. */
  progress: number;
  items: number;
  photos: number;
  notes: number;
  numbers: number;
}

export interface SetupPreview {
  /** Generated items only, by due date. */
  lines: PreviewLine[];
  ownItems: number;
  total: number;
  /** Items that start as due today because the target is near. */
  startingToday: number;
  losses: SetupLosses;
}

export const staysListed = ({ fate }: PreviewLine): boolean => fate === 'new' || fate === 'kept';

const isGenerated = (item: Item): boolean => item.origin === 'template';

export function previewSetup(checklist: Checklist, request: SetupRequest): SetupPreview {
  const { answers, mode, unticked, today } = request;
  let serial = 0;
  const stamp = { now: '', newId: () => `preview-${serial++}` };
  const before = checklist.items.filter(isGenerated);
  const oldIds = new Set(before.map((item) => item.id));
  const allTicked = applySetup(
    { ...checklist, items: before },
    { ...request, unticked: [] },
    stamp,
  ).items;
  const survivingIds = new Set(allTicked.map((item) => item.id));

  const lineFor = (item: Item): PreviewLine => {
    const isOld = oldIds.has(item.id);
    const survives = survivingIds.has(item.id);
    const tickKey = survives && (!isOld || mode === 'replace') ? item.templateKey : null;
    const stays = survives && (tickKey === null || !unticked.includes(tickKey));
    return {
      item,
      categoryId: item.categoryId,
      fate: stays ? (isOld ? 'kept' : 'new') : isOld ? 'removed' : 'skipped',
      tickKey,
      mayMissLegalLimit: stays && mayHaveMissedLegalLimit(item, answers),
    };
  };

  const lines = [...allTicked, ...before.filter((item) => !survivingIds.has(item.id))]
    .sort(byDueDate)
    .map(lineFor);
  const staying = lines.filter(staysListed).map(({ item }) => item);
  const removed = lines.filter(({ fate }) => fate === 'removed').map(({ item }) => item);
  const ownItems = checklist.items.length - before.length;

  return {
    lines,
    ownItems,
    total: staying.length + ownItems,
    startingToday: staying.filter(
      (item) =>
        item.state !== 'done' &&
        item.dueDate === today &&
        (!oldIds.has(item.id) || wasMovedUp(item, answers)),
    ).length,
    losses: {
      progress: mode === 'replace' ? before.filter((item) => item.state !== 'todo').length : 0,
      items: removed.length,
      photos: removed.reduce((sum, item) => sum + item.photoIds.length, 0),
      notes: removed.filter((item) => item.notes !== '').length,
      numbers: removed.filter((item) => item.licenseNumber).length,
    },
  };
}
