import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppTheme } from '../theme/appTheme';
import { getToneColor, getToneTint, type Tone } from '../theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/metrics';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { playLightHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
  isFilled?: boolean;
}

/** A pill that only displays a value. */
export function Tag({
  label,
  tone = 'neutral',
  icon,
  trailingIcon,
  isFilled = true,
}: TagProps): ReactElement {
  const { colors } = useAppTheme();
  const hasAccent = isFilled && tone !== 'neutral';
  const colorStyle = {
    borderColor: hasAccent ? getToneColor(colors, tone) : colors.borderStrong,
    backgroundColor: hasAccent ? getToneTint(colors, tone) : colors.surface,
  };
  return (
    <View style={[styles.tag, colorStyle]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="metadata" tone={tone} style={layoutStyles.shrink}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={13} tone={tone} />}
    </View>
  );
}

interface ChipProps extends TagProps {
  onPress: () => void;
  accessibilityLabel?: string;
}

/** A pill that performs an action. */
export function Chip({ onPress, accessibilityLabel, ...tagProps }: ChipProps): ReactElement {
  return (
    <AppPressable
      aria-label={accessibilityLabel ?? tagProps.label}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <Tag isFilled={false} {...tagProps} />
    </AppPressable>
  );
}

interface ToggleChipProps extends Pick<TagProps, 'label' | 'tone' | 'icon'> {
  isSelected: boolean;
  onToggle: () => void;
}

/** A pill that turns an option on and off. The checkmark keeps color from being the only signal. */
export function ToggleChip({
  label,
  tone = 'success',
  icon,
  isSelected,
  onToggle,
}: ToggleChipProps): ReactElement {
  function handlePress(): void {
    playLightHaptic();
    onToggle();
  }

  return (
    <AppPressable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={styles.touchTarget}
    >
      <Tag
        label={label}
        tone={isSelected || icon ? tone : 'neutral'}
        icon={isSelected ? 'checkmark' : icon}
        isFilled={isSelected}
      />
    </AppPressable>
  );
}

/** One scrolling line of chips, which extends into the screen's margins. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tag: {
    minHeight: 34,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screenMargin },
  rowContent: { gap: 8, paddingHorizontal: spacing.screenMargin },
});
