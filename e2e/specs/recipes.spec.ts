import { recipes } from '../../src/catalog';
import { expect, test } from '../support/fixtures';
import { openRecipe } from '../support/flows';

test('the first run shows the notice, 64 recipes, and no lists or entries', async ({ device }) => {
  await device.launchApp({ isFirstRun: true });
  await expect(device.getHeading('Please drink responsibly')).toBeVisible();

  await device.pressButtons('Continue');
  await expect(device.getText('64 punches')).toBeVisible();
  await device.selectTab('Lists');
  await expect(device.getHeading('No lists yet')).toBeVisible();
  await device.selectTab('Journal');
  await expect(device.getHeading('Your journal is empty')).toBeVisible();
});

test('the notice does not return after a restart', async ({ device }) => {
  await device.launchApp({ isFirstRun: true });
  await device.pressButtons('Continue');
  await expect(device.getHeading('Recipes')).toBeVisible();

  await device.restartApp();

  await expect(device.getHeading('Recipes')).toBeVisible();
});

test('18th century and hot show exactly the recipes that match both', async ({ device }) => {
  const expectedNames = recipes
    .filter(({ eraCentury, temperature }) => eraCentury === 18 && temperature === 'hot')
    .map(({ name }) => name);
  await device.launchApp();

  await device.pressButtons('Filters');
  await device.toggleCheckboxes('18th');
  await device.selectOption('Served', 'Hot');
  await device.pressButtons(`Show ${expectedNames.length} recipes`);

  const cards = device.page.getByTestId('recipe-list').getByRole('button');
  await expect.poll(() => device.readTitles(cards)).toEqual(expectedNames);
  await expect(device.getText(`${expectedNames.length} punches`)).toBeVisible();
  await expect(device.getButton('Filters, 2 active')).toBeVisible();
});

test('search ignores case and accents', async ({ device }) => {
  await device.launchApp();

  await device.fillSearch('GLOGG');

  await expect(device.getButton('Glögg')).toBeVisible();
});

test('an ingredient opens its definition, with the recipes that use it', async ({ device }) => {
  await device.launchApp();
  await openRecipe(device, 'Holland Punch');

  await device.pressButtons(/genever/i);

  await expect(device.getHeading('Genever')).toBeVisible();
  await expect(device.getHeading('In 1 recipe')).toBeVisible();
  await expect(device.getButton('Holland Punch')).toBeVisible();
});

test('a flag and a favorite survive a restart', async ({ device }) => {
  await device.launchApp();
  await openRecipe(device, 'Bumbo');
  await device.pressButtons('Flag', 'Add to favorites');
  await expect(device.getButton('Remove from favorites')).toBeVisible();

  await device.restartApp();
  await device.toggleCheckboxes('Flagged');

  await expect(device.getButton('Bumbo')).toHaveAccessibleName(/Favorite, Flagged$/);
});
