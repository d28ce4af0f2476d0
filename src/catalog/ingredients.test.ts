import { countSentences, getImpliedIds } from '../../test/catalogQueries';
import { ingredientSchema } from './schema';
import { getIngredient, ingredients, recipes } from '.';

const allLines = recipes.flatMap((recipe) => recipe.lines);
const usedIds = new Set(allLines.map((line) => line.ingredientId));

describe.each(ingredients)('$id', (ingredient) => {
  const units = allLines
    .filter((line) => line.ingredientId === ingredient.id)
    .map((line) => line.unit);

  it('matches the schema', () => {
    expect(ingredientSchema.safeParse(ingredient).error).toBeUndefined();
  });

  it('has a definition of two or three sentences', () => {
    expect([2, 3]).toContain(countSentences(ingredient.definition));
  });

  it('is used by a recipe or implies an ingredient that is', () => {
    const coveredIds = [ingredient.id, ...getImpliedIds(ingredient.id)];
    expect(coveredIds.filter((id) => usedIds.has(id))).not.toEqual([]);
  });

  it('is measured in pieces exactly when it has a singular name', () => {
    const isCounted = ingredient.singularName !== undefined;
    expect(units.filter((unit) => (unit === 'piece') !== isCounted)).toEqual([]);
  });

  it('is never measured in a fluid unit when it is dry', () => {
    const fluidUnits = units.filter((unit) => ['ml', 'oz', 'dash', 'bottle'].includes(unit));
    expect(ingredient.gramsPerCup ? fluidUnits : []).toEqual([]);
  });

  it('declares the allergens of everything that it implies', () => {
    const impliedAllergens = getImpliedIds(ingredient.id).flatMap(
      (id) => getIngredient(id).allergens,
    );
    expect(ingredient.allergens).toEqual(expect.arrayContaining(impliedAllergens));
  });
});

describe('ingredient catalog', () => {
  it.each(['id', 'name'] as const)('has no duplicate %s', (field) => {
    expect(new Set(ingredients.map((ingredient) => ingredient[field])).size).toBe(
      ingredients.length,
    );
  });

  it('marks only water and ice as always available', () => {
    const alwaysAvailable = ingredients.filter((ingredient) => ingredient.isAlwaysAvailable);
    expect(alwaysAvailable.map(({ id }) => id)).toEqual(['ingredient:water', 'ingredient:ice']);
  });

  it('gives every spirit and wine an ABV', () => {
    const missingAbv = ingredients.filter(
      ({ category, abvPercent }) => ['spirits', 'wines'].includes(category) && !abvPercent,
    );
    expect(missingAbv).toEqual([]);
  });

  it.each([
    ['ingredient:jamaican-rum', ['ingredient:aged-rum', 'ingredient:rum']],
    ['ingredient:rum', []],
    ['ingredient:lemon', ['ingredient:lemon-juice']],
    ['ingredient:lemon-juice', []],
    ['ingredient:sugar', ['ingredient:simple-syrup']],
  ])('links %s to the general or derived ingredients %j', (id, expectedIds) => {
    expect(getImpliedIds(id)).toEqual(expectedIds);
  });

  it('makes at least eight punches from ten common purchases', () => {
    const purchasedIds = 'rum brandy gin red-wine sparkling-wine lemon lime orange sugar nutmeg'
      .split(' ')
      .map((slug) => `ingredient:${slug}`);
    const coveredIds = new Set([...purchasedIds, ...purchasedIds.flatMap(getImpliedIds)]);

    const makeableRecipes = recipes.filter((recipe) =>
      recipe.lines.every(
        ({ ingredientId, optional }) =>
          optional || coveredIds.has(ingredientId) || getIngredient(ingredientId).isAlwaysAvailable,
      ),
    );

    expect(makeableRecipes.length).toBeGreaterThanOrEqual(8);
  });
});
