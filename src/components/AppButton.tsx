import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator, Button } from 'react-native-paper';
import { useAppTheme } from '../theme/appTheme';
import { MIN_TOUCH_SIZE, radii } from '../theme/metrics';
import { MAX_CONTROL_FONT_SCALE, textStyles } from '../theme/typography';
import { Icon, type IconName } from './Icon';

const ICON_SIZE = 18;

export type ButtonVariant = 'primary' | 'danger' | 'outlined' | 'text';

interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isSmall?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall = false,
  isDisabled = false,
  isBusy = false,
  style,
}: AppButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const propsByVariant = {
    primary: { mode: 'contained', buttonColor: colors.primary, textColor: colors.onPrimary },
    danger: { mode: 'contained', buttonColor: colors.danger, textColor: colors.onAccent },
    outlined: { mode: 'outlined', textColor: colors.text },
    text: { mode: 'text', textColor: colors.successForeground },
  } as const;

  function renderIcon({ color }: { color: string }): ReactElement | undefined {
    if (isBusy) return <ActivityIndicator aria-hidden size={ICON_SIZE} color={color} />;
    return icon && <Icon name={icon} size={ICON_SIZE} color={color} />;
  }

  return (
    <Button
      {...propsByVariant[variant]}
      accessibilityLabel={label}
      icon={isBusy || icon ? renderIcon : undefined}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={[styles.button, style]}
      contentStyle={isSmall ? styles.smallContent : styles.content}
      labelStyle={isSmall ? textStyles.control : textStyles.subheading}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.pill },
  content: { minHeight: 50 },
  smallContent: { minHeight: MIN_TOUCH_SIZE },
});
