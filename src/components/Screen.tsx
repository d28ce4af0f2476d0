import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme/appTheme';
import { layoutStyles } from './layoutStyles';

interface ScreenProps {
  children: ReactNode;
  /** Lets a picture extend under the status bar. */
  isFullBleed?: boolean;
}

/** The root of every screen: its background, safe area and keyboard avoidance. */
export function Screen({ children, isFullBleed = false }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: isFullBleed ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad.
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, insetStyle]}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Props for any scrolling list under a text field: the first tap on a row reaches the row. */
export const keyboardScrollProps = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
} as const;

/** The bar at the bottom of a screen that holds its main action. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, 12) }]}>
      <View style={[layoutStyles.content, layoutStyles.buttonRow]}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    footer: { paddingTop: 12, borderTopWidth: 1, borderColor: colors.border },
  }),
);
