import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppDialog } from '../../src/components/AppDialog';
import type { DatePickerProps } from '../../src/components/datePicker';
import { formatIsoDate } from '../../src/i18n/formatDates';

export function BrowserDatePicker({
  value,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const [isoDate, setIsoDate] = useState(formatIsoDate(value.getTime()));
  const doneAction = {
    label: t('common.done'),
    isDisabled: isoDate === '',
    onPress: () => onSelect(new Date(`${isoDate}T12:00`)),
  };
  return (
    <AppDialog title={t('common.pickDate')} actions={[doneAction]} onDismiss={onDismiss}>
      <input
        type="date"
        aria-label={t('journal.form.when')}
        defaultValue={isoDate}
        max={formatIsoDate(maximumDate.getTime())}
        onChange={(event) => setIsoDate(event.target.value)}
        style={{ padding: 12, fontSize: 16 }}
      />
    </AppDialog>
  );
}
