import { getRecordId, getRecordKey, isTombstone, type UserRecord } from '../../src/domain/records';
import type { SyncApi } from '../../src/sync/syncApi';
import {
  buildInventoryItem,
  buildJournalEntry,
  buildRecipeList,
  buildRecipeMark,
} from '../builders/records';
import { createFakeClock, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../fakes/fakeClock';
import { createFakeSyncServer } from '../fakes/fakeSyncServer';
import { EMAIL, flushPromises } from '../fakes/testDevice';
import { createEditHistory, getEditIds } from './editHistory';
import { createRandom } from './random';
import { startSimulatedDevice, type SimulatedDevice } from './simulatedDevice';
import { createSimulatedNetwork } from './simulatedNetwork';

const DEVICE_COUNT = 3;
const STEP_COUNT = 300;
const CLOCK_ERRORS_MS = [0, 0, -HOUR_MS, 5 * MINUTE_MS, -700 * DAY_MS, 1100 * DAY_MS];
const TIME_STEPS_MS = [1, SECOND_MS, 3 * SECOND_MS, MINUTE_MS, HOUR_MS];
const MAX_MICROTASKS_BETWEEN_STEPS = 30;

type Action = (device: SimulatedDevice, deviceIndex: number) => unknown;

function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}

/** Runs one seeded schedule of faults, lets the network recover, and reports the final state. */
export async function runSchedule(seed: number) {
  const random = createRandom(seed);
  const clock = createFakeClock();
  const history = createEditHistory();
  const server = Object.assign(createFakeSyncServer(clock), { pageSize: 3 });
  const records: UserRecord[] = [buildInventoryItem(), buildRecipeMark(), buildRecipeList()];
  let editCount = 0;
  let maxServerLeadMs = 0;

  const observedServer: SyncApi = {
    ...server,
    async push(token, pushed) {
      const response = await server.push(token, pushed);
      history.addReceivedRecords(pushed);
      const leadsMs = pushed.map((record) => Date.parse(record.updatedAt) - clock.now());
      maxServerLeadMs = Math.max(maxServerLeadMs, ...leadsMs);
      return response;
    },
    async deleteAccountData(token) {
      const tombstones = server.getRecords(EMAIL).filter(isTombstone);
      await server.deleteAccountData(token);
      history.addPurgedTombstones(tombstones);
      history.markAccountDeleted();
    },
  };
  const network = createSimulatedNetwork(observedServer, random);

  function editRecord(device: SimulatedDevice, deviceIndex: number, template: UserRecord): void {
    const editId = ++editCount;
    const deleted = random.nextInteger(4) === 0;
    let editIds: number[] = [];
    const edit = device.repository.editRecord(template.type, getRecordKey(template), (current) => {
      editIds = [...getEditIds(current), editId];
      return { ...template, ...(template.type !== 'recipeMark' && { deleted }), editIds };
    });
    ignoreRejection(
      edit.then(() => history.addConfirmedEdit(getRecordId(template), editIds, deviceIndex)),
    );
  }

  function createRecord(device: SimulatedDevice, deviceIndex: number): void {
    const entry = buildJournalEntry();
    records.push(entry);
    editRecord(device, deviceIndex, entry);
  }

  async function signInIfNeeded({ engine }: SimulatedDevice): Promise<void> {
    const { status, error } = engine.getSnapshot();
    if (status !== 'off' && error?.kind !== 'unauthorized') return;
    await server.requestCode(EMAIL);
    await engine.verifyCode(EMAIL, server.getCode(EMAIL));
  }

  async function restart(device: SimulatedDevice): Promise<void> {
    await device.reload();
    // A device without sync state may purge even its pending tombstones.
    if (!device.repository.getSyncState()) {
      history.addPurgedTombstones(device.repository.getRecords().filter(isTombstone));
    }
    await device.engine.start();
  }

  async function clearDevice(device: SimulatedDevice, deviceIndex: number): Promise<void> {
    await device.engine.signOut('clear').catch(() => undefined);
    history.markDeviceCleared(deviceIndex);
  }

  function injectStorageFault(device: SimulatedDevice): void {
    const kind = random.pick(['crash', 'transient'] as const);
    device.state.fault = { kind, remainingWriteCount: random.nextInteger(5) };
  }

  function passPurgeHorizon(): void {
    clock.advance(random.pick([50, 100]) * DAY_MS);
    history.addPurgedTombstones(server.purgeTombstones());
  }

  const weightedActions: [weight: number, action: Action][] = [
    [200, network.deliverMessage],
    [15, network.dropMessage],
    [35, (device, index) => editRecord(device, index, random.pick(records))],
    [12, createRecord],
    [25, () => clock.advance(random.pick(TIME_STEPS_MS))],
    [20, (device) => device.connectivity.emitForeground()],
    [25, (device) => ignoreRejection(signInIfNeeded(device))],
    [10, injectStorageFault],
    [6, restart],
    [4, (device) => (device.settings.clockErrorMs = random.pick(CLOCK_ERRORS_MS))],
    [4, passPurgeHorizon],
    [3, (device) => ignoreRejection(device.engine.signOut('keep'))],
    [2, clearDevice],
    [1, (device) => ignoreRejection(device.engine.deleteSyncedData())],
    [1, server.revokeSessions],
  ];
  const actions = weightedActions.flatMap(([weight, action]) => Array<Action>(weight).fill(action));

  const devices: SimulatedDevice[] = [];
  while (devices.length < DEVICE_COUNT) {
    const device = await startSimulatedDevice(network.connect(), clock);
    device.settings.clockErrorMs = random.pick(CLOCK_ERRORS_MS);
    ignoreRejection(signInIfNeeded(device));
    devices.push(device);
  }

  for (let step = 0; step < STEP_COUNT; step++) {
    const deviceIndex = random.nextInteger(DEVICE_COUNT);
    const device = devices[deviceIndex]!;
    if (device.state.hasCrashed) await restart(device);
    await random.pick(actions)(device, deviceIndex);
    // Often the next step comes in the middle of a sync, between two of its storage calls.
    if (random.nextInteger(2) === 0) await flushPromises();
    else for (let n = random.nextInteger(MAX_MICROTASKS_BETWEEN_STEPS); n > 0; n--) await null;
  }

  network.becomeReliable();
  await flushPromises();
  for (const device of devices) {
    device.state.fault = undefined;
    if (device.state.hasCrashed) await restart(device);
    await device.engine.syncNow();
    await signInIfNeeded(device);
    await device.engine.syncNow();
  }
  for (const device of devices) await device.engine.syncNow();

  const serverRecords = server.getRecords(EMAIL);
  return {
    serverRecords,
    devices: devices.map(({ repository, engine }) => ({
      records: repository.getRecords(),
      snapshot: engine.getSnapshot(),
    })),
    confirmedEditCount: history.countEdits(),
    lostEdits: history.findLostEdits(serverRecords),
    maxServerLeadMs,
  };
}
