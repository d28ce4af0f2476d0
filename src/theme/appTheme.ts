import { createContext, use } from 'react';
import { colorsByScheme, type Colors, type ColorScheme } from './colors';

export interface AppTheme {
  scheme: ColorScheme;
  colors: Colors;
}

export const themesByScheme: Record<ColorScheme, AppTheme> = {
  dark: { scheme: 'dark', colors: colorsByScheme.dark },
  light: { scheme: 'light', colors: colorsByScheme.light },
};

export const AppThemeContext = createContext(themesByScheme.dark);

export function useAppTheme(): AppTheme {
  return use(AppThemeContext);
}

/** Returns a hook for a component's styles. `buildStyles` runs once for each color scheme. */
export function createStylesHook<Styles>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByScheme = {
    dark: buildStyles(colorsByScheme.dark),
    light: buildStyles(colorsByScheme.light),
  };
  return function useStyles() {
    return stylesByScheme[useAppTheme().scheme];
  };
}
