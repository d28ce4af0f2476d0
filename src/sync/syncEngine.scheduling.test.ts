import { buildJournalEntry, buildRecipeList } from '../../test/builders/records';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../test/fakes/fakeClock';
import { createTestNetwork, EMAIL, type TestDevice } from '../../test/fakes/testDevice';
import type { UserRecord } from '../domain/records';
import { MAX_PUSH_BYTES, MAX_RECORD_BYTES } from './pushRecords';

let network: ReturnType<typeof createTestNetwork>;
let device: TestDevice;

beforeEach(async () => {
  network = createTestNetwork();
  device = await network.startSignedInDevice();
  device.syncApi.calls = [];
});

const countSyncs = () => device.syncApi.countCalls('pull');

function getPushedBatches() {
  const pushes = device.syncApi.calls.filter(({ method }) => method === 'push');
  return pushes.map(({ args }) => args[1] as UserRecord[]);
}

async function expectNextSyncAfter(delayMs: number) {
  const syncCount = countSyncs();
  await network.advanceTime(delayMs - 1);
  expect(countSyncs()).toBe(syncCount);
  await network.advanceTime(1);
  expect(countSyncs()).toBe(syncCount + 1);
}

describe('triggers', () => {
  test.each([
    ['app start', () => device.restart()],
    ['return to the foreground', () => device.connectivity.emitForeground()],
    ['reconnect', () => device.connectivity.emitReconnect()],
  ])('%s starts a sync', async (_, trigger) => {
    await trigger();
    expect(countSyncs()).toBe(1);
  });

  test('a sync starts two seconds after the last edit', async () => {
    await device.saveRecord(buildJournalEntry());
    await network.advanceTime(SECOND_MS);
    await device.saveRecord(buildJournalEntry());
    await expectNextSyncAfter(2 * SECOND_MS);
  });

  test('an import starts a sync as an edit does', async () => {
    await device.repository.importRecords([buildJournalEntry()]);
    await expectNextSyncAfter(2 * SECOND_MS);
  });

  test('triggers during a sync queue exactly one more', async () => {
    const response = device.syncApi.holdResponse('pull');
    const sync = device.engine.syncNow();
    await response.isHeld;
    device.connectivity.emitForeground();
    device.connectivity.emitReconnect();
    expect(countSyncs()).toBe(1);
    response.release();
    await sync;
    expect(countSyncs()).toBe(2);
  });

  test('nothing syncs after stop', async () => {
    await device.saveRecord(buildJournalEntry());
    device.engine.stop();
    device.connectivity.emitForeground();
    await network.advanceTime(DAY_MS);
    expect(device.syncApi.calls).toEqual([]);
  });
});

test('the snapshot follows an edit through its sync', async () => {
  const states: string[] = [];
  device.engine.subscribe(() => {
    const { status, pendingCount } = device.engine.getSnapshot();
    states.push(`${status} ${pendingCount}`);
  });
  await device.saveRecord(buildJournalEntry());
  await network.advanceTime(2 * SECOND_MS);

  expect([...new Set(states)]).toEqual(['idle 1', 'syncing 1', 'syncing 0', 'idle 0']);
  expect(device.engine.getSnapshot().lastSyncAt).toBe('2027-01-04T12:00:02.000Z');
});

describe('failures', () => {
  test('a failed sync is reported once and changes no local data', async () => {
    await device.saveRecord(buildJournalEntry());
    const storedValues = new Map(device.storage.values);
    device.goOffline();
    await device.engine.syncNow();

    expect(device.failures).toEqual([{ kind: 'unreachable' }]);
    expect(device.engine.getSnapshot()).toMatchObject({ status: 'error', pendingCount: 1 });
    expect(device.storage.values).toEqual(storedValues);
  });

  test('retries follow at 30 s, 2 min and then every 10 min', async () => {
    device.goOffline();
    await device.engine.syncNow();
    for (const minutes of [0.5, 2, 10, 10]) await expectNextSyncAfter(minutes * MINUTE_MS);
  });

  test('a success clears the error and resets the backoff', async () => {
    device.goOffline();
    await device.engine.syncNow();
    await device.goOnline();
    expect(device.engine.getSnapshot()).toMatchObject({ status: 'idle', error: null });

    device.syncApi.failure = { kind: 'rateLimited', retryAfterSeconds: 1 };
    await device.engine.syncNow();
    await expectNextSyncAfter(30 * SECOND_MS);
  });

  test('after a 401, nothing syncs until the user signs in again', async () => {
    network.server.revokeSessions();
    await device.engine.syncNow();
    await device.saveRecord(buildJournalEntry());
    device.connectivity.emitForeground();
    await network.advanceTime(DAY_MS);
    expect(countSyncs()).toBe(1);
    expect(device.engine.getSnapshot()).toMatchObject({
      email: EMAIL,
      error: { kind: 'unauthorized' },
    });

    await device.signIn();
    expect(device.engine.getSnapshot()).toMatchObject({ status: 'idle', pendingCount: 0 });
  });

  test('a limit is shown with its message and is not retried', async () => {
    const limit = { kind: 'limit', message: 'An account is limited to 200,000 records.' } as const;
    device.syncApi.failure = limit;
    await device.engine.syncNow();
    await network.advanceTime(DAY_MS);
    expect(countSyncs()).toBe(1);
    expect(device.engine.getSnapshot().error).toEqual(limit);
  });

  test('a full storage fails the sync, and the retry stores what was pulled', async () => {
    const entry = buildJournalEntry();
    network.server.putRecord(EMAIL, entry);
    device.storage.shouldFailWrites = true;
    await device.engine.syncNow();
    expect(device.failures).toEqual([{ kind: 'storage' }]);

    device.storage.shouldFailWrites = false;
    await network.advanceTime(30 * SECOND_MS);
    expect(device.repository.getRecords()).toEqual([entry]);
  });
});

describe('a record that the server rejects', () => {
  const list = buildRecipeList({ name: 'Refused' });
  const entry = buildJournalEntry();

  beforeEach(async () => {
    network.server.shouldRejectRecord = (record) => 'name' in record && record.name === 'Refused';
    await device.saveRecord(list);
    await device.saveRecord(entry);
    await device.engine.syncNow();
  });

  test('stays pending and blocks no other record', () => {
    expect(network.server.getRecords(EMAIL)).toEqual([entry]);
    expect(device.engine.getSnapshot()).toMatchObject({
      status: 'idle',
      pendingCount: 1,
      rejectedCount: 1,
    });
  });

  test('is left out of pushes, also after a restart', async () => {
    device.syncApi.calls = [];
    await device.restart();
    expect(getPushedBatches()).toEqual([]);
  });

  test('is pushed again after an edit', async () => {
    await device.saveRecord({ ...list, name: 'Accepted' });
    await device.engine.syncNow();
    expect(device.engine.getSnapshot()).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
  });
});

describe('batching', () => {
  async function pushEntries(count: number, fields: object) {
    const entries = Array.from({ length: count }, () => ({ ...buildJournalEntry(), ...fields }));
    await device.repository.importRecords(entries);
    await device.engine.syncNow();
  }

  test('a push holds at most 500 records', async () => {
    await pushEntries(1001, {});
    expect(getPushedBatches().map((batch) => batch.length)).toEqual([500, 500, 1]);
  });

  test('long records are split by their size in UTF-8', async () => {
    await pushEntries(100, { text: '🍋'.repeat(2000) });
    const sizes = getPushedBatches().map((batch) => Buffer.byteLength(JSON.stringify(batch)));
    expect(Math.max(...sizes)).toBeLessThan(MAX_PUSH_BYTES);
    expect(network.server.getRecords(EMAIL)).toHaveLength(100);
  });

  test('an oversized record is rejected without being sent', async () => {
    await pushEntries(1, { siblingField: 'a'.repeat(MAX_RECORD_BYTES) });
    expect(getPushedBatches()).toEqual([]);
    expect(device.engine.getSnapshot().rejectedCount).toBe(1);
  });
});
