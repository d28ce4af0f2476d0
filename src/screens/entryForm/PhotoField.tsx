import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { AppButton } from '../../components/AppButton';
import { AppDialog } from '../../components/AppDialog';
import { AppText } from '../../components/AppText';
import { layoutStyles } from '../../components/layoutStyles';
import type { DraftPhoto } from '../../domain/entryDraft';
import { useAppStore } from '../../hooks/useAppStore';
import type { PhotoSource } from '../../services/photoPicker';
import { JournalPhoto, PhotoPreview } from '../shared/JournalPhoto';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

interface PhotoFieldProps {
  photo: DraftPhoto;
  onChangePhoto: (photo: DraftPhoto) => void;
}

export function PhotoField({ photo, onChangePhoto }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { services, actions } = useAppStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const [denial, setDenial] = useState<{ source: PhotoSource; canAskAgain: boolean } | null>(null);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setIsPicking(true);
    try {
      const result = await services.photoPicker.pickPhoto(source);
      if (result.status === 'picked') onChangePhoto({ uri: result.uri });
      if (result.status === 'denied') setDenial({ source, canAskAgain: result.canAskAgain });
    } catch {
      actions.showToast({ message: t('journal.photo.failed'), tone: 'danger' });
    }
    setIsPicking(false);
  }

  return (
    <View style={styles.field}>
      <AppText variant="overline" tone="neutral">
        {t('journal.photo.label')}
      </AppText>
      {photo && 'uri' in photo && <PhotoPreview uri={photo.uri} />}
      {photo && 'photoId' in photo && <JournalPhoto photoId={photo.photoId} />}
      <View style={layoutStyles.wrappingRow}>
        <AppButton
          isSmall
          variant="outlined"
          icon="camera-outline"
          label={t(photo ? 'journal.photo.replace' : 'journal.photo.add')}
          isBusy={isPicking}
          onPress={() => setIsSheetOpen(true)}
        />
        {photo && (
          <AppButton
            isSmall
            variant="outlined"
            label={t('journal.photo.remove')}
            onPress={() => onChangePhoto(null)}
          />
        )}
      </View>
      {isSheetOpen && (
        <ActionSheet
          title={t('journal.photo.add')}
          onDismiss={() => setIsSheetOpen(false)}
          actions={SOURCES.map(({ source, icon }) => ({
            icon,
            label: t(`journal.photo.sources.${source}`),
            onPress: () => pickPhoto(source),
          }))}
        />
      )}
      {denial && (
        <AppDialog
          title={t(`journal.photo.denied.${denial.source}.title`)}
          message={t(`journal.photo.denied.${denial.source}.message`)}
          dismissLabel={t('common.notNow')}
          actions={[
            {
              label: t(denial.canAskAgain ? 'common.retry' : 'journal.photo.openSettings'),
              onPress: () => {
                setDenial(null);
                void (denial.canAskAgain
                  ? pickPhoto(denial.source)
                  : services.openSystemSettings());
              },
            },
          ]}
          onDismiss={() => setDenial(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 8 } });
