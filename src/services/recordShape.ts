import { JOURNAL_KINDS, type JournalKind, type UserRecord } from '../domain/records';

type Fields = Record<string, unknown>;

function isTimestamp(value: unknown): boolean {
  return typeof value === 'string' && !Number.isNaN(Date.parse(value));
}

function isAbsent(value: unknown): boolean {
  return value === undefined || value === null;
}

function hasFieldsOfType(record: Fields): boolean {
  switch (record.type) {
    case 'inventoryItem':
      return typeof record.owned === 'boolean' && typeof record.deleted === 'boolean';
    case 'recipeMark':
      return typeof record.flagged === 'boolean' && typeof record.favorite === 'boolean';
    case 'recipeList':
      return (
        typeof record.name === 'string' &&
        Array.isArray(record.recipeIds) &&
        isTimestamp(record.createdAt) &&
        typeof record.deleted === 'boolean'
      );
    case 'journalEntry':
      return (
        typeof record.recipeId === 'string' &&
        JOURNAL_KINDS.includes(record.kind as JournalKind) &&
        (isAbsent(record.text) || typeof record.text === 'string') &&
        (isAbsent(record.occurredAt) || isTimestamp(record.occurredAt)) &&
        isTimestamp(record.createdAt) &&
        typeof record.deleted === 'boolean'
      );
    default:
      return false;
  }
}

/**
 * Detects a stored record that is damaged, at a fraction of the cost of `userRecordSchema`, which
 * it passed when written. Limits are not checked, so lowering one never makes old data unreadable.
 */
export function hasRecordShape(value: unknown): value is UserRecord {
  const record = value as Fields | null | undefined;
  return !!record && isTimestamp(record.updatedAt) && hasFieldsOfType(record);
}
