import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { layoutStyles } from './layoutStyles';

const FADE_DURATION_MS = 160;

type CountUpdater = (update: (count: number) => number) => void;
const OverlayCountContext = createContext<CountUpdater>(() => {});

/** Hosts sheets and dialogs, and hides the screens from screen readers while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={layoutStyles.fill}>
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  );
}

/**
 * Lays a Paper modal over the screens and above the keyboard, for as long as it is mounted.
 *
 * A portal delivers its children one commit late, which moves the cursor of a controlled text
 * input. Keep the input's state inside `children`, or give the input a `defaultValue`.
 */
export function Overlay({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const setOverlayCount = use(OverlayCountContext);

  useEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-label={label}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
          <View style={layoutStyles.fill}>{children}</View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}
