import { expect, it } from 'vitest';
import { progressOf } from '@/lib/checklist/progress';
import { groupDeadlines, nextDeadlines } from '@/lib/deadlines/agenda';
import { urgencyOn } from '@/lib/deadlines/urgency';
import { aChecklist, anItem, dayAfter, TODAY } from './support/builders';

const dated = [-1, 0, 1, 3, 4, 7, 8].map((days) =>
  anItem({ id: String(days), dueDate: dayAfter(TODAY, days) }),
);
const finished = anItem({ id: 'done', state: 'done', dueDate: '2027-01-01' });
const undated = anItem();
const { items } = aChecklist({ items: [undated, ...dated, finished].reverse() });

it('gives badges by the days left (acceptance check 3)', () => {
  expect([...dated, finished, undated].map(urgencyOn(TODAY))).toEqual([
    'overdue',
    'today',
    'within3Days',
    'within3Days',
    'withinWeek',
    'withinWeek',
    null,
    null,
    null,
  ]);
});

it('groups dated items by bucket, with done ones last', () => {
  expect(
    groupDeadlines(items, TODAY).map(
      (group) => `${group.bucket}: ${group.items.map(({ id }) => id).join()}`,
    ),
  ).toEqual([
    'overdue: -1',
    'today: 0',
    'within3Days: 1,3',
    'withinWeek: 4,7',
    'later: 8',
    'done: done',
  ]);
});

it('picks the next three open deadlines', () => {
  expect(nextDeadlines(items).map(({ id }) => id)).toEqual(['-1', '0', '1']);
});

it.each([
  [0, 0, null],
  [0, 4, 0],
  [1, 3, 33],
  [2, 3, 67],
  [1, 8, 13],
  [5, 5, 100],
])('shows %i done of %i as %s percent', (done, total, percent) => {
  const list = Array.from({ length: total }, (_, index) =>
    anItem({ state: index < done ? 'done' : 'inProgress' }),
  );
  expect(progressOf(list)).toEqual({ done, total, percent });
});
