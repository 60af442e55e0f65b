// What Finish does to the checklist, on a first run and on a re-run. Items match by key.
import type { Day } from '@/lib/dates/day';
import { followTarget } from '@/lib/deadlines/target';
import type { Checklist } from '@/lib/model/checklist';
import type { Goal, Language } from '@/lib/model/choices';
import type { Item, Profile, Stamp } from '@/lib/model/records';
import type { Answers } from './answers';
import { activeExtras } from './offer';
import { planChecklist, type PlannedItem } from './plan';

export const SETUP_MODES = ['add', 'replace'] as const;
export type SetupMode = (typeof SETUP_MODES)[number];

export interface SetupRequest {
  answers: Answers;
  mode: SetupMode;
  /** Keys of offered papers that the user does not want. */
  unticked: readonly string[];
  today: Day;
  language: Language;
}

/** Replace suits a fresh round of the same goal; otherwise Add, which loses nothing. */
export function suggestedMode(profile: Profile | null, goal: Goal, today: Day): SetupMode {
  return profile?.goal === goal && profile.targetDate < today ? 'replace' : 'add';
}

function newItem(planned: PlannedItem, { now, newId }: Stamp): Item {
  return {
    ...planned,
    id: newId(),
    state: 'todo',
    licenseNumber: null,
    notes: '',
    photoIds: [],
    origin: 'template',
    createdAt: now,
    updatedAt: now,
  };
}

/** Afresh and in todo, but with the photos, notes, number and any date set by hand. */
function regenerated({ fromEarlierGoal, ...item }: Item, planned: PlannedItem, now: string): Item {
  const handSet = item.offsetDays === null &&
    !fromEarlierGoal && { dueDate: item.dueDate, offsetDays: null };
  return { ...item, ...planned, ...handSet, state: 'todo', updatedAt: now };
}

export function applySetup(checklist: Checklist, request: SetupRequest, stamp: Stamp): Checklist {
  const { answers, mode, unticked, today, language } = request;
  const { now } = stamp;
  const offered = new Map(
    planChecklist(answers, today, language).map((planned) => [planned.templateKey, planned]),
  );
  const goalChanged = checklist.profile?.goal !== answers.goal;

  const carriedOver = (item: Item): Item[] => {
    if (item.origin === 'user') return [item];
    const planned = offered.get(item.templateKey ?? '');
    if (mode === 'replace') {
      return planned && !unticked.includes(planned.templateKey)
        ? [regenerated(item, planned, now)]
        : [];
    }
    if (item.offsetDays === null) return [item];
    // The new target is another goal's date, which must not move this paper.
    if (goalChanged && !planned)
      return [{ ...item, offsetDays: null, fromEarlierGoal: true, updatedAt: now }];
    const offsetDays = planned?.offsetDays ?? item.offsetDays;
    return [followTarget({ ...item, offsetDays }, answers.targetDate, today, now)];
  };

  const kept = checklist.items.flatMap(carriedOver);
  const keptIds = new Set(kept.map((item) => item.id));
  const settledKeys = new Set([...unticked, ...kept.map((item) => item.templateKey)]);
  const added = [...offered.values()]
    .filter((planned) => !settledKeys.has(planned.templateKey))
    .map((planned) => newItem(planned, stamp));

  return {
    profile: {
      ...answers,
      certifications: [...answers.certifications],
      extras: activeExtras(answers),
      createdAt: checklist.profile?.createdAt ?? now,
      updatedAt: now,
    },
    categories: checklist.categories,
    items: [...kept, ...added],
    photos: checklist.photos.filter((photo) => keptIds.has(photo.itemId)),
  };
}
