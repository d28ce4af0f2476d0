import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { AppActions, AppState } from '../store/appState';
import type { AppStore } from '../store/appStore';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const appStore = use(AppStoreContext);
  if (!appStore) throw new Error('AppStoreContext has no provider');
  return appStore;
}

/** Renders again only when the selected value changes identity. */
export function useAppState<Value>(selectValue: (state: AppState) => Value): Value {
  return useStore(useAppStore().state, selectValue);
}

export function useActions(): AppActions {
  return useAppStore().actions;
}
