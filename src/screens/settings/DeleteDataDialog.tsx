import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppDialog } from '../../components/AppDialog';
import { useAppStore } from '../../hooks/useAppStore';

/** Asks once, and a second time if photos that exist only on the server would be lost. */
export function DeleteDataDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const { syncEngine, actions } = useAppStore();
  const [isDeleting, setIsDeleting] = useState(false);
  const [lostPhotoCount, setLostPhotoCount] = useState(0);
  const isLosingPhotos = lostPhotoCount > 0;

  async function deleteData(): Promise<void> {
    setIsDeleting(true);
    const outcome = await syncEngine.deleteSyncedData({ acceptPhotoLoss: isLosingPhotos });
    setIsDeleting(false);
    if (outcome.kind === 'photosWouldBeLost') {
      setLostPhotoCount(outcome.photoCount);
      return;
    }
    onDismiss();
    actions.showToast(
      outcome.kind === 'deleted'
        ? { message: t('account.deleteData.done'), tone: 'success' }
        : { message: t(`account.deleteData.failed.${outcome.error.kind}`), tone: 'danger' },
    );
  }

  return (
    <AppDialog
      title={t(isLosingPhotos ? 'account.deleteData.photosTitle' : 'account.deleteData.title')}
      message={
        isLosingPhotos
          ? t('account.deleteData.photosMessage', { count: lostPhotoCount })
          : t('account.deleteData.message')
      }
      actions={[
        {
          label: t(isLosingPhotos ? 'account.deleteData.deleteAnyway' : 'common.delete'),
          variant: 'danger',
          isBusy: isDeleting,
          onPress: deleteData,
        },
      ]}
      onDismiss={onDismiss}
    />
  );
}
