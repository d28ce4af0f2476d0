import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { AppDialog } from '../../components/AppDialog';
import { countUnknownRecipes } from '../../domain/lists';
import type { RecipeList } from '../../domain/records';
import { useActions } from '../../hooks/useAppStore';
import { ListNameDialog } from './ListNameDialog';

export type ListEditStep = 'menu' | 'rename' | 'delete';

interface ListEditDialogProps {
  list: RecipeList;
  step: ListEditStep;
  /** Called with null to close. */
  onChangeStep: (step: ListEditStep | null) => void;
  onDelete?: () => void;
}

/** A list's menu, and the rename and delete dialogs that it leads to. */
export function ListEditDialog({
  list,
  step,
  onChangeStep,
  onDelete,
}: ListEditDialogProps): ReactElement {
  const { t } = useTranslation();
  const { editList } = useActions();
  const closeDialog = (): void => onChangeStep(null);

  function deleteList(): void {
    closeDialog();
    onDelete?.();
    void editList(list.id, (current) => ({ ...current, deleted: true }));
  }

  if (step === 'menu') {
    return (
      <ActionSheet
        title={list.name}
        onDismiss={closeDialog}
        actions={[
          { icon: 'pencil', label: t('lists.rename'), onPress: () => onChangeStep('rename') },
          {
            icon: 'trash-outline',
            label: t('lists.deleteList'),
            tone: 'danger',
            onPress: () => onChangeStep('delete'),
          },
        ]}
      />
    );
  }

  if (step === 'rename') {
    return (
      <ListNameDialog
        currentName={list.name}
        onSave={(name) => editList(list.id, (current) => ({ ...current, name }))}
        onDismiss={closeDialog}
      />
    );
  }

  const unknownCount = countUnknownRecipes(list);
  return (
    <AppDialog
      title={t('lists.deleteTitle', { name: list.name })}
      message={
        unknownCount > 0
          ? t('lists.deleteWithUnknownMessage', { count: unknownCount })
          : t('lists.deleteMessage')
      }
      actions={[{ label: t('common.delete'), variant: 'danger', onPress: deleteList }]}
      onDismiss={closeDialog}
    />
  );
}
