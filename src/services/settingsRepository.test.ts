import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { getDefaultSettings } from '../domain/settings';
import { createSettingsRepository } from './settingsRepository';

const defaults = getDefaultSettings('US');

test('a saved setting replaces only its own default', async () => {
  const storage = createFakeStorage();
  await createSettingsRepository(storage).saveSetting('theme', 'dark');

  const settings = await createSettingsRepository(storage).loadSettings(defaults);

  expect(settings).toEqual({ ...defaults, theme: 'dark' });
});

test('reads format version 1', async () => {
  const storage = createFakeStorage(
    new Map([
      ['jorum/settings/v1/units', 'metric'],
      ['jorum/settings/v1/theme', 'light'],
      ['jorum/settings/v1/noticeSeen', 'true'],
    ]),
  );

  const settings = await createSettingsRepository(storage).loadSettings(defaults);

  expect(settings).toEqual({ units: 'metric', theme: 'light', noticeSeen: true });
});

test('an unknown value reads as the default and is not overwritten', async () => {
  const storage = createFakeStorage(new Map([['jorum/settings/v1/units', 'imperial']]));

  expect(await createSettingsRepository(storage).loadSettings(defaults)).toEqual(defaults);
  expect(storage.writeCount).toBe(0);
});

test('a failed read rejects', async () => {
  const storage = createFakeStorage();
  storage.shouldFailReads = true;
  await expect(createSettingsRepository(storage).loadSettings(defaults)).rejects.toThrow(
    'Storage read failed',
  );
});
