import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Recipe } from '../../catalog/types';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { spacing } from '../../theme/metrics';

/** The formula as printed, collapsed, above what was changed for today. */
export function SourceSection({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={styles.section}>
      <RowGroup>
        <AppPressable
          aria-label={t('recipes.detail.original')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[layoutStyles.groupRow, layoutStyles.row]}
        >
          <Icon name="library-outline" tone="warning" />
          <AppText variant="subheading" style={layoutStyles.fill}>
            {t('recipes.detail.original')}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="neutral" />
        </AppPressable>
        {isExpanded && (
          <View style={[layoutStyles.groupRow, styles.paragraphs]}>
            {recipe.originalFormula.map(({ ingredient, amount }, index) => (
              <View key={index} accessible style={layoutStyles.topAlignedRow}>
                <AppText style={layoutStyles.fill}>{ingredient}</AppText>
                {amount !== undefined && (
                  <AppText tone="neutral" style={styles.amount}>
                    {amount}
                  </AppText>
                )}
              </View>
            ))}
          </View>
        )}
        <View style={[layoutStyles.groupRow, styles.paragraphs]}>
          <AppText role="heading" variant="overline" tone="neutral">
            {t('recipes.detail.adaptation')}
          </AppText>
          <AppText tone="neutral">{recipe.adaptationNote}</AppText>
        </View>
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.cardGap },
  paragraphs: { gap: 6 },
  amount: { maxWidth: '55%', fontStyle: 'italic', textAlign: 'right' },
});
