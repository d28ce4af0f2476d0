import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ingredients } from '../../catalog';
import {
  INGREDIENT_CATEGORIES,
  type Ingredient,
  type IngredientCategory,
} from '../../catalog/types';
import { ChipRow, ToggleChip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { layoutStyles } from '../../components/layoutStyles';
import { keyboardScrollProps, Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { searchIngredients } from '../../domain/search';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useScreenLayout } from '../../theme/useScreenLayout';
import { InventoryRow } from './InventoryRow';
import { InventorySummary } from './InventorySummary';

const nameCollator = new Intl.Collator('en');

/** By category, then by name. */
const SORTED_INGREDIENTS = ingredients
  .filter((ingredient) => !ingredient.isAlwaysAvailable)
  .sort(
    (first, second) =>
      INGREDIENT_CATEGORIES.indexOf(first.category) -
        INGREDIENT_CATEGORIES.indexOf(second.category) ||
      nameCollator.compare(first.name, second.name),
  );

export function InventoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { tabBarClearance } = useScreenLayout();
  const { state } = useAppStore();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<IngredientCategory | null>(null);
  // The stock when "In stock" was selected, so that a row unticked by mistake stays in view.
  const [stockedIds, setStockedIds] = useState<ReadonlySet<string> | null>(null);
  // Selected only under that filter, so that a tick does not otherwise render the screen.
  const inventory = useAppState((current) => stockedIds && current.inventory);
  const listRef = useRef<FlatList<Ingredient>>(null);

  const matchingIngredients = useMemo(() => {
    const matches = new Set(searchIngredients(query));
    return SORTED_INGREDIENTS.filter(
      (ingredient) =>
        matches.has(ingredient) &&
        (category === null || ingredient.category === category) &&
        (stockedIds === null || stockedIds.has(ingredient.id) || inventory?.has(ingredient.id)),
    );
  }, [query, category, stockedIds, inventory]);
  const visibleIngredients = useDeferredValue(matchingIngredients);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, category, stockedIds]);

  function toggleStockFilter(): void {
    setStockedIds(stockedIds ? null : new Set(state.getState().inventory.keys()));
  }

  function showAllIngredients(): void {
    setQuery('');
    setCategory(null);
    setStockedIds(null);
  }

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Inventory')} accessory={<InventorySummary />}>
        <SearchField
          placeholder={t('inventory.searchPlaceholder')}
          query={query}
          onChangeQuery={setQuery}
        />
        <ChipRow>
          <ToggleChip
            icon="checkbox-outline"
            label={t('inventory.inStock')}
            isSelected={stockedIds !== null}
            onToggle={toggleStockFilter}
          />
          {INGREDIENT_CATEGORIES.map((value) => (
            <ToggleChip
              key={value}
              label={t(`inventory.categories.${value}`)}
              isSelected={value === category}
              onToggle={() => setCategory(value === category ? null : value)}
            />
          ))}
        </ChipRow>
      </TabHeader>
      <FlatList
        {...keyboardScrollProps}
        ref={listRef}
        data={visibleIngredients}
        initialNumToRender={14}
        windowSize={5}
        renderItem={({ item, index }) => (
          <InventoryRow
            ingredient={item}
            isFirstInCategory={visibleIngredients[index - 1]?.category !== item.category}
            isLastInCategory={visibleIngredients[index + 1]?.category !== item.category}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            scene="search"
            title={t('inventory.noResults.title')}
            message={t('inventory.noResults.message')}
            actionLabel={t('inventory.noResults.action')}
            onAction={showAllIngredients}
          />
        }
        contentContainerStyle={[
          layoutStyles.content,
          layoutStyles.grow,
          { paddingBottom: tabBarClearance },
        ]}
      />
    </Screen>
  );
}
