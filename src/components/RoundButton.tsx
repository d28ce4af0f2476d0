import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from 'react-native-paper';
import { createStylesHook } from '../theme/appTheme';
import type { Tone } from '../theme/colors';
import { MIN_TOUCH_SIZE, radii } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface RoundButtonProps {
  icon: IconName;
  /** Read by screen readers in place of the icon. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  badgeCount?: number;
  isDisabled?: boolean;
  /** Omits the circle, for a button inside a card. */
  isPlain?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  tone,
  badgeCount = 0,
  isDisabled = false,
  isPlain = false,
}: RoundButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <IconButton
        icon={() => <Icon name={icon} size={21} tone={tone} />}
        accessibilityLabel={label}
        onPress={onPress}
        disabled={isDisabled}
        hitSlop={0}
        style={[styles.button, !isPlain && styles.circle]}
      />
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="overline" allowFontScaling={false} style={styles.badgeText}>
            {badgeCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, margin: 0, borderRadius: radii.pill },
    circle: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
    badge: {
      position: 'absolute',
      top: -4,
      right: -4,
      minWidth: 20,
      height: 20,
      paddingHorizontal: 4,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.success,
      pointerEvents: 'none',
    },
    badgeText: { color: colors.onAccent, letterSpacing: 0 },
  }),
);
