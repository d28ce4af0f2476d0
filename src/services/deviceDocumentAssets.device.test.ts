import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { deviceDocumentAssetLoader } from './deviceDocumentAssets';

jest.mock('../../assets/illustrations', () => ({ illustrationSources: { 'punch:ruby-punch': 7 } }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-image', () => ({
  Image: { loadAsync: async () => ({ width: 1200, height: 800, release() {} }) },
}));
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('../../test/fakes/fakeImageManipulator'),
);

beforeEach(() => {
  const fontFile = new File(Paths.cache, 'font.ttf');
  fontFile.write('font');
  (Asset.fromModule as jest.Mock).mockReturnValue({
    downloadAsync: async () => ({ localUri: fontFile.uri }),
  });
});

it('loads the font and a reduced JPEG of each illustration as data URIs', async () => {
  expect(await deviceDocumentAssetLoader.loadDocumentAssets(['punch:ruby-punch'])).toEqual({
    headingFontUri: `data:font/ttf;base64,${btoa('font')}`,
    illustrationUrisByRecipeId: {
      'punch:ruby-punch': `data:image/jpeg;base64,${btoa('900x600.jpeg')}`,
    },
  });
});

it('names a recipe that has no illustration', async () => {
  await expect(deviceDocumentAssetLoader.loadDocumentAssets(['tiki:zombie'])).rejects.toThrow(
    'tiki:zombie',
  );
});
