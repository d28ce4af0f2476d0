/**
 * The user's records, in the shape in which they are stored, synced and exported.
 * At runtime a record may also hold fields written by a sibling app; edits spread the
 * previous record so that those fields survive.
 */

export interface InventoryItem {
  type: 'inventoryItem';
  ingredientId: string;
  owned: boolean;
  updatedAt: string;
  deleted: boolean;
}

export interface RecipeMark {
  type: 'recipeMark';
  recipeId: string;
  flagged: boolean;
  favorite: boolean;
  updatedAt: string;
}

export interface RecipeList {
  type: 'recipeList';
  id: string;
  name: string;
  recipeIds: string[];
  servingsByRecipeId?: Record<string, number> | null;
  createdAt: string;
  updatedAt: string;
  deleted: boolean;
}

export const JOURNAL_KINDS = ['made', 'comment', 'like', 'dislike'] as const;
export type JournalKind = (typeof JOURNAL_KINDS)[number];

export interface JournalEntry {
  type: 'journalEntry';
  id: string;
  recipeId: string;
  kind: JournalKind;
  text?: string | null;
  /** When the punch was made, if the user dated the entry. `createdAt` never changes. */
  occurredAt?: string | null;
  servings?: number | null;
  photoId?: string | null;
  createdAt: string;
  updatedAt: string;
  deleted: boolean;
}

export type UserRecord = InventoryItem | RecipeMark | RecipeList | JournalEntry;
export type RecordType = UserRecord['type'];
export type RecordOfType<Type extends RecordType> = Extract<UserRecord, { type: Type }>;

export function getRecordKey(record: UserRecord): string {
  switch (record.type) {
    case 'inventoryItem':
      return record.ingredientId;
    case 'recipeMark':
      return record.recipeId;
    case 'recipeList':
    case 'journalEntry':
      return record.id;
  }
}

export function buildRecordId(type: RecordType, key: string): string {
  return `${type}/${key}`;
}

/** A record's identity is its type and its key. */
export function getRecordId(record: UserRecord): string {
  return buildRecordId(record.type, getRecordKey(record));
}

export function isTombstone(record: UserRecord): boolean {
  return record.type !== 'recipeMark' && record.deleted;
}

/** The conflict rule. Timestamps may carry any UTC offset, so they do not compare as strings. */
export function isStrictlyLater(record: UserRecord, other: UserRecord): boolean {
  return Date.parse(record.updatedAt) > Date.parse(other.updatedAt);
}

/** The photo that `record` displays. A tombstone keeps its `photoId` for Undo, but uses none. */
export function getUsedPhotoId(record: UserRecord): string | undefined {
  return record.type === 'journalEntry' && !record.deleted
    ? (record.photoId ?? undefined)
    : undefined;
}

export function getUsedPhotoIds(records: UserRecord[]): Set<string> {
  return new Set(records.map(getUsedPhotoId).filter((photoId) => photoId !== undefined));
}

/** Indexes by record id. Of several records with one id, the latest is kept. */
export function indexLatestRecords(records: readonly UserRecord[]): Map<string, UserRecord> {
  const recordsById = new Map<string, UserRecord>();
  for (const record of records) {
    const other = recordsById.get(getRecordId(record));
    if (!other || isStrictlyLater(record, other)) recordsById.set(getRecordId(record), record);
  }
  return recordsById;
}
