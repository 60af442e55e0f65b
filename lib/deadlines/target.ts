// How due dates follow the target date.
import * as z from 'zod/mini';
import { type Day, earlier, later, plusDays } from '@/lib/dates/day';
import type { Checklist } from '@/lib/model/checklist';
import type { Goal } from '@/lib/model/choices';
import { type FieldProblem, type Item, profileSchema } from '@/lib/model/records';

export function targetDateSchema(today: Day): z.ZodMiniType<Day, Day> {
  return z.pipe(
    z.string().check(z.minLength(1, 'required' satisfies FieldProblem)),
    profileSchema.shape.targetDate.check(
      z.refine((day) => day >= today, 'pastDate' satisfies FieldProblem),
    ),
  );
}

/** `target − offset`, but never before `floor`. */
export function dueDateFor(target: Day, offsetDays: number, floor: Day): Day {
  return later(plusDays(target, -offsetDays), floor);
}

/** Never moves a date further into the past, and leaves real lateness visible. */
export function followTarget(item: Item, target: Day, today: Day, now: string): Item {
  if (item.offsetDays === null) return item;
  const dueDate = dueDateFor(target, item.offsetDays, earlier(item.dueDate ?? today, today));
  return dueDate === item.dueDate ? item : { ...item, dueDate, updatedAt: now };
}

export interface TargetShift {
  checklist: Checklist;
  previousTarget: Day;
  /** The old date of each item that moved, by id. */
  moved: ReadonlyMap<string, Day | null>;
  /** Dated items that did not move. */
  stayed: number;
}

export function shiftTarget(
  checklist: Checklist,
  targetDate: Day,
  today: Day,
  now: string,
): TargetShift | null {
  const { profile } = checklist;
  if (!profile) return null;
  const moved = new Map<string, Day | null>();
  const items = checklist.items.map((item) => {
    const shifted = followTarget(item, targetDate, today, now);
    if (shifted !== item) moved.set(item.id, item.dueDate);
    return shifted;
  });
  return {
    checklist: { ...checklist, profile: { ...profile, targetDate, updatedAt: now }, items },
    previousTarget: profile.targetDate,
    moved,
    stayed: items.filter((item) => item.dueDate !== null).length - moved.size,
  };
}

/** Brings back the old dates and keeps every edit made since. Null once another target is set. */
export function undoShift(checklist: Checklist, shift: TargetShift, now: string): Checklist | null {
  const { profile } = checklist;
  if (!profile || profile !== shift.checklist.profile) return null;
  return {
    ...checklist,
    profile: { ...profile, targetDate: shift.previousTarget, updatedAt: now },
    items: checklist.items.map((item) => {
      const dueDate = shift.moved.get(item.id);
      return dueDate === undefined || item.offsetDays === null
        ? item
        : { ...item, dueDate, updatedAt: now };
    }),
  };
}

export interface QuickPick {
  day: Day;
  /** Null for the next 1 April, when the working year starts. */
  inDays: number | null;
}

export function quickPicks(goal: Goal, today: Day): QuickPick[] {
  const ahead = (inDays: number): QuickPick => ({ day: plusDays(today, inDays), inDays });
  if (goal === 'licenseProcedure') return [7, 14].map(ahead);
  const year = Number(today.slice(0, 4));
  const april = `${today < `${year}-04-01` ? year : year + 1}-04-01`;
  return [...[30, 60, 90].map(ahead), { day: april, inDays: null }];
}
