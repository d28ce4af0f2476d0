import { getIngredient, ingredients } from '../catalog';
import type { Ingredient } from '../catalog/types';
import { ML_PER_UNIT } from './measures';
import { memoize } from './memoize';

/** What a host makes a liquid from: lemons for lemon juice, sugar for simple syrup. */
export interface IngredientSource {
  ingredient: Ingredient;
  unit: 'piece' | 'ml';
  /** Quantity of `ingredient`, in `unit`, that yields 1 ml of the liquid. */
  quantityPerMl: number;
}

/** `implies` also links a kind to its general form; those two are measured alike, and give none. */
function buildSource(ingredient: Ingredient, product: Ingredient): IngredientSource | undefined {
  if (ingredient.volumeMlPerPiece && !product.volumeMlPerPiece) {
    return { ingredient, unit: 'piece', quantityPerMl: 1 / ingredient.volumeMlPerPiece };
  }
  if (ingredient.gramsPerCup && !product.gramsPerCup && product.sugarGramsPer100Ml) {
    const cupsPerMl = product.sugarGramsPer100Ml / 100 / ingredient.gramsPerCup;
    return { ingredient, unit: 'ml', quantityPerMl: cupsPerMl * ML_PER_UNIT.cup };
  }
  return undefined;
}

/** Empty for an ingredient that is bought as it is. */
export const getIngredientSources = memoize((ingredientId: string): readonly IngredientSource[] =>
  ingredients
    .filter((ingredient) => ingredient.implies.includes(ingredientId))
    .flatMap((ingredient) => buildSource(ingredient, getIngredient(ingredientId)) ?? []),
);
