import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getInlineIngredientName } from '../../catalog';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { layoutStyles } from '../../components/layoutStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePurchaseAdvice } from '../../hooks/usePurchaseAdvice';
import { formatIngredientNames } from '../../i18n/formatRecipes';
import { createStylesHook } from '../../theme/appTheme';
import { getToneTint } from '../../theme/colors';
import { radii } from '../../theme/metrics';

export function BuyNextCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const advice = usePurchaseAdvice();

  if (advice.kind === 'nearestRecipe') {
    return (
      <AdviceCard
        title={t('inventory.buyNext.nearest', { name: advice.recipe.name })}
        message={t('recipes.needs', {
          names: formatIngredientNames(t, advice.missingIngredientIds),
        })}
        onPress={() => navigation.navigate('RecipeDetail', { recipeId: advice.recipe.id })}
      />
    );
  }

  const bestPurchase = advice.kind === 'purchases' ? advice.suggestions[0] : undefined;
  if (!bestPurchase) return null;
  return (
    <AdviceCard
      title={t('inventory.buyNext.buy', { name: getInlineIngredientName(bestPurchase.ingredient) })}
      message={t('inventory.buyNext.completes', { count: bestPurchase.unlockedRecipes.length })}
      onPress={() => navigation.navigate('BuyNext')}
    />
  );
}

interface AdviceCardProps {
  title: string;
  message: string;
  onPress: () => void;
}

function AdviceCard({ title, message, onPress }: AdviceCardProps): ReactElement {
  const styles = useStyles();
  return (
    <AppPressable
      aria-label={`${title}, ${message}`}
      onPress={onPress}
      style={[layoutStyles.row, styles.card]}
    >
      <IconBadge icon="cart-outline" tone="warning" />
      <View style={layoutStyles.fill}>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="caption" tone="neutral">
          {message}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} tone="neutral" />
    </AppPressable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    card: {
      marginTop: 6,
      padding: 14,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.warningForeground,
      backgroundColor: getToneTint(colors, 'warning'),
    },
  }),
);
