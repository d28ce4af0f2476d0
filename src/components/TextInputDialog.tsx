import { useState, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { AppDialog } from './AppDialog';
import { TextField } from './TextField';

interface TextInputDialogProps extends Pick<TextInputProps, 'placeholder' | 'inputMode'> {
  title: string;
  label: string;
  initialText?: string;
  submitLabel: string;
  /** Resolves to an error message, which keeps the dialog and its text, or to undefined. */
  onSubmit: (text: string) => Promise<string | undefined>;
  onDismiss: () => void;
}

export function TextInputDialog({
  title,
  label,
  initialText = '',
  submitLabel,
  onSubmit,
  onDismiss,
  ...inputProps
}: TextInputDialogProps): ReactElement {
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitText(): Promise<void> {
    if (isSubmitting) return;
    setIsSubmitting(true);
    const submitError = await onSubmit(text);
    setIsSubmitting(false);
    setErrorMessage(submitError);
    if (submitError === undefined) onDismiss();
  }

  return (
    <AppDialog
      title={title}
      actions={[{ label: submitLabel, onPress: submitText }]}
      onDismiss={onDismiss}
    >
      <TextField
        {...inputProps}
        autoFocus
        selectTextOnFocus
        label={label}
        defaultValue={initialText}
        errorMessage={errorMessage}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={(changedText) => {
          setText(changedText);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={submitText}
      />
    </AppDialog>
  );
}
