// Reads license numbers: a whole run of 5 to 10 digits after a label, or inside 第…号.
import { KANJI_DIGITS, toAsciiDigits } from './characters';
import type { Finding } from './finding';

const DIGITS = `(\\d{5,10}|[${KANJI_DIGITS}]{5,10})`;
const LABEL = '番\\s?号|免許証?|[師婦]籍(?:登録)?|№|(?<![a-z])(?:no|number|licen[sc]e)(?![a-z])';
const FILLER = '[\\s:.#=は、()「」【】\\[\\]]{0,12}';
const PREFECTURE = '(?:[一-鿿]{2,3}[都道府県]\\s{0,4})?';
/** More digits make it part of a longer code; a unit makes it an amount. */
const RUN_ENDS = `(?![\\d${KANJI_DIGITS}円]|[-.]\\d)`;
const NUMBER = new RegExp(
  `(?:${LABEL})${FILLER}${PREFECTURE}(?:第\\s{0,4})?${DIGITS}${RUN_ENDS}(?:\\s?号)?|第\\s{0,4}${DIGITS}\\s{0,4}号`,
  'gi',
);

const OTHER_KIND =
  /(?:電\s?話|携帯|ファッ?クス|郵\s?便|口\s?座|暗証|個人|受験|年金|\b(?:fax|tel|(?:tele)?phone|mobile|postal|account|pin|my))[ .\u3000]?$/i;
const LONGEST_OTHER_KIND = 12;

export function findNumbers(text: string): Finding[] {
  return Array.from(text.matchAll(NUMBER), (match) => {
    const lead = text.slice(Math.max(0, match.index - LONGEST_OTHER_KIND), match.index);
    const isOtherKind = /^[番№n]/i.test(match[0]) && OTHER_KIND.test(lead);
    return { match, value: isOtherKind ? null : toAsciiDigits(match[1] ?? match[2] ?? '') };
  });
}
