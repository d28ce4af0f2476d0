import {
  buildRecordId,
  getRecordId,
  getUsedPhotoId,
  indexLatestRecords,
  isStrictlyLater,
  type RecordOfType,
  type RecordType,
  type UserRecord,
} from '../domain/records';
import { userRecordSchema } from '../domain/recordSchema';
import type { Clock } from './clock';
import { createEmitter } from './emitter';
import type { KeyValueStorage } from './keyValueStorage';
import {
  createRecordCache,
  type PendingIds,
  type RecordChanges,
  type RecordWrites,
} from './recordCache';
import { createRecordStorage } from './recordStorage';
import { createSerialQueue } from './serialQueue';
import type { StoredRecord, SyncState } from './storageFormat';

export type { RecordChanges };

const RECORDS_PER_STEP = 100;

/** Returns the record's new content, or undefined for no change. */
export type RecordUpdate<Type extends RecordType> = (
  current: RecordOfType<Type> | undefined,
) => Omit<RecordOfType<Type>, 'updatedAt'> | undefined;

/** Returns the new value, `current` itself for no change, or undefined to remove the record. */
export type StoredRecordUpdate = (
  current: StoredRecord | undefined,
  recordId: string,
) => StoredRecord | undefined;

/** Owns the stored records and the sync state. Writes run one at a time, in call order. */
export interface RecordRepository {
  /** Rejects when the storage cannot be read. Every write rejects until a load has succeeded. */
  load(): Promise<{ unreadableCount: number }>;
  /** All records, tombstones included. */
  getRecords(): UserRecord[];
  getRecord<Type extends RecordType>(type: Type, key: string): RecordOfType<Type> | undefined;
  /** Reports changes of content after `load`, from edits, imports and syncs alike. */
  subscribe(listener: (changes: RecordChanges) => void): () => void;
  /**
   * Publishes the edit before writing it. If the write fails, publishes the previous value and
   * rejects. Also rejects when the result violates `userRecordSchema`.
   */
  editRecord<Type extends RecordType>(
    type: Type,
    key: string,
    update: RecordUpdate<Type>,
  ): Promise<void>;
  /** Stores, as pending, each record that is absent locally or strictly later. */
  importRecords(records: UserRecord[]): Promise<void>;
  /** Device time corrected by the server's, in milliseconds. Use it for `createdAt`. */
  getCorrectedTime(): number;

  // The sync engine's part.
  storedRecordsById: ReadonlyMap<string, StoredRecord>;
  pendingIds: PendingIds;
  countUnreadableValues(): number;
  /** Reports every change of the stored data, pending state and sync state included. */
  subscribeToWrites(listener: () => void): () => void;
  /** Reports each edit and import once it is stored. */
  subscribeToLocalEdits(listener: () => void): () => void;
  /** Runs in steps; edits may run between two steps, but never between `update` and its write. */
  updateStoredRecords(recordIds: string[], update: StoredRecordUpdate): Promise<void>;
  /** Undefined until the first sign-in and after `clear`. */
  getSyncState(): SyncState | undefined;
  updateSyncState(update: (current: SyncState | undefined) => SyncState): Promise<void>;
  /** Removes the sync state, then every record. */
  clear(): Promise<void>;
}

function buildPendingRecord(record: UserRecord, previous: StoredRecord | undefined): StoredRecord {
  const photoId = getUsedPhotoId(record);
  const hasNewPhoto = !!photoId && photoId !== (previous && getUsedPhotoId(previous.record));
  return {
    record,
    isPending: true,
    isPhotoPending: hasNewPhoto || previous?.isPhotoPending,
    lastSyncedUpdatedAt: previous?.lastSyncedUpdatedAt,
  };
}

function assertValidRecord(record: unknown, recordId: string): asserts record is UserRecord {
  const { data, error } = userRecordSchema.safeParse(record);
  if (!data) throw new Error(`Record ${recordId} violates the schema: ${error.message}`);
  if (getRecordId(data) !== recordId) {
    throw new Error(`The update of ${recordId} returned the record ${getRecordId(data)}`);
  }
}

export function createRecordRepository({
  storage,
  clock,
}: {
  storage: KeyValueStorage;
  clock: Clock;
}): RecordRepository {
  const recordStorage = createRecordStorage(storage, clock);
  const { storedRecordsById, pendingIds, applyWrites } = createRecordCache();
  const enqueue = createSerialQueue();
  const changeEmitter = createEmitter<RecordChanges>();
  const writeEmitter = createEmitter();
  const localEditEmitter = createEmitter();
  let syncState: SyncState | undefined;
  let isLoaded = false;

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    return enqueue(async () => {
      if (!isLoaded) throw new Error('The repository cannot write before load() has succeeded');
      await write();
    });
  }

  function publishWrites(writes: RecordWrites): void {
    const changes = applyWrites(writes);
    if (changes.changedRecords.length + changes.removedRecords.length > 0) {
      changeEmitter.emit(changes);
    }
    writeEmitter.emit();
  }

  function getCorrectedTime(): number {
    return clock.now() + (syncState?.clockOffsetMs ?? 0);
  }

  function getRecord<Type extends RecordType>(
    type: Type,
    key: string,
  ): RecordOfType<Type> | undefined {
    return storedRecordsById.get(buildRecordId(type, key))?.record as
      RecordOfType<Type> | undefined;
  }

  async function writeEdit<Type extends RecordType>(
    type: Type,
    key: string,
    update: RecordUpdate<Type>,
  ): Promise<void> {
    const id = buildRecordId(type, key);
    if (recordStorage.hasNewerFormat(id)) throw new Error(`Record ${id} has a newer format`);
    const content = update(getRecord(type, key));
    if (!content) return;

    const previous = storedRecordsById.get(id);
    const earliestTime = previous ? Date.parse(previous.record.updatedAt) + 1 : 0;
    const updatedAt = new Date(Math.max(getCorrectedTime(), earliestTime)).toISOString();
    const record: unknown = { ...content, updatedAt };
    assertValidRecord(record, id);

    const next = buildPendingRecord(record, previous);
    try {
      publishWrites(new Map([[id, next]]));
      await recordStorage.writeRecords([next]);
    } catch (error) {
      publishWrites(new Map([[id, previous]]));
      throw error;
    }
    localEditEmitter.emit();
  }

  async function writeStep(recordIds: string[], update: StoredRecordUpdate): Promise<void> {
    const writes: RecordWrites = new Map();
    for (const id of recordIds) {
      if (recordStorage.hasNewerFormat(id)) continue;
      const current = storedRecordsById.get(id);
      const next = update(current, id);
      if (next !== current) writes.set(id, next);
    }
    if (writes.size === 0) return;
    await recordStorage.writeRecords([...writes.values()].filter((next) => next !== undefined));
    await recordStorage.removeRecords([...writes.keys()].filter((id) => !writes.get(id)));
    publishWrites(writes);
  }

  async function updateStoredRecords(ids: string[], update: StoredRecordUpdate): Promise<void> {
    for (let start = 0; start < ids.length; start += RECORDS_PER_STEP) {
      if (start > 0) await clock.yieldToEventLoop();
      await enqueueWrite(() => writeStep(ids.slice(start, start + RECORDS_PER_STEP), update));
    }
  }

  async function importRecords(records: UserRecord[]): Promise<void> {
    const latestRecordsById = indexLatestRecords(records);
    try {
      await updateStoredRecords([...latestRecordsById.keys()], (current, id) => {
        const record = latestRecordsById.get(id);
        assertValidRecord(record, id);
        const isWinner = !current || isStrictlyLater(record, current.record);
        return isWinner ? buildPendingRecord(record, current) : current;
      });
    } finally {
      localEditEmitter.emit();
    }
  }

  async function load(): Promise<{ unreadableCount: number }> {
    if (!isLoaded) {
      const contents = await recordStorage.readAll();
      applyWrites(contents.storedRecordsById);
      syncState = contents.syncState;
      isLoaded = true;
    }
    return { unreadableCount: recordStorage.countUnreadableValues() };
  }

  async function clear(): Promise<void> {
    // A cursor that outlived the records would make the next pull skip them.
    await recordStorage.removeSyncState();
    syncState = undefined;
    await recordStorage.removeAllRecords();
    publishWrites(new Map([...storedRecordsById.keys()].map((id) => [id, undefined])));
  }

  return {
    load: () => enqueue(load),
    getRecords: () => Array.from(storedRecordsById.values(), (stored) => stored.record),
    getRecord,
    subscribe: changeEmitter.subscribe,
    editRecord: (type, key, update) => enqueueWrite(() => writeEdit(type, key, update)),
    importRecords,
    getCorrectedTime,
    storedRecordsById,
    pendingIds,
    countUnreadableValues: recordStorage.countUnreadableValues,
    subscribeToWrites: writeEmitter.subscribe,
    subscribeToLocalEdits: localEditEmitter.subscribe,
    updateStoredRecords,
    getSyncState: () => syncState,
    updateSyncState: (update) =>
      enqueueWrite(async () => {
        const next = update(syncState);
        await recordStorage.writeSyncState(next);
        syncState = next;
        writeEmitter.emit();
      }),
    clear: () => enqueueWrite(clear),
  };
}
