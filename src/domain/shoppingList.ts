import { getIngredient } from '../catalog';
import type { Ingredient, Recipe } from '../catalog/types';
import { roundUpToStep } from './amounts';
import { getIngredientSources } from './ingredientSources';
import {
  coversIngredient,
  type EffectiveInventory,
  getImpliedIngredientIds,
  getIngredientAvailability,
  isIngredientAvailable,
} from './inventory';
import { ML_PER_UNIT } from './measures';
import type { MenuItem } from './menu';
import { roundPieces } from './quantities';
import { compareByCategory, compareByName } from './recipeSorting';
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
  /** A ticked ingredient that would do for this unticked row, but that the menu uses already. */
  ownedAlternative?: Ingredient;
}

/** A row is in `owned` exactly when its ingredient is ticked. */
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

/** True when the row's bottles hold `purchase` too, or when it is not sold by the bottle. */
function hasSpareVolume(row: ShoppingRow, purchase: IngredientTotal): boolean {
  const { bottleVolumeMl } = row.ingredient;
  if (!bottleVolumeMl) return true;
  return (
    row.volumeMl + purchase.volumeMl <=
    roundUpToStep(row.volumeMl / bottleVolumeMl, 1) * bottleVolumeMl
  );
}

/**
 * The ingredient under which `purchase` is listed. Plain brandy goes under a Cognac that the user
 * owns and the menu does not otherwise use, or under one that the menu uses and that has enough
 * left over. Otherwise it keeps its own row, which ticking the Cognac in the shop does not remove.
 */
function selectRowIngredientId(
  purchase: IngredientTotal,
  rowsById: ReadonlyMap<string, ShoppingRow>,
  inventory: EffectiveInventory,
): string {
  const { id } = purchase.ingredient;
  const { isTicked, coveredByIds } = getIngredientAvailability(id, inventory);
  if (isTicked) return id;
  const unusedId = coveredByIds.find((coverId) => !rowsById.get(coverId)?.isUsedDirectly);
  if (unusedId) return unusedId;
  for (const [rowId, row] of rowsById) {
    const isObtained = !row.isOptional || purchase.isOptional || coveredByIds.includes(rowId);
    if (isObtained && coversIngredient(rowId, id) && hasSpareVolume(row, purchase)) return rowId;
  }
  return id;
}

function findOwnedAlternative(id: string, inventory: EffectiveInventory): Ingredient | undefined {
  const {
    isTicked,
    coveredByIds: [coverId],
  } = getIngredientAvailability(id, inventory);
  return isTicked || !coverId ? undefined : getIngredient(coverId);
}

/** Required rows first, then by category, which approximates a shop's aisles. */
function compareRows(first: ShoppingRow, second: ShoppingRow): number {
  return (
    Number(first.isOptional) - Number(second.isOptional) ||
    compareByCategory(first.ingredient, second.ingredient) ||
    compareByName(first.ingredient, second.ingredient)
  );
}

export function buildShoppingList(
  items: readonly MenuItem[],
  inventory: EffectiveInventory,
): ShoppingList {
  const getSpecificity = ({ ingredient }: IngredientTotal): number =>
    getImpliedIngredientIds(ingredient.id).length;
  // Specific ingredients come first, so that their rows exist when the general ones are placed.
  const totals = sumLines(items).sort(
    (first, second) => getSpecificity(second) - getSpecificity(first),
  );

  const rowsById = new Map<string, ShoppingRow>();
  for (const total of totals) {
    const purchase = convertToSource(total, inventory);
    const id = selectRowIngredientId(purchase, rowsById, inventory);
    const row = rowsById.get(id);
    const isDirect = total.ingredient.id === id;
    rowsById.set(id, {
      ...addTotals(row, { ...purchase, ingredient: getIngredient(id) }),
      isUsedDirectly: isDirect || Boolean(row?.isUsedDirectly),
      includedTotals: (row?.includedTotals ?? []).concat(isDirect ? [] : total),
      ownedAlternative: findOwnedAlternative(id, inventory),
    });
  }

  const rows = [...rowsById.values()].sort(compareRows);
  const isTicked = (row: ShoppingRow): boolean =>
    getIngredientAvailability(row.ingredient.id, inventory).isTicked;
  return { toBuy: rows.filter((row) => !isTicked(row)), owned: rows.filter(isTicked) };
}
