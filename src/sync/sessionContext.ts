import type { StoredRecordUpdate } from '../services/recordRepository';
import type { SyncState } from '../services/storageFormat';
import type { SyncEngineDependencies } from './syncEngineTypes';

/** What the steps of a sync need. Its writes reject once the session has been closed. */
export interface SessionContext extends SyncEngineDependencies {
  token: string;
  close(): void;
  assertOpen(): void;
  updateRecords(recordIds: string[], update: StoredRecordUpdate): Promise<void>;
  patchSyncState(patch: Partial<SyncState>): Promise<void>;
}

export function createSessionContext(
  dependencies: SyncEngineDependencies,
  token: string,
): SessionContext {
  const { recordRepository } = dependencies;
  let isOpen = true;

  function assertOpen(): void {
    if (!isOpen) throw new Error('The session was closed, so its result is discarded');
  }

  // The checks run inside the repository's queue: a sign-out may come while a write waits there.
  return {
    ...dependencies,
    token,
    assertOpen,
    close() {
      isOpen = false;
    },
    updateRecords: (recordIds, update) =>
      recordRepository.updateStoredRecords(recordIds, (current, recordId) => {
        assertOpen();
        return update(current, recordId);
      }),
    patchSyncState: (patch) =>
      recordRepository.updateSyncState((current) => {
        assertOpen();
        if (!current) throw new Error('An open session has no sync state');
        return { ...current, ...patch };
      }),
  };
}
