import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { createStylesHook } from '../theme/appTheme';
import { radii } from '../theme/metrics';
import { AppButton, type ButtonVariant } from './AppButton';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { Overlay } from './Overlay';

const MAX_DIALOG_WIDTH = 380;
const WINDOW_WIDTH_FRACTION = 0.88;

export interface DialogAction {
  label: string;
  variant?: ButtonVariant;
  /** While an action is busy, the dialog cannot be dismissed. */
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface AppDialogProps {
  title: string;
  message?: string;
  actions: readonly DialogAction[];
  dismissLabel?: string;
  onDismiss: () => void;
  /** Form fields. With fields, a tap on the backdrop does not dismiss, so it drops no text. */
  children?: ReactNode;
}

/** Open while mounted. */
export function AppDialog({
  title,
  message,
  actions,
  dismissLabel,
  onDismiss,
  children,
}: AppDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // On iOS, Paper gives `maxWidth` to an inner view, so the limit is computed here.
  const width = Math.min(MAX_DIALOG_WIDTH, WINDOW_WIDTH_FRACTION * useWindowDimensions().width);
  const hasFields = children !== undefined;
  const isBusy = actions.some((action) => action.isBusy);
  const cancelAction: DialogAction = {
    label: dismissLabel ?? t('common.cancel'),
    variant: 'outlined',
    isDisabled: isBusy,
    onPress: onDismiss,
  };
  const hasStackedButtons = actions.length > 1;
  const buttons = hasStackedButtons ? [...actions, cancelAction] : [cancelAction, ...actions];

  useEffect(() => {
    if (!hasFields) Keyboard.dismiss();
  }, [hasFields]);

  return (
    <Overlay label={title}>
      <Dialog
        visible
        dismissable={!hasFields && !isBusy}
        dismissableBackButton={!isBusy}
        onDismiss={onDismiss}
        style={[styles.dialog, { width }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.scrollView}>
          <View style={styles.body}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message !== undefined && <AppText tone="neutral">{message}</AppText>}
            {children}
            <View style={[styles.buttons, !hasStackedButtons && styles.buttonRow]}>
              {buttons.map((button) => (
                <AppButton key={button.label} isSmall style={layoutStyles.grow} {...button} />
              ))}
            </View>
          </View>
        </ScrollView>
      </Dialog>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    dialog: {
      maxHeight: '100%',
      marginVertical: 16,
      alignSelf: 'center',
      borderRadius: radii.sheet,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    // Cancels the top margin that Paper gives to a dialog's first child.
    scrollView: { marginTop: 0 },
    body: { gap: 12, padding: 22 },
    // When the row wraps, Cancel goes to the bottom, as it does in a stack.
    buttonRow: { flexDirection: 'row', flexWrap: 'wrap-reverse' },
    buttons: { gap: 8, marginTop: 6 },
  }),
);
