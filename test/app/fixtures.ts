import { getRecipe } from '../../src/catalog';
import type { JournalEntry } from '../../src/domain/records';
import { getIngredientId } from '../builders/catalogFixtures';
import { buildInventoryItem, buildJournalEntry } from '../builders/records';

export const FISH_HOUSE = getRecipe('punch:fish-house-punch');
export const BUMBO = getRecipe('punch:bumbo');
export const GLOGG = getRecipe('punch:glogg');
export const SIBLING_RECIPE_ID = 'cocktail:negroni';
export const PHOTO_ID = '11111111-1111-4111-8111-111111111111';

export function buildTicks(...slugs: string[]) {
  return slugs.map((slug) => buildInventoryItem({ ingredientId: getIngredientId(slug) }));
}

/** A comment on Bumbo, unless `overrides` says otherwise. */
export function buildEntry(overrides: Partial<JournalEntry> = {}) {
  return buildJournalEntry({ recipeId: BUMBO.id, ...overrides });
}
