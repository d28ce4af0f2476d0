import type { TFunction } from 'i18next';
import { getInlineIngredientName, getRecipeAllergens } from '../catalog';
import type { Recipe } from '../catalog/types';
import type { UnitSystem } from '../domain/measures';
import { getTotalServings, type MenuItem } from '../domain/menu';
import { getScaledVolumeMl, getScaleFactor } from '../domain/scaling';
import type { ShoppingList } from '../domain/shoppingList';
import {
  findOptionalAlcohol,
  getDrinksPerServing,
  getRecipeStrength,
  getRoundedAbvPercent,
} from '../domain/strength';
import { formatShoppingRow, formatVolume, type QuantityText } from '../i18n/formatQuantities';
import { formatRecipeLine } from '../i18n/formatRecipes';
import { joinDetails } from '../i18n/joinText';

export function formatStrength(t: TFunction, recipe: Recipe, unitSystem: UnitSystem): string {
  if (getRecipeStrength(recipe) === 'alcoholFree') {
    const alcohol = findOptionalAlcohol(recipe);
    return alcohol
      ? t('documents.alcoholFreeWithout', { ingredient: getInlineIngredientName(alcohol) })
      : t('recipes.strengths.alcoholFree');
  }
  return joinDetails(
    t('documents.abv', { percent: getRoundedAbvPercent(recipe) }),
    t(`documents.drinks.${unitSystem}`, { count: getDrinksPerServing(recipe, unitSystem) }),
  );
}

/** Undefined for a recipe without allergens. */
export function formatAllergens(t: TFunction, recipe: Recipe): string | undefined {
  const names = getRecipeAllergens(recipe).map((allergen) =>
    t(`recipes.allergens.${allergen}`).toLowerCase(),
  );
  return names.length > 0 ? t('documents.contains', { allergens: names.join(', ') }) : undefined;
}

export function formatBatch(
  t: TFunction,
  { recipe, servings }: MenuItem,
  unitSystem: UnitSystem,
): string {
  return joinDetails(
    t('recipes.serves', { count: servings }),
    formatVolume(t, getScaledVolumeMl(recipe, servings), unitSystem),
    t(`documents.temperature.${recipe.temperature}`),
  );
}

export function formatMenuTotals(t: TFunction, items: readonly MenuItem[]): string {
  return joinDetails(
    t('lists.recipeCount', { count: items.length }),
    t('lists.servingCount', { count: getTotalServings(items) }),
  );
}

export function formatRecipeLines(
  t: TFunction,
  { recipe, servings }: MenuItem,
  unitSystem: UnitSystem,
): QuantityText[] {
  const scaleFactor = getScaleFactor(recipe, servings);
  return recipe.lines.map((line) => formatRecipeLine(t, line, scaleFactor, unitSystem));
}

/** The sections that have rows, each row with its notes folded into `detail`. */
export function formatShoppingSections(
  t: TFunction,
  shoppingList: ShoppingList,
  unitSystem: UnitSystem,
): { heading: string; isOwned: boolean; rows: QuantityText[] }[] {
  return (['toBuy', 'owned'] as const)
    .filter((section) => shoppingList[section].length > 0)
    .map((section) => ({
      heading: t(`lists.shopping.${section}`),
      isOwned: section === 'owned',
      rows: shoppingList[section].map((row) => {
        const { name, amount, detail, notes } = formatShoppingRow(t, row, unitSystem);
        return { name, amount, detail: joinDetails(detail, ...notes) };
      }),
    }));
}
