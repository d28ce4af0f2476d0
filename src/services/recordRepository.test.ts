import * as fc from 'fast-check';

import { userRecordsArbitrary } from '../../test/builders/recordArbitraries';
import { buildJournalEntry, buildRecipeList, buildRecipeMark } from '../../test/builders/records';
import { createFakeClock, HOUR_MS, START_TIME } from '../../test/fakes/fakeClock';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import type { RecipeMark } from '../domain/records';
import { createRecordRepository, type RecordChanges } from './recordRepository';

const mark = buildRecipeMark();
const MARK_KEY = `jorum/record/recipeMark/${mark.recipeId}`;

async function loadRepository(storage = createFakeStorage(), clock = createFakeClock()) {
  const repository = createRecordRepository({ storage, clock });
  const { unreadableCount } = await repository.load();
  const changes: RecordChanges[] = [];
  repository.subscribe((change) => changes.push(change));
  return {
    repository,
    storage,
    unreadableCount,
    changes,
    getMark: () => repository.getRecord('recipeMark', mark.recipeId),
    editMark: (fields: Partial<RecipeMark>) =>
      repository.editRecord('recipeMark', mark.recipeId, (current = mark) => ({
        ...current,
        ...fields,
      })),
  };
}

describe('editRecord', () => {
  test('stores the record and its pending state in one write', async () => {
    const { storage, editMark } = await loadRepository();
    await editMark({ flagged: true });

    const restarted = await loadRepository(storage);
    expect(storage.writeCount).toBe(1);
    expect(restarted.getMark()).toEqual({ ...mark, flagged: true });
    expect(restarted.repository.pendingIds.recordIds.size).toBe(1);
  });

  test('publishes before it writes', async () => {
    const { storage, changes, editMark } = await loadRepository();
    let changeCountAtWrite = 0;
    storage.beforeWrite = () => (changeCountAtWrite = changes.length);
    await editMark({ flagged: true });
    expect(changeCountAtWrite).toBe(1);
  });

  test('applies concurrent edits one after the other', async () => {
    const { getMark, editMark } = await loadRepository();
    await Promise.all([editMark({ flagged: true }), editMark({ favorite: true })]);
    expect(getMark()).toMatchObject({ flagged: true, favorite: true });
  });

  test('advances updatedAt even when the clock has stepped back', async () => {
    const { storage, editMark } = await loadRepository();
    await editMark({ flagged: true });
    const restarted = await loadRepository(storage, createFakeClock(START_TIME - HOUR_MS));
    await restarted.editMark({ flagged: false });
    expect(restarted.getMark()?.updatedAt).toBe(new Date(START_TIME + 1).toISOString());
  });

  test('does nothing when the update returns undefined', async () => {
    const { repository, storage, changes } = await loadRepository();
    await repository.editRecord('recipeMark', mark.recipeId, () => undefined);
    expect([storage.writeCount, changes]).toEqual([0, []]);
  });

  test('publishes the previous value again when the write fails', async () => {
    const { storage, changes, getMark, editMark } = await loadRepository();
    await editMark({ flagged: true });
    const previous = getMark();
    storage.shouldFailWrites = true;

    await expect(editMark({ flagged: false })).rejects.toThrow('Storage is full');
    expect(getMark()).toBe(previous);
    expect(changes.at(-1)).toEqual({ changedRecords: [previous], removedRecords: [] });
  });

  test('withdraws a new record when the write fails', async () => {
    const { repository, storage, changes, editMark } = await loadRepository();
    storage.shouldFailWrites = true;

    await expect(editMark({})).rejects.toThrow('Storage is full');
    expect(changes.at(-1)).toEqual({ changedRecords: [], removedRecords: [mark] });
    expect(repository.pendingIds.recordIds.size).toBe(0);
  });

  test('refuses a record that the server would refuse', async () => {
    const { repository, storage } = await loadRepository();
    const entry = buildJournalEntry({ text: 'a\0' });
    await expect(repository.editRecord(entry.type, entry.id, () => entry)).rejects.toThrow('NUL');
    expect(storage.writeCount).toBe(0);
  });

  test('refuses a record whose key is not the edited one', async () => {
    const { editMark } = await loadRepository();
    await expect(editMark({ recipeId: 'jorum:other' })).rejects.toThrow('jorum:other');
  });
});

describe('importRecords', () => {
  test('stores records of every type as they are, and as pending', () =>
    fc.assert(
      fc.asyncProperty(userRecordsArbitrary, async (records) => {
        const { repository, storage } = await loadRepository();
        await repository.importRecords(records);
        const restarted = await loadRepository(storage);
        expect(restarted.repository.getRecords()).toEqual(records);
        expect(restarted.repository.pendingIds.recordIds.size).toBe(records.length);
      }),
      { seed: 1 },
    ));

  test.each([
    ['a later', '2027-01-04T12:00:00.001Z', true],
    ['an equal', '2027-01-04T13:00:00.000+01:00', false],
    ['an earlier', '2027-01-04T11:00:00.000Z', false],
  ])('with %s updatedAt (%s) replaces the local record: %s', async (_, updatedAt, isReplaced) => {
    const { repository, getMark, editMark } = await loadRepository();
    await editMark({ flagged: false });
    await repository.importRecords([{ ...mark, flagged: true, updatedAt }]);
    expect(getMark()?.flagged).toBe(isReplaced);
  });

  test('takes the later of two records with one identity', async () => {
    const { repository, getMark } = await loadRepository();
    const later = { ...mark, flagged: true, updatedAt: '2027-02-01T00:00:00.000Z' };
    await repository.importRecords([later, mark]);
    expect(getMark()).toEqual(later);
  });

  test('changes nothing when repeated', async () => {
    const { repository, storage, changes } = await loadRepository();
    await repository.importRecords([mark]);
    await repository.importRecords([{ ...mark }]);
    expect([storage.writeCount, changes.length]).toEqual([1, 1]);
  });

  test('lets an edit run before a long import has finished', async () => {
    const { repository, editMark } = await loadRepository();
    const entries = Array.from({ length: 1000 }, () => buildJournalEntry());
    const pendingImport = repository.importRecords(entries);
    await editMark({ flagged: true });
    expect(repository.getRecords().length).toBeLessThan(entries.length);
    await pendingImport;
  });
});

describe('load', () => {
  test('opens format version 1', async () => {
    const text =
      '{"version":1,"record":{"type":"recipeMark","recipeId":"jorum:fish-house-punch",' +
      '"flagged":false,"favorite":false,"updatedAt":"2027-01-04T12:00:00.000Z"},"isPending":false}';
    const { repository } = await loadRepository(createFakeStorage(new Map([[MARK_KEY, text]])));
    expect(repository.getRecords()).toEqual([mark]);
    expect(repository.pendingIds.recordIds.size).toBe(0);
  });

  test('reads more records than fit one storage call', async () => {
    const { repository, storage } = await loadRepository();
    await repository.importRecords(Array.from({ length: 600 }, () => buildJournalEntry()));
    expect((await loadRepository(storage)).repository.getRecords()).toHaveLength(600);
  });

  test('rejects when the storage fails, and refuses edits until a retry succeeds', async () => {
    const storage = Object.assign(createFakeStorage(), { shouldFailReads: true });
    const repository = createRecordRepository({ storage, clock: createFakeClock() });
    await expect(repository.load()).rejects.toThrow('Storage read failed');
    await expect(repository.importRecords([mark])).rejects.toThrow('load()');

    storage.shouldFailReads = false;
    await expect(repository.load()).resolves.toEqual({ unreadableCount: 0 });
  });

  test.each([
    ['truncated JSON', '{"version":1,"rec'],
    ['an empty value', ''],
    ['null', 'null'],
    ['a missing field', JSON.stringify({ version: 1, record: { ...mark, flagged: undefined } })],
    ["another key's record", JSON.stringify({ version: 1, record: buildRecipeList() })],
    ['a newer format', JSON.stringify({ version: 2, record: mark })],
  ])('counts %s as unreadable, keeps it and loads the rest', async (_, text) => {
    const { repository, storage } = await loadRepository();
    const list = buildRecipeList();
    await repository.importRecords([list]);
    storage.values.set(MARK_KEY, text);

    const restarted = await loadRepository(storage);
    expect(restarted.unreadableCount).toBe(1);
    expect(restarted.repository.getRecords()).toEqual([list]);
    expect(storage.values.get(MARK_KEY)).toBe(text);
  });
});

describe('an unreadable record', () => {
  test('is copied to quarantine before an edit replaces it', async () => {
    const { storage, editMark } = await loadRepository(
      createFakeStorage(new Map([[MARK_KEY, 'damaged']])),
    );
    await editMark({ flagged: true });
    expect(storage.values.get(`jorum/quarantine/${START_TIME}/${MARK_KEY}`)).toBe('damaged');
    expect((await loadRepository(storage)).unreadableCount).toBe(0);
  });

  test('in a newer format is replaced by neither an edit nor an import', async () => {
    const { repository, storage, editMark } = await loadRepository(
      createFakeStorage(new Map([[MARK_KEY, '{"version":2}']])),
    );
    await expect(editMark({ flagged: true })).rejects.toThrow('newer format');
    await repository.importRecords([mark]);
    expect(storage.writeCount).toBe(0);
  });
});

test('clear removes every record, readable or not, and leaves the settings', async () => {
  const values = new Map([
    ['jorum/settings', '{}'],
    ['jorum/record/recipeList/a', 'damaged'],
    [MARK_KEY, 'damaged'],
  ]);
  const { repository, changes, editMark } = await loadRepository(createFakeStorage(values));
  await editMark({});
  await repository.clear();
  expect([...values.keys()]).toEqual(['jorum/settings']);
  expect(changes.at(-1)).toEqual({ changedRecords: [], removedRecords: [mark] });
});
