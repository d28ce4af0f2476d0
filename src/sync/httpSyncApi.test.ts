import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { generateUuid } from '../../test/builders/records';
import { createHttpSyncApi, REQUEST_TIMEOUT_MS } from './httpSyncApi';
import type { SyncApi } from './syncApi';

// The contract suite covers the real server's answers. These are a faulty network's answers.
let handleRequest: RequestListener;
const server = createServer((request, response) => handleRequest(request, response));
let api: SyncApi;

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  api = createHttpSyncApi({ baseUrl: `http://127.0.0.1:${port}` });
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

afterEach(() => jest.useRealTimers());

function respondWith(status: number, body: string | object) {
  handleRequest = (_, response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}

async function getFailure(call: Promise<unknown>) {
  return call.then(
    () => 'resolved',
    (error) => error.failure,
  );
}

const UNREACHABLE = { kind: 'unreachable' };
const PORTAL_PAGE = '<html>Sign in to the hotel network</html>';

test.each([
  ["a captive portal's page", 200, PORTAL_PAGE],
  ["a captive portal's 401", 401, PORTAL_PAGE],
  ['an empty 200', 200, ''],
  ['JSON that is not the contract', 200, { ok: true }],
  ['a database outage', 503, { code: 'service_unavailable', detail: 'Unavailable.' }],
  ["a proxy's 404", 404, 'Not found'],
])('%s makes every call fail as unreachable', async (_, status, body) => {
  respondWith(status, body);
  const calls = [
    api.requestCode('host@example.com'),
    api.signIn('host@example.com', '123456'),
    api.signOut('token'),
    api.pull('token', {}),
    api.push('token', []),
    api.uploadPhoto('token', generateUuid(), new Blob(['jpeg'])),
    api.downloadPhoto('token', generateUuid()),
    api.deleteAccountData('token'),
  ];
  expect(await Promise.all(calls.map(getFailure))).toEqual(calls.map(() => UNREACHABLE));
});

test('a dropped connection is unreachable', async () => {
  handleRequest = (request) => request.socket.destroy();
  expect(await getFailure(api.pull('token', {}))).toEqual(UNREACHABLE);
});

test('a body that stalls times out after 10 seconds', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  handleRequest = (_, response) =>
    response.write('{"records":[', () => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS));
  expect(await getFailure(api.pull('token', {}))).toEqual(UNREACHABLE);
});

test('a mail failure differs from other outages', async () => {
  respondWith(503, { code: 'mail_unavailable', detail: 'The SMTP server refused.' });
  expect(await getFailure(api.requestCode('host@example.com'))).toEqual({ kind: 'mailFailed' });
});

test.each([
  [410, { code: 'since_expired', detail: 'Pull without since.' }],
  [422, { detail: [{ loc: ['query', 'since'], msg: 'Not a timestamp' }] }],
])('a cursor answered with %i asks for a full pull', async (status, body) => {
  respondWith(status, body);
  expect(await getFailure(api.pull('token', { since: 'a' }))).toEqual({ kind: 'cursorExpired' });
});

test("a 413 carries the server's message", async () => {
  const message = 'An account is limited to 200,000 records.';
  respondWith(413, { code: 'record_quota_exceeded', detail: message });
  expect(await getFailure(api.push('token', []))).toEqual({ kind: 'limit', message });
});
