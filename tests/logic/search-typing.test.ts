import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { BLANK_FORM, itemFromForm } from '@/lib/checklist/draft';
import { searchItems } from '@/lib/checklist/search';
import { READINGS } from '@/lib/checklist/words/readings';
import { SYNONYMS } from '@/lib/checklist/words/synonyms';
import { CATALOGUE } from '@/lib/setup/catalogue';

const items = CATALOGUE.map(({ key, title, guide }) =>
  itemFromForm(key, { ...BLANK_FORM, title: title.en, notes: guide.ja }, undefined, ''),
);

const piece = fc.oneof(
  fc.constantFrom(...READINGS.flatMap(({ written, reading }) => [written, reading])),
  fc.constantFrom(...SYNONYMS.flatMap(({ words, readings = [] }) => [...words, ...readings])),
  fc.constantFrom(' ', 'k', 'の', 'ﾊﾞ', 'ー'),
);

test('typing and deleting key by key finds what a fresh search finds', () => {
  fc.assert(
    fc.property(fc.array(piece, { minLength: 1, maxLength: 3 }), (pieces) => {
      const query = pieces.join('');
      const typed = Array.from(query, (_, index) => query.slice(0, index + 1));
      for (const text of [...typed, ...[...typed].reverse()]) {
        expect(searchItems(items, text)).toEqual(searchItems([...items], text));
      }
    }),
    { seed: 1, numRuns: 400 },
  );
});
