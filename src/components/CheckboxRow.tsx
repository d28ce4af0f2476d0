import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from 'react-native-paper';
import { useAppTheme } from '../theme/appTheme';
import { spacing } from '../theme/metrics';
import { AppPressable } from './AppPressable';
import { playLightHaptic } from './haptics';
import { layoutStyles } from './layoutStyles';

interface CheckboxRowProps {
  /** Read by screen readers in place of `children`. */
  label: string;
  isChecked: boolean;
  /** Greys the checkmark, for a state that the user did not set and cannot clear here. */
  isLocked?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  children: ReactNode;
}

/** A row whose whole area is one checkbox. */
export function CheckboxRow({
  label,
  isChecked,
  isLocked = false,
  onPress,
  onLongPress,
  children,
}: CheckboxRowProps): ReactElement {
  const { colors } = useAppTheme();

  function handlePress(): void {
    playLightHaptic();
    onPress();
  }

  return (
    <AppPressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={handlePress}
      onLongPress={onLongPress}
      style={[layoutStyles.groupRow, styles.row]}
    >
      <View aria-hidden style={[styles.checkbox, isLocked && styles.lockedCheckbox]}>
        <Checkbox.Android
          role="none"
          status={isChecked ? 'checked' : 'unchecked'}
          color={isLocked ? colors.textSecondary : colors.successForeground}
        />
      </View>
      {children}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.cardPadding - 8,
    paddingVertical: 9,
  },
  checkbox: { pointerEvents: 'none' },
  lockedCheckbox: { opacity: 0.6 },
});
