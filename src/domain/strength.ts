import { getIngredient } from '../catalog';
import type { Ingredient, Recipe } from '../catalog/types';
import type { UnitSystem } from './measures';
import { memoize } from './memoize';
import {
  computeRecipeBalance,
  ML_ALCOHOL_PER_METRIC_UNIT,
  ML_ALCOHOL_PER_US_DRINK,
} from './recipeBalance';

export const STRENGTHS = ['alcoholFree', 'light', 'strong'] as const;
export type Strength = (typeof STRENGTHS)[number];

/** The usual labeling limit for an alcohol-free drink. */
const MIN_ALCOHOLIC_ABV_PERCENT = 0.5;
/** About the strength of table wine. */
export const MIN_STRONG_ABV_PERCENT = 12;

const ALCOHOL_ML_PER_DRINK: Record<UnitSystem, number> = {
  us: ML_ALCOHOL_PER_US_DRINK,
  metric: ML_ALCOHOL_PER_METRIC_UNIT,
};

export const getRecipeBalance = memoize(computeRecipeBalance);

/** The ABV as shown: a whole percentage, estimated before ice melts. */
export function getRoundedAbvPercent(recipe: Recipe): number {
  return Math.round(getRecipeBalance(recipe).abvPercent);
}

export function getRecipeStrength(recipe: Recipe): Strength {
  if (getRecipeBalance(recipe).abvPercent < MIN_ALCOHOLIC_ABV_PERCENT) return 'alcoholFree';
  // Compares the rounded value, so that two recipes shown with one ABV have one class.
  return getRoundedAbvPercent(recipe) < MIN_STRONG_ABV_PERCENT ? 'light' : 'strong';
}

/** An optional spirit, which the strength leaves out and which a guest should be told of. */
export function findOptionalAlcohol(recipe: Recipe): Ingredient | undefined {
  return recipe.lines
    .filter((line) => line.optional)
    .map((line) => getIngredient(line.ingredientId))
    .find((ingredient) => ingredient.abvPercent);
}

/** US standard drinks or metric units in one serving, to one decimal. */
export function getDrinksPerServing(recipe: Recipe, unitSystem: UnitSystem): number {
  const drinks = getRecipeBalance(recipe).alcoholMlPerServing / ALCOHOL_ML_PER_DRINK[unitSystem];
  return Math.round(drinks * 10) / 10;
}
