import { getIngredientId } from '../../test/builders/catalogFixtures';
import { getIngredient, ingredients, recipes } from '../catalog';
import type { Recipe } from '../catalog/types';
import { searchIngredients, searchRecipes } from './search';

function hasIngredientNamed(recipe: Recipe, pattern: RegExp) {
  return recipe.lines.some((line) => pattern.test(getIngredient(line.ingredientId).name));
}

describe('searchRecipes', () => {
  it('returns the catalog for a blank query', () => {
    expect(searchRecipes('  ')).toEqual(recipes);
  });

  it.each([
    ['GLOGG', /Glögg/],
    ['ponche navideno', /Ponche Navideño/],
    ['fish house', /Fish-House Punch/],
    ['fishhouse', /Fish-House Punch/],
    ['regent', /Regent/],
  ])('ranks the named recipe first for %j', (query, expectedName) => {
    expect(searchRecipes(query)[0]?.name).toMatch(expectedName);
  });

  it.each(["regent's", ' regents '])('treats %j as Regent’s', (query) => {
    expect(searchRecipes(query)).not.toEqual([]);
    expect(searchRecipes(query)).toEqual(searchRecipes('Regent’s'));
  });

  it.each<[string, (recipe: Recipe) => boolean]>([
    ['curacao', (recipe) => hasIngredientNamed(recipe, /Orange (curaçao|liqueur)/)],
    ['whisky', (recipe) => recipe.baseSpirits.includes('whiskey')],
    [
      'lemon rum',
      (recipe) => hasIngredientNamed(recipe, /^Lemon/) && hasIngredientNamed(recipe, /\brum$/i),
    ],
    ['lemons', (recipe) => hasIngredientNamed(recipe, /^Lemon/)],
    ['brandy', (recipe) => recipe.baseSpirits.includes('brandy')],
    ['ging', (recipe) => hasIngredientNamed(recipe, /ginger/i)],
    ['jerry thomas', (recipe) => recipe.citation.author === 'Jerry Thomas'],
    ['1862', (recipe) => recipe.year === 1862],
    ['non-alcoholic', (recipe) => recipe.baseSpirits.includes('none')],
  ])('finds every matching recipe for %j', (query, isExpected) => {
    const expectedRecipes = recipes.filter(isExpected);
    expect(expectedRecipes).not.toEqual([]);
    expect(searchRecipes(query)).toEqual(expect.arrayContaining(expectedRecipes));
  });

  it('requires every term', () => {
    const rumRecipes = searchRecipes('rum');
    const expectedRecipes = searchRecipes('lemon').filter((recipe) => rumRecipes.includes(recipe));
    expect(new Set(searchRecipes('lemon rum'))).toEqual(new Set(expectedRecipes));
  });

  it('does not take "gin" for ginger', () => {
    const ginRecipes = recipes.filter(
      (recipe) => recipe.baseSpirits.includes('gin') || hasIngredientNamed(recipe, /\bgin\b/i),
    );
    expect(new Set(searchRecipes('gin'))).toEqual(new Set(ginRecipes));
  });

  it('does not take "port" for porter or Portland', () => {
    const portRecipes = recipes.filter((recipe) => hasIngredientNamed(recipe, /\bport\b/i));
    expect(new Set(searchRecipes('port'))).toEqual(new Set(portRecipes));
  });

  it('keeps a recipe in the results at every keystroke of its name', () => {
    const lostQueries = recipes.flatMap((recipe) =>
      [...recipe.name]
        .map((_, index) => recipe.name.slice(0, index + 1))
        .filter((query) => !searchRecipes(query).includes(recipe)),
    );
    expect(lostQueries).toEqual([]);
  });

  it.each(['(', '.*', '\\', '[x-z]+', '__proto__'])('treats %j as plain text', (query) => {
    expect(searchRecipes(query)).toEqual([]);
  });
});

describe('searchIngredients', () => {
  it.each([
    ['curacao', 'orange-curacao'],
    ['jenever', 'genever'],
    ['ANEJO', 'anejo-tequila'],
    ['gin', 'gin'],
    ['lemon', 'lemon'],
  ])('ranks the ingredient first for %j', (query, slug) => {
    expect(searchIngredients(query)[0]?.id).toBe(getIngredientId(slug));
  });

  it('ranks every gin ahead of ginger', () => {
    const names = searchIngredients('gin').map(({ name }) => name);
    expect(names.slice(-2)).toEqual(['Fresh ginger', 'Ginger ale']);
  });

  it('returns everything that can be ticked for a blank query', () => {
    expect(searchIngredients('')).toEqual(ingredients.filter((item) => !item.isAlwaysAvailable));
  });
});
