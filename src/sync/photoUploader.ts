import { getUsedPhotoId } from '../domain/records';
import type { SessionContext } from './sessionContext';
import { getApiFailure } from './syncApi';
import type { SyncError } from './syncEngineTypes';

export interface PhotoUploader {
  /** Rejects with the first refusal, but only after it has tried every other photo. */
  uploadPendingPhotos(): Promise<void>;
  /** The limit that keeps a pending photo from the server, if there is one. */
  getRefusal(): SyncError | null;
  /** Makes the next run try the refused photos again. */
  clearRefusals(): void;
}

export function createPhotoUploader(context: SessionContext): PhotoUploader {
  const { storedRecordsById, pendingIds } = context.recordRepository;
  const refusalsByRecordId = new Map<string, { photoId: string; error: SyncError }>();

  function getPendingPhotoId(recordId: string): string | undefined {
    const local = storedRecordsById.get(recordId);
    return local?.isPhotoPending ? getUsedPhotoId(local.record) : undefined;
  }

  async function uploadPhoto(recordId: string, photoId: string): Promise<void> {
    // The file is absent when the entry came from a backup or from another account.
    const file = await context.photoFiles.getUploadPart(photoId);
    context.assertOpen();
    if (file) await context.syncApi.uploadPhoto(context.token, photoId, file);
    await context.updateRecords([recordId], (local) =>
      local && getPendingPhotoId(recordId) === photoId
        ? { ...local, isPhotoPending: false }
        : local,
    );
  }

  return {
    async uploadPendingPhotos() {
      let firstRefusal: unknown;
      for (const recordId of [...pendingIds.photoRecordIds]) {
        const photoId = getPendingPhotoId(recordId);
        if (!photoId || refusalsByRecordId.get(recordId)?.photoId === photoId) continue;
        try {
          await uploadPhoto(recordId, photoId);
        } catch (error) {
          const failure = getApiFailure(error);
          if (failure?.kind !== 'limit') throw error;
          refusalsByRecordId.set(recordId, { photoId, error: failure });
          firstRefusal ??= error;
        }
      }
      if (firstRefusal) throw firstRefusal;
    },
    getRefusal() {
      for (const [recordId, { photoId, error }] of refusalsByRecordId) {
        if (getPendingPhotoId(recordId) === photoId) return error;
      }
      return null;
    },
    clearRefusals: () => refusalsByRecordId.clear(),
  };
}
