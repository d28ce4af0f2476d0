import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layoutStyles } from '../../components/layoutStyles';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { countActiveFilters } from '../../domain/recipeFilters';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useMatchingRecipes } from '../../hooks/useMatchingRecipes';
import { useScreenLayout } from '../../theme/useScreenLayout';
import { QuickFilters } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { RecipeResults } from './RecipeResults';

export function RecipesScreen(): ReactElement {
  const { t } = useTranslation();
  const { gridColumnCount } = useScreenLayout();
  const { setRecipeQuery } = useActions();
  const query = useAppState((state) => state.recipeQuery);
  const filters = useAppState((state) => state.recipeFilters);
  const sortOrder = useAppState((state) => state.recipeSortOrder);
  const recipes = useMatchingRecipes();
  // The field or chip responds first, and the rows follow in a background render.
  const results = useDeferredValue(
    useMemo(() => ({ recipes, query, filters, sortOrder }), [recipes, query, filters, sortOrder]),
  );
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const filterCount = countActiveFilters(filters);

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
      <RecipeResults {...results} />
      {isFilterSheetOpen && (
        <FilterSheet matchCount={recipes.length} onDismiss={() => setIsFilterSheetOpen(false)} />
      )}
    </Screen>
  );
}
