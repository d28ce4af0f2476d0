import {
  findIngredient,
  findRecipe,
  getIngredient,
  getInlineIngredientName,
  getLeadTimeHours,
  getRecipe,
  getRecipeAllergens,
  getRecipesUsingIngredient,
} from '.';

describe('lookup by id', () => {
  it('finds a recipe and an ingredient', () => {
    expect(findRecipe('punch:glogg')?.name).toBe('Glögg');
    expect(findIngredient('ingredient:cognac')?.name).toBe('Cognac');
  });

  it.each(['tiki:zombie', 'constructor', ''])('finds nothing for %j', (id) => {
    expect(findRecipe(id)).toBeUndefined();
    expect(findIngredient(id)).toBeUndefined();
  });

  it('names the unknown id in the error', () => {
    expect(() => getRecipe('tiki:zombie')).toThrow('Unknown recipe id: tiki:zombie');
    expect(() => getIngredient('tiki:falernum')).toThrow('Unknown ingredient id: tiki:falernum');
  });
});

describe('getRecipesUsingIngredient', () => {
  it('returns the recipes with a line for the ingredient, in catalog order', () => {
    expect(getRecipesUsingIngredient('ingredient:peach-brandy').map(({ id }) => id)).toEqual([
      'punch:fish-house-punch',
      'punch:st-cecilia-society-punch',
    ]);
  });

  it('does not follow implies links', () => {
    expect(getRecipesUsingIngredient('ingredient:armagnac')).toEqual([]);
  });
});

describe('getRecipeAllergens', () => {
  it.each([
    ['punch:ruby-punch', []],
    ['punch:cambridge-milk-punch', ['egg', 'milk', 'nuts']],
    ['punch:clyde-common-eggnog', ['egg', 'milk']],
    ['punch:franklins-milk-punch', ['milk']],
  ])('lists each allergen of %s once', (id, expectedAllergens) => {
    expect(getRecipeAllergens(getRecipe(id))).toEqual(expectedAllergens);
  });

  it('includes the allergens of optional lines', () => {
    expect(getRecipeAllergens(getRecipe('punch:siam-arrack-punch'))).toEqual(['gluten']);
  });
});

describe('getLeadTimeHours', () => {
  it('returns the longest required lead time', () => {
    expect(getLeadTimeHours(getRecipe('punch:regents-punch'))).toBe(3.5);
  });

  it('returns 0 when every preparation step is optional', () => {
    expect(getLeadTimeHours(getRecipe('punch:fish-house-punch'))).toBe(0);
  });
});

describe('getInlineIngredientName', () => {
  it.each([
    ['ingredient:lemon-juice', 'lemon juice'],
    ['ingredient:batavia-arrack', 'Batavia arrack'],
    ['ingredient:yellow-chartreuse', 'yellow Chartreuse'],
  ])('writes %s as %j', (id, expectedName) => {
    expect(getInlineIngredientName(getIngredient(id))).toBe(expectedName);
  });
});
