import { accountScenarios } from './account';
import { failureScenarios } from './failures';
import { inventoryScenarios } from './inventory';
import { journalScenarios } from './journal';
import { listScenarios } from './lists';
import { recipeScenarios } from './recipes';
import { settingsScenarios } from './settings';
import { syncScenarios } from './sync';

/** Every screen and state of the app, for the screenshots and the accessibility test. */
export const scenarios = [
  ...recipeScenarios,
  ...inventoryScenarios,
  ...listScenarios,
  ...journalScenarios,
  ...settingsScenarios,
  ...accountScenarios,
  ...syncScenarios,
  ...failureScenarios,
];

export const COLOR_SCHEMES = ['light', 'dark'] as const;
