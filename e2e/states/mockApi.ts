/** Scripted responses, which reach every sync state at a fixed time and without a server. */
import type { UserRecord } from '../../src/domain/records';
import { serializeValue, SYNC_STATE_KEY } from '../../src/services/storageFormat';
import { MOCK_API_PATH, type Device } from '../support/device';
import { LAUNCH_TIME } from './scenario';

const serverTime = LAUNCH_TIME.toISOString();

export const EMAIL = 'host@example.com';

export function buildSignedInStorage(email = EMAIL) {
  const syncState = {
    userId: email,
    lastEmail: email,
    since: null,
    lastSyncAt: null,
    clockOffsetMs: 0,
  };
  return { 'preview/token': 'token', [SYNC_STATE_KEY]: serializeValue(syncState) };
}

function getUrlPattern(path: string) {
  return new RegExp(MOCK_API_PATH + path);
}

/** Of the mocks for one path, the latest applies. */
export function mockResponse(device: Device, path: string, status: number, json?: object) {
  device.allowErrors(new RegExp(`status of ${status}.*${path}`));
  return device.page.route(getUrlPattern(path), (route) => route.fulfill({ status, json }));
}

export function mockError(device: Device, path: string, status: number, code: string, detail = '') {
  return mockResponse(device, path, status, { code, detail });
}

export function stallRequests(device: Device, path: string) {
  return device.page.route(getUrlPattern(path), () => {});
}

/** Accepts every push, and answers every pull with `pulledRecords`. */
export function mockSync(device: Device, pulledRecords: UserRecord[] = []) {
  return device.page.route(getUrlPattern('/sync'), (route) => {
    const records = route.request().postDataJSON()?.records ?? pulledRecords;
    return route.fulfill({
      json: { records, serverTime, nextPageToken: null, nextSince: serverTime },
    });
  });
}
