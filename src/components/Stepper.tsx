import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { playLightHaptic } from './haptics';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';

interface StepperProps {
  /** Names the quantity in the buttons' accessibility labels. */
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  /** Makes the value a button, which opens other ways to enter it. */
  onPressValue?: () => void;
}

export function Stepper({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
  onPressValue,
}: StepperProps): ReactElement {
  const { t } = useTranslation();

  function changeValueBy(delta: number): void {
    playLightHaptic();
    onChange(Math.min(max, Math.max(min, value + delta)));
  }

  const valueLabel = (
    <AppText variant="subheading" isCentered style={styles.valueText}>
      {valueText}
    </AppText>
  );

  return (
    <View style={styles.stepper}>
      <RoundButton
        icon="remove"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => changeValueBy(-step)}
      />
      {onPressValue ? (
        <AppPressable
          aria-label={valueText}
          aria-live="polite"
          onPress={onPressValue}
          style={styles.value}
        >
          {valueLabel}
          <Icon name="chevron-down" size={14} tone="success" />
        </AppPressable>
      ) : (
        <View aria-live="polite" style={styles.value}>
          {valueLabel}
        </View>
      )}
      <RoundButton
        icon="add"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => changeValueBy(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  value: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 68,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 8,
  },
  valueText: { flexShrink: 1 },
});
