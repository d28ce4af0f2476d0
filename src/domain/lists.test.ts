import { BUMBO, SIBLING_RECIPE_ID } from '../../test/app/fixtures';
import { buildRecipeList } from '../../test/builders/records';
import {
  insertRecipe,
  isListVisible,
  moveRecipe,
  parseListName,
  removeRecipe,
  toggleRecipe,
} from './lists';

describe('parseListName', () => {
  test.each([
    ['surrounding spaces', '\u00A0 Party\t', 'Party'],
    ['line breaks', 'Winter \r\n menu', 'Winter menu'],
    ['a NUL', 'Par\0ty', 'Party'],
    ['60 emoji', '🍹'.repeat(60), '🍹'.repeat(60)],
    ['60 decomposed letters', 'e\u0301'.repeat(60), '\u00E9'.repeat(60)],
  ])('accepts %s', (_case, text, name) => {
    expect(parseListName(text)).toEqual({ isValid: true, name });
  });

  test.each([
    ['', 'blank'],
    [' \n\0 ', 'blank'],
    ['a'.repeat(61), 'tooLong'],
  ])('refuses %j as %s', (text, cause) => {
    expect(parseListName(text)).toEqual({ isValid: false, cause });
  });
});

test.each([
  [[], true],
  [[SIBLING_RECIPE_ID, BUMBO.id], true],
  [[SIBLING_RECIPE_ID], false],
])('isListVisible with %j is %s', (recipeIds, expected) => {
  expect(isListVisible(buildRecipeList({ recipeIds }))).toBe(expected);
});

describe('edits', () => {
  const list = buildRecipeList({ recipeIds: ['a', 'b', 'c'], servingsByRecipeId: { a: 5, b: 6 } });

  test('insertRecipe leaves a present recipe at its index', () => {
    expect(insertRecipe(list, 'c', 0).recipeIds).toEqual(['a', 'b', 'c']);
  });

  test('removeRecipe also removes the servings', () => {
    expect(removeRecipe(list, 'a')).toEqual({
      ...list,
      recipeIds: ['b', 'c'],
      servingsByRecipeId: { b: 6 },
    });
  });

  test.each([
    ['a', 'c', 'bca'],
    ['c', 'a', 'cab'],
    ['b', 'b', 'abc'],
    ['absent', 'a', 'abc'],
    ['a', 'absent', 'abc'],
  ])('moveRecipe of %s to %s gives %s', (recipeId, targetId, expectedOrder) => {
    expect(moveRecipe(list, recipeId, targetId)).toEqual({
      ...list,
      recipeIds: [...expectedOrder],
    });
  });

  test('toggleRecipe appends with servings, and a second call reverts it', () => {
    const extendedList = toggleRecipe(list, 'd', 35);

    expect(extendedList.recipeIds.at(-1)).toBe('d');
    expect(extendedList.servingsByRecipeId).toEqual({ a: 5, b: 6, d: 35 });
    expect(toggleRecipe(extendedList, 'd')).toEqual(list);
  });
});
