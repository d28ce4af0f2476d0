import { screen } from '@testing-library/react-native';
import {
  createFakeDevice,
  type DeviceOptions,
  type FakeDevice,
  getStorageKey,
  readStoredRecords,
} from '../app/fakeDevice';
import { buildEntry, buildTicks, BUMBO, GLOGG, SIBLING_RECIPE_ID } from '../app/fixtures';
import { dragListItem } from '../app/nativeControls';
import { renderApp, restartApp } from '../app/renderApp';
import {
  deleteEntry,
  createList,
  findIngredientCheckbox,
  findRecipeCard,
  getButton,
  getButtonLabels,
  getCheckbox,
  getHeading,
  getMenuRecipeNames,
  openList,
  openRecipe,
  openTab,
  pressButton,
  pressCheckbox,
  queryButton,
  queryHeading,
  signIn,
  toggleIngredient,
  typeText,
} from '../app/userActions';
import { buildInventoryItem, buildRecipeList, buildRecipeMark } from '../builders/records';
import { EMAIL } from '../fakes/testDevice';
import { matchLabel } from '../matchLabel';

const SAVE_FAILURE_TEXT = /^Couldn’t save that/;

describe('a restart', () => {
  test('keeps ticks, marks, lists and entries', async () => {
    const device = await renderApp();
    await toggleIngredient('Nutmeg');
    await createList('Party');
    await openRecipe('Bumbo');
    for (const name of ['Flag', 'Add to favorites', 'Like, 0 so far']) await pressButton(name);

    await restartApp(device);

    expect(await findIngredientCheckbox('Nutmeg')).toBeChecked();
    expect(await findRecipeCard('Bumbo')).toHaveAccessibleName(/, Favorite, Flagged$/);
    await openTab('Lists');
    expect(getButton(matchLabel('Party'))).toBeVisible();
    await openTab('Journal');
    expect(getButton(/^Bumbo, Liked/)).toBeVisible();
  });

  test('does not repeat the moderation notice', async () => {
    const device = await renderApp({ isFirstRun: true });
    await pressButton('Continue');
    await restartApp(device);
    expect(getHeading('Recipes')).toBeVisible();
  });
});

describe('a failed read', () => {
  test('is shown, writes nothing, and can be retried', async () => {
    const device = createFakeDevice({ records: buildTicks('nutmeg') });
    const storedValues = new Map(device.storage.values);
    device.storage.shouldFailReads = true;
    await restartApp(device);
    expect(getHeading('Couldn’t open your data')).toBeVisible();
    expect(device.storage.values).toEqual(storedValues);

    device.storage.shouldFailReads = false;
    await pressButton('Try again');

    expect(await findIngredientCheckbox('Nutmeg')).toBeChecked();
  });
});

describe('a full disk', () => {
  async function renderWithFullDisk(options?: DeviceOptions) {
    const device = await renderApp(options);
    device.storage.shouldFailWrites = true;
    return device;
  }

  test('reverts a tick and says so', async () => {
    await renderWithFullDisk();
    await toggleIngredient('Nutmeg');

    expect(screen.getByText(SAVE_FAILURE_TEXT)).toBeOnTheScreen();
    expect(getCheckbox('Nutmeg')).not.toBeChecked();
  });

  test('keeps a typed comment until it can be saved', async () => {
    const device = await renderWithFullDisk();
    await openRecipe('Bumbo');
    await pressButton('Add a comment');
    await typeText('Comment', 'More nutmeg');
    await pressButton('Save');
    expect(screen.getByText(SAVE_FAILURE_TEXT)).toBeOnTheScreen();

    device.storage.shouldFailWrites = false;
    await pressButton('Save');

    expect(readStoredRecords(device)).toMatchObject([{ text: 'More nutmeg' }]);
  });

  test('keeps a typed list name until it can be saved', async () => {
    const device = await renderWithFullDisk();
    await createList('Party');
    expect(screen.getByRole('alert', { name: SAVE_FAILURE_TEXT })).toBeOnTheScreen();

    device.storage.shouldFailWrites = false;
    await pressButton('Create');

    expect(readStoredRecords(device)).toMatchObject([{ name: 'Party' }]);
  });

  test('keeps an entry whose deletion failed, and offers no Undo', async () => {
    await renderWithFullDisk({ records: [buildEntry({ text: 'Too sweet' })] });
    await openTab('Journal');
    await deleteEntry(/Too sweet$/);
    await pressButton('Back');

    expect(getButton(/Too sweet$/)).toBeVisible();
    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });

  test('reverts a reorder', async () => {
    const recipeIds = [BUMBO.id, GLOGG.id];
    await renderWithFullDisk({ records: [buildRecipeList({ name: 'Party', recipeIds })] });
    await openList('Party');

    await dragListItem(1, 0);

    expect(getMenuRecipeNames()).toEqual([BUMBO.name, GLOGG.name]);
  });

  test('does not block the first run', async () => {
    await renderWithFullDisk({ isFirstRun: true });
    await pressButton('Continue');
    expect(getHeading('Recipes')).toBeVisible();
  });
});

describe('one corrupt record', () => {
  const CORRUPT_TEXT = '{"version":1,"record":{"na';
  const WARNING = '1 saved item couldn’t be read';
  const damagedList = buildRecipeList({ name: 'Damaged' });
  const records = [damagedList, buildRecipeList({ name: 'Intact' })];

  async function restartWithCorruptRecord(device: FakeDevice) {
    device.storage.values.set(getStorageKey(damagedList), CORRUPT_TEXT);
    await restartApp(device);
  }

  test('is reported and kept, and the other records load', async () => {
    const device = createFakeDevice({ records });
    await restartWithCorruptRecord(device);
    expect(screen.getByText(WARNING)).toBeOnTheScreen();

    await openTab('Lists');
    expect(getButtonLabels(/No recipes yet$/)).toEqual(['Intact, No recipes yet']);
    await openTab('Settings');
    expect(getHeading(WARNING)).toBeVisible();
    expect(device.storage.values.get(getStorageKey(damagedList))).toBe(CORRUPT_TEXT);
  });

  test('is restored by a sync, which ends the warning in Settings', async () => {
    const device = await renderApp({ records });
    await signIn(device);

    await restartWithCorruptRecord(device);

    await openTab('Lists');
    expect(getButton(matchLabel('Damaged'))).toBeVisible();
    await openTab('Settings');
    expect(queryHeading(WARNING)).not.toBeOnTheScreen();
  });
});

describe('records of unknown recipes and ingredients', () => {
  const records = [
    buildInventoryItem({ ingredientId: 'cocktail:campari' }),
    buildRecipeMark({ recipeId: SIBLING_RECIPE_ID, flagged: true }),
    buildRecipeList({ recipeIds: [SIBLING_RECIPE_ID] }),
    buildEntry({ recipeId: SIBLING_RECIPE_ID, kind: 'made' }),
  ];

  test('are hidden on every tab', async () => {
    await renderApp({ records });

    await pressCheckbox('Flagged');
    expect(getHeading('No punches match')).toBeVisible();
    await openTab('Can Make');
    expect(getHeading(/^Tick ingredients in Inventory/)).toBeVisible();
    await openTab('Inventory');
    expect(screen.getByText('0 ticked · 0 covered')).toBeVisible();
    await openTab('Lists');
    expect(getHeading('No lists yet')).toBeVisible();
    await openTab('Journal');
    expect(getHeading('Your journal is empty')).toBeVisible();
  });

  test('are kept and synced', async () => {
    const device = await renderApp({ records });
    await signIn(device);

    expect(readStoredRecords(device)).toEqual(records);
    expect(device.server.getRecords(EMAIL)).toEqual(records);
  });
});
