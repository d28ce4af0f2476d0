import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_JOURNAL_FILTER } from '../domain/journal';
import { DEFAULT_RECIPE_FILTERS } from '../domain/recipeFilters';
import { getDefaultSettings } from '../domain/settings';
import { i18n } from '../i18n';
import { createRecordRepository, type RecordRepository } from '../services/recordRepository';
import { createSettingsRepository } from '../services/settingsRepository';
import { createSyncEngine } from '../sync/syncEngine';
import type { SyncEngine } from '../sync/syncEngineTypes';
import type { AppServices } from './appServices';
import type { AppActions, AppState, ToastContent } from './appState';
import { createRecordActions } from './recordActions';
import { EMPTY_RECORD_VIEWS, updateRecordViews } from './recordViews';

/** One running app. Nothing is shared between two, so a test can run several devices. */
export interface AppStore {
  state: StoreApi<AppState>;
  actions: AppActions;
  services: AppServices;
  recordRepository: RecordRepository;
  syncEngine: SyncEngine;
}

export function createAppStore(services: AppServices): AppStore {
  const recordRepository = createRecordRepository(services);
  const settingsRepository = createSettingsRepository(services.storage);
  const syncEngine = createSyncEngine({ ...services, recordRepository });
  const defaultSettings = getDefaultSettings(services.regionCode);
  let toastCount = 0;

  const state = createStore<AppState>(() => ({
    ...EMPTY_RECORD_VIEWS,
    loadStatus: 'loading',
    unreadableCount: 0,
    settings: defaultSettings,
    recipeQuery: '',
    recipeFilters: DEFAULT_RECIPE_FILTERS,
    recipeSortOrder: 'year',
    journalFilter: DEFAULT_JOURNAL_FILTER,
    sync: syncEngine.getSnapshot(),
    toast: null,
  }));
  const { setState } = state;

  function showToast(content: ToastContent): void {
    toastCount += 1;
    setState({ toast: { ...content, id: toastCount } });
  }

  function showWriteFailure(): void {
    showToast({ message: i18n.t('common.saveFailed'), tone: 'danger' });
  }

  async function loadStoredData(): Promise<Partial<AppState>> {
    const [{ unreadableCount }, settings] = await Promise.all([
      recordRepository.load(),
      settingsRepository.loadSettings(defaultSettings),
    ]);
    const changes = { changedRecords: recordRepository.getRecords(), removedRecords: [] };
    return { ...updateRecordViews(EMPTY_RECORD_VIEWS, changes), unreadableCount, settings };
  }

  async function startApp(): Promise<void> {
    try {
      setState({ ...(await loadStoredData()), loadStatus: 'ready' });
    } catch {
      setState({ loadStatus: 'failed' });
      return;
    }
    const count = state.getState().unreadableCount;
    if (count > 0) showToast({ message: i18n.t('common.unreadable', { count }), tone: 'danger' });
    await syncEngine.start();
  }

  recordRepository.subscribe((changes) => setState((views) => updateRecordViews(views, changes)));
  recordRepository.subscribeToWrites(() => {
    const unreadableCount = recordRepository.countUnreadableValues();
    if (unreadableCount !== state.getState().unreadableCount) setState({ unreadableCount });
  });
  syncEngine.subscribe(() => setState({ sync: syncEngine.getSnapshot() }));
  syncEngine.subscribeToFailures(({ kind }) => {
    // An edit triggers a sync, whose failure must not take away that edit's Undo.
    if (state.getState().toast?.action) return;
    showToast({ message: i18n.t(`account.failureToast.${kind}`), tone: 'warning' });
  });

  const actions: AppActions = {
    ...createRecordActions({
      recordRepository,
      generateUuid: services.generateUuid,
      onWriteFailure: showWriteFailure,
    }),
    startApp,
    stopApp: () => syncEngine.stop(),
    async changeSetting(name, value) {
      // The choice applies even when it cannot be stored, so a full disk never blocks the app.
      setState(({ settings }) => ({ settings: { ...settings, [name]: value } }));
      await settingsRepository.saveSetting(name, value).catch(showWriteFailure);
    },
    setRecipeQuery: (recipeQuery) => setState({ recipeQuery }),
    changeRecipeFilters: (changes) =>
      setState(({ recipeFilters }) => ({ recipeFilters: { ...recipeFilters, ...changes } })),
    setRecipeSortOrder: (recipeSortOrder) => setState({ recipeSortOrder }),
    changeJournalFilter: (changes) =>
      setState(({ journalFilter }) => ({ journalFilter: { ...journalFilter, ...changes } })),
    showToast,
    dismissToast: () => setState({ toast: null }),
  };

  return { state, actions, services, recordRepository, syncEngine };
}
