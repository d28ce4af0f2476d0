import { useTranslation } from 'react-i18next';
import type { JournalEntry } from '../domain/records';
import { useActions } from './useAppStore';

/** Returns a function that deletes a journal entry and offers Undo. */
export function useDeleteEntry(): (entry: JournalEntry) => Promise<boolean> {
  const { t } = useTranslation();
  const { editEntry, showToast } = useActions();
  return async (entry) => {
    const isDeleted = await editEntry(entry, { deleted: true });
    if (isDeleted) {
      showToast({
        message: t('journal.entryDeleted'),
        tone: 'neutral',
        action: { label: t('common.undo'), onPress: () => editEntry(entry, { deleted: false }) },
      });
    }
    return isDeleted;
  };
}
