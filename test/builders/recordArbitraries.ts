import * as fc from 'fast-check';

import { getRecordId, JOURNAL_KINDS, type UserRecord } from '../../src/domain/records';
import { MAX_LIST_NAME_LENGTH, MAX_SERVINGS } from '../../src/domain/recordSchema';
import { sanitizeText } from '../../src/domain/text';

const timestamp = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2026-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const catalogId = fc.stringMatching(/^(jorum|sibling):[a-z]{1,12}$/);
const servings = fc.integer({ min: 1, max: MAX_SERVINGS });
const text = fc.string({ unit: 'binary', maxLength: MAX_LIST_NAME_LENGTH }).map(sanitizeText);
const listName = text.map((name) => name.trim() || 'Party');

const OPTIONAL = { requiredKeys: [] };

function mergeFields<First, Second>(
  first: fc.Arbitrary<First>,
  second: fc.Arbitrary<Second>,
): fc.Arbitrary<First & Second> {
  return fc.tuple(first, second).map((parts) => ({ ...parts[0], ...parts[1] }));
}

const inventoryItem = fc.record({
  type: fc.constant('inventoryItem' as const),
  ingredientId: catalogId,
  owned: fc.boolean(),
  deleted: fc.boolean(),
});

const recipeMark = fc.record({
  type: fc.constant('recipeMark' as const),
  recipeId: catalogId,
  flagged: fc.boolean(),
  favorite: fc.boolean(),
});

const recipeList = mergeFields(
  fc.record({
    type: fc.constant('recipeList' as const),
    id: fc.uuid({ version: 4 }),
    name: listName,
    recipeIds: fc.uniqueArray(catalogId),
    createdAt: timestamp,
    deleted: fc.boolean(),
  }),
  fc.record(
    {
      servingsByRecipeId: fc.dictionary(catalogId, servings, { noNullPrototype: true }),
    },
    OPTIONAL,
  ),
);

const journalEntry = mergeFields(
  fc.record({
    type: fc.constant('journalEntry' as const),
    id: fc.uuid({ version: 4 }),
    recipeId: catalogId,
    kind: fc.constantFrom(...JOURNAL_KINDS),
    createdAt: timestamp,
    deleted: fc.boolean(),
  }),
  fc.record({ text, occurredAt: timestamp, servings, photoId: fc.uuid({ version: 4 }) }, OPTIONAL),
);

/** Valid records of every type, some with a field that only a sibling app knows. */
export const userRecordArbitrary: fc.Arbitrary<UserRecord> = mergeFields(
  fc.oneof(inventoryItem, recipeMark, recipeList, journalEntry),
  mergeFields(
    fc.record({ updatedAt: timestamp }),
    fc.record({ siblingField: fc.oneof(text, fc.integer(), fc.array(fc.boolean())) }, OPTIONAL),
  ),
);

/** Arrays of records with distinct identities. */
export const userRecordsArbitrary = fc.uniqueArray(userRecordArbitrary, { selector: getRecordId });
