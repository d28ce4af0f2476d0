import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Callout } from '../../components/Callout';
import { ErrorText } from '../../components/ErrorText';
import { layoutStyles } from '../../components/layoutStyles';
import { Screen } from '../../components/Screen';
import { ScreenTitle, StackHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import {
  BACKUP_MIME_TYPE,
  MAX_BACKUP_MEGABYTES,
  readBackup,
  serializeBackup,
} from '../../domain/backup';
import { useAppStore } from '../../hooks/useAppStore';
import { useShare } from '../../hooks/useShare';
import { formatIsoDate } from '../../i18n/formatDates';
import { ImportSheet, type Backup } from './ImportSheet';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader />
      <ScreenScrollView>
        <ScreenTitle title={t('settings.backup.title')} />
        <View style={layoutStyles.cardStack}>
          <ExportCard />
          <ImportCard />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

function ExportCard(): ReactElement {
  const { t } = useTranslation();
  const { recordRepository, services } = useAppStore();
  const runShareTask = useShare();
  const [isExporting, setIsExporting] = useState(false);

  async function exportBackup(): Promise<void> {
    const currentTime = services.clock.now();
    setIsExporting(true);
    await runShareTask((sharing) =>
      sharing.shareFile({
        content: serializeBackup(recordRepository.getRecords(), new Date(currentTime)),
        fileName: t('settings.backup.fileName', { date: formatIsoDate(currentTime) }),
        mimeType: BACKUP_MIME_TYPE,
      }),
    );
    setIsExporting(false);
  }

  return (
    <Callout
      icon="share-outline"
      tone="success"
      title={t('settings.backup.exportTitle')}
      message={t('settings.backup.exportMessage')}
    >
      <AppText tone="warning">{t('settings.backup.noPhotos')}</AppText>
      <AppButton
        isSmall
        label={t('settings.backup.export')}
        isBusy={isExporting}
        onPress={exportBackup}
      />
    </Callout>
  );
}

function ImportCard(): ReactElement {
  const { t } = useTranslation();
  const { filePicker } = useAppStore().services;
  const [isReading, setIsReading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [backup, setBackup] = useState<Backup | null>(null);

  async function chooseBackup(): Promise<void> {
    setErrorMessage(undefined);
    setIsReading(true);
    try {
      const file = await filePicker.pickFile();
      const result = file && (await readBackup(file));
      if (result?.isValid) {
        setBackup(result);
      } else if (result) {
        const recordNumber = 'recordNumber' in result ? result.recordNumber : undefined;
        const values = { recordNumber, max: MAX_BACKUP_MEGABYTES };
        setErrorMessage(t(`settings.backup.errors.${result.cause}`, values));
      }
    } catch {
      setErrorMessage(t('settings.backup.errors.unreadable'));
    }
    setIsReading(false);
  }

  return (
    <Callout
      icon="download-outline"
      tone="warning"
      title={t('settings.backup.importTitle')}
      message={t('settings.backup.importMessage')}
    >
      {errorMessage !== undefined && (
        <ErrorText message={`${errorMessage} ${t('settings.backup.nothingChanged')}`} />
      )}
      <AppButton
        isSmall
        variant="outlined"
        label={t('settings.backup.choose')}
        isBusy={isReading}
        onPress={chooseBackup}
      />
      {backup && <ImportSheet backup={backup} onDismiss={() => setBackup(null)} />}
    </Callout>
  );
}
