import { parseApiUrl } from './apiUrl';

test('removes surrounding whitespace and trailing slashes, and keeps a path', () => {
  expect(parseApiUrl(' https://example.com/api//\r\n', true)).toBe('https://example.com/api');
});

test('accepts HTTP in development', () => {
  expect(parseApiUrl('http://example.test:8000', false)).toBe('http://example.test:8000');
});

test('refuses HTTP in a release', () => {
  expect(() => parseApiUrl('http://example.com', true)).toThrow(/starts with https:\/\/, but is/);
});

test.each([undefined, '', 'example.com', 'https://', 'ftp://example.com'])(
  'names the variable when it is %j',
  (apiUrl) => {
    expect(() => parseApiUrl(apiUrl, false)).toThrow(/^EXPO_PUBLIC_API_URL must be/);
  },
);
