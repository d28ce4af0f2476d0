import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Ingredient } from '../../catalog/types';
import { useCardStyles } from '../../components/Card';
import { RoundButton } from '../../components/RoundButton';
import { SectionLabel } from '../../components/Section';
import { getRecipesServedByIngredient } from '../../domain/inventory';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { IngredientCheckbox } from '../shared/IngredientCheckbox';

interface InventoryRowProps {
  ingredient: Ingredient;
  isFirstInCategory: boolean;
  isLastInCategory: boolean;
}

/** One slice of a category's card, so that the list can virtualize the card's rows. */
export const InventoryRow = memo(function InventoryRow({
  ingredient,
  isFirstInCategory,
  isLastInCategory,
}: InventoryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cardStyles = useCardStyles();
  const recipeCount = getRecipesServedByIngredient(ingredient.id).length;

  function openDefinition(): void {
    navigation.navigate('IngredientDefinition', { ingredientId: ingredient.id });
  }

  return (
    <View>
      {isFirstInCategory && (
        <SectionLabel text={t(`inventory.categories.${ingredient.category}`)} />
      )}
      <View
        style={[
          cardStyles.surface,
          !isFirstInCategory && styles.joinedAbove,
          !isLastInCategory && styles.joinedBelow,
        ]}
      >
        <View style={styles.content}>
          <IngredientCheckbox
            ingredient={ingredient}
            title={ingredient.name}
            detail={t('inventory.inlineRecipeCount', { count: recipeCount })}
            onLongPress={openDefinition}
          />
          <RoundButton
            isPlain
            icon="information-circle-outline"
            tone="neutral"
            label={t('inventory.about', { name: ingredient.name })}
            onPress={openDefinition}
          />
        </View>
        {!isLastInCategory && <View style={cardStyles.divider} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
