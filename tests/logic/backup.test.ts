import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { checklistFrom, MAX_BACKUP_BYTES, writeBackup } from '@/lib/backup/format';
import { parseBackup } from '@/lib/backup/parse';
import { applySetup } from '@/lib/setup/apply';
import { anyItem, anyRequest, seeded } from './support/arbitraries';
import { aChecklist, anItem, aPhoto, aProfile, NOW, STAMP } from './support/builders';
import { aBackup } from './support/saved';

const item = anItem({ id: 'resume', title: '履歴書', notes: 'one\ntwo' });
const backup = aBackup([item]);
const text = writeBackup(
  aChecklist({
    profile: aProfile(),
    items: [{ ...item, photoIds: ['front'] }],
    photos: [aPhoto('front', 'resume')],
  }),
  NOW,
);
const changed = (fields: object): string => JSON.stringify({ ...backup, ...fields });

describe('a backup', () => {
  it('restores to the same data', () => {
    const anyNotes = fc.string({
      unit: fc.oneof(
        fc.constantFrom('\0', '\uFFFD', '\\', '"', '\r', '\ud800'),
        fc.string({ unit: 'binary', maxLength: 1 }),
      ),
    });
    fc.assert(
      fc.property(fc.array(anyItem), anyNotes, anyRequest, (items, notes, request) => {
        const list = applySetup(
          aChecklist({ items: [...items, anItem({ notes })] }),
          request,
          STAMP,
        );
        const parsed = parseBackup(writeBackup(list, NOW));
        expect(parsed.ok && checklistFrom(parsed.backup, 'ja')).toEqual(list);
      }),
      seeded(100),
    );
  });

  it('holds no trace of photos (acceptance check 8)', () => {
    expect(text).not.toMatch(/photo|front/i);
  });

  it.each([
    ['as written', text],
    ['with a byte order mark', `\uFEFF${text}`],
    ['with CRLF', text.replaceAll('\n', '\r\n')],
    [
      'with unknown keys',
      changed({ adsRemoved: true, items: [{ ...item, color: 'red', photoIds: ['front'] }] }),
    ],
  ])('opens %s', (_name, saved) => {
    expect(parseBackup(saved)).toEqual({ ok: true, backup });
  });

  it.each([null, undefined])('opens with the profile %s', (profile) => {
    expect(parseBackup(changed({ profile }))).toEqual({
      ok: true,
      backup: { ...backup, profile: null },
    });
  });
});

describe('a refusal', () => {
  it.each([
    ['an empty file', ' \n', 'empty'],
    ['half a file', text.slice(0, 200), 'not JSON'],
    ['UTF-16', Buffer.from(text, 'utf16le').toString(), 'not UTF-8'],
    ['garbled Japanese', text.replace('履歴書', '\uFFFD\uFFFD'), 'not UTF-8'],
    ['other JSON', '[1]', 'not made by this app'],
    ['a later format', changed({ schemaVersion: 2 }), 'newer version'],
    ['no items', changed({ items: undefined }), '“items”'],
    ['an unknown goal', changed({ profile: { ...aProfile(), goal: 'rest' } }), '“profile.goal”'],
    [
      'an unknown state',
      changed({ items: [item, { ...anItem(), state: 'lost' }] }),
      'item 2, “state”',
    ],
    ['30 February', changed({ items: [{ ...item, dueDate: '2027-02-30' }] }), 'item 1, “dueDate”'],
    ['a long title', changed({ items: [{ ...item, title: 'a'.repeat(81) }] }), 'item 1, “title”'],
    ['a repeated id', changed({ items: [item, item] }), '“resume” is used twice'],
    ['a missing category', changed({ categories: [] }), '“履歴書” is in a category'],
    ['over 20 MB', text.padEnd(MAX_BACKUP_BYTES + 1), '20 MB'],
  ])('of %s names the cause', (_name, saved, cause) => {
    expect(parseBackup(saved)).toEqual({ ok: false, reason: expect.stringContaining(cause) });
  });

  it('is what arbitrary text and JSON get', () => {
    const damaged = fc
      .tuple(
        fc.constantFrom('exportedAt', 'profile', 'categories', 'items'),
        fc.dictionary(fc.string(), fc.jsonValue()),
      )
      .map(([key, value]) => changed({ [key]: key === 'profile' ? value : [value] }));
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json(), damaged), (saved) => {
        expect(parseBackup(saved, 'ja')).toEqual({
          ok: false,
          reason: expect.stringMatching(/[ぁ-ん]/),
        });
      }),
      seeded(600),
    );
  });
});
