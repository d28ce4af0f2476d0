import { useMemo, type ReactElement, type ReactNode } from 'react';
import { PaperProvider, ThemeProvider, useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { AppThemeContext, type AppTheme } from './appTheme';
import { buildPaperTheme } from './libraryThemes';

interface AppThemeProviderProps {
  theme: AppTheme;
  children: ReactNode;
}

export function AppThemeProvider({ theme, children }: AppThemeProviderProps): ReactElement {
  return (
    <AppThemeContext value={theme}>
      <PaperProvider>
        <PaperThemeOverride theme={theme}>{children}</PaperThemeOverride>
      </PaperProvider>
    </AppThemeContext>
  );
}

/**
 * Extends the provider's own theme. PaperProvider resets the animation scale of a theme that it is
 * given, and importing `MD3DarkTheme` as a base would bundle the whole library.
 */
function PaperThemeOverride({ theme, children }: AppThemeProviderProps): ReactElement {
  const baseTheme = useTheme();
  const isMotionReduced = useReducedMotion();
  const paperTheme = useMemo(
    () => buildPaperTheme(theme, baseTheme, isMotionReduced),
    [theme, baseTheme, isMotionReduced],
  );
  return <ThemeProvider theme={paperTheme}>{children}</ThemeProvider>;
}
