import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DatePickerContext, type DatePicker } from './src/components/datePicker';
import { AppStoreContext } from './src/hooks/useAppStore';
import { i18n } from './src/i18n';
import { AppShell } from './src/navigation/AppShell';
import type { AppServices } from './src/store/appServices';
import { createAppStore } from './src/store/appStore';

interface AppProps {
  services: AppServices;
  datePicker: DatePicker;
}

export function App({ services, datePicker }: AppProps): ReactElement {
  const [appStore] = useState(() => createAppStore(services));

  useEffect(() => {
    void appStore.actions.startApp();
    return appStore.actions.stopApp;
  }, [appStore]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <AppStoreContext value={appStore}>
            <DatePickerContext value={datePicker}>
              <AppShell />
            </DatePickerContext>
          </AppStoreContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
