import { buildJournalEntry } from '../../test/builders/records';
import { expect, test } from '../support/fixtures';
import { openRecipe } from '../support/flows';

test('deleting one of two likes leaves one', async ({ device }) => {
  await device.launchApp();
  await openRecipe(device, 'Bumbo');
  await device.pressButtons('Like, 0 so far', 'Like, 1 so far', 'Back');
  await device.selectTab('Journal');
  const likes = device.getButton('Bumbo');
  await expect(likes).toHaveCount(2);

  await likes.first().click();
  await device.pressButtons('Delete');

  await expect(likes).toHaveCount(1);
  await device.restartApp();
  await openRecipe(device, 'Bumbo');
  await expect(device.getButton('Like, 1 so far')).toBeVisible();
});

test('Undo restores a deleted entry', async ({ device }) => {
  const entry = buildJournalEntry({ recipeId: 'punch:bumbo', text: 'More nutmeg' });
  await device.launchApp({ records: [entry] });
  await device.selectTab('Journal');
  await device.pressButtons('Bumbo', 'Delete entry');
  await expect(device.getHeading('Your journal is empty')).toBeVisible();

  await device.pressButtons('Undo');

  await expect(device.getText('More nutmeg')).toBeVisible();
});

test('leaving the form asks before it drops typed text', async ({ device }) => {
  await device.launchApp();
  await openRecipe(device, 'Bumbo');
  await device.pressButtons('Add a comment');
  await device.fillField('Comment', 'More nutmeg');

  await device.pressButtons('Back', 'Keep editing');

  await expect(device.getField('Comment')).toHaveValue('More nutmeg');
});
