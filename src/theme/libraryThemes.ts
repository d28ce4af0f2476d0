import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { MD3Theme } from 'react-native-paper';
import type { AppTheme } from './appTheme';
import { fontFamilies } from './typography';

export function buildPaperTheme(
  { scheme, colors }: AppTheme,
  baseTheme: MD3Theme,
  isMotionReduced: boolean,
): MD3Theme {
  return {
    ...baseTheme,
    dark: scheme === 'dark',
    animation: { scale: isMotionReduced ? 0 : 1 },
    fonts: {
      ...baseTheme.fonts,
      labelLarge: {
        ...baseTheme.fonts.labelLarge,
        fontFamily: fontFamilies.semiBold,
        // Android falls back to the system font when a weight is set on a single-weight family.
        fontWeight: 'normal',
      },
    },
    colors: {
      ...baseTheme.colors,
      primary: colors.successForeground,
      onPrimary: colors.background,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.surfaceRaised,
      onSurfaceDisabled: colors.textSecondary,
      inverseSurface: colors.surfaceRaised,
      inverseOnSurface: colors.text,
      inversePrimary: colors.successForeground,
      outline: colors.borderStrong,
      error: colors.dangerForeground,
      backdrop: colors.backdrop,
    },
  };
}

export function buildNavigationTheme({ scheme, colors }: AppTheme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.successForeground,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.primary,
    },
  };
}
