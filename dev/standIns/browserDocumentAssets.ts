import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Asset } from 'expo-asset';
import { illustrationSources } from '../../assets/illustrations';
import type { DocumentAssetLoader } from '../../src/services/documentAssets';

async function loadDataUri(assetModule: number): Promise<string> {
  const blob = await (await fetch(Asset.fromModule(assetModule).uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const browserDocumentAssetLoader: DocumentAssetLoader = {
  async loadDocumentAssets(recipeIds) {
    const entries = Object.entries(illustrationSources)
      .filter(([recipeId]) => recipeIds.includes(recipeId))
      .map(async ([recipeId, source]) => [recipeId, await loadDataUri(source)] as const);
    return {
      headingFontUri: await loadDataUri(Fredoka_600SemiBold),
      illustrationUrisByRecipeId: Object.fromEntries(await Promise.all(entries)),
    };
  },
};
