import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { highlightsOf, type TextRun } from '@/lib/checklist/highlight';
import { search, searchItems } from '@/lib/checklist/search';
import { READINGS } from '@/lib/checklist/words/readings';
import { CATALOGUE } from '@/lib/setup/catalogue';
import cases from '../cases/search.json';
import { seeded } from './support/arbitraries';
import { anItem } from './support/builders';

describe('search', () => {
  const items = cases.items.map((fields) => anItem(fields));
  const found = (query: string): string[] => searchItems(items, query).map(({ id }) => id);

  it.each(cases.queries)('$kind: $query', ({ query, finds }) => {
    expect(found(query)).toEqual(finds);
  });

  it.each([
    ['けんこうしんだん', ['health']],
    ['ケンコウホケン', ['insurance']],
    ['かんごしめんきょしょう', ['licence']],
    ['看護しめんきょ', ['licence']],
    ['写し', ['licence']],
    ['うつし', ['licence']],
    ['印鑑', ['stamp']],
    ['りれきsh', ['resume']],
    ['げんせｎ', ['slip']],
    ['まどぐち', ['slip']],
    ['ａ４', ['licence']],
    ['ﾊﾞｯｸﾞ', ['bag']],
    ['ハ\u3099ック\u3099', ['bag']],
    ['マイ・ナンバー', ['mynumber']],
    ['letter hr', ['en-resume']],
    ['健康保険', ['insurance']],
    ['healthz', []],
    ['[', []],
    ['\\', []],
    ['コピーa4', []],
  ])('%s finds %j', (query, finds) => {
    expect(found(query)).toEqual(finds);
  });

  it('gives everything for a blank query', () => {
    expect(found(' \u3000')).toHaveLength(items.length);
  });
});

describe('the word list', () => {
  it.each(['ja', 'en'] as const)('covers every kanji in the %s titles', (language) => {
    const uncovered = CATALOGUE.map(({ title }) => title[language]).filter((title) => {
      const isReadableFrom = (at: number): boolean =>
        at >= title.length ||
        (!/\p{Script=Han}/u.test(title.charAt(at)) && isReadableFrom(at + 1)) ||
        READINGS.some(
          ({ written }) => title.startsWith(written, at) && isReadableFrom(at + written.length),
        );
      return !isReadableFrom(0);
    });
    expect(uncovered).toEqual([]);
  });

  it.each([
    ['たいしょくとどけ', 'resignation-letter'],
    ['こようほけんひほけんしゃしょう', 'employment-insurance-card'],
    ['しょくむけいれきしょ', 'work-history'],
    ['じゅうみんひょう', 'employer-residence-record'],
    ['とうろくずみしょうめいしょ', 'interim-proof-request'],
    ['しゅうにゅういんし', 'first-stamps'],
    ['ねんきんてちょう', 'pension-number'],
    ['ふようこうじょ', 'tax-dependants-form'],
    ['じゅんかんごし', 'license-copy-LPN'],
  ])('finds %s in both languages', (query, key) => {
    for (const language of ['ja', 'en'] as const) {
      const items = CATALOGUE.map((rule) => anItem({ id: rule.key, title: rule.title[language] }));
      expect(searchItems(items, query).map(({ id }) => id)).toContain(key);
    }
  });
});

describe('highlights', () => {
  const marked = (runs: TextRun[] | null): string | undefined =>
    runs?.map((run) => (run.marked ? `[${run.text}]` : run.text)).join('');
  const highlight = (query: string, title: string, notes = '') =>
    highlightsOf({ title, notes }, search([anItem({ title, notes })], query).matchers);

  it.each([
    ['めんきょ', '看護師免許証', '看護師[免許]証'],
    ['めんk', '看護師免許証', '看護師[免許]証'],
    ['こぴ', 'ﾊﾞｯｸﾞのｺﾋﾟｰ2部', 'ﾊﾞｯｸﾞの[ｺﾋﾟｰ]2部'],
    ['健診', '健康診断書', '[健康診断]書'],
    ['CHECK he', 'Health check', '[He]alth [check]'],
    ['病院', '㈱𠮷田病院', '㈱𠮷田[病院]'],
  ])('of %s in %s', (query, title, expected) => {
    const { title: runs, notes } = highlight(query, title, title);
    expect([marked(runs), notes]).toEqual([expected, null]);
  });

  it('show a fragment when only the notes match', () => {
    const { notes } = highlight(
      'まどぐち',
      '源泉徴収票',
      '来週の月曜日の午前中に\n総務の窓口で受け取る',
    );
    expect(marked(notes)).toBe('…午前中に 総務の[窓口]で受け取る');
  });

  it('never change the title', () => {
    const text = fc.string({ unit: fc.constantFrom(...'めんきょ免許ｺﾋﾟー㈱𠮷 İ(.*\\\u3099') });
    fc.assert(
      fc.property(text, text, (query, title) => {
        expect(
          highlight(query, title)
            .title.map((run) => run.text)
            .join(''),
        ).toBe(title);
      }),
      seeded(500),
    );
  });
});
