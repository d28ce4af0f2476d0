import { getIngredient } from '../catalog';
import type { Recipe, RecipeLine } from '../catalog/types';
import { ML_PER_UNIT } from './measures';

export const ML_ALCOHOL_PER_US_DRINK = 17.7;
export const ML_ALCOHOL_PER_METRIC_UNIT = 10;

const ML_PER_GRAM_OF_DISSOLVED_SUGAR = 0.62;

/** Estimates for the unscaled recipe, before any ice melts or any alcohol burns off. */
export interface RecipeBalance {
  volumeMl: number;
  servingVolumeMl: number;
  abvPercent: number;
  alcoholMlPerServing: number;
  sugarGramsPer100Ml: number;
  acidPercent: number;
}

interface LineContribution {
  volumeMl: number;
  alcoholMl: number;
  sugarGrams: number;
  acidGrams: number;
}

function computeLineContribution(line: RecipeLine): LineContribution {
  const ingredient = getIngredient(line.ingredientId);
  const mlPerUnit =
    line.unit === 'piece' ? (ingredient.volumeMlPerPiece ?? 0) : ML_PER_UNIT[line.unit];
  const measuredMl = line.quantity * mlPerUnit * (line.yieldFraction ?? 1);
  const sugarGrams = (measuredMl * (ingredient.sugarGramsPer100Ml ?? 0)) / 100;
  // A dry ingredient adds only the volume of its dissolved sugar, so ice and spices add none.
  const isDry = ingredient.gramsPerCup !== undefined;
  return {
    volumeMl: isDry ? sugarGrams * ML_PER_GRAM_OF_DISSOLVED_SUGAR : measuredMl,
    alcoholMl: (measuredMl * (ingredient.abvPercent ?? 0)) / 100,
    sugarGrams,
    acidGrams: (measuredMl * (ingredient.acidPercent ?? 0)) / 100,
  };
}

/** Computes volume, strength, sugar and acid from the recipe's required lines. */
export function computeRecipeBalance(recipe: Recipe): RecipeBalance {
  const contributions = recipe.lines.filter((line) => !line.optional).map(computeLineContribution);
  const sumField = (field: keyof LineContribution): number =>
    contributions.reduce((total, contribution) => total + contribution[field], 0);

  const volumeMl = sumField('volumeMl');
  const alcoholMl = sumField('alcoholMl');
  return {
    volumeMl,
    servingVolumeMl: volumeMl / recipe.servings,
    abvPercent: (100 * alcoholMl) / volumeMl,
    alcoholMlPerServing: alcoholMl / recipe.servings,
    sugarGramsPer100Ml: (100 * sumField('sugarGrams')) / volumeMl,
    acidPercent: (100 * sumField('acidGrams')) / volumeMl,
  };
}
