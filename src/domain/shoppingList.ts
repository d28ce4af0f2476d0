import { getIngredient } from '../catalog';
import { type Ingredient, INGREDIENT_CATEGORIES, type Recipe } from '../catalog/types';
import { getIngredientSources } from './ingredientSources';
import {
  type EffectiveInventory,
  getImpliedIngredientIds,
  getIngredientAvailability,
  isIngredientAvailable,
} from './inventory';
import { ML_PER_UNIT } from './measures';
import type { MenuItem } from './menu';
import { roundPieces } from './quantities';
import { getScaleFactor } from './scaling';

/** The unrounded total of one ingredient on a menu. */
export interface IngredientTotal {
  ingredient: Ingredient;
  volumeMl: number;
  pieceCount: number;
  /** True when every line that contributes is optional, as a garnish is. */
  isOptional: boolean;
  recipes: Recipe[];
}

/** One purchase. Its checkbox is the inventory tick of `ingredient`. */
export interface ShoppingRow extends IngredientTotal {
  /** False when no recipe names `ingredient`, and the row consists of `includedTotals`. */
  isUsedDirectly: boolean;
  /** Other ingredients counted in this row: lemon juice under lemons, rum under Jamaican rum. */
  includedTotals: IngredientTotal[];
}

export interface ShoppingList {
  toBuy: ShoppingRow[];
  owned: ShoppingRow[];
}

function addTotals(first: IngredientTotal | undefined, second: IngredientTotal): IngredientTotal {
  if (!first) return second;
  return {
    ingredient: first.ingredient,
    volumeMl: first.volumeMl + second.volumeMl,
    pieceCount: first.pieceCount + second.pieceCount,
    isOptional: first.isOptional && second.isOptional,
    recipes: first.recipes.concat(
      second.recipes.filter((recipe) => !first.recipes.includes(recipe)),
    ),
  };
}

function sumLines(items: readonly MenuItem[]): IngredientTotal[] {
  const totalsById = new Map<string, IngredientTotal>();
  for (const { recipe, servings } of items) {
    for (const { ingredientId, quantity, unit, optional } of recipe.lines) {
      const ingredient = getIngredient(ingredientId);
      if (ingredient.isAlwaysAvailable) continue;
      const scaled = quantity * getScaleFactor(recipe, servings);
      const lineTotal = {
        ingredient,
        volumeMl: unit === 'piece' ? 0 : scaled * ML_PER_UNIT[unit],
        // A recipe shows 1.5 eggs as 2, and the host then uses 2.
        pieceCount: unit === 'piece' ? Math.max(scaled, roundPieces(scaled, ingredient)) : 0,
        isOptional: optional,
        recipes: [recipe],
      };
      totalsById.set(ingredientId, addTotals(totalsById.get(ingredientId), lineTotal));
    }
  }
  return [...totalsById.values()];
}

/** Turns juice into fruit and syrup into sugar, unless the user ticked the juice or the syrup. */
function convertToSource(total: IngredientTotal, inventory: EffectiveInventory): IngredientTotal {
  const { id } = total.ingredient;
  const sources = getIngredientSources(id);
  const source = isIngredientAvailable(id, inventory)
    ? sources.find(({ ingredient }) => isIngredientAvailable(ingredient.id, inventory))
    : sources[0];
  if (!source || getIngredientAvailability(id, inventory).isTicked) return total;
  const quantity = total.volumeMl * source.quantityPerMl;
  return {
    ...total,
    ingredient: source.ingredient,
    volumeMl: source.unit === 'ml' ? quantity : 0,
    pieceCount: total.pieceCount + (source.unit === 'piece' ? quantity : 0),
  };
}

/**
 * The ingredient under which `id` is listed: itself when ticked, else the ticked one that covers
 * it, else a more specific one that the menu requires anyway. Without that last merge, ticking
 * Jamaican rum would remove plain rum from "To buy" before its share had been bought.
 */
function selectRowIngredientId(
  id: string,
  requiredIds: readonly string[],
  inventory: EffectiveInventory,
): string {
  const { isTicked, coveredByIds } = getIngredientAvailability(id, inventory);
  if (isTicked) return id;
  const ownedId = coveredByIds.find((coverId) => requiredIds.includes(coverId)) ?? coveredByIds[0];
  return (
    ownedId ??
    requiredIds.reduce(
      (bestId, candidateId) =>
        getImpliedIngredientIds(candidateId).includes(bestId) ? candidateId : bestId,
      id,
    )
  );
}

/** Required rows first, then by category, which approximates a shop's aisles. */
function compareRows(first: ShoppingRow, second: ShoppingRow): number {
  return (
    Number(first.isOptional) - Number(second.isOptional) ||
    INGREDIENT_CATEGORIES.indexOf(first.ingredient.category) -
      INGREDIENT_CATEGORIES.indexOf(second.ingredient.category) ||
    (first.ingredient.name < second.ingredient.name ? -1 : 1)
  );
}

export function buildShoppingList(
  items: readonly MenuItem[],
  inventory: EffectiveInventory,
): ShoppingList {
  const totals = sumLines(items).map((total) => ({
    total,
    purchase: convertToSource(total, inventory),
  }));
  const requiredIds = totals.flatMap(({ purchase }) =>
    purchase.isOptional ? [] : purchase.ingredient.id,
  );

  const rowsById = new Map<string, ShoppingRow>();
  for (const { total, purchase } of totals) {
    const id = selectRowIngredientId(purchase.ingredient.id, requiredIds, inventory);
    const row = rowsById.get(id);
    const isDirect = total.ingredient.id === id;
    rowsById.set(id, {
      ...addTotals(row, { ...purchase, ingredient: getIngredient(id) }),
      isUsedDirectly: isDirect || Boolean(row?.isUsedDirectly),
      includedTotals: (row?.includedTotals ?? []).concat(isDirect ? [] : total),
    });
  }

  const rows = [...rowsById.values()].sort(compareRows);
  return {
    toBuy: rows.filter((row) => !isIngredientAvailable(row.ingredient.id, inventory)),
    owned: rows.filter((row) => isIngredientAvailable(row.ingredient.id, inventory)),
  };
}
