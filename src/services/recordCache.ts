import { getUsedPhotoId, type UserRecord } from '../domain/records';
import type { StoredRecord } from './storageFormat';

export interface RecordChanges {
  changedRecords: UserRecord[];
  removedRecords: UserRecord[];
}

/** New values by record id; undefined removes the record. */
export type RecordWrites = Map<string, StoredRecord | undefined>;

/** Record ids by what they still owe the server. */
export interface PendingIds {
  recordIds: ReadonlySet<string>;
  /** A subset of `recordIds`. */
  rejectedRecordIds: ReadonlySet<string>;
  /** Journal entries whose photo awaits upload. */
  photoRecordIds: ReadonlySet<string>;
}

/** The stored records in memory, indexed so that no edit needs a scan. */
export interface RecordCache {
  storedRecordsById: ReadonlyMap<string, StoredRecord>;
  pendingIds: PendingIds;
  applyWrites(writes: RecordWrites): RecordChanges;
}

function setMembership(ids: Set<string>, id: string, isMember: boolean | undefined): void {
  if (isMember) ids.add(id);
  else ids.delete(id);
}

export function createRecordCache(): RecordCache {
  const storedRecordsById = new Map<string, StoredRecord>();
  const recordIds = new Set<string>();
  const rejectedRecordIds = new Set<string>();
  const photoRecordIds = new Set<string>();

  function applyWrites(writes: RecordWrites): RecordChanges {
    const changes: RecordChanges = { changedRecords: [], removedRecords: [] };
    writes.forEach((next, id) => {
      const previous = storedRecordsById.get(id);
      if (next) {
        storedRecordsById.set(id, next);
        if (next.record !== previous?.record) changes.changedRecords.push(next.record);
      } else if (previous) {
        storedRecordsById.delete(id);
        changes.removedRecords.push(previous.record);
      }
      setMembership(recordIds, id, next?.isPending);
      setMembership(rejectedRecordIds, id, next?.isRejected);
      setMembership(photoRecordIds, id, next?.isPhotoPending && !!getUsedPhotoId(next.record));
    });
    return changes;
  }

  return {
    storedRecordsById,
    pendingIds: { recordIds, rejectedRecordIds, photoRecordIds },
    applyWrites,
  };
}
