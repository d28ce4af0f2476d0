import { buildRecipeList } from '../../test/builders/records';
import type { Device } from '../support/device';
import { expect } from '../support/fixtures';
import { remotePhotoEntry } from './journal';
import { buildSignedInStorage, mockError, mockResponse, mockSync, stallRequests } from './mockApi';
import { DEMO_RECORDS, LAUNCH_TIME, type Scenario } from './scenario';

const storage = buildSignedInStorage();
const partyList = buildRecipeList({ name: 'Party' });
/** Over the size limit of one record. */
const oversizedList = buildRecipeList({ recipeIds: ['sibling:'.padEnd(70_000, 'x')] });

async function failSync(device: Device, status: number, code: string, detail?: string) {
  await mockError(device, '/sync', status, code, detail);
  await device.pressButtons('Sync now');
}

export const syncScenarios: Scenario[] = [
  {
    name: 'sync failures',
    launchOptions: { storage },
    beforeLaunch: (device) => mockError(device, '/sync', 503, 'service_unavailable'),
    states: [
      {
        name: 'sync-unreachable',
        text: 'Sync failed, will retry',
        enter: (device) => device.selectTab('Settings'),
      },
      {
        name: 'sign-out-pending',
        text: 'changes haven’t synced yet',
        enter: (device) => device.pressButtons('Sign out'),
      },
      {
        name: 'sync-limit',
        text: 'An account is limited',
        async enter(device) {
          await device.pressButtons('Cancel');
          await failSync(
            device,
            413,
            'record_quota_exceeded',
            'An account is limited to 200,000 records.',
          );
        },
      },
      {
        name: 'sync-unauthorized',
        text: 'You’ve been signed out',
        enter: (device) => failSync(device, 401, 'unauthenticated'),
      },
      {
        name: 'sign-out-unauthorized',
        text: 'This device is no longer syncing',
        enter: (device) => device.pressButtons('Sign out'),
      },
    ],
  },
  {
    name: 'sync',
    launchOptions: { storage, records: [...DEMO_RECORDS, partyList] },
    beforeLaunch: mockSync,
    states: [
      { name: 'sync', text: 'Synced just now', enter: (device) => device.selectTab('Settings') },
      {
        name: 'list-deleted-elsewhere',
        text: 'This list has been deleted',
        async enter(device) {
          await device.selectTab('Lists');
          await device.pressButtons('Party');
          await mockSync(device, [
            { ...partyList, deleted: true, updatedAt: LAUNCH_TIME.toISOString() },
          ]);
          // Reconnecting starts a sync.
          await device.setOffline(true);
          await device.setOffline(false);
        },
      },
      {
        name: 'sync-in-progress',
        text: /^Syncing/,
        async enter(device) {
          await device.pressButtons('Back to Lists');
          await device.selectTab('Settings');
          await stallRequests(device, '/sync');
          await device.pressButtons('Sync now');
        },
      },
    ],
  },
  {
    name: 'photo download',
    launchOptions: { storage },
    async beforeLaunch(device) {
      await mockSync(device, [remotePhotoEntry]);
      await stallRequests(device, '/photos');
    },
    states: [
      {
        name: 'journal-photo-loading',
        async enter(device) {
          await device.selectTab('Journal');
          await expect(
            device.page.getByRole('progressbar', { name: 'Loading the photo' }),
          ).toBeVisible();
        },
      },
    ],
  },
  {
    name: 'data deletion',
    launchOptions: { storage, records: [oversizedList] },
    async beforeLaunch(device) {
      await mockSync(device, [remotePhotoEntry]);
      await mockError(device, '/photos', 503, 'service_unavailable');
      await mockResponse(device, '/me/data', 204);
    },
    states: [
      {
        name: 'sync-rejected',
        text: 'The server refused 1 change',
        enter: (device) => device.selectTab('Settings'),
      },
      {
        name: 'delete-data',
        text: 'Delete your synced data?',
        enter: (device) => device.pressButtons('Delete my synced data'),
      },
      {
        name: 'delete-data-photos',
        text: 'Some photos would be lost',
        enter: (device) => device.pressButtons('Delete'),
      },
      {
        name: 'delete-data-toast',
        text: 'Your synced data has been deleted',
        enter: (device) => device.pressButtons('Delete anyway'),
      },
    ],
  },
];
