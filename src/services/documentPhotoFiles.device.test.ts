import { File, Paths } from 'expo-file-system';
import { generateUuid } from '../../test/builders/records';
import { documentPhotoFiles } from './documentPhotoFiles';

const BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);

test('a copied photo is stored in the document directory under its id', async () => {
  const photoId = generateUuid();
  const source = new File(Paths.cache, 'prepared.jpg');
  source.write(BYTES);
  await documentPhotoFiles.copyPhoto(photoId, source.uri);

  const expectedFile = new File(Paths.document, 'photos', `${photoId}.jpg`);
  expect(await documentPhotoFiles.getUri(photoId)).toBe(expectedFile.uri);
  expect(await expectedFile.bytes()).toEqual(BYTES);
});

test('a download is listed and can be uploaded again', async () => {
  const photoId = generateUuid();
  await documentPhotoFiles.saveDownload(photoId, BYTES);
  const uploadPart = await documentPhotoFiles.getUploadPart(photoId);

  expect(await documentPhotoFiles.listPhotoIds()).toContain(photoId);
  expect(await uploadPart?.bytes()).toEqual(BYTES);
});

test('a write that fails halfway leaves no photo', async () => {
  const photoId = generateUuid();
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
    this.create();
    throw new Error('No space left on device');
  });
  await expect(documentPhotoFiles.saveDownload(photoId, BYTES)).rejects.toThrow('No space');
  expect(await documentPhotoFiles.getUri(photoId)).toBeNull();
});

test('a deleted photo is absent', async () => {
  const photoId = generateUuid();
  await documentPhotoFiles.saveDownload(photoId, BYTES);
  await documentPhotoFiles.deletePhoto(photoId);
  expect(await documentPhotoFiles.getUploadPart(photoId)).toBeNull();
});
