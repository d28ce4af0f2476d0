import type { TFunction } from 'i18next';
import { buildTimeline, type MenuItem, type TimelineGroup } from '../domain/menu';
import { formatLeadTime, type QuantityText } from '../i18n/formatQuantities';
import { joinDetails } from '../i18n/joinText';
import type { DocumentAssets } from '../services/documentAssets';
import type { SharedPdf } from '../services/sharing';
import {
  formatBatch,
  formatMenuTotals,
  formatRecipeLines,
  formatShoppingSections,
} from './documentLabels';
import { html, type Markup } from './markup';
import { printColors, renderDocument, renderIllustration, renderStrength } from './pdfLayout';
import type { ShoppingListContent } from './sharedText';

export interface PrepSheetContent extends ShoppingListContent {
  assets: DocumentAssets;
}

const RULE = `0.5pt solid ${printColors.borderStrong}`;

const STYLES = `
  header { padding-bottom: 10pt; border-bottom: 2pt solid ${printColors.primary}; }
  h1 { font-size: 26pt; margin: 3pt 0; }
  h2 { font-size: 15pt; padding: 16pt 0 6pt; }
  h3 { font-size: 17pt; }
  .checkbox { width: 17pt; }
  .checkbox i {
    display: block; width: 10pt; height: 10pt; margin-top: 2pt;
    border: 1pt solid ${printColors.textSecondary}; border-radius: 3pt;
  }
  .row td { padding: 4pt 0; }
  .row { border-top: ${RULE}; }
  .continued { border-top: none; }
  .lead-time { width: 96pt; color: ${printColors.warningForeground}; }
  .row .display { font-size: 10.5pt; line-height: 14pt; }
  .column { width: 48%; }
  /* Not in Fredoka, which has no glyphs for thirds and eighths. */
  .purchase, .amount { font-weight: 700; }
  .purchase { width: 30%; text-align: right; }
  .recipe { padding-top: 20pt; }
  .recipe-heading { margin-bottom: 9pt; }
  .recipe-heading td { vertical-align: middle; }
  .picture { width: 90pt; padding-right: 12pt; }
  .picture img { border-radius: 8pt; }
  .lines { width: 43%; padding-right: 18pt; }
  .lines .row td { padding: 3pt 0; }
  .amount { width: 62pt; }
  .method { font-size: 9.5pt; }
  .method li { margin: 0 0 5pt 15pt; padding-left: 2pt; }
  .method li::marker { color: ${printColors.primaryForeground}; font-weight: 700; }
  .method p { margin-bottom: 6pt; }
  .safety { padding: 5pt 8pt; border: 1pt solid ${printColors.dangerForeground}; border-radius: 7pt; }
`;

const CHECKBOX_CELL = html`<td class="checkbox"><i></i></td>`;

/** WebKit ignores `break-after: avoid`, so the heading shares an unbreakable box with a row. */
function renderSection(heading: string, rows: Markup[]): Markup | false {
  return (
    rows.length > 0 &&
    html`<div class="unbroken">
        <h2>${heading}</h2>
        ${rows[0]}
      </div>
      ${rows.slice(1).map((row) => html`<div class="unbroken">${row}</div>`)}`
  );
}

function renderTimelineGroup(t: TFunction, { leadTimeHours, steps }: TimelineGroup): Markup {
  const rows = steps.map(({ text, isOptional, recipes }, index) => {
    const recipeNames = recipes.map((recipe) => recipe.name).join(', ');
    return html`<table class="${index === 0 ? 'row' : 'row continued'}">
      <tr>
        <td class="lead-time display">${index === 0 && formatLeadTime(t, leadTimeHours)}</td>
        ${CHECKBOX_CELL}
        <td>
          ${text}
          <p class="secondary">${joinDetails(isOptional && t('recipes.optional'), recipeNames)}</p>
        </td>
      </tr>
    </table>`;
  });
  return html`${rows}`;
}

function renderNameCell({ name, detail }: QuantityText): Markup {
  return html`<td>
    ${name}
    <p class="secondary">${detail}</p>
  </td>`;
}

function renderPurchase(row: QuantityText | undefined): Markup | undefined {
  return (
    row &&
    html`<table class="row">
      <tr>
        ${CHECKBOX_CELL}${renderNameCell(row)}
        <td class="purchase">${row.amount}</td>
      </tr>
    </table>`
  );
}

/** Two purchases a line. CSS columns are not used, because WebKit does not paginate them. */
function renderPurchasePairs(rows: readonly QuantityText[]): Markup[] {
  return Array.from(
    { length: Math.ceil(rows.length / 2) },
    (_, index) =>
      html`<table>
        <tr>
          <td class="column">${renderPurchase(rows[2 * index])}</td>
          <td></td>
          <td class="column">${renderPurchase(rows[2 * index + 1])}</td>
        </tr>
      </table>`,
  );
}

function renderMethod(t: TFunction, { recipe }: MenuItem): Markup {
  const { safetyNote, steps, garnish } = recipe;
  return html`${safetyNote && html`<p class="safety"><span class="caution">${t('recipes.detail.safety')}:</span> ${safetyNote}</p>`}
    <ol>
      ${steps.map((step) => html`<li>${step}</li>`)}
    </ol>
    ${garnish && html`<p><strong>${t('recipes.detail.garnish')}:</strong> ${garnish}</p>`}`;
}

function renderRecipe(
  t: TFunction,
  item: MenuItem,
  { unitSystem, assets }: PrepSheetContent,
): Markup {
  const { recipe } = item;
  const lines = formatRecipeLines(t, item, unitSystem).map(
    (line) =>
      html`<tr class="row">
        <td class="amount">${line.amount}</td>
        ${renderNameCell(line)}
      </tr>`,
  );
  return html`<div class="recipe unbroken">
    <table class="recipe-heading">
      <tr>
        <td class="picture">${renderIllustration(assets, recipe.id)}</td>
        <td>
          <h3>${recipe.name}</h3>
          <p class="metadata">${formatBatch(t, item, unitSystem)}</p>
          ${renderStrength(t, recipe, unitSystem)}
        </td>
      </tr>
    </table>
    <table>
      <tr>
        <td class="lines">
          <table>
            ${lines}
          </table>
        </td>
        <td class="method">${renderMethod(t, item)}</td>
      </tr>
    </table>
  </div>`;
}

/** The bar's sheet: what to start early, what to buy, and each recipe at its servings. */
export function buildPrepSheetPdf(t: TFunction, content: PrepSheetContent): SharedPdf {
  const { title, items, shoppingList, unitSystem, assets } = content;
  const timelineGroups = buildTimeline(items).map((group) => renderTimelineGroup(t, group));
  const body = html`<header>
      <p class="label display">${t('documents.prepSheet.label')}</p>
      <h1 dir="auto">${title}</h1>
      <p class="metadata">${formatMenuTotals(t, items)}</p>
    </header>
    ${renderSection(t('lists.getAhead'), timelineGroups)}
    ${formatShoppingSections(t, shoppingList, unitSystem).map(({ heading, rows }) =>
      renderSection(heading, renderPurchasePairs(rows)),
    )}
    ${items.map((item) => renderRecipe(t, item, content))}`;
  return {
    html: renderDocument({ title, styles: STYLES, body, assets }),
    fileName: t('documents.prepSheet.fileName', { title }),
  };
}
