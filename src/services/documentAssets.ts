/** Base64 data URIs, because the web view that prints a PDF cannot read the app's files. */
export interface DocumentAssets {
  headingFontUri: string;
  illustrationUrisByRecipeId: Record<string, string>;
}

export interface DocumentAssetLoader {
  loadDocumentAssets(recipeIds: readonly string[]): Promise<DocumentAssets>;
}
