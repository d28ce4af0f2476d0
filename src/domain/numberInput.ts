/** Arabic-Indic, Persian and Devanagari digits, whose zeros are U+0660, U+06F0 and U+0966. */
const DIGIT_ZEROS = [0x0966, 0x06f0, 0x0660];
const NON_LATIN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g;
const FRACTION_GLYPH = /[¼-¾⅐-⅞]/g;

const DECIMAL = /^(\d+\.?\d*|\.\d+)$/;
const FRACTION = /^(?:(\d+)\s+)?(\d+)\s*[/⁄]\s*([1-9]\d*)$/;
/** "1,000" and "1.000" are one thousand in some regions and one in others. */
const AMBIGUOUS_GROUPING = /^[1-9]\d{0,2}\.\d{3}$/;

function convertDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  return String(codePoint - (DIGIT_ZEROS.find((zero) => zero <= codePoint) ?? 0));
}

/**
 * Parses a non-negative number as people type it: "2.5", "2,5", "2 1/2" or "2½".
 * Returns null for any other text, and for a number whose separator is ambiguous.
 */
export function parseTypedNumber(text: string): number | null {
  const normalizedText = text
    // NFKC expands "½" to "1⁄2", which would turn "2½" into "21⁄2" without this space.
    .replace(FRACTION_GLYPH, ' $&')
    .normalize('NFKC')
    .replace(NON_LATIN_DIGIT, convertDigit)
    .replace(/[,٫]/, '.')
    .trim();
  const fraction = FRACTION.exec(normalizedText);
  if (fraction) return Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);
  const isDecimal = DECIMAL.test(normalizedText) && !AMBIGUOUS_GROUPING.test(normalizedText);
  return isDecimal ? Number(normalizedText) : null;
}
