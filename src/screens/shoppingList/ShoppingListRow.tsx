import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CheckboxRow } from '../../components/CheckboxRow';
import { layoutStyles } from '../../components/layoutStyles';
import type { ShoppingRow } from '../../domain/shoppingList';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { formatShoppingRow } from '../../i18n/formatQuantities';

interface ShoppingListRowProps {
  row: ShoppingRow;
  isOwned: boolean;
}

/** The row's checkbox is the ingredient's tick in Inventory. */
export function ShoppingListRow({ row, isOwned }: ShoppingListRowProps): ReactElement {
  const { t } = useTranslation();
  const { setIngredientOwned } = useActions();
  const units = useAppState((state) => state.settings.units);
  const { name, amount, detail, notes } = formatShoppingRow(t, row, units);

  return (
    <CheckboxRow
      label={[name, amount, detail, ...notes].filter(Boolean).join(', ')}
      isChecked={isOwned}
      onPress={() => setIngredientOwned(row.ingredient.id, !isOwned)}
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
        {notes.map((note) => (
          <AppText key={note} variant="caption" tone="neutral">
            {note}
          </AppText>
        ))}
      </View>
    </CheckboxRow>
  );
}

const styles = StyleSheet.create({ amount: { maxWidth: '50%', textAlign: 'right' } });
