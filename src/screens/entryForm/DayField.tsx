import { createElement, use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip, ToggleChip } from '../../components/Chip';
import { DatePickerContext } from '../../components/datePicker';
import { layoutStyles } from '../../components/layoutStyles';
import { countLocalDaysBetween, subtractLocalDays, MS_PER_MINUTE } from '../../domain/dates';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatDay, formatShortDate } from '../../i18n/formatDates';

/** Today and yesterday. */
const SHORTCUT_DAY_COUNTS = [0, 1];

interface DayFieldProps {
  time: number;
  onChangeTime: (time: number) => void;
}

export function DayField({ time, onChangeTime }: DayFieldProps): ReactElement {
  const { t } = useTranslation();
  const datePicker = use(DatePickerContext);
  const currentTime = useCurrentTime(MS_PER_MINUTE);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dayCount = countLocalDaysBetween(time, currentTime);
  const isOtherDay = !SHORTCUT_DAY_COUNTS.includes(dayCount);

  function selectDate(date: Date): void {
    setIsPickerOpen(false);
    onChangeTime(Math.min(date.getTime(), currentTime));
  }

  return (
    <View>
      <AppText variant="overline" tone="neutral">
        {t('journal.form.when')}
      </AppText>
      <View style={layoutStyles.chipGrid}>
        {SHORTCUT_DAY_COUNTS.map((shortcutDayCount) => {
          const shortcutTime = subtractLocalDays(currentTime, shortcutDayCount);
          return (
            <ToggleChip
              key={shortcutDayCount}
              label={formatDay(t, shortcutTime, currentTime)}
              isSelected={shortcutDayCount === dayCount}
              onToggle={() => onChangeTime(shortcutTime)}
            />
          );
        })}
        <Chip
          icon="calendar-outline"
          tone={isOtherDay ? 'success' : 'neutral'}
          isFilled={isOtherDay}
          label={isOtherDay ? formatShortDate(time) : t('common.pickDate')}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {isPickerOpen &&
        createElement(datePicker, {
          value: new Date(time),
          maximumDate: new Date(currentTime),
          onSelect: selectDate,
          onDismiss: () => setIsPickerOpen(false),
        })}
    </View>
  );
}
