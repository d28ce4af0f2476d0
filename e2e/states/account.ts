import type { Device } from '../support/device';
import { EMAIL, mockError, mockResponse, mockSync } from './mockApi';
import { LAUNCH_TIME, type Scenario } from './scenario';

const LONG_EMAIL = 'private-events-and-seasonal-menus.bar-team@boathouse-catering.example.com';
const RESEND_DELAY_MS = 5 * 60_000;
const REQUEST_CODE_PATH = '/auth/request-code';
const VERIFY_CODE_PATH = '/auth/verify-code';

async function sendCode(device: Device, email: string) {
  await mockResponse(device, REQUEST_CODE_PATH, 204);
  await device.fillField('Email', email);
  await device.pressButtons('Send code');
}

async function enterValidCode(device: Device, userId: string) {
  await mockResponse(device, VERIFY_CODE_PATH, 200, { token: 'token', userId });
  await device.fillField('Code', '482913');
}

export const accountScenarios: Scenario[] = [
  {
    name: 'sign-in',
    async beforeLaunch(device) {
      await mockSync(device);
      await mockResponse(device, '/auth/sign-out', 204);
    },
    states: [
      {
        name: 'sign-in',
        text: 'Sign in to sync',
        async enter(device) {
          await device.selectTab('Settings');
          await device.pressButtons('Sign in');
        },
      },
      {
        name: 'sign-in-invalid-email',
        text: 'That doesn’t look like',
        async enter(device) {
          await mockResponse(device, REQUEST_CODE_PATH, 422, { detail: [] });
          await device.fillField('Email', 'host@');
          await device.pressButtons('Send code');
        },
      },
      {
        name: 'sign-in-unreachable',
        text: 'Can’t reach the server',
        async enter(device) {
          await mockResponse(device, REQUEST_CODE_PATH, 502);
          await device.fillField('Email', EMAIL);
          await device.pressButtons('Send code');
        },
      },
      {
        name: 'sign-in-rate-limited',
        text: 'I already have a code',
        async enter(device) {
          await mockError(device, REQUEST_CODE_PATH, 429, 'rate_limited');
          await device.pressButtons('Send code');
        },
      },
      { name: 'code', text: 'Send a new code in', enter: (device) => sendCode(device, EMAIL) },
      {
        name: 'code-rejected',
        text: 'Code not accepted',
        async enter(device) {
          await mockError(device, VERIFY_CODE_PATH, 400, 'invalid_code');
          await device.fillField('Code', '123456');
        },
      },
      {
        name: 'code-resent-toast',
        text: 'A new code is on its way',
        async enter(device) {
          await device.page.clock.setSystemTime(LAUNCH_TIME.getTime() + RESEND_DELAY_MS);
          await device.pressButtons('Send a new code');
        },
      },
      {
        name: 'signed-in-toast',
        text: /^Synced/,
        enter: (device) => enterValidCode(device, 'first'),
      },
      {
        name: 'sign-out',
        text: 'Everything has synced',
        enter: (device) => device.pressButtons('Sign out'),
      },
      {
        name: 'signed-out-toast',
        text: 'Your data is still here',
        enter: (device) => device.pressButtons('Keep data and sign out'),
      },
      {
        name: 'code-long-email',
        text: LONG_EMAIL,
        async enter(device) {
          await device.pressButtons('Sign in');
          await sendCode(device, LONG_EMAIL);
        },
      },
      {
        name: 'sign-in-other-account',
        text: 'Keep this device’s data?',
        enter: (device) => enterValidCode(device, 'second'),
      },
      {
        name: 'sync-long-email',
        text: /^Synced/,
        enter: (device) => device.pressButtons('Merge into this account'),
      },
    ],
  },
];
