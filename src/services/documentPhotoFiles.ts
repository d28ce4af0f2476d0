import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from './photoFiles';

const PHOTO_EXTENSION = '.jpg';

// Resolved on each call and never stored, because iOS moves the app's container on updates.
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(photoId: string): File {
  return new File(getPhotoDirectory(), photoId + PHOTO_EXTENSION);
}

/** Writes into the cache and then moves, so that a full disk or a crash leaves no partial photo. */
async function writePhotoFile(
  photoId: string,
  write: (temporaryFile: File) => void | Promise<void>,
): Promise<void> {
  const temporaryFile = new File(Paths.cache, `${photoId}.part`);
  await write(temporaryFile);
  getPhotoDirectory().create({ idempotent: true });
  await temporaryFile.move(getPhotoFile(photoId), { overwrite: true });
}

export const documentPhotoFiles: PhotoFiles = {
  copyPhoto: (photoId, sourceUri) =>
    writePhotoFile(photoId, (file) => new File(sourceUri).copy(file)),

  saveDownload: (photoId, bytes) => writePhotoFile(photoId, (file) => file.write(bytes)),

  async getUri(photoId) {
    const file = getPhotoFile(photoId);
    return file.exists ? file.uri : null;
  },

  async getUploadPart(photoId) {
    const file = getPhotoFile(photoId);
    return file.exists ? file : null;
  },

  async deletePhoto(photoId) {
    getPhotoFile(photoId).delete();
  },

  async listPhotoIds() {
    const directory = getPhotoDirectory();
    const names = directory.exists ? directory.list().map((entry) => entry.name) : [];
    return names
      .filter((name) => name.endsWith(PHOTO_EXTENSION))
      .map((name) => name.slice(0, -PHOTO_EXTENSION.length));
  },
};
