import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { AppThemeContext, themesByScheme } from '../../theme/appTheme';

/** Dark in both themes, as photo viewers are. */
export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation();
  return (
    <AppThemeContext value={themesByScheme.dark}>
      <Screen>
        <StatusBar style="light" />
        <Image
          accessible
          accessibilityLabel={t('journal.photo.label')}
          source={{ uri: route.params.uri }}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
        <StackHeader />
      </Screen>
    </AppThemeContext>
  );
}
