import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useAppTheme } from '../theme/appTheme';
import { AppButton } from './AppButton';
import { BottomSheet } from './BottomSheet';
import type { DatePickerProps } from './datePicker';

/** Android's picker is a system dialog; iOS's is a view, so it gets a sheet. */
export function DeviceDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? <DateDialog {...props} /> : <DateSheet {...props} />;
}

function DateDialog({ value, maximumDate, onSelect, onDismiss }: DatePickerProps): ReactElement {
  // New callbacks would reset the open dialog to `value`, so the first element is kept.
  const [dialog] = useState(() => (
    <DateTimePicker
      mode="date"
      value={value}
      maximumDate={maximumDate}
      onValueChange={(_event, date) => onSelect(date)}
      onDismiss={onDismiss}
    />
  ));
  return dialog;
}

function DateSheet({ value, maximumDate, onSelect, onDismiss }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useAppTheme();
  const [pendingDate, setPendingDate] = useState(value);
  return (
    <BottomSheet
      title={t('common.pickDate')}
      onDismiss={onDismiss}
      footer={<AppButton label={t('common.done')} onPress={() => onSelect(pendingDate)} />}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={pendingDate}
        maximumDate={maximumDate}
        themeVariant={scheme}
        accentColor={colors.primaryForeground}
        onValueChange={(_event, date) => setPendingDate(date)}
        style={styles.calendar}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
