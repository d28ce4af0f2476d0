import * as fc from 'fast-check';
import {
  buildInventory,
  buildLine,
  buildRecipe,
  UNIT_SYSTEMS,
} from '../../test/builders/catalogFixtures';
import { type RecipeLine, UNITS } from '../catalog/types';
import type { UnitSystem } from '../domain/measures';
import { buildShoppingList } from '../domain/shoppingList';
import {
  formatLeadTime,
  formatLineQuantity,
  formatShoppingRow,
  formatVolume,
} from './formatQuantities';
import { i18n } from '.';

const { t } = i18n;

describe('formatLineQuantity', () => {
  it.each([
    [45, 'ml', 'rum', 1, 'us', '1½ oz'],
    [1, 'oz', 'rum', 1, 'metric', '30 ml'],
    [2, 'ml', 'rum', 1, 'us', '⅜ tsp'],
    [0.1, 'ml', 'rum', 1, 'metric', '⅛ tsp'],
    [0.5, 'tsp', 'nutmeg', 1, 'metric', '½ tsp'],
    [6, 'tbsp', 'honey', 1, 'metric', '6 tbsp'],
    [1, 'cup', 'sugar', 1, 'metric', '200 g'],
    [1, 'cup', 'milk', 1, 'metric', '235 ml'],
    [0.667, 'cup', 'sugar', 1, 'us', '⅔ cup'],
    [1 / 3, 'cup', 'sugar', 3, 'us', '1 cup'],
    [1 / 4, 'cup', 'sugar', 1 / 4, 'us', '1 tbsp'],
    [1, 'cup', 'sugar', 0.41, 'us', '6½ tbsp'],
    [1, 'cup', 'milk', 0.41, 'us', '3¼ oz'],
    [1, 'cup', 'sugar', 1.5, 'us', '1½ cups'],
    [1, 'tsp', 'nutmeg', 3, 'metric', '1 tbsp'],
    [1, 'tbsp', 'honey', 1 / 3, 'us', '1 tsp'],
    [1, 'tbsp', 'honey', 8, 'us', '½ cup'],
    [1, 'tbsp', 'honey', 8, 'metric', '120 ml'],
    [3, 'dash', 'aromatic-bitters', 0.1, 'metric', '1 dash'],
    [3, 'piece', 'lemon', 0.8, 'us', '2½'],
    [3, 'piece', 'egg', 0.8, 'us', '2'],
  ] as const)(
    'shows %d %s of %s times %d in %s as %s',
    (quantity, unit, slug, factor, unitSystem, amount) => {
      expect(
        formatLineQuantity(t, buildLine(quantity, unit, slug), factor, unitSystem).amount,
      ).toBe(amount);
    },
  );

  it.each([
    [1, 'bottle', 'port', 'us', '1 bottle', '750 ml'],
    [1.5, 'bottle', 'port', 'metric', '1½ bottles', '750 ml each'],
    [0.5, 'bottle', 'port', 'us', '½ bottle', '12¾ oz of a 750 ml bottle'],
    [1.2, 'bottle', 'port', 'metric', '900 ml', 'About 1¼ bottles'],
    [2000, 'ml', 'stout', 'metric', '2000 ml', 'About 5¾ bottles of 355 ml'],
    [995, 'ml', 'water', 'metric', '995 ml', undefined],
    [1500, 'ml', 'water', 'metric', '1500 ml', '1.5 L'],
    [48, 'oz', 'water', 'us', '48 oz', '1½ qt'],
    [50, 'oz', 'water', 'us', '50 oz', 'About 1½ qt'],
    [270, 'ml', 'lemon-juice', 'metric', '270 ml', 'About 6 lemons'],
    [30, 'ml', 'lime-juice', 'us', '1 oz', 'About 1 lime'],
    [7, 'cup', 'sugar', 'us', '7 cups', 'About 3 lb'],
    [30, 'dash', 'aromatic-bitters', 'us', '30 dashes', 'About 1 oz'],
  ] as const)(
    'gives %d %s of %s in %s a second line',
    (quantity, unit, slug, unitSystem, amount, detail) => {
      expect(formatLineQuantity(t, buildLine(quantity, unit, slug), 1, unitSystem)).toMatchObject({
        amount,
        detail,
      });
    },
  );

  it.each([
    [0.5, 'Lemon'],
    [1, 'Lemon'],
    [1.5, 'Lemons'],
  ])('names %d pieces %s', (quantity, name) => {
    expect(formatLineQuantity(t, buildLine(quantity, 'piece', 'lemon'), 1, 'us').name).toBe(name);
  });

  it('shows any amount as a whole number or a fraction glyph, never 0', () => {
    const lineArbitrary = fc
      .tuple(
        fc.double({ min: 0.001, max: 2000, noNaN: true }),
        fc.constantFrom(...UNITS),
        fc.constantFrom('rum', 'sugar', 'lemon-juice', 'water'),
      )
      .map((lineArguments) => buildLine(...lineArguments));
    fc.assert(
      fc.property(
        lineArbitrary,
        fc.integer({ min: 1, max: 500 }),
        fc.constantFrom(...UNIT_SYSTEMS),
        (line, servings, unitSystem) => {
          const { amount } = formatLineQuantity(t, line, servings / 12, unitSystem);
          expect(amount).toMatch(/^([1-9]\d*[⅛¼⅓⅜½⅝⅔¾⅞]?|[⅛¼⅓⅜½⅝⅔¾⅞])( [a-z]+)?$/);
        },
      ),
      { seed: 1, numRuns: 3000 },
    );
  });
});

describe('formatVolume', () => {
  it.each([
    [120, 'us', '4 oz'],
    [2400, 'us', '2½ qt'],
    [19000, 'us', '5 gal'],
    [800, 'metric', '800 ml'],
    [2320, 'metric', '2.3 L'],
    [4000, 'metric', '4 L'],
  ] as const)('shows %d ml in %s as %s', (volumeMl, unitSystem, text) => {
    expect(formatVolume(t, volumeMl, unitSystem)).toBe(text);
  });
});

describe('formatShoppingRow', () => {
  function formatOnlyRow(lines: RecipeLine[], unitSystem: UnitSystem = 'metric') {
    const items = lines.map((line) => ({ recipe: buildRecipe({ lines: [line] }), servings: 10 }));
    const { toBuy } = buildShoppingList(items, buildInventory());
    expect(toBuy).toHaveLength(1);
    return formatShoppingRow(t, toBuy[0]!, unitSystem);
  }

  it('shows bottles over the summed volume', () => {
    expect(formatOnlyRow([buildLine(500, 'ml', 'rum'), buildLine(400, 'ml', 'rum')])).toEqual({
      name: 'Rum',
      amount: '2 bottles',
      detail: '900 ml · 2 recipes',
      notes: [],
    });
  });

  it('gives the size of a small bottle', () => {
    expect(formatOnlyRow([buildLine(24, 'oz', 'stout')], 'us')).toMatchObject({
      amount: '2 bottles',
      detail: '24 oz · 355 ml per bottle',
    });
  });

  it('offers the owned alternative to a purchase', () => {
    const lines = [buildLine(750, 'ml', 'brandy'), buildLine(750, 'ml', 'armagnac')];
    const items = [{ recipe: buildRecipe({ lines }), servings: 10 }];
    const [row] = buildShoppingList(items, buildInventory('armagnac')).toBuy;
    expect(formatShoppingRow(t, row!, 'us').notes).toEqual(['Or use more of your Armagnac']);
  });

  it('marks a garnish as optional', () => {
    expect(formatOnlyRow([buildLine(1, 'piece', 'orange', { optional: true })])).toMatchObject({
      name: 'Orange',
      detail: 'Optional',
    });
  });

  it.each([
    [[buildLine(270, 'ml', 'lemon-juice')], 'For 270 ml of lemon juice'],
    [
      [buildLine(4, 'piece', 'lemon'), buildLine(270, 'ml', 'lemon-juice')],
      'Includes enough for 270 ml of lemon juice',
    ],
    [
      [buildLine(500, 'ml', 'brandy'), buildLine(200, 'ml', 'cognac')],
      'Includes 500 ml that can be any brandy',
    ],
  ])('explains a merged row, case %#', (lines, note) => {
    expect(formatOnlyRow(lines).notes).toEqual([note]);
  });
});

describe('formatLeadTime', () => {
  it.each([
    [0.5, '30 minutes before'],
    [1, '1 hour before'],
    [1.5, '1½ hours before'],
    [24, 'The day before'],
    [48, '2 days before'],
    [54, '2 days 6 hours before'],
    [336, '2 weeks before'],
  ])('shows %d hours as %j', (hours, text) => {
    expect(formatLeadTime(t, hours)).toBe(text);
  });
});
