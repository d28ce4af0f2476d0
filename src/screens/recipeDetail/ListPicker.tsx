import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionRow } from '../../components/ActionRow';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { RowGroup } from '../../components/Card';
import { CheckboxRow } from '../../components/CheckboxRow';
import { layoutStyles } from '../../components/layoutStyles';
import { toggleRecipe } from '../../domain/lists';
import { getMenuItems, type MenuItem } from '../../domain/menu';
import type { RecipeList } from '../../domain/records';
import { useActions } from '../../hooks/useAppStore';
import { useVisibleLists } from '../../hooks/useVisibleLists';
import { ListNameDialog } from '../shared/ListNameDialog';

interface ListPickerProps extends MenuItem {
  onDismiss: () => void;
}

/** Adds the recipe to lists at the scale that is on screen, and removes it from them. */
export function ListPicker({ recipe, servings, onDismiss }: ListPickerProps): ReactElement {
  const { t } = useTranslation();
  const { createList, editList } = useActions();
  const lists = useVisibleLists();
  const [isNamingList, setIsNamingList] = useState(false);

  function toggleInList(list: RecipeList): RecipeList {
    return toggleRecipe(list, recipe.id, servings === recipe.servings ? undefined : servings);
  }

  if (isNamingList) {
    return (
      <ListNameDialog
        onSave={(name) => createList(name, toggleInList)}
        onDismiss={() => setIsNamingList(false)}
      />
    );
  }

  return (
    <BottomSheet
      title={t('lists.addToList')}
      onDismiss={onDismiss}
      footer={<AppButton label={t('common.done')} onPress={onDismiss} />}
    >
      <RowGroup>
        <ActionRow
          icon="add"
          tone="success"
          label={t('lists.newList')}
          trailingIcon={null}
          onPress={() => setIsNamingList(true)}
        />
        {lists.map((list) => (
          <CheckboxRow
            key={list.id}
            label={list.name}
            isChecked={list.recipeIds.includes(recipe.id)}
            onPress={() => editList(list.id, toggleInList)}
          >
            <View style={layoutStyles.fill}>
              <AppText>{list.name}</AppText>
              <AppText variant="metadata" tone="neutral">
                {t('lists.recipeCount', { count: getMenuItems(list).length })}
              </AppText>
            </View>
          </CheckboxRow>
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
