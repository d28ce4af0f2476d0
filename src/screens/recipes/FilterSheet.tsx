import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { recipes } from '../../catalog';
import { ALLERGENS, BASE_SPIRITS, CENTURIES, TEMPERATURES } from '../../catalog/types';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Deferred } from '../../components/Deferred';
import { layoutStyles } from '../../components/layoutStyles';
import { OptionPicker } from '../../components/OptionPicker';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { DEFAULT_RECIPE_FILTERS } from '../../domain/recipeFilters';
import { RECIPE_SORT_ORDERS } from '../../domain/recipeSorting';
import { MIN_STRONG_ABV_PERCENT, STRENGTHS } from '../../domain/strength';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { CriterionChip, MultipleChoiceChips } from './FilterChips';
import { ServingsRange } from './ServingsRange';

const MISSING_COUNTS = [null, 0, 1, 2, 3];
const TEMPERATURE_CHOICES = ['any', ...TEMPERATURES] as const;
const USED_BASE_SPIRITS = BASE_SPIRITS.filter((spirit) =>
  recipes.some((recipe) => recipe.baseSpirits.includes(spirit)),
);

interface FilterSheetProps {
  matchCount: number;
  onDismiss: () => void;
}

export function FilterSheet({ matchCount, onDismiss }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { changeRecipeFilters } = useActions();

  return (
    <BottomSheet
      title={t('recipes.filters.title')}
      onDismiss={onDismiss}
      headerAction={
        <AppButton
          isSmall
          variant="text"
          label={t('recipes.filters.clear')}
          onPress={() => changeRecipeFilters(DEFAULT_RECIPE_FILTERS)}
        />
      }
      footer={
        <AppButton label={t('recipes.filters.show', { count: matchCount })} onPress={onDismiss} />
      }
    >
      <FilterControls />
    </BottomSheet>
  );
}

/** Each control selects its own criterion, so that a new count does not render them all. */
const FilterControls = memo(function FilterControls(): ReactElement {
  const { t } = useTranslation();
  const { changeRecipeFilters, setRecipeSortOrder } = useActions();
  const sortOrder = useAppState((state) => state.recipeSortOrder);
  const temperature = useAppState((state) => state.recipeFilters.temperature);
  const selectedMissingCount = useAppState((state) => state.recipeFilters.maxMissingCount);
  return (
    <>
      <Section label={t('recipes.filters.sortBy')}>
        <SegmentedControl
          label={t('recipes.filters.sortBy')}
          options={RECIPE_SORT_ORDERS.map((value) => ({
            value,
            label: t(`recipes.sortOrders.${value}`),
          }))}
          selectedValue={sortOrder}
          onSelect={setRecipeSortOrder}
        />
      </Section>
      <Section label={t('recipes.filters.century')}>
        <MultipleChoiceChips
          values={CENTURIES}
          criterion="centuries"
          getLabel={(century) => t(`recipes.ordinals.${century}`)}
        />
      </Section>
      <Section label={t('recipes.filters.baseSpirit')}>
        <MultipleChoiceChips
          values={USED_BASE_SPIRITS}
          criterion="baseSpirits"
          getLabel={(spirit) => t(`recipes.baseSpirits.${spirit}`)}
        />
      </Section>
      <Section label={t('recipes.filters.serves')}>
        <ServingsRange />
      </Section>
      <Section label={t('recipes.filters.served')}>
        <OptionPicker
          label={t('recipes.filters.served')}
          options={TEMPERATURE_CHOICES.map((value) => ({
            value,
            label: t(`recipes.temperatures.${value}`),
          }))}
          selectedValue={temperature ?? 'any'}
          onSelect={(value) => changeRecipeFilters({ temperature: value === 'any' ? null : value })}
        />
      </Section>
      <Section label={t('recipes.filters.missingAtMost')}>
        <SegmentedControl
          label={t('recipes.filters.missingAtMost')}
          options={MISSING_COUNTS.map((value) => ({
            value,
            label: value?.toString() ?? t('recipes.filters.any'),
          }))}
          selectedValue={selectedMissingCount}
          onSelect={(maxMissingCount) => changeRecipeFilters({ maxMissingCount })}
        />
      </Section>
      <Deferred>
        <Section label={t('recipes.filters.only')}>
          <View style={layoutStyles.chipGrid}>
            <CriterionChip criterion="makeableOnly" />
            <CriterionChip criterion="favoriteOnly" />
            <CriterionChip criterion="flaggedOnly" />
            <CriterionChip criterion="notYetMadeOnly" />
            <CriterionChip criterion="readyWithinHourOnly" />
          </View>
        </Section>
        <Section label={t('recipes.filters.strength')}>
          <MultipleChoiceChips
            values={STRENGTHS}
            criterion="strengths"
            getLabel={(strength) => t(`recipes.strengths.${strength}`)}
          />
          <AppText variant="caption" tone="neutral">
            {t('recipes.filters.strengthHint', { percent: MIN_STRONG_ABV_PERCENT })}
          </AppText>
        </Section>
        <Section label={t('recipes.filters.avoid')}>
          <MultipleChoiceChips
            values={ALLERGENS}
            criterion="avoidedAllergens"
            getLabel={(allergen) => t(`recipes.allergens.${allergen}`)}
          />
          <AppText variant="caption" tone="neutral">
            {t('recipes.filters.allergenHint')}
          </AppText>
        </Section>
      </Deferred>
    </>
  );
});
