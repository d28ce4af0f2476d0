import type { TFunction } from 'i18next';

/** Joins the details that are present with a middle dot. */
export function joinDetails(...details: (string | number | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** "a", "a and b" or "a, b and c". Hermes lacks `Intl.ListFormat`. */
export function joinNames(t: TFunction, names: readonly string[]): string {
  if (names.length < 2) return names.join('');
  return t('common.conjunction', { first: names.slice(0, -1).join(', '), last: names.at(-1) });
}
