import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../test/fakes/fakeClock';
import {
  formatCountdown,
  formatDay,
  formatElapsedTime,
  formatIsoDate,
  formatShortDate,
} from './formatDates';
import { i18n } from '.';

const { t } = i18n;
const currentTime = Date.parse('2027-01-10T00:30:00-05:00');

test.each([
  ['2027-01-10T00:00:00-05:00', 'Today'],
  ['2027-01-09T23:59:00-05:00', 'Yesterday'],
  ['2027-01-09T00:00:00-05:00', 'Yesterday'],
])('formatDay of %s is %s', (date, expected) => {
  expect(formatDay(t, Date.parse(date), currentTime)).toBe(expected);
});

test('formatDay includes the year only when it is not the current local year', () => {
  expect(formatDay(t, Date.parse('2027-01-01T00:30:00-05:00'), currentTime)).not.toContain('2027');
  expect(formatDay(t, Date.parse('2026-12-31T23:30:00-05:00'), currentTime)).toContain('2026');
});

test.each([
  [-HOUR_MS, 'just now'],
  [MINUTE_MS - 1, 'just now'],
  [HOUR_MS - 1, '59 min ago'],
  [HOUR_MS, '1 hour ago'],
  [DAY_MS - 1, '23 hours ago'],
  [DAY_MS, formatShortDate(currentTime - DAY_MS)],
])('formatElapsedTime after %i ms is %s', (elapsedMs, expected) => {
  expect(formatElapsedTime(t, currentTime - elapsedMs, currentTime)).toBe(expected);
});

test.each([
  [5, '0:05'],
  [60, '1:00'],
  [3599, '59:59'],
])('formatCountdown of %i seconds is %s', (secondCount, expected) => {
  expect(formatCountdown(secondCount)).toBe(expected);
});

test('formatIsoDate uses the local date', () => {
  expect(formatIsoDate(Date.parse('2027-01-04T23:30:00-05:00'))).toBe('2027-01-04');
});
