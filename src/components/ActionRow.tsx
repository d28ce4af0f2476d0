import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';

interface ActionRowProps {
  icon: IconName;
  label: string;
  description?: string;
  value?: string;
  tone?: Tone;
  trailingIcon?: IconName | null;
  onPress: () => void;
}

/** A row of a settings group or of an action sheet. */
export function ActionRow({
  icon,
  label,
  description,
  value,
  tone,
  trailingIcon = 'chevron-forward',
  onPress,
}: ActionRowProps): ReactElement {
  return (
    <AppPressable
      aria-label={[label, value, description].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[layoutStyles.groupRow, layoutStyles.row]}
    >
      <Icon name={icon} tone={tone} />
      <View style={layoutStyles.textColumn}>
        <AppText tone={tone}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" tone="neutral">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && <AppText tone="neutral">{value}</AppText>}
      {trailingIcon && <Icon name={trailingIcon} size={18} tone="neutral" />}
    </AppPressable>
  );
}
