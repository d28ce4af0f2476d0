import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Shown when a sync deletes the list that is open. */
export function MissingListScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // After the user's own deletion the screen is already sliding away.
  if (!useIsFocused()) return null;
  return (
    <Screen>
      <StackHeader />
      <ScreenScrollView>
        <EmptyState
          scene="lists"
          title={t('lists.missing.title')}
          actionLabel={t('lists.missing.action')}
          onAction={() => navigation.popTo('Tabs', { screen: 'Lists' })}
        />
      </ScreenScrollView>
    </Screen>
  );
}
