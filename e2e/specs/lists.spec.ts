import { buildRecipeList } from '../../test/builders/records';
import type { Device } from '../support/device';
import { expect, test } from '../support/fixtures';
import { addRecipesToList, createFirstList } from '../support/flows';
import { dragRow, pressSwipeAction } from '../support/gestures';

function readRecipeOrder(device: Device) {
  return device.readTitles(device.getButton(/^(Bumbo|Glögg|Scorpion)$/));
}

test('an order set by dragging survives a restart', async ({ device }) => {
  await device.launchApp();
  await createFirstList(device, 'Party');
  await addRecipesToList(device, 'Party', ['Bumbo', 'Glögg', 'Scorpion']);
  await expect.poll(() => readRecipeOrder(device)).toEqual(['Bumbo', 'Glögg', 'Scorpion']);

  await dragRow(device.getButton('Bumbo'), device.getButton('Scorpion'));
  await expect.poll(() => readRecipeOrder(device)).toEqual(['Glögg', 'Scorpion', 'Bumbo']);
  await device.restartApp();
  await device.selectTab('Lists');
  await device.pressButtons('Party');

  await expect.poll(() => readRecipeOrder(device)).toEqual(['Glögg', 'Scorpion', 'Bumbo']);
});

test('a swipe renames a list', async ({ device }) => {
  await device.launchApp({ records: [buildRecipeList({ name: 'Party' })] });
  await device.selectTab('Lists');

  await pressSwipeAction(device.getButton('Party'), 'Rename');
  await device.fillField('List name', '  Winter menu ');
  await device.pressButtons('Save');

  await expect(device.getButton('Winter menu')).toBeVisible();
});

test('a swipe deletes a list after a confirmation', async ({ device }) => {
  await device.launchApp({ records: [buildRecipeList({ name: 'Party' })] });
  await device.selectTab('Lists');

  await pressSwipeAction(device.getButton('Party'), 'Delete');
  await expect(device.getHeading('Delete “Party”?')).toBeVisible();
  await device.pressButtons('Delete');

  await expect(device.getHeading('No lists yet')).toBeVisible();
});
