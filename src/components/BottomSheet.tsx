import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Modal } from 'react-native-paper';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { createStylesHook } from '../theme/appTheme';
import { radii, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { Overlay } from './Overlay';
import { RoundButton } from './RoundButton';

const MAX_SHEET_WIDTH = 560;
const ENTRY_OFFSET = 320;
const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

interface BottomSheetProps {
  title: string;
  onDismiss: () => void;
  /** A text button beside the title. */
  headerAction?: ReactNode;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  /** Fills the screen's height, and leaves scrolling to a list in `children`. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** Open while mounted. */
export function BottomSheet(props: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // On iOS, Paper gives `maxWidth` to an inner view, and stretches that view only for `height`.
  const width = Math.min(MAX_SHEET_WIDTH, useWindowDimensions().width);

  // The keyboard of a search field behind the sheet would cover the sheet's lower half.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay label={props.title}>
      <Modal
        visible
        onDismiss={props.onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.modal}
        contentContainerStyle={[
          styles.modalContent,
          { width },
          props.isFullHeight && styles.fullHeight,
        ]}
      >
        <SheetPanel {...props} />
      </Modal>
    </Overlay>
  );
}

function SheetPanel({
  title,
  onDismiss,
  headerAction,
  footer,
  isFullHeight,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else offset.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <Animated.View
      style={[
        styles.panel,
        isFullHeight && layoutStyles.fill,
        { paddingBottom: Math.max(insets.bottom, 12) },
        slideStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            {headerAction}
            <RoundButton
              isPlain
              icon="close"
              tone="neutral"
              label={t('common.close')}
              onPress={onDismiss}
            />
          </View>
        </View>
      </GestureDetector>
      {isFullHeight ? (
        <View style={[styles.body, layoutStyles.fill]}>{children}</View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    modal: { marginBottom: 0, paddingTop: 24, justifyContent: 'flex-end' },
    modalContent: {
      maxHeight: '100%',
      alignSelf: 'center',
      borderRadius: radii.sheet,
    },
    fullHeight: { height: '100%' },
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    handle: {
      width: 36,
      height: 4,
      marginTop: 10,
      alignSelf: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.borderStrong,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.screenMargin,
      paddingRight: 8,
    },
    title: { flex: 1, marginVertical: 6 },
    body: { paddingHorizontal: spacing.screenMargin, paddingTop: 4, paddingBottom: 8 },
    footer: { paddingHorizontal: spacing.screenMargin, paddingTop: 10 },
  }),
);
