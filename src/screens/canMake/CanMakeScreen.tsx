import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { recipes } from '../../catalog';
import type { Recipe } from '../../catalog/types';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { getMissingIngredientIds } from '../../domain/inventory';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppState } from '../../hooks/useAppStore';
import { useScreenLayout } from '../../theme/useScreenLayout';
import { RecipeSectionList, type RecipeGridRow } from '../shared/RecipeSectionList';
import { BuyNextCard } from './BuyNextCard';

function useRecipesWithMissingCount(missingCount: number): Recipe[] {
  return useAppState(
    useShallow(({ inventory }) =>
      recipes.filter(
        (recipe) => getMissingIngredientIds(recipe, inventory).length === missingCount,
      ),
    ),
  );
}

export function CanMakeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { gridColumnCount, tabBarClearance } = useScreenLayout();
  const hasTicks = useAppState(({ inventory }) =>
    [...inventory.values()].some(({ isTicked }) => isTicked),
  );
  const makeableRecipes = useRecipesWithMissingCount(0);
  const nearlyMakeableRecipes = useRecipesWithMissingCount(1);
  const listRef = useRef<FlatList<RecipeGridRow>>(null);
  useScrollToTop(listRef);

  const inventoryAction = {
    actionLabel: t('inventory.canMake.openInventory'),
    onAction: () => navigation.navigate('Tabs', { screen: 'Inventory' }),
  };
  const summary = t('inventory.canMake.summary', {
    count: makeableRecipes.length,
    total: recipes.length,
  });

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.CanMake')}
        summary={hasTicks ? summary : undefined}
        isFullWidth={gridColumnCount > 1}
      />
      {hasTicks ? (
        <RecipeSectionList
          ref={listRef}
          sections={[
            { label: t('inventory.canMake.ready'), recipes: makeableRecipes },
            { label: t('inventory.canMake.oneAway'), recipes: nearlyMakeableRecipes },
          ]}
          columnCount={gridColumnCount}
          bottomClearance={tabBarClearance}
          detail="missing"
          header={<BuyNextCard />}
          emptyState={
            <EmptyState
              scene="canMake"
              title={t('inventory.canMake.noneTitle')}
              message={t('inventory.canMake.noneMessage')}
              {...inventoryAction}
            />
          }
        />
      ) : (
        <ScreenScrollView bottomClearance={tabBarClearance}>
          <EmptyState scene="canMake" title={t('inventory.canMake.empty')} {...inventoryAction} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
