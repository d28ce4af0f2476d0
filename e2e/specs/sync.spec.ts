import { buildRecipeList } from '../../test/builders/records';
import { launchSignedIn, syncNow, waitUntilSynced } from '../support/account';
import type { Device } from '../support/device';
import { expect, test } from '../support/fixtures';
import { attachPhoto, openRecipe } from '../support/flows';

async function renameList(device: Device, name: string, newName: string) {
  await device.selectTab('Lists');
  await device.pressButtons(`Options for ${name}`, 'Rename');
  await device.fillField('List name', newName);
  await device.pressButtons('Save');
  await expect(device.getButton(newName)).toBeVisible();
}

/** Reconnects without pressing Sync now. */
async function reconnectDevice(device: Device) {
  await device.selectTab('Settings');
  await device.setOffline(false);
  await waitUntilSynced(device);
}

test.describe('two devices', () => {
  test.beforeEach(async ({ device, otherDevice, server, email }) => {
    await launchSignedIn(device, { server, email }, [buildRecipeList({ name: 'Party' })]);
    await launchSignedIn(otherDevice, { server, email });
  });

  test('a flag set offline is pending, then reaches the other', async ({ device, otherDevice }) => {
    await device.setOffline(true);
    await openRecipe(device, 'Bumbo');
    await device.pressButtons('Flag', 'Back');
    await device.selectTab('Settings');
    await expect(device.getText(/ 1 pending$/)).toBeVisible();

    await reconnectDevice(device);
    await syncNow(otherDevice);

    await openRecipe(otherDevice, 'Bumbo');
    await expect(otherDevice.getButton('Remove flag')).toBeVisible();
  });

  test('the later rename wins, even when it syncs first', async ({ device, otherDevice }) => {
    await Promise.all([device.setOffline(true), otherDevice.setOffline(true)]);
    await renameList(device, 'Party', 'Earlier name');
    await renameList(otherDevice, 'Party', 'Later name');

    await reconnectDevice(otherDevice);
    await reconnectDevice(device);
    await syncNow(otherDevice);

    for (const syncedDevice of [device, otherDevice]) {
      await syncedDevice.selectTab('Lists');
      await expect(syncedDevice.getButton('Later name')).toBeVisible();
    }
  });

  test('a photo added offline appears on the other', async ({ device, otherDevice }) => {
    await device.setOffline(true);
    await openRecipe(device, 'Bumbo');
    await device.pressButtons('I made this', 'Add a photo');
    await attachPhoto(device);
    await device.pressButtons('Save');
    await expect(device.getButton('Open the photo')).toBeVisible();
    await device.pressButtons('Back');

    await reconnectDevice(device);
    await syncNow(otherDevice);

    await otherDevice.selectTab('Journal');
    const photo = otherDevice.getButton('Open the photo').locator('img');
    await expect(photo).toHaveJSProperty('naturalWidth', 1600);
  });
});

test('a server error shows a toast and leaves local data unchanged', async ({
  device,
  server,
  email,
}) => {
  await launchSignedIn(device, { server, email }, [buildRecipeList({ name: 'Party' })]);
  const storageBefore = await device.page.evaluate(() => ({ ...localStorage }));
  device.allowErrors(/status of 503/);
  await device.page.route(`${server.url}/**`, (route) => route.fulfill({ status: 503 }));

  await device.pressButtons('Sync now');

  await expect(device.getAlert('Sync failed, will retry')).toBeVisible();
  expect(await device.page.evaluate(() => ({ ...localStorage }))).toEqual(storageBefore);
  await device.selectTab('Lists');
  await expect(device.getButton('Party')).toBeVisible();
});
