// Lets this file import TypeScript modules.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { withStorageLimit } from './plugins/withStorageLimit';
import { parseApiUrl } from './src/config/apiUrl';
import { colorsByScheme } from './src/theme/colors';

// Fails the build, rather than the app's launch, when a release has no HTTPS server.
if (process.env.NODE_ENV === 'production') parseApiUrl(process.env.EXPO_PUBLIC_API_URL, true);

const APPLICATION_ID = 'app.jorum';

const config: ExpoConfig = {
  name: 'Jorum',
  slug: 'jorum',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // AsyncStorage keeps its files out of device backups unless this is false.
      RCTAsyncStorageExcludeFromBackup: false,
      // iPhones only, where landscape leaves no room for a form above the keyboard. iPads rotate.
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    },
  },
  android: {
    package: APPLICATION_ID,
    // Expo's template requests it for the development menu.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: colorsByScheme.dark.background,
    },
    // Sheets and dialogs close through BackHandler, which the predictive gesture bypasses.
    predictiveBackGestureEnabled: false,
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-localization',
    // The plugin's backup rules would leave out the records and photos. A token that Android
    // restores cannot be decrypted, and reads as absent.
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Jorum uses the camera when you add a photo to your journal, such as the punch bowl at your party.',
        photosPermission:
          'Jorum opens the photo that you pick for a journal entry, such as a picture of a punch that you made.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 190,
        backgroundColor: colorsByScheme.light.background,
        dark: { backgroundColor: colorsByScheme.dark.background },
      },
    ],
  ],
};

export default withStorageLimit(config);
