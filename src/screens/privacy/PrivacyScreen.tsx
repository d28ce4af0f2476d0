import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout } from '../../components/Callout';
import { layoutStyles } from '../../components/layoutStyles';
import { Screen } from '../../components/Screen';
import { ScreenTitle, StackHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';

const TOPICS = [
  { topic: 'device', icon: 'phone-portrait-outline', tone: 'success' },
  { topic: 'sync', icon: 'cloud-outline', tone: 'warning' },
  { topic: 'photos', icon: 'camera-outline', tone: 'primary' },
  { topic: 'deletion', icon: 'trash-outline', tone: 'danger' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader />
      <ScreenScrollView>
        <ScreenTitle title={t('settings.privacy.title')} summary={t('settings.privacy.summary')} />
        <View style={layoutStyles.cardStack}>
          {TOPICS.map(({ topic, icon, tone }) => (
            <Callout
              key={topic}
              icon={icon}
              tone={tone}
              title={t(`settings.privacy.${topic}.title`)}
              message={t(`settings.privacy.${topic}.message`)}
            />
          ))}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
