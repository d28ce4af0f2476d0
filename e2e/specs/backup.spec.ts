import { serializeBackup } from '../../src/domain/backup';
import {
  buildInventoryItem,
  buildJournalEntry,
  buildRecipeList,
  buildRecipeMark,
} from '../../test/builders/records';
import type { Device } from '../support/device';
import { buildBackupFile } from '../support/files';
import { expect, test } from '../support/fixtures';

const RECORDS = [
  buildInventoryItem({ ingredientId: 'ingredient:rum' }),
  buildRecipeMark({ recipeId: 'punch:bumbo', favorite: true }),
  buildRecipeList({ name: 'Party', recipeIds: ['punch:bumbo'] }),
  buildJournalEntry({ recipeId: 'punch:bumbo', text: 'More nutmeg' }),
];

async function openBackup(device: Device) {
  await device.selectTab('Settings');
  await device.pressButtons('Backup');
}

test('a backup carries every record to another device', async ({ device, otherDevice }) => {
  await Promise.all([device.launchApp({ records: RECORDS }), otherDevice.launchApp()]);
  await openBackup(device);
  const backup = await device.readSharedFile('Export a backup');
  expect(backup.name).toMatch(/^Jorum backup \d{4}-\d\d-\d\d\.json$/);

  await openBackup(otherDevice);
  await otherDevice.chooseFile('Choose a backup file', buildBackupFile(backup.text));
  await expect(otherDevice.getText('1 added')).toHaveCount(RECORDS.length);
  await otherDevice.pressButtons('Import');
  await expect(otherDevice.getAlert('Backup imported')).toBeVisible();

  await otherDevice.restartApp();
  await openBackup(otherDevice);
  const { records } = JSON.parse((await otherDevice.readSharedFile('Export a backup')).text);
  expect(new Set(records)).toEqual(new Set(RECORDS));
});

test('a truncated backup is refused and changes nothing', async ({ device }) => {
  const truncatedText = serializeBackup(RECORDS, new Date()).slice(0, -40);
  await device.launchApp();
  await openBackup(device);

  await device.chooseFile('Choose a backup file', buildBackupFile(truncatedText));

  await expect(device.getAlert('That backup is cut short')).toBeVisible();
  await device.pressButtons('Back');
  await device.selectTab('Lists');
  await expect(device.getHeading('No lists yet')).toBeVisible();
});
