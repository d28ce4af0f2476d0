import type { TFunction } from 'i18next';
import type { Recipe } from '../catalog/types';
import type { UnitSystem } from '../domain/measures';
import type { DocumentAssets } from '../services/documentAssets';
import { PDF_MARGIN_PT } from '../services/sharing';
import { colorsByScheme } from '../theme/colors';
import { formatAllergens, formatStrength } from './documentLabels';
import { html, type Markup } from './markup';

export const printColors = colorsByScheme.light;

// The layouts use blocks, floats and tables, which WebKit paginates more reliably than flexbox
// or grid. The page is white, and no text depends on a background being printed.
function buildBaseStyles(headingFontUri: string): string {
  return `
    @font-face {
      font-family: Fredoka;
      font-weight: 600;
      src: url(${headingFontUri});
      /* expo-print does not wait for fonts, and text must never be printed invisible. */
      font-display: swap;
    }
    /* iOS gets its margins from expo-print's option. Only iOS supports the tested property. */
    @supports not (-webkit-touch-callout: none) {
      @page { margin: ${PDF_MARGIN_PT}pt; }
    }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    html {
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
      -webkit-text-size-adjust: none;
    }
    body {
      color: ${printColors.text};
      font: 10pt/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
      overflow-wrap: break-word;
    }
    h1, h2, h3, .display {
      font-family: Fredoka, -apple-system, Roboto, sans-serif;
      font-weight: 600;
      line-height: 1.15;
    }
    table { width: 100%; border-collapse: collapse; table-layout: fixed; }
    td { vertical-align: top; }
    img { display: block; width: 100%; }
    .unbroken { break-inside: avoid; }
    .label {
      color: ${printColors.primaryForeground};
      font-size: 10pt;
      letter-spacing: 0.2em;
      text-transform: uppercase;
    }
    .metadata {
      color: ${printColors.warningForeground};
      font: 8.5pt/1.4 Menlo, 'Roboto Mono', monospace;
    }
    .secondary { color: ${printColors.textSecondary}; font-size: 8.5pt; }
    .caution { color: ${printColors.dangerForeground}; font-weight: 600; }
  `;
}

export function renderIllustration(assets: DocumentAssets, recipeId: string): Markup {
  return html`<img src="${assets.illustrationUrisByRecipeId[recipeId]}" alt="" />`;
}

export function renderStrength(t: TFunction, recipe: Recipe, unitSystem: UnitSystem): Markup {
  const allergens = formatAllergens(t, recipe);
  return html`<p class="secondary">
    ${formatStrength(t, recipe, unitSystem)}
    ${allergens && html`· <span class="caution">${allergens}</span>`}
  </p>`;
}

/** `styles` is inserted unescaped, and must hold no user text. */
export function renderDocument(content: {
  title: string;
  styles: string;
  body: Markup;
  assets: DocumentAssets;
}): string {
  const { title, styles, body, assets } = content;
  const styleElement = {
    source: `<style>${buildBaseStyles(assets.headingFontUri)}${styles}</style>`,
  };
  return html`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}
