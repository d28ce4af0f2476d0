import * as fc from 'fast-check';
import {
  buildInventory,
  buildLine,
  buildRecipe,
  inventoryArbitrary,
} from '../../test/builders/catalogFixtures';
import { recipes } from '../catalog';
import { ALLERGENS, BASE_SPIRITS, CENTURIES, type Recipe, TEMPERATURES } from '../catalog/types';
import {
  countActiveFilters,
  DEFAULT_RECIPE_FILTERS,
  filterRecipes,
  type RecipeFilters,
} from './recipeFilters';
import { STRENGTHS } from './strength';

const rumPunch = buildRecipe({
  id: 'rum',
  preparationSteps: [{ text: 'Freeze.', leadTimeHours: 24, optional: true }],
});
const milkPunch = buildRecipe({
  id: 'milk',
  eraCentury: 18,
  servings: 20,
  temperature: 'hot',
  baseSpirits: ['brandy', 'arrack'],
  lines: [buildLine(1, 'cup', 'brandy'), buildLine(1, 'cup', 'milk')],
  preparationSteps: [{ text: 'Strain.', leadTimeHours: 2, optional: false }],
});
const context = {
  inventory: buildInventory('jamaican-rum'),
  flaggedRecipeIds: new Set(['rum']),
  favoriteRecipeIds: new Set(['milk']),
  madeRecipeIds: new Set(['rum']),
};

function buildFilters(overrides: Partial<RecipeFilters>) {
  return { ...DEFAULT_RECIPE_FILTERS, ...overrides };
}

describe('filterRecipes', () => {
  it.each<[Partial<RecipeFilters>, Recipe[]]>([
    [{}, [rumPunch, milkPunch]],
    [{ centuries: [17, 18] }, [milkPunch]],
    [{ baseSpirits: ['arrack', 'gin'] }, [milkPunch]],
    [{ minServings: 20 }, [milkPunch]],
    [{ maxServings: 10 }, [rumPunch]],
    [{ temperature: 'hot' }, [milkPunch]],
    [{ maxMissingCount: 0 }, [rumPunch]],
    [{ maxMissingCount: 1 }, [rumPunch]],
    [{ maxMissingCount: 2 }, [rumPunch, milkPunch]],
    [{ flaggedOnly: true }, [rumPunch]],
    [{ favoriteOnly: true }, [milkPunch]],
    [{ makeableOnly: true }, [rumPunch]],
    [{ notYetMadeOnly: true }, [milkPunch]],
    [{ strengths: ['alcoholFree', 'strong'] }, [milkPunch]],
    [{ avoidedAllergens: ['egg', 'milk'] }, [rumPunch]],
    [{ readyWithinHourOnly: true }, [rumPunch]],
  ])('applies %j', (overrides, expectedRecipes) => {
    expect(filterRecipes([rumPunch, milkPunch], buildFilters(overrides), context)).toEqual(
      expectedRecipes,
    );
  });

  it('returns the intersection of the results of the single criteria', () => {
    const overridesArbitrary = fc.record(
      {
        centuries: fc.subarray([...CENTURIES]),
        baseSpirits: fc.subarray([...BASE_SPIRITS]),
        minServings: fc.integer({ min: 1, max: 15 }),
        maxServings: fc.integer({ min: 10, max: 40 }),
        temperature: fc.constantFrom(null, ...TEMPERATURES),
        maxMissingCount: fc.integer({ min: 0, max: 3 }),
        makeableOnly: fc.boolean(),
        strengths: fc.subarray([...STRENGTHS]),
        avoidedAllergens: fc.subarray([...ALLERGENS]),
        readyWithinHourOnly: fc.boolean(),
      },
      { requiredKeys: [] },
    );
    fc.assert(
      fc.property(overridesArbitrary, inventoryArbitrary, (overrides, inventory) => {
        const applyFilters = (filters: Partial<RecipeFilters>) =>
          filterRecipes(recipes, buildFilters(filters), { ...context, inventory }).map(
            ({ id }) => id,
          );
        const singleResults = Object.entries(overrides).map(([key, value]) =>
          applyFilters({ [key]: value }),
        );
        const expectedIds = recipes
          .map(({ id }) => id)
          .filter((id) => singleResults.every((ids) => ids.includes(id)));
        expect(applyFilters(overrides)).toEqual(expectedIds);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('countActiveFilters', () => {
  it.each<[Partial<RecipeFilters>, number]>([
    [{}, 0],
    [{ centuries: [17, 18], temperature: 'hot' }, 2],
    [{ minServings: 4, maxServings: 20 }, 1],
    [{ maxMissingCount: 0 }, 1],
  ])('counts %j as %d', (overrides, expectedCount) => {
    expect(countActiveFilters(buildFilters(overrides))).toBe(expectedCount);
  });
});
