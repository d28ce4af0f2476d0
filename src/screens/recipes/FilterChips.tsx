import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TEMPERATURES } from '../../catalog/types';
import { ChipRow, ToggleChip } from '../../components/Chip';
import { layoutStyles } from '../../components/layoutStyles';
import type { RecipeFilters } from '../../domain/recipeFilters';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { TEMPERATURE_TAGS } from '../shared/temperatureTags';

const APPEARANCES_BY_CRITERION = {
  makeableOnly: { icon: 'checkmark-circle-outline', tone: 'success' },
  favoriteOnly: { icon: 'heart-outline', tone: 'primary' },
  flaggedOnly: { icon: 'flag-outline', tone: 'warning' },
  notYetMadeOnly: { icon: 'wine-outline', tone: 'neutral' },
  readyWithinHourOnly: { icon: 'time-outline', tone: 'neutral' },
} as const;

type BooleanCriterion = keyof typeof APPEARANCES_BY_CRITERION;

export function CriterionChip({ criterion }: { criterion: BooleanCriterion }): ReactElement {
  const { t } = useTranslation();
  const { changeRecipeFilters } = useActions();
  const isSelected = useAppState((state) => state.recipeFilters[criterion]);
  const { icon, tone } = APPEARANCES_BY_CRITERION[criterion];
  return (
    <ToggleChip
      icon={icon}
      tone={isSelected && tone === 'neutral' ? 'success' : tone}
      label={t(`recipes.filters.${criterion}`)}
      isSelected={isSelected}
      onToggle={() => changeRecipeFilters({ [criterion]: !isSelected })}
    />
  );
}

export const QuickFilters = memo(function QuickFilters(): ReactElement {
  const { t } = useTranslation();
  const { changeRecipeFilters } = useActions();
  const selectedTemperature = useAppState((state) => state.recipeFilters.temperature);
  return (
    <ChipRow>
      <CriterionChip criterion="makeableOnly" />
      <CriterionChip criterion="favoriteOnly" />
      <CriterionChip criterion="flaggedOnly" />
      {TEMPERATURES.map((temperature) => {
        const isSelected = temperature === selectedTemperature;
        return (
          <ToggleChip
            key={temperature}
            {...TEMPERATURE_TAGS[temperature]}
            label={t(`recipes.temperatures.${temperature}`)}
            isSelected={isSelected}
            onToggle={() => changeRecipeFilters({ temperature: isSelected ? null : temperature })}
          />
        );
      })}
      <CriterionChip criterion="readyWithinHourOnly" />
    </ChipRow>
  );
});

type ListCriterion = 'centuries' | 'baseSpirits' | 'strengths' | 'avoidedAllergens';

interface MultipleChoiceChipsProps<Criterion extends ListCriterion> {
  criterion: Criterion;
  values: readonly RecipeFilters[Criterion][number][];
  getLabel: (value: RecipeFilters[Criterion][number]) => string;
}

export function MultipleChoiceChips<Criterion extends ListCriterion>({
  criterion,
  values,
  getLabel,
}: MultipleChoiceChipsProps<Criterion>): ReactElement {
  const { changeRecipeFilters } = useActions();
  const selectedValues: readonly unknown[] = useAppState((state) => state.recipeFilters[criterion]);

  function toggleValue(value: unknown): void {
    const otherValues = selectedValues.filter((selectedValue) => selectedValue !== value);
    changeRecipeFilters({
      [criterion]: selectedValues.includes(value) ? otherValues : [...otherValues, value],
    });
  }

  return (
    <View style={layoutStyles.chipGrid}>
      {values.map((value) => (
        <ToggleChip
          key={value}
          label={getLabel(value)}
          isSelected={selectedValues.includes(value)}
          onToggle={() => toggleValue(value)}
        />
      ))}
    </View>
  );
}
