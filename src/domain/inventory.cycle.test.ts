import { computeEffectiveInventory, getImpliedIngredientIds } from './inventory';

jest.mock('../catalog/ingredients.json', () => [
  { id: 'a', implies: ['b'] },
  { id: 'b', implies: ['c'] },
  { id: 'c', implies: ['a'] },
]);

describe('a cycle in implies', () => {
  it('ends without including the ingredient itself', () => {
    expect(getImpliedIngredientIds('a')).toEqual(['b', 'c']);
  });

  it('does not let a ticked ingredient cover itself, so that it can be unticked', () => {
    expect(computeEffectiveInventory(new Set(['a'])).get('a')).toEqual({
      isTicked: true,
      coveredByIds: [],
    });
  });
});
