import type { TFunction } from 'i18next';
import { getIngredient, getInlineIngredientName } from '../catalog';
import type { Recipe, RecipeLine } from '../catalog/types';
import type { UnitSystem } from '../domain/measures';
import { formatLineQuantity, type QuantityText } from './formatQuantities';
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

/** "19th c. · 1862 · serves 20". The short form gives the century only in place of a year. */
export function formatRecipeSummary(t: TFunction, recipe: Recipe, isShort = false): string {
  const hasCentury = !isShort || recipe.year === undefined;
  return joinDetails(
    hasCentury &&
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

/** A scaled line, with its optional mark and its note folded into `detail`. */
export function formatRecipeLine(
  t: TFunction,
  line: RecipeLine,
  scaleFactor: number,
  unitSystem: UnitSystem,
): QuantityText {
  const text = formatLineQuantity(t, line, scaleFactor, unitSystem);
  const note = line.note?.replace(/^./, (letter) => letter.toUpperCase());
  const detail = joinDetails(line.optional && t('recipes.optional'), note, text.detail);
  return { ...text, detail: detail || undefined };
}
