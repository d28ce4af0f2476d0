import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const COLD_BUNDLE_TIMEOUT_MS = 10 * 60_000;
const MAX_WORKER_COUNT = 4;

const metroPort = process.env.E2E_METRO_PORT ?? '8181';
const baseURL = `http://localhost:${metroPort}`;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    actionTimeout: 20_000,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-domain-reliability',
        '--disable-sync',
        '--no-pings',
        '--no-proxy-server',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'e2e', testMatch: 'specs/*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts' },
  ],
  webServer: {
    command: `npx expo start --localhost --port ${metroPort}`,
    // Waiting for the bundle, not the page, keeps a cold build out of the first test's timeout.
    url: `${baseURL}/dev/preview.bundle?platform=web&dev=true`,
    timeout: COLD_BUNDLE_TIMEOUT_MS,
    env: {
      // Metro watches no files under CI, so an edit cannot reload a running test.
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_FOLDER: 'dev/public',
    },
  },
});
