import type { Recipe } from '../catalog/types';
import { EPSILON, ML_PER_BULK_UNIT } from './amounts';
import type { UnitSystem } from './measures';
import { parseTypedNumber } from './numberInput';
import { MAX_SERVINGS } from './recordSchema';
import { getRecipeBalance } from './strength';

export const MIN_SERVINGS = 1;

/** The share of a bowl that the punch fills. The rest is room for ice and the ladle. */
export const BOWL_FILL_RATIO = 0.8;

export type ServingsErrorCause = 'notANumber' | 'notWhole' | 'tooFew' | 'tooMany';
export type ServingsResult =
  { isValid: true; servings: number } | { isValid: false; cause: ServingsErrorCause };

export function clampServings(servings: number): number {
  return Math.min(MAX_SERVINGS, Math.max(MIN_SERVINGS, Math.round(servings)));
}

export function getScaleFactor(recipe: Recipe, servings: number): number {
  return servings / recipe.servings;
}

export function getScaledVolumeMl(recipe: Recipe, servings: number): number {
  return getRecipeBalance(recipe).volumeMl * getScaleFactor(recipe, servings);
}

function validateServings(servings: number | null): ServingsResult {
  if (servings === null) return { isValid: false, cause: 'notANumber' };
  if (servings > MAX_SERVINGS) return { isValid: false, cause: 'tooMany' };
  if (!Number.isInteger(servings)) return { isValid: false, cause: 'notWhole' };
  if (servings < MIN_SERVINGS) return { isValid: false, cause: 'tooFew' };
  return { isValid: true, servings };
}

export function parseServings(servingsText: string): ServingsResult {
  return validateServings(parseTypedNumber(servingsText));
}

/**
 * The servings of each of `recipeCount` recipes that share the guests evenly. Rounds up, so that
 * no guest goes without. A cup is one serving; "1.5" cups each is valid.
 */
export function parseServingsForGuests(
  guestsText: string,
  cupsEachText: string,
  recipeCount = 1,
): ServingsResult {
  const guestCount = parseTypedNumber(guestsText);
  const cupsEach = parseTypedNumber(cupsEachText);
  if (guestCount === null || cupsEach === null) return validateServings(null);
  if (!Number.isInteger(guestCount)) return { isValid: false, cause: 'notWhole' };
  return validateServings(Math.ceil((guestCount * cupsEach) / recipeCount - EPSILON));
}

/** `bowlSizeText` is in quarts or liters. Rounds down, so that the bowl never overflows. */
export function parseServingsForBowl(
  recipe: Recipe,
  bowlSizeText: string,
  unitSystem: UnitSystem,
): ServingsResult {
  const bowlSize = parseTypedNumber(bowlSizeText);
  if (bowlSize === null) return validateServings(null);
  const punchVolumeMl = bowlSize * ML_PER_BULK_UNIT[unitSystem] * BOWL_FILL_RATIO;
  return validateServings(
    Math.floor(punchVolumeMl / getRecipeBalance(recipe).servingVolumeMl + EPSILON),
  );
}
