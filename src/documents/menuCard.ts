import type { TFunction } from 'i18next';
import { getIngredient, getInlineIngredientName } from '../catalog';
import type { Recipe } from '../catalog/types';
import type { UnitSystem } from '../domain/measures';
import type { MenuItem } from '../domain/menu';
import { compareByCategory } from '../domain/recipeSorting';
import { formatEra } from '../i18n/formatRecipes';
import { joinDetails } from '../i18n/joinText';
import type { DocumentAssets } from '../services/documentAssets';
import type { SharedPdf } from '../services/sharing';
import { html, type Markup } from './markup';
import { printColors, renderDocument, renderIllustration, renderStrength } from './pdfLayout';

export interface MenuCardContent {
  title: string;
  items: readonly MenuItem[];
  unitSystem: UnitSystem;
  assets: DocumentAssets;
}

/** The form in which an ingredient is bought, which is of no interest to a guest. */
const PACKAGING_SUFFIX = / (bags|berries|pieces|pods|slices|sprigs|sticks)$/;
const MAX_LARGE_TITLE_LENGTH = 28;

const STYLES = `
  header {
    margin-bottom: 12pt; padding: 20pt 20pt 16pt; text-align: center;
    background: ${printColors.background}; border: 0.5pt solid ${printColors.border}; border-radius: 20pt;
  }
  h1 { font-size: 32pt; margin-top: 5pt; text-wrap: balance; }
  h1.long { font-size: 20pt; }
  .ornament { margin-top: 8pt; line-height: 7pt; }
  .ornament i { display: inline-block; margin: 0 2pt; border: 3.5pt solid; border-radius: 50%; }
  .punch { padding: 8pt 0; }
  .punch td { vertical-align: middle; }
  .punch img { border-radius: 12pt; }
  .description { padding-left: 18pt; }
  .ingredients { margin: 4pt 0; }
  footer { margin-top: 14pt; text-align: center; }

  .single table, .single tbody, .single tr, .single td { display: block; }
  .single .picture { width: 76%; margin: 4pt auto 18pt; }
  .single img { border-radius: 22pt; }
  .single .description { padding: 0 11%; text-align: center; }
  .single h2 { font-size: 28pt; margin-bottom: 4pt; }
  .single .ingredients { margin: 12pt 0; font-size: 13pt; }
  .history { margin-bottom: 12pt; font-style: italic; color: ${printColors.textSecondary}; }

  .large .punch { padding: 12pt 0; }
  .large .picture { width: 41%; }
  .large h2 { font-size: 21pt; }
  .large .ingredients { margin: 7pt 0; font-size: 11.5pt; }

  .medium .picture { width: 32%; }
  .medium h2 { font-size: 18pt; }

  .small .punch { padding: 5pt 0; }
  .small .picture { width: 21%; }
  .small h2 { font-size: 15pt; }
  .small .ingredients { margin: 2pt 0; font-size: 9.5pt; }
`;

/** The largest layout in which the menu fits on one page. A menu of seven or more has several. */
function selectLayout(recipeCount: number): string {
  if (recipeCount === 1) return 'single';
  if (recipeCount <= 3) return 'large';
  return recipeCount === 4 ? 'medium' : 'small';
}

/** Spirits and wines lead, as on a bar's menu. */
function formatIngredientLine(recipe: Recipe): string {
  const ingredients = recipe.lines
    .filter((line) => !line.optional)
    .map((line) => getIngredient(line.ingredientId))
    .filter((ingredient) => !ingredient.isAlwaysAvailable);
  return [...new Set(ingredients)]
    .sort(compareByCategory)
    .map((ingredient, index) =>
      index === 0 ? ingredient.name : getInlineIngredientName(ingredient),
    )
    .map((name) => name.replace(PACKAGING_SUFFIX, ''))
    .join(', ');
}

function renderPunch(t: TFunction, recipe: Recipe, content: MenuCardContent): Markup {
  const temperature = t(`documents.temperature.${recipe.temperature}`);
  return html`<div class="punch unbroken">
    <table>
      <tr>
        <td class="picture">${renderIllustration(content.assets, recipe.id)}</td>
        <td class="description">
          <h2>${recipe.name}</h2>
          <p class="metadata">${joinDetails(formatEra(t, recipe), temperature)}</p>
          <p class="ingredients">${formatIngredientLine(recipe)}</p>
          ${content.items.length === 1 && html`<p class="history">${recipe.historyNote}</p>`}
          ${renderStrength(t, recipe, content.unitSystem)}
        </td>
      </tr>
    </table>
  </div>`;
}

/** The guests' menu: what each punch is, with no amounts. */
export function buildMenuCardPdf(t: TFunction, content: MenuCardContent): SharedPdf {
  const { title, items, assets } = content;
  const { primary, warning, success, danger } = printColors;
  const dots = [primary, warning, success, danger].map(
    (color) => html`<i style="color: ${color}"></i>`,
  );
  const punches = items.map(({ recipe }) => renderPunch(t, recipe, content));
  const body = html`<header>
      <p class="label display">${t('documents.menuCard.label')}</p>
      <h1 dir="auto" class="${title.length > MAX_LARGE_TITLE_LENGTH && 'long'}">${title}</h1>
      <p class="ornament">${dots}</p>
    </header>
    <main class="${selectLayout(items.length)}">
      ${punches.slice(0, -1)}
      <div class="unbroken">
        ${punches.slice(-1)}
        <footer class="secondary">
          ${t('documents.strengthNote')} ${t('documents.moderation')}
        </footer>
      </div>
    </main>`;
  return {
    html: renderDocument({ title, styles: STYLES, body, assets }),
    fileName: t('documents.menuCard.fileName', { title }),
  };
}
