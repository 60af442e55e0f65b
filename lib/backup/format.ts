// The backup file: everything but photos and the purchase.
import * as z from 'zod/mini';
import { withSeededCategories } from '@/lib/checklist/categories';
import type { Day } from '@/lib/dates/day';
import type { Checklist } from '@/lib/model/checklist';
import type { Language } from '@/lib/model/choices';
import {
  type Category,
  categorySchema,
  type Item,
  itemSchema,
  type Profile,
  profileSchema,
  timestampSchema,
} from '@/lib/model/records';

export const SCHEMA_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export const backupSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  exportedAt: timestampSchema,
  profile: z.nullish(profileSchema),
  categories: z.array(categorySchema),
  items: z.array(z.omit(itemSchema, { photoIds: true })),
});

export interface Backup {
  schemaVersion: typeof SCHEMA_VERSION;
  exportedAt: string;
  profile: Profile | null;
  categories: Category[];
  /** Their `photoIds` are empty. */
  items: Item[];
}

export const backupFileName = (today: Day): string => `nurse-checklist-${today}.json`;

export function writeBackup({ profile, categories, items }: Checklist, now: string): string {
  const file: z.infer<typeof backupSchema> = {
    schemaVersion: SCHEMA_VERSION,
    exportedAt: now,
    profile,
    categories: [...categories],
    items: items.map(({ photoIds: _photoIds, ...item }) => item),
  };
  // Restore takes a bare U+FFFD as the sign of a wrong encoding, so one that a user typed is escaped.
  return JSON.stringify(file, null, 2).replace(/\uFFFD/g, '\\ufffd');
}

export function checklistFrom(
  { profile, categories, items }: Backup,
  language: Language,
): Checklist {
  return { profile, categories: withSeededCategories(categories, language), items, photos: [] };
}
