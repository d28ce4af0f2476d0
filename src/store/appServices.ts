import type { Clock } from '../services/clock';
import type { DocumentAssetLoader } from '../services/documentAssets';
import type { FilePicker } from '../services/filePicker';
import type { KeyValueStorage } from '../services/keyValueStorage';
import type { PhotoPicker } from '../services/photoPicker';
import type { Sharing } from '../services/sharing';
import type { SyncEngineDependencies } from '../sync/syncEngineTypes';

/** Everything outside the app's process. An entry point supplies the implementations. */
export interface AppServices extends Omit<SyncEngineDependencies, 'recordRepository'> {
  storage: KeyValueStorage;
  clock: Clock;
  sharing: Sharing;
  filePicker: FilePicker;
  photoPicker: PhotoPicker;
  documentAssetLoader: DocumentAssetLoader;
  /** Opens this app's page in the system's settings. */
  openSystemSettings: () => Promise<void>;
  /** ISO 3166 code of the device's region. */
  regionCode: string | null;
  appVersion: string;
}
