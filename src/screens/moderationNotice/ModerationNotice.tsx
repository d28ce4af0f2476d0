import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Callout } from '../../components/Callout';
import { SceneImage } from '../../components/SceneImage';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useScreenLayout } from '../../theme/useScreenLayout';

export function ModerationNotice({ onContinue }: { onContinue: () => void }): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useScreenLayout();
  return (
    <Screen>
      <ScreenScrollView>
        <View style={styles.column}>
          <View style={styles.introduction}>
            <View style={styles.brand}>
              <SceneImage scene="welcome" size={isCompact ? 120 : 220} />
              <AppText role="heading" variant="display" style={styles.name}>
                {t('common.appName')}
              </AppText>
              <AppText tone="neutral" isCentered>
                {t('common.tagline')}
              </AppText>
            </View>
            <Callout
              icon="water-outline"
              tone="success"
              title={t('common.moderation.title')}
              message={t('common.moderation.message')}
            />
          </View>
          <AppButton label={t('common.continue')} onPress={onContinue} />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, width: '100%', maxWidth: 440, alignSelf: 'center' },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: 24, paddingVertical: 20 },
  brand: { alignItems: 'center' },
  name: { marginTop: 16 },
});
