import { getRecipe, recipes } from '../catalog';
import type { RecipeLine, Unit } from '../catalog/types';
import { computeRecipeBalance, ML_ALCOHOL_PER_US_DRINK } from './recipeBalance';

function buildLine(quantity: number, unit: Unit, slug: string, overrides?: Partial<RecipeLine>) {
  return { ingredientId: `ingredient:${slug}`, quantity, unit, optional: false, ...overrides };
}

function computeBalanceOfLines(...lines: RecipeLine[]) {
  return computeRecipeBalance({ ...getRecipe('punch:ruby-punch'), servings: 10, lines });
}

describe('computeRecipeBalance', () => {
  const water = buildLine(1000, 'ml', 'water');

  it('dilutes the alcohol and divides it among the servings', () => {
    expect(
      computeBalanceOfLines(buildLine(1, 'bottle', 'rum'), buildLine(1250, 'ml', 'water')),
    ).toEqual({
      volumeMl: 2000,
      servingVolumeMl: 200,
      abvPercent: 15,
      alcoholMlPerServing: 30,
      sugarGramsPer100Ml: 0,
      acidPercent: 0,
    });
  });

  it('adds 0.62 ml for each gram of dissolved sugar', () => {
    const balance = computeBalanceOfLines(water, buildLine(1, 'cup', 'sugar'));
    expect(balance.volumeMl).toBeCloseTo(1124, 0);
    expect(balance.sugarGramsPer100Ml).toBeCloseTo(17.8, 1);
  });

  it('counts whole fruit as its juice', () => {
    expect(computeBalanceOfLines(water, buildLine(2, 'piece', 'lemon'))).toEqual(
      computeBalanceOfLines(water, buildLine(90, 'ml', 'lemon-juice')),
    );
  });

  it('applies yieldFraction to volume and acid', () => {
    const balance = computeBalanceOfLines(
      buildLine(955, 'ml', 'water'),
      buildLine(4, 'piece', 'lemon', { yieldFraction: 0.25 }),
    );
    expect(balance.volumeMl).toBe(1000);
    expect(balance.acidPercent).toBeCloseTo(0.27);
  });

  it.each([
    ['ice', buildLine(4, 'cup', 'ice')],
    ['a dry spice', buildLine(1, 'tsp', 'nutmeg')],
    ['a counted spice', buildLine(6, 'piece', 'cloves')],
    ['an optional line', buildLine(6, 'oz', 'rum', { optional: true })],
    ['fruit used for its peel', buildLine(2, 'piece', 'lemon', { yieldFraction: 0 })],
  ])('ignores %s', (_description, line) => {
    expect(computeBalanceOfLines(water, line)).toEqual(computeBalanceOfLines(water));
  });
});

describe.each(recipes)('balance of $id', (recipe) => {
  const balance = computeRecipeBalance(recipe);

  it('gives a serving of 90 to 150 ml', () => {
    expect(balance.servingVolumeMl).toBeGreaterThanOrEqual(90);
    expect(balance.servingVolumeMl).toBeLessThanOrEqual(150);
  });

  it('holds at most 1.5 US drinks in a serving', () => {
    expect(balance.alcoholMlPerServing / ML_ALCOHOL_PER_US_DRINK).toBeLessThanOrEqual(1.5);
  });

  it('has the base spirit "none" exactly when it has no alcohol', () => {
    expect(recipe.baseSpirits.includes('none')).toBe(balance.abvPercent === 0);
  });

  it('explains each value outside the usual range in its adaptation note', () => {
    const rangeChecks = [
      { isOutOfRange: balance.abvPercent < 8, explanation: /\blight\b|alcohol-free/ },
      { isOutOfRange: balance.abvPercent > 18, explanation: /\bstrong\b/ },
      { isOutOfRange: balance.sugarGramsPer100Ml < 5, explanation: /\bdry\b/ },
      { isOutOfRange: balance.sugarGramsPer100Ml > 14, explanation: /\bsweet\b/ },
      { isOutOfRange: balance.acidPercent < 0.2, explanation: /\b(no|little) acid\b/ },
      { isOutOfRange: balance.acidPercent > 1, explanation: /\btart\b/ },
    ];
    const unexplainedChecks = rangeChecks.filter(
      ({ isOutOfRange, explanation }) => isOutOfRange && !explanation.test(recipe.adaptationNote),
    );
    expect(unexplainedChecks).toEqual([]);
  });
});
