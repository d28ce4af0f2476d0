import { THEME_PREFERENCES, UNIT_SYSTEMS, type Settings } from '../domain/settings';
import type { KeyValueStorage } from './keyValueStorage';

/** The format version is part of the key, so that no release overwrites another's format. */
const KEY_PREFIX = 'jorum/settings/v1/';

export interface SettingsRepository {
  /** Resolves to `defaults` for each setting that is absent or unreadable, and writes nothing. */
  loadSettings(defaults: Settings): Promise<Settings>;
  saveSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): Promise<void>;
}

/** Stores each setting under its own key, so that saving one never replaces another. */
export function createSettingsRepository(storage: KeyValueStorage): SettingsRepository {
  async function readSetting<Value>(
    name: keyof Settings,
    allowedValues: readonly Value[],
  ): Promise<Value | undefined> {
    const storedText = await storage.getItem(KEY_PREFIX + name);
    return allowedValues.find((value) => String(value) === storedText);
  }

  return {
    async loadSettings(defaults) {
      const [units, theme, noticeSeen] = await Promise.all([
        readSetting('units', UNIT_SYSTEMS),
        readSetting('theme', THEME_PREFERENCES),
        readSetting('noticeSeen', [true, false]),
      ]);
      return {
        units: units ?? defaults.units,
        theme: theme ?? defaults.theme,
        noticeSeen: noticeSeen ?? defaults.noticeSeen,
      };
    },
    saveSetting: (name, value) => storage.setItem(KEY_PREFIX + name, String(value)),
  };
}
