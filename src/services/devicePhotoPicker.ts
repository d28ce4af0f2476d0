import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { encodeJpeg } from './jpegEncoding';
import { MAX_PHOTO_SIZE_PX, type PhotoPicker } from './photoPicker';

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's library picker runs outside the app and needs no permission.
    if (source === 'camera') {
      const { granted, canAskAgain } = await requestCameraPermissionsAsync();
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
