import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppDialog } from '../../components/AppDialog';
import { useAppState, useAppStore } from '../../hooks/useAppStore';

export function SignOutDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const { syncEngine, actions } = useAppStore();
  const pendingCount = useAppState((state) => state.sync.pendingCount);
  const isUnauthorized = useAppState((state) => state.sync.error?.kind === 'unauthorized');

  function formatConsequence(): string {
    const pendingText =
      pendingCount > 0 && t('account.signOut.pendingMessage', { count: pendingCount });
    // A 401 also follows a deletion of the account, after which the server has no copy.
    const unauthorizedText = isUnauthorized && t('account.signOut.unauthorizedMessage');
    const warnings = [pendingText, unauthorizedText].filter(Boolean);
    return warnings.length > 0 ? warnings.join(' ') : t('account.signOut.syncedMessage');
  }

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
      message={formatConsequence()}
      actions={[
        { label: t('account.signOut.keep'), onPress: () => signOut('keep') },
        { label: t('account.signOut.clear'), variant: 'danger', onPress: () => signOut('clear') },
      ]}
      onDismiss={onDismiss}
    />
  );
}
