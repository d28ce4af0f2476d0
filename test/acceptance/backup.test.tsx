import { screen } from '@testing-library/react-native';
import { serializeBackup } from '../../src/domain/backup';
import { type DeviceOptions, type FakeDevice, readStoredRecords } from '../app/fakeDevice';
import { buildEntry, buildTicks, BUMBO, SIBLING_RECIPE_ID } from '../app/fixtures';
import { renderApp } from '../app/renderApp';
import { getButton, goBack, openTab, pressButton, queryButton } from '../app/userActions';
import { buildRecipeList, buildRecipeMark } from '../builders/records';
import { START_TIME } from '../fakes/fakeClock';
import type { FakeFilePicker } from '../fakes/fakeFilePicker';

const RECORDS = [
  ...buildTicks('nutmeg'),
  buildRecipeMark({ recipeId: SIBLING_RECIPE_ID, flagged: true }),
  buildRecipeList({ name: 'Party', recipeIds: [BUMBO.id, SIBLING_RECIPE_ID] }),
  buildEntry({ text: 'Très bon 🍋' }),
  buildEntry({ kind: 'like' }),
];
const BACKUP_TEXT = serializeBackup(RECORDS, new Date(START_TIME));

async function openBackup(options?: DeviceOptions) {
  const device = await renderApp(options);
  await openTab('Settings');
  await pressButton('Backup');
  return device;
}

async function chooseFile(device: FakeDevice, file: FakeFilePicker['nextFile']) {
  device.filePicker.nextFile = file;
  await pressButton('Choose a backup file');
}

describe('export', () => {
  test('says that photos are not included', async () => {
    await openBackup();
    expect(screen.getByText(/^Photos are not in the file/)).toBeVisible();
  });

  test('shares a dated file that restores every record on a new device', async () => {
    const { sharing } = await openBackup({ records: RECORDS });
    await pressButton('Export a backup');
    expect(sharing.sharedFiles).toMatchObject([{ fileName: 'Jorum backup 2027-01-04.json' }]);

    const newDevice = await openBackup();
    await chooseFile(newDevice, { text: sharing.sharedFiles[0]!.content });
    await pressButton('Import');

    expect(readStoredRecords(newDevice)).toEqual(RECORDS);
  });

  test('reports a failure, and can be repeated', async () => {
    const { sharing } = await openBackup();
    sharing.shouldFail = true;
    await pressButton('Export a backup');

    expect(screen.getByText(/^Couldn’t share that/)).toBeOnTheScreen();
    expect(getButton('Export a backup')).toBeEnabled();
  });
});

describe('import', () => {
  test('previews its changes, and makes none until confirmed', async () => {
    const device = await openBackup();
    await chooseFile(device, { text: BACKUP_TEXT });
    expect(screen.getAllByText('1 added')).toHaveLength(3);
    expect(screen.getByText('2 added')).toBeOnTheScreen();

    await pressButton('Close');

    expect(readStoredRecords(device)).toEqual([]);
  });

  test('shows its records without a restart', async () => {
    await chooseFile(await openBackup(), { text: BACKUP_TEXT });
    await pressButton('Import');
    await goBack();

    await openTab('Lists');

    expect(getButton('Party, 1 recipe')).toBeVisible();
  });

  test('has nothing to do when repeated', async () => {
    const device = await openBackup();
    await chooseFile(device, { text: BACKUP_TEXT });
    await pressButton('Import');

    await chooseFile(device, { text: BACKUP_TEXT });

    expect(screen.getByText(/already has everything/)).toBeOnTheScreen();
    expect(queryButton('Import')).not.toBeOnTheScreen();
  });

  test('keeps a newer local edit', async () => {
    const newerList = { ...RECORDS[2]!, name: 'Renamed', updatedAt: '2027-01-04T12:00:01.000Z' };
    const device = await openBackup({ records: [newerList] });
    await chooseFile(device, { text: BACKUP_TEXT });
    await pressButton('Import');
    expect(readStoredRecords(device)).toContainEqual(newerList);
  });

  test('accepts a file with a BOM, CRLF and new indentation', async () => {
    const text = `\uFEFF${JSON.stringify(JSON.parse(BACKUP_TEXT), null, 4)}`;
    const device = await openBackup();
    await chooseFile(device, { text: text.replaceAll('\n', '\r\n') });
    await pressButton('Import');
    expect(readStoredRecords(device)).toEqual(RECORDS);
  });

  test('reports a full disk', async () => {
    const device = await openBackup();
    await chooseFile(device, { text: BACKUP_TEXT });
    device.storage.shouldFailWrites = true;
    await pressButton('Import');
    expect(screen.getByText(/^The import didn’t finish/)).toBeOnTheScreen();
  });

  test('shows no error when the picker is canceled', async () => {
    await chooseFile(await openBackup(), null);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(getButton('Choose a backup file')).toBeEnabled();
  });

  test.each([
    ['another kind of file', { text: '{"name":"other"}' }, /isn’t a Jorum backup/],
    ['a truncated file', { text: BACKUP_TEXT.slice(0, -40) }, /cut short/],
    ['invalid JSON', { text: BACKUP_TEXT.replace(',\n', '\n') }, /perhaps by an edit/],
    ['an oversized file', { text: BACKUP_TEXT, sizeBytes: 51 * 1024 ** 2 }, /over 50 MB/],
    ['a newer format', { text: BACKUP_TEXT.replace('"version":1', '"version":2') }, /newer/],
    ['an invalid record', { text: BACKUP_TEXT.replace('"Party"', '7') }, /^Item 3 /],
  ])('refuses %s with its cause, and changes nothing', async (_case, file, cause) => {
    const device = await openBackup();
    await chooseFile(device, file);

    expect(screen.getByRole('alert', { name: cause })).toHaveTextContent(/Nothing was changed\.$/);
    expect(readStoredRecords(device)).toEqual([]);
  });

  test('reports a file that cannot be opened', async () => {
    const { filePicker } = await openBackup();
    jest.spyOn(filePicker, 'pickFile').mockRejectedValue(new Error('Read failed'));
    await pressButton('Choose a backup file');
    expect(screen.getByRole('alert', { name: /couldn’t be opened/ })).toBeVisible();
  });
});
