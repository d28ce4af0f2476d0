import { randomUUID } from 'node:crypto';
import { test as base, expect, type Page } from '@playwright/test';
import { startServer, type TestServer } from '../../test/startServer';
import { Device } from './device';

const SERVER_START_TIMEOUT_MS = 120_000;

interface TestFixtures {
  device: Device;
  /** A second installation, in its own browser context. */
  otherDevice: Device;
  /** An address that no other test uses. */
  email: string;
}

/** Fails the test on any page error or console error that it did not allow. */
async function provideDevice(page: Page, baseUrl = '', runTest: (device: Device) => Promise<void>) {
  const device = new Device(page, baseUrl);
  await runTest(device);
  expect(device.getUnexpectedErrors(), 'page and console errors').toEqual([]);
}

export const test = base.extend<TestFixtures, { server: TestServer }>({
  device: ({ page, baseURL }, runTest) => provideDevice(page, baseURL, runTest),
  otherDevice: async ({ browser, baseURL }, runTest) => {
    const context = await browser.newContext();
    await provideDevice(await context.newPage(), baseURL, runTest).finally(() => context.close());
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
  email: ({}, runTest) => runTest(`${randomUUID()}@example.com`),
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
    async ({}, runTests) => {
      const server = await startServer();
      await runTests(server);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],
});

export { expect };
