import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../theme/useScreenLayout';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { SceneImage, type SceneName } from './SceneImage';

interface EmptyStateProps {
  scene: SceneName;
  title: string;
  message?: string;
  actionLabel: string;
  onAction: () => void;
}

/** An empty, no-results or error state, with the next step as a button. */
export function EmptyState({
  scene,
  title,
  message,
  actionLabel,
  onAction,
}: EmptyStateProps): ReactElement {
  const { isCompact, isShort } = useScreenLayout();
  return (
    <View style={styles.container}>
      <SceneImage scene={scene} size={isCompact || isShort ? 88 : 160} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText tone="neutral" isCentered>
            {message}
          </AppText>
        )}
      </View>
      <AppButton label={actionLabel} onPress={onAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 18,
    paddingVertical: 12,
  },
  text: { maxWidth: 320, gap: 6 },
});
