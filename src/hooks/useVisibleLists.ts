import { useMemo } from 'react';
import { isListVisible } from '../domain/lists';
import type { RecipeList } from '../domain/records';
import { useAppState } from './useAppStore';

export function useVisibleLists(): RecipeList[] {
  const lists = useAppState((state) => state.lists);
  return useMemo(() => lists.filter(isListVisible), [lists]);
}
