import type { TFunction } from 'i18next';
import { getIngredient, getInlineIngredientName } from '../catalog';
import type { Recipe } from '../catalog/types';
import { joinDetails, joinNames } from './joinText';

export function formatIngredientNames(t: TFunction, ingredientIds: readonly string[]): string {
  return joinNames(
    t,
    ingredientIds.map((id) => getInlineIngredientName(getIngredient(id))),
  );
}

/** Names two of the covering ingredients at most, so that the label fits a row. */
export function formatCoveredBy(t: TFunction, coveredByIds: readonly string[]): string {
  const isShortened = coveredByIds.length > 2;
  const names = formatIngredientNames(t, isShortened ? coveredByIds.slice(0, 1) : coveredByIds);
  return isShortened
    ? t('inventory.coveredByMany', { names, count: coveredByIds.length - 1 })
    : t('inventory.coveredBy', { names });
}

export function formatCentury(t: TFunction, recipe: Pick<Recipe, 'eraCentury'>): string {
  return t('recipes.century', { ordinal: t(`recipes.ordinals.${recipe.eraCentury}`) });
}

/** "19th century · 1862". */
export function formatEra(t: TFunction, recipe: Recipe): string {
  return joinDetails(formatCentury(t, recipe), recipe.year);
}

/** "19th c. · 1862 · serves 20". */
export function formatRecipeSummary(t: TFunction, recipe: Recipe): string {
  return joinDetails(
    t('recipes.shortCentury', { ordinal: t(`recipes.ordinals.${recipe.eraCentury}`) }),
    recipe.year,
    t('recipes.inlineServes', { count: recipe.servings }),
  );
}

/** "Brandy, rum". */
export function formatBaseSpirits(t: TFunction, recipe: Recipe): string {
  const names = recipe.baseSpirits.map((spirit) => t(`recipes.baseSpirits.${spirit}`));
  return names.map((name, index) => (index === 0 ? name : name.toLowerCase())).join(', ');
}
