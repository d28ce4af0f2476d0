import { buildEntry, buildTicks, BUMBO } from '../../test/app/fixtures';
import { buildRecipeList, buildRecipeMark } from '../../test/builders/records';
import type { UserRecord } from '../domain/records';
import { EMPTY_RECORD_VIEWS, updateRecordViews, type RecordViews } from './recordViews';

function applyChanges(
  views: RecordViews,
  changedRecords: UserRecord[],
  removedRecords: UserRecord[] = [],
) {
  return { ...views, ...updateRecordViews(views, { changedRecords, removedRecords }) };
}

const tick = buildTicks('jamaican-rum')[0]!;
const mark = buildRecipeMark({ recipeId: BUMBO.id, flagged: true, favorite: true });
const list = buildRecipeList();
const madeEntry = buildEntry({ kind: 'made' });
const records = [tick, mark, list, madeEntry];
const views = applyChanges(EMPTY_RECORD_VIEWS, records);

test('each record type fills its views', () => {
  expect(views).toMatchObject({
    tickedIngredientIds: new Set([tick.ingredientId]),
    flaggedRecipeIds: new Set([BUMBO.id]),
    favoriteRecipeIds: new Set([BUMBO.id]),
    lists: [list],
    journalItems: [{ entry: madeEntry }],
    madeRecipeIds: new Set([BUMBO.id]),
  });
  expect(views.inventory.has('ingredient:rum')).toBe(true);
});

test('removed records leave every view', () => {
  expect(applyChanges(views, [], records)).toEqual(EMPTY_RECORD_VIEWS);
});

test('tombstones and a cleared mark leave every view', () => {
  const tombstones = [tick, list, madeEntry].map((record) => ({ ...record, deleted: true }));
  const clearedMark = { ...mark, flagged: false, favorite: false };
  expect(applyChanges(views, [...tombstones, clearedMark])).toEqual(EMPTY_RECORD_VIEWS);
});

test('a like changes the identity of journalItems only', () => {
  const updatedViews = applyChanges(views, [buildEntry({ kind: 'like' })]);
  const names = Object.keys(views) as (keyof RecordViews)[];
  expect(names.filter((name) => updatedViews[name] !== views[name])).toEqual(['journalItems']);
});

test('lists are ordered by createdAt, newest first, whatever their updatedAt', () => {
  const newerList = buildRecipeList({ createdAt: '2027-01-05T00:00:00Z' });
  const editedList = { ...list, updatedAt: '2027-02-01T00:00:00Z' };
  expect(applyChanges(views, [editedList, newerList]).lists).toEqual([newerList, editedList]);
});
