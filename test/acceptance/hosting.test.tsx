import { screen } from '@testing-library/react-native';
import { type DeviceOptions, readStoredRecords } from '../app/fakeDevice';
import { buildTicks, BUMBO, FISH_HOUSE, GLOGG, SIBLING_RECIPE_ID } from '../app/fixtures';
import { renderApp } from '../app/renderApp';
import {
  findIngredientCheckbox,
  getButton,
  getButtonLabels,
  getCheckbox,
  getHeading,
  goBack,
  openList,
  openRecipe,
  openRecipeTool,
  pressButton,
  pressCheckbox,
  pressRadio,
  typeText,
} from '../app/userActions';
import { buildRecipeList } from '../builders/records';
import { matchLabel } from '../matchLabel';

let mockWakeLockCount = 0;

// Like the library's hook, holds a lock for as long as its component is mounted.
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockWakeLockCount += 1;
      return () => (mockWakeLockCount -= 1);
    }, []),
}));

/** Fish-House Punch serves 24 and takes 12 oz of cognac. */
async function openFishHouse(options: DeviceOptions = {}) {
  const device = await renderApp({ regionCode: 'US', ...options });
  await openRecipe(FISH_HOUSE.name);
  return device;
}

async function scaleTo(servings: number) {
  await pressButton(/^Serves \d+$/);
  await typeText('Servings', String(servings));
  await pressButton(`Make ${servings} servings`);
}

describe('scaling', () => {
  test('typed servings scale the amounts, and say so', async () => {
    await openFishHouse();
    await scaleTo(12);

    expect(getButton(/^6 oz Cognac/)).toBeVisible();
    expect(screen.getByText('Scaled from 24 servings')).toBeVisible();
  });

  test('Reset restores the recipe’s own amounts', async () => {
    await openFishHouse();
    await pressButton('Decrease servings');
    await pressButton('Reset');

    expect(getButton(/^12 oz Cognac/)).toBeVisible();
    expect(screen.queryByText(/^Scaled from/)).not.toBeOnTheScreen();
  });

  test('by guests multiplies guests and cups', async () => {
    await openFishHouse();
    await pressButton('Serves 24');
    await pressRadio('Guests');
    await typeText('Guests', '35');
    await typeText('Cups each', '3');
    await pressButton('Make 105 servings');

    expect(getButton('Serves 105')).toBeVisible();
  });

  test('by bowl accepts a decimal comma, and leaves a fifth free', async () => {
    await openFishHouse({ regionCode: 'DE' });
    await pressButton('Serves 24');
    await pressRadio('Bowl');
    await typeText('Bowl size in liters', '7,5');

    expect(screen.getByText(/That makes (5\.9|6) L\./)).toBeOnTheScreen();
  });

  test.each([
    ['0', 'That’s less than one serving.'],
    ['501', 'That’s more than 500 servings. Plan it as two batches.'],
    ['2.5', 'Enter a whole number.'],
    ['many', 'Enter a number, such as 12.'],
  ])('refuses "%s" servings with a reason', async (text, reason) => {
    await openFishHouse();
    await pressButton('Serves 24');
    await typeText('Servings', text);

    expect(screen.getByRole('alert', { name: reason })).toBeOnTheScreen();
    expect(getButton('Scale the recipe')).toBeDisabled();
  });

  test('the stepper stops at 500', async () => {
    await openFishHouse();
    await scaleTo(500);
    expect(getButton('Increase servings')).toBeDisabled();
  });
});

describe('the guest count of a list', () => {
  async function typeGuestCount(guestCount: string) {
    const recipeIds = [FISH_HOUSE.id, SIBLING_RECIPE_ID, BUMBO.id, GLOGG.id];
    await renderApp({ records: [buildRecipeList({ name: 'Party', recipeIds })] });
    await openList('Party');
    await pressButton('Guest count');
    await typeText('Guests', guestCount);
  }

  test('shares the cups evenly among the visible recipes, rounded up', async () => {
    await typeGuestCount('35');
    await pressButton('Make 24 servings of each');

    expect(getButtonLabels(/^Serves 24, /)).toHaveLength(3);
    expect(screen.getByText(/3 recipes · 72 servings/)).toBeVisible();
  });

  test('is refused when a recipe would exceed 500 servings', async () => {
    await typeGuestCount('751');

    expect(screen.getByRole('alert', { name: /more than 500 servings/ })).toBeOnTheScreen();
    expect(getButton('Scale the menu')).toBeDisabled();
  });
});

describe('the shopping list', () => {
  test('buys for the scale on screen', async () => {
    await openFishHouse();
    await scaleTo(72);
    await openRecipeTool('Shopping list');
    expect(getCheckbox(/^Cognac, 2 bottles/)).not.toBeChecked();
  });

  test('sums an ingredient across a list’s recipes', async () => {
    const recipeIds = ['punch:erfurt-tea-punch', 'punch:irish-whiskey-punch'];
    await renderApp({ records: [buildRecipeList({ name: 'Party', recipeIds })] });
    await openList('Party');
    await pressButton('Shopping list');
    expect(getCheckbox(/^Sugar, 400 g/)).toBeVisible();
  });

  test('ticks an item in Inventory', async () => {
    await openFishHouse();
    await openRecipeTool('Shopping list');

    await pressCheckbox(/^Cognac,/);

    expect(getHeading(/^You have these/)).toBeVisible();
    await goBack();
    await goBack();
    expect(await findIngredientCheckbox('Cognac')).toBeChecked();
  });

  test('moves a covered item to "To buy" when it is unticked', async () => {
    await renderApp({ records: buildTicks('jamaican-rum') });
    await openRecipe('Bumbo');
    await openRecipeTool('Shopping list');
    expect(getCheckbox(/^(Jamaican r|R)um,/)).toBeChecked();

    await pressCheckbox(/^(Jamaican r|R)um,/);

    expect(getCheckbox(/^(Jamaican r|R)um,/)).not.toBeChecked();
  });

  test('says when there is nothing to buy', async () => {
    await renderApp({ records: buildTicks('rum', 'sugar', 'nutmeg') });
    await openRecipe('Bumbo');
    await openRecipeTool('Shopping list');
    expect(getHeading('Nothing to buy')).toBeVisible();
  });
});

describe('step by step', () => {
  test('ticks off scaled ingredients and steps', async () => {
    await openFishHouse();
    await scaleTo(12);
    await openRecipeTool('Step by step');

    await pressCheckbox(/^6 oz Cognac/);
    await pressCheckbox('Strain in the lemon juice.');

    expect(screen.getByText('2 of 11')).toBeVisible();
  });

  test.each(['Back', 'I made this'])('keeps the screen awake until "%s"', async (buttonName) => {
    await openFishHouse();
    expect(mockWakeLockCount).toBe(0);
    await openRecipeTool('Step by step');
    expect(mockWakeLockCount).toBe(1);

    await pressButton(buttonName);

    expect(mockWakeLockCount).toBe(0);
  });

  test('ends on "I made this" with the servings filled in', async () => {
    const device = await openFishHouse();
    await scaleTo(35);
    await openRecipeTool('Step by step');
    await pressButton('I made this');
    await pressButton('Save');

    expect(readStoredRecords(device)).toMatchObject([{ kind: 'made', servings: 35 }]);
  });
});

describe('sharing', () => {
  test('sends the scaled recipe as text', async () => {
    const { sharing } = await openFishHouse();
    await scaleTo(12);
    await openRecipeTool('Share');
    expect(sharing.sharedTexts).toEqual([expect.stringContaining('• Cognac: 6 oz')]);
  });

  test('sends the shopping list as text', async () => {
    const { sharing } = await openFishHouse();
    await openRecipeTool('Shopping list');
    await pressButton('Share the shopping list');
    expect(sharing.sharedTexts).toEqual([expect.stringContaining('☐ Cognac: 1 bottle')]);
  });

  test.each([
    ['Menu card', '<b>& - Menu.pdf'],
    ['Prep sheet', '<b>& - Prep sheet.pdf'],
  ])('sends a list named <b>& as a %s, with the name as typed', async (label, fileName) => {
    const list = buildRecipeList({ name: '<b>&', recipeIds: [BUMBO.id] });
    const { sharing } = await renderApp({ records: [list] });
    await openList(list.name);

    await pressButton('Share or print');
    await pressButton(matchLabel(label));

    expect(sharing.sharedPdfs).toEqual([
      { fileName, html: expect.stringContaining('&#60;b&#62;&#38;') },
    ]);
  });

  test('reports a failure', async () => {
    const { sharing } = await openFishHouse();
    sharing.shouldFail = true;
    await openRecipeTool('Share');
    expect(screen.getByText(/^Couldn’t share that/)).toBeOnTheScreen();
  });
});
