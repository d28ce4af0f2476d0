import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { devicePhotoPicker } from './devicePhotoPicker';

jest.mock('expo-image-manipulator', () =>
  jest.requireActual('../../test/fakes/fakeImageManipulator'),
);
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

function setCameraPermission(permission: { granted: boolean; canAskAgain: boolean }) {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue(permission);
}

/** A picker may report a photo's dimensions as 0. */
function buildPickerResult(uri: string) {
  return { canceled: false as const, assets: [{ uri, width: 0, height: 0 }] };
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['4000x3000', '1600x1200.jpeg'],
  ['3000x4000', '1200x1600.jpeg'],
  ['800x600', '800x600.jpeg'],
])('encodes a library photo of %s as %s, without asking for a permission', async (source, uri) => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(buildPickerResult(source));
  expect(await devicePhotoPicker.pickPhoto('library')).toEqual({ status: 'picked', uri });
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('takes a photo once the camera permission is granted', async () => {
  setCameraPermission({ granted: true, canAskAgain: true });
  jest.mocked(launchCameraAsync).mockResolvedValue(buildPickerResult('3200x3200'));
  expect(await devicePhotoPicker.pickPhoto('camera')).toEqual({
    status: 'picked',
    uri: '1600x1600.jpeg',
  });
});

it.each([true, false])('reports a denial with canAskAgain %s', async (canAskAgain) => {
  setCameraPermission({ granted: false, canAskAgain });
  expect(await devicePhotoPicker.pickPhoto('camera')).toEqual({ status: 'denied', canAskAgain });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

it('reports a cancellation', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await devicePhotoPicker.pickPhoto('library')).toEqual({ status: 'canceled' });
});
