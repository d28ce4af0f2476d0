import type { JournalEntry, JournalKind, RecipeList, RecordType } from '../domain/records';
import type { RecordRepository, RecordUpdate } from '../services/recordRepository';

export type EntryContent = Pick<JournalEntry, 'text' | 'occurredAt' | 'servings' | 'photoId'>;

/** The user's edits. Each resolves to false when it was not stored, after reporting the failure. */
export interface RecordActions {
  setIngredientOwned(ingredientId: string, owned: boolean): Promise<boolean>;
  toggleMark(recipeId: string, mark: 'flagged' | 'favorite'): Promise<boolean>;
  createList(name: string, initialize?: (list: RecipeList) => RecipeList): Promise<boolean>;
  /** `update` receives the current list, so that a change that synced meanwhile is kept. */
  editList(listId: string, update: (list: RecipeList) => RecipeList): Promise<boolean>;
  createEntry(recipeId: string, kind: JournalKind, content?: EntryContent): Promise<boolean>;
  editEntry(entry: JournalEntry, changes: EntryContent & { deleted: boolean }): Promise<boolean>;
}

interface RecordActionDependencies {
  recordRepository: RecordRepository;
  generateUuid: () => string;
  onWriteFailure: () => void;
}

export function createRecordActions({
  recordRepository,
  generateUuid,
  onWriteFailure,
}: RecordActionDependencies): RecordActions {
  async function editRecord<Type extends RecordType>(
    type: Type,
    key: string,
    update: RecordUpdate<Type>,
  ): Promise<boolean> {
    try {
      await recordRepository.editRecord(type, key, update);
      return true;
    } catch {
      onWriteFailure();
      return false;
    }
  }

  function buildCommonFields(): Pick<RecipeList, 'id' | 'createdAt' | 'updatedAt' | 'deleted'> {
    const timestamp = new Date(recordRepository.getCorrectedTime()).toISOString();
    return { id: generateUuid(), createdAt: timestamp, updatedAt: timestamp, deleted: false };
  }

  return {
    setIngredientOwned: (ingredientId, owned) =>
      editRecord('inventoryItem', ingredientId, (item) => ({
        ...item,
        type: 'inventoryItem',
        ingredientId,
        owned,
        deleted: false,
      })),

    toggleMark: (recipeId, mark) =>
      editRecord('recipeMark', recipeId, (recipeMark) => ({
        type: 'recipeMark',
        recipeId,
        flagged: false,
        favorite: false,
        ...recipeMark,
        [mark]: !recipeMark?.[mark],
      })),

    createList(name, initialize = (list) => list) {
      const list = initialize({ ...buildCommonFields(), type: 'recipeList', name, recipeIds: [] });
      return editRecord('recipeList', list.id, () => list);
    },

    editList: (listId, update) => editRecord('recipeList', listId, (list) => list && update(list)),

    createEntry(recipeId, kind, content) {
      const fields = { ...buildCommonFields(), ...content, recipeId, kind };
      return editRecord('journalEntry', fields.id, () => ({ ...fields, type: 'journalEntry' }));
    },

    editEntry: (entry, changes) =>
      editRecord('journalEntry', entry.id, (current) => ({ ...(current ?? entry), ...changes })),
  };
}
