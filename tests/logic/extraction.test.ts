import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isDay } from '@/lib/dates/day';
import { extractValues, MAX_PASTE_LENGTH } from '@/lib/extract/extract';
import cases from '../cases/extract.json';
import { seeded } from './support/arbitraries';

function valuesIn(text: string): { dates: string[]; numbers: string[] } {
  const { dates, numbers } = extractValues(text);
  return { dates: dates.map(({ value }) => value), numbers: numbers.map(({ value }) => value) };
}

describe('the model-labelled cases', () => {
  it.each(cases)('$kind: $text', ({ text, dates, numbers }) => {
    expect(valuesIn(text)).toEqual({ dates, numbers });
  });
});

describe('dates', () => {
  it.each([
    ['令和元年5月1日', '2019-05-01'],
    ['令和元年4月30日', ''],
    ['H31/4/30', '2019-04-30'],
    ['H31/5/1', ''],
    ['平成32年1月1日', ''],
    ['昭和64年1月7日', '1989-01-07'],
    ['昭和64年1月8日', ''],
    ['S1.12.24', ''],
    ['令和0年6月1日', ''],
    ['Ｒ０８．０４．０１', '2026-04-01'],
    ['㋿8年4月1日', '2026-04-01'],
    ['令和 8 年 4 月 1 日', '2026-04-01'],
    ['平成二十八年三月三十一日', '2016-03-31'],
    ['2026（令和8）年4月1日', '2026-04-01'],
    ['令和8年(2026年)4月1日', '2026-04-01'],
    ['2026/4/1-2026/4/30', '2026-04-01 2026-04-30'],
    ['2026-04-01-2026-04-30', '2026-04-01 2026-04-30'],
    ['R8.4.1～R9.3.31', '2026-04-01 2027-03-31'],
    ['2026-04-01T09:00:00+09:00', '2026-04-01'],
    ['2026年4月1日、つまりR8.4.1', '2026-04-01'],
    ['①2026/4/1②2026/5/1', '2026-04-01 2026-05-01'],
    ['Due March 3rd, 2027 or 2027/1/5', '2027-03-03 2027-01-05'],
    ['2027/2/29', ''],
    ['4月1日まで', ''],
    ['2026年4月', ''],
    ['03-2026-1112', ''],
    ['12026/4/1', ''],
    ['2026/4/123', ''],
  ])('in %s are "%s"', (text, expected) => {
    expect(valuesIn(text).dates.join(' ')).toBe(expected);
  });
});

describe('license numbers', () => {
  it.each([
    ['免許番号：０１２３４５', '012345'],
    ['No.12345', '12345'],
    ['No.1234', ''],
    ['番号 1234567890', '1234567890'],
    ['番号 12345678901', ''],
    ['看護師籍 第 1234567 号', '1234567'],
    ['登録番号\r\n7654321', '7654321'],
    ['License number: 55555, No. 66666', '55555 66666'],
    ['第一二三四五六号', '123456'],
    ['1234567', ''],
    ['casino 12345', ''],
    ...['電話', 'FAX', 'ＦＡＸ', '郵便', '口座', '暗証', '個人', '受験', '基礎年金'].map((kind) => [
      `${kind}番号 1234567`,
      '',
    ]),
    ['受験番号 第12345号', ''],
    ['電話番号 0312345678 免許番号 246810', '246810'],
  ])('in %s are "%s"', (text, expected) => {
    expect(valuesIn(text).numbers.join(' ')).toBe(expected);
  });
});

describe('any text', () => {
  it('is quoted as it was pasted', () => {
    expect(extractValues('𠮷 期限は令和６年４月１日です').dates).toEqual([
      { source: '令和６年４月１日', value: '2024-04-01' },
    ]);
  });

  it('gives only real dates and runs of 5 to 10 digits', () => {
    const pieces = fc.constantFrom(
      ...'令和 H 元 年 月 日 年4月1日 2026 12 ３ 十 〇 / . .4.1 - 番号 第 号 No. 12345 May ( )'.split(
        ' ',
      ),
      ' ',
    );
    fc.assert(
      fc.property(
        fc.oneof(
          fc.string({ unit: pieces, maxLength: 60, size: 'max' }),
          fc.string({ unit: 'binary' }),
        ),
        (text) => {
          const { dates, numbers } = extractValues(text);
          expect(
            dates.filter(({ value, source }) => !isDay(value) || !text.includes(source)),
          ).toEqual([]);
          expect(
            numbers.filter(
              ({ value, source }) => !/^\d{5,10}$/.test(value) || !text.includes(source),
            ),
          ).toEqual([]);
        },
      ),
      seeded(1500),
    );
  });

  it.each(['1', ' ', '令和 ', '番号 ', '2026(', '第', '十', 'May '])(
    'is read to its end after 100,000 characters of "%s"',
    (unit) => {
      expect(valuesIn(`${''.padEnd(MAX_PASTE_LENGTH, unit)}。R8.4.1 No.12345`)).toEqual({
        dates: ['2026-04-01'],
        numbers: ['12345'],
      });
    },
  );
});
