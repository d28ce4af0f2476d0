import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { Recipe } from '../../catalog/types';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { RecipeImage, recipeRowStyles } from '../../components/RecipeImage';
import { getMissingIngredientIds } from '../../domain/inventory';
import { getRoundedAbvPercent } from '../../domain/strength';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppState } from '../../hooks/useAppStore';
import {
  formatBaseSpirits,
  formatIngredientNames,
  formatRecipeSummary,
} from '../../i18n/formatRecipes';
import { joinDetails } from '../../i18n/joinText';
import { radii } from '../../theme/metrics';
import { useScreenLayout } from '../../theme/useScreenLayout';

const STATUSES = [
  { name: 'makeable', icon: 'checkmark-circle', tone: 'success' },
  { name: 'favorite', icon: 'heart', tone: 'primary' },
  { name: 'flagged', icon: 'flag', tone: 'warning' },
] as const;

/** What the card's last line says. `missing` falls back to `spirits` for a makeable recipe. */
export type RecipeCardDetail = 'spirits' | 'strength' | 'missing';

interface RecipeCardProps {
  recipe: Recipe;
  detail?: RecipeCardDetail;
  /** Puts the picture above the text, for the tablet's grid. */
  isTile?: boolean;
}

export const RecipeCard = memo(function RecipeCard({
  recipe,
  detail = 'spirits',
  isTile = false,
}: RecipeCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cardStyles = useCardStyles();
  const { isCompact } = useScreenLayout();
  // Selects only what is displayed, so that a change to another recipe does not render this card.
  const status = useAppState(
    useShallow((state) => {
      const missingIds = getMissingIngredientIds(recipe, state.inventory);
      return {
        makeable: missingIds.length === 0,
        favorite: state.favoriteRecipeIds.has(recipe.id),
        flagged: state.flaggedRecipeIds.has(recipe.id),
        missingNames: detail === 'missing' ? formatIngredientNames(t, missingIds) : '',
      };
    }),
  );
  const activeStatuses = STATUSES.filter(({ name }) => status[name]);
  const summary = formatRecipeSummary(t, recipe, isCompact);
  const detailText = status.missingNames
    ? t('recipes.needs', { names: status.missingNames })
    : joinDetails(
        formatBaseSpirits(t, recipe),
        detail === 'strength' && t('recipes.abv', { percent: getRoundedAbvPercent(recipe) }),
      );
  const statusLabels = activeStatuses.map(({ name }) => t(`recipes.status.${name}`));

  return (
    <AppPressable
      aria-label={[recipe.name, summary, detailText, ...statusLabels].join(', ')}
      onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}
      style={[cardStyles.surface, isTile ? styles.tile : recipeRowStyles.row]}
    >
      <RecipeImage
        recipeId={recipe.id}
        style={isTile ? styles.tileImage : recipeRowStyles.thumbnail}
      />
      <View style={isTile ? styles.tileBody : styles.rowBody}>
        <View style={layoutStyles.textColumn}>
          <AppText variant="subheading">{recipe.name}</AppText>
          <AppText variant="metadata" tone="neutral">
            {summary}
          </AppText>
          <AppText variant="caption" tone={status.missingNames ? 'danger' : 'neutral'}>
            {detailText}
          </AppText>
        </View>
        <View style={styles.statusIcons}>
          {activeStatuses.map(({ name, icon, tone }) => (
            <Icon key={name} name={icon} tone={tone} size={18} />
          ))}
        </View>
      </View>
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  rowBody: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4, paddingRight: 4 },
  tile: { flexGrow: 1, padding: 8 },
  tileImage: { width: '100%', aspectRatio: 1.15, borderRadius: radii.field },
  tileBody: {
    flexDirection: 'row',
    gap: 6,
    paddingTop: 10,
    paddingHorizontal: 6,
    paddingBottom: 4,
  },
  statusIcons: { gap: 3 },
});
