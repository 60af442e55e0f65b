// Everything that a screen can do to the saved data. Each resolves to a falsy value if unsaved.
import { type Backup, checklistFrom } from '@/lib/backup/format';
import { withCategory } from '@/lib/checklist/categories';
import { type ItemForm, itemFromForm } from '@/lib/checklist/draft';
import { NEXT_STATE } from '@/lib/checklist/progress';
import type { Day } from '@/lib/dates/day';
import { shiftTarget, type TargetShift, undoShift } from '@/lib/deadlines/target';
import type { Checklist } from '@/lib/model/checklist';
import type { ItemState, Language } from '@/lib/model/choices';
import type { Item } from '@/lib/model/records';
import { applySetup, type SetupRequest } from '@/lib/setup/apply';
import type { Store } from './store';

export interface Actions {
  finishSetup(request: SetupRequest): Promise<boolean>;
  /** Resolves to the item in its new state. */
  cycleState(id: string): Promise<Item | null>;
  setState(id: string, state: ItemState): Promise<Item | null>;
  saveItem(id: string, form: ItemForm): Promise<boolean>;
  deleteItem(id: string): Promise<boolean>;
  /** Renames the category, or adds it if the id is new. */
  saveCategory(id: string, name: string): Promise<boolean>;
  changeTarget(targetDate: Day, today: Day): Promise<TargetShift | null>;
  undoTargetChange(shift: TargetShift): Promise<boolean>;
  restore(backup: Backup): Promise<boolean>;
  removeAds(purchaseToken: string): Promise<boolean>;
}

const now = (): string => new Date().toISOString();

export function createActions(store: Store, newId: () => string, language: Language): Actions {
  const replaceAll = (rebuild: (checklist: Checklist) => Checklist | null): Promise<boolean> =>
    store.commit((current) => {
      const checklist = rebuild(current);
      return checklist && { kind: 'whole', checklist };
    });

  async function changeState(
    id: string,
    next: (state: ItemState) => ItemState,
  ): Promise<Item | null> {
    let item: Item | null = null;
    const saved = await store.commit(() => {
      const before = store.itemById(id);
      if (!before) return null;
      item = { ...before, state: next(before.state), updatedAt: now() };
      return { kind: 'state', before, item };
    });
    return saved ? item : null;
  }

  return {
    finishSetup: (request) =>
      replaceAll((checklist) => applySetup(checklist, request, { now: now(), newId })),
    cycleState: (id) => changeState(id, (state) => NEXT_STATE[state]),
    setState: (id, state) => changeState(id, () => state),
    saveItem: (id, form) =>
      store.commit(() => ({
        kind: 'item',
        item: itemFromForm(id, form, store.itemById(id), now()),
        photos: form.photos,
      })),
    deleteItem: (itemId) => store.commit(() => ({ kind: 'removal', itemId })),
    saveCategory: (id, name) =>
      store.commit(({ categories }) => ({
        kind: 'categories',
        categories: withCategory(categories, id, name),
      })),

    async changeTarget(targetDate, today) {
      let shift: TargetShift | null = null;
      const saved = await replaceAll((checklist) => {
        shift = shiftTarget(checklist, targetDate, today, now());
        return shift?.checklist ?? null;
      });
      return saved ? shift : null;
    },
    undoTargetChange: (shift) => replaceAll((checklist) => undoShift(checklist, shift, now())),

    async restore(backup) {
      const saved = await replaceAll(() => checklistFrom(backup, language));
      // Restoring is also the way out of a failed load.
      if (saved && store.loadState.get().phase === 'failed') await store.load();
      return saved;
    },
    removeAds: (purchaseToken) =>
      store.saveEntitlement({ adsRemoved: true, purchaseToken, verifiedAt: now() }),
  };
}
