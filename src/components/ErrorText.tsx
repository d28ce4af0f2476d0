import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText';

/** Also announces `message`, since neither VoiceOver nor TalkBack reads an alert by itself. */
export function ErrorText({ message }: { message: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <AppText role="alert" tone="danger">
      {message}
    </AppText>
  );
}
