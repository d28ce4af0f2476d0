import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRecipe } from '../../catalog';
import { AppButton } from '../../components/AppButton';
import { AppDialog } from '../../components/AppDialog';
import { layoutStyles } from '../../components/layoutStyles';
import { RoundButton } from '../../components/RoundButton';
import { Screen, ScreenFooter } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TextField } from '../../components/TextField';
import { measureDraftText } from '../../domain/entryDraft';
import { MAX_JOURNAL_TEXT_LENGTH, MAX_SERVINGS } from '../../domain/recordSchema';
import { useActions } from '../../hooks/useAppStore';
import { useDeleteEntry } from '../../hooks/useDeleteEntry';
import type { ScreenProps } from '../../navigation/routes';
import { RecipeCard } from '../shared/RecipeCard';
import { DayField } from './DayField';
import { PhotoField } from './PhotoField';
import { useEntryForm } from './useEntryForm';

/** The character counter appears from this length. */
const COUNTER_THRESHOLD = 0.9 * MAX_JOURNAL_TEXT_LENGTH;

export function EntryFormScreen({
  route: { params },
  navigation,
}: ScreenProps<'EntryForm'>): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useActions();
  const deleteEntry = useDeleteEntry();
  const { draft, changeDraft, errors, hasChanges, isSaving, saveEntry } = useEntryForm(params);
  const [isFinished, setIsFinished] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const entry = 'entry' in params ? params.entry : undefined;
  const subject = 'entry' in params ? params.entry : params;
  const kind = subject.kind === 'made' ? 'made' : 'comment';
  const length = { count: measureDraftText(draft.text), max: MAX_JOURNAL_TEXT_LENGTH };

  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));

  // Leaves in an effect, after the render that lifts `usePreventRemove`.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  async function submitForm(): Promise<void> {
    if (!(await saveEntry())) return;
    if (!entry) showToast({ message: t('journal.form.saved'), tone: 'success' });
    setIsFinished(true);
  }

  return (
    <Screen>
      <StackHeader title={t(`journal.form.${entry ? 'editTitles' : 'newTitles'}.${kind}`)}>
        {entry && (
          <RoundButton
            icon="trash-outline"
            tone="danger"
            label={t('journal.form.delete')}
            onPress={async () => setIsFinished(await deleteEntry(entry))}
          />
        )}
      </StackHeader>
      <ScreenScrollView bottomClearance={0}>
        <View style={styles.fields}>
          <RecipeCard recipe={getRecipe(subject.recipeId)} />
          <TextField
            multiline
            autoFocus={!entry && kind === 'comment'}
            label={t(`journal.form.textLabels.${kind}`)}
            placeholder={t(`journal.form.placeholders.${kind}`)}
            value={draft.text}
            onChangeText={(text) => changeDraft({ text })}
            hint={length.count >= COUNTER_THRESHOLD ? t('journal.form.counter', length) : undefined}
            errorMessage={errors.text && t(`journal.form.textErrors.${errors.text}`, length)}
            style={styles.textInput}
          />
          {kind === 'made' && (
            <>
              <DayField time={draft.time} onChangeTime={(time) => changeDraft({ time })} />
              <TextField
                label={t('journal.form.servings')}
                inputMode="numeric"
                selectTextOnFocus
                value={draft.servingsText}
                onChangeText={(servingsText) => changeDraft({ servingsText })}
                errorMessage={
                  errors.servings && t('journal.form.servingsError', { max: MAX_SERVINGS })
                }
                style={styles.servingsInput}
              />
            </>
          )}
          <PhotoField photo={draft.photo} onChangePhoto={(photo) => changeDraft({ photo })} />
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <AppButton
          label={t('common.save')}
          isBusy={isSaving}
          onPress={submitForm}
          style={layoutStyles.fill}
        />
      </ScreenFooter>
      {blockedAction && (
        <AppDialog
          title={t('journal.form.discardTitle')}
          message={t('journal.form.discardMessage')}
          dismissLabel={t('journal.form.keepEditing')}
          actions={[
            {
              label: t('journal.form.discard'),
              variant: 'danger',
              onPress: () => {
                setBlockedAction(null);
                navigation.dispatch(blockedAction);
              },
            },
          ]}
          onDismiss={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 18, paddingTop: 4 },
  // The height limit keeps the cursor and the counter above the keyboard on a small phone.
  textInput: { minHeight: 112, maxHeight: 180, textAlignVertical: 'top' },
  servingsInput: { width: 120 },
});
