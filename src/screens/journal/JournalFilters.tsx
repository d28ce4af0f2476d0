import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getRecipe } from '../../catalog';
import type { Recipe } from '../../catalog/types';
import { Chip, ChipRow, ToggleChip } from '../../components/Chip';
import { SearchField } from '../../components/SearchField';
import { JOURNAL_KINDS } from '../../domain/records';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { RecipePickerSheet } from '../shared/RecipePickerSheet';

export const JournalFilters = memo(function JournalFilters(): ReactElement {
  const { t } = useTranslation();
  const { state, actions } = useAppStore();
  const { changeJournalFilter } = actions;
  const { recipeId, kind, query } = useAppState(({ journalFilter }) => journalFilter);
  /** The recipes that have entries, while the picker is open. */
  const [pickerRecipes, setPickerRecipes] = useState<Recipe[] | null>(null);

  function openPicker(): void {
    setPickerRecipes([...new Set(state.getState().journalItems.map((item) => item.recipe))]);
  }

  function selectRecipe(selectedId: string): void {
    changeJournalFilter({ recipeId: selectedId });
    setPickerRecipes(null);
  }

  return (
    <>
      <SearchField
        placeholder={t('journal.searchPlaceholder')}
        query={query}
        onChangeQuery={(text) => changeJournalFilter({ query: text })}
      />
      <ChipRow>
        {recipeId === null ? (
          <Chip trailingIcon="chevron-down" label={t('journal.allRecipes')} onPress={openPicker} />
        ) : (
          <Chip
            isFilled
            tone="success"
            trailingIcon="close"
            label={getRecipe(recipeId).name}
            accessibilityLabel={t('journal.clearRecipe', { name: getRecipe(recipeId).name })}
            onPress={() => changeJournalFilter({ recipeId: null })}
          />
        )}
        {JOURNAL_KINDS.map((value) => (
          <ToggleChip
            key={value}
            label={t(`journal.kindFilters.${value}`)}
            isSelected={value === kind}
            onToggle={() => changeJournalFilter({ kind: value === kind ? null : value })}
          />
        ))}
      </ChipRow>
      {pickerRecipes && (
        <RecipePickerSheet
          title={t('journal.filterByRecipe')}
          recipes={pickerRecipes}
          onSelect={selectRecipe}
          onDismiss={() => setPickerRecipes(null)}
        />
      )}
    </>
  );
});
