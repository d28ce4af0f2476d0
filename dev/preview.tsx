/**
 * The browser preview's entry point. It hands the app stand-ins for what a browser lacks.
 *
 * Query parameters: `api=<url>` overrides the server, and `camera=denied` refuses the camera.
 */
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { App } from '../App';
import { version } from '../package.json';
import { parseApiUrl } from '../src/config/apiUrl';
import { asyncKeyValueStorage } from '../src/services/asyncKeyValueStorage';
import { systemClock } from '../src/services/clock';
import { deviceConnectivity } from '../src/services/deviceConnectivity';
import { devicePhotoPicker } from '../src/services/devicePhotoPicker';
import type { AppServices } from '../src/store/appServices';
import { createHttpSyncApi } from '../src/sync/httpSyncApi';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { browserDocumentAssetLoader } from './standIns/browserDocumentAssets';
import { browserFilePicker } from './standIns/browserFilePicker';
import { browserPhotoFiles } from './standIns/browserPhotoFiles';
import { browserSharing } from './standIns/browserSharing';
import { browserTokenStore } from './standIns/browserTokenStore';

const parameters = new URLSearchParams(window.location.search);
const apiUrl = parseApiUrl(parameters.get('api') ?? process.env.EXPO_PUBLIC_API_URL, false);

const services: AppServices = {
  storage: asyncKeyValueStorage,
  clock: systemClock,
  syncApi: createHttpSyncApi({ baseUrl: apiUrl }),
  tokenStore: browserTokenStore,
  connectivity: deviceConnectivity,
  photoFiles: browserPhotoFiles,
  photoPicker: {
    pickPhoto: async (source) =>
      parameters.get(source) === 'denied'
        ? { status: 'denied', canAskAgain: false }
        : devicePhotoPicker.pickPhoto(source),
  },
  filePicker: browserFilePicker,
  sharing: browserSharing,
  documentAssetLoader: browserDocumentAssetLoader,
  generateUuid: randomUUID,
  applyNativeTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
  openSystemSettings: async () => window.alert('A phone opens its settings here.'),
  regionCode: getLocales()[0].regionCode,
  appVersion: version,
};

registerRootComponent(() => <App services={services} datePicker={BrowserDatePicker} />);
