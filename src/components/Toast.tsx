import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAppTheme } from '../theme/appTheme';
import { getToneColor, type Tone } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { useScreenLayout } from '../theme/useScreenLayout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;

const ICONS_BY_TONE = {
  success: 'checkmark-circle-outline',
  warning: 'cloud-offline-outline',
  danger: 'alert-circle-outline',
  neutral: 'information-circle-outline',
} as const satisfies Partial<Record<Tone, IconName>>;

interface ToastProps {
  message: string;
  tone: keyof typeof ICONS_BY_TONE;
  action?: { label: string; onPress: () => void };
  onDismiss: () => void;
}

/** Floats above the tab bar, a screen's footer and the keyboard. */
export function Toast({ message, tone, action, onDismiss }: ToastProps): ReactElement {
  const { colors } = useAppTheme();
  const { tabBarClearance } = useScreenLayout();

  useEffect(() => {
    // Snackbar relies on a live region, which only Android announces.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Snackbar
      visible
      action={action}
      duration={action ? DURATION_WITH_ACTION_MS : DURATION_MS}
      onDismiss={onDismiss}
      wrapperStyle={[styles.wrapper, { paddingBottom: tabBarClearance }]}
      style={[styles.snackbar, { borderColor: getToneColor(colors, tone) }]}
    >
      <View role="alert" style={layoutStyles.row}>
        <Icon name={ICONS_BY_TONE[tone]} tone={tone} />
        <AppText variant="control" style={layoutStyles.fill}>
          {message}
        </AppText>
      </View>
    </Snackbar>
  );
}

/** Stays mounted, because KeyboardAvoidingView ignores a keyboard that opened before it mounted. */
export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.passThrough]}>
      <View style={[layoutStyles.fill, styles.passThrough]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  wrapper: { maxWidth: 520, alignSelf: 'center' },
  snackbar: {
    marginHorizontal: spacing.screenMargin,
    marginVertical: 0,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
});
