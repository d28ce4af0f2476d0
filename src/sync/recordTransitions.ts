import { getUsedPhotoId, isStrictlyLater, type UserRecord } from '../domain/records';
import type { StoredRecord } from '../services/storageFormat';

function hasSameContent(first: UserRecord, second: UserRecord): boolean {
  if (first.updatedAt !== second.updatedAt) return false;
  // Compared field by field, because the server does not preserve the order of fields.
  const firstFields: Record<string, unknown> = { ...first };
  const secondFields: Record<string, unknown> = { ...second };
  return Object.keys({ ...first, ...second }).every(
    (name) => JSON.stringify(firstFields[name]) === JSON.stringify(secondFields[name]),
  );
}

function getPhotoId(record: UserRecord): string | null | undefined {
  return record.type === 'journalEntry' ? record.photoId : undefined;
}

function getLastSyncedTime({ lastSyncedUpdatedAt }: StoredRecord): number {
  return lastSyncedUpdatedAt === undefined ? -Infinity : Date.parse(lastSyncedUpdatedAt);
}

/** Adopts the server's version and clears the pending state. */
export function takeServerRecord(
  local: StoredRecord | undefined,
  serverRecord: UserRecord,
): StoredRecord {
  const isUnchanged = local !== undefined && hasSameContent(local.record, serverRecord);
  if (isUnchanged && !local.isPending) return local;
  return {
    // The same object for the same content, so that subscribers see no change.
    record: isUnchanged ? local.record : serverRecord,
    isPending: false,
    isPhotoPending: local?.isPhotoPending && getPhotoId(local.record) === getPhotoId(serverRecord),
    lastSyncedUpdatedAt: serverRecord.updatedAt,
  };
}

/** Keeps the local version only when it is pending and strictly later. */
export function mergePulledRecord(
  local: StoredRecord | undefined,
  pulledRecord: UserRecord,
): StoredRecord {
  if (!local?.isPending || !isStrictlyLater(local.record, pulledRecord)) {
    return takeServerRecord(local, pulledRecord);
  }
  // Raising the floor keeps `clampForPush` from moving the winner behind the pulled version.
  return Date.parse(pulledRecord.updatedAt) > getLastSyncedTime(local)
    ? { ...local, lastSyncedUpdatedAt: pulledRecord.updatedAt }
    : local;
}

/**
 * Moves an `updatedAt` that is ahead of `serverTime` back to it, so that a fast clock cannot win
 * later conflicts. Idempotent, so a retry sends the same value.
 */
export function clampForPush(local: StoredRecord, serverTime: number): StoredRecord {
  const updatedTime = Date.parse(local.record.updatedAt);
  const lastSyncedTime = getLastSyncedTime(local);
  if (updatedTime <= lastSyncedTime) return local;
  const latestAllowedTime = Math.max(serverTime, lastSyncedTime + 1);
  const record =
    updatedTime > latestAllowedTime
      ? { ...local.record, updatedAt: new Date(latestAllowedTime).toISOString() }
      : local.record;
  return { ...local, record, lastSyncedUpdatedAt: record.updatedAt };
}

/** Queues the record and its photo for an account that has neither. */
export function markPending(local: StoredRecord): StoredRecord {
  return {
    ...local,
    isPending: true,
    isRejected: false,
    isPhotoPending: getUsedPhotoId(local.record) !== undefined,
  };
}
