import * as fc from 'fast-check';
import { ingredients } from '../../src/catalog';
import type { Recipe, RecipeLine, Unit } from '../../src/catalog/types';
import { computeEffectiveInventory, type EffectiveInventory } from '../../src/domain/inventory';

export const UNIT_SYSTEMS = ['us', 'metric'] as const;

/** A slug is an ingredient's id without its namespace, such as "jamaican-rum". */
export function getIngredientId(slug: string): string {
  return `ingredient:${slug}`;
}

export function buildLine(
  quantity: number,
  unit: Unit,
  slug: string,
  overrides: Partial<RecipeLine> = {},
): RecipeLine {
  return { ingredientId: getIngredientId(slug), quantity, unit, optional: false, ...overrides };
}

/** A recipe outside the catalog. Its lines refer to the catalog's ingredients. */
export function buildRecipe(overrides: Partial<Recipe> = {}): Recipe {
  return {
    id: 'punch:test-punch',
    name: 'Test Punch',
    eraCentury: 19,
    year: 1862,
    historyNote: 'A history.',
    servings: 10,
    temperature: 'cold',
    baseSpirits: ['rum'],
    lines: [buildLine(300, 'ml', 'rum'), buildLine(900, 'ml', 'water')],
    steps: ['Stir.'],
    version: 1,
    citation: { title: 'A Book' },
    originalFormula: [],
    adaptationNote: 'An adaptation.',
    preparationSteps: [],
    illustration: {
      vessel: 'delftBowl',
      liquidColor: 'gold',
      backdropColor: 'plum',
      backdropMotif: 'halo',
      effect: 'none',
      garnishes: [],
      leftProps: [],
      rightProps: [],
    },
    ...overrides,
  };
}

export function buildInventory(...tickedSlugs: string[]): EffectiveInventory {
  return computeEffectiveInventory(new Set(tickedSlugs.map(getIngredientId)));
}

/** Subsets of every size, from an empty cupboard to a full one. */
export const tickedIdsArbitrary = fc
  .subarray(ingredients.filter((item) => !item.isAlwaysAvailable).map(({ id }) => id))
  .map((ids) => new Set(ids));

export const inventoryArbitrary = tickedIdsArbitrary.map(computeEffectiveInventory);
