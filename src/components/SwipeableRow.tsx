import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useAppTheme } from '../theme/appTheme';
import { radii } from '../theme/metrics';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface SwipeAction {
  icon: IconName;
  label: string;
  fill: 'warning' | 'danger';
  onPress: () => void;
}

interface SwipeableRowProps {
  /** Shortcuts only: screen readers skip them, so each needs a visible alternative. */
  actions: readonly SwipeAction[];
  children: ReactNode;
}

export function SwipeableRow({ actions, children }: SwipeableRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Swipeable
      overshootRight={false}
      rightThreshold={40}
      containerStyle={styles.container}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View aria-hidden style={styles.actions}>
          {actions.map((action) => (
            <AppPressable
              key={action.label}
              aria-label={action.label}
              tabIndex={-1}
              onPress={() => {
                swipeable.close();
                action.onPress();
              }}
              style={[styles.action, { backgroundColor: colors[action.fill] }]}
            >
              <Icon name={action.icon} color={colors.onAccent} />
              <AppText
                variant="control"
                allowFontScaling={false}
                style={{ color: colors.onAccent }}
              >
                {action.label}
              </AppText>
            </AppPressable>
          ))}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  actions: { flexDirection: 'row', gap: 6, paddingLeft: 6 },
  action: {
    width: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.card,
  },
});
