import { act, screen } from '@testing-library/react-native';
import type { SyncApiFailure } from '../../src/sync/syncApi';
import { readStoredRecords } from '../app/fakeDevice';
import { advanceClock, renderApp } from '../app/renderApp';
import {
  getButton,
  getButtonLabels,
  getHeading,
  goBack,
  openTab,
  pressButton,
  requestCode,
  signIn,
  toggleIngredient,
  typeText,
} from '../app/userActions';
import { buildRecipeList } from '../builders/records';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../fakes/fakeClock';
import { EMAIL } from '../fakes/testDevice';

const OTHER_EMAIL = 'guest@example.com';

const getAlert = (name: string | RegExp) => screen.getByRole('alert', { name });

describe('the email step', () => {
  test('the app makes no request before sign-in', async () => {
    const device = await renderApp();
    await toggleIngredient('Nutmeg');
    await advanceClock(device, HOUR_MS);
    expect(device.syncApi.calls).toEqual([]);
  });

  test('ignores case and surrounding spaces', async () => {
    await signIn(await renderApp(), ' Host@Example.COM ');
    expect(screen.getByText(EMAIL)).toBeVisible();
  });

  test('refuses text that is not an address', async () => {
    await renderApp();
    await requestCode('host');
    expect(getAlert('That doesn’t look like an email address.')).toBeVisible();
  });

  test.each<[SyncApiFailure, RegExp]>([
    [{ kind: 'unreachable' }, /^Can’t reach the server.*try again/],
    [{ kind: 'mailFailed' }, /^The email couldn’t be sent/],
    [{ kind: 'rateLimited', retryAfterSeconds: 42 }, /Try again in 0:42\.$/],
    [{ kind: 'rateLimited', retryAfterSeconds: 7000 }, /Try again in 2 hours\.$/],
  ])('explains %j and keeps the address', async (failure, message) => {
    const device = await renderApp();
    device.syncApi.failure = failure;

    await requestCode();

    expect(getAlert(message)).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  test('accepts an earlier code while new ones are rate limited', async () => {
    const { server } = await renderApp();
    server.maxCodesPerHour = 1;
    await requestCode();
    await goBack();
    await pressButton('Send code');

    await pressButton('I already have a code');
    await typeText('Code', server.getCode(EMAIL));

    expect(getButton('Sign out')).toBeVisible();
  });

  test('disables its button while the request is in flight', async () => {
    const { syncApi } = await renderApp();
    const { release } = syncApi.holdResponse('requestCode');
    await requestCode();
    expect(getButton('Send code')).toBeDisabled();

    await act(async () => release());

    expect(getHeading('Check your email')).toBeVisible();
  });
});

describe('the code step', () => {
  test('accepts a code that is pasted with spaces', async () => {
    const { server } = await renderApp();
    await requestCode();
    await typeText('Code', ` ${server.getCode(EMAIL).replace(/^.../, '$& ')}\n`);
    expect(screen.getByText('Synced just now · 0 pending')).toBeVisible();
  });

  test('refuses a wrong code, then accepts the right one', async () => {
    const { server } = await renderApp();
    await requestCode();
    await typeText('Code', '999999');
    expect(getAlert('Code not accepted')).toBeVisible();

    await typeText('Code', server.getCode(EMAIL));

    expect(getButton('Sign out')).toBeVisible();
  });

  test('refuses an expired code', async () => {
    const device = await renderApp();
    await requestCode();
    await advanceClock(device, 11 * MINUTE_MS);
    await typeText('Code', device.server.getCode(EMAIL));
    expect(getAlert('Code not accepted')).toBeVisible();
  });

  test('stays signed out while the server is unreachable, and can retry', async () => {
    const { server, syncApi, tokenStore } = await renderApp();
    await requestCode();
    syncApi.failure = { kind: 'unreachable' };
    await typeText('Code', server.getCode(EMAIL));
    expect(getAlert(/^Can’t reach the server/)).toBeVisible();
    expect(tokenStore.token).toBeNull();

    syncApi.failure = null;
    await pressButton('Sign in');

    expect(getButton('Sign out')).toBeVisible();
  });

  test('reports a sign-in that cannot be stored', async () => {
    const device = await renderApp();
    device.storage.shouldFailWrites = true;
    await signIn(device);
    expect(getAlert(/couldn’t save the sign-in/)).toBeVisible();
  });

  test('offers a new code after a countdown', async () => {
    const device = await renderApp();
    await requestCode();
    await advanceClock(device, 18 * SECOND_MS);
    await advanceClock(device, SECOND_MS);
    expect(getButton('Send a new code in 0:41')).toBeDisabled();

    await advanceClock(device, 41 * SECOND_MS);
    await advanceClock(device, SECOND_MS);
    await pressButton('Send a new code');

    expect(device.syncApi.countCalls('requestCode')).toBe(2);
    expect(getButton('Send a new code in 1:00')).toBeDisabled();
  });
});

describe('local data at sign-in', () => {
  /** Ends on the merge-or-clear question. */
  async function switchAccount() {
    const device = await renderApp({ records: [buildRecipeList({ name: 'Party' })] });
    await signIn(device);
    await pressButton('Sign out');
    await pressButton('Keep data and sign out');
    await signIn(device, OTHER_EMAIL);
    return device;
  }

  test('is merged with the account’s data without a question the first time', async () => {
    const device = await renderApp({ records: [buildRecipeList({ name: 'Local' })] });
    device.server.putRecord(EMAIL, buildRecipeList({ name: 'Remote' }));

    await signIn(device);

    await openTab('Lists');
    expect(getButtonLabels(/No recipes yet$/)).toHaveLength(2);
    expect(device.server.getRecords(EMAIL)).toHaveLength(2);
  });

  test('from another address can be merged', async () => {
    const { server } = await switchAccount();
    expect(screen.getByText(/came from host@example\.com/)).toBeOnTheScreen();

    await pressButton('Merge into this account');

    expect(server.getRecords(OTHER_EMAIL)).toMatchObject([{ name: 'Party' }]);
  });

  test('from another address can be cleared, and then reaches no other account', async () => {
    const { server } = await switchAccount();

    await pressButton('Clear this device');

    await openTab('Lists');
    expect(getHeading('No lists yet')).toBeVisible();
    expect(server.getRecords(OTHER_EMAIL)).toEqual([]);
    expect(server.getRecords(EMAIL)).toHaveLength(1);
  });

  test('is untouched when the question is canceled', async () => {
    const device = await switchAccount();

    await pressButton('Cancel');

    expect(getButton('Sign in')).toBeVisible();
    expect(readStoredRecords(device)).toHaveLength(1);
    expect(device.server.getRecords(OTHER_EMAIL)).toEqual([]);
  });
});
