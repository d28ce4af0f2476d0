import type { Clock } from '../../src/services/clock';
import { createRecordRepository } from '../../src/services/recordRepository';
import type { TokenStore } from '../../src/services/tokenStore';
import type { SyncApi } from '../../src/sync/syncApi';
import { createSyncEngine } from '../../src/sync/syncEngine';
import { generateUuid } from '../builders/records';
import { createFakeConnectivity } from '../fakes/fakeConnectivity';
import { createFakePhotoFiles } from '../fakes/fakePhotoFiles';
import { createFakeStorage } from '../fakes/fakeStorage';
import { createFakeTokenStore } from '../fakes/fakeTokenStore';

export interface StorageFault {
  /** The number of writes that still succeed. */
  remainingWriteCount: number;
  /** A crash fails every later write of the process too; a transient fault fails one. */
  kind: 'crash' | 'transient';
}

/** A device whose process can die between any two writes, while its stored data stays. */
export async function startSimulatedDevice(syncApi: SyncApi, realClock: Clock) {
  const values = new Map<string, string>();
  const keychain = createFakeTokenStore();
  const connectivity = createFakeConnectivity();
  const settings = { clockErrorMs: 0 };
  const clock = { ...realClock, now: () => realClock.now() + settings.clockErrorMs };

  async function launchProcess() {
    const state: { hasCrashed: boolean; fault?: StorageFault } = { hasCrashed: false };

    function checkWrite() {
      if (state.hasCrashed) throw new Error('The process has crashed');
      if (!state.fault || state.fault.remainingWriteCount-- > 0) return;
      state.hasCrashed = state.fault.kind === 'crash';
      state.fault = undefined;
      throw new Error('Injected storage fault');
    }

    const storage = Object.assign(createFakeStorage(values), { beforeWrite: checkWrite });
    const tokenStore: TokenStore = {
      getToken: keychain.getToken,
      setToken: async (token) => (checkWrite(), keychain.setToken(token)),
      deleteToken: async () => (checkWrite(), keychain.deleteToken()),
    };
    const recordRepository = createRecordRepository({ storage, clock });
    const engine = createSyncEngine({
      recordRepository,
      syncApi,
      clock,
      tokenStore,
      connectivity,
      photoFiles: createFakePhotoFiles(),
      generateUuid,
    });
    await recordRepository.load();
    return { state, repository: recordRepository, engine };
  }

  const device = {
    ...(await launchProcess()),
    connectivity,
    settings,
    /** Kills the process and loads a new one. The caller starts its engine. */
    async reload(): Promise<void> {
      device.state.hasCrashed = true;
      device.engine.stop();
      Object.assign(device, await launchProcess());
    },
  };
  await device.engine.start();
  return device;
}

export type SimulatedDevice = Awaited<ReturnType<typeof startSimulatedDevice>>;
