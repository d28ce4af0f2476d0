import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ErrorText } from '../../components/ErrorText';
import { layoutStyles } from '../../components/layoutStyles';
import { TextField } from '../../components/TextField';
import { MAX_SERVINGS } from '../../domain/recordSchema';
import type { ServingsResult } from '../../domain/scaling';
import { useAppState } from '../../hooks/useAppStore';

export const DEFAULT_SCALE_TEXTS = { servings: '', guests: '', cupsEach: '2', bowlSize: '' };

export type ScaleTexts = typeof DEFAULT_SCALE_TEXTS;

interface ScaleFieldsProps {
  fields: readonly (keyof ScaleTexts)[];
  texts: ScaleTexts;
  onChangeTexts: (update: (texts: ScaleTexts) => ScaleTexts) => void;
  result: ServingsResult;
  /** Shown under the fields unless they are filled in and invalid. */
  hint: string;
}

/** Number fields side by side. They are uncontrolled, because they are rendered in an `Overlay`. */
export function ScaleFields({
  fields,
  texts,
  onChangeTexts,
  result,
  hint,
}: ScaleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const units = useAppState((state) => state.settings.units);
  const isIncomplete = fields.some((field) => texts[field].trim() === '');
  return (
    <View style={layoutStyles.cardStack}>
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
              onChangeText={(text) => onChangeTexts((current) => ({ ...current, [field]: text }))}
            />
          </View>
        ))}
      </View>
      {result.isValid || isIncomplete ? (
        <AppText tone="neutral">{hint}</AppText>
      ) : (
        <ErrorText message={t(`recipes.scale.errors.${result.cause}`, { max: MAX_SERVINGS })} />
      )}
    </View>
  );
}
