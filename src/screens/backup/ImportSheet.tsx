import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { summarizeImport, type BackupParseResult } from '../../domain/backup';
import { useAppStore } from '../../hooks/useAppStore';
import { formatShortDate } from '../../i18n/formatDates';
import { joinDetails } from '../../i18n/joinText';

export type Backup = Extract<BackupParseResult, { isValid: true }>;

const CHANGE_KINDS = ['added', 'updated', 'deleted'] as const;

const RECORD_TYPES = [
  { type: 'inventoryItem', icon: 'wine-outline' },
  { type: 'recipeMark', icon: 'heart-outline' },
  { type: 'recipeList', icon: 'albums-outline' },
  { type: 'journalEntry', icon: 'journal-outline' },
] as const;

interface ImportSheetProps {
  backup: Backup;
  onDismiss: () => void;
}

/** Shows what a backup would change, and imports it on confirmation. */
export function ImportSheet({ backup, onDismiss }: ImportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { recordRepository, actions } = useAppStore();
  const [summary] = useState(() => summarizeImport(recordRepository.getRecords(), backup.records));
  const [isImporting, setIsImporting] = useState(false);

  const rows = RECORD_TYPES.map(({ type, icon }) => {
    const changes = CHANGE_KINDS.filter((kind) => summary[type][kind] > 0).map((kind) =>
      t(`settings.backup.changes.${kind}`, { count: summary[type][kind] }),
    );
    return { type, icon, changeText: joinDetails(...changes) };
  });
  const hasChanges = rows.some(({ changeText }) => changeText !== '');

  async function importBackup(): Promise<void> {
    setIsImporting(true);
    try {
      await recordRepository.importRecords(backup.records);
      actions.showToast({ message: t('settings.backup.imported'), tone: 'success' });
    } catch {
      actions.showToast({ message: t('settings.backup.importFailed'), tone: 'danger' });
    }
    onDismiss();
  }

  return (
    <BottomSheet
      title={t('settings.backup.from', { date: formatShortDate(Date.parse(backup.exportedAt)) })}
      onDismiss={onDismiss}
      footer={
        <AppButton
          label={t(hasChanges ? 'settings.backup.import' : 'common.done')}
          isBusy={isImporting}
          onPress={hasChanges ? importBackup : onDismiss}
        />
      }
    >
      <View style={layoutStyles.cardStack}>
        <AppText tone="neutral">
          {t(hasChanges ? 'settings.backup.preview' : 'settings.backup.nothingNew')}
        </AppText>
        <RowGroup>
          {rows.map(({ type, icon, changeText }) => (
            <View key={type} accessible style={[layoutStyles.groupRow, layoutStyles.row]}>
              <Icon name={icon} />
              <View style={layoutStyles.fill}>
                <AppText>{t(`settings.backup.recordTypes.${type}`)}</AppText>
                <AppText variant="metadata" tone={changeText ? 'success' : 'neutral'}>
                  {changeText || t('settings.backup.noChange')}
                </AppText>
              </View>
            </View>
          ))}
        </RowGroup>
      </View>
    </BottomSheet>
  );
}
