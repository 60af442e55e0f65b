import { describe, expect, it } from 'vitest';
import {
  CERTIFICATIONS,
  type Certification,
  EXTRAS,
  GOALS,
  STATUSES,
  WORKPLACES,
} from '@/lib/model/choices';
import type { Answers } from '@/lib/setup/answers';
import { CATALOGUE } from '@/lib/setup/catalogue';
import { activeExtras, offersFor } from '@/lib/setup/offer';
import { planChecklist } from '@/lib/setup/plan';
import situations from '../cases/situations.json';
import { dayAfter, someAnswers, TARGET, TODAY } from './support/builders';

const CERTIFICATION_SETS = CERTIFICATIONS.reduce<Certification[][]>(
  (sets, cert) => sets.flatMap((set) => [set, [...set, cert]]),
  [[]],
);
const ALL_ANSWERS = GOALS.flatMap((goal) =>
  STATUSES.flatMap((employmentStatus) =>
    WORKPLACES.flatMap((workplaceType) =>
      CERTIFICATION_SETS.map((certifications) =>
        someAnswers({ goal, employmentStatus, workplaceType, certifications }),
      ),
    ),
  ),
);

const titlesFor = (answers: Partial<Answers>, language: 'ja' | 'en' = 'ja'): string =>
  planChecklist(someAnswers(answers), TODAY, language)
    .map(({ title }) => title)
    .join('\n');

describe('situations', () => {
  it.each(situations)('$name', ({ answers, must, mustNot }) => {
    const titles = titlesFor(answers as Partial<Answers>);
    expect(must.filter((words) => !words.some((word) => titles.includes(word)))).toEqual([]);
    expect(mustNot.flat().filter((word) => titles.includes(word))).toEqual([]);
  });

  const procedure = { goal: 'licenseProcedure' } as const;
  it.each<[string, Partial<Answers>, string, string]>([
    [
      'a student who holds nothing yet',
      { employmentStatus: 'student', certifications: [] },
      '履歴書 卒業 看護師免許申請書 登録済証明書',
      '退職届 職務経歴書 准看護師 雇用保険被保険者証',
    ],
    [
      'a renewal with only RN',
      { goal: 'certRenewal' },
      '更新不要 修了証',
      '更新審査 助産師 履歴書',
    ],
    [
      'a midwife’s renewal',
      { goal: 'certRenewal', certifications: ['RN', 'midwife'] },
      'アドバンス助産師 CLoCMiP',
      '更新審査 収入印紙',
    ],
    [
      'a return while employed elsewhere',
      { goal: 'returnToWork' },
      '履歴書 退職届 復職支援研修',
      '復職届 育児',
    ],
    [
      'a return after a break',
      { goal: 'returnToWork', employmentStatus: 'notWorking' },
      '履歴書 とどけるん 氏名・本籍 健康診断書',
      '退職届 復職届 貸与品',
    ],
    [
      'a return from sick leave',
      { goal: 'returnToWork', employmentStatus: 'onLeave', extras: ['sickLeave'] },
      '復職届 主治医 産業医',
      '保育所 育児 履歴書',
    ],
    ['a gap between jobs', { extras: ['gap'] }, '離職票 任意継続 国民年金', '復職届'],
    [
      'an LPN’s name change',
      { ...procedure, certifications: ['LPN'] },
      '准看護師籍訂正 手数料 戸籍',
      '収入印紙 再交付',
    ],
    ['an RN’s name change', procedure, '看護師籍訂正 収入印紙 戸籍', '准看護師 再交付 履歴書'],
    [
      'a name change on three licenses',
      { ...procedure, certifications: ['RN', 'PHN', 'midwife'] },
      '看護師籍訂正 保健師籍訂正 助産師籍訂正',
      '准看護師',
    ],
    [
      'an LPN student’s first license',
      { ...procedure, employmentStatus: 'student', certifications: ['LPN'] },
      '准看護師免許申請書 診断書 手数料',
      '収入印紙 籍訂正',
    ],
    [
      'two lost licenses',
      { ...procedure, certifications: ['RN', 'PHN'], extras: ['lostLicense'] },
      '看護師免許証再交付 保健師免許証再交付 収入印紙',
      '籍訂正 助産師',
    ],
    ['a move to home visits', { workplaceType: 'homeVisit' }, '運転免許証 車検証', '胸部X線'],
    ['a move to a clinic', { workplaceType: 'clinic' }, '加入する健康保険', '運転免許証'],
    ['a move to a care facility', { workplaceType: 'careFacility' }, '胸部X線', '運転免許証'],
  ])('%s', (_name, answers, must, mustNot) => {
    const titles = titlesFor(answers);
    expect(must.split(' ').filter((word) => !titles.includes(word))).toEqual([]);
    expect(mustNot.split(' ').filter((word) => titles.includes(word))).toEqual([]);
  });
});

describe('every answer set', () => {
  it.each(['ja', 'en'] as const)('gives a sound list in %s', (language) => {
    expect(ALL_ANSWERS).toHaveLength(2560);
    const unsound = ALL_ANSWERS.filter((answers) => {
      const items = planChecklist(answers, TODAY, language);
      return (
        items.length < 4 ||
        new Set(items.map((item) => item.templateKey)).size < items.length ||
        new Set(items.map((item) => item.title)).size < items.length ||
        items.some(
          ({ dueDate, offsetDays }) =>
            dueDate !== (offsetDays > 60 ? TODAY : dayAfter(TARGET, -offsetDays)),
        )
      );
    });
    expect(unsound).toEqual([]);
  });

  it('reaches every rule, with some extras', () => {
    const reached = new Set(
      ALL_ANSWERS.flatMap((answers) => [answers, { ...answers, extras: EXTRAS }])
        .flatMap(offersFor)
        .map(({ rule }) => rule.key),
    );
    expect(CATALOGUE.map(({ key }) => key).filter((key) => !reached.has(key))).toEqual([]);
  });
});

describe('the catalogue', () => {
  it('has no key or title twice', () => {
    const names = CATALOGUE.flatMap(({ key, title }) => [key, title.ja, title.en]);
    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  });

  it('has a guide in both languages for each rule', () => {
    const lacking = CATALOGUE.filter(
      ({ guide }) => !/[ぁ-ん].*。/.test(guide.ja) || !/[a-z]+ [a-z]+/.test(guide.en),
    );
    expect(lacking).toEqual([]);
  });

  it('keeps titles within 80 characters, with no fees, hours or points', () => {
    const titles = CATALOGUE.flatMap(({ title }) => [title.ja, title.en]);
    expect(
      titles.filter(
        (title) => title.length > 80 || /[¥￥]|\d\s*(万?円|時間|点|yen|hours|points)/.test(title),
      ),
    ).toEqual([]);
  });
});

describe('default extras', () => {
  it.each<[Partial<Answers>, string[]]>([
    [{}, []],
    [{ employmentStatus: 'onLeave' }, []],
    [{ goal: 'returnToWork', employmentStatus: 'onLeave' }, ['childcare']],
    [{ employmentStatus: 'student' }, ['firstLicense']],
    [{ goal: 'licenseProcedure', employmentStatus: 'student' }, ['firstLicense']],
    [{ goal: 'licenseProcedure' }, ['nameChange']],
    [{ goal: 'certRenewal' }, []],
    [{ goal: 'certRenewal', certifications: ['RN', 'midwife'] }, ['advancedMidwife']],
  ])('for %j are %j', (answers, extras) => {
    expect(activeExtras(someAnswers(answers))).toEqual(extras);
  });
});
