import type { InventoryItem, JournalEntry, RecipeList, RecipeMark } from '../../src/domain/records';
import { START_TIME } from '../fakes/fakeClock';

const TIMESTAMP = new Date(START_TIME).toISOString();
const RECIPE_ID = 'jorum:fish-house-punch';

let uuidCount = 0;

/** A deterministic UUID that differs on every call. */
export function generateUuid(): string {
  uuidCount += 1;
  return `00000000-0000-4000-8000-${uuidCount.toString(16).padStart(12, '0')}`;
}

export function buildInventoryItem(overrides: Partial<InventoryItem> = {}): InventoryItem {
  return {
    type: 'inventoryItem',
    ingredientId: 'jorum:rum',
    owned: true,
    updatedAt: TIMESTAMP,
    deleted: false,
    ...overrides,
  };
}

export function buildRecipeMark(overrides: Partial<RecipeMark> = {}): RecipeMark {
  return {
    type: 'recipeMark',
    recipeId: RECIPE_ID,
    flagged: false,
    favorite: false,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildRecipeList(overrides: Partial<RecipeList> = {}): RecipeList {
  return {
    type: 'recipeList',
    id: generateUuid(),
    name: 'Party',
    recipeIds: [],
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    deleted: false,
    ...overrides,
  };
}

export function buildJournalEntry(overrides: Partial<JournalEntry> = {}): JournalEntry {
  return {
    type: 'journalEntry',
    id: generateUuid(),
    recipeId: RECIPE_ID,
    kind: 'comment',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    deleted: false,
    ...overrides,
  };
}
