import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { layoutStyles } from './layoutStyles';

interface CalloutProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** Buttons under the message. */
  children?: ReactNode;
}

export function Callout({ icon, tone, title, message, children }: CalloutProps): ReactElement {
  return (
    <Card style={layoutStyles.cardStack}>
      <View style={layoutStyles.row}>
        <IconBadge icon={icon} tone={tone} />
        <AppText role="heading" variant="subheading" style={layoutStyles.fill}>
          {title}
        </AppText>
      </View>
      <AppText tone="neutral">{message}</AppText>
      {children}
    </Card>
  );
}
