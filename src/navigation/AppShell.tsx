import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { OverlayHost } from '../components/Overlay';
import { Toast, ToastHost } from '../components/Toast';
import { useActions, useAppState, useAppStore } from '../hooks/useAppStore';
import { FailureScreen } from '../screens/failure/FailureScreen';
import { themesByScheme } from '../theme/appTheme';
import { AppThemeProvider } from '../theme/AppThemeProvider';
import { fontAssets } from '../theme/fontAssets';
import { RootNavigator } from './RootNavigator';

/** Keeps the splash screen up until fonts and stored data are read, then shows the themed app. */
export function AppShell(): ReactElement | null {
  const { actions, services } = useAppStore();
  const loadStatus = useAppState((state) => state.loadStatus);
  const themePreference = useAppState((state) => state.settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themesByScheme[themePreference === 'system' ? systemScheme : themePreference];
  const [hasFonts, fontError] = useFonts(fontAssets);
  const isLoading = loadStatus === 'loading' || (!hasFonts && !fontError);

  useEffect(() => services.applyNativeTheme(themePreference), [services, themePreference]);
  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;

  return (
    <AppThemeProvider theme={theme}>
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
    </AppThemeProvider>
  );
}

function CurrentToast(): ReactElement | null {
  const toast = useAppState((state) => state.toast);
  const { dismissToast } = useActions();
  return toast && <Toast key={toast.id} {...toast} onDismiss={dismissToast} />;
}
