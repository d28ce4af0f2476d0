import { useScrollToTop } from '@react-navigation/native';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { CENTURIES, type Recipe } from '../../catalog/types';
import { EmptyState } from '../../components/EmptyState';
import {
  countActiveFilters,
  DEFAULT_RECIPE_FILTERS,
  type RecipeFilters,
} from '../../domain/recipeFilters';
import type { RecipeSortOrder } from '../../domain/recipeSorting';
import { useActions } from '../../hooks/useAppStore';
import { formatCentury } from '../../i18n/formatRecipes';
import { useScreenLayout } from '../../theme/useScreenLayout';
import {
  RecipeSectionList,
  type RecipeGridRow,
  type RecipeSection,
} from '../shared/RecipeSectionList';

const DETAILS_BY_SORT_ORDER = {
  year: 'spirits',
  name: 'spirits',
  strength: 'strength',
  fewestMissing: 'missing',
} as const;

interface RecipeResultsProps {
  recipes: readonly Recipe[];
  query: string;
  filters: RecipeFilters;
  sortOrder: RecipeSortOrder;
}

export const RecipeResults = memo(function RecipeResults({
  recipes,
  query,
  filters,
  sortOrder,
}: RecipeResultsProps): ReactElement {
  const { t } = useTranslation();
  const { gridColumnCount, tabBarClearance } = useScreenLayout();
  const { setRecipeQuery, changeRecipeFilters } = useActions();
  const listRef = useRef<FlatList<RecipeGridRow>>(null);
  const hasFilters = countActiveFilters(filters) > 0;

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filters, sortOrder]);

  function buildSections(): RecipeSection[] {
    if (sortOrder !== 'year') return [{ label: t(`recipes.sortedBy.${sortOrder}`), recipes }];
    if (query.trim() !== '') return [{ label: t('recipes.bestMatches'), recipes }];
    return CENTURIES.map((eraCentury) => ({
      label: formatCentury(t, { eraCentury }),
      recipes: recipes.filter((recipe) => recipe.eraCentury === eraCentury),
    }));
  }

  function showAllRecipes(): void {
    setRecipeQuery('');
    changeRecipeFilters(DEFAULT_RECIPE_FILTERS);
  }

  return (
    <RecipeSectionList
      ref={listRef}
      sections={buildSections()}
      columnCount={gridColumnCount}
      bottomClearance={tabBarClearance}
      detail={DETAILS_BY_SORT_ORDER[sortOrder]}
      emptyState={
        <EmptyState
          scene="search"
          title={t('recipes.noResults.title')}
          message={t(hasFilters ? 'recipes.noResults.filtered' : 'recipes.noResults.search')}
          actionLabel={t('recipes.noResults.action')}
          onAction={showAllRecipes}
        />
      }
    />
  );
});
