import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { readStoredRecords } from '../app/fakeDevice';
import { buildEntry, buildTicks, FISH_HOUSE } from '../app/fixtures';
import { PHONE_WINDOW, renderApp, restartApp, TABLET_WINDOW } from '../app/renderApp';
import {
  findIngredientCheckbox,
  getButton,
  getButtonLabels,
  getCheckbox,
  getHeading,
  getRecipeNames,
  goBack,
  openRecipe,
  openTab,
  pressButton,
  pressCheckbox,
  pressRadio,
  search,
  toggleIngredient,
} from '../app/userActions';

describe('Recipes', () => {
  test('search ignores case and accents', async () => {
    await renderApp();
    await search(' GLOGG ');
    expect(getRecipeNames()).toEqual(['Glögg']);
  });

  test('a search without results leads back to all recipes', async () => {
    await renderApp();
    await search('zzzz');
    expect(getHeading('No punches match')).toBeVisible();

    await pressButton('Show all recipes');

    expect(screen.getByText('64 punches')).toBeVisible();
  });

  test('the filter button counts the active criteria, and Clear resets them', async () => {
    await renderApp();
    await pressCheckbox('Hot');
    await pressCheckbox('Ready within an hour');
    await pressButton('Filters, 2 active');

    await pressButton('Clear');
    await pressButton('Show 64 recipes');

    expect(getButton('Filters')).toBeVisible();
    expect(getCheckbox('Hot')).not.toBeChecked();
  });

  test.each([
    ['Flag', 'Flagged'],
    ['Add to favorites', 'Favorites'],
  ])('"%s" puts the recipe under the %s filter', async (buttonName, filterName) => {
    await renderApp();
    await openRecipe('Bumbo');
    await pressButton(buttonName);
    await goBack();
    await pressButton('Clear search');

    await pressCheckbox(filterName);

    expect(getRecipeNames()).toEqual(['Bumbo']);
  });

  test.each([
    ['checkbox', 'Not yet made', 63],
    ['radio', '0', 1],
  ])('the filter %s "%s" leaves %i recipes', async (role, name, count) => {
    const records = [buildEntry({ kind: 'made' }), ...buildTicks('rum', 'sugar', 'nutmeg')];
    await renderApp({ records });
    await pressButton('Filters');

    await fireEventAsync.press(screen.getByRole(role, { name }));

    expect(getButton(new RegExp(`^Show ${count} recipe`))).toBeOnTheScreen();
  });

  test('sorting by name starts at A', async () => {
    await renderApp();
    await pressButton('Filters');
    await pressRadio('Name');
    await pressButton('Show 64 recipes');

    expect(getRecipeNames().slice(0, 2)).toEqual(['Admiral Russell’s Punch', 'Agua de Valencia']);
  });
});

describe('Recipe Detail', () => {
  test('marks each line as had or missing', async () => {
    await renderApp({ records: buildTicks('lemon') });
    await openRecipe(FISH_HOUSE.name);

    expect(getButton(/ Lemon juice,.*Covered by lemons, have$/)).toBeVisible();
    expect(getButton(/ Cognac, missing$/)).toBeVisible();
    expect(screen.getByText('4 missing')).toBeVisible();
  });

  test('shows the original formula on request', async () => {
    await renderApp();
    await openRecipe(FISH_HOUSE.name);
    expect(screen.queryByText('Cognac brandy')).not.toBeOnTheScreen();

    await pressButton('The original');

    expect(screen.getByText('Cognac brandy')).toBeVisible();
  });

  test('names allergens', async () => {
    await renderApp();
    await openRecipe('Clyde Common Eggnog');
    expect(screen.getByText('Contains egg')).toBeVisible();
  });

  test('offers the same controls on a tablet as on a phone', async () => {
    const device = await renderApp();
    await openRecipe('Bumbo');
    const phoneLabels = getButtonLabels(/./).sort();

    await restartApp(device, TABLET_WINDOW);
    await openRecipe('Bumbo');

    expect(getButtonLabels(/./).sort()).toEqual(phoneLabels);
  });

  test('keeps its scale when a tablet rotates to one column', async () => {
    await renderApp({ window: TABLET_WINDOW });
    await openRecipe('Bumbo');
    await pressButton('Increase servings');

    await act(async () => Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW }));

    expect(getButton('Serves 11')).toBeVisible();
  });
});

describe('Inventory', () => {
  test('a tap on a covered item explains it and changes nothing', async () => {
    const records = buildTicks('jamaican-rum');
    const device = await renderApp({ records });

    await toggleIngredient('Rum');

    expect(screen.getByText(/You have Jamaican rum.*untick Jamaican rum\./)).toBeOnTheScreen();
    await pressButton('OK');
    expect(readStoredRecords(device)).toEqual(records);
  });

  test('a covered item can be ticked, and then outlasts its source', async () => {
    await renderApp({ records: buildTicks('jamaican-rum') });
    await toggleIngredient('Rum');
    await pressButton('I have this too');

    await toggleIngredient('Jamaican rum');

    expect(await findIngredientCheckbox('Rum')).toBeChecked();
    expect(getCheckbox('Aged rum')).not.toBeChecked();
  });

  test('a long press opens the definition, where the ingredient can be ticked', async () => {
    await renderApp();
    await fireEventAsync(await findIngredientCheckbox('Nutmeg'), 'longPress');

    await pressCheckbox('In my inventory');
    await goBack();

    expect(getCheckbox('Nutmeg')).toBeChecked();
  });

  test('a definition links to the ingredients that it covers', async () => {
    await renderApp();
    await findIngredientCheckbox('Jamaican rum');
    await pressButton('About Jamaican rum');

    await pressButton('Aged rum');

    expect(getHeading('Aged rum')).toBeVisible();
  });

  test('under "In stock", an unticked row stays in view', async () => {
    await renderApp({ records: buildTicks('nutmeg') });
    await openTab('Inventory');
    await pressCheckbox('In stock');

    await pressCheckbox('Nutmeg');

    expect(getCheckbox('Nutmeg')).not.toBeChecked();
    expect(getButtonLabels(/^About /)).toEqual(['About Nutmeg']);
  });

  test('"In stock" lists an ingredient that was ticked on another screen', async () => {
    await renderApp();
    await openTab('Inventory');
    await pressCheckbox('In stock');
    await openRecipe('Bumbo');
    await pressButton(/ Nutmeg,/);
    await pressCheckbox('In my inventory');
    await goBack();
    await goBack();

    await openTab('Inventory');

    expect(getButtonLabels(/^About /)).toEqual(['About Nutmeg']);
  });
});

describe('Buy next', () => {
  async function buyBestSuggestion() {
    await renderApp({ records: buildTicks('sugar', 'lemon', 'orange') });
    await openTab('Can Make');
    await pressButton(/^Buy brandy next, It completes \d+ more recipes$/);
    await fireEventAsync.press(screen.getAllByRole('button', { name: 'Bought' })[0]!);
  }

  test('a purchase makes its recipes makeable', async () => {
    await buyBestSuggestion();
    await goBack();
    expect(getButton(/^Moxon’s Hot Brandy Punch,.*, Can make$/)).toBeVisible();
  });

  test('a purchase can be undone', async () => {
    await buyBestSuggestion();
    await pressButton('Undo');
    await goBack();
    expect(await findIngredientCheckbox('Brandy')).not.toBeChecked();
  });

  test('Undo does not tick a purchase that was unticked meanwhile', async () => {
    await buyBestSuggestion();
    await goBack();
    await toggleIngredient('Brandy');

    await pressButton('Undo');

    expect(getCheckbox('Brandy')).not.toBeChecked();
  });

  test('suggests the closest recipe when no single purchase completes one', async () => {
    await renderApp({ records: buildTicks('nutmeg') });
    await openTab('Can Make');

    await pressButton(/^Closest: Bumbo, Needs /);

    expect(getHeading('Bumbo')).toBeVisible();
  });
});
