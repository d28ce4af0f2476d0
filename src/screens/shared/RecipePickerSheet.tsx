import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Recipe } from '../../catalog/types';
import { AppButton } from '../../components/AppButton';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { CheckboxRow } from '../../components/CheckboxRow';
import { EmptyState } from '../../components/EmptyState';
import { layoutStyles } from '../../components/layoutStyles';
import { RecipeImage, recipeRowStyles } from '../../components/RecipeImage';
import { keyboardScrollProps } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { searchRecipes } from '../../domain/search';
import { formatRecipeSummary } from '../../i18n/formatRecipes';
import { spacing } from '../../theme/metrics';

interface RecipeChoicesProps {
  recipes: readonly Recipe[];
  /** Makes the rows checkboxes. Without it they are buttons, for a single choice. */
  selectedIds?: readonly string[];
  onSelect: (recipeId: string) => void;
}

interface RecipePickerSheetProps extends RecipeChoicesProps {
  title: string;
  onDismiss: () => void;
}

export function RecipePickerSheet({
  title,
  onDismiss,
  ...choicesProps
}: RecipePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isFullHeight
      title={title}
      onDismiss={onDismiss}
      footer={
        choicesProps.selectedIds && <AppButton label={t('common.done')} onPress={onDismiss} />
      }
    >
      <RecipeChoices {...choicesProps} />
    </BottomSheet>
  );
}

function RecipeChoices({ recipes, selectedIds, onSelect }: RecipeChoicesProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => searchRecipes(query).filter((recipe) => recipes.includes(recipe)),
    [query, recipes],
  );

  function renderRow({ item: recipe }: { item: Recipe }): ReactElement {
    const content = (
      <View style={[layoutStyles.row, layoutStyles.fill]}>
        <RecipeImage recipeId={recipe.id} style={recipeRowStyles.smallThumbnail} />
        <View style={layoutStyles.fill}>
          <AppText variant="subheading">{recipe.name}</AppText>
          <AppText variant="metadata" tone="neutral">
            {formatRecipeSummary(t, recipe, true)}
          </AppText>
        </View>
      </View>
    );
    const onPress = (): void => onSelect(recipe.id);
    return selectedIds ? (
      <CheckboxRow
        label={recipe.name}
        isChecked={selectedIds.includes(recipe.id)}
        onPress={onPress}
      >
        {content}
      </CheckboxRow>
    ) : (
      <AppPressable
        aria-label={recipe.name}
        onPress={onPress}
        style={[layoutStyles.groupRow, layoutStyles.row]}
      >
        {content}
      </AppPressable>
    );
  }

  return (
    <>
      <SearchField
        placeholder={t('recipes.searchPlaceholder')}
        query={query}
        onChangeQuery={setQuery}
      />
      <FlatList
        {...keyboardScrollProps}
        data={matches}
        windowSize={5}
        style={styles.list}
        contentContainerStyle={layoutStyles.grow}
        renderItem={renderRow}
        ListEmptyComponent={
          <EmptyState
            scene="search"
            title={t('recipes.noResults.title')}
            actionLabel={t('recipes.noResults.action')}
            onAction={() => setQuery('')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: 6, marginHorizontal: -spacing.cardPadding },
});
