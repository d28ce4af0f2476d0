import * as fc from 'fast-check';
import sharp from 'sharp';

import type { UserRecord } from '../../src/domain/records';
import type { SyncApi, SyncApiFailure } from '../../src/sync/syncApi';
import { userRecordsArbitrary } from '../builders/recordArbitraries';
import { buildJournalEntry, buildRecipeList, generateUuid } from '../builders/records';
import { DAY_MS } from '../fakes/fakeClock';

export const CODES_PER_EMAIL = 2;

export interface ContractTarget {
  api: SyncApi;
  readCode(email: string): Promise<string> | string;
}

const EARLIER = '2026-01-01T10:00:00.000Z';
const LATER = '2026-01-01T11:00:00.000Z';

function expectFailure(call: Promise<unknown>, failure: Partial<SyncApiFailure>) {
  return expect(call).rejects.toMatchObject({ failure });
}

function buildEntries(count: number) {
  return Array.from({ length: count }, () => buildJournalEntry({ updatedAt: EARLIER }));
}

async function buildJpeg() {
  const create = { width: 8, height: 8, channels: 3, background: 'orange' } as const;
  return new Uint8Array(await sharp({ create }).jpeg().toBuffer());
}

/** What the engine relies on. The target allows `CODES_PER_EMAIL` codes for each address. */
export function describeSyncApiContract(getTarget: () => ContractTarget) {
  let api: SyncApi;
  let email: string;
  let token: string;
  let userId: string;

  function generateEmail() {
    return `${generateUuid()}@example.com`;
  }

  async function requestCode(address: string) {
    await api.requestCode(address);
    return getTarget().readCode(address);
  }

  async function signIn(address: string) {
    return api.signIn(address, await requestCode(address));
  }

  async function pullAll(sessionToken: string, since?: string) {
    let page = await api.pull(sessionToken, { since });
    const pages = [page];
    while (page.nextPageToken) {
      page = await api.pull(sessionToken, { since, pageToken: page.nextPageToken });
      pages.push(page);
    }
    return { pages, records: pages.flatMap(({ records }) => records), nextSince: page.nextSince };
  }

  beforeEach(async () => {
    api = getTarget().api;
    email = generateEmail();
    ({ token, userId } = await signIn(email));
  });

  describe('accounts', () => {
    test('a second sign-in gets the same userId and another token', async () => {
      const second = await signIn(email);
      expect(second.userId).toBe(userId);
      expect(second.token).not.toBe(token);
    });

    test('a malformed address is refused', () =>
      expectFailure(api.requestCode('host@'), { kind: 'invalidEmail' }));

    test('a wrong code is refused', async () => {
      const code = await requestCode(email);
      const wrongCode = code === '000000' ? '000001' : '000000';
      await expectFailure(api.signIn(email, wrongCode), { kind: 'codeRejected' });
    });

    test('a code works once', async () => {
      const code = await requestCode(email);
      await api.signIn(email, code);
      await expectFailure(api.signIn(email, code), { kind: 'codeRejected' });
    });

    test('too many codes are refused with the delay', async () => {
      await requestCode(email);
      await expectFailure(api.requestCode(email), {
        kind: 'rateLimited',
        retryAfterSeconds: expect.closeTo(3600, -2),
      });
    });

    test('sign-out revokes only its own token', async () => {
      const other = await signIn(email);
      await api.signOut(token);
      await expectFailure(api.pull(token, {}), { kind: 'unauthorized' });
      await expect(api.pull(other.token, {})).resolves.toMatchObject({ records: [] });
    });

    test('deleting the account revokes its tokens and starts the next sign-in empty', async () => {
      await api.push(token, buildEntries(1));
      await api.deleteAccountData(token);

      await expectFailure(api.push(token, buildEntries(1)), { kind: 'unauthorized' });
      const next = await signIn(email);
      expect(next.userId).not.toBe(userId);
      expect((await pullAll(next.token)).records).toEqual([]);
    });
  });

  describe('records', () => {
    test('records of every type return unchanged, unknown fields included', () =>
      fc.assert(
        fc.asyncProperty(userRecordsArbitrary, async (records) => {
          const session = await signIn(generateEmail());
          const pushed = await api.push(session.token, records);
          for (const returned of [pushed.records, (await pullAll(session.token)).records]) {
            expect(returned).toHaveLength(records.length);
            expect(returned).toEqual(expect.arrayContaining(records));
          }
        }),
        { seed: 1, numRuns: 25 },
      ));

    test.each([
      ['a later version replaces the stored one', LATER, 'Second'],
      ['an equal timestamp keeps the stored one', '2026-01-01T12:00:00.000+02:00', 'First'],
      ['an earlier version gets the stored one back', '2026-01-01T09:00:00.000Z', 'First'],
    ])('%s', async (_, updatedAt, expectedName) => {
      const list = buildRecipeList({ name: 'First', updatedAt: EARLIER });
      await api.push(token, [list]);
      const { records } = await api.push(token, [{ ...list, name: 'Second', updatedAt }]);
      expect(records).toMatchObject([{ name: expectedName }]);
    });

    test('since selects by the time of arrival, not by updatedAt', async () => {
      await api.push(token, [buildRecipeList({ updatedAt: LATER })]);
      const { nextSince } = await pullAll(token);
      const offlineEdit = buildRecipeList({ updatedAt: EARLIER });
      await api.push(token, [offlineEdit]);
      expect((await pullAll(token, nextSince)).records).toEqual([offlineEdit]);
    });

    test('a repeated push changes nothing', async () => {
      const entries = buildEntries(2);
      await api.push(token, entries);
      const { nextSince } = await pullAll(token);
      await api.push(token, entries);
      expect((await pullAll(token, nextSince)).records).toEqual([]);
    });

    test('a pull comes in pages of 1,000 records', async () => {
      for (const count of [500, 500, 1]) await api.push(token, buildEntries(count));
      const { pages } = await pullAll(token);
      expect(pages.map((page) => page.records.length)).toEqual([1000, 1]);
    });

    test('a reader that polls during 8 concurrent writers misses nothing', async () => {
      const entriesByWriter = Array.from({ length: 8 }, () => buildEntries(10));
      let isWriting = true;
      const writers = Promise.all(
        entriesByWriter.map(async (entries) => {
          for (const entry of entries) await api.push(token, [entry]);
        }),
      ).finally(() => (isWriting = false));

      const pulled: unknown[] = [];
      let since: string | undefined;
      for (let isLastPull = false; !isLastPull;) {
        isLastPull = !isWriting;
        const { records, nextSince } = await pullAll(token, since);
        pulled.push(...records);
        since = nextSince;
      }
      await writers;
      expect(pulled).toEqual(expect.arrayContaining(entriesByWriter.flat()));
    });

    test('a name of 60 emoji is accepted', async () => {
      const list = buildRecipeList({ name: '🍋'.repeat(60), updatedAt: EARLIER });
      expect((await api.push(token, [list])).records).toEqual([list]);
    });

    test.each<[string, UserRecord]>([
      ['a name of 61 letters', buildRecipeList({ name: 'a'.repeat(61), updatedAt: EARLIER })],
      ['a NUL', buildJournalEntry({ text: 'a\0', updatedAt: EARLIER })],
      ['a lone surrogate', buildJournalEntry({ text: '\ud83c', updatedAt: EARLIER })],
      [
        'an updatedAt two days ahead',
        buildJournalEntry({ updatedAt: new Date(Date.now() + 2 * DAY_MS).toISOString() }),
      ],
    ])('a record with %s is named by index, and the push stores nothing', async (_, record) => {
      await expectFailure(api.push(token, [...buildEntries(1), record]), {
        kind: 'recordsRejected',
        indexes: [1],
      });
      expect((await pullAll(token)).records).toEqual([]);
    });

    test('a push of 501 records names the limit', () =>
      expectFailure(api.push(token, buildEntries(501)), {
        kind: 'limit',
        message: expect.stringContaining('500'),
      }));

    test("another user does not see the account's records", async () => {
      await api.push(token, buildEntries(1));
      const other = await signIn(generateEmail());
      expect((await pullAll(other.token)).records).toEqual([]);
    });
  });

  describe('photos', () => {
    test('an upload is repeatable and downloads byte for byte', async () => {
      const [photoId, bytes] = [generateUuid(), await buildJpeg()];
      await api.uploadPhoto(token, photoId, new Blob([bytes]));
      await api.uploadPhoto(token, photoId, new Blob([bytes]));
      expect(await api.downloadPhoto(token, photoId)).toEqual(bytes);
    });

    test("another user's photo is absent", async () => {
      const photoId = generateUuid();
      await api.uploadPhoto(token, photoId, new Blob([await buildJpeg()]));
      const other = await signIn(generateEmail());
      expect(await api.downloadPhoto(other.token, photoId)).toBeNull();
    });

    test('a photo over 5 MB hits a limit', async () => {
      const file = new Blob([await buildJpeg(), new Uint8Array(5 * 1024 * 1024)]);
      await expectFailure(api.uploadPhoto(token, generateUuid(), file), { kind: 'limit' });
    });
  });
}
