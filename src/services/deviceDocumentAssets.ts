import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { illustrationSources } from '../../assets/illustrations';
import type { DocumentAssetLoader } from './documentAssets';
import { encodeJpeg } from './jpegEncoding';

const MAX_ILLUSTRATION_SIZE_PX = 900;

async function loadFontUri(): Promise<string> {
  const { localUri } = await Asset.fromModule(Fredoka_600SemiBold).downloadAsync();
  if (!localUri) throw new Error('The Fredoka asset has no localUri after downloadAsync');
  return `data:font/ttf;base64,${await new File(localUri).base64()}`;
}

/**
 * In an Android release build an image asset is a drawable resource, which expo-image can open
 * and the file system cannot. A PDF embeds a JPEG as it is, but a WebP as a far larger bitmap.
 */
async function loadIllustrationUri(recipeId: string): Promise<string> {
  const source = illustrationSources[recipeId];
  if (source === undefined) throw new Error(`No illustration for recipe id: ${recipeId}`);
  const image = await Image.loadAsync(source);
  const { base64 } = await encodeJpeg(image, { maxSizePx: MAX_ILLUSTRATION_SIZE_PX, base64: true });
  image.release();
  return `data:image/jpeg;base64,${base64}`;
}

export const deviceDocumentAssetLoader: DocumentAssetLoader = {
  async loadDocumentAssets(recipeIds) {
    const illustrationUrisByRecipeId: Record<string, string> = {};
    // Sequential, so that a long menu holds one decoded bitmap at a time.
    for (const recipeId of recipeIds) {
      illustrationUrisByRecipeId[recipeId] = await loadIllustrationUri(recipeId);
    }
    return { headingFontUri: await loadFontUri(), illustrationUrisByRecipeId };
  },
};
