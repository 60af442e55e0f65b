// Checks a backup file, and names the cause when it is not one.
import { type Wording, WORDINGS } from '@/constants/wording';
import type { Language } from '@/lib/model/choices';
import {
  type Backup,
  backupSchema,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  SCHEMA_VERSION,
} from './format';

export type ParsedBackup = { ok: true; backup: Backup } | { ok: false; reason: string };
type Causes = Wording['restore']['causes'];

const refuse = (reason: string): ParsedBackup => ({ ok: false, reason });

function repeatedId(records: readonly { id: string }[]): string | undefined {
  const seen = new Set<string>();
  return records.find(({ id }) => seen.size === seen.add(id).size)?.id;
}

function inconsistency({ categories, items }: Backup, causes: Causes): string | null {
  const repeated = repeatedId(categories) ?? repeatedId(items);
  if (repeated) return causes.repeatedId(repeated);
  const categoryIds = new Set(categories.map(({ id }) => id));
  const stray = items.find((item) => !categoryIds.has(item.categoryId));
  return stray ? causes.unknownCategory(stray.title) : null;
}

function checkContent(content: unknown, causes: Causes): ParsedBackup {
  const version =
    content instanceof Object && 'schemaVersion' in content ? content.schemaVersion : undefined;
  if (version === undefined) return refuse(causes.notOurs);
  if (typeof version === 'number' && version > SCHEMA_VERSION) return refuse(causes.newerVersion);

  const { data, error } = backupSchema.safeParse(content);
  if (error) {
    const path = error.issues[0]?.path ?? [];
    const [list, index, field] = path;
    const isInItem = list === 'items' && typeof index === 'number' && field !== undefined;
    return refuse(
      isInItem ? causes.badItem(index + 1, String(field)) : causes.badField(path.join('.')),
    );
  }
  const backup = {
    ...data,
    profile: data.profile ?? null,
    items: data.items.map((item) => ({ ...item, photoIds: [] })),
  };
  const reason = inconsistency(backup, causes);
  return reason ? refuse(reason) : { ok: true, backup };
}

export function parseBackup(text: string, language: Language = 'en'): ParsedBackup {
  const { causes } = WORDINGS[language].restore;
  if (text.length > MAX_BACKUP_BYTES) return refuse(causes.tooLarge(MAX_BACKUP_MEGABYTES));
  // Shift JIS or UTF-16 read as UTF-8 can still be valid JSON, with every Japanese word garbled.
  if (/[\0\uFFFD]/.test(text)) return refuse(causes.notUtf8);
  // This also drops a byte order mark.
  const json = text.trim();
  if (json === '') return refuse(causes.empty);

  let content: unknown;
  try {
    content = JSON.parse(json);
  } catch {
    return refuse(causes.notJson);
  }
  return checkContent(content, causes);
}
