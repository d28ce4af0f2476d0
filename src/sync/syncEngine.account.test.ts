import { buildJournalEntry } from '../../test/builders/records';
import {
  createTestNetwork,
  EMAIL,
  flushPromises,
  syncInOrder,
  type TestDevice,
} from '../../test/fakes/testDevice';

const OTHER_EMAIL = 'guest@example.com';
const entry = buildJournalEntry();

let network: ReturnType<typeof createTestNetwork>;
let device: TestDevice;

beforeEach(async () => {
  network = createTestNetwork();
  device = await network.startDevice();
  await device.saveRecord(entry);
});

describe('requestCode', () => {
  test.each([
    { kind: 'invalidEmail' },
    { kind: 'rateLimited', retryAfterSeconds: 42 },
    { kind: 'mailFailed' },
    { kind: 'unreachable' },
  ] as const)('reports $kind', async (failure) => {
    device.syncApi.failure = failure;
    expect(await device.engine.requestCode(EMAIL)).toEqual(failure);
  });
});

describe('sign-in', () => {
  test('accepts the address and the code as typed or pasted', async () => {
    expect(await device.engine.requestCode(' Host@Example.com ')).toEqual({ kind: 'sent' });
    const code = network.server.getCode(EMAIL).replace(/.../, ' $&\u00a0');
    expect(await device.engine.verifyCode('HOST@example.com', code)).toEqual({ kind: 'signedIn' });
    expect(device.engine.getSnapshot().email).toBe(EMAIL);
  });

  test('stays signed out after a wrong code', async () => {
    await device.engine.requestCode(EMAIL);
    expect(await device.engine.verifyCode(EMAIL, '000000')).toEqual({ kind: 'codeRejected' });
    expect(device.engine.getSnapshot().status).toBe('off');
  });

  test('stays signed out when the server is unreachable', async () => {
    device.goOffline();
    expect(await device.signIn()).toEqual({ kind: 'unreachable' });
    expect(device.engine.getSnapshot().status).toBe('off');
  });

  test('stores no token when the sync state cannot be stored', async () => {
    device.storage.shouldFailWrites = true;
    expect(await device.signIn()).toEqual({ kind: 'storage' });
    expect(device.tokenStore.token).toBeNull();
  });

  test("merges the local data with the account's", async () => {
    const remoteEntry = buildJournalEntry();
    network.server.putRecord(EMAIL, remoteEntry);
    await device.signIn();
    expect(device.repository.getRecords()).toEqual([entry, remoteEntry]);
    expect(network.server.getRecords(EMAIL)).toEqual([remoteEntry, entry]);
  });

  test('to the same account keeps the cursor and pushes nothing again', async () => {
    await device.signIn();
    await device.engine.signOut('keep');
    device.syncApi.calls = [];
    await device.signIn();
    const pull = device.syncApi.calls.find(({ method }) => method === 'pull');
    expect(pull?.args[1]).toEqual({ since: expect.any(String) });
    expect(device.syncApi.countCalls('push')).toBe(0);
  });

  test('a token left in the keychain by an earlier install is discarded', async () => {
    await device.signIn();
    device.storage.values.clear();
    await device.restart();
    expect(device.engine.getSnapshot().status).toBe('off');
    expect(device.tokenStore.token).toBeNull();
  });

  test('a corrupt sync state signs the device out and keeps its records', async () => {
    await device.signIn();
    device.storage.values.set('jorum/syncState', '{"version":1}');
    await device.restart();
    expect(device.engine.getSnapshot().status).toBe('off');
    expect(device.repository.getRecords()).toEqual([entry]);
  });

  test('an unreadable keychain is reported, and the app starts signed out', async () => {
    device.tokenStore.getToken = () => Promise.reject(new Error('The keychain is locked'));
    await device.restart();
    expect(device.failures).toEqual([{ kind: 'storage' }]);
  });
});

describe('sign-in with data from another address', () => {
  beforeEach(async () => {
    await device.signIn();
    await device.engine.signOut('keep');
  });

  test('asks before it changes anything', async () => {
    const writeCount = device.storage.writeCount;
    const outcome = await device.signIn(OTHER_EMAIL);
    expect(outcome).toEqual({ kind: 'localDataConflict', previousEmail: EMAIL });
    expect([device.storage.writeCount, device.tokenStore.token]).toEqual([writeCount, null]);
  });

  test.each([
    ['merge', [entry]],
    ['clear', []],
  ] as const)('%s decides what both sides hold', async (choice, expectedRecords) => {
    await device.signIn(OTHER_EMAIL);
    expect(await device.engine.resolveLocalData(choice)).toEqual({ kind: 'signedIn' });
    await flushPromises();
    expect(device.repository.getRecords()).toEqual(expectedRecords);
    expect(network.server.getRecords(OTHER_EMAIL)).toEqual(expectedRecords);
  });

  test('can be cancelled', async () => {
    await device.signIn(OTHER_EMAIL);
    device.engine.cancelSignIn();
    await expect(device.engine.resolveLocalData('merge')).rejects.toThrow('No sign-in');
    expect(device.engine.getSnapshot()).toMatchObject({ status: 'off', lastEmail: EMAIL });
  });
});

describe('sign-out', () => {
  beforeEach(() => device.signIn());

  test('works offline, and keeps the records and their pending state', async () => {
    device.goOffline();
    await device.saveRecord(buildJournalEntry());
    await device.engine.signOut('keep');
    await device.restart();
    expect(device.repository.getRecords()).toHaveLength(2);
    expect(device.engine.getSnapshot()).toMatchObject({
      status: 'off',
      email: null,
      lastEmail: EMAIL,
      pendingCount: 1,
    });
  });

  test('revokes the token on the server', async () => {
    const token = device.tokenStore.token!;
    await device.engine.signOut('keep');
    await flushPromises();
    await expect(network.server.pull(token, {})).rejects.toThrow('unauthorized');
  });

  test('clears the token, then the sync state, then the records', async () => {
    const removedKeys: string[] = [];
    device.tokenStore.beforeWrite = () => removedKeys.push('token');
    device.storage.beforeWrite = (key) => removedKeys.push(key);
    await device.engine.signOut('clear');
    const recordKey = `jorum/record/journalEntry/${entry.id}`;
    expect(removedKeys).toEqual(['token', 'jorum/syncState', recordKey]);
    expect(network.server.getRecords(EMAIL)).toEqual([entry]);
  });

  test('discards a response that arrives afterwards', async () => {
    network.server.putRecord(EMAIL, buildJournalEntry());
    const response = device.syncApi.holdResponse('pull');
    const sync = device.engine.syncNow();
    await response.isHeld;
    await device.engine.signOut('clear');
    response.release();
    await sync;
    expect([device.storage.values.size, device.failures]).toEqual([0, []]);
  });
});

describe('deleteSyncedData', () => {
  let other: TestDevice;

  beforeEach(async () => {
    await device.signIn();
    other = await network.startSignedInDevice();
  });

  test('signs out and keeps all data locally, also what had not been pulled yet', async () => {
    const unseenEntry = buildJournalEntry();
    network.server.putRecord(EMAIL, unseenEntry);
    expect(await device.engine.deleteSyncedData()).toEqual({ kind: 'deleted' });
    expect(network.server.getRecords(EMAIL)).toEqual([]);
    expect(device.repository.getRecords()).toEqual([entry, unseenEntry]);
    expect([device.engine.getSnapshot().status, device.tokenStore.token]).toEqual(['off', null]);
  });

  test('makes other devices upload nothing until someone signs in there', async () => {
    await device.engine.deleteSyncedData();
    await other.saveRecord(buildJournalEntry());
    await syncInOrder(other);
    expect(network.server.getRecords(EMAIL)).toEqual([]);

    expect(await other.signIn()).toEqual({ kind: 'signedIn' });
    expect(network.server.getRecords(EMAIL)).toHaveLength(2);
  });

  test('stays signed in when the server is unreachable', async () => {
    device.goOffline();
    const outcome = await device.engine.deleteSyncedData();
    expect(outcome).toEqual({ kind: 'failed', error: { kind: 'unreachable' } });
    expect(device.engine.getSnapshot().email).toBe(EMAIL);
  });
});
