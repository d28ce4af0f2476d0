import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Recipe } from '../../catalog/types';
import { AppButton } from '../../components/AppButton';
import { BottomSheet } from '../../components/BottomSheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { UnitSystem } from '../../domain/measures';
import {
  getScaledVolumeMl,
  parseServings,
  parseServingsForBowl,
  parseServingsForGuests,
  type ServingsResult,
} from '../../domain/scaling';
import { useAppState } from '../../hooks/useAppStore';
import { formatVolume } from '../../i18n/formatQuantities';
import { DEFAULT_SCALE_TEXTS, ScaleFields, type ScaleTexts } from './ScaleFields';

const FIELDS_BY_MODE = {
  servings: ['servings'],
  guests: ['guests', 'cupsEach'],
  bowl: ['bowlSize'],
} as const;
const SCALE_MODES = ['servings', 'guests', 'bowl'] as const;
type ScaleMode = (typeof SCALE_MODES)[number];

interface ScaleSheetProps {
  recipe: Recipe;
  servings: number;
  onApply: (servings: number) => void;
  onDismiss: () => void;
}

function parseScale(
  mode: ScaleMode,
  texts: ScaleTexts,
  recipe: Recipe,
  unitSystem: UnitSystem,
): ServingsResult {
  switch (mode) {
    case 'servings':
      return parseServings(texts.servings);
    case 'guests':
      return parseServingsForGuests(texts.guests, texts.cupsEach);
    case 'bowl':
      return parseServingsForBowl(recipe, texts.bowlSize, unitSystem);
  }
}

export function ScaleSheet({
  recipe,
  servings,
  onApply,
  onDismiss,
}: ScaleSheetProps): ReactElement {
  const { t } = useTranslation();
  const units = useAppState((state) => state.settings.units);
  const [mode, setMode] = useState<ScaleMode>('servings');
  const [texts, setTexts] = useState({ ...DEFAULT_SCALE_TEXTS, servings: String(servings) });
  const result = parseScale(mode, texts, recipe, units);
  const formatBatchVolume = (count: number): string =>
    formatVolume(t, getScaledVolumeMl(recipe, count), units);
  const yieldText = result.isValid
    ? t('recipes.scale.makes', { volume: formatBatchVolume(result.servings) })
    : '';

  function applyServings(newServings: number): void {
    onApply(newServings);
    onDismiss();
  }

  return (
    <BottomSheet
      title={t('recipes.scale.title')}
      onDismiss={onDismiss}
      headerAction={
        servings !== recipe.servings && (
          <AppButton
            isSmall
            variant="text"
            label={t('recipes.scale.reset')}
            onPress={() => applyServings(recipe.servings)}
          />
        )
      }
      footer={
        <AppButton
          label={
            result.isValid
              ? t('recipes.scale.apply', { count: result.servings })
              : t('recipes.scale.applyDisabled')
          }
          isDisabled={!result.isValid}
          onPress={() => result.isValid && applyServings(result.servings)}
        />
      }
    >
      <View style={styles.form}>
        <SegmentedControl
          label={t('recipes.scale.mode')}
          options={SCALE_MODES.map((value) => ({
            value,
            label: t(`recipes.scale.modes.${value}`),
          }))}
          selectedValue={mode}
          onSelect={setMode}
        />
        <ScaleFields
          fields={FIELDS_BY_MODE[mode]}
          texts={texts}
          onChangeTexts={setTexts}
          result={result}
          hint={yieldText + t(`recipes.scale.hints.${mode}`, { volume: formatBatchVolume(1) })}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ form: { gap: 14, paddingTop: 6 } });
