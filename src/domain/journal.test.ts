import * as fc from 'fast-check';
import { buildEntry, BUMBO, GLOGG, SIBLING_RECIPE_ID } from '../../test/app/fixtures';
import {
  DEFAULT_JOURNAL_FILTER,
  filterJournalItems,
  getMadeRecipeIds,
  getRecipeJournal,
  updateJournalItems,
  type JournalItem,
} from './journal';
import type { JournalEntry } from './records';

const buildItems = (...entries: JournalEntry[]) => updateJournalItems([], entries, []);
const getEntries = (items: readonly JournalItem[]) => items.map(({ entry }) => entry);

describe('updateJournalItems', () => {
  test('orders by occurredAt before createdAt, across UTC offsets', () => {
    const datedBack = buildEntry({ occurredAt: '2026-12-01T12:00:00Z' });
    const earlier = buildEntry({ createdAt: '2026-12-02T10:00:00+09:00' });
    const later = buildEntry({ createdAt: '2026-12-02T02:00:00Z' });

    expect(getEntries(buildItems(datedBack, earlier, later))).toEqual([later, earlier, datedBack]);
  });

  test('merges a change of 1,000 entries into the existing order', () => {
    const entries = Array.from({ length: 1001 }, (_, index) =>
      buildEntry({ createdAt: new Date(index).toISOString() }),
    );
    const otherEntries = entries.filter((_, index) => index !== 500);

    const items = updateJournalItems(buildItems(entries[500]!), otherEntries, []);

    expect(getEntries(items)).toEqual([...entries].reverse());
  });

  test('omits tombstones and entries of unknown recipes', () => {
    const entries = [buildEntry({ deleted: true }), buildEntry({ recipeId: SIBLING_RECIPE_ID })];
    expect(buildItems(...entries)).toEqual([]);
  });

  test('drops a removed entry, and keeps the identity of other items', () => {
    const [keptEntry, removedEntry] = [buildEntry(), buildEntry()];
    const items = buildItems(keptEntry, removedEntry);

    const updatedItems = updateJournalItems(items, [], [removedEntry]);

    expect(updatedItems).toHaveLength(1);
    expect(updatedItems[0]).toBe(items[0]);
  });

  test('single changes in any order equal one build from the final entries', () => {
    const entryArbitrary = fc
      .record({ id: fc.constantFrom(...'abcdefgh'), time: fc.nat(4), deleted: fc.boolean() })
      .map(({ time, ...fields }) =>
        buildEntry({ ...fields, createdAt: new Date(time).toISOString() }),
      );

    fc.assert(
      fc.property(fc.array(entryArbitrary, { maxLength: 40 }), (changes) => {
        const items = changes.reduce(
          (current, entry) => updateJournalItems(current, [entry], []),
          buildItems(),
        );
        const finalEntries = new Map(changes.map((entry) => [entry.id, entry])).values();
        expect(items).toEqual(buildItems(...finalEntries));
      }),
      { seed: 1 },
    );
  });
});

describe('filterJournalItems', () => {
  const like = buildEntry({ kind: 'like' });
  const comment = buildEntry({ text: 'Crème (brûlée)' });
  const gloggLike = buildEntry({ kind: 'like', recipeId: GLOGG.id });

  test.each([
    [{ query: '  ' }, [like, comment, gloggLike]],
    [{ kind: 'like' as const, recipeId: BUMBO.id }, [like]],
    [{ query: 'GLOGG' }, [gloggLike]],
    [{ query: 'bumbo creme' }, [comment]],
    [{ query: '(brulee' }, [comment]],
  ])('applies %j', (filter, expectedEntries) => {
    const items = buildItems(like, comment, gloggLike);
    const matches = filterJournalItems(items, { ...DEFAULT_JOURNAL_FILTER, ...filter });
    expect(getEntries(matches)).toEqual(expectedEntries);
  });
});

describe('per-recipe totals', () => {
  const items = buildItems(
    buildEntry({ kind: 'like' }),
    buildEntry({ kind: 'made', occurredAt: '2026-12-01T12:00:00Z' }),
    buildEntry({ kind: 'made', occurredAt: '2026-12-08T12:00:00Z' }),
    buildEntry({ kind: 'like', recipeId: GLOGG.id }),
  );

  test('getRecipeJournal counts by kind and finds the latest "made" time', () => {
    expect(getRecipeJournal(items, BUMBO.id)).toMatchObject({
      countsByKind: { made: 2, comment: 0, like: 1, dislike: 0 },
      lastMadeTime: Date.parse('2026-12-08T12:00:00Z'),
    });
  });

  test('getMadeRecipeIds ignores other kinds', () => {
    expect(getMadeRecipeIds(items)).toEqual(new Set([BUMBO.id]));
  });
});
