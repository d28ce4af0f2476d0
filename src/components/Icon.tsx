import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useAppTheme } from '../theme/appTheme';
import { getToneColor, type Tone } from '../theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`, for an icon on a fill. */
  color?: string;
}

/** Decorative: the control or row that holds an icon carries the accessibility label. */
export function Icon({ name, size = 20, tone, color }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  const toneColor = tone ? getToneColor(colors, tone) : colors.text;
  return <Ionicons aria-hidden name={name} size={size} color={color ?? toneColor} />;
}
