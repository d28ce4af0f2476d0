import { screen } from '@testing-library/react-native';
import type { JournalEntry } from '../../src/domain/records';
import { formatShortDate } from '../../src/i18n/formatDates';
import { EDIT_DEBOUNCE_MS } from '../../src/sync/syncSession';
import { buildEntry, GLOGG, SIBLING_RECIPE_ID } from '../app/fixtures';
import { layOutList } from '../app/nativeControls';
import { advanceClock, renderApp } from '../app/renderApp';
import {
  deleteEntry,
  getButton,
  getButtonLabels,
  getHeading,
  openRecipe,
  openTab,
  pressButton,
  pressCheckbox,
  queryButton,
  queryHeading,
  search,
  signIn,
} from '../app/userActions';
import { HOUR_MS, START_TIME } from '../fakes/fakeClock';

async function renderJournal(...entries: JournalEntry[]) {
  const device = await renderApp({ records: entries });
  await openTab('Journal');
  return device;
}

const getEntryTitles = () =>
  getButtonLabels(/, (Made|Comment|Liked|Disliked)\b/).map((label) => label.split(' · ')[0]);

describe('Journal', () => {
  test('is newest first and grouped by day', async () => {
    await renderJournal(
      buildEntry({ kind: 'dislike', createdAt: '2027-01-03T20:00:00Z' }),
      buildEntry({ kind: 'like', createdAt: '2027-01-04T11:00:00Z' }),
      buildEntry({ kind: 'made', createdAt: '2027-01-04T10:00:00Z' }),
    );

    expect(getEntryTitles()).toEqual(['Bumbo, Liked', 'Bumbo, Made', 'Bumbo, Disliked']);
    expect(getHeading('Today')).toBeVisible();
    expect(getHeading('Yesterday')).toBeVisible();
  });

  test('an entry at 23:30 on 31 December in New York is under that local date', async () => {
    await renderJournal(buildEntry({ kind: 'like', createdAt: '2027-01-01T04:30:00Z' }));

    expect(getHeading(/December 31|31 December/)).toBeVisible();
    expect(queryHeading(/January/)).not.toBeOnTheScreen();
  });

  test('counts each made recipe once', async () => {
    await renderJournal(
      buildEntry({ kind: 'made' }),
      buildEntry({ kind: 'made' }),
      buildEntry({ kind: 'made', recipeId: GLOGG.id }),
      buildEntry({ kind: 'made', recipeId: SIBLING_RECIPE_ID }),
    );
    expect(screen.getByText('2 of 64 made')).toBeVisible();
  });

  test.each([
    ['kind', () => pressCheckbox('Comments')],
    ['text', () => search('CREME')],
    [
      'recipe',
      async () => {
        await pressButton('All recipes');
        await pressButton('Glögg');
      },
    ],
  ])('filters by %s', async (_criterion, applyFilter) => {
    await renderJournal(
      buildEntry({ kind: 'like' }),
      buildEntry({ recipeId: GLOGG.id, text: 'Good with crème brûlée' }),
    );

    await applyFilter();

    expect(getEntryTitles()).toEqual(['Glögg, Comment']);
  });

  test('a filter without results leads back to all entries', async () => {
    await renderJournal(buildEntry({ kind: 'like' }));
    await pressCheckbox('Dislikes');
    await pressButton('Show all entries');
    expect(getEntryTitles()).toEqual(['Bumbo, Liked']);
  });

  test('a like can be deleted but not edited', async () => {
    await renderJournal(buildEntry({ kind: 'like' }));
    await pressButton(/^Bumbo, Liked/);

    expect(getButton('Delete')).toBeOnTheScreen();
    expect(queryButton('Save')).not.toBeOnTheScreen();
  });

  test('Undo restores a deleted entry', async () => {
    await renderJournal(buildEntry({ text: 'Too sweet' }));
    await deleteEntry(/Too sweet$/);
    expect(getHeading('Your journal is empty')).toBeVisible();

    await pressButton('Undo');

    expect(getButton(/Too sweet$/)).toBeVisible();
  });

  test('Undo stays available when the sync that follows the deletion fails', async () => {
    const device = await renderJournal(buildEntry({ text: 'Too sweet' }));
    await signIn(device);
    device.syncApi.failure = { kind: 'unreachable' };
    await openTab('Journal');
    await deleteEntry(/Too sweet$/);

    await advanceClock(device, EDIT_DEBOUNCE_MS);
    await pressButton('Undo');

    expect(getButton(/Too sweet$/)).toBeVisible();
  });
});

describe('the journal on Recipe Detail', () => {
  test('counts likes and dislikes apart, and for that recipe only', async () => {
    await renderApp({ records: [buildEntry({ kind: 'like', recipeId: GLOGG.id })] });
    await openRecipe('Bumbo');

    await pressButton('Dislike, 0 so far');

    expect(getButtonLabels(/so far$/)).toEqual(['Like, 0 so far', 'Dislike, 1 so far']);
  });

  test('made on the 1st and the 8th, with the 8th deleted, was last made on the 1st', async () => {
    const [firstDate, eighthDate] = ['2026-12-01T17:00:00Z', '2026-12-08T17:00:00Z'] as const;
    await renderApp({
      records: [
        buildEntry({ kind: 'made', createdAt: firstDate }),
        buildEntry({ kind: 'made', createdAt: eighthDate, text: 'Second batch' }),
      ],
    });
    await openRecipe('Bumbo');
    const eighthText = formatShortDate(Date.parse(eighthDate));
    expect(screen.getByText(`Made 2 times, last on ${eighthText}`)).toBeVisible();

    await pressButton(/Second batch$/);
    await pressButton('Delete entry');

    const firstText = formatShortDate(Date.parse(firstDate));
    expect(screen.getByText(`Made once, on ${firstText}`)).toBeVisible();
  });

  test('"See all" opens the Journal filtered by the recipe', async () => {
    const likes = Array.from({ length: 6 }, () => buildEntry({ kind: 'like' }));
    await renderApp({ records: [...likes, buildEntry({ kind: 'like', recipeId: GLOGG.id })] });
    await openRecipe('Bumbo');

    await pressButton('See all 6 entries');

    expect(getEntryTitles()).toEqual(Array(6).fill('Bumbo, Liked'));
  });
});

describe('with 10,000 entries', () => {
  const entries = Array.from({ length: 10_000 }, (_, index) =>
    buildEntry({ kind: 'like', createdAt: new Date(START_TIME - index * HOUR_MS).toISOString() }),
  );

  test('the Journal mounts only the rows near the viewport', async () => {
    await renderJournal(...entries);
    const initialRowCount = getEntryTitles().length;

    await layOutList('journal-list', 80);

    expect(getEntryTitles().length).toBeGreaterThan(initialRowCount);
    expect(getEntryTitles().length).toBeLessThan(50);
  });

  test('a Like writes one record', async () => {
    const device = await renderApp({ records: entries });
    await openRecipe('Bumbo');
    device.storage.writeCount = 0;

    await pressButton('Like, 10000 so far');

    expect(getButton('Like, 10001 so far')).toBeVisible();
    expect(device.storage.writeCount).toBe(1);
  });
});
