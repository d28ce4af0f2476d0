import type { ReactElement } from 'react';
import { useActions } from '../../hooks/useAppStore';
import { ModerationNotice } from './ModerationNotice';

/** The notice on first run. */
export function WelcomeScreen(): ReactElement {
  const { changeSetting } = useActions();
  return <ModerationNotice onContinue={() => changeSetting('noticeSeen', true)} />;
}
