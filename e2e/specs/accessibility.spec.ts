import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { COLOR_SCHEMES, scenarios } from '../states';
import { runScenario, waitUntilStable } from '../states/scenario';
import { expect, test } from '../support/fixtures';

const WCAG_21_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

async function findViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page to merge the results of frames, and the app has none.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_21_AA_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

for (const scenario of scenarios) {
  test(`axe finds no violation: ${scenario.name}`, async ({ device, page }) => {
    await runScenario(device, scenario, async (stateName) => {
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitUntilStable(page);
        expect.soft(await findViolations(page), `${stateName}, ${colorScheme}`).toEqual([]);
      }
    });
  });
}
