import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { recipes } from '../../catalog';
import { toggleRecipe } from '../../domain/lists';
import type { RecipeList } from '../../domain/records';
import { useActions } from '../../hooks/useAppStore';
import { RecipePickerSheet } from '../shared/RecipePickerSheet';

interface AddRecipesSheetProps {
  list: RecipeList;
  onDismiss: () => void;
}

export function AddRecipesSheet({ list, onDismiss }: AddRecipesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { editList } = useActions();
  return (
    <RecipePickerSheet
      title={t('lists.detail.addRecipes')}
      recipes={recipes}
      selectedIds={list.recipeIds}
      onSelect={(recipeId) => editList(list.id, (current) => toggleRecipe(current, recipeId))}
      onDismiss={onDismiss}
    />
  );
}
