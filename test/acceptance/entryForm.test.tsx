import { screen } from '@testing-library/react-native';
import type { JournalEntry } from '../../src/domain/records';
import { formatShortDate } from '../../src/i18n/formatDates';
import { readStoredRecords } from '../app/fakeDevice';
import { buildEntry } from '../app/fixtures';
import { pickDate } from '../app/nativeControls';
import { renderApp } from '../app/renderApp';
import {
  getButton,
  getButtonLabels,
  getHeading,
  goBack,
  openRecipe,
  openTab,
  pressButton,
  pressCheckbox,
  signIn,
  typeText,
} from '../app/userActions';
import { START_TIME } from '../fakes/fakeClock';
import { EMAIL } from '../fakes/testDevice';

async function openNewForm(buttonName: 'Add a comment' | 'I made this') {
  const device = await renderApp();
  await openRecipe('Bumbo');
  await pressButton(buttonName);
  return device;
}

async function openEditForm(entry: JournalEntry) {
  const device = await renderApp({ records: [entry] });
  await openTab('Journal');
  await pressButton(/^Bumbo, /);
  return device;
}

describe('a comment', () => {
  test('shows on the recipe once saved', async () => {
    await openNewForm('Add a comment');
    await typeText('Comment', ' More nutmeg ');
    await pressButton('Save');

    expect(getButton(/^Comment, .*, More nutmeg$/)).toBeVisible();
  });

  test('can be edited', async () => {
    await openEditForm(buildEntry({ text: 'Too sweet' }));
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Too sweet');
    await typeText('Comment', 'Just right');
    await pressButton('Save');

    expect(getButtonLabels(/^Bumbo, Comment/)).toEqual([expect.stringMatching(/Just right$/)]);
  });

  test('is not written when it is saved unchanged', async () => {
    const entry = buildEntry({ text: 'Too sweet' });
    const device = await openEditForm(entry);
    await pressButton('Save');
    expect(readStoredRecords(device)).toEqual([entry]);
  });

  test('cannot be blank', async () => {
    await openNewForm('Add a comment');
    await typeText('Comment', ' \n ');
    await pressButton('Save');
    expect(screen.getByRole('alert', { name: 'Write a comment or add a photo.' })).toBeVisible();
  });

  test('shows a counter only near the limit', async () => {
    await openNewForm('Add a comment');
    await typeText('Comment', 'a'.repeat(1000));
    expect(screen.queryByText(/\/ 2000$/)).not.toBeOnTheScreen();

    await typeText('Comment', 'a'.repeat(1900));

    expect(screen.getByText('1900 / 2000')).toBeVisible();
  });

  test('of 2,000 emoji is saved', async () => {
    const text = '🍋'.repeat(2000);
    const device = await openNewForm('Add a comment');
    await typeText('Comment', text);
    await pressButton('Save');
    expect(readStoredRecords(device)).toMatchObject([{ text }]);
  });

  test('over the limit is refused, and keeps its text', async () => {
    const text = 'a'.repeat(2001);
    const device = await openNewForm('Add a comment');
    await typeText('Comment', text);
    await pressButton('Save');

    expect(screen.getByText('That’s 2001 characters, and the limit is 2000.')).toBeVisible();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue(text);
    expect(readStoredRecords(device)).toEqual([]);
  });

  test('with a NUL and half an emoji is saved and synced', async () => {
    const device = await openNewForm('Add a comment');
    await typeText('Comment', 'Go\0od \uD83C');
    await pressButton('Save');
    await goBack();

    await signIn(device);

    expect(device.server.getRecords(EMAIL)).toMatchObject([{ text: 'Good \uFFFD' }]);
  });
});

describe('leaving the form', () => {
  test('asks nothing when it is unchanged', async () => {
    await openNewForm('Add a comment');
    await goBack();
    expect(getHeading('Ingredients')).toBeVisible();
  });

  test('asks first, and "Keep editing" keeps the text', async () => {
    await openNewForm('Add a comment');
    await typeText('Comment', 'Draft');
    await goBack();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Draft');
  });

  test('asks first, and "Discard" saves nothing', async () => {
    const device = await openNewForm('Add a comment');
    await typeText('Comment', 'Draft');
    await goBack();

    await pressButton('Discard');

    expect(getHeading('Ingredients')).toBeVisible();
    expect(readStoredRecords(device)).toEqual([]);
  });
});

describe('"I made this"', () => {
  test('needs no note', async () => {
    await openNewForm('I made this');
    await pressButton('Save');
    expect(screen.getByText(`Made once, on ${formatShortDate(START_TIME)}`)).toBeVisible();
  });

  test('refuses servings that are out of range', async () => {
    const device = await openNewForm('I made this');
    await typeText('Servings', '501');
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: /whole number from 1 to 500/ })).toBeVisible();
    expect(readStoredRecords(device)).toEqual([]);
  });

  test('can be dated yesterday', async () => {
    await openNewForm('I made this');
    await pressCheckbox('Yesterday');
    await pressButton('Save');
    await goBack();

    await openTab('Journal');

    expect(getHeading('Yesterday')).toBeVisible();
  });

  test('dating back sets occurredAt and leaves createdAt', async () => {
    const entry = buildEntry({ kind: 'made' });
    const occurredAt = '2026-12-25T12:00:00.000Z';
    const device = await openEditForm(entry);

    await pickDate(new Date(occurredAt), () => pressButton('Pick a date'));
    await pressButton('Save');

    expect(readStoredRecords(device)).toMatchObject([{ occurredAt, createdAt: entry.createdAt }]);
  });

  test('a note can be cleared', async () => {
    await openEditForm(buildEntry({ kind: 'made', text: 'Too sweet' }));
    await typeText('Note (optional)', '');
    await pressButton('Save');
    expect(getButton(/^Bumbo, Made/)).not.toHaveAccessibleName(/Too sweet/);
  });
});
