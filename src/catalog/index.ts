import ingredientData from './ingredients.json';
import recipes17th from './recipes/17th-century.json';
import recipes18th from './recipes/18th-century.json';
import recipes19th from './recipes/19th-century.json';
import recipes20th from './recipes/20th-century.json';
import recipes21st from './recipes/21st-century.json';
import { ALLERGENS, type Allergen, type Ingredient, type Recipe } from './types';

// TypeScript widens JSON strings to `string`, so the data needs a type assertion. The schema
// tests validate it, which keeps validation out of start-up.

/** Ordered by century, then by year; a recipe without a year is last in its century. */
export const recipes: readonly Recipe[] = [
  ...recipes17th,
  ...recipes18th,
  ...recipes19th,
  ...recipes20th,
  ...recipes21st,
] as Recipe[];

export const ingredients: readonly Ingredient[] = ingredientData as Ingredient[];

const recipesById = new Map(recipes.map((recipe) => [recipe.id, recipe]));
const ingredientsById = new Map(ingredients.map((ingredient) => [ingredient.id, ingredient]));

/** Returns undefined for an id outside the catalog, such as one from a sibling app. */
export function findRecipe(id: string): Recipe | undefined {
  return recipesById.get(id);
}

/** Returns undefined for an id outside the catalog, such as one from a sibling app. */
export function findIngredient(id: string): Ingredient | undefined {
  return ingredientsById.get(id);
}

export function getRecipe(id: string): Recipe {
  const recipe = findRecipe(id);
  if (!recipe) throw new Error(`Unknown recipe id: ${id}`);
  return recipe;
}

export function getIngredient(id: string): Ingredient {
  const ingredient = findIngredient(id);
  if (!ingredient) throw new Error(`Unknown ingredient id: ${id}`);
  return ingredient;
}

/** Matches direct lines, optional ones included, and does not follow `implies`. */
export function getRecipesUsingIngredient(id: string): Recipe[] {
  return recipes.filter((recipe) => recipe.lines.some((line) => line.ingredientId === id));
}

/** Includes optional lines, because a guest cannot know whether the host left one out. */
export function getRecipeAllergens(recipe: Recipe): Allergen[] {
  const lineAllergens = recipe.lines.flatMap((line) => getIngredient(line.ingredientId).allergens);
  return ALLERGENS.filter((allergen) => lineAllergens.includes(allergen));
}

/** Returns the lead time of the longest required preparation step, or 0 when there is none. */
export function getLeadTimeHours(recipe: Recipe): number {
  const requiredSteps = recipe.preparationSteps.filter((step) => !step.optional);
  return Math.max(0, ...requiredSteps.map((step) => step.leadTimeHours));
}

/** Returns the name as written inside a sentence: "lemon juice", but "Batavia arrack". */
export function getInlineIngredientName({ name, hasProperName }: Ingredient): string {
  return hasProperName ? name : name.charAt(0).toLowerCase() + name.slice(1);
}
