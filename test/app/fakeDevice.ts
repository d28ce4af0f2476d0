import { getRecordId, type UserRecord } from '../../src/domain/records';
import { createSettingsRepository } from '../../src/services/settingsRepository';
import { RECORD_KEY_PREFIX, serializeValue } from '../../src/services/storageFormat';
import type { AppServices } from '../../src/store/appServices';
import { generateUuid } from '../builders/records';
import { createFakeConnectivity } from '../fakes/fakeConnectivity';
import { createFakeDocumentAssetLoader } from '../fakes/fakeDocumentAssets';
import { createFakeFilePicker } from '../fakes/fakeFilePicker';
import { createFakePhotoFiles } from '../fakes/fakePhotoFiles';
import { createFakePhotoPicker } from '../fakes/fakePhotoPicker';
import { createFakeSharing } from '../fakes/fakeSharing';
import { createFakeStorage } from '../fakes/fakeStorage';
import { createFakeSyncApi } from '../fakes/fakeSyncApi';
import { createFakeTokenStore } from '../fakes/fakeTokenStore';
import { createTestNetwork } from '../fakes/testDevice';

type Network = Pick<ReturnType<typeof createTestNetwork>, 'clock' | 'server'>;

export interface DeviceOptions {
  /** Records that are in storage before the first start. */
  records?: readonly UserRecord[];
  /** When true, the moderation notice has not been seen. */
  isFirstRun?: boolean;
  regionCode?: string | null;
  /** The clock and the server. Pass another device to share them with it. */
  network?: Network;
}

/** The fake services of one device, and the server that it reaches. */
export function createFakeDevice({
  records = [],
  isFirstRun = false,
  regionCode = 'GB',
  network: { clock, server } = createTestNetwork(),
}: DeviceOptions = {}) {
  const storage = createFakeStorage(
    new Map(
      records.map((record) => [getStorageKey(record), serializeValue({ record, isPending: true })]),
    ),
  );
  // The fake storage writes synchronously.
  if (!isFirstRun) void createSettingsRepository(storage).saveSetting('noticeSeen', true);

  const services = {
    storage,
    clock,
    syncApi: createFakeSyncApi(server),
    tokenStore: createFakeTokenStore(),
    connectivity: createFakeConnectivity(),
    photoFiles: createFakePhotoFiles(),
    photoPicker: createFakePhotoPicker(),
    filePicker: createFakeFilePicker(),
    sharing: createFakeSharing(),
    documentAssetLoader: createFakeDocumentAssetLoader(),
    generateUuid,
    applyNativeTheme: () => {},
    openSystemSettings: async () => {},
    regionCode,
    appVersion: '1.2.3',
  } satisfies AppServices;
  return { ...services, server };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

export function getStorageKey(record: UserRecord): string {
  return RECORD_KEY_PREFIX + getRecordId(record);
}

/** The records in the device's storage, tombstones included. */
export function readStoredRecords({ storage }: FakeDevice): UserRecord[] {
  return [...storage.values]
    .filter(([key]) => key.startsWith(RECORD_KEY_PREFIX))
    .map(([, text]) => JSON.parse(text).record);
}
