import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { getInlineIngredientName } from '../../catalog';
import type { Ingredient } from '../../catalog/types';
import { AppDialog } from '../../components/AppDialog';
import { AppText } from '../../components/AppText';
import { CheckboxRow } from '../../components/CheckboxRow';
import { layoutStyles } from '../../components/layoutStyles';
import { getIngredientAvailability } from '../../domain/inventory';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { formatCoveredBy, formatIngredientNames } from '../../i18n/formatRecipes';

interface IngredientCheckboxProps {
  ingredient: Ingredient;
  title: string;
  /** Shown under the title unless the ingredient is covered. */
  detail?: string;
  onLongPress?: () => void;
}

/** Ticks an ingredient. A covered one is greyed, and a tap on it explains why. */
export function IngredientCheckbox({
  ingredient,
  title,
  detail,
  onLongPress,
}: IngredientCheckboxProps): ReactElement {
  const { t } = useTranslation();
  const { setIngredientOwned } = useActions();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const isTicked = useAppState((state) => state.tickedIngredientIds.has(ingredient.id));
  const coveredByIds = useAppState(
    useShallow((state) => getIngredientAvailability(ingredient.id, state.inventory).coveredByIds),
  );
  const isCovered = !isTicked && coveredByIds.length > 0;
  const detailText = isCovered ? formatCoveredBy(t, coveredByIds) : detail;

  function tickAnyway(): void {
    setIsExplanationOpen(false);
    void setIngredientOwned(ingredient.id, true);
  }

  return (
    <>
      <CheckboxRow
        label={isCovered ? `${title}, ${detailText}` : title}
        isChecked={isTicked || isCovered}
        isLocked={isCovered}
        onPress={() =>
          isCovered ? setIsExplanationOpen(true) : setIngredientOwned(ingredient.id, !isTicked)
        }
        onLongPress={onLongPress}
      >
        <View style={layoutStyles.fill}>
          <AppText tone={isCovered ? 'neutral' : undefined}>{title}</AppText>
          {detailText !== undefined && (
            <AppText variant="metadata" tone="neutral">
              {detailText}
            </AppText>
          )}
        </View>
      </CheckboxRow>
      {isExplanationOpen && isCovered && (
        <AppDialog
          title={t('inventory.explanation.title')}
          message={t('inventory.explanation.message', {
            name: getInlineIngredientName(ingredient),
            names: formatIngredientNames(t, coveredByIds),
          })}
          dismissLabel={t('common.ok')}
          actions={[
            { label: t('inventory.explanation.tick'), variant: 'outlined', onPress: tickAnyway },
          ]}
          onDismiss={() => setIsExplanationOpen(false)}
        />
      )}
    </>
  );
}
