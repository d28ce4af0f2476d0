import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { playLightHaptic } from '../../components/haptics';
import { Icon } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { RecipeImage, recipeRowStyles } from '../../components/RecipeImage';
import { RoundButton } from '../../components/RoundButton';
import { insertRecipe, removeRecipe, setRecipeServings } from '../../domain/lists';
import type { MenuItem } from '../../domain/menu';
import type { RecipeList } from '../../domain/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useActions } from '../../hooks/useAppStore';
import { createStylesHook } from '../../theme/appTheme';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { ScaleSheet } from '../shared/ScaleSheet';

const HANDLE_HOLD_MS = 80;

interface MenuItemCardProps extends MenuItem {
  list: RecipeList;
  /** Absent on the first row. */
  onMoveUp?: () => void;
  /** Absent on the last row. */
  onMoveDown?: () => void;
}

export function MenuItemCard({
  list,
  recipe,
  servings,
  onMoveUp,
  onMoveDown,
}: MenuItemCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cardStyles = useCardStyles();
  const styles = useStyles();
  const { editList, showToast } = useActions();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const [openSheet, setOpenSheet] = useState<'scale' | 'menu' | null>(null);
  const servingsText = t('recipes.serves', { count: servings });

  const pressProps = {
    onPress: () => navigation.navigate('RecipeDetail', { recipeId: recipe.id, servings }),
    onLongPress: () => {
      playLightHaptic();
      startDrag();
    },
  };

  async function removeFromList(): Promise<void> {
    const index = list.recipeIds.indexOf(recipe.id);
    const storedServings = list.servingsByRecipeId?.[recipe.id];
    if (!(await editList(list.id, (current) => removeRecipe(current, recipe.id)))) return;
    const restoreRecipe = (current: RecipeList): RecipeList =>
      setRecipeServings(insertRecipe(current, recipe.id, index), recipe.id, storedServings);
    showToast({
      message: t('lists.detail.removed', { name: recipe.name }),
      tone: 'neutral',
      action: { label: t('common.undo'), onPress: () => editList(list.id, restoreRecipe) },
    });
  }

  const actions: (SheetAction | undefined)[] = [
    onMoveUp && { icon: 'arrow-up', label: t('lists.detail.moveUp'), onPress: onMoveUp },
    onMoveDown && { icon: 'arrow-down', label: t('lists.detail.moveDown'), onPress: onMoveDown },
    {
      icon: 'remove-circle-outline',
      label: t('lists.detail.remove'),
      tone: 'danger',
      onPress: removeFromList,
    },
  ];

  return (
    <View style={[cardStyles.surface, styles.card, isDragged && styles.draggedCard]}>
      <AppPressable
        {...pressProps}
        aria-label={recipe.name}
        style={[recipeRowStyles.row, layoutStyles.fill, styles.content]}
      >
        <RecipeImage recipeId={recipe.id} style={recipeRowStyles.thumbnail} />
        <AppText variant="subheading" style={styles.name}>
          {recipe.name}
        </AppText>
      </AppPressable>
      <View style={styles.servingsChip}>
        <Chip
          tone="success"
          trailingIcon="chevron-down"
          label={servingsText}
          accessibilityLabel={`${servingsText}, ${recipe.name}`}
          onPress={() => setOpenSheet('scale')}
        />
      </View>
      <View>
        <RoundButton
          isPlain
          icon="ellipsis-horizontal"
          tone="neutral"
          label={t('lists.options', { name: recipe.name })}
          onPress={() => setOpenSheet('menu')}
        />
        {/* Screen readers reorder through the menu. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID={`drag-handle-${recipe.id}`}
          delayLongPress={HANDLE_HOLD_MS}
          onLongPress={pressProps.onLongPress}
          style={styles.handle}
        >
          <Icon name="reorder-three" size={26} tone="neutral" />
        </Pressable>
      </View>
      {openSheet === 'scale' && (
        <ScaleSheet
          recipe={recipe}
          servings={servings}
          onApply={(value) =>
            editList(list.id, (current) => setRecipeServings(current, recipe.id, value))
          }
          onDismiss={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'menu' && (
        <ActionSheet
          title={recipe.name}
          actions={actions.filter((action) => action !== undefined)}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    card: { flexDirection: 'row', paddingRight: 2, marginBottom: spacing.cardGap },
    draggedCard: { borderColor: colors.successForeground },
    content: { paddingRight: 0 },
    // The chip is a sibling of the row's button, since a button cannot contain another.
    // It lies over the space that this margin leaves under the name.
    name: { flex: 1, marginTop: 4, marginBottom: MIN_TOUCH_SIZE },
    servingsChip: { position: 'absolute', left: 96, bottom: 6 },
    handle: {
      flexGrow: 1,
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
  }),
);
