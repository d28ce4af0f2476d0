import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getIngredient, getRecipesUsingIngredient } from '../../catalog';
import type { Ingredient } from '../../catalog/types';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Chip, Tag } from '../../components/Chip';
import { layoutStyles } from '../../components/layoutStyles';
import { Screen } from '../../components/Screen';
import { ScreenTitle, StackHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { getImpliedIngredientIds, getRecipesServedByIngredient } from '../../domain/inventory';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { AllergenTags } from '../shared/AllergenTags';
import { IngredientCheckbox } from '../shared/IngredientCheckbox';
import { RecipeSectionList } from '../shared/RecipeSectionList';

export function IngredientDefinitionScreen({
  route,
}: ScreenProps<'IngredientDefinition'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const ingredient = getIngredient(route.params.ingredientId);
  const directRecipes = getRecipesUsingIngredient(ingredient.id);
  const otherRecipes = getRecipesServedByIngredient(ingredient.id).filter(
    (recipe) => !directRecipes.includes(recipe),
  );

  return (
    <Screen>
      <StackHeader />
      <RecipeSectionList
        sections={[
          {
            label: t('inventory.definition.usedIn', { count: directRecipes.length }),
            recipes: directRecipes,
          },
          {
            label: t('inventory.definition.worksIn', { count: otherRecipes.length }),
            recipes: otherRecipes,
          },
        ]}
        columnCount={1}
        bottomClearance={insets.bottom + spacing.cardGap}
        header={<Definition ingredient={ingredient} />}
      />
    </Screen>
  );
}

function Definition({ ingredient }: { ingredient: Ingredient }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const impliedIds = getImpliedIngredientIds(ingredient.id);

  return (
    <View>
      <ScreenTitle title={ingredient.name} />
      <View style={styles.body}>
        <View style={layoutStyles.wrappingRow}>
          <Tag tone="warning" label={t(`inventory.categories.${ingredient.category}`)} />
          {ingredient.abvPercent ? (
            <Tag label={t('inventory.definition.abv', { percent: ingredient.abvPercent })} />
          ) : null}
          {ingredient.isAlwaysAvailable && (
            <Tag label={t('inventory.definition.alwaysAvailable')} />
          )}
          <AllergenTags allergens={ingredient.allergens} />
        </View>
        <AppText selectable>{ingredient.definition}</AppText>
        {ingredient.aliases.length > 0 && (
          <AppText variant="caption" tone="neutral">
            {t('inventory.definition.aliases', { names: ingredient.aliases.join(', ') })}
          </AppText>
        )}
        {!ingredient.isAlwaysAvailable && (
          <RowGroup>
            <IngredientCheckbox ingredient={ingredient} title={t('inventory.definition.owned')} />
          </RowGroup>
        )}
      </View>
      {impliedIds.length > 0 && (
        <Section label={t('inventory.definition.covers')}>
          <View style={layoutStyles.chipGrid}>
            {impliedIds.map((ingredientId) => (
              <Chip
                key={ingredientId}
                tone="success"
                label={getIngredient(ingredientId).name}
                onPress={() => navigation.push('IngredientDefinition', { ingredientId })}
              />
            ))}
          </View>
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ body: { gap: 12 } });
