import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInputDialog } from '../../components/TextInputDialog';
import { parseListName } from '../../domain/lists';
import { MAX_LIST_NAME_LENGTH } from '../../domain/recordSchema';

interface ListNameDialogProps {
  /** Absent for a new list. */
  currentName?: string;
  /** Resolves to false when the name was not stored. */
  onSave: (name: string) => Promise<boolean>;
  onDismiss: () => void;
}

export function ListNameDialog({
  currentName,
  onSave,
  onDismiss,
}: ListNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const isNewList = currentName === undefined;

  async function submitName(text: string): Promise<string | undefined> {
    const result = parseListName(text);
    if (!result.isValid) {
      return t(`lists.nameErrors.${result.cause}`, { max: MAX_LIST_NAME_LENGTH });
    }
    return (await onSave(result.name)) ? undefined : t('common.saveFailed');
  }

  return (
    <TextInputDialog
      title={t(isNewList ? 'lists.newList' : 'lists.renameList')}
      label={t('lists.name')}
      placeholder={t('lists.namePlaceholder')}
      initialText={currentName}
      submitLabel={t(isNewList ? 'lists.create' : 'common.save')}
      onSubmit={submitName}
      onDismiss={onDismiss}
    />
  );
}
