import { buildLine, buildRecipe } from '../../test/builders/catalogFixtures';
import { getDrinksPerServing, getRecipeStrength } from './strength';

/** One liter for ten, with vodka at 40% ABV. */
function buildVodkaPunch(vodkaMl: number) {
  return buildRecipe({
    lines: [buildLine(vodkaMl, 'ml', 'vodka'), buildLine(1000 - vodkaMl, 'ml', 'water')],
  });
}

describe('getRecipeStrength', () => {
  it.each([
    [0, 'alcoholFree'],
    [20, 'light'],
    [280, 'light'],
    [290, 'strong'],
  ])('classifies %d ml of vodka a liter as %s', (vodkaMl, strength) => {
    expect(getRecipeStrength(buildVodkaPunch(vodkaMl))).toBe(strength);
  });
});

describe('getDrinksPerServing', () => {
  it('counts 16 ml of alcohol as 0.9 US drinks or 1.6 units', () => {
    expect(getDrinksPerServing(buildVodkaPunch(400), 'us')).toBe(0.9);
    expect(getDrinksPerServing(buildVodkaPunch(400), 'metric')).toBe(1.6);
  });
});
