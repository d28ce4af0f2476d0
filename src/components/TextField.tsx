import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { createStylesHook, useAppTheme } from '../theme/appTheme';
import { radii } from '../theme/metrics';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

/** A `TextInput` in the theme's colors, without a frame. */
export function ThemedTextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const { colors, scheme } = useAppTheme();
  const styles = useStyles();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.successForeground}
      keyboardAppearance={scheme}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  errorMessage?: string;
  /** Shown under the field while there is no error. */
  hint?: string;
}

export function TextField({
  label,
  errorMessage,
  hint,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="overline" tone="neutral">
        {label}
      </AppText>
      <ThemedTextInput
        aria-label={label}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          errorMessage !== undefined && styles.invalidFrame,
          style,
        ]}
      />
      {errorMessage !== undefined && <ErrorText message={errorMessage} />}
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="metadata" tone="neutral">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    field: { gap: 6 },
    // iOS recycles native fields, and a placeholder keeps the previous letter spacing unless it is set.
    input: { fontSize: 16, letterSpacing: 0, color: colors.text },
    frame: {
      minHeight: 50,
      paddingHorizontal: 14,
      paddingVertical: 12,
      borderRadius: radii.field,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      backgroundColor: colors.surface,
    },
    focusedFrame: { borderColor: colors.successForeground },
    invalidFrame: { borderColor: colors.dangerForeground },
  }),
);
