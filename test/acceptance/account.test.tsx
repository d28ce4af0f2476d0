import { act, screen } from '@testing-library/react-native';
import { EDIT_DEBOUNCE_MS } from '../../src/sync/syncSession';
import { type FakeDevice, readStoredRecords } from '../app/fakeDevice';
import { advanceClock, renderApp, restartApp } from '../app/renderApp';
import {
  getButton,
  getHeading,
  openTab,
  pressButton,
  queryButton,
  signIn,
  syncNow,
  toggleIngredient,
  typeText,
} from '../app/userActions';
import { buildRecipeList } from '../builders/records';
import { MINUTE_MS, SECOND_MS } from '../fakes/fakeClock';
import { EMAIL } from '../fakes/testDevice';
import { matchLabel } from '../matchLabel';

/** Ends on the Settings tab, with one synced list. */
async function renderSignedInApp() {
  const device = await renderApp({ records: [buildRecipeList({ name: 'Party' })] });
  await signIn(device);
  return device;
}

async function createOfflineEdit(device: FakeDevice) {
  device.syncApi.failure = { kind: 'unreachable' };
  await toggleIngredient('Nutmeg');
  await openTab('Settings');
}

describe('sync status', () => {
  test('the session and pending changes survive a restart', async () => {
    const device = await renderSignedInApp();
    await createOfflineEdit(device);

    await restartApp(device);

    await openTab('Settings');
    expect(screen.getByText(EMAIL)).toBeVisible();
    expect(screen.getByText(/· 1 pending$/)).toBeVisible();
  });

  test('shows a sync in progress', async () => {
    const { syncApi } = await renderSignedInApp();
    const { release } = syncApi.holdResponse('pull');
    await syncNow();
    expect(screen.getByText(/^Syncing/)).toBeVisible();
    expect(getButton('Sync now')).toBeDisabled();

    await act(async () => release());

    expect(screen.getByText(/^Synced just now/)).toBeVisible();
  });

  test('the time since the last sync stays current', async () => {
    const device = await renderSignedInApp();
    await advanceClock(device, MINUTE_MS);
    expect(screen.getByText(/^Synced 1 min ago/)).toBeVisible();
  });

  test('an error clears when the retry succeeds', async () => {
    const device = await renderSignedInApp();
    await createOfflineEdit(device);
    await advanceClock(device, EDIT_DEBOUNCE_MS);
    expect(screen.getByText(/^Can’t reach the server/)).toBeVisible();

    device.syncApi.failure = null;
    await advanceClock(device, 30 * SECOND_MS);

    expect(screen.queryByText(/^Can’t reach the server/)).not.toBeOnTheScreen();
    expect(screen.getByText(/· 0 pending$/)).toBeVisible();
  });

  test('names a limit', async () => {
    const { syncApi } = await renderSignedInApp();
    syncApi.failure = { kind: 'limit', message: 'An account holds at most 200,000 records.' };
    await syncNow();
    expect(screen.getByText(/at most 200,000 records/)).toBeVisible();
  });

  test('reports a change that the server refused', async () => {
    const { server } = await renderSignedInApp();
    server.shouldRejectRecord = () => true;
    await toggleIngredient('Nutmeg');
    await syncNow();
    expect(screen.getByText(/^The server refused 1 change/)).toBeVisible();
  });

  test('after a 401, signing in again sends the pending change', async () => {
    const device = await renderSignedInApp();
    device.server.revokeSessions();
    await toggleIngredient('Nutmeg');
    await syncNow();
    expect(screen.getByText(/^You’ve been signed out/)).toBeVisible();

    await pressButton('Sign in again');
    await pressButton('Send code');
    await typeText('Code', device.server.getCode(EMAIL));

    expect(screen.getByText(/· 0 pending$/)).toBeVisible();
    expect(device.server.getRecords(EMAIL)).toHaveLength(2);
  });
});

describe('sign-out', () => {
  test('after a 401, warns that the device may hold the only copy', async () => {
    const { server } = await renderSignedInApp();
    server.revokeSessions();
    await syncNow();

    await pressButton('Sign out');

    expect(screen.getByText(/^This device is no longer syncing.*only copy\.$/)).toBeOnTheScreen();
  });

  test('can keep the data', async () => {
    const { tokenStore } = await renderSignedInApp();
    await pressButton('Sign out');
    await pressButton('Keep data and sign out');

    expect(tokenStore.token).toBeNull();
    await openTab('Lists');
    expect(getButton(matchLabel('Party'))).toBeVisible();
  });

  test('can clear the device, and leaves the server’s copy', async () => {
    const device = await renderSignedInApp();
    await pressButton('Sign out');
    await pressButton('Clear data and sign out');

    await openTab('Lists');
    expect(getHeading('No lists yet')).toBeVisible();
    expect(readStoredRecords(device)).toEqual([]);
    expect(device.server.getRecords(EMAIL)).toMatchObject([{ deleted: false }]);
  });

  test('counts the unsynced changes, and works offline', async () => {
    await createOfflineEdit(await renderSignedInApp());
    await pressButton('Sign out');
    expect(screen.getByText(/^1 change hasn’t synced yet/)).toBeOnTheScreen();

    await pressButton('Keep data and sign out');

    expect(getButton('Sign in')).toBeVisible();
  });

  test('can be canceled', async () => {
    await renderSignedInApp();
    await pressButton('Sign out');
    await pressButton('Cancel');
    expect(screen.getByText(EMAIL)).toBeVisible();
  });

  test('reports a device that could not be cleared', async () => {
    const { storage } = await renderSignedInApp();
    storage.shouldFailWrites = true;
    await pressButton('Sign out');
    await pressButton('Clear data and sign out');
    expect(screen.getByText(/^Signing out didn’t finish/)).toBeOnTheScreen();
  });
});

describe('Delete my synced data', () => {
  test('is absent while signed out', async () => {
    await renderApp();
    await openTab('Settings');
    expect(queryButton('Delete my synced data')).not.toBeOnTheScreen();
  });

  test('says what goes and what stays, and can be canceled', async () => {
    const { server } = await renderSignedInApp();
    await pressButton('Delete my synced data');
    expect(screen.getByText(/removed from the server.*stays there/)).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(server.getRecords(EMAIL)).toHaveLength(1);
  });

  test('empties the server, signs out and keeps the local data', async () => {
    const device = await renderSignedInApp();
    await pressButton('Delete my synced data');
    await pressButton('Delete');

    expect(device.server.getRecords(EMAIL)).toEqual([]);
    expect(getButton('Sign in')).toBeVisible();
    expect(readStoredRecords(device)).toHaveLength(1);
  });

  test('asks another device to sign in again, and that device uploads nothing', async () => {
    const otherDevice = await renderSignedInApp();
    await signIn(await renderApp({ network: otherDevice }));
    await pressButton('Delete my synced data');
    await pressButton('Delete');

    await restartApp(otherDevice);

    await openTab('Settings');
    expect(getButton('Sign in again')).toBeVisible();
    expect(otherDevice.server.getRecords(EMAIL)).toEqual([]);
  });

  test.each([
    ['unreachable', /^Couldn’t confirm the deletion/],
    ['unauthorized', /^Sign in again to delete/],
  ] as const)('reports the failure "%s" and deletes nothing', async (kind, message) => {
    const { server, syncApi } = await renderSignedInApp();
    syncApi.failure = { kind };
    await pressButton('Delete my synced data');
    await pressButton('Delete');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(server.getRecords(EMAIL)).toHaveLength(1);
  });
});
