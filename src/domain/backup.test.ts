import * as fc from 'fast-check';
import {
  buildInventoryItem,
  buildJournalEntry,
  buildRecipeList,
} from '../../test/builders/records';
import {
  MAX_BACKUP_BYTES,
  parseBackup,
  readBackup,
  serializeBackup,
  summarizeImport,
} from './backup';

const EXPORTED_AT = new Date('2027-01-10T09:00:00.000Z');
const records = [
  buildInventoryItem(),
  buildRecipeList(),
  buildJournalEntry({ text: 'Süß "]}\n🍋' }),
];
const backupText = serializeBackup(records, EXPORTED_AT);
const backupDocument = JSON.parse(backupText);

function editBackup(overrides: object) {
  return JSON.stringify({ ...backupDocument, ...overrides });
}

describe('parseBackup', () => {
  it.each([
    ['unchanged', backupText],
    ['with a byte order mark', `\uFEFF${backupText}`],
    ['with CRLF', backupText.replaceAll('\n', '\r\n')],
    ['indented', JSON.stringify(backupDocument, null, '\t')],
    ['with reordered keys', JSON.stringify({ records, ...backupDocument })],
  ])('reads a backup %s', (_, text) => {
    expect(parseBackup(text)).toEqual({
      isValid: true,
      exportedAt: EXPORTED_AT.toISOString(),
      records,
    });
  });

  it('reads a version 1 file as first released', () => {
    const text = `{"format":"jorum-backup","version":1,"exportedAt":"2027-01-10T09:00:00.000Z","records":[
      {"type":"recipeMark","recipeId":"punch:ruby-punch","flagged":true,"favorite":false,"updatedAt":"2027-01-09T09:00:00.000Z"}
    ]}`;
    expect(parseBackup(text)).toMatchObject({ isValid: true, records: [{ flagged: true }] });
  });

  it.each([
    ['an empty file', '', 'notABackup'],
    ['a photo', '\uFFFD\uFFFD\0\x10JFIF', 'notABackup'],
    ['JSON null', 'null', 'notABackup'],
    ["another app's JSON", editBackup({ format: 'other' }), 'notABackup'],
    ['a later version', editBackup({ version: 2, records: {} }), 'newerFormat'],
    ['a missing comma', backupText.replace('},\n', '}\n'), 'damaged'],
    ['a trailing comma', backupText.replace(']}\n', '],}'), 'damaged'],
    ['a version as text', editBackup({ version: '1' }), 'damaged'],
    ['missing records', editBackup({ records: undefined }), 'damaged'],
  ])('refuses %s', (_, text, cause) => {
    expect(parseBackup(text)).toEqual({ isValid: false, cause });
  });

  it('names a file that is cut anywhere after its format field as truncated', () => {
    const lengths = fc.integer({ min: backupText.indexOf(','), max: backupText.trim().length - 1 });
    fc.assert(
      fc.property(lengths, (length) => {
        expect(parseBackup(backupText.slice(0, length))).toEqual({
          isValid: false,
          cause: 'truncated',
        });
      }),
      { seed: 1 },
    );
  });

  it('gives the number of an invalid record', () => {
    const text = editBackup({ records: [records[0], buildRecipeList({ name: 'x'.repeat(61) })] });
    expect(parseBackup(text)).toEqual({ isValid: false, cause: 'invalidRecord', recordNumber: 2 });
  });
});

describe('readBackup', () => {
  it('refuses an oversized file without reading it', async () => {
    const readText = jest.fn();
    expect(await readBackup({ sizeBytes: MAX_BACKUP_BYTES + 1, readText })).toEqual({
      isValid: false,
      cause: 'tooLarge',
    });
    expect(readText).not.toHaveBeenCalled();
  });

  it('reads a file at the limit', async () => {
    const file = { sizeBytes: MAX_BACKUP_BYTES, readText: async () => backupText };
    expect(await readBackup(file)).toMatchObject({ isValid: true, records });
  });
});

describe('summarizeImport', () => {
  const list = buildRecipeList({ updatedAt: '2027-01-02T00:00:00.000Z' });
  const laterList = { ...list, updatedAt: '2027-01-01T23:00:00.000-05:00' };
  const asTombstone = (record: typeof list) => ({ ...record, deleted: true });

  it.each([
    ['a new record', [], [list], { added: 1 }],
    ['a later record', [list], [laterList], { updated: 1 }],
    ['an equal record', [list], [list], { unchanged: 1 }],
    ['an earlier record', [laterList], [list], { unchanged: 1 }],
    ['a later tombstone', [list], [asTombstone(laterList)], { deleted: 1 }],
    ['a record later than the local tombstone', [asTombstone(list)], [laterList], { added: 1 }],
    ['a record deleted since', [asTombstone(laterList)], [list], { unchanged: 1 }],
    ['a tombstone of an unknown record', [], [asTombstone(list)], {}],
    ['two versions of one record', [list], [laterList, asTombstone(list)], { updated: 1 }],
  ])('counts %s', (_, localRecords, importedRecords, counts) => {
    expect(summarizeImport(localRecords, importedRecords).recipeList).toEqual({
      added: 0,
      updated: 0,
      deleted: 0,
      unchanged: 0,
      ...counts,
    });
  });
});
