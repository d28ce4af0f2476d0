import { buildInventory, buildLine, buildRecipe } from '../../test/builders/catalogFixtures';
import { type RecipeSortOrder, sortRecipes } from './recipeSorting';

const unsortedRecipes = Object.freeze([
  buildRecipe({ name: 'Fog', eraCentury: 20, year: 1901 }),
  buildRecipe({ name: 'Élan', year: undefined, lines: [buildLine(1, 'cup', 'gin')] }),
  buildRecipe({ name: 'Zest', year: 1899, lines: [buildLine(1, 'cup', 'milk')] }),
]);

describe('sortRecipes', () => {
  it.each<[RecipeSortOrder, string[]]>([
    ['year', ['Zest', 'Élan', 'Fog']],
    ['name', ['Élan', 'Fog', 'Zest']],
    ['strength', ['Zest', 'Fog', 'Élan']],
    ['fewestMissing', ['Fog', 'Zest', 'Élan']],
  ])('sorts by %s', (order, expectedNames) => {
    const sortedRecipes = sortRecipes(unsortedRecipes, order, buildInventory('rum'));
    expect(sortedRecipes.map(({ name }) => name)).toEqual(expectedNames);
  });
});
