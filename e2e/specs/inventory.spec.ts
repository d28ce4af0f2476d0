import { expect, test } from '../support/fixtures';
import { openRecipe, tickIngredients } from '../support/flows';

test.beforeEach(({ device }) => device.launchApp());

test('an empty Can Make links to Inventory', async ({ device }) => {
  await device.selectTab('Can Make');
  await expect(device.getText('Tick ingredients in Inventory to see what you can')).toBeVisible();

  await device.pressButtons('Open Inventory');

  await expect(device.getHeading('Inventory')).toBeVisible();
});

test('ticking every required ingredient makes a recipe makeable', async ({ device }) => {
  await tickIngredients(device, 'Rum', 'Sugar', 'Nutmeg');

  await device.selectTab('Can Make');
  await expect(device.getHeading('Ready to make')).toBeVisible();
  await expect(device.getButton('Bumbo')).toHaveAccessibleName(/Can make$/);
  await device.selectTab('Recipes');
  await device.fillSearch('Bumbo');
  await expect(device.getButton('Bumbo')).toHaveAccessibleName(/Can make$/);
});

test('an implied ingredient is covered, and recipes count it as present', async ({ device }) => {
  await tickIngredients(device, 'Jamaican rum');

  await device.fillSearch('rum');
  await expect(device.getCheckbox('Rum, Covered by Jamaican rum')).toBeChecked();
  await openRecipe(device, 'Bumbo');
  await expect(device.getButton(/rum.*Covered by Jamaican rum, have$/i)).toBeVisible();
});

test('a recipe that is one ingredient away names that ingredient', async ({ device }) => {
  await tickIngredients(device, 'Rum', 'Sugar');

  await device.selectTab('Can Make');

  await expect(device.getHeading('One ingredient away')).toBeVisible();
  await expect(device.getButton('Bumbo')).toHaveAccessibleName(/Needs nutmeg$/);
});
