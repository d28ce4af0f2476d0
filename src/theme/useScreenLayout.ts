import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getTabBarOffset, TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from './metrics';

const MIN_TABLET_SIDE = 600;
const MIN_TWO_COLUMN_WIDTH = 720;
const MIN_GRID_COLUMN_WIDTH = 240;
const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 480;

export interface ScreenLayout {
  /** Columns of recipe cards. With 1, recipes are rows. */
  gridColumnCount: number;
  hasTwoColumns: boolean;
  /** True on a narrow screen or with large text, where side-by-side content has to stack. */
  isCompact: boolean;
  /** True on a phone in landscape, where fixed headers have to give way to content. */
  isShort: boolean;
  /** Bottom padding that lets the last row scroll clear of the floating tab bar. */
  tabBarClearance: number;
}

export function useScreenLayout(): ScreenLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const scaledWidth = width / fontScale;
  return {
    gridColumnCount: isTablet ? Math.max(1, Math.floor(scaledWidth / MIN_GRID_COLUMN_WIDTH)) : 1,
    hasTwoColumns: scaledWidth >= MIN_TWO_COLUMN_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
    isCompact: scaledWidth < MIN_REGULAR_WIDTH,
    tabBarClearance: getTabBarOffset(insets.bottom) + TAB_BAR_HEIGHT + TAB_BAR_MARGIN,
  };
}
