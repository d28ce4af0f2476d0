import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';
import { MS_PER_SECOND } from '../../domain/dates';
import { useAppStore } from '../../hooks/useAppStore';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatCountdown } from '../../i18n/formatDates';
import { formatSignInFailure } from '../shared/formatSignInFailure';

/** The server's default limit is one code a minute. */
const RESEND_INTERVAL_SECONDS = 60;

interface ResendButtonProps {
  email: string;
  /** Called with a message when no code was sent. */
  onResult: (failureMessage: string | undefined) => void;
}

export function ResendButton({ email, onResult }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const { syncEngine, actions, services } = useAppStore();
  const currentTime = useCurrentTime(MS_PER_SECOND);
  const [sentTime, setSentTime] = useState(currentTime);
  const [isSending, setIsSending] = useState(false);
  const elapsedSeconds = Math.max(0, Math.floor((currentTime - sentTime) / MS_PER_SECOND));
  const remainingSeconds = RESEND_INTERVAL_SECONDS - elapsedSeconds;

  async function resendCode(): Promise<void> {
    setIsSending(true);
    const outcome = await syncEngine.requestCode(email);
    setIsSending(false);
    if (outcome.kind !== 'sent') {
      onResult(formatSignInFailure(t, outcome));
      return;
    }
    setSentTime(services.clock.now());
    actions.showToast({ message: t('account.code.resent'), tone: 'success' });
    onResult(undefined);
  }

  return (
    <AppButton
      isSmall
      variant="text"
      label={
        remainingSeconds > 0
          ? t('account.code.resendIn', { time: formatCountdown(remainingSeconds) })
          : t('account.code.resend')
      }
      isDisabled={remainingSeconds > 0}
      isBusy={isSending}
      onPress={resendCode}
    />
  );
}
