import type { TFunction } from 'i18next';
import type { UnitSystem } from '../domain/measures';
import { buildTimeline, type MenuItem } from '../domain/menu';
import type { ShoppingList } from '../domain/shoppingList';
import { formatLeadTime, type QuantityText } from '../i18n/formatQuantities';
import { formatEra } from '../i18n/formatRecipes';
import { joinDetails } from '../i18n/joinText';
import {
  formatAllergens,
  formatBatch,
  formatMenuTotals,
  formatRecipeLines,
  formatShoppingSections,
  formatStrength,
} from './documentLabels';

type Line = string | undefined;

/** Empty when `lines` has no text, so that no heading stands alone. */
function buildSection(heading: string, lines: Line[]): Line[] {
  return lines.some(Boolean) ? [heading.toUpperCase(), ...lines] : [];
}

function joinParagraphs(paragraphs: Line[][]): string {
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

function formatQuantityLine(bullet: string, { name, amount, detail }: QuantityText): string {
  return `${bullet} ${name}: ${amount}${detail ? ` (${detail})` : ''}`;
}

export function buildRecipeText(
  t: TFunction,
  { unitSystem, ...item }: MenuItem & { unitSystem: UnitSystem },
): string {
  const { recipe } = item;
  const { author, title, year } = recipe.citation;
  const ingredientLines = formatRecipeLines(t, item, unitSystem).map((line) =>
    formatQuantityLine('•', line),
  );
  const timelineLines = buildTimeline([item]).flatMap(({ leadTimeHours, steps }) =>
    steps.map(({ text, isOptional }) => {
      const heading = joinDetails(
        formatLeadTime(t, leadTimeHours),
        isOptional && t('recipes.optional'),
      );
      return `• ${heading}: ${text}`;
    }),
  );
  return joinParagraphs([
    [
      `${recipe.name} (${formatEra(t, recipe)})`,
      formatBatch(t, item, unitSystem),
      formatStrength(t, recipe, unitSystem),
      formatAllergens(t, recipe),
    ],
    buildSection(t('recipes.detail.ingredients'), ingredientLines),
    buildSection(t('lists.getAhead'), timelineLines),
    buildSection(t('recipes.detail.safety'), [recipe.safetyNote]),
    buildSection(
      t('recipes.detail.method'),
      recipe.steps.map((step, index) => `${index + 1}. ${step}`),
    ),
    buildSection(t('recipes.detail.garnish'), [recipe.garnish]),
    [
      t('documents.source', { citation: [author, title, year].filter(Boolean).join(', ') }),
      t('documents.signature'),
    ],
  ]);
}

export interface ShoppingListContent {
  /** The name of the list, or of the single recipe. */
  title: string;
  items: readonly MenuItem[];
  shoppingList: ShoppingList;
  unitSystem: UnitSystem;
}

export function buildShoppingListText(
  t: TFunction,
  { title, items, shoppingList, unitSystem }: ShoppingListContent,
): string {
  return joinParagraphs([
    [t('documents.shoppingListTitle', { title }), formatMenuTotals(t, items)],
    ...formatShoppingSections(t, shoppingList, unitSystem).map(({ heading, isOwned, rows }) =>
      buildSection(
        heading,
        rows.map((row) => formatQuantityLine(isOwned ? '✓' : '☐', row)),
      ),
    ),
  ]);
}
