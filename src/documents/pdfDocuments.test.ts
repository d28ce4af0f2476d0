import { buildInventory, buildLine, buildRecipe } from '../../test/builders/catalogFixtures';
import { buildDocumentAssets } from '../../test/fakes/fakeDocumentAssets';
import { recipes } from '../catalog';
import type { Recipe } from '../catalog/types';
import { buildShoppingList } from '../domain/shoppingList';
import { i18n } from '../i18n';
import { buildMenuCardPdf } from './menuCard';
import { buildPrepSheetPdf } from './prepSheet';

const milkPunch = buildRecipe({
  lines: [
    buildLine(300, 'ml', 'jamaican-rum'),
    buildLine(2, 'piece', 'green-tea'),
    buildLine(400, 'ml', 'milk'),
    buildLine(500, 'ml', 'water'),
  ],
  preparationSteps: [{ text: 'Strain the curds.', leadTimeHours: 3, optional: false }],
  safetyNote: 'Mind the hot milk.',
});

function buildContent(menuRecipes: readonly Recipe[], title = 'Party') {
  const items = menuRecipes.map((recipe) => ({ recipe, servings: 30 }));
  return {
    title,
    items,
    shoppingList: buildShoppingList(items, buildInventory()),
    unitSystem: 'metric' as const,
    assets: buildDocumentAssets(menuRecipes.map(({ id }) => id)),
  };
}

describe.each([
  ['menu card', buildMenuCardPdf],
  ['prep sheet', buildPrepSheetPdf],
])('the %s', (_, buildPdf) => {
  it('prints a list named <b>& as typed', () => {
    const { html } = buildPdf(i18n.t, buildContent([milkPunch], '<b>&'));
    expect(html).toMatch(/<h1[^>]*>\s*&#60;b&#62;&#38;\s*<\/h1>/);
    expect(html).not.toContain('<b>');
  });

  it('names the file after the list', () => {
    expect(buildPdf(i18n.t, buildContent([milkPunch])).fileName).toMatch(/^Party - .+\.pdf$/);
  });

  it('names the allergens', () => {
    expect(buildPdf(i18n.t, buildContent([milkPunch])).html).toContain('Contains milk');
  });

  it('embeds the image of every recipe in order, and leaves no value unresolved', () => {
    const content = buildContent(recipes);
    const { html } = buildPdf(i18n.t, content);
    const imageUris = [...html.matchAll(/src="([^"]*)"/g)].map((match) => match[1]);
    expect(imageUris).toEqual(Object.values(content.assets.illustrationUrisByRecipeId));
    expect(html).not.toMatch(/undefined|NaN|\[object|\{\{|(documents|quantities)\.\w/);
  });
});

describe('buildMenuCardPdf', () => {
  it('does not call a punch with an optional spirit simply alcohol-free', () => {
    const lines = [buildLine(1, 'cup', 'water'), buildLine(1, 'oz', 'rum', { optional: true })];
    const { html } = buildMenuCardPdf(i18n.t, buildContent([buildRecipe({ lines })]));
    expect(html).toContain('Alcohol-free if made without the rum');
  });

  it('lists the ingredients without water or packaging', () => {
    expect(buildMenuCardPdf(i18n.t, buildContent([milkPunch])).html).toContain(
      '>Jamaican rum, green tea, milk<',
    );
  });
});

describe('buildPrepSheetPdf', () => {
  it.each([
    '3 hours before',
    'Strain the curds.',
    '2 bottles',
    '900 ml',
    'Mind the hot milk.',
    'Stir.',
  ])('holds %j', (text) => {
    expect(buildPrepSheetPdf(i18n.t, buildContent([milkPunch])).html).toContain(text);
  });
});
