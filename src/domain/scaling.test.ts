import { buildLine, buildRecipe } from '../../test/builders/catalogFixtures';
import { computeRecipeBalance } from './recipeBalance';
import {
  getScaledVolumeMl,
  getScaleFactor,
  parseServings,
  parseServingsForBowl,
  parseServingsForGuests,
} from './scaling';

// 2 L at 15% ABV, in 16 servings of 125 ml.
const recipe = buildRecipe({
  servings: 16,
  lines: [buildLine(750, 'ml', 'vodka'), buildLine(1250, 'ml', 'water')],
});

function buildResult(outcome: number | string) {
  return typeof outcome === 'number'
    ? { isValid: true, servings: outcome }
    : { isValid: false, cause: outcome };
}

describe('scaling', () => {
  it('doubles 2 L at 15% to 4 L at 15%', () => {
    const lines = recipe.lines.map((line) => ({
      ...line,
      quantity: line.quantity * getScaleFactor(recipe, 32),
    }));
    expect(getScaledVolumeMl(recipe, 32)).toBe(4000);
    expect(computeRecipeBalance({ ...recipe, lines })).toMatchObject({
      volumeMl: 4000,
      abvPercent: 15,
    });
  });

  it.each([
    ['1', 1],
    ['500', 500],
    ['0', 'tooFew'],
    ['501', 'tooMany'],
    ['9'.repeat(400), 'tooMany'],
    ['2,5', 'notWhole'],
    ['', 'notANumber'],
  ])('parses servings, case %#', (text, outcome) => {
    expect(parseServings(text)).toEqual(buildResult(outcome));
  });

  it.each([
    ['35', '2', 70],
    ['35', '1,5', 53],
    ['50', '1.1', 55],
    ['0', '2', 'tooFew'],
    ['300', '2', 'tooMany'],
    ['3.5', '2', 'notWhole'],
    ['35', '', 'notANumber'],
  ])('turns %j guests with %j cups each into %j', (guests, cupsEach, outcome) => {
    expect(parseServingsForGuests(guests, cupsEach)).toEqual(buildResult(outcome));
  });

  it.each([
    ['5', 'metric', 32],
    ['4,5', 'metric', 28],
    ['5', 'us', 30],
    ['0.1', 'metric', 'tooFew'],
    ['100', 'us', 'tooMany'],
    ['big', 'us', 'notANumber'],
  ] as const)('fills four fifths of a bowl of %j (%s) with %j', (size, unitSystem, outcome) => {
    expect(parseServingsForBowl(recipe, size, unitSystem)).toEqual(buildResult(outcome));
  });
});
