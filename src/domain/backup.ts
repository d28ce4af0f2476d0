import { z } from 'zod/v3';
import {
  indexLatestRecords,
  isStrictlyLater,
  isTombstone,
  type RecordType,
  type UserRecord,
} from './records';
import { isUserRecord, timestampSchema } from './recordSchema';

const BACKUP_FORMAT = 'jorum-backup';
const BACKUP_VERSION = 1;

export const BACKUP_MIME_TYPE = 'application/json';
export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export type BackupRefusal =
  | { cause: 'notABackup' | 'truncated' | 'damaged' | 'tooLarge' | 'newerFormat' }
  /** `recordNumber` counts from 1. */
  | { cause: 'invalidRecord'; recordNumber: number };

export type BackupParseResult =
  | { isValid: true; exportedAt: string; records: UserRecord[] }
  | ({ isValid: false } & BackupRefusal);

export interface ImportCounts {
  added: number;
  updated: number;
  deleted: number;
  /** Records of the backup that the device already has in the same or a later version. */
  unchanged: number;
}

export type ImportSummary = Record<RecordType, ImportCounts>;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.unknown() });
const bodySchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  records: z.array(z.unknown()),
});

const FORMAT_FIELD = new RegExp(`"format"\\s*:\\s*"${BACKUP_FORMAT}"`);
const JSON_STRING = /"[^"\\]*(?:\\.[^"\\]*)*"?/g;

/** `format` comes first, so that a truncated file is still recognized. One record a line. */
export function serializeBackup(records: readonly UserRecord[], exportedAt: Date): string {
  const header = JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt });
  const lines = records.map((record) => JSON.stringify(record));
  return `${header.slice(0, -1)},"records":[\n${lines.join(',\n')}\n]}\n`;
}

function refuse(cause: Exclude<BackupRefusal['cause'], 'invalidRecord'>): BackupParseResult {
  return { isValid: false, cause };
}

/** Distinguishes a file that was cut short from one that an edit made invalid. */
function hasUnclosedObject(json: string): boolean {
  const structure = json.replace(JSON_STRING, '');
  return structure.split('{').length > structure.split('}').length;
}

export function parseBackup(text: string): BackupParseResult {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  let document: unknown;
  try {
    document = JSON.parse(json);
  } catch {
    if (!FORMAT_FIELD.test(json)) return refuse('notABackup');
    return refuse(hasUnclosedObject(json) ? 'truncated' : 'damaged');
  }

  const header = headerSchema.safeParse(document).data;
  if (!header) return refuse('notABackup');
  if (typeof header.version === 'number' && header.version > BACKUP_VERSION)
    return refuse('newerFormat');
  const body = bodySchema.safeParse(document).data;
  if (!body) return refuse('damaged');

  const invalidIndex = body.records.findIndex((record) => !isUserRecord(record));
  if (invalidIndex >= 0) {
    return { isValid: false, cause: 'invalidRecord', recordNumber: invalidIndex + 1 };
  }
  return { isValid: true, exportedAt: body.exportedAt, records: body.records as UserRecord[] };
}

/** Refuses an oversized file without reading it. Rejects when `readText` does. */
export async function readBackup(file: {
  sizeBytes: number;
  readText(): Promise<string>;
}): Promise<BackupParseResult> {
  return file.sizeBytes > MAX_BACKUP_BYTES
    ? refuse('tooLarge')
    : parseBackup(await file.readText());
}

/** Undefined for a tombstone of a record that the user does not see on this device either. */
function classifyChange(
  local: UserRecord | undefined,
  imported: UserRecord,
): keyof ImportCounts | undefined {
  const isLocalLive = local !== undefined && !isTombstone(local);
  if (!isLocalLive && isTombstone(imported)) return undefined;
  if (local && !isStrictlyLater(imported, local)) return 'unchanged';
  if (isTombstone(imported)) return 'deleted';
  return isLocalLive ? 'updated' : 'added';
}

/** What importing would do, by the rule of `importRecords`: the strictly later record wins. */
export function summarizeImport(
  localRecords: readonly UserRecord[],
  importedRecords: readonly UserRecord[],
): ImportSummary {
  const buildCounts = (): ImportCounts => ({ added: 0, updated: 0, deleted: 0, unchanged: 0 });
  const summary: ImportSummary = {
    inventoryItem: buildCounts(),
    recipeMark: buildCounts(),
    recipeList: buildCounts(),
    journalEntry: buildCounts(),
  };
  const localRecordsById = indexLatestRecords(localRecords);
  for (const [id, imported] of indexLatestRecords(importedRecords)) {
    const change = classifyChange(localRecordsById.get(id), imported);
    if (change) summary[imported.type][change] += 1;
  }
  return summary;
}
