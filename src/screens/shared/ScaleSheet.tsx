import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Recipe } from '../../catalog/types';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { layoutStyles } from '../../components/layoutStyles';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import type { UnitSystem } from '../../domain/measures';
import { MAX_SERVINGS } from '../../domain/recordSchema';
import {
  getScaledVolumeMl,
  parseServings,
  parseServingsForBowl,
  parseServingsForGuests,
  type ServingsResult,
} from '../../domain/scaling';
import { useAppState } from '../../hooks/useAppStore';
import { formatVolume } from '../../i18n/formatQuantities';

const FIELDS_BY_MODE = {
  servings: ['servings'],
  guests: ['guests', 'cupsEach'],
  bowl: ['bowlSize'],
} as const;
const SCALE_MODES = ['servings', 'guests', 'bowl'] as const;
type ScaleMode = (typeof SCALE_MODES)[number];
type ScaleField = (typeof FIELDS_BY_MODE)[ScaleMode][number];
type ScaleTexts = Record<ScaleField, string>;

const DEFAULT_CUPS_EACH = 2;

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
  const [texts, setTexts] = useState<ScaleTexts>({
    servings: String(servings),
    guests: '',
    cupsEach: String(DEFAULT_CUPS_EACH),
    bowlSize: '',
  });
  const fields = FIELDS_BY_MODE[mode];
  const result = parseScale(mode, texts, recipe, units);
  const isIncomplete = fields.some((field) => texts[field].trim() === '');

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
        <View style={layoutStyles.topAlignedRow}>
          {fields.map((field) => (
            <View key={field} style={layoutStyles.fill}>
              <TextField
                label={t(`recipes.scale.fields.${field}`, {
                  unit: t(`recipes.scale.bowlUnits.${units}`),
                })}
                defaultValue={texts[field]}
                inputMode={field === 'servings' || field === 'guests' ? 'numeric' : 'decimal'}
                selectTextOnFocus
                onChangeText={(text) => setTexts((current) => ({ ...current, [field]: text }))}
              />
            </View>
          ))}
        </View>
        {!result.isValid && !isIncomplete ? (
          <AppText role="alert" aria-live="polite" tone="danger">
            {t(`recipes.scale.errors.${result.cause}`, { max: MAX_SERVINGS })}
          </AppText>
        ) : (
          <AppText tone="neutral">
            {result.isValid &&
              t('recipes.scale.makes', {
                volume: formatVolume(t, getScaledVolumeMl(recipe, result.servings), units),
              })}
            {t(`recipes.scale.hints.${mode}`, {
              volume: formatVolume(t, getScaledVolumeMl(recipe, 1), units),
            })}
          </AppText>
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ form: { gap: 14, paddingTop: 6 } });
