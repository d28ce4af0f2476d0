import * as fc from 'fast-check';

import { userRecordArbitrary } from '../../test/builders/recordArbitraries';
import { buildJournalEntry, buildRecipeList, buildRecipeMark } from '../../test/builders/records';
import { isUserRecord, userRecordSchema } from './recordSchema';

test('parsing returns a record of any type unchanged, unknown fields included', () => {
  fc.assert(
    fc.property(userRecordArbitrary, (record) => {
      expect(userRecordSchema.parse(record)).toEqual(record);
    }),
    { seed: 1 },
  );
});

test.each([
  ['a name of 60 emoji', buildRecipeList({ name: '🍋'.repeat(60) })],
  ['null in the optional fields', buildJournalEntry({ text: null, servings: null, photoId: null })],
  ['a timestamp with an offset', buildRecipeMark({ updatedAt: '2027-01-04T07:00:00.000-05:00' })],
])('accepts %s', (_, record) => {
  expect(isUserRecord(record)).toBe(true);
});

test.each([
  ['a name of 61 letters', buildRecipeList({ name: 'a'.repeat(61) })],
  ['an empty name', buildRecipeList({ name: '' })],
  ['1,001 recipes', buildRecipeList({ recipeIds: Array(1001).fill('jorum:a') })],
  ['text of 2,001 characters', buildJournalEntry({ text: 'a'.repeat(2001) })],
  ['text with NUL', buildJournalEntry({ text: 'a\0' })],
  ['fractional servings', buildJournalEntry({ servings: 1.5 })],
  ['a photoId that is a path', buildJournalEntry({ photoId: '../secret' })],
  ['a timestamp without an offset', buildRecipeMark({ updatedAt: '2027-01-04T12:00:00' })],
  ['an unknown type', { ...buildRecipeMark(), type: 'tastingNote' }],
])('refuses %s', (_, record) => {
  expect(isUserRecord(record)).toBe(false);
});
