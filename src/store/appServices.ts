import type { ThemePreference } from '../domain/settings';
import type { DocumentAssetLoader } from '../services/documentAssets';
import type { FilePicker } from '../services/filePicker';
import type { KeyValueStorage } from '../services/keyValueStorage';
import type { PhotoPicker } from '../services/photoPicker';
import type { Sharing } from '../services/sharing';
import type { SyncEngineDependencies } from '../sync/syncEngineTypes';

/** Everything outside the app's process. An entry point supplies the implementations. */
export interface AppServices extends Omit<SyncEngineDependencies, 'recordRepository'> {
  storage: KeyValueStorage;
  sharing: Sharing;
  filePicker: FilePicker;
  photoPicker: PhotoPicker;
  documentAssetLoader: DocumentAssetLoader;
  /** Makes the system's own views, such as pickers and the share sheet, follow the app's theme. */
  applyNativeTheme: (preference: ThemePreference) => void;
  /** Opens this app's page in the system's settings. */
  openSystemSettings: () => Promise<void>;
  /** ISO 3166 code of the device's region. */
  regionCode: string | null;
  appVersion: string;
}
