import { test, type Page } from '@playwright/test';
import demoData from '../../server/dev/demo_records.json';
import type { UserRecord } from '../../src/domain/records';
import type { Device, LaunchOptions } from '../support/device';
import { expect } from '../support/fixtures';

/** The day after the demo account's last entry. */
export const LAUNCH_TIME = new Date('2027-01-10T15:00:00-05:00');
export const DEMO_RECORDS = demoData.records as UserRecord[];

const STABLE_FRAME_COUNT = 6;

export interface State {
  /** The screenshot's file name. */
  name: string;
  /** Text that proves that the state was reached. Without it, `enter` asserts that. */
  text?: string | RegExp;
  /** Starts from the previous state of the scenario. */
  enter?: (device: Device) => Promise<unknown>;
}

/** States that share one page load. */
export interface Scenario {
  name: string;
  /** `records` defaults to the demo account's. */
  launchOptions?: LaunchOptions;
  beforeLaunch?: (device: Device) => Promise<unknown>;
  states: State[];
}

/**
 * Runs in the page. Defers the timers that hide a toast or time a request out, so that a state
 * lasts however long its inspection takes. The event `expireToasts` fires the toasts' timers.
 */
function deferLongTimers() {
  const [minToastMs, maxToastMs, deferredMs] = [4000, 7000, 3_600_000];
  const startTimer = window.setTimeout;
  window.setTimeout = ((callback: () => void, delayMs = 0, ...callbackArguments: unknown[]) => {
    if (delayMs < minToastMs) return startTimer(callback, delayMs, ...callbackArguments);
    if (delayMs <= maxToastMs) window.addEventListener('expireToasts', callback, { once: true });
    return startTimer(callback, deferredMs, ...callbackArguments);
  }) as typeof window.setTimeout;
}

async function expireToasts({ page }: Device) {
  await page.evaluate(() => window.dispatchEvent(new Event('expireToasts')));
}

/** Resolves once fonts and images have loaded and only spinners still change. */
export async function waitUntilStable(page: Page) {
  await page.evaluate(async (requiredFrameCount) => {
    let stableFrameCount = 0;
    const observer = new MutationObserver((mutations) => {
      const isSpinner = ({ target }: MutationRecord) =>
        (target as Element).closest('[role="progressbar"]');
      if (!mutations.every(isSpinner)) stableFrameCount = 0;
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const isBusy =
        document.fonts.status === 'loading' ||
        document.getAnimations().some(({ playState }) => playState === 'running') ||
        Array.from(document.images).some((image) => !image.complete && image.loading !== 'lazy');
      stableFrameCount = isBusy ? 0 : stableFrameCount + 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

export async function runScenario(
  device: Device,
  { launchOptions, beforeLaunch, states }: Scenario,
  inspectState: (stateName: string) => Promise<unknown>,
) {
  const { page } = device;
  await page.emulateMedia({ reducedMotion: 'reduce' });
  // The clock runs on from this time: React Native's animations never finish under a frozen one.
  await page.clock.setSystemTime(LAUNCH_TIME);
  await page.addInitScript(deferLongTimers);
  await beforeLaunch?.(device);
  await device.launchApp({ records: DEMO_RECORDS, ...launchOptions });

  for (const { name, text, enter } of states) {
    await test.step(name, async () => {
      await enter?.(device);
      if (text) await expect(device.getText(text).first()).toBeVisible();
      // A phone has no hover state.
      await page.mouse.move(0, 0);
      await waitUntilStable(page);
      await inspectState(name);
      await expireToasts(device);
    });
  }
}
