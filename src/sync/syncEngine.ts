import { shallow } from 'zustand/vanilla/shallow';

import { createEmitter } from '../services/emitter';
import { createAccount } from './account';
import { purgeExpiredTombstones, removeUnusedPhotos } from './localCleanup';
import type {
  DeleteSyncedDataOutcome,
  LoadPhotoOutcome,
  SyncEngine,
  SyncEngineDependencies,
  SyncError,
  SyncSnapshot,
  SyncStatus,
} from './syncEngineTypes';
import { createSyncSession, type SyncSession } from './syncSession';

function getStatus(session: SyncSession | undefined): SyncStatus {
  if (!session) return 'off';
  if (session.isSyncing()) return 'syncing';
  return session.getError() ? 'error' : 'idle';
}

export function createSyncEngine(dependencies: SyncEngineDependencies): SyncEngine {
  const { recordRepository, photoFiles } = dependencies;
  const snapshotEmitter = createEmitter();
  const failureEmitter = createEmitter<SyncError>();
  const draftPhotoIds = new Set<string>();
  let session: SyncSession | undefined;
  let isStopped = false;
  let unsubscribeFromWrites: (() => void) | undefined;
  let snapshot = buildSnapshot();

  const { restoreSession, ...account } = createAccount(dependencies, {
    getToken: () => session?.token,
    openSession,
    closeSession,
  });

  function buildSnapshot(): SyncSnapshot {
    const { recordIds, rejectedRecordIds, photoRecordIds } = recordRepository.pendingIds;
    const syncState = recordRepository.getSyncState();
    const lastEmail = syncState?.lastEmail ?? null;
    const status = getStatus(session);
    return {
      status,
      email: session ? lastEmail : null,
      lastEmail,
      lastSyncAt: syncState?.lastSyncAt ?? null,
      pendingCount: recordIds.size + photoRecordIds.size,
      rejectedCount: rejectedRecordIds.size,
      error: session && status === 'error' ? session.getError() : null,
    };
  }

  function refreshSnapshot(): void {
    const next = buildSnapshot();
    if (shallow(snapshot, next)) return;
    snapshot = next;
    snapshotEmitter.emit();
  }

  function openSession(token: string): void {
    if (isStopped) return;
    session?.close();
    session = createSyncSession(dependencies, token, {
      onStateChange: refreshSnapshot,
      onFailure: failureEmitter.emit,
    });
    void session.syncNow();
  }

  function closeSession(): void {
    session?.close();
    session = undefined;
    refreshSnapshot();
  }

  async function start(): Promise<void> {
    isStopped = false;
    unsubscribeFromWrites = recordRepository.subscribeToWrites(refreshSnapshot);
    refreshSnapshot();
    // A failed cleanup loses nothing, and the next start repeats it.
    await Promise.allSettled([
      purgeExpiredTombstones(dependencies),
      removeUnusedPhotos(dependencies, draftPhotoIds),
    ]);
    await restoreSession().catch(() => failureEmitter.emit({ kind: 'storage' }));
  }

  function stop(): void {
    isStopped = true;
    unsubscribeFromWrites?.();
    closeSession();
  }

  async function deleteSyncedData(
    { acceptPhotoLoss } = { acceptPhotoLoss: false },
  ): Promise<DeleteSyncedDataOutcome> {
    if (!session) return { kind: 'failed', error: { kind: 'unauthorized' } };
    const outcome = await session.deleteServerData(acceptPhotoLoss);
    if (outcome.kind === 'deleted') {
      closeSession();
      // The server has revoked the token, so one that stays behind only draws a 401.
      await account.signOut('keep').catch(() => undefined);
    }
    return outcome;
  }

  async function addPhoto(sourceUri: string): Promise<string> {
    const photoId = dependencies.generateUuid();
    draftPhotoIds.add(photoId);
    await photoFiles.copyPhoto(photoId, sourceUri);
    return photoId;
  }

  async function loadPhoto(photoId: string): Promise<LoadPhotoOutcome> {
    try {
      let uri = await photoFiles.getUri(photoId);
      if (uri === null && session) {
        await session.downloadPhoto(photoId);
        uri = await photoFiles.getUri(photoId);
      }
      return uri === null ? { kind: 'notAvailableYet' } : { kind: 'available', uri };
    } catch {
      return { kind: 'notAvailableYet' };
    }
  }

  return {
    ...account,
    start,
    stop,
    getSnapshot: () => snapshot,
    subscribe: snapshotEmitter.subscribe,
    subscribeToFailures: failureEmitter.subscribe,
    syncNow: async () => session?.syncNow(),
    deleteSyncedData,
    addPhoto,
    loadPhoto,
  };
}
