import { joinDetails, joinNames } from './joinText';
import { i18n } from '.';

test('joinDetails skips absent details', () => {
  expect(joinDetails('Hot', false, undefined, '', null, 1862)).toBe('Hot · 1862');
});

test.each([
  [[], ''],
  [['rum'], 'rum'],
  [['rum', 'gin'], 'rum and gin'],
  [['rum', 'gin', '<b>&'], 'rum, gin and <b>&'],
])('joinNames of %j is "%s"', (names, expected) => {
  expect(joinNames(i18n.t, names)).toBe(expected);
});
