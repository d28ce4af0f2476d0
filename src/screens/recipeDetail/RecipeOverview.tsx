import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getInlineIngredientName, getRecipeAllergens } from '../../catalog';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Tag } from '../../components/Chip';
import { layoutStyles } from '../../components/layoutStyles';
import { getMissingIngredientIds } from '../../domain/inventory';
import type { MenuItem } from '../../domain/menu';
import { getScaledVolumeMl } from '../../domain/scaling';
import {
  findOptionalAlcohol,
  getDrinksPerServing,
  getRoundedAbvPercent,
} from '../../domain/strength';
import { useAppState } from '../../hooks/useAppStore';
import { formatVolume } from '../../i18n/formatQuantities';
import { formatEra } from '../../i18n/formatRecipes';
import { MAX_CONTROL_FONT_SCALE } from '../../theme/typography';
import { AllergenTags } from '../shared/AllergenTags';
import { TEMPERATURE_TAGS } from '../shared/temperatureTags';

export function RecipeOverview({ recipe, servings }: MenuItem): ReactElement {
  const { t } = useTranslation();
  const missingCount = useAppState(
    ({ inventory }) => getMissingIngredientIds(recipe, inventory).length,
  );
  const { author, title, year, locator } = recipe.citation;

  return (
    <View style={styles.overview}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {recipe.name}
      </AppText>
      <View style={[layoutStyles.wrappingRow, styles.tags]}>
        <Tag tone="warning" label={formatEra(t, recipe)} />
        <Tag
          {...TEMPERATURE_TAGS[recipe.temperature]}
          label={t(`recipes.temperatures.${recipe.temperature}`)}
        />
        {missingCount === 0 ? (
          <Tag tone="success" icon="checkmark" label={t('recipes.status.makeable')} />
        ) : (
          <Tag tone="danger" label={t('recipes.detail.missingCount', { count: missingCount })} />
        )}
        <AllergenTags allergens={getRecipeAllergens(recipe)} />
      </View>
      <AppText selectable>{recipe.historyNote}</AppText>
      <AppText selectable variant="caption" tone="neutral">
        {author !== undefined && `${author}, `}
        <AppText variant="caption" tone="neutral" style={styles.citedTitle}>
          {title}
        </AppText>
        {year !== undefined && ` (${year})`}
        {locator !== undefined && `, ${locator}`}
      </AppText>
      <StrengthCard recipe={recipe} servings={servings} />
    </View>
  );
}

function StrengthCard({ recipe, servings }: MenuItem): ReactElement {
  const { t } = useTranslation();
  const units = useAppState((state) => state.settings.units);
  const optionalAlcohol = findOptionalAlcohol(recipe);
  const figures = [
    {
      value: formatVolume(t, getScaledVolumeMl(recipe, servings), units),
      label: t('recipes.detail.inTheBowl'),
    },
    { value: `${getRoundedAbvPercent(recipe)}%`, label: t('recipes.detail.abv') },
    { value: getDrinksPerServing(recipe, units), label: t(`recipes.detail.drinks.${units}`) },
  ];
  return (
    <Card style={styles.strengthCard}>
      <View style={styles.figures}>
        {figures.map(({ value, label }) => (
          <View key={label} accessible style={layoutStyles.fill}>
            <AppText variant="heading" isCentered>
              {value}
            </AppText>
            <AppText variant="metadata" tone="neutral" isCentered>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" tone="neutral" isCentered>
        {t('recipes.detail.strengthNote', {
          volume: formatVolume(t, getScaledVolumeMl(recipe, 1), units),
        })}
        {optionalAlcohol &&
          t('recipes.detail.withoutAlcohol', { name: getInlineIngredientName(optionalAlcohol) })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 10, paddingTop: 16 },
  tags: { gap: 6 },
  citedTitle: { fontStyle: 'italic' },
  strengthCard: { marginTop: 4, paddingHorizontal: 8, paddingVertical: 12 },
  figures: { flexDirection: 'row' },
});
