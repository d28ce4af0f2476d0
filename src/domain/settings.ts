import type { UnitSystem } from './measures';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const UNIT_SYSTEMS = ['us', 'metric'] as const satisfies UnitSystem[];

/** Preferences of one device. They are not synced. */
export interface Settings {
  units: UnitSystem;
  theme: ThemePreference;
  noticeSeen: boolean;
}

/** The United States, its territories, and the two other countries that are not metric. */
const US_UNIT_REGIONS = ['US', 'AS', 'GU', 'MP', 'PR', 'VI', 'LR', 'MM'];

export function getDefaultSettings(regionCode: string | null): Settings {
  const hasUsUnits = regionCode !== null && US_UNIT_REGIONS.includes(regionCode);
  return { units: hasUsUnits ? 'us' : 'metric', theme: 'system', noticeSeen: false };
}
