import {
  buildInventoryItem,
  buildJournalEntry,
  buildRecipeList,
  buildRecipeMark,
} from '../../test/builders/records';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../test/fakes/fakeClock';
import {
  createTestNetwork,
  EMAIL,
  syncInOrder,
  type TestDevice,
} from '../../test/fakes/testDevice';
import { sanitizeText } from '../domain/text';

const YEARS_AHEAD_MS = 3 * 365 * DAY_MS;
const list = buildRecipeList();

let network: ReturnType<typeof createTestNetwork>;
let first: TestDevice;
let second: TestDevice;

beforeEach(async () => {
  network = createTestNetwork();
  first = await network.startSignedInDevice();
  second = await network.startSignedInDevice();
});

function expectOnDevices(devices: TestDevice[], expected: object) {
  for (const device of devices) expect(device.findRecord(list)).toMatchObject(expected);
}

describe('offline edits', () => {
  test('an untick made offline stays unticked on both devices after reconnecting', async () => {
    await first.saveRecord(buildInventoryItem({ owned: true }));
    await syncInOrder(first, second);
    first.goOffline();
    await first.saveRecord(buildInventoryItem({ owned: false }));
    await first.engine.syncNow();
    expect(first.engine.getSnapshot().pendingCount).toBe(1);

    await first.goOnline();
    await second.engine.syncNow();
    expect(first.engine.getSnapshot().pendingCount).toBe(0);
    for (const device of [first, second]) {
      expect(device.repository.getRecords()).toMatchObject([{ owned: false }]);
    }
  });

  test("Monday's edit, pushed on Wednesday, reaches a device that pulled on Tuesday", async () => {
    first.goOffline();
    await first.saveRecord(list);
    await network.advanceTime(DAY_MS);
    await second.saveRecord(buildRecipeMark());
    await syncInOrder(second, second);
    await network.advanceTime(DAY_MS);
    await first.goOnline();

    await second.engine.syncNow();
    expect(second.findRecord(list)).toEqual(list);
  });

  test('a like on each of two devices and a flag on one give both two likes and the flag', async () => {
    const records = [
      buildJournalEntry({ kind: 'like' }),
      buildRecipeMark({ flagged: true }),
      buildJournalEntry({ kind: 'like' }),
    ] as const;
    await first.saveRecord(records[0]);
    await first.saveRecord(records[1]);
    await second.saveRecord(records[2]);
    await syncInOrder(first, second, first);

    for (const device of [first, second]) {
      expect(new Set(device.repository.getRecords())).toEqual(new Set(records));
    }
  });

  test('after 120 days, deleted records are gone and pending edits arrive', async () => {
    await first.saveRecord(list);
    await syncInOrder(first, second);
    second.goOffline();
    const entry = buildJournalEntry();
    await second.saveRecord(entry);
    await first.saveRecord({ ...list, deleted: true });
    await first.engine.syncNow();
    await network.advanceTime(120 * DAY_MS);
    expect(network.server.purgeTombstones()).toHaveLength(1);

    await second.goOnline();
    expect(second.repository.getRecords()).toEqual([entry]);
    expect(network.server.getRecords(EMAIL)).toEqual([entry]);
  });

  test('a comment typed with a NUL and half an emoji syncs', async () => {
    const entry = buildJournalEntry({ text: sanitizeText('Sharp\0 \ud83c') });
    await first.saveRecord(entry);
    await syncInOrder(first, second);
    expect(second.findRecord(entry)).toMatchObject({ text: 'Sharp \ufffd' });
  });
});

describe('conflicts', () => {
  test.each(['first', 'last'])('the later rename wins when it syncs %s', async (order) => {
    await first.saveRecord({ ...list, name: 'Earlier' });
    await network.advanceTime(1);
    await second.saveRecord({ ...list, name: 'Later' });
    await (order === 'first' ? syncInOrder(second, first) : syncInOrder(first, second, first));
    expectOnDevices([first, second], { name: 'Later' });
  });

  test("the server's version wins a tie", async () => {
    await first.saveRecord({ ...list, name: 'Pushed first' });
    await second.saveRecord({ ...list, name: 'Pushed second' });
    await syncInOrder(first, second);
    expectOnDevices([first, second], { name: 'Pushed first' });
  });

  test('an edit made while its record is being pushed is kept and pushed next', async () => {
    await first.saveRecord(list);
    const response = first.syncApi.holdResponse('push');
    const sync = first.engine.syncNow();
    await response.isHeld;
    await first.saveRecord({ ...list, name: 'In flight' });
    response.release();
    await sync;
    expect(first.engine.getSnapshot().pendingCount).toBe(1);

    await syncInOrder(first, second);
    expectOnDevices([first, second], { name: 'In flight' });
  });

  test('a push that loses adopts the winner', async () => {
    await first.saveRecord(list);
    const winner = { ...list, name: 'Winner', updatedAt: '2027-01-04T12:00:01.000Z' };
    first.syncApi.beforeRequest = (method) => {
      if (method === 'push') network.server.putRecord(EMAIL, winner);
    };
    await first.engine.syncNow();
    expect(first.findRecord(list)).toEqual(winner);
  });
});

describe('wrong clocks', () => {
  test('with a clock an hour slow, an edit after a pull wins', async () => {
    const slow = await network.startSignedInDevice(-HOUR_MS);
    await first.saveRecord({ ...list, name: 'Earlier' });
    await network.advanceTime(1);
    await slow.saveRecord({ ...list, name: 'Later' });
    await syncInOrder(first, slow, first);
    expectOnDevices([first, slow], { name: 'Later' });
  });

  test('an edit stamped in 2030 loses to a later edit', async () => {
    const fast = await network.startDevice(YEARS_AHEAD_MS);
    await fast.saveRecord({ ...list, name: 'From 2030' });
    await fast.signIn();
    expect(network.server.getRecords(EMAIL)).toMatchObject([{ name: 'From 2030' }]);
    await network.advanceTime(MINUTE_MS);
    await first.saveRecord({ ...list, name: 'Later' });
    await syncInOrder(first, fast);
    expectOnDevices([first, fast], { name: 'Later' });
  });

  test('a retry after a restart sends the updatedAt of the first attempt', async () => {
    const fast = await network.startDevice(YEARS_AHEAD_MS);
    await fast.saveRecord(list);
    fast.syncApi.beforeRequest = (method) => {
      if (method === 'push') fast.goOffline();
    };
    await fast.signIn();
    fast.syncApi.beforeRequest = undefined;
    await fast.restart();
    await network.advanceTime(MINUTE_MS);
    await fast.goOnline();
    expect(network.server.getRecords(EMAIL)).toEqual([list]);
  });

  test("an edit wins over a version that is ahead of the server's clock", async () => {
    network.server.putRecord(EMAIL, { ...list, updatedAt: '2027-01-04T20:00:00.000Z' });
    await first.engine.syncNow();
    await first.saveRecord({ ...list, name: 'Renamed' });
    await syncInOrder(first, second);
    expectOnDevices([first, second], { name: 'Renamed' });
  });
});

describe('pulling', () => {
  test('unknown fields survive an edit', async () => {
    network.server.putRecord(EMAIL, { ...list, color: 'amber' });
    await first.engine.syncNow();
    await first.repository.editRecord(list.type, list.id, (stored) => ({ ...stored!, name: 'B' }));
    await first.engine.syncNow();
    expect(network.server.getRecords(EMAIL)).toMatchObject([{ name: 'B', color: 'amber' }]);
  });

  test('a record of an unknown type is skipped', async () => {
    network.server.putRecord(EMAIL, { type: 'tastingNote', updatedAt: list.updatedAt });
    network.server.putRecord(EMAIL, list);
    await first.engine.syncNow();
    expect(first.repository.getRecords()).toEqual([list]);
    expect(first.engine.getSnapshot().status).toBe('idle');
  });

  test("syncing a device's own edit publishes no change", async () => {
    await first.saveRecord(list);
    const listener = jest.fn();
    first.repository.subscribe(listener);
    await syncInOrder(first, first);
    expect(listener).not.toHaveBeenCalled();
  });

  test('a pull that fails between pages is repeated whole', async () => {
    network.server.pageSize = 1;
    const entries = [buildJournalEntry(), buildJournalEntry()];
    entries.forEach((entry) => network.server.putRecord(EMAIL, entry));
    first.syncApi.beforeResponse = first.goOffline;
    await first.engine.syncNow();
    expect(first.repository.getRecords()).toHaveLength(1);

    first.syncApi.beforeResponse = undefined;
    await first.goOnline();
    expect(first.repository.getRecords()).toEqual(entries);
  });

  test("a corrupt record is restored from the server's copy", async () => {
    await first.saveRecord(list);
    await syncInOrder(first, first);
    first.storage.values.set(`jorum/record/recipeList/${list.id}`, 'damaged');
    await first.restart();
    expect(first.findRecord(list)).toEqual(list);
  });
});

describe('the purge on start', () => {
  test.each([
    ['removes a synced tombstone after 91 days', 91, 'synced', 0],
    ['keeps a synced tombstone after 89 days', 89, 'synced', 1],
    ['keeps a pending tombstone on a device that has synced', 91, 'pending', 1],
    ['removes a pending tombstone on a device that never synced', 91, 'signedOut', 0],
  ])('%s', async (_, dayCount, state, expectedCount) => {
    const device = state === 'signedOut' ? await network.startDevice() : first;
    await device.saveRecord({ ...list, deleted: true });
    if (state === 'synced') await device.engine.syncNow();
    device.goOffline();
    await network.advanceTime(dayCount * DAY_MS);
    await device.restart();
    expect(device.repository.getRecords()).toHaveLength(expectedCount);
  });
});
