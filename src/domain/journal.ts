import { findRecipe } from '../catalog';
import type { Recipe } from '../catalog/types';
import { memoize } from './memoize';
import type { JournalEntry, JournalKind } from './records';
import { createTextMatcher, normalizeSearchText, type SearchText } from './searchText';

/** A visible journal entry, with the values that sorting and searching need computed once. */
export interface JournalItem {
  entry: JournalEntry;
  recipe: Recipe;
  /** When the entry happened, in milliseconds since the epoch. */
  time: number;
  searchText: SearchText;
}

export interface JournalFilter {
  recipeId: string | null;
  kind: JournalKind | null;
  query: string;
}

/** With more new items than this, as on start, sorting everything beats inserting each. */
const MAX_INSERTION_COUNT = 500;

export const DEFAULT_JOURNAL_FILTER: JournalFilter = { recipeId: null, kind: null, query: '' };

export interface RecipeJournal {
  items: JournalItem[];
  countsByKind: Record<JournalKind, number>;
  lastMadeTime: number | undefined;
}

export function getEntryTime(entry: JournalEntry): number {
  return Date.parse(entry.occurredAt ?? entry.createdAt);
}

/** Likes and dislikes can only be deleted. */
export function isEditableEntry({ kind }: JournalEntry): boolean {
  return kind === 'made' || kind === 'comment';
}

const getRecipeSearchText = memoize((recipe: Recipe) => normalizeSearchText(recipe.name));

/** Leaves out tombstones and the entries of recipes that this catalog lacks. */
function buildJournalItems(entries: readonly JournalEntry[]): JournalItem[] {
  const items: JournalItem[] = [];
  for (const entry of entries) {
    const recipe = findRecipe(entry.recipeId);
    if (!recipe || entry.deleted) continue;
    const name = getRecipeSearchText(recipe);
    const searchText = entry.text ? `${name} ${normalizeSearchText(entry.text)}` : name;
    items.push({ entry, recipe, time: getEntryTime(entry), searchText: searchText as SearchText });
  }
  return items;
}

/** Newest first. The id breaks ties, so that every device shows one order. */
function compareItems(first: JournalItem, second: JournalItem): number {
  return second.time - first.time || (first.entry.id < second.entry.id ? -1 : 1);
}

/** The index of the first of the sorted `items` that follows `item`. */
function findInsertionIndex(items: readonly JournalItem[], item: JournalItem): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const middleItem = items[middleIndex];
    if (middleItem && compareItems(middleItem, item) < 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/**
 * Applies changes to the sorted `items`. Unchanged items keep their identity, so that their
 * rows do not render again, and one change does not sort the whole journal.
 */
export function updateJournalItems(
  items: readonly JournalItem[],
  changedEntries: readonly JournalEntry[],
  removedEntries: readonly JournalEntry[],
): JournalItem[] {
  const staleIds = new Set([...changedEntries, ...removedEntries].map(({ id }) => id));
  const keptItems = items.filter((item) => !staleIds.has(item.entry.id));
  const addedItems = buildJournalItems(changedEntries);
  if (addedItems.length > MAX_INSERTION_COUNT)
    return keptItems.concat(addedItems).sort(compareItems);

  const segments: JournalItem[][] = [];
  let startIndex = 0;
  for (const item of addedItems.sort(compareItems)) {
    const endIndex = findInsertionIndex(keptItems, item);
    segments.push(keptItems.slice(startIndex, endIndex), [item]);
    startIndex = endIndex;
  }
  return ([] as JournalItem[]).concat(...segments, keptItems.slice(startIndex));
}

export function filterJournalItems(
  items: readonly JournalItem[],
  { recipeId, kind, query }: JournalFilter,
): readonly JournalItem[] {
  let matches = items;
  if (recipeId !== null) matches = matches.filter((item) => item.entry.recipeId === recipeId);
  if (kind !== null) matches = matches.filter((item) => item.entry.kind === kind);
  if (query.trim() === '') return matches;
  const isMatch = createTextMatcher(query);
  return matches.filter((item) => isMatch(item.searchText));
}

/** Counters are derived from the entries, which keeps them consistent across devices. */
export function getRecipeJournal(items: readonly JournalItem[], recipeId: string): RecipeJournal {
  const recipeItems = items.filter((item) => item.entry.recipeId === recipeId);
  const countsByKind = { made: 0, comment: 0, like: 0, dislike: 0 };
  for (const { entry } of recipeItems) countsByKind[entry.kind] += 1;
  const lastMadeTime = recipeItems.find((item) => item.entry.kind === 'made')?.time;
  return { items: recipeItems, countsByKind, lastMadeTime };
}

export function getMadeRecipeIds(items: readonly JournalItem[]): Set<string> {
  const madeItems = items.filter((item) => item.entry.kind === 'made');
  return new Set(madeItems.map((item) => item.entry.recipeId));
}
