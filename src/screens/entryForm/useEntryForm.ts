import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  buildDraft,
  getDraftContent,
  hasDraftChanged,
  validateDraft,
  type DraftErrors,
  type DraftPhoto,
  type EntryDraft,
} from '../../domain/entryDraft';
import { useAppStore } from '../../hooks/useAppStore';
import type { StackParams } from '../../navigation/routes';

interface EntryForm {
  draft: EntryDraft;
  changeDraft: (changes: Partial<EntryDraft>) => void;
  errors: DraftErrors;
  hasChanges: boolean;
  isSaving: boolean;
  /** Resolves to false, and keeps the draft, when it is invalid or was not stored. */
  saveEntry: () => Promise<boolean>;
}

export function useEntryForm(params: StackParams['EntryForm']): EntryForm {
  const { t } = useTranslation();
  const { actions, syncEngine, recordRepository } = useAppStore();
  const { recipeId, kind } = 'entry' in params ? params.entry : params;
  const [initialDraft] = useState<EntryDraft>(() =>
    'entry' in params
      ? buildDraft(params.entry)
      : {
          text: '',
          servingsText: params.servings?.toString() ?? '',
          time: recordRepository.getCorrectedTime(),
          photo: null,
        },
  );
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const errors = validateDraft(draft, kind);
  const hasChanges = hasDraftChanged(draft, initialDraft);

  async function storePhoto(photo: DraftPhoto): Promise<string | undefined> {
    return photo && 'uri' in photo ? syncEngine.addPhoto(photo.uri) : photo?.photoId;
  }

  async function writeEntry(): Promise<boolean> {
    const photoId = await storePhoto(draft.photo);
    const content = { ...getDraftContent(draft, initialDraft), photoId };
    // Saving restores an entry that another device deleted while this form was open.
    return 'entry' in params
      ? actions.editEntry(params.entry, { ...content, deleted: false })
      : actions.createEntry(recipeId, kind, content);
  }

  async function saveEntry(): Promise<boolean> {
    setHasSubmitted(true);
    if (errors.text || errors.servings) return false;
    // An unchanged entry is not written, so that it cannot override another device's edit.
    if ('entry' in params && !hasChanges) return true;
    setIsSaving(true);
    const isSaved = await writeEntry().catch(() => {
      actions.showToast({ message: t('common.saveFailed'), tone: 'danger' });
      return false;
    });
    if (!isSaved) setIsSaving(false);
    return isSaved;
  }

  return {
    draft,
    changeDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    // An untouched comment is blank, which is no error until the user saves.
    errors: errors.text === 'blank' && !hasSubmitted ? { ...errors, text: undefined } : errors,
    hasChanges,
    isSaving,
    saveEntry,
  };
}
