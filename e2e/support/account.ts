import { expect } from '@playwright/test';
import type { UserRecord } from '../../src/domain/records';
import type { TestServer } from '../../test/startServer';
import type { Device } from './device';
import { requestCode } from './flows';

interface Account {
  server: TestServer;
  email: string;
}

export async function waitUntilSynced(device: Device) {
  await expect(device.getText(/^Synced .* 0 pending$/)).toBeVisible();
}

/** Signs in with the code that went through SMTP, and waits for the first sync. */
export async function signIn(device: Device, { server, email }: Account) {
  await requestCode(device, email);
  await device.fillField('Code', await server.readCode(email));
  await waitUntilSynced(device);
}

export async function launchSignedIn(device: Device, account: Account, records?: UserRecord[]) {
  await device.launchApp({ apiUrl: account.server.url, records });
  await signIn(device, account);
}

export async function syncNow(device: Device) {
  await device.selectTab('Settings');
  await Promise.all([device.page.waitForResponse(/\/sync/), device.pressButtons('Sync now')]);
  await waitUntilSynced(device);
}
