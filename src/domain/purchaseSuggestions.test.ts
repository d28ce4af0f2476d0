import * as fc from 'fast-check';
import {
  buildInventory,
  getIngredientId,
  tickedIdsArbitrary,
} from '../../test/builders/catalogFixtures';
import { ingredients, recipes } from '../catalog';
import { computeEffectiveInventory, getMissingIngredientIds } from './inventory';
import { suggestPurchases } from './purchaseSuggestions';

const allIds = ingredients.map(({ id }) => id);

function getSuggestions(tickedIds: Iterable<string>) {
  const advice = suggestPurchases(computeEffectiveInventory(new Set(tickedIds)), Infinity);
  return advice.kind === 'purchases' ? advice.suggestions : [];
}

function getSuggestedIdsWithout(...slugs: string[]) {
  const tickedIds = allIds.filter((id) => !slugs.map(getIngredientId).includes(id));
  return getSuggestions(tickedIds).map(({ ingredient }) => ingredient.id);
}

function getMakeableIds(tickedIds: Iterable<string>) {
  const inventory = computeEffectiveInventory(new Set(tickedIds));
  return recipes
    .filter((recipe) => getMissingIngredientIds(recipe, inventory).length === 0)
    .map(({ id }) => id);
}

describe('suggestPurchases', () => {
  it('does not suggest lemon juice to an owner of lemons', () => {
    expect(getSuggestedIdsWithout('lemon-juice', 'lime', 'lime-juice')).toEqual([
      getIngredientId('lime'),
    ]);
  });

  it('suggests plain sugar alone, not each of its forms', () => {
    expect(getSuggestedIdsWithout('sugar', 'superfine-sugar', 'simple-syrup')).toHaveLength(1);
  });

  it('falls back to the recipe with the fewest missing ingredients', () => {
    const inventory = buildInventory();
    const missingCounts = recipes.map(
      (recipe) => getMissingIngredientIds(recipe, inventory).length,
    );
    const recipe = recipes[missingCounts.indexOf(Math.min(...missingCounts))]!;
    expect(suggestPurchases(inventory)).toEqual({
      kind: 'nearestRecipe',
      recipe,
      missingIngredientIds: getMissingIngredientIds(recipe, inventory),
    });
  });

  it('suggests nothing when every recipe is makeable', () => {
    expect(suggestPurchases(computeEffectiveInventory(new Set(allIds)))).toEqual({
      kind: 'complete',
    });
  });

  it('lists exactly the recipes that each purchase unlocks', () => {
    fc.assert(
      fc.property(tickedIdsArbitrary, (tickedIds) => {
        const makeableIds = getMakeableIds(tickedIds);
        for (const { ingredient, unlockedRecipes } of getSuggestions(tickedIds)) {
          const expectedIds = getMakeableIds([...tickedIds, ingredient.id]).filter(
            (id) => !makeableIds.includes(id),
          );
          expect(unlockedRecipes.map(({ id }) => id)).toEqual(expectedIds);
        }
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  it('ranks first a purchase that no other one exceeds', () => {
    fc.assert(
      fc.property(tickedIdsArbitrary, (tickedIds) => {
        const bestCount = Math.max(
          ...allIds.map((id) => getMakeableIds([...tickedIds, id]).length),
        );
        const unlockedCount = getSuggestions(tickedIds)[0]?.unlockedRecipes.length ?? 0;
        expect(unlockedCount).toBe(bestCount - getMakeableIds(tickedIds).length);
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});
