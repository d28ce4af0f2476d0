import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { AppPressable } from '../components/AppPressable';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { createStylesHook, useAppTheme } from '../theme/appTheme';
import { applyOpacity, getToneTint } from '../theme/colors';
import { getTabBarOffset, TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from '../theme/metrics';
import { fontFamilies } from '../theme/typography';
import type { TabParams } from './routes';

const MAX_BAR_WIDTH = 520;
const BAR_PADDING = 4;
const BAR_RADIUS = 24;
const MIN_REGULAR_TAB_WIDTH = 56;
const INDICATOR_SPRING = { damping: 22, stiffness: 260, mass: 0.9 };

const ICONS_BY_TAB = {
  Recipes: 'book',
  CanMake: 'sparkles',
  Inventory: 'wine',
  Lists: 'albums',
  Journal: 'journal',
  Settings: 'settings',
} as const satisfies Record<keyof TabParams, string>;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useAppTheme();
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const barWidth = Math.min(MAX_BAR_WIDTH, windowWidth - 2 * TAB_BAR_MARGIN);
  const tabWidth = (barWidth - 2 * BAR_PADDING) / state.routes.length;
  const indicatorOffset = state.index * tabWidth;
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(indicatorOffset, INDICATOR_SPRING) }],
  }));

  return (
    <View style={[styles.bar, { width: barWidth, bottom: getTabBarOffset(insets.bottom) }]}>
      <BlurView intensity={60} tint={scheme} style={styles.blur}>
        <View style={styles.barFill} />
      </BlurView>
      <Animated.View style={[styles.indicator, { width: tabWidth }, indicatorStyle]} />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const tabName = route.name as keyof TabParams;
          const isSelected = index === state.index;
          const tone = isSelected ? 'success' : 'neutral';
          const icon = ICONS_BY_TAB[tabName];

          function selectTab(): void {
            // `useScrollToTop` listens for this event on the selected tab.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isSelected) navigation.navigate(tabName);
          }

          return (
            <AppPressable
              key={route.key}
              // VoiceOver announces no role for "tab".
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-label={t(`common.tabs.${tabName}`)}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(`common.tabs.${tabName}`)}
              onPress={selectTab}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={21} tone={tone} />
              <AppText
                tone={tone}
                allowFontScaling={false}
                numberOfLines={1}
                style={[styles.label, tabWidth < MIN_REGULAR_TAB_WIDTH && styles.narrowLabel]}
              >
                {t(`common.tabs.${tabName}`)}
              </AppText>
            </AppPressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    bar: {
      position: 'absolute',
      alignSelf: 'center',
      height: TAB_BAR_HEIGHT,
      borderRadius: BAR_RADIUS,
      boxShadow: '0 6px 20px rgba(8, 4, 18, 0.2)',
    },
    blur: { ...StyleSheet.absoluteFill, overflow: 'hidden', borderRadius: BAR_RADIUS },
    barFill: {
      flex: 1,
      borderRadius: BAR_RADIUS,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      // Without a blur target, BlurView only tints on Android, so the fill is nearly opaque there.
      backgroundColor: applyOpacity(colors.surface, Platform.OS === 'android' ? 0.97 : 0.85),
    },
    indicator: {
      position: 'absolute',
      top: BAR_PADDING,
      bottom: BAR_PADDING,
      left: BAR_PADDING,
      borderRadius: BAR_RADIUS - BAR_PADDING,
      borderWidth: 1,
      borderColor: applyOpacity(colors.success, 0.45),
      backgroundColor: getToneTint(colors, 'success'),
    },
    tabs: { flex: 1, flexDirection: 'row', paddingHorizontal: BAR_PADDING },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
    label: { fontFamily: fontFamilies.semiBold, fontSize: 10.5, lineHeight: 14 },
    narrowLabel: { fontSize: 9.5 },
  }),
);
