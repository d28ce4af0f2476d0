import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppDialog } from '../../components/AppDialog';
import { useAppState, useAppStore } from '../../hooks/useAppStore';

export function SignOutDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const { syncEngine, actions } = useAppStore();
  const pendingCount = useAppState((state) => state.sync.pendingCount);

  async function signOut(localData: 'keep' | 'clear'): Promise<void> {
    onDismiss();
    try {
      await syncEngine.signOut(localData);
      actions.showToast({ message: t(`account.signOut.done.${localData}`), tone: 'success' });
    } catch {
      actions.showToast({ message: t('account.signOut.failed'), tone: 'danger' });
    }
  }

  return (
    <AppDialog
      title={t('account.signOut.title')}
      message={
        pendingCount > 0
          ? t('account.signOut.pendingMessage', { count: pendingCount })
          : t('account.signOut.syncedMessage')
      }
      actions={[
        { label: t('account.signOut.keep'), onPress: () => signOut('keep') },
        { label: t('account.signOut.clear'), variant: 'danger', onPress: () => signOut('clear') },
      ]}
      onDismiss={onDismiss}
    />
  );
}
