import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { AppButton } from '../../components/AppButton';
import { Deferred } from '../../components/Deferred';
import { EmptyState } from '../../components/EmptyState';
import { layoutStyles } from '../../components/layoutStyles';
import { RoundButton } from '../../components/RoundButton';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenTitle, StackHeader } from '../../components/ScreenHeader';
import { formatMenuTotals } from '../../documents/documentLabels';
import { moveRecipe } from '../../domain/lists';
import { getMenuItems, type MenuItem } from '../../domain/menu';
import type { RecipeList } from '../../domain/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useActions, useAppState } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { ListEditDialog, type ListEditStep } from '../shared/ListEditDialog';
import { MissingListScreen } from '../shared/MissingListScreen';
import { AddRecipesSheet } from './AddRecipesSheet';
import { GuestPlanSheet } from './GuestPlanSheet';
import { MenuItemCard } from './MenuItemCard';
import { ShareListButton } from './ShareListButton';
import { Timeline } from './Timeline';

const DRAG_ACTIVATION_DISTANCE = 8;

export function ListDetailScreen({ route }: ScreenProps<'ListDetail'>): ReactElement {
  const list = useAppState(({ lists }) => lists.find(({ id }) => id === route.params.listId));
  return list ? <ListDetail list={list} /> : <MissingListScreen />;
}

function ListDetail({ list }: { list: RecipeList }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { editList } = useActions();
  const [editStep, setEditStep] = useState<ListEditStep | null>(null);
  const [openSheet, setOpenSheet] = useState<'recipes' | 'guests' | null>(null);
  const storedItems = useMemo(() => getMenuItems(list), [list]);
  // ReorderableList expects `data` to change within `onReorder`, before the write has started.
  const [movedItems, setMovedItems] = useState<MenuItem[] | null>(null);
  const items = movedItems ?? storedItems;
  const hasItems = items.length > 0;
  // Only vertical movement starts a drag, which leaves the swipe back to the navigator.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE]),
    [],
  );

  async function moveItem(fromIndex: number, toIndex: number): Promise<void> {
    const [item, target] = [items[fromIndex], items[toIndex]];
    if (!item || !target) return;
    setMovedItems(reorderItems(items, fromIndex, toIndex));
    await editList(list.id, (current) => moveRecipe(current, item.recipe.id, target.recipe.id));
    setMovedItems(null);
  }

  return (
    <Screen>
      <StackHeader>
        {hasItems && <ShareListButton title={list.name} items={items} />}
        <RoundButton
          icon="ellipsis-horizontal"
          label={t('lists.options', { name: list.name })}
          onPress={() => setEditStep('menu')}
        />
      </StackHeader>
      <ReorderableList
        testID="menu-items"
        data={items}
        keyExtractor={({ recipe }) => recipe.id}
        panGesture={panGesture}
        initialNumToRender={6}
        shouldUpdateActiveItem
        onReorder={({ from, to }) => moveItem(from, to)}
        renderItem={({ item, index }) => (
          <MenuItemCard
            {...item}
            list={list}
            onMoveUp={index > 0 ? () => moveItem(index, index - 1) : undefined}
            onMoveDown={index < items.length - 1 ? () => moveItem(index, index + 1) : undefined}
          />
        )}
        ListHeaderComponent={
          <ScreenTitle
            title={list.name}
            summary={hasItems ? formatMenuTotals(t, items) : undefined}
          />
        }
        ListEmptyComponent={
          <EmptyState
            scene="lists"
            title={t('lists.detail.emptyTitle')}
            message={t('lists.detail.emptyMessage')}
            actionLabel={t('lists.detail.addRecipes')}
            onAction={() => setOpenSheet('recipes')}
          />
        }
        ListFooterComponent={
          hasItems ? (
            <View>
              <View style={layoutStyles.wrappingRow}>
                <AppButton
                  isSmall
                  variant="outlined"
                  icon="add"
                  label={t('lists.detail.addRecipes')}
                  onPress={() => setOpenSheet('recipes')}
                  style={layoutStyles.grow}
                />
                <AppButton
                  isSmall
                  variant="outlined"
                  icon="people-outline"
                  label={t('lists.guestPlan.open')}
                  onPress={() => setOpenSheet('guests')}
                  style={layoutStyles.grow}
                />
              </View>
              <Deferred>
                <Timeline items={items} />
              </Deferred>
            </View>
          ) : null
        }
        contentContainerStyle={[layoutStyles.content, styles.content]}
      />
      {hasItems && (
        <ScreenFooter>
          <AppButton
            icon="cart-outline"
            label={t('lists.shopping.title')}
            onPress={() => navigation.navigate('ShoppingList', { listId: list.id })}
            style={layoutStyles.fill}
          />
        </ScreenFooter>
      )}
      {openSheet === 'guests' && (
        <GuestPlanSheet listId={list.id} items={items} onDismiss={() => setOpenSheet(null)} />
      )}
      {openSheet === 'recipes' && (
        <AddRecipesSheet list={list} onDismiss={() => setOpenSheet(null)} />
      )}
      {editStep && (
        <ListEditDialog
          list={list}
          step={editStep}
          onChangeStep={setEditStep}
          onDelete={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: spacing.screenMargin } });
