import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type FlatList } from 'react-native';
import { CENTURIES } from '../../catalog/types';
import { EmptyState } from '../../components/EmptyState';
import { layoutStyles } from '../../components/layoutStyles';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { countActiveFilters, DEFAULT_RECIPE_FILTERS } from '../../domain/recipeFilters';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useMatchingRecipes } from '../../hooks/useMatchingRecipes';
import { formatCentury } from '../../i18n/formatRecipes';
import { useScreenLayout } from '../../theme/useScreenLayout';
import {
  RecipeSectionList,
  type RecipeGridRow,
  type RecipeSection,
} from '../shared/RecipeSectionList';
import { QuickFilters } from './FilterChips';
import { FilterSheet } from './FilterSheet';

const DETAILS_BY_SORT_ORDER = {
  year: 'spirits',
  name: 'spirits',
  strength: 'strength',
  fewestMissing: 'missing',
} as const;

export function RecipesScreen(): ReactElement {
  const { t } = useTranslation();
  const { gridColumnCount, tabBarClearance } = useScreenLayout();
  const { setRecipeQuery, changeRecipeFilters } = useActions();
  const query = useAppState((state) => state.recipeQuery);
  const filters = useAppState((state) => state.recipeFilters);
  const sortOrder = useAppState((state) => state.recipeSortOrder);
  const recipes = useMatchingRecipes();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const listRef = useRef<FlatList<RecipeGridRow>>(null);
  const filterCount = countActiveFilters(filters);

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
    <Screen>
      <TabHeader
        title={t('common.tabs.Recipes')}
        summary={t('recipes.punchCount', { count: recipes.length })}
        isFullWidth={gridColumnCount > 1}
      >
        <View style={layoutStyles.buttonRow}>
          <View style={layoutStyles.fill}>
            <SearchField
              placeholder={t('recipes.searchPlaceholder')}
              query={query}
              onChangeQuery={setRecipeQuery}
            />
          </View>
          <RoundButton
            icon="options-outline"
            label={t(filterCount > 0 ? 'recipes.filters.active' : 'recipes.filters.title', {
              count: filterCount,
            })}
            badgeCount={filterCount}
            onPress={() => setIsFilterSheetOpen(true)}
          />
        </View>
        <QuickFilters />
      </TabHeader>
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
            message={t(filterCount > 0 ? 'recipes.noResults.filtered' : 'recipes.noResults.search')}
            actionLabel={t('recipes.noResults.action')}
            onAction={showAllRecipes}
          />
        }
      />
      {isFilterSheetOpen && (
        <FilterSheet matchCount={recipes.length} onDismiss={() => setIsFilterSheetOpen(false)} />
      )}
    </Screen>
  );
}
