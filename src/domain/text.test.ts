import * as fc from 'fast-check';

import { countCodePoints, isStorableText, sanitizeText } from './text';

const anyUtf16Text = fc.string({
  unit: fc.constantFrom('a', 'é', '\0', '\r', '\n', '\ud83c', '\udf4b'),
});

test('countCodePoints agrees with string iteration', () => {
  fc.assert(
    fc.property(anyUtf16Text, (text) => countCodePoints(text) === [...text].length),
    { seed: 1 },
  );
});

test.each([
  ['removes NUL', 'a\0b', 'ab'],
  ['replaces a lone high surrogate', 'a\ud83cb', 'a\ufffdb'],
  ['replaces a lone low surrogate', 'a\udf4b', 'a\ufffd'],
  ['keeps a surrogate pair', '🍋', '🍋'],
  ['converts CRLF and CR to LF', 'a\r\nb\rc\n', 'a\nb\nc\n'],
])('sanitizeText %s', (_, text, expected) => {
  expect(sanitizeText(text)).toBe(expected);
});

test('sanitized text is storable and stays the same when sanitized again', () => {
  fc.assert(
    fc.property(anyUtf16Text.map(sanitizeText), (text) => {
      expect(isStorableText(text)).toBe(true);
      expect(sanitizeText(text)).toBe(text);
    }),
    { seed: 1 },
  );
});
