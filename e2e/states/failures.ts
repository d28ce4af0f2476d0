import { RECORD_KEY_PREFIX } from '../../src/services/storageFormat';
import { openRecipe } from '../support/flows';
import { scrollToTop } from '../support/gestures';
import type { Scenario } from './scenario';

/** Runs in the page. */
function breakStorageMethod(methodName: 'getItem' | 'setItem') {
  Storage.prototype[methodName] = () => {
    throw new Error(`Injected failure of ${methodName}`);
  };
}

export const failureScenarios: Scenario[] = [
  {
    name: 'storage failures',
    launchOptions: { storage: { [`${RECORD_KEY_PREFIX}recipeMark/punch:bumbo`]: '{"vers' } },
    states: [
      { name: 'unreadable-toast', text: '1 saved item couldn’t be read' },
      {
        name: 'settings-unreadable',
        text: 'Everything else is intact',
        async enter(device) {
          await device.selectTab('Settings');
          await scrollToTop(device.getHeading('Your data'));
        },
      },
      {
        name: 'save-failed-toast',
        text: 'Couldn’t save that',
        async enter(device) {
          await openRecipe(device, 'Scorpion');
          await device.page.evaluate(breakStorageMethod, 'setItem' as const);
          await device.pressButtons('Flag');
        },
      },
      {
        name: 'storage-failure',
        text: 'Couldn’t open your data',
        async enter(device) {
          await device.page.addInitScript(breakStorageMethod, 'getItem' as const);
          await device.restartApp();
        },
      },
    ],
  },
  {
    name: 'crash',
    states: [
      {
        name: 'crash',
        text: 'Something went wrong',
        async enter(device) {
          device.allowErrors(/Injected failure/);
          await device.selectTab('Recipes');
          // Search normalizes the query during a render.
          await device.page.evaluate(() => {
            // eslint-disable-next-line no-extend-native
            String.prototype.normalize = () => {
              throw new Error('Injected failure of normalize');
            };
          });
          await device.fillSearch('café');
        },
      },
    ],
  },
];
