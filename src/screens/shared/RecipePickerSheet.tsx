import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Recipe } from '../../catalog/types';
import { AppButton } from '../../components/AppButton';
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
  selectedIds: readonly string[];
  onToggle: (recipeId: string) => void;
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
      footer={<AppButton label={t('common.done')} onPress={onDismiss} />}
    >
      <RecipeChoices {...choicesProps} />
    </BottomSheet>
  );
}

function RecipeChoices({ recipes, selectedIds, onToggle }: RecipeChoicesProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => searchRecipes(query).filter((recipe) => recipes.includes(recipe)),
    [query, recipes],
  );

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
        renderItem={({ item: recipe }) => (
          <CheckboxRow
            label={recipe.name}
            isChecked={selectedIds.includes(recipe.id)}
            onPress={() => onToggle(recipe.id)}
          >
            <View style={[layoutStyles.row, layoutStyles.fill]}>
              <RecipeImage recipeId={recipe.id} style={recipeRowStyles.smallThumbnail} />
              <View style={layoutStyles.fill}>
                <AppText variant="subheading">{recipe.name}</AppText>
                <AppText variant="metadata" tone="neutral">
                  {formatRecipeSummary(t, recipe, true)}
                </AppText>
              </View>
            </View>
          </CheckboxRow>
        )}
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
