import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { getIngredient, recipes } from '../../src/catalog';
import { EDIT_DEBOUNCE_MS } from '../../src/sync/syncSession';
import { colorsByScheme } from '../../src/theme/colors';
import { buildTicks, BUMBO, FISH_HOUSE, GLOGG } from '../app/fixtures';
import { dragListItem, layOutList, pickOption } from '../app/nativeControls';
import { advanceClock, renderApp, restartApp } from '../app/renderApp';
import {
  createList,
  findIngredientCheckbox,
  findRecipeCard,
  getButton,
  getButtonLabels,
  getCheckbox,
  getHeading,
  getMenuRecipeNames,
  getRecipeNames,
  goBack,
  openList,
  openRecipe,
  openTab,
  pressButton,
  pressCheckbox,
  queryHeading,
  renameList,
  signIn,
  syncNow,
  toggleIngredient,
} from '../app/userActions';
import { buildRecipeList } from '../builders/records';
import { MINUTE_MS } from '../fakes/fakeClock';

describe('acceptance checks', () => {
  test('1. first run: the notice, then 64 recipes, with Lists and Journal empty', async () => {
    await renderApp({ isFirstRun: true });
    expect(getHeading('Please drink responsibly')).toBeVisible();

    await pressButton('Continue');
    await layOutList('recipe-list');
    expect(screen.getByText('64 punches')).toBeVisible();
    expect(new Set(getRecipeNames()).size).toBe(64);

    await openTab('Lists');
    expect(getHeading('No lists yet')).toBeVisible();
    await openTab('Journal');
    expect(getHeading('Your journal is empty')).toBeVisible();
  });

  test('2. empty Can Make: the message links to Inventory', async () => {
    await renderApp();
    await openTab('Can Make');
    expect(getHeading('Tick ingredients in Inventory to see what you can make')).toBeVisible();

    await pressButton('Open Inventory');

    expect(getHeading('Inventory')).toBeVisible();
  });

  test('3. ingredient check-off: the recipe is in Can Make and marked makeable', async () => {
    await renderApp();

    for (const name of ['Sugar', 'Nutmeg', 'Rum']) await toggleIngredient(name);

    await openTab('Can Make');
    expect(getHeading('Ready to make')).toBeVisible();
    expect(getButton(/^Bumbo,.*, Can make$/)).toBeVisible();
    expect(await findRecipeCard('Bumbo')).toHaveAccessibleName(/, Can make$/);
  });

  test('4. implied inventory: a covered item names its source and counts as present', async () => {
    await renderApp({ records: buildTicks('sugar', 'nutmeg') });

    await toggleIngredient('Jamaican rum');

    expect(await findIngredientCheckbox('Rum')).toBeChecked();
    expect(within(getCheckbox('Rum, Covered by Jamaican rum')).getByText('Rum')).toHaveStyle({
      color: colorsByScheme.light.textSecondary,
    });
    expect(await findRecipeCard('Bumbo')).toHaveAccessibleName(/, Can make$/);
  });

  test('5. one ingredient away: the recipe names its missing item', async () => {
    await renderApp({ records: buildTicks('sugar', 'rum') });

    await openTab('Can Make');

    expect(queryHeading('Ready to make')).not.toBeOnTheScreen();
    expect(getHeading('One ingredient away')).toBeVisible();
    expect(getButton(/^Bumbo,.*, Needs nutmeg$/)).toBeVisible();
  });

  test('6. filters: 18th century and hot show only matches, and the count agrees', async () => {
    const expectedNames = recipes
      .filter(({ eraCentury, temperature }) => eraCentury === 18 && temperature === 'hot')
      .map(({ name }) => name);
    await renderApp();

    await pressButton('Filters');
    await pressCheckbox('18th');
    await pickOption('Served', 'Hot');
    await pressButton(`Show ${expectedNames.length} recipes`);

    expect(getRecipeNames()).toEqual(expectedNames);
    expect(screen.getByText(`${expectedNames.length} punches`)).toBeVisible();
  });

  test('7. likes: two likes less one deleted leave a count of 1 and one entry', async () => {
    await renderApp();
    await openRecipe('Bumbo');
    await pressButton('Like, 0 so far');
    await pressButton('Like, 1 so far');
    await goBack();

    await openTab('Journal');
    await fireEventAsync.press(screen.getAllByRole('button', { name: /^Bumbo, Liked/ })[0]!);
    await pressButton('Delete');

    expect(getButtonLabels(/^Bumbo, Liked/)).toHaveLength(1);
    await openRecipe('Bumbo');
    expect(getButton('Like, 1 so far')).toBeVisible();
  });

  test('8. lists: the order survives a restart', async () => {
    const device = await renderApp();
    await createList('Party');
    for (const { name } of [FISH_HOUSE, BUMBO, GLOGG]) {
      await openRecipe(name);
      await pressButton('Add to a list');
      await pressCheckbox('Party');
      await pressButton('Done');
      await goBack();
    }
    await openList('Party');
    await dragListItem(2, 0);

    await restartApp(device);

    await openList('Party');
    expect(getMenuRecipeNames()).toEqual([GLOGG.name, FISH_HOUSE.name, BUMBO.name]);
  });

  test('9. offline edits: a pending flag reaches a second device after reconnecting', async () => {
    const device = await renderApp();
    await signIn(device);
    device.syncApi.failure = { kind: 'unreachable' };
    await openRecipe('Bumbo');
    await pressButton('Flag');
    await goBack();
    await advanceClock(device, EDIT_DEBOUNCE_MS);
    await openTab('Settings');
    expect(screen.getByText(/· 1 pending$/)).toBeVisible();

    device.syncApi.failure = null;
    await act(async () => device.connectivity.emitReconnect());
    expect(screen.getByText(/· 0 pending$/)).toBeVisible();

    await signIn(await renderApp({ network: device }));
    expect(await findRecipeCard('Bumbo')).toHaveAccessibleName(/, Flagged$/);
  });

  test('10. conflict: both devices show the later rename, although it synced first', async () => {
    const deviceA = await renderApp({ records: [buildRecipeList({ name: 'Party' })] });
    await signIn(deviceA);
    const deviceB = await renderApp({ network: deviceA });
    await signIn(deviceB);

    deviceA.syncApi.failure = { kind: 'unreachable' };
    await restartApp(deviceA);
    await openTab('Lists');
    await renameList('Party', 'Name from A');
    await advanceClock(deviceA, MINUTE_MS);
    await restartApp(deviceB);
    await openTab('Lists');
    await renameList('Party', 'Name from B');
    await syncNow();
    deviceA.syncApi.failure = null;

    for (const device of [deviceA, deviceB]) {
      await restartApp(device);
      await syncNow();
      await openTab('Lists');
      expect(getButtonLabels(/No recipes yet$/)).toEqual(['Name from B, No recipes yet']);
    }
  });

  test('11. sync error: a toast appears and local data is unchanged', async () => {
    const device = await renderApp({ records: [buildRecipeList()] });
    await signIn(device);
    await toggleIngredient('Nutmeg');
    const storedValues = new Map(device.storage.values);
    device.syncApi.failure = { kind: 'unreachable' };

    await syncNow();

    expect(screen.getByText('Sync failed, will retry')).toBeOnTheScreen();
    expect(device.storage.values).toEqual(storedValues);
    expect(await findIngredientCheckbox('Nutmeg')).toBeChecked();
  });

  test('12. ingredient definition: it opens from a recipe and lists its recipes', async () => {
    await renderApp();
    await openRecipe(FISH_HOUSE.name);

    await pressButton(/ Peach brandy,/);

    expect(getHeading('Peach brandy')).toBeVisible();
    expect(screen.getByText(getIngredient('ingredient:peach-brandy').definition)).toBeVisible();
    expect(getRecipeNames()).toContain(FISH_HOUSE.name);
    expect(getRecipeNames()).not.toContain(BUMBO.name);
  });
});
