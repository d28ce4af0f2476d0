import type { PhotoFiles } from '../../src/services/photoFiles';

const PATH_PREFIX = '/photos/';

function openPhotoCache(): Promise<Cache> {
  return caches.open('preview-photos');
}

async function writePhoto(photoId: string, content: BlobPart): Promise<void> {
  const cache = await openPhotoCache();
  await cache.put(PATH_PREFIX + photoId, new Response(new Blob([content], { type: 'image/jpeg' })));
}

async function readPhoto(photoId: string): Promise<Blob | null> {
  const response = await (await openPhotoCache()).match(PATH_PREFIX + photoId);
  return response ? response.blob() : null;
}

/** Keeps photos in the Cache API, which survives a reload. */
export const browserPhotoFiles: PhotoFiles = {
  copyPhoto: async (photoId, sourceUri) =>
    writePhoto(photoId, await (await fetch(sourceUri)).blob()),
  saveDownload: writePhoto,
  getUploadPart: readPhoto,
  async getUri(photoId) {
    const blob = await readPhoto(photoId);
    return blob && URL.createObjectURL(blob);
  },
  async deletePhoto(photoId) {
    await (await openPhotoCache()).delete(PATH_PREFIX + photoId);
  },
  async listPhotoIds() {
    const requests = await (await openPhotoCache()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(PATH_PREFIX.length));
  },
};
