import { computeEffectiveInventory, type EffectiveInventory } from '../domain/inventory';
import { getMadeRecipeIds, updateJournalItems, type JournalItem } from '../domain/journal';
import type { RecipeList, RecordOfType, RecordType, UserRecord } from '../domain/records';
import type { RecordChanges } from '../services/recordRepository';

/** The records, in the forms that screens read. A view keeps its identity until it changes. */
export interface RecordViews {
  tickedIngredientIds: ReadonlySet<string>;
  inventory: EffectiveInventory;
  flaggedRecipeIds: ReadonlySet<string>;
  favoriteRecipeIds: ReadonlySet<string>;
  /** Newest first, without tombstones. */
  lists: readonly RecipeList[];
  journalItems: readonly JournalItem[];
  madeRecipeIds: ReadonlySet<string>;
}

export const EMPTY_RECORD_VIEWS: RecordViews = {
  tickedIngredientIds: new Set(),
  inventory: computeEffectiveInventory(new Set()),
  flaggedRecipeIds: new Set(),
  favoriteRecipeIds: new Set(),
  lists: [],
  journalItems: [],
  madeRecipeIds: new Set(),
};

interface TypedChanges<Type extends RecordType> {
  changed: RecordOfType<Type>[];
  removed: RecordOfType<Type>[];
}

/** Returns undefined when no record of `type` changed. */
function selectChanges<Type extends RecordType>(
  { changedRecords, removedRecords }: RecordChanges,
  type: Type,
): TypedChanges<Type> | undefined {
  const hasType = (record: UserRecord): record is RecordOfType<Type> => record.type === type;
  const changed = changedRecords.filter(hasType);
  const removed = removedRecords.filter(hasType);
  return changed.length + removed.length > 0 ? { changed, removed } : undefined;
}

function updateIdSet<Type extends RecordType>(
  ids: ReadonlySet<string>,
  { changed, removed }: TypedChanges<Type>,
  getId: (record: RecordOfType<Type>) => string,
  isMember: (record: RecordOfType<Type>) => boolean,
): Set<string> {
  const updatedIds = new Set(ids);
  for (const record of [...changed, ...removed]) updatedIds.delete(getId(record));
  for (const record of changed.filter(isMember)) updatedIds.add(getId(record));
  return updatedIds;
}

function updateInventoryViews(
  views: RecordViews,
  changes: TypedChanges<'inventoryItem'>,
): Partial<RecordViews> {
  const tickedIngredientIds = updateIdSet(
    views.tickedIngredientIds,
    changes,
    (item) => item.ingredientId,
    (item) => item.owned && !item.deleted,
  );
  return { tickedIngredientIds, inventory: computeEffectiveInventory(tickedIngredientIds) };
}

function updateMarkViews(
  views: RecordViews,
  changes: TypedChanges<'recipeMark'>,
): Partial<RecordViews> {
  const getRecipeId = (mark: RecordOfType<'recipeMark'>): string => mark.recipeId;
  const { flaggedRecipeIds, favoriteRecipeIds } = views;
  return {
    flaggedRecipeIds: updateIdSet(flaggedRecipeIds, changes, getRecipeId, (mark) => mark.flagged),
    favoriteRecipeIds: updateIdSet(
      favoriteRecipeIds,
      changes,
      getRecipeId,
      (mark) => mark.favorite,
    ),
  };
}

function updateListViews(
  views: RecordViews,
  { changed, removed }: TypedChanges<'recipeList'>,
): Partial<RecordViews> {
  const staleIds = new Set([...changed, ...removed].map(({ id }) => id));
  const lists = views.lists
    .filter(({ id }) => !staleIds.has(id))
    .concat(changed.filter((list) => !list.deleted))
    .sort(
      (first, second) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt) ||
        (first.id < second.id ? -1 : 1),
    );
  return { lists };
}

function updateJournalViews(
  views: RecordViews,
  { changed, removed }: TypedChanges<'journalEntry'>,
): Partial<RecordViews> {
  const journalItems = updateJournalItems(views.journalItems, changed, removed);
  const hasMadeEntry = [...changed, ...removed].some((entry) => entry.kind === 'made');
  const madeRecipeIds = hasMadeEntry ? getMadeRecipeIds(journalItems) : views.madeRecipeIds;
  return { journalItems, madeRecipeIds };
}

/** Returns only the views that `changes` affects. */
export function updateRecordViews(
  views: RecordViews,
  changes: RecordChanges,
): Partial<RecordViews> {
  const inventoryChanges = selectChanges(changes, 'inventoryItem');
  const markChanges = selectChanges(changes, 'recipeMark');
  const listChanges = selectChanges(changes, 'recipeList');
  const journalChanges = selectChanges(changes, 'journalEntry');
  return {
    ...(inventoryChanges && updateInventoryViews(views, inventoryChanges)),
    ...(markChanges && updateMarkViews(views, markChanges)),
    ...(listChanges && updateListViews(views, listChanges)),
    ...(journalChanges && updateJournalViews(views, journalChanges)),
  };
}
