import { getRecordId } from '../domain/records';
import type { Clock } from './clock';
import type { KeyValueStorage } from './keyValueStorage';
import {
  parseStoredRecord,
  parseSyncState,
  QUARANTINE_KEY_PREFIX,
  RECORD_KEY_PREFIX,
  serializeValue,
  SYNC_STATE_KEY,
  type StoredRecord,
  type SyncState,
  type UnreadableReason,
} from './storageFormat';

// AsyncStorage.multiGet deduplicates its keys in quadratic time.
const KEYS_PER_READ = 250;

interface StorageContents {
  storedRecordsById: Map<string, StoredRecord>;
  syncState: SyncState | undefined;
}

/** Maps records and the sync state to storage keys, and protects values that it cannot parse. */
export interface RecordStorage {
  readAll(): Promise<StorageContents>;
  countUnreadableValues(): number;
  /** True when a later release wrote the record, so this one must leave it as it is. */
  hasNewerFormat(recordId: string): boolean;
  writeRecords(storedRecords: StoredRecord[]): Promise<void>;
  removeRecords(recordIds: string[]): Promise<void>;
  writeSyncState(syncState: SyncState): Promise<void>;
  removeSyncState(): Promise<void>;
  /** Removes every record, unreadable and quarantined ones included. */
  removeAllRecords(): Promise<void>;
}

export function createRecordStorage(storage: KeyValueStorage, clock: Clock): RecordStorage {
  const unreadableValuesByKey = new Map<string, { text: string; reason: UnreadableReason }>();

  async function listKeys(prefix: string): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async function writeEntries(entries: [string, string][]): Promise<void> {
    for (const [key] of entries) {
      const unreadable = unreadableValuesByKey.get(key);
      if (unreadable) {
        await storage.setItem(`${QUARANTINE_KEY_PREFIX}${clock.now()}/${key}`, unreadable.text);
      }
    }
    // AsyncStorage.multiSet throws on an empty array.
    if (entries.length > 0) await storage.multiSet(entries);
    for (const [key] of entries) unreadableValuesByKey.delete(key);
  }

  async function removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await storage.multiRemove(keys);
    for (const key of keys) unreadableValuesByKey.delete(key);
  }

  function parseEntry(contents: StorageContents, key: string, text: string): void {
    const recordId = key.slice(RECORD_KEY_PREFIX.length);
    const value = key === SYNC_STATE_KEY ? parseSyncState(text) : parseStoredRecord(recordId, text);
    if (typeof value === 'string') unreadableValuesByKey.set(key, { text, reason: value });
    else if ('record' in value) contents.storedRecordsById.set(recordId, value);
    else contents.syncState = value;
  }

  async function readAll(): Promise<StorageContents> {
    const keys = [SYNC_STATE_KEY, ...(await listKeys(RECORD_KEY_PREFIX))];
    const contents: StorageContents = { storedRecordsById: new Map(), syncState: undefined };
    unreadableValuesByKey.clear();
    for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
      const entries = await storage.multiGet(keys.slice(start, start + KEYS_PER_READ));
      entries.forEach(([key, text]) => {
        if (typeof text === 'string') parseEntry(contents, key, text);
      });
    }
    return contents;
  }

  return {
    readAll,
    countUnreadableValues: () => unreadableValuesByKey.size,
    hasNewerFormat: (recordId) =>
      unreadableValuesByKey.get(RECORD_KEY_PREFIX + recordId)?.reason === 'newerFormat',
    writeRecords: (storedRecords) =>
      writeEntries(
        storedRecords.map((stored) => [
          RECORD_KEY_PREFIX + getRecordId(stored.record),
          serializeValue(stored),
        ]),
      ),
    removeRecords: (recordIds) => removeKeys(recordIds.map((id) => RECORD_KEY_PREFIX + id)),
    writeSyncState: (syncState) => writeEntries([[SYNC_STATE_KEY, serializeValue(syncState)]]),
    removeSyncState: () => removeKeys([SYNC_STATE_KEY]),
    async removeAllRecords() {
      await removeKeys(await listKeys(QUARANTINE_KEY_PREFIX));
      await removeKeys(await listKeys(RECORD_KEY_PREFIX));
    },
  };
}
