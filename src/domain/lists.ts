import { findRecipe } from '../catalog';
import type { RecipeList } from './records';
import { MAX_LIST_NAME_LENGTH } from './recordSchema';
import { countCodePoints, sanitizeText } from './text';

export type ListNameResult =
  { isValid: true; name: string } | { isValid: false; cause: 'blank' | 'tooLong' };

/** Trims the name and turns pasted line breaks into spaces. */
export function parseListName(text: string): ListNameResult {
  const name = sanitizeText(text)
    .normalize('NFC')
    .replace(/\s*\n\s*/g, ' ')
    .trim();
  if (name === '') return { isValid: false, cause: 'blank' };
  if (countCodePoints(name) > MAX_LIST_NAME_LENGTH) return { isValid: false, cause: 'tooLong' };
  return { isValid: true, name };
}

/** Counts the recipes of sibling apps and those that have left the catalog. */
export function countUnknownRecipes(list: RecipeList): number {
  return list.recipeIds.filter((recipeId) => !findRecipe(recipeId)).length;
}

/** A list that holds only unknown recipes is hidden; an empty list is not. */
export function isListVisible(list: RecipeList): boolean {
  return list.recipeIds.length === 0 || countUnknownRecipes(list) < list.recipeIds.length;
}

/** Appends by default. A recipe that is already in the list keeps its position. */
export function insertRecipe(
  list: RecipeList,
  recipeId: string,
  index = list.recipeIds.length,
): RecipeList {
  if (list.recipeIds.includes(recipeId)) return list;
  const recipeIds = [...list.recipeIds.slice(0, index), recipeId, ...list.recipeIds.slice(index)];
  return { ...list, recipeIds };
}

export function removeRecipe(list: RecipeList, recipeId: string): RecipeList {
  const recipeIds = list.recipeIds.filter((id) => id !== recipeId);
  if (!list.servingsByRecipeId) return { ...list, recipeIds };
  const servingsByRecipeId = { ...list.servingsByRecipeId };
  delete servingsByRecipeId[recipeId];
  return { ...list, recipeIds, servingsByRecipeId };
}

/** Moves a recipe to the position of another. Ids, not row indexes, keep hidden recipes intact. */
export function moveRecipe(list: RecipeList, recipeId: string, targetRecipeId: string): RecipeList {
  const targetIndex = list.recipeIds.indexOf(targetRecipeId);
  if (targetIndex === -1 || !list.recipeIds.includes(recipeId)) return list;
  const recipeIds = list.recipeIds.filter((id) => id !== recipeId);
  return insertRecipe({ ...list, recipeIds }, recipeId, targetIndex);
}

/** With `servings` undefined, the list is unchanged. */
export function setRecipeServings(
  list: RecipeList,
  recipeId: string,
  servings: number | undefined,
): RecipeList {
  if (servings === undefined) return list;
  return { ...list, servingsByRecipeId: { ...list.servingsByRecipeId, [recipeId]: servings } };
}

/** Removes the recipe if the list has it, and otherwise appends it with `servings`. */
export function toggleRecipe(list: RecipeList, recipeId: string, servings?: number): RecipeList {
  if (list.recipeIds.includes(recipeId)) return removeRecipe(list, recipeId);
  return setRecipeServings(insertRecipe(list, recipeId), recipeId, servings);
}
