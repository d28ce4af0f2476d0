import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { ActionRow } from '../../components/ActionRow';
import { Callout } from '../../components/Callout';
import { RowGroup } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { THEME_PREFERENCES } from '../../domain/settings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useScreenLayout } from '../../theme/useScreenLayout';
import { DeleteDataDialog } from './DeleteDataDialog';
import { SyncCard } from './SyncCard';
import { UnitsSheet } from './UnitsSheet';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { tabBarClearance } = useScreenLayout();
  const { changeSetting } = useActions();
  const settings = useAppState((state) => state.settings);
  const unreadableCount = useAppState((state) => state.unreadableCount);
  const isSignedIn = useAppState((state) => state.sync.email !== null);
  const [openOverlay, setOpenOverlay] = useState<'units' | 'deleteData' | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Settings')} />
      <ScreenScrollView ref={scrollRef} bottomClearance={tabBarClearance}>
        <Section label={t('settings.sync')}>
          <SyncCard />
        </Section>
        <Section label={t('settings.appearance')}>
          <SegmentedControl
            label={t('settings.appearance')}
            options={THEME_PREFERENCES.map((value) => ({
              value,
              label: t(`settings.themes.${value}`),
            }))}
            selectedValue={settings.theme}
            onSelect={(theme) => changeSetting('theme', theme)}
          />
        </Section>
        <Section label={t('settings.preferences')}>
          <RowGroup>
            <ActionRow
              icon="beaker-outline"
              label={t('settings.units')}
              value={t(`settings.unitSystems.${settings.units}`)}
              onPress={() => setOpenOverlay('units')}
            />
            <ActionRow
              icon="water-outline"
              label={t('settings.moderation')}
              onPress={() => navigation.navigate('ModerationNotice')}
            />
            <ActionRow
              icon="information-circle-outline"
              label={t('settings.about.title')}
              onPress={() => navigation.navigate('About')}
            />
          </RowGroup>
        </Section>
        <Section label={t('settings.yourData')}>
          {unreadableCount > 0 && (
            <Callout
              icon="alert-circle-outline"
              tone="danger"
              title={t('common.unreadable', { count: unreadableCount })}
              message={t('settings.unreadableMessage')}
            />
          )}
          <RowGroup>
            <ActionRow
              icon="archive-outline"
              label={t('settings.backup.title')}
              onPress={() => navigation.navigate('Backup')}
            />
            <ActionRow
              icon="shield-checkmark-outline"
              label={t('settings.privacy.title')}
              onPress={() => navigation.navigate('Privacy')}
            />
            {isSignedIn && (
              <ActionRow
                icon="trash-outline"
                tone="danger"
                label={t('account.deleteData.row')}
                trailingIcon={null}
                onPress={() => setOpenOverlay('deleteData')}
              />
            )}
          </RowGroup>
        </Section>
      </ScreenScrollView>
      {openOverlay === 'units' && <UnitsSheet onDismiss={() => setOpenOverlay(null)} />}
      {openOverlay === 'deleteData' && <DeleteDataDialog onDismiss={() => setOpenOverlay(null)} />}
    </Screen>
  );
}
