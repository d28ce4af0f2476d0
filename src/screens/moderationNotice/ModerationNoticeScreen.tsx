import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { ModerationNotice } from './ModerationNotice';

/** The notice as opened from Settings. */
export function ModerationNoticeScreen({
  navigation,
}: ScreenProps<'ModerationNotice'>): ReactElement {
  return <ModerationNotice onContinue={() => navigation.goBack()} />;
}
