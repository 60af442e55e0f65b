// Pulls dates and license numbers out of pasted text.
import { toHalfWidth } from './characters';
import { findDates } from './dates';
import type { Finding } from './finding';
import { findNumbers } from './numbers';

export const MAX_PASTE_LENGTH = 100_000;

export interface Extracted {
  /** As it stands in the pasted text. */
  source: string;
  /** An ISO date, or ASCII digits. */
  value: string;
}

/** In order of appearance, with no value twice. */
export function extractValues(text: string): { dates: Extracted[]; numbers: Extracted[] } {
  const distinct = (findings: Finding[]): Extracted[] => {
    const byValue = new Map<string, Extracted>();
    for (const { match, value } of findings) {
      if (value === null || byValue.has(value)) continue;
      byValue.set(value, { source: text.slice(match.index, match.index + match[0].length), value });
    }
    return [...byValue.values()];
  };
  const plain = toHalfWidth(text);
  return { dates: distinct(findDates(plain)), numbers: distinct(findNumbers(plain)) };
}
