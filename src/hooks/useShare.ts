import { useTranslation } from 'react-i18next';
import type { Sharing } from '../services/sharing';
import { useAppStore } from './useAppStore';

type ShareTask = (sharing: Sharing) => Promise<void>;

/** Returns a function that runs a share task and shows a toast when it fails. */
export function useShare(): (task: ShareTask) => Promise<void> {
  const { t } = useTranslation();
  const { actions, services } = useAppStore();
  return async (task) => {
    try {
      await task(services.sharing);
    } catch {
      actions.showToast({ message: t('common.shareFailed'), tone: 'danger' });
    }
  };
}
