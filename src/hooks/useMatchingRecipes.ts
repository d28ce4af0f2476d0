import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Recipe } from '../catalog/types';
import { filterRecipes } from '../domain/recipeFilters';
import { sortRecipes } from '../domain/recipeSorting';
import { searchRecipes } from '../domain/search';
import { useAppState } from './useAppStore';

/** The recipes that pass the search and the filters. Under the default order, a search ranks them. */
export function useMatchingRecipes(): readonly Recipe[] {
  const query = useAppState((state) => state.recipeQuery);
  const searchResults = useMemo(() => searchRecipes(query), [query]);
  return useAppState(
    useShallow((state) => {
      const matches = filterRecipes(searchResults, state.recipeFilters, state);
      // `searchRecipes` returns the catalog's order, which is by year, for a blank query.
      if (state.recipeSortOrder === 'year') return matches;
      return sortRecipes(matches, state.recipeSortOrder, state.inventory);
    }),
  );
}
