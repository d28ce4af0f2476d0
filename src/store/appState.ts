import type { JournalFilter } from '../domain/journal';
import type { RecipeFilters } from '../domain/recipeFilters';
import type { RecipeSortOrder } from '../domain/recipeSorting';
import type { Settings } from '../domain/settings';
import type { SyncSnapshot } from '../sync/syncEngineTypes';
import type { RecordActions } from './recordActions';
import type { RecordViews } from './recordViews';

export interface ToastContent {
  message: string;
  tone: 'success' | 'warning' | 'danger' | 'neutral';
  action?: { label: string; onPress: () => void };
}

export interface AppState extends RecordViews {
  loadStatus: 'loading' | 'ready' | 'failed';
  /** Stored values that could not be read. They stay in storage. */
  unreadableCount: number;
  settings: Settings;
  recipeQuery: string;
  recipeFilters: RecipeFilters;
  recipeSortOrder: RecipeSortOrder;
  journalFilter: JournalFilter;
  sync: SyncSnapshot;
  toast: (ToastContent & { id: number }) | null;
}

export interface AppActions extends RecordActions {
  /** Reads the stored data and starts syncing. After a failure it can be called again. */
  startApp(): Promise<void>;
  stopApp(): void;
  changeSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): Promise<void>;
  setRecipeQuery(query: string): void;
  changeRecipeFilters(changes: Partial<RecipeFilters>): void;
  setRecipeSortOrder(order: RecipeSortOrder): void;
  changeJournalFilter(changes: Partial<JournalFilter>): void;
  showToast(content: ToastContent): void;
  dismissToast(): void;
}
