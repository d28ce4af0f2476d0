/**
 * Writes `screenshots/<device>-<scheme>/<state>.png`.
 * For a subset: `npm run screenshots -- --grep "phone-390-dark lists"`.
 */
import path from 'node:path';
import { COLOR_SCHEMES, scenarios } from './states';
import { runScenario } from './states/scenario';
import { test } from './support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'screenshots');
const TABLET_INSETS = { top: 24, bottom: 20 };

const DEVICES = [
  { name: 'phone-320', width: 320, height: 568, scale: 1, insets: { top: 20 } },
  { name: 'phone-390', width: 390, height: 844, scale: 2, insets: { top: 47, bottom: 34 } },
  { name: 'tablet-810', width: 810, height: 1080, scale: 1, insets: TABLET_INSETS },
  { name: 'tablet-1080', width: 1080, height: 810, scale: 1, insets: TABLET_INSETS },
];

for (const { name, width, height, scale, insets } of DEVICES) {
  for (const colorScheme of COLOR_SCHEMES) {
    const variantName = `${name}-${colorScheme}`;

    test.describe(variantName, () => {
      test.use({ viewport: { width, height }, deviceScaleFactor: scale, colorScheme });

      for (const scenario of scenarios) {
        test(scenario.name, async ({ device, page, context }) => {
          const session = await context.newCDPSession(page);
          await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

          await runScenario(device, scenario, (stateName) =>
            page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${stateName}.png`) }),
          );
        });
      }
    });
  }
}
