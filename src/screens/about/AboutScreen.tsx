import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { recipes } from '../../catalog';
import { buildBibliography } from '../../catalog/bibliography';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { SceneImage } from '../../components/SceneImage';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { useAppStore } from '../../hooks/useAppStore';
import { joinDetails, joinNames } from '../../i18n/joinText';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useAppStore().services;
  return (
    <Screen>
      <StackHeader />
      <ScreenScrollView>
        <View style={styles.brand}>
          <SceneImage scene="welcome" size={104} />
          <AppText role="heading" variant="title">
            {t('common.appName')}
          </AppText>
          <AppText variant="metadata" tone="neutral">
            {t('settings.about.version', { version: appVersion })}
          </AppText>
        </View>
        <Card>
          <AppText>{t('settings.about.introduction', { count: recipes.length })}</AppText>
          <AppText tone="neutral">{t('settings.about.provenance')}</AppText>
          <AppText variant="caption" tone="neutral">
            {t('settings.about.credits')}
          </AppText>
        </Card>
        <Section label={t('settings.about.bibliography')}>
          <RowGroup>
            {buildBibliography().map(({ author, title, year, recipeNames }, index) => (
              <View key={index} accessible style={[layoutStyles.groupRow, styles.work]}>
                <AppText variant="metadata" tone="warning">
                  {joinDetails(year, author)}
                </AppText>
                <AppText style={styles.workTitle}>{title}</AppText>
                <AppText variant="caption" tone="neutral">
                  {joinNames(t, recipeNames)}
                </AppText>
              </View>
            ))}
          </RowGroup>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: 6, marginBottom: 18 },
  work: { gap: 2 },
  workTitle: { fontStyle: 'italic' },
});
