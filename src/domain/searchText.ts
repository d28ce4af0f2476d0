/** Output of `normalizeSearchText`. The brand keeps raw text from being compared with it. */
export type SearchText = string & { readonly brand: 'SearchText' };

// Latin, Hebrew and Arabic diacritics and emoji variation selectors. Other combining marks,
// such as Devanagari vowel signs, distinguish words and are kept.
const IGNORED_MARKS = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f\ufe00-\ufe0f]/g;
const APOSTROPHES = /['‘’ʼ`´]/g;
const TERM_SEPARATORS = /[\s\p{P}]+/u;

// Letters that Unicode does not decompose.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Removes case, accents, apostrophes and surrounding whitespace. */
export function normalizeSearchText(text: string): SearchText {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .trim() as SearchText;
}

/** Splits at whitespace and punctuation. Text that is only punctuation is one literal term. */
export function splitSearchTerms(text: string): string[] {
  const searchText = normalizeSearchText(text);
  const terms = searchText.split(TERM_SEPARATORS).filter(Boolean);
  return terms.length === 0 && searchText !== '' ? [searchText] : terms;
}

/**
 * Returns a predicate that is true for text containing every term of `query`, at any position,
 * because some scripts have no spaces between words. A blank query matches all text.
 * Normalizing costs more than matching: cache the `SearchText` of a long collection.
 */
export function createTextMatcher(query: string): (text: SearchText) => boolean {
  const terms = splitSearchTerms(query);
  return (text) => terms.every((term) => text.includes(term));
}
