import { countLocalDaysBetween, isSameLocalDay, subtractLocalDays } from './dates';

// jest.config.js sets the time zone to America/New_York.

test.each([
  ['one minute across midnight', '2026-12-31T23:59:30-05:00', '2027-01-01T00:00:30-05:00'],
  ['a 23-hour day', '2027-03-14T00:00:00-05:00', '2027-03-15T00:00:00-04:00'],
  ['a 25-hour day', '2027-11-07T00:00:00-04:00', '2027-11-08T23:59:00-05:00'],
])('countLocalDaysBetween counts %s as 1', (_case, earlier, later) => {
  expect(countLocalDaysBetween(Date.parse(earlier), Date.parse(later))).toBe(1);
});

test('isSameLocalDay ignores a change of the UTC date', () => {
  const [noon, lateEvening] = ['2026-12-31T17:00:00Z', '2027-01-01T04:30:00Z'].map(Date.parse);
  expect(isSameLocalDay(noon!, lateEvening!)).toBe(true);
});

test('subtractLocalDays keeps the local time of day across a clock change', () => {
  expect(subtractLocalDays(Date.parse('2027-03-15T00:30:00-04:00'), 1)).toBe(
    Date.parse('2027-03-14T00:30:00-05:00'),
  );
});
