import { buildJournalEntry } from '../../test/builders/records';
import { SECOND_MS } from '../../test/fakes/fakeClock';
import {
  createTestNetwork,
  EMAIL,
  flushPromises,
  syncInOrder,
  type TestDevice,
} from '../../test/fakes/testDevice';
import { SyncApiError, type SyncApi } from './syncApi';

let network: ReturnType<typeof createTestNetwork>;
let device: TestDevice;
let other: TestDevice;

beforeEach(async () => {
  network = createTestNetwork();
  device = await network.startSignedInDevice();
  other = await network.startSignedInDevice();
});

async function saveEntryWithPhoto(owner = device, sourceUri = 'file:///cache/bowl.jpg') {
  const photoId = await owner.engine.addPhoto(sourceUri);
  const entry = buildJournalEntry({ photoId });
  await owner.saveRecord(entry);
  return { photoId, entry };
}

function failCalls({ syncApi }: TestDevice, failingMethod: keyof SyncApi) {
  syncApi.beforeRequest = (method) => {
    if (method === failingMethod) throw new SyncApiError({ kind: 'unreachable' });
  };
}

describe('uploads', () => {
  test('a photo added offline counts as pending, also after a restart', async () => {
    device.goOffline();
    await saveEntryWithPhoto();
    await device.restart();
    expect(device.engine.getSnapshot().pendingCount).toBe(2);
  });

  test('a photo added while signed out is shown, and uploaded after sign-in', async () => {
    const guest = await network.startDevice();
    const { photoId } = await saveEntryWithPhoto(guest);
    expect(await guest.engine.loadPhoto(photoId)).toMatchObject({ kind: 'available' });
    await guest.signIn();
    await guest.engine.syncNow();
    expect(network.server.getPhotoIds(EMAIL)).toEqual([photoId]);
  });

  test('a slow upload does not delay records', async () => {
    await saveEntryWithPhoto();
    const upload = device.syncApi.holdResponse('uploadPhoto');
    void device.engine.syncNow();
    await upload.isHeld;
    await device.saveRecord(buildJournalEntry());
    await network.advanceTime(2 * SECOND_MS);
    expect(network.server.getRecords(EMAIL)).toHaveLength(2);
  });

  test('a failed upload is retried', async () => {
    const { photoId } = await saveEntryWithPhoto();
    failCalls(device, 'uploadPhoto');
    await network.advanceTime(2 * SECOND_MS);
    expect(device.engine.getSnapshot()).toMatchObject({ status: 'error', pendingCount: 1 });

    device.syncApi.beforeRequest = undefined;
    const upload = device.syncApi.holdResponse('uploadPhoto');
    await network.advanceTime(30 * SECOND_MS);
    await upload.isHeld;
    expect(network.server.getPhotoIds(EMAIL)).toEqual([photoId]);
  });

  test('editing the text does not upload the photo again', async () => {
    const { entry } = await saveEntryWithPhoto();
    await device.engine.syncNow();
    await device.saveRecord({ ...entry, text: 'More nutmeg' });
    await device.engine.syncNow();
    expect(device.syncApi.countCalls('uploadPhoto')).toBe(1);
  });

  test('a photo replaced during its upload is uploaded too', async () => {
    const { photoId, entry } = await saveEntryWithPhoto();
    const upload = device.syncApi.holdResponse('uploadPhoto');
    const sync = device.engine.syncNow();
    await upload.isHeld;
    const replacementId = await device.engine.addPhoto('file:///cache/ladle.jpg');
    await device.saveRecord({ ...entry, photoId: replacementId });
    upload.release();
    await sync;
    await device.engine.syncNow();
    expect(network.server.getPhotoIds(EMAIL)).toEqual([photoId, replacementId]);
  });

  test("an upload stays queued when another device's edit replaces the entry", async () => {
    const { photoId, entry } = await saveEntryWithPhoto();
    failCalls(device, 'uploadPhoto');
    await syncInOrder(device, other);
    await other.saveRecord({ ...entry, text: 'More nutmeg' });
    device.syncApi.beforeRequest = undefined;
    await syncInOrder(other, device);
    expect(network.server.getPhotoIds(EMAIL)).toEqual([photoId]);
  });

  test('an imported entry whose file is absent does not stay pending', async () => {
    const entry = buildJournalEntry();
    await device.repository.importRecords([{ ...entry, photoId: entry.id }]);
    await device.engine.syncNow();
    expect(device.engine.getSnapshot()).toMatchObject({ status: 'idle', pendingCount: 0 });
  });

  test('a new account gets the photos again', async () => {
    const { photoId } = await saveEntryWithPhoto();
    await device.engine.syncNow();
    await device.engine.deleteSyncedData();
    await device.signIn();
    await device.engine.syncNow();
    expect(network.server.getPhotoIds(EMAIL)).toEqual([photoId]);
  });
});

describe('a photo over a limit', () => {
  let small: { photoId: string };

  beforeEach(async () => {
    network.server.maxPhotoBytes = 10;
    await saveEntryWithPhoto(device, 'larger than ten bytes');
    small = await saveEntryWithPhoto(device, 'small');
    await device.engine.syncNow();
  });

  test('blocks no other photo', () => {
    expect(network.server.getPhotoIds(EMAIL)).toEqual([small.photoId]);
  });

  test('keeps its error through later syncs, without another upload or report', async () => {
    device.connectivity.emitForeground();
    await flushPromises();
    expect(device.engine.getSnapshot()).toMatchObject({
      error: { kind: 'limit' },
      pendingCount: 1,
    });
    expect(device.syncApi.countCalls('uploadPhoto')).toBe(2);
    expect(device.failures).toHaveLength(1);
  });

  test('is tried again by syncNow', async () => {
    network.server.maxPhotoBytes = Infinity;
    await device.engine.syncNow();
    expect(device.engine.getSnapshot()).toMatchObject({ status: 'idle', pendingCount: 0 });
  });
});

describe('a photo on the server', () => {
  let photoId: string;

  beforeEach(async () => {
    ({ photoId } = await saveEntryWithPhoto());
    await syncInOrder(device, other);
  });

  test('is downloaded on demand, once', async () => {
    expect(other.syncApi.countCalls('downloadPhoto')).toBe(0);
    await Promise.all([other.engine.loadPhoto(photoId), other.engine.loadPhoto(photoId)]);
    expect(await other.engine.loadPhoto(photoId)).toMatchObject({ kind: 'available' });
    expect(other.syncApi.countCalls('downloadPhoto')).toBe(1);
    expect(other.photoFiles.bytesByPhotoId).toEqual(device.photoFiles.bytesByPhotoId);
  });

  test.each([
    ['offline', () => other.goOffline()],
    ['signed out', () => other.engine.signOut('keep')],
    ['out of disk space', () => (other.photoFiles.shouldFailWrites = true)],
  ])('is not available yet on a device that is %s', async (_, arrange) => {
    await arrange();
    expect(await other.engine.loadPhoto(photoId)).toEqual({ kind: 'notAvailableYet' });
  });

  test('is not saved when it arrives after a sign-out', async () => {
    const download = other.syncApi.holdResponse('downloadPhoto');
    const load = other.engine.loadPhoto(photoId);
    await download.isHeld;
    await other.engine.signOut('clear');
    download.release();
    await load;
    expect(await other.photoFiles.listPhotoIds()).toEqual([]);
  });

  test('is fetched before deleteSyncedData removes it', async () => {
    expect(await other.engine.deleteSyncedData()).toEqual({ kind: 'deleted' });
    expect(await other.photoFiles.listPhotoIds()).toEqual([photoId]);
  });

  test('stops deleteSyncedData when it cannot be fetched, until the loss is accepted', async () => {
    failCalls(other, 'downloadPhoto');
    const outcome = await other.engine.deleteSyncedData();
    expect(outcome).toEqual({ kind: 'photosWouldBeLost', photoCount: 1 });
    expect(network.server.getPhotoIds(EMAIL)).toEqual([photoId]);

    await other.engine.deleteSyncedData({ acceptPhotoLoss: true });
    expect(network.server.getPhotoIds(EMAIL)).toEqual([]);
  });
});

describe('local files', () => {
  test('the photo of a deleted entry stays for Undo, which uploads it', async () => {
    const { photoId, entry } = await saveEntryWithPhoto();
    await device.saveRecord({ ...entry, deleted: true });
    await device.engine.syncNow();
    expect(device.engine.getSnapshot().pendingCount).toBe(0);
    await device.saveRecord(entry);
    await device.engine.syncNow();
    expect(network.server.getPhotoIds(EMAIL)).toEqual([photoId]);
  });

  test('a restart removes the files that no entry uses', async () => {
    const { photoId } = await saveEntryWithPhoto();
    const { entry } = await saveEntryWithPhoto();
    await device.saveRecord({ ...entry, deleted: true });
    await device.engine.addPhoto('file:///cache/abandoned-draft.jpg');
    await device.restart();
    expect(await device.photoFiles.listPhotoIds()).toEqual([photoId]);
  });

  test('a restart keeps every file while an entry is unreadable', async () => {
    device.goOffline();
    const { photoId, entry } = await saveEntryWithPhoto();
    device.storage.values.set(`jorum/record/journalEntry/${entry.id}`, 'damaged');
    await device.restart();
    expect(await device.photoFiles.listPhotoIds()).toEqual([photoId]);
  });

  test('a sign-out that clears the data removes all files', async () => {
    await saveEntryWithPhoto();
    await device.engine.signOut('clear');
    expect(await device.photoFiles.listPhotoIds()).toEqual([]);
  });
});
