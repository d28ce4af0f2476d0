import { getLeadTimeHours, getRecipeAllergens } from '../catalog';
import type { Allergen, BaseSpirit, Century, Recipe, Temperature } from '../catalog/types';
import { type EffectiveInventory, getMissingIngredientIds } from './inventory';
import { getRecipeStrength, type Strength } from './strength';

/** Criteria combine with AND, the values of one criterion with OR. Empty or null is inactive. */
export interface RecipeFilters {
  centuries: readonly Century[];
  baseSpirits: readonly BaseSpirit[];
  minServings: number | null;
  maxServings: number | null;
  temperature: Temperature | null;
  maxMissingCount: number | null;
  flaggedOnly: boolean;
  favoriteOnly: boolean;
  makeableOnly: boolean;
  notYetMadeOnly: boolean;
  strengths: readonly Strength[];
  avoidedAllergens: readonly Allergen[];
  readyWithinHourOnly: boolean;
}

/** The user's data that the criteria read. */
export interface RecipeFilterContext {
  inventory: EffectiveInventory;
  flaggedRecipeIds: ReadonlySet<string>;
  favoriteRecipeIds: ReadonlySet<string>;
  madeRecipeIds: ReadonlySet<string>;
}

export const DEFAULT_RECIPE_FILTERS: RecipeFilters = {
  centuries: [],
  baseSpirits: [],
  minServings: null,
  maxServings: null,
  temperature: null,
  maxMissingCount: null,
  flaggedOnly: false,
  favoriteOnly: false,
  makeableOnly: false,
  notYetMadeOnly: false,
  strengths: [],
  avoidedAllergens: [],
  readyWithinHourOnly: false,
};

type RecipePredicate = (recipe: Recipe, context: RecipeFilterContext) => boolean;

/** One predicate for each active criterion. */
function buildPredicates(filters: RecipeFilters): RecipePredicate[] {
  const { centuries, baseSpirits, minServings, maxServings, temperature } = filters;
  const { maxMissingCount, strengths, avoidedAllergens } = filters;
  const predicates: (RecipePredicate | false)[] = [
    centuries.length > 0 && ((recipe) => centuries.includes(recipe.eraCentury)),
    baseSpirits.length > 0 &&
      ((recipe) => recipe.baseSpirits.some((spirit) => baseSpirits.includes(spirit))),
    (minServings !== null || maxServings !== null) &&
      (({ servings }) => servings >= (minServings ?? 0) && servings <= (maxServings ?? Infinity)),
    temperature !== null && ((recipe) => recipe.temperature === temperature),
    maxMissingCount !== null &&
      ((recipe, { inventory }) =>
        getMissingIngredientIds(recipe, inventory).length <= maxMissingCount),
    filters.flaggedOnly && (({ id }, { flaggedRecipeIds }) => flaggedRecipeIds.has(id)),
    filters.favoriteOnly && (({ id }, { favoriteRecipeIds }) => favoriteRecipeIds.has(id)),
    filters.makeableOnly &&
      ((recipe, { inventory }) => getMissingIngredientIds(recipe, inventory).length === 0),
    filters.notYetMadeOnly && (({ id }, { madeRecipeIds }) => !madeRecipeIds.has(id)),
    strengths.length > 0 && ((recipe) => strengths.includes(getRecipeStrength(recipe))),
    avoidedAllergens.length > 0 &&
      ((recipe) =>
        !getRecipeAllergens(recipe).some((allergen) => avoidedAllergens.includes(allergen))),
    filters.readyWithinHourOnly && ((recipe) => getLeadTimeHours(recipe) <= 1),
  ];
  return predicates.filter((predicate) => predicate !== false);
}

/** Counts criteria, not values: two centuries count once, as do both ends of the servings range. */
export function countActiveFilters(filters: RecipeFilters): number {
  return buildPredicates(filters).length;
}

/** Keeps the order of `recipes`. */
export function filterRecipes(
  recipes: readonly Recipe[],
  filters: RecipeFilters,
  context: RecipeFilterContext,
): Recipe[] {
  const predicates = buildPredicates(filters);
  return recipes.filter((recipe) => predicates.every((predicate) => predicate(recipe, context)));
}
