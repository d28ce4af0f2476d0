import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/metrics';
import { layoutStyles } from './layoutStyles';

/** Room under a focused field for its error message or its button. */
const FOCUSED_FIELD_CLEARANCE = 72;

interface ScreenScrollViewProps {
  children: ReactNode;
  /** Defaults to the bottom safe area. */
  bottomClearance?: number;
  ref?: Ref<ScrollView | null>;
}

/** A screen's scrolling content, which keeps a focused field above the keyboard. */
export function ScreenScrollView({
  children,
  bottomClearance,
  ref,
}: ScreenScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);
  const paddingBottom = (bottomClearance ?? insets.bottom) + spacing.screenMargin;

  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollRef.current);

  // iOS does not scroll to a focused field when its scroll view shrinks for the keyboard.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      // The callback runs only for a field inside this content.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const overflow = top + height + FOCUSED_FIELD_CLEARANCE - viewportHeightRef.current;
          if (overflow > 0) scrollRef.current?.scrollTo({ y: Math.min(top, overflow) });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
      }}
      contentContainerStyle={layoutStyles.grow}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[layoutStyles.content, layoutStyles.grow, { paddingBottom }]}
      >
        {children}
      </View>
    </ScrollView>
  );
}
