import { findIngredient, ingredients, recipes } from '../catalog';
import type { Recipe } from '../catalog/types';
import { memoize } from './memoize';

export interface IngredientAvailability {
  isTicked: boolean;
  /** Ticked ingredients that imply this one, in catalog order. Never the ingredient itself. */
  coveredByIds: readonly string[];
}

/** Holds an entry for each available ingredient, and none for a missing one. */
export type EffectiveInventory = ReadonlyMap<string, IngredientAvailability>;

const UNAVAILABLE: IngredientAvailability = { isTicked: false, coveredByIds: [] };

/** The transitive closure of `implies`, nearest first, without the ingredient itself. */
export const getImpliedIngredientIds = memoize((ingredientId: string): readonly string[] => {
  // A Set's iterator visits the entries added during iteration, each once, so a cycle ends.
  const visitedIds = new Set([ingredientId]);
  for (const visitedId of visitedIds) {
    findIngredient(visitedId)?.implies.forEach((impliedId) => visitedIds.add(impliedId));
  }
  return [...visitedIds].slice(1);
});

/** True when owning `ownedId` satisfies a recipe line that asks for `requiredId`. */
export function coversIngredient(ownedId: string, requiredId: string): boolean {
  return ownedId === requiredId || getImpliedIngredientIds(ownedId).includes(requiredId);
}

/** Ids in `tickedIds` that are not in the catalog belong to sibling apps and are ignored. */
export function computeEffectiveInventory(tickedIds: ReadonlySet<string>): EffectiveInventory {
  const inventory = new Map<string, IngredientAvailability>();
  for (const { id, isAlwaysAvailable } of ingredients) {
    const isTicked = tickedIds.has(id);
    if (isTicked || isAlwaysAvailable) {
      inventory.set(id, { ...getIngredientAvailability(id, inventory), isTicked });
    }
    for (const impliedId of isTicked ? getImpliedIngredientIds(id) : []) {
      const implied = getIngredientAvailability(impliedId, inventory);
      inventory.set(impliedId, { ...implied, coveredByIds: [...implied.coveredByIds, id] });
    }
  }
  return inventory;
}

export function getIngredientAvailability(
  ingredientId: string,
  inventory: EffectiveInventory,
): IngredientAvailability {
  return inventory.get(ingredientId) ?? UNAVAILABLE;
}

export function isIngredientAvailable(
  ingredientId: string,
  inventory: EffectiveInventory,
): boolean {
  return inventory.has(ingredientId);
}

const getRequiredIngredientIds = memoize((recipe: Recipe): readonly string[] => [
  ...new Set(recipe.lines.filter((line) => !line.optional).map((line) => line.ingredientId)),
]);

/** The required ingredients that `inventory` lacks, each once, in the recipe's order. */
export function getMissingIngredientIds(recipe: Recipe, inventory: EffectiveInventory): string[] {
  return getRequiredIngredientIds(recipe).filter((id) => !inventory.has(id));
}

/** Recipes with a line that the ingredient satisfies, directly or through what it implies. */
export const getRecipesServedByIngredient = memoize((ingredientId: string): readonly Recipe[] => {
  const coveredIds = new Set([ingredientId, ...getImpliedIngredientIds(ingredientId)]);
  return recipes.filter((recipe) => recipe.lines.some((line) => coveredIds.has(line.ingredientId)));
});
