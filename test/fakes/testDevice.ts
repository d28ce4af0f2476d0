import { getRecordKey, type UserRecord } from '../../src/domain/records';
import type { Clock } from '../../src/services/clock';
import { createRecordRepository } from '../../src/services/recordRepository';
import { createSyncEngine } from '../../src/sync/syncEngine';
import type { SyncError } from '../../src/sync/syncEngineTypes';
import { generateUuid } from '../builders/records';
import { createFakeClock } from './fakeClock';
import { createFakeConnectivity } from './fakeConnectivity';
import { createFakePhotoFiles } from './fakePhotoFiles';
import { createFakeStorage } from './fakeStorage';
import { createFakeSyncApi } from './fakeSyncApi';
import { createFakeSyncServer, type FakeSyncServer } from './fakeSyncServer';
import { createFakeTokenStore } from './fakeTokenStore';

export const EMAIL = 'host@example.com';

/** Resolves once every promise chain that waits for no timer or held response has run. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** The real repository and engine on fake services, without a UI. */
export async function startTestDevice(server: FakeSyncServer, realClock: Clock, clockErrorMs = 0) {
  const services = {
    storage: createFakeStorage(),
    tokenStore: createFakeTokenStore(),
    photoFiles: createFakePhotoFiles(),
    connectivity: createFakeConnectivity(),
    syncApi: createFakeSyncApi(server),
    clock: { ...realClock, now: () => realClock.now() + clockErrorMs },
    generateUuid,
  };
  const failures: SyncError[] = [];

  async function launchApp() {
    const repository = createRecordRepository(services);
    const engine = createSyncEngine({ ...services, recordRepository: repository });
    engine.subscribeToFailures((error) => failures.push(error));
    await repository.load();
    await engine.start();
    await flushPromises();
    return { repository, engine };
  }

  const device = {
    ...services,
    ...(await launchApp()),
    failures,
    async restart(): Promise<void> {
      device.engine.stop();
      Object.assign(device, await launchApp());
    },
    goOffline(): void {
      services.syncApi.failure = { kind: 'unreachable' };
    },
    /** Reconnects and waits for the sync that follows. */
    async goOnline(): Promise<void> {
      services.syncApi.failure = null;
      services.connectivity.emitReconnect();
      await flushPromises();
    },
    /** Signs in and waits for the sync that follows. */
    async signIn(email = EMAIL) {
      await device.engine.requestCode(email);
      const outcome = await device.engine.verifyCode(email, server.getCode(email));
      await flushPromises();
      return outcome;
    },
    /** Stores `record` as a user's edit, so with a new `updatedAt`. */
    saveRecord(record: UserRecord): Promise<void> {
      return device.repository.editRecord(record.type, getRecordKey(record), () => record);
    },
    /** This device's version of `record`. */
    findRecord(record: UserRecord): UserRecord | undefined {
      return device.repository.getRecord(record.type, getRecordKey(record));
    },
  };
  return device;
}

export type TestDevice = Awaited<ReturnType<typeof startTestDevice>>;

export async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.engine.syncNow();
}

/** A server and a clock, and devices that share them. */
export function createTestNetwork() {
  const clock = createFakeClock();
  const server = createFakeSyncServer(clock);
  return {
    clock,
    server,
    startDevice: (clockErrorMs?: number) => startTestDevice(server, clock, clockErrorMs),
    async startSignedInDevice(clockErrorMs?: number) {
      const device = await startTestDevice(server, clock, clockErrorMs);
      await device.signIn();
      return device;
    },
    /** Advances the clock, then lets the syncs that its timers started finish. */
    async advanceTime(durationMs: number) {
      clock.advance(durationMs);
      await flushPromises();
    },
  };
}
