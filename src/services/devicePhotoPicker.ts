import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  type PermissionResponse,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { encodeJpeg } from './jpegEncoding';
import { MAX_PHOTO_SIZE_PX, type PhotoPicker } from './photoPicker';

const ANDROID_10_API_LEVEL = 29;

/** Before Android 10, `launchCameraAsync` also requires the permission to write to storage. */
async function requestCameraAccess(): Promise<PermissionResponse> {
  const cameraPermission = await requestCameraPermissionsAsync();
  const needsStorage = Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL;
  return cameraPermission.granted && needsStorage
    ? requestMediaLibraryPermissionsAsync(true)
    : cameraPermission;
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's library picker runs outside the app and needs no permission.
    if (source === 'camera') {
      const { granted, canAskAgain } = await requestCameraAccess();
      if (!granted) return { status: 'denied', canAskAgain };
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({ mediaTypes: 'images' });
    const asset = assets?.[0];
    if (!asset) return { status: 'canceled' };
    const { uri } = await encodeJpeg(asset.uri, { maxSizePx: MAX_PHOTO_SIZE_PX });
    return { status: 'picked', uri };
  },
};
