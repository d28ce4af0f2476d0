import { type Ingredient, INGREDIENT_CATEGORIES, type Recipe } from '../catalog/types';
import { type EffectiveInventory, getMissingIngredientIds } from './inventory';
import { getRecipeBalance } from './strength';

export const RECIPE_SORT_ORDERS = ['year', 'name', 'strength', 'fewestMissing'] as const;
export type RecipeSortOrder = (typeof RECIPE_SORT_ORDERS)[number];

const nameCollator = new Intl.Collator('en');

export function compareByName(first: { name: string }, second: { name: string }): number {
  return nameCollator.compare(first.name, second.name);
}

export function compareByCategory(first: Ingredient, second: Ingredient): number {
  return (
    INGREDIENT_CATEGORIES.indexOf(first.category) - INGREDIENT_CATEGORIES.indexOf(second.category)
  );
}

/** A recipe without a year sorts last in its century. */
function compareByYear(first: Recipe, second: Recipe): number {
  return (
    first.eraCentury - second.eraCentury ||
    (first.year ?? Number.MAX_SAFE_INTEGER) - (second.year ?? Number.MAX_SAFE_INTEGER) ||
    compareByName(first, second)
  );
}

function sortByKey(recipes: readonly Recipe[], getKey: (recipe: Recipe) => number): Recipe[] {
  return recipes
    .map((recipe) => ({ recipe, key: getKey(recipe) }))
    .sort((first, second) => first.key - second.key || compareByYear(first.recipe, second.recipe))
    .map(({ recipe }) => recipe);
}

/** Every order ascends: oldest, A, lightest or fewest missing first. Ties are sorted by year. */
export function sortRecipes(
  recipes: readonly Recipe[],
  order: RecipeSortOrder,
  inventory: EffectiveInventory,
): Recipe[] {
  switch (order) {
    case 'year':
      return [...recipes].sort(compareByYear);
    case 'name':
      return [...recipes].sort(compareByName);
    case 'strength':
      return sortByKey(recipes, (recipe) => getRecipeBalance(recipe).abvPercent);
    case 'fewestMissing':
      return sortByKey(recipes, (recipe) => getMissingIngredientIds(recipe, inventory).length);
  }
}
