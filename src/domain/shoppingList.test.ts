import * as fc from 'fast-check';
import {
  buildInventory,
  buildLine,
  buildRecipe,
  inventoryArbitrary,
  UNIT_SYSTEMS,
} from '../../test/builders/catalogFixtures';
import { getIngredient, recipes } from '../catalog';
import type { Ingredient, RecipeLine } from '../catalog/types';
import type { Amount } from './amounts';
import { coversIngredient, type EffectiveInventory } from './inventory';
import { ML_PER_UNIT, type UnitSystem, type VolumeUnit } from './measures';
import type { MenuItem } from './menu';
import { MAX_SERVINGS } from './recordSchema';
import { getPurchaseAmounts } from './shoppingAmounts';
import { buildShoppingList, type ShoppingRow } from './shoppingList';

/** Each line is a recipe of its own. */
function summarizeList(lines: RecipeLine[], ...tickedSlugs: string[]) {
  const items = lines.map((line) => ({ recipe: buildRecipe({ lines: [line] }), servings: 10 }));
  const { toBuy, owned } = buildShoppingList(items, buildInventory(...tickedSlugs));
  const summarizeRow = (row: ShoppingRow) => {
    const amounts = getPurchaseAmounts(row, 'metric').map(({ value, unit }) => `${value} ${unit}`);
    return `${row.ingredient.name}: ${amounts.join(' + ')}${row.isOptional ? ', optional' : ''}`;
  };
  return { toBuy: toBuy.map(summarizeRow), owned: owned.map(summarizeRow) };
}

describe('buildShoppingList', () => {
  const lemonLines = [buildLine(4, 'piece', 'lemon'), buildLine(270, 'ml', 'lemon-juice')];
  const rumLines = [buildLine(500, 'ml', 'rum'), buildLine(400, 'ml', 'jamaican-rum')];
  const sugarLines = [buildLine(1, 'cup', 'sugar'), buildLine(200, 'ml', 'simple-syrup')];

  it('sums one rum across recipes, in bottles', () => {
    expect(summarizeList([buildLine(500, 'ml', 'rum'), buildLine(400, 'ml', 'rum')]).toBuy).toEqual(
      ['Rum: 2 bottle'],
    );
  });

  it('does not buy a second bottle for two exact halves', () => {
    const half = buildLine(0.5, 'bottle', 'rum');
    expect(summarizeList([half, half]).toBuy).toEqual(['Rum: 1 bottle']);
  });

  it('buys juice as fruit', () => {
    expect(summarizeList(lemonLines)).toEqual({ toBuy: ['Lemons: 10 piece'], owned: [] });
  });

  it('never lists lemon juice for an owner of lemons', () => {
    expect(summarizeList(lemonLines, 'lemon')).toEqual({ toBuy: [], owned: ['Lemons: 10 piece'] });
  });

  it('buys only the whole lemons for an owner of lemon juice', () => {
    expect(summarizeList(lemonLines, 'lemon-juice')).toEqual({
      toBuy: ['Lemons: 4 piece'],
      owned: ['Lemon juice: 270 ml'],
    });
  });

  it('takes a general rum from the rest of a specific bottle', () => {
    const lines = [buildLine(350, 'ml', 'rum'), buildLine(400, 'ml', 'jamaican-rum')];
    expect(summarizeList(lines).toBuy).toEqual(['Jamaican rum: 1 bottle']);
  });

  it('buys a general rum that the rest of the specific bottle cannot supply', () => {
    expect(summarizeList(rumLines).toBuy).toEqual(['Jamaican rum: 1 bottle', 'Rum: 1 bottle']);
  });

  it('still buys that general rum after the specific one is ticked', () => {
    expect(summarizeList(rumLines, 'jamaican-rum')).toEqual({
      toBuy: ['Rum: 1 bottle'],
      owned: ['Jamaican rum: 1 bottle'],
    });
  });

  it('lists the general rum under the owned rum that covers it', () => {
    expect(summarizeList(rumLines, 'white-rum')).toEqual({
      toBuy: ['Jamaican rum: 1 bottle'],
      owned: ['White rum: 1 bottle'],
    });
  });

  it('does not merge a required rum into an optional one', () => {
    const lines = [
      buildLine(500, 'ml', 'rum'),
      buildLine(30, 'ml', 'dark-rum', { optional: true }),
    ];
    expect(summarizeList(lines).toBuy).toEqual(['Rum: 1 bottle', 'Dark rum: 1 bottle, optional']);
  });

  it('buys simple syrup as its weight of sugar', () => {
    expect(summarizeList(sugarLines).toBuy).toEqual(['Sugar: 325 g']);
  });

  it('makes simple syrup from an owned kind of sugar', () => {
    expect(summarizeList(sugarLines, 'superfine-sugar').owned).toEqual(['Superfine sugar: 325 g']);
  });

  it('counts a garnish in a required row', () => {
    const lines = [
      buildLine(4, 'piece', 'lemon'),
      buildLine(1, 'piece', 'lemon', { optional: true }),
    ];
    expect(summarizeList(lines).toBuy).toEqual(['Lemons: 5 piece']);
  });

  it('buys as many eggs as the rounded recipes show', () => {
    const line = buildLine(1.5, 'piece', 'egg');
    expect(summarizeList([line, line]).toBuy).toEqual(['Eggs: 4 piece']);
  });

  it('buys a large volume in liters, rounded up', () => {
    expect(summarizeList([buildLine(2310, 'ml', 'whole-milk')]).toBuy).toEqual([
      'Whole milk: 2.4 l',
    ]);
  });

  it('buys a large weight in kilograms, rounded up', () => {
    expect(summarizeList([buildLine(5.1, 'cup', 'sugar')]).toBuy).toEqual(['Sugar: 1.1 kg']);
  });

  it('leaves out water and ice', () => {
    expect(summarizeList([buildLine(1, 'cup', 'water'), buildLine(1, 'cup', 'ice')])).toEqual({
      toBuy: [],
      owned: [],
    });
  });
});

const GRAMS_PER_UNIT: Record<string, number> = { g: 1, kg: 1000, lb: 453.6 };
const ML_PER_SHOP_UNIT: Record<string, number> = { l: 1000, qt: 32 * 29.57, gal: 128 * 29.57 };

/** A common measure of an ingredient and what it covers: grams of sugar, milliliters or pieces. */
function measureAmount(ingredient: Ingredient, { value, unit }: Amount, bottleVolumeMl: number) {
  const { gramsPerCup, volumeMlPerPiece = 1, sugarGramsPer100Ml = 0 } = ingredient;
  if (GRAMS_PER_UNIT[unit]) return value * GRAMS_PER_UNIT[unit];
  if (unit === 'piece') return value * volumeMlPerPiece;
  const volumeMl =
    value *
    (unit === 'bottle'
      ? bottleVolumeMl
      : (ML_PER_SHOP_UNIT[unit] ?? ML_PER_UNIT[unit as VolumeUnit]));
  if (ingredient.id === 'ingredient:simple-syrup') return (volumeMl * sugarGramsPer100Ml) / 100;
  return gramsPerCup ? (volumeMl / ML_PER_UNIT.cup) * gramsPerCup : volumeMl;
}

/** Draws every line from the listed amounts, and returns the ids of those left short. */
function findShortages(items: MenuItem[], inventory: EffectiveInventory, unitSystem: UnitSystem) {
  const { toBuy, owned } = buildShoppingList(items, inventory);
  const stocks = [...toBuy, ...owned].map((row) => ({
    id: row.ingredient.id,
    servedIds: [row, ...row.includedTotals]
      .map(({ ingredient }) => ingredient.id)
      .slice(row.isUsedDirectly ? 0 : 1),
    remainder: getPurchaseAmounts(row, unitSystem)
      .map((amount) => measureAmount(row.ingredient, amount, row.ingredient.bottleVolumeMl!))
      .reduce((sum, value) => sum + value),
  }));
  return items.flatMap(({ recipe, servings }) =>
    recipe.lines.flatMap(({ ingredientId, quantity, unit }) => {
      const ingredient = getIngredient(ingredientId);
      if (ingredient.isAlwaysAvailable) return [];
      const stock = stocks.find(({ servedIds }) => servedIds.includes(ingredientId));
      if (!stock || !coversIngredient(stock.id, ingredientId)) return ingredientId;
      const value = (quantity * servings) / recipe.servings;
      stock.remainder -= measureAmount(ingredient, { value, unit }, ML_PER_UNIT.bottle);
      return stock.remainder >= -1e-5 ? [] : ingredientId;
    }),
  );
}

describe.each(UNIT_SYSTEMS)('the shopping list in %s never buys too little', (unitSystem) => {
  it('for every recipe at every scale', () => {
    const inventory = buildInventory();
    const shortages = recipes.flatMap((recipe) =>
      Array.from({ length: MAX_SERVINGS }, (_, index) =>
        findShortages([{ recipe, servings: index + 1 }], inventory, unitSystem),
      ).flat(),
    );
    expect(shortages).toEqual([]);
  });

  it('for any menu and inventory', () => {
    const itemArbitrary = fc.record({
      recipe: fc.constantFrom(...recipes),
      servings: fc.integer({ min: 1, max: MAX_SERVINGS }),
    });
    fc.assert(
      fc.property(fc.array(itemArbitrary), inventoryArbitrary, (items, inventory) => {
        expect(findShortages(items, inventory, unitSystem)).toEqual([]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
