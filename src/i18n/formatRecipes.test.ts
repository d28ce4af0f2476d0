import { buildRecipe, getIngredientId } from '../../test/builders/catalogFixtures';
import {
  formatBaseSpirits,
  formatCoveredBy,
  formatEra,
  formatRecipeSummary,
} from './formatRecipes';
import { i18n } from '.';

const { t } = i18n;

test.each([
  [['jamaican-rum'], 'Covered by Jamaican rum'],
  [['white-rum', 'jamaican-rum'], 'Covered by white rum and Jamaican rum'],
  [['white-rum', 'dark-rum', 'aged-rum'], 'Covered by white rum and 2 more'],
])('formatCoveredBy of %j is "%s"', (slugs, expected) => {
  expect(formatCoveredBy(t, slugs.map(getIngredientId))).toBe(expected);
});

test('formatEra omits an unknown year', () => {
  expect(formatEra(t, buildRecipe({ eraCentury: 21, year: undefined }))).toBe('21st century');
});

test('formatRecipeSummary has the century, the year and the servings', () => {
  expect(formatRecipeSummary(t, buildRecipe())).toBe('19th c. · 1862 · serves 10');
});

test('formatBaseSpirits capitalizes only the first name', () => {
  expect(formatBaseSpirits(t, buildRecipe({ baseSpirits: ['brandy', 'rum'] }))).toBe('Brandy, rum');
});

test.each([
  [1862, '1862 · serves 10'],
  [undefined, '19th c. · serves 10'],
])('the short summary with the year %s is "%s"', (year, expected) => {
  expect(formatRecipeSummary(t, buildRecipe({ year }), true)).toBe(expected);
});
