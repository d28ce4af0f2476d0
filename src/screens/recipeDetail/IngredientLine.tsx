import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { RecipeLine } from '../../catalog/types';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { getIngredientAvailability, isIngredientAvailable } from '../../domain/inventory';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppState } from '../../hooks/useAppStore';
import { formatCoveredBy, formatRecipeLine } from '../../i18n/formatRecipes';
import { useScreenLayout } from '../../theme/useScreenLayout';

const MARKS_BY_STATUS = {
  have: { name: 'checkmark-circle', tone: 'success' },
  missing: { name: 'ellipse-outline', tone: 'danger' },
  notInStock: { name: 'ellipse-outline', tone: 'neutral' },
} as const;

interface IngredientLineProps {
  line: RecipeLine;
  scaleFactor: number;
}

export function IngredientLine({ line, scaleFactor }: IngredientLineProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isCompact } = useScreenLayout();
  const { ingredientId } = line;
  const units = useAppState((state) => state.settings.units);
  const isAvailable = useAppState(({ inventory }) =>
    isIngredientAvailable(ingredientId, inventory),
  );
  const coveredByIds = useAppState(
    useShallow(({ inventory }) => {
      const availability = getIngredientAvailability(ingredientId, inventory);
      return availability.isTicked ? [] : availability.coveredByIds;
    }),
  );

  const { name, amount, detail } = formatRecipeLine(t, line, scaleFactor, units);
  const notes = [detail, coveredByIds.length > 0 ? formatCoveredBy(t, coveredByIds) : ''].filter(
    Boolean,
  );
  const absentStatus = line.optional ? 'notInStock' : 'missing';
  const status = isAvailable ? 'have' : absentStatus;
  const statusLabel = t(`recipes.detail.lineStatus.${status}`);

  return (
    <AppPressable
      aria-label={[`${amount} ${name}`, ...notes, statusLabel].join(', ')}
      onPress={() => navigation.navigate('IngredientDefinition', { ingredientId })}
      style={[layoutStyles.groupRow, layoutStyles.buttonRow]}
    >
      <View style={styles.text}>
        {!isCompact && (
          <AppText variant="subheading" style={styles.amountColumn}>
            {amount}
          </AppText>
        )}
        <View style={layoutStyles.fill}>
          <AppText>
            {isCompact && <AppText variant="subheading">{amount} </AppText>}
            {name}
          </AppText>
          {notes.map((note) => (
            <AppText key={note} variant="caption" tone="neutral">
              {note}
            </AppText>
          ))}
        </View>
      </View>
      {status === 'missing' && (
        <AppText variant="metadata" tone="danger">
          {statusLabel}
        </AppText>
      )}
      <Icon {...MARKS_BY_STATUS[status]} size={21} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, flexDirection: 'row', gap: 8 },
  amountColumn: { width: 76 },
});
