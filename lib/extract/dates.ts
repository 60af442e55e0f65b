// Reads complete dates: Western or era years, digits or kanji, and English month names.
import { type Day, isDay } from '@/lib/dates/day';
import { eraOf, ERAS, yearOffset } from '@/lib/dates/eras';
import { KANJI_DIGITS, toNumber } from './characters';
import type { Finding } from './finding';

const MONTHS = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

// Every repetition is bounded, because Hermes' regex engine backtracks.
const GAP = '\\s{0,8}';
const KANJI = `[${KANJI_DIGITS}十廿]`;
const SMALL = `\\d{1,2}|${KANJI}{1,3}`;
const ERA = `[令平昭](?:${GAP}[和成])?|[㋿㍻㍼]|\\b(?:reiwa|heisei|showa|[RHS]\\.?)`;
const WESTERN = `(?<!\\d)(?:19|2[01])\\d\\d|(?:一九|二〇)${KANJI}{2}|二千${KANJI}{0,3}|千九百${KANJI}{1,3}`;
const YEAR = `(${ERA})${GAP}(元|${SMALL})|(${WESTERN})`;
/** The same year in the other calendar, as in 2026年（令和8年）. */
const ASIDE = `(?:\\([^()]{1,12}\\)${GAP})?`;
const WITH_UNITS = `${ASIDE}年${GAP}${ASIDE}の?(${SMALL})${GAP}月${GAP}の?(${SMALL})${GAP}日`;
/** A further separator and short number make it a version or a code. */
const WITH_SEPARATORS = `([-/.・･]) ?(\\d{1,2}) ?\\6 ?(\\d{1,2})(?!\\d|\\6\\d{1,3}(?![\\d:]))`;
const YEAR_FIRST = new RegExp(`(?:${YEAR})${GAP}(?:${WITH_UNITS}|${WITH_SEPARATORS})`, 'gi');

const MONTH = `(${MONTHS.map((name) => `${name.slice(0, 3)}(?:${name.slice(3)})?`).join('|')}|sept)\\.?`;
const ORDINAL = '(\\d{1,2})(?:st|nd|rd|th)?';
const SPACE = '[\\s,-]{1,3}';
const IN_ENGLISH = new RegExp(
  `\\b(?:${MONTH}${SPACE}${ORDINAL}|${ORDINAL}(?: of)?${SPACE}${MONTH})${SPACE}((?:19|2[01])\\d\\d)(?!\\d)`,
  'gi',
);

function existingDay(year: number, month: number, date: number): Day | null {
  const day = [year, month, date].map((part) => String(part).padStart(2, '0')).join('-');
  return isDay(day) ? day : null;
}

function readYearFirst(match: RegExpExecArray): Day | null {
  const [, eraName, eraYear, westernYear, unitMonth, unitDate, , separatedMonth, separatedDate] =
    match;
  const year = toNumber(eraYear ?? westernYear ?? '');
  const month = toNumber(unitMonth ?? separatedMonth ?? '');
  const date = toNumber(unitDate ?? separatedDate ?? '');
  if (!eraName) return existingDay(year, month, date);

  const initial = eraName.normalize('NFKC').charAt(0).toUpperCase();
  const era = ERAS.find(({ name }) => name.ja.startsWith(initial) || name.en.startsWith(initial));
  const day = era ? existingDay(yearOffset(era) + year, month, date) : null;
  return day && eraOf(day) === era ? day : null;
}

function readEnglish([
  ,
  leadingMonth,
  trailingDate,
  leadingDate,
  trailingMonth,
  year,
]: RegExpExecArray): Day | null {
  const name = (leadingMonth ?? trailingMonth ?? '').toLowerCase();
  const month = MONTHS.findIndex((each) => each.startsWith(name)) + 1;
  return existingDay(Number(year), month, Number(trailingDate ?? leadingDate));
}

export function findDates(text: string): Finding[] {
  return [
    ...Array.from(text.matchAll(YEAR_FIRST), (match) => ({ match, value: readYearFirst(match) })),
    ...Array.from(text.matchAll(IN_ENGLISH), (match) => ({ match, value: readEnglish(match) })),
  ].sort((a, b) => a.match.index - b.match.index);
}
