import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { OverlayHost } from '../components/Overlay';
import { Toast, ToastHost } from '../components/Toast';
import { useActions, useAppState, useAppStore } from '../hooks/useAppStore';
import { FailureScreen } from '../screens/failure/FailureScreen';
import { AppThemeContext, themesByScheme } from '../theme/appTheme';
import { fontAssets } from '../theme/fontAssets';
import { buildPaperTheme } from '../theme/libraryThemes';
import { RootNavigator } from './RootNavigator';

/** Keeps the splash screen up until fonts and stored data are read, then shows the themed app. */
export function AppShell(): ReactElement | null {
  const { actions, services } = useAppStore();
  const loadStatus = useAppState((state) => state.loadStatus);
  const themePreference = useAppState((state) => state.settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themesByScheme[themePreference === 'system' ? systemScheme : themePreference];
  const isMotionReduced = useReducedMotion();
  const paperTheme = useMemo(
    () => buildPaperTheme(theme, isMotionReduced),
    [theme, isMotionReduced],
  );
  const [hasFonts, fontError] = useFonts(fontAssets);
  const isLoading = loadStatus === 'loading' || (!hasFonts && !fontError);

  useEffect(() => services.applyNativeTheme(themePreference), [services, themePreference]);
  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;

  return (
    <AppThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>
        {/* PaperProvider resets a custom theme's animation scale, which carries Reduce Motion. */}
        <ThemeProvider theme={paperTheme}>
          <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
          <ErrorBoundary
            fallbackRender={({ resetErrorBoundary }) => (
              <FailureScreen cause="crash" onRetry={() => resetErrorBoundary()} />
            )}
          >
            <OverlayHost>
              {loadStatus === 'failed' ? (
                <FailureScreen cause="storage" onRetry={actions.startApp} />
              ) : (
                <RootNavigator />
              )}
            </OverlayHost>
            <ToastHost>
              <CurrentToast />
            </ToastHost>
          </ErrorBoundary>
        </ThemeProvider>
      </PaperProvider>
    </AppThemeContext>
  );
}

function CurrentToast(): ReactElement | null {
  const toast = useAppState((state) => state.toast);
  const { dismissToast } = useActions();
  return toast && <Toast key={toast.id} {...toast} onDismiss={dismissToast} />;
}
