import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CheckboxRow } from '../../components/CheckboxRow';
import { layoutStyles } from '../../components/layoutStyles';
import { useActions } from '../../hooks/useAppStore';
import type { QuantityText } from '../../i18n/formatQuantities';

/** Primitives only, so that a tick renders just the rows whose text changed. */
interface ShoppingListRowProps extends QuantityText {
  ingredientId: string;
  /** One note a line. */
  noteText: string;
  isOwned: boolean;
}

/** The row's checkbox is the ingredient's tick in Inventory. */
export const ShoppingListRow = memo(function ShoppingListRow({
  ingredientId,
  name,
  amount,
  detail,
  noteText,
  isOwned,
}: ShoppingListRowProps): ReactElement {
  const { setIngredientOwned } = useActions();
  return (
    <CheckboxRow
      label={[name, amount, detail, noteText].filter(Boolean).join(', ')}
      isChecked={isOwned}
      onPress={() => setIngredientOwned(ingredientId, !isOwned)}
    >
      <View style={layoutStyles.fill}>
        <View style={layoutStyles.topAlignedRow}>
          <AppText style={layoutStyles.fill}>{name}</AppText>
          <AppText variant="subheading" style={styles.amount}>
            {amount}
          </AppText>
        </View>
        {detail !== undefined && (
          <AppText variant="metadata" tone="neutral">
            {detail}
          </AppText>
        )}
        {noteText !== '' && (
          <AppText variant="caption" tone="neutral">
            {noteText}
          </AppText>
        )}
      </View>
    </CheckboxRow>
  );
});

const styles = StyleSheet.create({ amount: { maxWidth: '50%', textAlign: 'right' } });
