import { isSameLocalDay } from './dates';
import { getEntryTime } from './journal';
import type { JournalEntry, JournalKind } from './records';
import { MAX_JOURNAL_TEXT_LENGTH } from './recordSchema';
import { parseServings } from './scaling';
import { countCodePoints, sanitizeText } from './text';

export type DraftPhoto = { photoId: string } | { uri: string } | null;

/** The entry form's fields, as the user left them. */
export interface EntryDraft {
  text: string;
  servingsText: string;
  /** When the punch was made, in milliseconds since the epoch. */
  time: number;
  photo: DraftPhoto;
}

export interface DraftErrors {
  text?: 'blank' | 'tooLong';
  servings?: 'invalid';
}

export function buildDraft(entry: JournalEntry): EntryDraft {
  return {
    text: entry.text ?? '',
    servingsText: entry.servings?.toString() ?? '',
    time: getEntryTime(entry),
    photo: entry.photoId ? { photoId: entry.photoId } : null,
  };
}

export function hasDraftChanged(draft: EntryDraft, initialDraft: EntryDraft): boolean {
  return (
    draft.text.trim() !== initialDraft.text.trim() ||
    draft.servingsText !== initialDraft.servingsText ||
    !isSameLocalDay(draft.time, initialDraft.time) ||
    draft.photo !== initialDraft.photo
  );
}

/** The length that counts against `MAX_JOURNAL_TEXT_LENGTH`. */
export function measureDraftText(text: string): number {
  return countCodePoints(sanitizeText(text).trim());
}

/** A comment needs text or a photo. Every field of a "made" entry is optional. */
export function validateDraft(draft: EntryDraft, kind: JournalKind): DraftErrors {
  const errors: DraftErrors = {};
  const textLength = measureDraftText(draft.text);
  if (textLength > MAX_JOURNAL_TEXT_LENGTH) errors.text = 'tooLong';
  if (textLength === 0 && kind === 'comment' && !draft.photo) errors.text = 'blank';
  if (draft.servingsText.trim() !== '' && !parseServings(draft.servingsText).isValid) {
    errors.servings = 'invalid';
  }
  return errors;
}

/** The fields of a valid draft, except its photo. `occurredAt` is set only if the day changed. */
export function getDraftContent(
  draft: EntryDraft,
  initialDraft: EntryDraft,
): Pick<JournalEntry, 'text' | 'servings' | 'occurredAt'> {
  const servings = parseServings(draft.servingsText);
  const isRedated = !isSameLocalDay(draft.time, initialDraft.time);
  return {
    text: sanitizeText(draft.text).trim() || undefined,
    servings: servings.isValid ? servings.servings : undefined,
    ...(isRedated && { occurredAt: new Date(draft.time).toISOString() }),
  };
}
