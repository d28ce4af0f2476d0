import { createFakeDevice, readStoredRecords } from '../../test/app/fakeDevice';
import { buildEntry, buildTicks, BUMBO } from '../../test/app/fixtures';
import { buildRecipeList, buildRecipeMark, generateUuid } from '../../test/builders/records';
import type { UserRecord } from '../domain/records';
import { createRecordRepository } from '../services/recordRepository';
import { createRecordActions } from './recordActions';

async function createActions(...records: UserRecord[]) {
  const device = createFakeDevice({ records });
  const recordRepository = createRecordRepository(device);
  await recordRepository.load();
  const onWriteFailure = jest.fn();
  const actions = createRecordActions({ recordRepository, generateUuid, onWriteFailure });
  return { device, actions, onWriteFailure };
}

test('two concurrent toggles of a mark cancel each other', async () => {
  const { device, actions } = await createActions();
  await Promise.all([
    actions.toggleMark(BUMBO.id, 'flagged'),
    actions.toggleMark(BUMBO.id, 'flagged'),
  ]);
  expect(readStoredRecords(device)).toMatchObject([{ flagged: false }]);
});

test('setIngredientOwned restores a tombstone', async () => {
  const { device, actions } = await createActions({ ...buildTicks('rum')[0]!, deleted: true });
  await actions.setIngredientOwned('ingredient:rum', true);
  expect(readStoredRecords(device)).toMatchObject([{ owned: true, deleted: false }]);
});

test('toggleMark keeps the other mark and unknown fields', async () => {
  const mark = { ...buildRecipeMark({ flagged: true }), siblingRating: 4 };
  const { device, actions } = await createActions(mark);
  await actions.toggleMark(mark.recipeId, 'favorite');
  expect(readStoredRecords(device)).toMatchObject([
    { flagged: true, favorite: true, siblingRating: 4 },
  ]);
});

test('a like writes an entry and no mark', async () => {
  const { device, actions } = await createActions();
  await actions.createEntry(BUMBO.id, 'like');
  expect(readStoredRecords(device)).toMatchObject([{ type: 'journalEntry', kind: 'like' }]);
});

test('editList does not recreate a purged list', async () => {
  const { device, actions } = await createActions();
  await actions.editList(buildRecipeList().id, (list) => ({ ...list, name: 'Renamed' }));
  expect(readStoredRecords(device)).toEqual([]);
});

test('editEntry changes the stored version, not its stale argument', async () => {
  const staleEntry = buildEntry({ text: 'Old' });
  const { device, actions } = await createActions({ ...staleEntry, text: 'Synced' });
  await actions.editEntry(staleEntry, { deleted: true });
  expect(readStoredRecords(device)).toMatchObject([{ text: 'Synced', deleted: true }]);
});

test('a failed write is reported once and resolves to false', async () => {
  const { device, actions, onWriteFailure } = await createActions();
  device.storage.shouldFailWrites = true;

  expect(await actions.createList('Party')).toBe(false);
  expect(onWriteFailure).toHaveBeenCalledTimes(1);
});
