import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useAppTheme } from '../theme/appTheme';
import { getToneColor, type Tone } from '../theme/colors';
import { textStyles, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Without a tone, the text has the theme's main text color. */
  tone?: Tone;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  tone,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  const color = tone ? getToneColor(colors, tone) : colors.text;
  return (
    <Text
      {...textProps}
      style={[textStyles[variant], { color }, isCentered && { textAlign: 'center' }, style]}
    />
  );
}
