import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLeadTimeHours } from '../../catalog';
import type { Recipe } from '../../catalog/types';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { TitledSection } from '../../components/Section';
import { formatDuration } from '../../i18n/formatQuantities';
import { createStylesHook } from '../../theme/appTheme';
import { radii } from '../../theme/metrics';
import { SafetyNote } from '../shared/SafetyNote';

export const MethodSection = memo(function MethodSection({
  recipe,
}: {
  recipe: Recipe;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const leadTimeHours = getLeadTimeHours(recipe);

  return (
    <TitledSection
      title={t('recipes.detail.method')}
      accessory={
        leadTimeHours > 0 && (
          <AppText variant="metadata" tone="neutral">
            {t('recipes.detail.startAhead', { duration: formatDuration(t, leadTimeHours) })}
          </AppText>
        )
      }
    >
      <SafetyNote recipe={recipe} />
      <RowGroup>
        {recipe.steps.map((step, index) => (
          <View key={step} accessible style={[layoutStyles.groupRow, layoutStyles.topAlignedRow]}>
            <View style={styles.stepNumber}>
              <AppText variant="control" tone="warning">
                {index + 1}
              </AppText>
            </View>
            <AppText style={styles.stepText}>{step}</AppText>
          </View>
        ))}
      </RowGroup>
      {recipe.garnish !== undefined && (
        <Card>
          <AppText role="heading" variant="overline" tone="neutral">
            {t('recipes.detail.garnish')}
          </AppText>
          <AppText>{recipe.garnish}</AppText>
        </Card>
      )}
    </TitledSection>
  );
});

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    stepNumber: {
      minWidth: 28,
      minHeight: 28,
      paddingHorizontal: 4,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.warningForeground,
    },
    stepText: { flex: 1, paddingTop: 3 },
  }),
);
