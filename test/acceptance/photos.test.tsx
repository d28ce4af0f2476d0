import { act, screen } from '@testing-library/react-native';
import { SyncApiError } from '../../src/sync/syncApi';
import { readStoredRecords } from '../app/fakeDevice';
import { buildEntry, PHOTO_ID } from '../app/fixtures';
import { advanceClock, renderApp, restartApp } from '../app/renderApp';
import {
  deleteEntry,
  getButton,
  getHeading,
  goBack,
  openRecipe,
  openTab,
  pressButton,
  queryButton,
  queryHeading,
  signIn,
  typeText,
} from '../app/userActions';
import { MINUTE_MS } from '../fakes/fakeClock';
import { EMAIL } from '../fakes/testDevice';

const PLACEHOLDER_TEXT = /This photo isn’t on this device yet/;

async function openCommentForm() {
  const device = await renderApp();
  await openRecipe('Bumbo');
  await pressButton('Add a comment');
  return device;
}

async function addPhoto(source = 'Choose from your library') {
  await pressButton('Add a photo');
  await pressButton(source);
}

/** Ends on the Recipes tab. */
async function savePhotoComment() {
  const device = await openCommentForm();
  await addPhoto();
  await pressButton('Save');
  await goBack();
  return device;
}

describe('a journal photo', () => {
  test.each([
    ['Take a photo', 'camera'],
    ['Choose from your library', 'library'],
  ])('from "%s" shows on Recipe Detail', async (buttonName, source) => {
    const device = await openCommentForm();
    await addPhoto(buttonName);
    await pressButton('Save');

    expect(device.photoPicker.requestedSources).toEqual([source]);
    expect(getButton('Open the photo')).toBeVisible();
  });

  test('opens full screen from the Journal after a restart', async () => {
    await restartApp(await savePhotoComment());
    await openTab('Journal');

    await pressButton('Open the photo');

    expect(queryHeading('Journal')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Photo')).toBeVisible();
  });

  test('can be replaced, and the next start deletes the old file', async () => {
    const device = await savePhotoComment();
    device.photoPicker.nextResult = { status: 'picked', uri: 'file:///cache/second.jpg' };
    await openTab('Journal');
    await pressButton(/^Bumbo, Comment/);

    await pressButton('Replace');
    await pressButton('Take a photo');
    await pressButton('Save');
    await restartApp(device);

    const files = [...device.photoFiles.bytesByPhotoId.values()];
    expect(files.map((bytes) => Buffer.from(bytes).toString())).toEqual([
      'file:///cache/second.jpg',
    ]);
  });

  test('can be removed', async () => {
    await savePhotoComment();
    await openTab('Journal');
    await pressButton(/^Bumbo, Comment/);

    await pressButton('Remove');
    await typeText('Comment', 'No picture');
    await pressButton('Save');

    expect(getButton(/No picture$/)).toBeVisible();
    expect(queryButton('Open the photo')).not.toBeOnTheScreen();
  });

  test('returns with its entry on Undo', async () => {
    await savePhotoComment();
    await openTab('Journal');
    await deleteEntry(/, Comment · /);
    await pressButton('Undo');
    expect(getButton('Open the photo')).toBeVisible();
  });

  test('that cannot be stored keeps the form open', async () => {
    const device = await openCommentForm();
    await addPhoto();
    device.photoFiles.shouldFailWrites = true;

    await pressButton('Save');

    expect(screen.getByText(/^Couldn’t save that/)).toBeOnTheScreen();
    expect(getButton('Replace')).toBeVisible();
    expect(readStoredRecords(device)).toEqual([]);
  });
});

describe('the photo picker', () => {
  test('changes nothing when canceled', async () => {
    const device = await openCommentForm();
    device.photoPicker.nextResult = { status: 'canceled' };
    await addPhoto();
    expect(getButton('Add a photo')).toBeEnabled();
  });

  test('reports a photo that it cannot decode', async () => {
    const device = await openCommentForm();
    jest.spyOn(device.photoPicker, 'pickPhoto').mockRejectedValue(new Error('Decoding failed'));
    await addPhoto();
    expect(screen.getByText(/^Couldn’t use that photo/)).toBeOnTheScreen();
  });

  test('asks again after a denied permission', async () => {
    const device = await openCommentForm();
    device.photoPicker.nextResult = { status: 'denied', canAskAgain: true };
    await addPhoto('Take a photo');
    expect(getHeading('Camera access is off')).toBeOnTheScreen();

    device.photoPicker.nextResult = { status: 'picked', uri: 'file:///cache/picked.jpg' };
    await pressButton('Try again');

    expect(getButton('Replace')).toBeVisible();
  });

  test('leads to the system settings after a permanent denial', async () => {
    const device = await openCommentForm();
    const openSystemSettings = jest.spyOn(device, 'openSystemSettings');
    device.photoPicker.nextResult = { status: 'denied', canAskAgain: false };
    await addPhoto();

    await pressButton('Open Settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('photo sync', () => {
  test('a photo that is not on the device has a placeholder', async () => {
    await renderApp({ records: [buildEntry({ photoId: PHOTO_ID })] });
    await openTab('Journal');
    expect(screen.getByText(PLACEHOLDER_TEXT)).toBeVisible();
  });

  test('a second device replaces the placeholder after its next sync', async () => {
    const firstDevice = await savePhotoComment();
    await signIn(firstDevice);
    const secondDevice = await renderApp({ network: firstDevice });
    await signIn(secondDevice);
    secondDevice.syncApi.failure = { kind: 'unreachable' };
    await openTab('Journal');
    expect(screen.getByText(PLACEHOLDER_TEXT)).toBeVisible();

    secondDevice.syncApi.failure = null;
    await advanceClock(secondDevice, MINUTE_MS);
    await act(async () => secondDevice.connectivity.emitReconnect());

    expect(getButton('Open the photo')).toBeVisible();
  });

  test('a failed upload counts as pending and does not delay its entry', async () => {
    const device = await savePhotoComment();
    jest
      .spyOn(device.syncApi, 'uploadPhoto')
      .mockRejectedValue(new SyncApiError({ kind: 'unreachable' }));

    await signIn(device);

    expect(screen.getByText(/· 1 pending$/)).toBeVisible();
    expect(device.server.getRecords(EMAIL)).toHaveLength(1);
  });

  test('deleting synced data asks again when a photo would be lost', async () => {
    const firstDevice = await savePhotoComment();
    await signIn(firstDevice);
    const secondDevice = await renderApp({ network: firstDevice });
    await signIn(secondDevice);
    secondDevice.photoFiles.shouldFailWrites = true;

    await pressButton('Delete my synced data');
    await pressButton('Delete');
    expect(screen.getByText(/^1 photo is only on the server/)).toBeOnTheScreen();
    expect(secondDevice.server.getPhotoIds(EMAIL)).toHaveLength(1);

    await pressButton('Delete anyway');
    expect(secondDevice.server.getPhotoIds(EMAIL)).toEqual([]);
  });
});
