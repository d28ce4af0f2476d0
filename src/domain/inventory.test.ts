import * as fc from 'fast-check';
import {
  buildInventory,
  buildLine,
  buildRecipe,
  getIngredientId,
  tickedIdsArbitrary,
} from '../../test/builders/catalogFixtures';
import { getIngredient, getRecipesUsingIngredient, ingredients } from '../catalog';
import {
  computeEffectiveInventory,
  type EffectiveInventory,
  getIngredientAvailability,
  getMissingIngredientIds,
  getRecipesServedByIngredient,
  isIngredientAvailable,
} from './inventory';

function getAvailability(slug: string, inventory: EffectiveInventory) {
  return getIngredientAvailability(getIngredientId(slug), inventory);
}

describe('computeEffectiveInventory', () => {
  it.each(['aged-rum', 'rum'])('covers %s by Jamaican rum', (slug) => {
    expect(getAvailability(slug, buildInventory('jamaican-rum'))).toEqual({
      isTicked: false,
      coveredByIds: [getIngredientId('jamaican-rum')],
    });
  });

  it.each(['aged-rum', 'jamaican-rum'])('does not cover %s by rum', (slug) => {
    expect(isIngredientAvailable(getIngredientId(slug), buildInventory('rum'))).toBe(false);
  });

  it('names the other rum after one of two is unticked', () => {
    expect(
      getAvailability('rum', buildInventory('white-rum', 'jamaican-rum')).coveredByIds,
    ).toHaveLength(2);
    expect(getAvailability('rum', buildInventory('white-rum')).coveredByIds).toEqual([
      getIngredientId('white-rum'),
    ]);
  });

  it('keeps the tick of rum with and without Jamaican rum', () => {
    expect(getAvailability('rum', buildInventory('rum', 'jamaican-rum')).isTicked).toBe(true);
    expect(getAvailability('rum', buildInventory('rum'))).toEqual({
      isTicked: true,
      coveredByIds: [],
    });
  });

  it("holds only water and ice when the only tick is a sibling app's", () => {
    const inventory = computeEffectiveInventory(new Set(['tiki:falernum']));
    expect([...inventory.keys()]).toEqual(['water', 'ice'].map(getIngredientId));
  });

  it('is the smallest set that holds the ticks and is closed under implies', () => {
    fc.assert(
      fc.property(tickedIdsArbitrary, (tickedIds) => {
        const inventory = computeEffectiveInventory(tickedIds);
        const impliedIds = [...inventory.keys()].flatMap((id) => getIngredient(id).implies);
        for (const { id, isAlwaysAvailable = false } of ingredients) {
          const isExpected = isAlwaysAvailable || tickedIds.has(id) || impliedIds.includes(id);
          expect(isIngredientAvailable(id, inventory)).toBe(isExpected);
        }
      }),
      { seed: 1 },
    );
  });
});

describe('getMissingIngredientIds', () => {
  it('does not let a second rum stand in for arrack', () => {
    const recipe = buildRecipe({
      lines: [buildLine(1, 'cup', 'rum'), buildLine(1, 'cup', 'batavia-arrack')],
    });
    expect(getMissingIngredientIds(recipe, buildInventory('white-rum', 'dark-rum'))).toEqual([
      getIngredientId('batavia-arrack'),
    ]);
  });

  it('ignores optional lines and water', () => {
    const lines = [buildLine(1, 'cup', 'water'), buildLine(1, 'tsp', 'nutmeg', { optional: true })];
    expect(getMissingIngredientIds(buildRecipe({ lines }), buildInventory())).toEqual([]);
  });

  it('counts an ingredient with two lines once', () => {
    const lines = [buildLine(2, 'piece', 'lemon'), buildLine(1, 'piece', 'lemon')];
    expect(getMissingIngredientIds(buildRecipe({ lines }), buildInventory())).toHaveLength(1);
  });
});

describe('getRecipesServedByIngredient', () => {
  it('adds the recipes that ask for an implied ingredient', () => {
    const expectedRecipes = ['cognac', 'brandy']
      .map(getIngredientId)
      .flatMap(getRecipesUsingIngredient);
    expect(expectedRecipes).not.toEqual([]);
    expect(new Set(getRecipesServedByIngredient(getIngredientId('cognac')))).toEqual(
      new Set(expectedRecipes),
    );
  });
});
