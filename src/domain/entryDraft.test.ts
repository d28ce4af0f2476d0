import { buildEntry, PHOTO_ID } from '../../test/app/fixtures';
import { DAY_MS, HOUR_MS, START_TIME } from '../../test/fakes/fakeClock';
import { buildDraft, getDraftContent, hasDraftChanged, validateDraft } from './entryDraft';

const emptyDraft = buildDraft(buildEntry({ text: null, servings: null, photoId: null }));

test('buildDraft reads every field, with occurredAt as the time', () => {
  const occurredAt = '2026-12-25T12:00:00Z';
  expect(
    buildDraft(buildEntry({ text: 'Good', servings: 12, photoId: PHOTO_ID, occurredAt })),
  ).toEqual({
    text: 'Good',
    servingsText: '12',
    time: Date.parse(occurredAt),
    photo: { photoId: PHOTO_ID },
  });
});

test.each([
  [{ text: ' \n' }, false],
  [{ time: START_TIME + HOUR_MS }, false],
  [{ text: 'a' }, true],
  [{ servingsText: '3' }, true],
  [{ time: START_TIME - DAY_MS }, true],
  [{ photo: { uri: 'file:///photo.jpg' } }, true],
])('hasDraftChanged with %j is %s', (changes, expected) => {
  expect(hasDraftChanged({ ...emptyDraft, ...changes }, emptyDraft)).toBe(expected);
});

test.each([
  ['an empty "made" entry', 'made', {}, {}],
  ['a blank comment', 'comment', { text: ' \0 ' }, { text: 'blank' }],
  ['a comment with only a photo', 'comment', { photo: { photoId: PHOTO_ID } }, {}],
  ['2,000 emoji and a space', 'comment', { text: `${'🍋'.repeat(2000)} ` }, {}],
  ['2,001 letters', 'made', { text: 'a'.repeat(2001) }, { text: 'tooLong' }],
  ['0 servings', 'made', { servingsText: '0' }, { servings: 'invalid' }],
] as const)('validateDraft checks %s', (_case, kind, changes, expectedErrors) => {
  expect(validateDraft({ ...emptyDraft, ...changes }, kind)).toEqual(expectedErrors);
});

describe('getDraftContent', () => {
  test('normalizes the text and parses the servings', () => {
    const draft = { ...emptyDraft, text: ' a\r\nb\0 ', servingsText: ' 12 ' };
    expect(getDraftContent(draft, emptyDraft)).toEqual({ text: 'a\nb', servings: 12 });
  });

  test('clears empty fields, and has no occurredAt key that would clear a stored date', () => {
    expect(getDraftContent(emptyDraft, emptyDraft)).toStrictEqual({
      text: undefined,
      servings: undefined,
    });
  });

  test('sets occurredAt when the day changed', () => {
    const draft = { ...emptyDraft, time: START_TIME - DAY_MS };
    expect(getDraftContent(draft, emptyDraft).occurredAt).toBe('2027-01-03T12:00:00.000Z');
  });
});
