import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppDialog } from '../../components/AppDialog';
import { TextField } from '../../components/TextField';
import { useAppStore } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/routes';
import type { VerifyCodeOutcome } from '../../sync/syncEngineTypes';
import { fontFamilies, MAX_CONTROL_FONT_SCALE } from '../../theme/typography';
import { formatSignInFailure } from '../shared/formatSignInFailure';
import { SignInLayout } from '../shared/SignInLayout';
import { ResendButton } from './ResendButton';

const CODE_LENGTH = 6;

export function VerifyCodeScreen({ route, navigation }: ScreenProps<'VerifyCode'>): ReactElement {
  const { t } = useTranslation();
  const { syncEngine, actions } = useAppStore();
  const { email } = route.params;
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isVerifying, setIsVerifying] = useState(false);
  /** The address from which the local data came, while the user chooses to merge or clear it. */
  const [previousEmail, setPreviousEmail] = useState<string | null>(null);

  async function runSignInStep(step: () => Promise<VerifyCodeOutcome>): Promise<void> {
    setPreviousEmail(null);
    setIsVerifying(true);
    const outcome = await step();
    setIsVerifying(false);
    if (outcome.kind === 'signedIn') {
      actions.showToast({ message: t('account.code.signedIn'), tone: 'success' });
      if (navigation.isFocused()) navigation.popToTop();
    } else if (outcome.kind === 'localDataConflict') {
      setPreviousEmail(outcome.previousEmail);
    } else {
      setErrorMessage(formatSignInFailure(t, outcome));
    }
  }

  // No `maxLength`: it would cut a code that is pasted with spaces before they are removed.
  function changeCode(text: string): void {
    const digits = text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code || isVerifying) return;
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length === CODE_LENGTH)
      void runSignInStep(() => syncEngine.verifyCode(email, digits));
  }

  function cancelSignIn(): void {
    syncEngine.cancelSignIn();
    setPreviousEmail(null);
    navigation.popToTop();
  }

  return (
    <SignInLayout
      icon="mail-open-outline"
      title={t('account.code.title')}
      message={t('account.code.message', { email })}
    >
      <TextField
        autoFocus
        label={t('account.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        value={code}
        errorMessage={errorMessage}
        onChangeText={changeCode}
        style={styles.codeInput}
      />
      <AppButton
        label={t('account.signIn')}
        isDisabled={code.length < CODE_LENGTH}
        isBusy={isVerifying}
        onPress={() => runSignInStep(() => syncEngine.verifyCode(email, code))}
      />
      <ResendButton
        email={email}
        onResult={(failureMessage) => {
          setCode('');
          setErrorMessage(failureMessage);
        }}
      />
      {previousEmail !== null && (
        <AppDialog
          title={t('account.conflict.title')}
          message={t('account.conflict.message', { previousEmail, email })}
          actions={(['merge', 'clear'] as const).map((choice) => ({
            label: t(`account.conflict.${choice}`),
            variant: choice === 'clear' ? 'danger' : 'primary',
            onPress: () => runSignInStep(() => syncEngine.resolveLocalData(choice)),
          }))}
          onDismiss={cancelSignIn}
        />
      )}
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  codeInput: {
    fontFamily: fontFamilies.bold,
    fontSize: 30,
    letterSpacing: 10,
    textAlign: 'center',
  },
});
