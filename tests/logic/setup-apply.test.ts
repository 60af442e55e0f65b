import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { shiftTarget } from '@/lib/deadlines/target';
import type { Checklist } from '@/lib/model/checklist';
import type { Item } from '@/lib/model/records';
import { mayHaveMissedLegalLimit, notBefore } from '@/lib/setup/advice';
import { answersSchema, toggleCertification } from '@/lib/setup/answers';
import { applySetup, type SetupRequest, suggestedMode } from '@/lib/setup/apply';
import { planChecklist } from '@/lib/setup/plan';
import { previewSetup, staysListed } from '@/lib/setup/preview';
import { anyDay, anyRequest, seeded } from './support/arbitraries';
import {
  aChecklist,
  anItem,
  aPhoto,
  aProfile,
  aRequest,
  itemWithKey,
  NOW,
  present,
  someAnswers,
  STAMP,
  TODAY,
} from './support/builders';

const finish = (checklist: Checklist, request: SetupRequest): Checklist =>
  applySetup(checklist, request, STAMP);
const OWN = anItem({ title: 'Resume (履歴書)', dueDate: '2027-01-20', state: 'done' });
const first = finish(aChecklist({ items: [OWN] }), aRequest());

const EDITS: Record<string, Partial<Item>> = {
  resume: {
    state: 'done',
    title: 'Mine',
    notes: 'Two copies',
    licenseNumber: '12345',
    photoIds: ['kept'],
  },
  'work-history': { dueDate: '2027-02-02', offsetDays: null },
  'resignation-letter': {
    state: 'inProgress',
    notes: 'By hand',
    licenseNumber: '67890',
    photoIds: ['lost'],
  },
};
const used: Checklist = {
  ...first,
  items: first.items.map((item) => ({ ...item, ...EDITS[item.templateKey ?? ''] })),
  photos: [
    aPhoto('kept', itemWithKey(first, 'resume').id),
    aPhoto('lost', itemWithKey(first, 'resignation-letter').id),
  ],
};

describe('Add missing items', () => {
  it('adds what is lacking, keeps edits, and follows the new target', () => {
    const after = finish(
      used,
      aRequest(
        { workplaceType: 'homeVisit', targetDate: '2027-03-21' },
        { unticked: ['vehicle-insurance'] },
      ),
    );
    expect(itemWithKey(after, 'resume')).toMatchObject({ ...EDITS.resume, dueDate: '2027-01-25' });
    expect(itemWithKey(after, 'driving-license').dueDate).toBe('2027-02-19');
    expect(after.items.map((item) => item.templateKey)).not.toContain('vehicle-insurance');
    expect(after.photos).toEqual(used.photos);
  });

  it('does not move the resignation letter for a July renewal', () => {
    const after = finish(used, aRequest({ goal: 'certRenewal', targetDate: '2027-07-01' }));
    expect(itemWithKey(after, 'resignation-letter')).toMatchObject({
      dueDate: '2027-02-04',
      offsetDays: null,
    });
  });
});

describe('Replace generated items', () => {
  const request = aRequest({ employmentStatus: 'notWorking' }, { mode: 'replace' });

  it('starts afresh, keeping photos, notes, numbers and hand-set dates', () => {
    const after = finish(used, request);
    expect(itemWithKey(after, 'resume')).toMatchObject({
      ...EDITS.resume,
      state: 'todo',
      title: 'Resume (履歴書)',
    });
    expect(itemWithKey(after, 'work-history').dueDate).toBe('2027-02-02');
    expect(after.photos.map(({ id }) => id)).toEqual(['kept']);
  });

  it('counts what is lost', () => {
    const keptIds = finish(used, request).items.map(({ id }) => id);
    const items = used.items.filter(({ id }) => !keptIds.includes(id)).length;
    expect(previewSetup(used, request).losses).toEqual({
      progress: 2,
      items,
      photos: 1,
      notes: 1,
      numbers: 1,
    });
    expect(previewSetup(used, { ...request, mode: 'add' }).losses).toEqual({
      progress: 0,
      items: 0,
      photos: 0,
      notes: 0,
      numbers: 0,
    });
  });

  it('is suggested only for the same goal after its target', () => {
    expect(suggestedMode(aProfile(), 'jobChange', '2027-03-12')).toBe('replace');
    expect(suggestedMode(aProfile(), 'jobChange', '2027-03-11')).toBe('add');
    expect(suggestedMode(aProfile(), 'certRenewal', '2027-03-12')).toBe('add');
  });
});

describe('any re-run', () => {
  it('does what its preview shows', () => {
    const lines = (items: Item[]): string[] =>
      items.map((item) => [item.templateKey, item.title, item.dueDate, item.state].join()).sort();
    fc.assert(
      fc.property(anyRequest, (request) => {
        const preview = previewSetup(used, request);
        const { items } = finish(used, request);
        expect(lines(preview.lines.filter(staysListed).map(({ item }) => item))).toEqual(
          lines(items.filter((item) => item.origin === 'template')),
        );
        expect(preview.total).toBe(items.length);
      }),
      seeded(150),
    );
  });

  it('changes nothing when Add missing follows it', () => {
    fc.assert(
      fc.property(anyRequest, (request) => {
        const once = finish(used, request);
        expect(finish(once, { ...request, mode: 'add' })).toEqual(once);
      }),
      seeded(150),
    );
  });

  it('or shift leaves own items and hand-set dates alone', () => {
    const handSetId = itemWithKey(used, 'work-history').id;
    fc.assert(
      fc.property(
        fc.array(fc.oneof(anyRequest, anyDay(0, 200)), { minLength: 1, maxLength: 5 }),
        (steps) => {
          let checklist = used;
          for (const step of steps) {
            checklist =
              typeof step === 'string'
                ? present(shiftTarget(checklist, step, TODAY, NOW)).checklist
                : finish(checklist, step);
            expect(checklist.items.filter((item) => item.origin === 'user')).toEqual([OWN]);
            expect(
              checklist.items.filter(
                ({ id, dueDate }) => id === handSetId && dueDate !== '2027-02-02',
              ),
            ).toEqual([]);
          }
        },
      ),
      seeded(150),
    );
  });

  it('for another goal never moves the earlier goal’s deadlines, nor does a later shift', () => {
    fc.assert(
      fc.property(anyRequest, anyRequest, anyDay(0, 200), (earlier, later, target) => {
        fc.pre(earlier.answers.goal !== later.answers.goal);
        const before = finish(aChecklist(), earlier);
        const offered = planChecklist(later.answers, TODAY, 'en').map((item) => item.templateKey);
        const after = present(
          shiftTarget(finish(before, { ...later, mode: 'add' }), target, TODAY, NOW),
        ).checklist;
        const dates = ({ items }: Checklist): unknown =>
          items
            .filter((item) => !offered.includes(item.templateKey ?? ''))
            .map((item) => [item.id, item.dueDate]);
        expect(dates(after)).toEqual(dates(before));
      }),
      seeded(150),
    );
  });
});

describe('advice', () => {
  it('says from which day to get a paper that goes stale', () => {
    const target = aProfile({ targetDate: '2027-06-01' });
    const check = itemWithKey(first, 'hiring-health-check');
    expect(notBefore(check, target, TODAY)).toBe('2027-03-04');
    expect(notBefore(check, target, '2027-03-04')).toBeNull();
    expect(notBefore({ ...check, state: 'done' }, target, TODAY)).toBeNull();
    expect(notBefore(check, { ...target, goal: 'certRenewal' }, TODAY)).toBeNull();
    expect(notBefore(itemWithKey(first, 'resume'), target, TODAY)).toBeNull();
  });

  it.each([
    ['2027-02-13', true],
    ['2027-02-14', false],
  ])('with the target %s, a 35-day legal limit may have passed: %s', (targetDate, expected) => {
    const list = finish(
      aChecklist(),
      aRequest({ goal: 'returnToWork', employmentStatus: 'onLeave', targetDate }),
    );
    expect(mayHaveMissedLegalLimit(itemWithKey(list, 'night-work-exemption'), list.profile)).toBe(
      expected,
    );
    expect(mayHaveMissedLegalLimit(itemWithKey(list, 'return-interview'), list.profile)).toBe(
      false,
    );
  });

  it('counts the items that start as due today', () => {
    const startingToday = (targetDate: string): number =>
      previewSetup(aChecklist(), aRequest({ targetDate })).startingToday;
    expect(['2027-03-11', '2027-03-05'].map(startingToday)).toEqual([0, 2]);
  });
});

describe('answers', () => {
  it.each([
    [{ targetDate: TODAY }, undefined],
    [{ targetDate: '2027-01-09' }, 'pastDate'],
    [{ targetDate: '2027-02-30' }, 'notADate'],
    [{ targetDate: '' }, 'required'],
    [{ goal: 'licenseProcedure' as const, extras: [] }, 'noProcedure'],
  ])('%j have the problem %s', (fields, problem) => {
    expect(answersSchema(TODAY).safeParse(someAnswers(fields)).error?.issues[0]?.message).toBe(
      problem,
    );
  });

  it('tick RN with a qualification built on it', () => {
    expect(toggleCertification([], 'midwife')).toEqual(['RN', 'midwife']);
    expect(toggleCertification([], 'LPN')).toEqual(['LPN']);
    expect(toggleCertification(['RN', 'PHN'], 'PHN')).toEqual(['RN']);
  });
});
