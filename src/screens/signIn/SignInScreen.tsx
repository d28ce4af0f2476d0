import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { TextField } from '../../components/TextField';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/routes';
import { formatSignInFailure } from '../shared/formatSignInFailure';
import { SignInLayout } from '../shared/SignInLayout';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useAppStore();
  const lastEmail = useAppState((state) => state.sync.lastEmail);
  const [emailText, setEmailText] = useState(lastEmail ?? '');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSending, setIsSending] = useState(false);
  const [isRateLimited, setIsRateLimited] = useState(false);
  const email = emailText.trim();

  async function requestCode(): Promise<void> {
    if (isSending) return;
    // The next screen avoids only a keyboard that opens after it has mounted.
    Keyboard.dismiss();
    setIsSending(true);
    const outcome = await syncEngine.requestCode(email);
    setIsSending(false);
    setIsRateLimited(outcome.kind === 'rateLimited');
    setErrorMessage(outcome.kind === 'sent' ? undefined : formatSignInFailure(t, outcome));
    if (outcome.kind === 'sent' && navigation.isFocused())
      navigation.navigate('VerifyCode', { email });
  }

  return (
    <SignInLayout
      icon="cloud-outline"
      title={t('account.email.title')}
      message={t('account.email.message')}
    >
      <TextField
        autoFocus
        label={t('account.email.label')}
        placeholder={t('account.email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        value={emailText}
        errorMessage={errorMessage}
        onChangeText={(text) => {
          setEmailText(text);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={requestCode}
      />
      <AppButton label={t('account.email.send')} isBusy={isSending} onPress={requestCode} />
      {isRateLimited && (
        <AppButton
          isSmall
          variant="text"
          label={t('account.email.haveCode')}
          onPress={() => navigation.navigate('VerifyCode', { email })}
        />
      )}
      <AppText variant="caption" tone="neutral" isCentered>
        {t('account.email.footnote')}
      </AppText>
    </SignInLayout>
  );
}
