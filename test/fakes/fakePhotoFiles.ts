import type { PhotoFiles } from '../../src/services/photoFiles';

export interface FakePhotoFiles extends PhotoFiles {
  bytesByPhotoId: Map<string, Uint8Array<ArrayBuffer>>;
  shouldFailWrites: boolean;
}

/** A copied photo's content is its source URI, so tests can tell photos apart. */
export function createFakePhotoFiles(): FakePhotoFiles {
  const bytesByPhotoId = new Map<string, Uint8Array<ArrayBuffer>>();

  async function writePhoto(photoId: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    if (photoFiles.shouldFailWrites) throw new Error('Disk is full');
    bytesByPhotoId.set(photoId, bytes);
  }

  const photoFiles: FakePhotoFiles = {
    bytesByPhotoId,
    shouldFailWrites: false,
    copyPhoto: (photoId, sourceUri) => writePhoto(photoId, new TextEncoder().encode(sourceUri)),
    saveDownload: writePhoto,
    getUri: async (photoId) =>
      bytesByPhotoId.has(photoId) ? `file:///documents/photos/${photoId}.jpg` : null,
    async getUploadPart(photoId) {
      const bytes = bytesByPhotoId.get(photoId);
      return bytes ? new Blob([bytes], { type: 'image/jpeg' }) : null;
    },
    deletePhoto: async (photoId) => void bytesByPhotoId.delete(photoId),
    listPhotoIds: async () => [...bytesByPhotoId.keys()],
  };
  return photoFiles;
}
