import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../theme/appTheme';
import { getToneColor, getToneTint, type Tone } from '../theme/colors';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export function IconBadge({ icon, tone, size = 38 }: IconBadgeProps): ReactElement {
  const { colors } = useAppTheme();
  const badgeStyle = {
    width: size,
    height: size,
    borderRadius: size / 3,
    borderColor: getToneColor(colors, tone),
    backgroundColor: getToneTint(colors, tone),
  };
  return (
    <View style={[styles.badge, badgeStyle]}>
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
