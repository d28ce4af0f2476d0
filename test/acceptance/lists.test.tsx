import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import type { RecipeList } from '../../src/domain/records';
import { readStoredRecords } from '../app/fakeDevice';
import { BUMBO, FISH_HOUSE, GLOGG, SIBLING_RECIPE_ID } from '../app/fixtures';
import { dragListItem, pressSwipeAction } from '../app/nativeControls';
import { renderApp, TABLET_WINDOW } from '../app/renderApp';
import {
  createList,
  getButton,
  getButtonLabels,
  getCheckbox,
  getHeading,
  getMenuRecipeNames,
  goBack,
  openList,
  openRecipe,
  openTab,
  pressButton,
  pressCheckbox,
  renameList,
  search,
  signIn,
  typeText,
} from '../app/userActions';
import { buildRecipeList } from '../builders/records';
import { EMAIL } from '../fakes/testDevice';

const RECIPE_IDS = [FISH_HOUSE.id, BUMBO.id, GLOGG.id];

async function renderList(overrides: Partial<RecipeList> = {}) {
  const device = await renderApp({
    records: [buildRecipeList({ name: 'Party', recipeIds: RECIPE_IDS, ...overrides })],
  });
  await openTab('Lists');
  return device;
}

async function removeFromList(recipeName: string) {
  await pressButton(`Options for ${recipeName}`);
  await pressButton('Remove from list');
}

describe('list names', () => {
  test('are trimmed and may repeat', async () => {
    await renderApp();
    await createList('  Party ');
    await createList('Party');
    expect(getButtonLabels('Party, No recipes yet')).toHaveLength(2);
  });

  test('60 emoji are accepted and synced', async () => {
    const name = '🍹'.repeat(60);
    const device = await renderApp();
    await createList(name);

    await signIn(device);

    expect(device.server.getRecords(EMAIL)).toMatchObject([{ name }]);
  });

  test.each([
    ['spaces', '   ', 'Give the list a name.'],
    ['61 letters', 'a'.repeat(61), 'Keep the name to 60 characters or fewer.'],
  ])('%s are refused with a reason', async (_case, name, reason) => {
    const device = await renderApp();
    await createList(name);

    expect(screen.getByRole('alert', { name: reason })).toBeOnTheScreen();
    expect(readStoredRecords(device)).toEqual([]);
  });
});

describe('Lists', () => {
  test('the swipe action renames a list', async () => {
    await renderList();
    await pressSwipeAction('Rename');
    await typeText('List name', 'Winter menu');
    await pressButton('Save');

    expect(getButton('Winter menu, 3 recipes')).toBeVisible();
  });

  test('the swipe action deletes a list after a confirmation', async () => {
    await renderList();
    await pressSwipeAction('Delete');
    expect(getHeading('Delete “Party”?')).toBeOnTheScreen();

    await pressButton('Delete');

    expect(getHeading('No lists yet')).toBeVisible();
  });

  test('canceling the confirmation keeps the list', async () => {
    await renderList();
    await pressSwipeAction('Delete');
    await pressButton('Cancel');
    expect(getButton('Party, 3 recipes')).toBeVisible();
  });
});

describe('the list picker', () => {
  test('creates a list that holds the recipe at the scale on screen', async () => {
    await renderApp();
    await openRecipe('Bumbo');
    await pressButton('Increase servings');
    await pressButton('Add to a list');
    await pressButton('New list');
    await typeText('List name', 'Party');
    await pressButton('Create');
    await pressButton('Done');
    await goBack();

    await openList('Party');

    expect(getButton('Serves 11, Bumbo')).toBeVisible();
  });

  test('keeps a typed list name when a rotation changes the layout', async () => {
    const device = await renderApp();
    await openRecipe('Bumbo');
    await pressButton('Add to a list');
    await pressButton('New list');
    await typeText('List name', 'Party');

    await act(async () => Dimensions.set({ window: TABLET_WINDOW, screen: TABLET_WINDOW }));
    await pressButton('Create');

    expect(readStoredRecords(device)).toMatchObject([{ name: 'Party' }]);
  });

  test('removes a recipe that the list holds, and never adds it twice', async () => {
    const device = await renderList();
    await openRecipe('Bumbo');
    await pressButton('Add to a list');
    expect(getCheckbox('Party')).toBeChecked();

    await pressCheckbox('Party');

    expect(readStoredRecords(device)).toMatchObject([{ recipeIds: [FISH_HOUSE.id, GLOGG.id] }]);
  });
});

describe('List Detail', () => {
  test('adds a recipe found by search', async () => {
    await renderList({ recipeIds: [] });
    await openList('Party');
    await pressButton('Add recipes');
    await search('glogg');
    await pressCheckbox('Glögg');
    await pressButton('Done');

    expect(getMenuRecipeNames()).toEqual(['Glögg']);
  });

  test('reorders through the menu, without a drag', async () => {
    await renderList();
    await openList('Party');
    await pressButton(`Options for ${FISH_HOUSE.name}`);
    await pressButton('Move down');

    expect(getMenuRecipeNames()).toEqual([BUMBO.name, FISH_HOUSE.name, GLOGG.name]);
  });

  test('Undo restores a removed recipe to its position and servings', async () => {
    await renderList({ servingsByRecipeId: { [BUMBO.id]: 35 } });
    await openList('Party');
    await removeFromList('Bumbo');
    expect(getMenuRecipeNames()).toEqual([FISH_HOUSE.name, GLOGG.name]);

    await pressButton('Undo');

    expect(getButtonLabels(/^Serves \d+, /)[1]).toBe('Serves 35, Bumbo');
  });

  test('stores the servings of a recipe, and totals them', async () => {
    const device = await renderList({ recipeIds: [FISH_HOUSE.id, BUMBO.id] });
    await openList('Party');
    await pressButton('Serves 10, Bumbo');
    await typeText('Servings', '36');
    await pressButton('Make 36 servings');

    expect(screen.getByText(/2 recipes · 60 servings/)).toBeVisible();
    expect(readStoredRecords(device)).toMatchObject([{ servingsByRecipeId: { [BUMBO.id]: 36 } }]);
  });

  test('opens a recipe at the list’s servings', async () => {
    await renderList({ servingsByRecipeId: { [BUMBO.id]: 35 } });
    await openList('Party');
    await pressButton('Bumbo');
    expect(getButton('Serves 35')).toBeVisible();
  });

  test('shows what to prepare ahead', async () => {
    await renderList({ recipeIds: [FISH_HOUSE.id] });
    await openList('Party');

    expect(screen.getByText('The day before')).toBeVisible();
    expect(screen.getByText('Freeze a large block of ice.')).toBeVisible();
  });

  test('says so when a sync deletes the open list', async () => {
    const list = buildRecipeList({ name: 'Party' });
    const device = await renderApp({ records: [list] });
    await signIn(device);
    await openList('Party');

    device.server.putRecord(EMAIL, { ...list, deleted: true, updatedAt: '2027-01-04T12:00:01Z' });
    await act(async () => device.connectivity.emitForeground());

    await pressButton('Back to Lists');
    expect(getHeading('No lists yet')).toBeVisible();
  });
});

describe('a list with a sibling app’s recipe', () => {
  const recipeIds = [FISH_HOUSE.id, SIBLING_RECIPE_ID, BUMBO.id];

  test('counts only the known recipes', async () => {
    await renderList({ recipeIds });
    expect(getButton('Party, 2 recipes')).toBeVisible();
  });

  test.each([
    ['a reorder', () => dragListItem(1, 0), [BUMBO.id, FISH_HOUSE.id, SIBLING_RECIPE_ID]],
    ['a removal', () => removeFromList('Bumbo'), [FISH_HOUSE.id, SIBLING_RECIPE_ID]],
    ['a rename', () => renameList('Party', 'Winter menu'), recipeIds],
  ])('keeps the hidden id through %s', async (_case, editList, expectedIds) => {
    const device = await renderList({ recipeIds });
    await openList('Party');

    await editList();

    expect(readStoredRecords(device)).toMatchObject([{ recipeIds: expectedIds }]);
  });

  test('mentions the hidden recipe before it is deleted', async () => {
    await renderList({ recipeIds });
    await pressButton('Options for Party');
    await pressButton('Delete list');
    expect(screen.getByText(/also holds 1 recipe that Jorum doesn’t show/)).toBeOnTheScreen();
  });

  test('is hidden when it holds no known recipe', async () => {
    await renderList({ recipeIds: [SIBLING_RECIPE_ID] });
    expect(getHeading('No lists yet')).toBeVisible();
  });
});
