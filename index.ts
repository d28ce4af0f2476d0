import { registerRootComponent } from 'expo';
import { nativeApplicationVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Appearance, Linking } from 'react-native';
import { App } from './App';
import { DeviceDatePicker } from './src/components/DeviceDatePicker';
import { parseApiUrl } from './src/config/apiUrl';
import { asyncKeyValueStorage } from './src/services/asyncKeyValueStorage';
import { systemClock } from './src/services/clock';
import { deviceConnectivity } from './src/services/deviceConnectivity';
import { deviceDocumentAssetLoader } from './src/services/deviceDocumentAssets';
import { deviceFilePicker } from './src/services/deviceFilePicker';
import { devicePhotoPicker } from './src/services/devicePhotoPicker';
import { deviceSharing } from './src/services/deviceSharing';
import { documentPhotoFiles } from './src/services/documentPhotoFiles';
import { secureTokenStore } from './src/services/secureTokenStore';
import type { AppServices } from './src/store/appServices';
import { createHttpSyncApi } from './src/sync/httpSyncApi';

const services: AppServices = {
  storage: asyncKeyValueStorage,
  clock: systemClock,
  syncApi: createHttpSyncApi({ baseUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL, !__DEV__) }),
  tokenStore: secureTokenStore,
  connectivity: deviceConnectivity,
  photoFiles: documentPhotoFiles,
  photoPicker: devicePhotoPicker,
  filePicker: deviceFilePicker,
  sharing: deviceSharing,
  documentAssetLoader: deviceDocumentAssetLoader,
  generateUuid: randomUUID,
  applyNativeTheme: (theme) =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  openSystemSettings: () => Linking.openSettings(),
  regionCode: getLocales()[0].regionCode,
  appVersion: nativeApplicationVersion ?? '',
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services, datePicker: DeviceDatePicker }));
