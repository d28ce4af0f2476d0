import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePhoto } from '../../hooks/usePhoto';
import { createStylesHook } from '../../theme/appTheme';
import { radii } from '../../theme/metrics';

export function PhotoPreview({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Image
      accessible
      accessibilityLabel={t('journal.photo.label')}
      source={{ uri }}
      style={styles.frame}
    />
  );
}

function PhotoPlaceholder({ isLoading }: { isLoading: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles.placeholder]}>
      {isLoading ? (
        <ActivityIndicator aria-label={t('journal.photo.loading')} />
      ) : (
        <>
          <Icon name="cloud-download-outline" size={28} tone="neutral" />
          <AppText variant="caption" tone="neutral" isCentered>
            {t('journal.photo.notAvailable')}
          </AppText>
        </>
      )}
    </View>
  );
}

/** An entry's photo, which opens full screen, or a placeholder until it has downloaded. */
export function JournalPhoto({ photoId }: { photoId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const photo = usePhoto(photoId);
  if (photo.kind !== 'available') return <PhotoPlaceholder isLoading={photo.kind === 'loading'} />;
  return (
    <AppPressable
      aria-label={t('journal.photo.open')}
      onPress={() => navigation.navigate('PhotoViewer', { uri: photo.uri })}
    >
      <PhotoPreview uri={photo.uri} />
    </AppPressable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    frame: {
      width: '100%',
      maxWidth: 420,
      aspectRatio: 3 / 2,
      borderRadius: radii.field,
      backgroundColor: colors.surfaceRaised,
    },
    placeholder: { alignItems: 'center', justifyContent: 'center', gap: 6, padding: 16 },
  }),
);
