import { describe, expect, it } from 'vitest';
import { quickPicks, shiftTarget, undoShift } from '@/lib/deadlines/target';
import type { Checklist } from '@/lib/model/checklist';
import { aChecklist, anItem, aProfile, NOW, present, TARGET, TODAY } from './support/builders';

const list = aChecklist({
  profile: aProfile(),
  items: [
    anItem({ id: 'late', dueDate: '2027-01-05', offsetDays: 65 }),
    anItem({ id: 'byHand', dueDate: '2027-02-01' }),
    anItem({ id: 'follows', dueDate: '2027-02-25', offsetDays: 14 }),
    anItem({ id: 'undated' }),
  ],
});
const dates = ({ items }: Checklist): (string | null)[] => items.map((item) => item.dueDate);
const shiftTo = (target: string, from = list) => present(shiftTarget(from, target, TODAY, NOW));

describe('a target shift', () => {
  it('moves items with an offset, and counts them (acceptance check 4)', () => {
    const { checklist, moved, stayed } = shiftTo('2027-03-21');
    expect(dates(checklist)).toEqual(['2027-01-15', '2027-02-01', '2027-03-07', null]);
    expect([moved.size, stayed]).toEqual([2, 1]);
  });

  it('never moves a date further into the past, nor hides lateness', () => {
    expect(dates(shiftTo('2027-01-12').checklist)).toEqual([
      '2027-01-05',
      '2027-02-01',
      TODAY,
      null,
    ]);
  });

  it('is undone without losing edits made since', () => {
    const shift = shiftTo('2027-03-21');
    const items = shift.checklist.items.map((item) =>
      item.id === 'follows' ? { ...item, dueDate: '2027-05-05', offsetDays: null } : item,
    );
    const undone = present(undoShift({ ...shift.checklist, items }, shift, NOW));
    expect(dates(undone)).toEqual(['2027-01-05', '2027-02-01', '2027-05-05', null]);
    expect(undone.profile?.targetDate).toBe(TARGET);
  });

  it('cannot be undone once another target is set', () => {
    const shift = shiftTo('2027-03-21');
    expect(undoShift(shiftTo('2027-04-01', shift.checklist).checklist, shift, NOW)).toBeNull();
  });
});

it('offers quick picks by goal', () => {
  const days = (...args: Parameters<typeof quickPicks>): string[] =>
    quickPicks(...args).map(({ day }) => day);
  expect(days('jobChange', TODAY)).toEqual(['2027-02-09', TARGET, '2027-04-10', '2027-04-01']);
  expect(days('jobChange', '2027-04-01').at(-1)).toBe('2028-04-01');
  expect(days('licenseProcedure', TODAY)).toEqual(['2027-01-17', '2027-01-24']);
});
