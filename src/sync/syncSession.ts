import { createPhotoDownloader } from './photoDownloader';
import { createPhotoUploader } from './photoUploader';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import { createRetryingTask } from './retryingTask';
import { createSessionContext } from './sessionContext';
import type { DeleteSyncedDataOutcome, SyncEngineDependencies, SyncError } from './syncEngineTypes';
import { toSyncError } from './syncError';

export const EDIT_DEBOUNCE_MS = 2000;

/** Syncs with one token, from sign-in or app start until `close`. */
export interface SyncSession {
  token: string;
  isSyncing(): boolean;
  getError(): SyncError | null;
  syncNow(): Promise<void>;
  downloadPhoto(photoId: string): Promise<void>;
  /** Brings everything that only the server has onto this device, then deletes the account. */
  deleteServerData(acceptPhotoLoss: boolean): Promise<DeleteSyncedDataOutcome>;
  close(): void;
}

interface SessionCallbacks {
  onStateChange: () => void;
  onFailure: (error: SyncError) => void;
}

export function createSyncSession(
  dependencies: SyncEngineDependencies,
  token: string,
  callbacks: SessionCallbacks,
): SyncSession {
  const { recordRepository, connectivity, clock, syncApi } = dependencies;
  const context = createSessionContext(dependencies, token);
  const photoUploader = createPhotoUploader(context);
  const photoDownloader = createPhotoDownloader(context);
  // Separate tasks, so that a slow upload never delays a record.
  const recordTask = createRetryingTask({ ...callbacks, clock, run: syncRecords });
  const photoTask = createRetryingTask({
    ...callbacks,
    clock,
    run: photoUploader.uploadPendingPhotos,
  });
  // A full pull restores the server's copy of each record that is unreadable here.
  let needsFullPull = recordRepository.countUnreadableValues() > 0;
  let cancelEditTimer: (() => void) | undefined;

  async function syncRecords(): Promise<void> {
    photoTask.cancelRetry();
    const since = needsFullPull ? undefined : (recordRepository.getSyncState()?.since ?? undefined);
    const serverTime = await pullRecords(context, since);
    needsFullPull = false;
    await pushRecords(context, serverTime);
    await context.patchSyncState({ lastSyncAt: new Date(clock.now()).toISOString() });
    void photoTask.trigger();
  }

  function getError(): SyncError | null {
    return recordTask.getError() ?? photoTask.getError() ?? photoUploader.getRefusal();
  }

  function syncUnlessUnauthorized(): void {
    if (getError()?.kind !== 'unauthorized') void recordTask.trigger();
  }

  function scheduleSyncAfterEdit(): void {
    cancelEditTimer?.();
    cancelEditTimer = clock.startTimer(syncUnlessUnauthorized, EDIT_DEBOUNCE_MS);
  }

  async function deleteServerData(acceptPhotoLoss: boolean): Promise<DeleteSyncedDataOutcome> {
    await recordTask.trigger();
    const syncError = recordTask.getError();
    // A limit stops only the push, and must not keep the user from deleting the account.
    if (syncError && syncError.kind !== 'limit') return { kind: 'failed', error: syncError };
    try {
      const photoCount = await photoDownloader.downloadMissingPhotos();
      if (photoCount > 0 && !acceptPhotoLoss) return { kind: 'photosWouldBeLost', photoCount };
      context.assertOpen();
      await syncApi.deleteAccountData(token);
      return { kind: 'deleted' };
    } catch (error) {
      return { kind: 'failed', error: toSyncError(error) };
    }
  }

  const subscriptions = [
    recordRepository.subscribeToLocalEdits(scheduleSyncAfterEdit),
    connectivity.subscribeToForeground(syncUnlessUnauthorized),
    connectivity.subscribeToReconnect(syncUnlessUnauthorized),
  ];

  return {
    token,
    isSyncing: () => recordTask.isRunning() || photoTask.isRunning(),
    getError,
    async syncNow() {
      photoUploader.clearRefusals();
      await recordTask.trigger();
      await photoTask.waitUntilIdle();
    },
    downloadPhoto: photoDownloader.downloadPhoto,
    deleteServerData,
    close() {
      context.close();
      recordTask.stop();
      photoTask.stop();
      cancelEditTimer?.();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
