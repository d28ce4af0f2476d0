import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { layoutStyles } from '../../components/layoutStyles';
import { MS_PER_MINUTE } from '../../domain/dates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatElapsedTime } from '../../i18n/formatDates';
import { joinDetails } from '../../i18n/joinText';
import type { SyncSnapshot } from '../../sync/syncEngineTypes';
import { SignOutDialog } from './SignOutDialog';

export function SyncCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSignedIn = useAppState((state) => state.sync.email !== null);
  if (isSignedIn) return <SyncStatusCard />;
  return (
    <Callout
      icon="cloud-outline"
      tone="success"
      title={t('account.signedOut.title')}
      message={t('account.signedOut.message')}
    >
      <AppButton
        isSmall
        label={t('account.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Callout>
  );
}

function formatLastSync(t: TFunction, sync: SyncSnapshot, currentTime: number): string {
  if (sync.status === 'syncing') return t('account.status.syncing');
  if (sync.lastSyncAt === null) return t('account.status.never');
  const elapsed = formatElapsedTime(t, Date.parse(sync.lastSyncAt), currentTime);
  return t('account.status.synced', { elapsed });
}

function SyncStatusCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { syncEngine } = useAppStore();
  const sync = useAppState((state) => state.sync);
  const currentTime = useCurrentTime(MS_PER_MINUTE);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const { error, pendingCount, rejectedCount } = sync;

  return (
    <Card style={layoutStyles.cardStack}>
      <View style={layoutStyles.row}>
        <IconBadge
          icon={error ? 'cloud-offline-outline' : 'cloud-done-outline'}
          tone={error ? 'warning' : 'success'}
        />
        <View style={layoutStyles.fill}>
          <AppText variant="subheading" numberOfLines={1} ellipsizeMode="middle">
            {sync.email}
          </AppText>
          <AppText variant="metadata" tone="neutral">
            {joinDetails(
              formatLastSync(t, sync, currentTime),
              t('account.status.pending', { count: pendingCount }),
            )}
          </AppText>
        </View>
      </View>
      {error && (
        <AppText tone="warning">
          {t(`account.errors.${error.kind}`, { message: 'message' in error ? error.message : '' })}
        </AppText>
      )}
      {rejectedCount > 0 && (
        <AppText tone="warning">{t('account.status.rejected', { count: rejectedCount })}</AppText>
      )}
      <View style={layoutStyles.wrappingRow}>
        {error?.kind === 'unauthorized' ? (
          <AppButton
            isSmall
            label={t('account.signInAgain')}
            onPress={() => navigation.navigate('SignIn')}
            style={layoutStyles.grow}
          />
        ) : (
          <AppButton
            isSmall
            label={t('account.syncNow')}
            isBusy={sync.status === 'syncing'}
            onPress={() => syncEngine.syncNow()}
            style={layoutStyles.grow}
          />
        )}
        <AppButton
          isSmall
          variant="outlined"
          label={t('account.signOut.button')}
          onPress={() => setIsSigningOut(true)}
          style={layoutStyles.grow}
        />
      </View>
      {isSigningOut && <SignOutDialog onDismiss={() => setIsSigningOut(false)} />}
    </Card>
  );
}
