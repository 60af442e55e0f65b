// The submission summary, as lines of text.
import type { Wording } from '@/constants/wording';
import { groupByCategory } from '@/lib/checklist/categories';
import type { Day } from '@/lib/dates/day';
import type { Checklist } from '@/lib/model/checklist';
import type { ItemState } from '@/lib/model/choices';
import type { Item } from '@/lib/model/records';

export const SUMMARY_SCOPES = ['all', 'done'] as const;
export type SummaryScope = (typeof SUMMARY_SCOPES)[number];

export type SummaryLine =
  | { kind: 'fact' | 'heading' | 'closing'; text: string }
  | { kind: 'item'; text: string; state: ItemState };

const MARKS: Record<ItemState, string> = { todo: '☐', inProgress: '◐', done: '☑' };

export function summarize(
  { profile, categories, items }: Checklist,
  scope: SummaryScope,
  today: Day,
  wording: Wording,
): SummaryLine[] {
  const { summary, goals } = wording;
  const lineFor = ({ title, dueDate, licenseNumber, state }: Item): SummaryLine => ({
    kind: 'item',
    state,
    text: [title, dueDate, licenseNumber].filter(Boolean).join(' — '),
  });
  const facts = profile
    ? [summary.goal(goals[profile.goal].name), summary.target(profile.targetDate)]
    : [];
  const included = scope === 'done' ? items.filter((item) => item.state === 'done') : items;

  return [
    ...facts.map((text): SummaryLine => ({ kind: 'fact', text })),
    ...groupByCategory(included, categories).flatMap(({ category, members }): SummaryLine[] => [
      { kind: 'heading', text: category.name },
      ...members.map(lineFor),
    ]),
    { kind: 'closing', text: summary.generated(today) },
  ];
}

export function lineAsText(line: SummaryLine): string {
  return line.kind === 'item' ? `${MARKS[line.state]} ${line.text}` : line.text;
}

export function summaryAsText(lines: readonly SummaryLine[]): string {
  const startsBlock = ({ kind }: SummaryLine): boolean => kind === 'heading' || kind === 'closing';
  return lines
    .map((line) => (startsBlock(line) ? '\n' : '') + lineAsText(line))
    .join('\n')
    .trim();
}
