import { getUsedPhotoIds } from '../domain/records';
import type { SessionContext } from './sessionContext';

export interface PhotoDownloader {
  /** Resolves without saving a file when the server does not have the photo. */
  downloadPhoto(photoId: string): Promise<void>;
  /** Downloads every photo that this device lacks. Resolves to the number that failed. */
  downloadMissingPhotos(): Promise<number>;
}

export function createPhotoDownloader(context: SessionContext): PhotoDownloader {
  const { recordRepository, photoFiles } = context;
  // A thumbnail and the full-screen view may ask for one photo at the same time.
  const downloadsByPhotoId = new Map<string, Promise<void>>();

  async function fetchPhoto(photoId: string): Promise<void> {
    context.assertOpen();
    const bytes = await context.syncApi.downloadPhoto(context.token, photoId);
    context.assertOpen();
    if (bytes) await photoFiles.saveDownload(photoId, bytes);
  }

  function downloadPhoto(photoId: string): Promise<void> {
    const download =
      downloadsByPhotoId.get(photoId) ??
      fetchPhoto(photoId).finally(() => downloadsByPhotoId.delete(photoId));
    downloadsByPhotoId.set(photoId, download);
    return download;
  }

  async function downloadMissingPhotos(): Promise<number> {
    const localPhotoIds = new Set(await photoFiles.listPhotoIds());
    let failedCount = 0;
    for (const photoId of getUsedPhotoIds(recordRepository.getRecords())) {
      if (!localPhotoIds.has(photoId)) await downloadPhoto(photoId).catch(() => (failedCount += 1));
    }
    return failedCount;
  }

  return { downloadPhoto, downloadMissingPhotos };
}
