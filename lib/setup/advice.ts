// What the catalogue has to say about one generated item. Looked up by key, never stored.
import { type Day, plusDays } from '@/lib/dates/day';
import type { Item, Profile } from '@/lib/model/records';
import { RULES_BY_KEY } from './catalogue';
import type { TemplateRule } from './rule';

type Target = Pick<Profile, 'goal' | 'targetDate'>;

export function ruleOf(item: Item): TemplateRule | undefined {
  return RULES_BY_KEY.get(item.templateKey ?? '');
}

/** The first day to get a paper that goes stale, while that day is still ahead. */
export function notBefore(item: Item, target: Target | null, today: Day): Day | null {
  const rule = ruleOf(item);
  if (!target || rule?.validDays === undefined || item.state === 'done') return null;
  // A paper kept from an earlier goal does not age against this target.
  if (!rule.offeredTo.some(({ goals }) => goals.includes(target.goal))) return null;
  const day = plusDays(target.targetDate, -rule.validDays);
  return day > today ? day : null;
}

/** The target was too near for the item's offset, so its date is later than the rule's. */
export function wasMovedUp({ dueDate, offsetDays }: Item, target: Target): boolean {
  return (
    dueDate !== null && offsetDays !== null && dueDate > plusDays(target.targetDate, -offsetDays)
  );
}

export function mayHaveMissedLegalLimit(item: Item, target: Target | null): boolean {
  return (
    target !== null &&
    item.state !== 'done' &&
    ruleOf(item)?.legal === true &&
    wasMovedUp(item, target)
  );
}
