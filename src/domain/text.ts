const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const SURROGATE_PAIR_OR_LONE_SURROGATE = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** The length of `text` as the server counts it: a surrogate pair is one character. */
export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

function replaceUnstorableCharacters(text: string): string {
  return text
    .replace(SURROGATE_PAIR_OR_LONE_SURROGATE, (match) =>
      match.length === 2 ? match : REPLACEMENT_CHARACTER,
    )
    .replaceAll('\0', '');
}

/** False when `text` contains NUL or a lone surrogate, both of which PostgreSQL rejects. */
export function isStorableText(text: string): boolean {
  return replaceUnstorableCharacters(text) === text;
}

/** Removes NUL, replaces each lone surrogate with U+FFFD and converts CRLF and CR to LF. */
export function sanitizeText(text: string): string {
  return replaceUnstorableCharacters(text).replace(/\r\n?/g, '\n');
}
