import { buildRecipeList } from '../../test/builders/records';
import { launchSignedIn, signIn, waitUntilSynced } from '../support/account';
import { expect, test } from '../support/fixtures';
import { requestCode } from '../support/flows';

test('a wrong code is not accepted, and the right one still works', async ({
  device,
  server,
  email,
}) => {
  device.allowErrors(/status of 400.*verify-code/);
  await device.launchApp({ apiUrl: server.url });
  await requestCode(device, email);
  const code = await server.readCode(email);

  await device.fillField('Code', code === '000000' ? '000001' : '000000');
  await expect(device.getAlert('Code not accepted')).toBeVisible();
  await device.fillField('Code', code);

  await waitUntilSynced(device);
});

test.describe('signed in with a synced list', () => {
  test.beforeEach(({ device, server, email }) =>
    launchSignedIn(device, { server, email }, [buildRecipeList({ name: 'Party' })]),
  );

  test('signing out can keep the data', async ({ device }) => {
    await device.pressButtons('Sign out', 'Keep data and sign out');

    await expect(device.getButton('Sign in')).toBeVisible();
    await device.selectTab('Lists');
    await expect(device.getButton('Party')).toBeVisible();
  });

  test('signing out can clear the data, which signing in restores', async ({
    device,
    server,
    email,
  }) => {
    await device.pressButtons('Sign out', 'Clear data and sign out');
    await device.selectTab('Lists');
    await expect(device.getHeading('No lists yet')).toBeVisible();

    await signIn(device, { server, email });

    await device.selectTab('Lists');
    await expect(device.getButton('Party')).toBeVisible();
  });

  test('Delete my synced data empties the account and keeps the device’s data', async ({
    device,
    otherDevice,
    server,
    email,
  }) => {
    await device.pressButtons('Delete my synced data', 'Delete');

    await expect(device.getButton('Sign in')).toBeVisible();
    await device.selectTab('Lists');
    await expect(device.getButton('Party')).toBeVisible();
    await launchSignedIn(otherDevice, { server, email });
    await otherDevice.selectTab('Lists');
    await expect(otherDevice.getHeading('No lists yet')).toBeVisible();
  });
});
