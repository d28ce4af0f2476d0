import { findRecipe } from '../catalog';
import type { Recipe } from '../catalog/types';
import type { RecipeList } from './records';
import { clampServings } from './scaling';

export interface MenuItem {
  recipe: Recipe;
  servings: number;
}

export interface TimelineStep {
  text: string;
  /** True only when the step is optional in each of `recipes`. */
  isOptional: boolean;
  recipes: Recipe[];
}

export interface TimelineGroup {
  leadTimeHours: number;
  steps: TimelineStep[];
}

/** The list's recipes in order, without those that this catalog lacks. */
export function getMenuItems(
  list: Pick<RecipeList, 'recipeIds' | 'servingsByRecipeId'>,
): MenuItem[] {
  return [...new Set(list.recipeIds)].flatMap((recipeId) => {
    const recipe = findRecipe(recipeId);
    if (!recipe) return [];
    return {
      recipe,
      servings: clampServings(list.servingsByRecipeId?.[recipeId] ?? recipe.servings),
    };
  });
}

export function getTotalServings(items: readonly MenuItem[]): number {
  return items.reduce((total, { servings }) => total + servings, 0);
}

/** Longest lead time first. Steps with the same text and lead time are merged. */
export function buildTimeline(items: readonly MenuItem[]): TimelineGroup[] {
  const stepsByLeadTime = new Map<number, Map<string, TimelineStep>>();
  for (const { recipe } of items) {
    for (const { text, leadTimeHours, optional } of recipe.preparationSteps) {
      const stepsByText = stepsByLeadTime.get(leadTimeHours) ?? new Map<string, TimelineStep>();
      const step = stepsByText.get(text) ?? { text, isOptional: true, recipes: [] };
      step.isOptional &&= optional;
      step.recipes.push(recipe);
      stepsByLeadTime.set(leadTimeHours, stepsByText.set(text, step));
    }
  }
  return [...stepsByLeadTime]
    .map(([leadTimeHours, stepsByText]) => ({ leadTimeHours, steps: [...stepsByText.values()] }))
    .sort((first, second) => second.leadTimeHours - first.leadTimeHours);
}
