import { getDefaultSettings } from './settings';

test.each([
  ['US', 'us'],
  ['PR', 'us'],
  ['GB', 'metric'],
  [null, 'metric'],
])('the defaults of region %s have %s units', (regionCode, units) => {
  expect(getDefaultSettings(regionCode)).toEqual({ units, theme: 'system', noticeSeen: false });
});
