import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { RecipeImage } from '../../components/RecipeImage';
import { RoundButton } from '../../components/RoundButton';
import { SwipeableRow } from '../../components/SwipeableRow';
import { getMenuItems } from '../../domain/menu';
import type { RecipeList } from '../../domain/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createStylesHook } from '../../theme/appTheme';
import { radii, spacing } from '../../theme/metrics';
import { useScreenLayout } from '../../theme/useScreenLayout';
import { ListEditDialog, type ListEditStep } from '../shared/ListEditDialog';

const THUMBNAIL_OVERLAP = 24;

export const ListCard = memo(function ListCard({ list }: { list: RecipeList }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cardStyles = useCardStyles();
  const styles = useStyles();
  const thumbnailCount = useScreenLayout().isCompact ? 1 : 3;
  const [editStep, setEditStep] = useState<ListEditStep | null>(null);
  const items = getMenuItems(list);
  const countText = t('lists.recipeCount', { count: items.length });

  return (
    <SwipeableRow
      actions={[
        {
          icon: 'pencil',
          label: t('lists.rename'),
          fill: 'warning',
          onPress: () => setEditStep('rename'),
        },
        {
          icon: 'trash',
          label: t('common.delete'),
          fill: 'danger',
          onPress: () => setEditStep('delete'),
        },
      ]}
    >
      <View style={[cardStyles.surface, styles.card]}>
        <AppPressable
          aria-label={`${list.name}, ${countText}`}
          onPress={() => navigation.navigate('ListDetail', { listId: list.id })}
          style={[layoutStyles.buttonRow, styles.content]}
        >
          <View style={layoutStyles.textColumn}>
            <AppText variant="heading" numberOfLines={3}>
              {list.name}
            </AppText>
            <AppText variant="metadata" tone="neutral">
              {countText}
            </AppText>
          </View>
          <View style={styles.thumbnails}>
            {items.slice(0, thumbnailCount).map(({ recipe }) => (
              <RecipeImage key={recipe.id} recipeId={recipe.id} style={styles.thumbnail} />
            ))}
          </View>
        </AppPressable>
        <RoundButton
          isPlain
          icon="ellipsis-vertical"
          tone="neutral"
          label={t('lists.options', { name: list.name })}
          onPress={() => setEditStep('menu')}
        />
      </View>
      {editStep && <ListEditDialog list={list} step={editStep} onChangeStep={setEditStep} />}
    </SwipeableRow>
  );
});

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center' },
    content: { flex: 1, minHeight: 84, paddingLeft: spacing.cardPadding, paddingVertical: 12 },
    thumbnails: { flexDirection: 'row', paddingLeft: THUMBNAIL_OVERLAP },
    thumbnail: {
      width: 56,
      height: 56,
      marginLeft: -THUMBNAIL_OVERLAP,
      borderRadius: radii.field,
      borderWidth: 2,
      borderColor: colors.surface,
    },
  }),
);
