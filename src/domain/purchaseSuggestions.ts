import { ingredients, recipes } from '../catalog';
import type { Ingredient, Recipe } from '../catalog/types';
import { getIngredientSources } from './ingredientSources';
import {
  coversIngredient,
  type EffectiveInventory,
  getImpliedIngredientIds,
  getMissingIngredientIds,
} from './inventory';

export interface PurchaseSuggestion {
  ingredient: Ingredient;
  /** Recipes that this one purchase makes makeable, in catalog order. */
  unlockedRecipes: Recipe[];
}

export interface IncompleteRecipe {
  recipe: Recipe;
  missingIngredientIds: string[];
}

export type PurchaseAdvice =
  | { kind: 'purchases'; suggestions: PurchaseSuggestion[] }
  /** No single purchase completes a recipe. */
  | ({ kind: 'nearestRecipe' } & IncompleteRecipe)
  /** Every recipe is makeable. */
  | { kind: 'complete' };

const coveringIngredientsById = new Map<string, Ingredient[]>();
for (const ingredient of ingredients) {
  for (const id of [ingredient.id, ...getImpliedIngredientIds(ingredient.id)]) {
    coveringIngredientsById.set(id, [...(coveringIngredientsById.get(id) ?? []), ingredient]);
  }
}

/** Of two equally useful purchases, lemons precede lemon juice, and brandy precedes Cognac. */
function compareSuggestions(first: PurchaseSuggestion, second: PurchaseSuggestion): number {
  const getTieRank = ({ ingredient: { id } }: PurchaseSuggestion): number =>
    getIngredientSources(id).length > 0 ? ingredients.length : getImpliedIngredientIds(id).length;
  return (
    second.unlockedRecipes.length - first.unlockedRecipes.length ||
    getTieRank(first) - getTieRank(second)
  );
}

function rankPurchases(incompleteRecipes: readonly IncompleteRecipe[]): PurchaseSuggestion[] {
  const recipesByIngredient = new Map<Ingredient, Recipe[]>();
  for (const { recipe, missingIngredientIds } of incompleteRecipes) {
    for (const candidate of coveringIngredientsById.get(missingIngredientIds[0] ?? '') ?? []) {
      if (missingIngredientIds.every((id) => coversIngredient(candidate.id, id))) {
        recipesByIngredient.set(candidate, [...(recipesByIngredient.get(candidate) ?? []), recipe]);
      }
    }
  }
  return [...recipesByIngredient]
    .map(([ingredient, unlockedRecipes]) => ({ ingredient, unlockedRecipes }))
    .sort(compareSuggestions);
}

/** Drops a purchase that unlocks only what an earlier one does, so that one rum is suggested. */
function removeRedundantPurchases(ranked: readonly PurchaseSuggestion[]): PurchaseSuggestion[] {
  const unlocked = new Set<Recipe>();
  return ranked.filter(({ unlockedRecipes }) => {
    const previousSize = unlocked.size;
    unlockedRecipes.forEach((recipe) => unlocked.add(recipe));
    return unlocked.size > previousSize;
  });
}

/** The single purchases that complete the most recipes, best first and at most `limit`. */
export function suggestPurchases(inventory: EffectiveInventory, limit = 3): PurchaseAdvice {
  const incompleteRecipes = recipes
    .map((recipe) => ({ recipe, missingIngredientIds: getMissingIngredientIds(recipe, inventory) }))
    .filter(({ missingIngredientIds }) => missingIngredientIds.length > 0);
  if (incompleteRecipes.length === 0) return { kind: 'complete' };

  const suggestions = removeRedundantPurchases(rankPurchases(incompleteRecipes)).slice(0, limit);
  if (suggestions.length > 0) return { kind: 'purchases', suggestions };

  const nearest = incompleteRecipes.reduce((best, candidate) =>
    candidate.missingIngredientIds.length < best.missingIngredientIds.length ? candidate : best,
  );
  return { kind: 'nearestRecipe', ...nearest };
}
