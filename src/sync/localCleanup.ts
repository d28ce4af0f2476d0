import { MS_PER_DAY } from '../domain/dates';
import { getRecordId, getUsedPhotoIds, isTombstone } from '../domain/records';
import type { StoredRecord } from '../services/storageFormat';
import type { SyncEngineDependencies } from './syncEngineTypes';

export const TOMBSTONE_RETENTION_MS = 90 * MS_PER_DAY;

export function purgeExpiredTombstones({
  recordRepository,
}: SyncEngineDependencies): Promise<void> {
  const expiryTime = recordRepository.getCorrectedTime() - TOMBSTONE_RETENTION_MS;
  const hasSynced = recordRepository.getSyncState() !== undefined;

  function isExpired({ record, isPending }: StoredRecord): boolean {
    // Dropping a deletion that the server has not seen would bring the record back.
    if (isPending && hasSynced) return false;
    return isTombstone(record) && Date.parse(record.updatedAt) < expiryTime;
  }

  const expired = [...recordRepository.storedRecordsById.values()].filter(isExpired);
  return recordRepository.updateStoredRecords(
    expired.map(({ record }) => getRecordId(record)),
    (local) => (local && isExpired(local) ? undefined : local),
  );
}

/** `draftPhotoIds` are photos whose entry may not be saved yet. */
export async function removeUnusedPhotos(
  { recordRepository, photoFiles }: SyncEngineDependencies,
  draftPhotoIds: ReadonlySet<string>,
): Promise<void> {
  // An unreadable entry may use any of the files.
  if (recordRepository.countUnreadableValues() > 0) return;
  const usedPhotoIds = getUsedPhotoIds(recordRepository.getRecords());
  for (const photoId of await photoFiles.listPhotoIds()) {
    const isUsed = usedPhotoIds.has(photoId) || draftPhotoIds.has(photoId);
    if (!isUsed) await photoFiles.deletePhoto(photoId);
  }
}

export async function clearLocalData(dependencies: SyncEngineDependencies): Promise<void> {
  await dependencies.recordRepository.clear();
  await removeUnusedPhotos(dependencies, new Set());
}
