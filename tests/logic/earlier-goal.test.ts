import { expect, test } from 'vitest';
import { formOf, itemFromForm } from '@/lib/checklist/draft';
import type { Checklist } from '@/lib/model/checklist';
import type { Goal } from '@/lib/model/choices';
import { applySetup, type SetupMode } from '@/lib/setup/apply';

let serial = 0;
const stamp = { now: '2027-01-06T00:00:00Z', newId: () => `id-${serial++}` };

function run(checklist: Checklist, mode: SetupMode, goal: Goal, targetDate: string) {
  const answers = {
    goal,
    targetDate,
    employmentStatus: 'employed',
    workplaceType: 'hospital',
    certifications: ['RN'],
  } as const;
  return applySetup(
    checklist,
    { answers, mode, unticked: [], today: '2027-01-06', language: 'en' },
    stamp,
  );
}

test('Replace dates an earlier goal’s papers afresh, except one that was then dated by hand', () => {
  const first = run(
    { profile: null, categories: [], items: [], photos: [] },
    'add',
    'jobChange',
    '2027-04-11',
  );
  const second = run(first, 'add', 'certRenewal', '2027-07-15');
  const items = second.items.map((item) =>
    item.templateKey === 'id-photo'
      ? itemFromForm(item.id, { ...formOf(item, []), dueDate: '2027-02-01' }, item, stamp.now)
      : item,
  );
  const third = run({ ...second, items }, 'replace', 'jobChange', '2027-05-01');
  const paper = (key: string) => third.items.find((item) => item.templateKey === key);
  expect(paper('resume')).toMatchObject({ dueDate: '2027-03-07', offsetDays: 55 });
  expect(paper('id-photo')).toMatchObject({ dueDate: '2027-02-01', offsetDays: null });
});
