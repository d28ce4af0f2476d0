import type { DocumentAssetLoader, DocumentAssets } from '../../src/services/documentAssets';

/** Each URI's content is the asset's name, so tests can tell assets apart. */
export function buildDocumentAssets(recipeIds: readonly string[]): DocumentAssets {
  return {
    headingFontUri: `data:font/ttf;base64,${btoa('font')}`,
    illustrationUrisByRecipeId: Object.fromEntries(
      recipeIds.map((recipeId) => [recipeId, `data:image/jpeg;base64,${btoa(recipeId)}`]),
    ),
  };
}

export interface FakeDocumentAssetLoader extends DocumentAssetLoader {
  requestedRecipeIds: string[];
}

export function createFakeDocumentAssetLoader(): FakeDocumentAssetLoader {
  const requestedRecipeIds: string[] = [];
  return {
    requestedRecipeIds,
    async loadDocumentAssets(recipeIds) {
      requestedRecipeIds.push(...recipeIds);
      return buildDocumentAssets(recipeIds);
    },
  };
}
