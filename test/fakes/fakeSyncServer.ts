import {
  getRecordId,
  isStrictlyLater,
  isTombstone,
  type UserRecord,
} from '../../src/domain/records';
import { isUserRecord } from '../../src/domain/recordSchema';
import type { Clock } from '../../src/services/clock';
import {
  SyncApiError,
  type PullQuery,
  type PullResponse,
  type SyncApi,
} from '../../src/sync/syncApi';
import { generateUuid } from '../builders/records';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './fakeClock';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const TOMBSTONE_RETENTION_MS = 90 * DAY_MS;
const MAX_RECORDS_PER_PUSH = 500;

interface Row {
  record: UserRecord;
  /** Stands for the server's `changed_at`: strictly increasing per user. */
  sequence: number;
  changedTime: number;
}

interface User {
  userId: string;
  email: string;
  rowsById: Map<string, Row>;
  photosById: Map<string, Uint8Array<ArrayBuffer>>;
  lastSequence: number;
  lastPurgedSequence: number;
}

/** The server's rules in memory. Devices reach it through `createFakeSyncApi`. */
export interface FakeSyncServer extends SyncApi {
  pageSize: number;
  maxCodesPerHour: number;
  maxPhotoBytes: number;
  /** Selects valid records that a push is refused for all the same. */
  shouldRejectRecord: (record: UserRecord) => boolean;
  /** The code that was last mailed to `email`. */
  getCode(email: string): string;
  getRecords(email: string): UserRecord[];
  getPhotoIds(email: string): string[];
  /** Stores `record` without validation, as a sibling app's newer server would. */
  putRecord(email: string, record: object): void;
  revokeSessions(): void;
  /** Removes the expired tombstones and returns them. */
  purgeTombstones(): UserRecord[];
}

function copyJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

export function createFakeSyncServer(clock: Pick<Clock, 'now'>): FakeSyncServer {
  const usersByEmail = new Map<string, User>();
  const usersByToken = new Map<string, User>();
  const codesByEmail = new Map<string, { code: string; sentTime: number; isUsed: boolean }[]>();

  function getOrCreateUser(email: string): User {
    const user = usersByEmail.get(email) ?? {
      userId: generateUuid(),
      email,
      rowsById: new Map(),
      photosById: new Map(),
      lastSequence: 0,
      lastPurgedSequence: 0,
    };
    usersByEmail.set(email, user);
    return user;
  }

  function authenticate(token: string): User {
    const user = usersByToken.get(token);
    if (!user || usersByEmail.get(user.email) !== user) {
      throw new SyncApiError({ kind: 'unauthorized' });
    }
    return user;
  }

  function storeRecord(user: User, record: UserRecord): void {
    user.lastSequence += 1;
    // Deleting first keeps the map in sequence order.
    user.rowsById.delete(getRecordId(record));
    user.rowsById.set(getRecordId(record), {
      record: copyJson(record),
      sequence: user.lastSequence,
      changedTime: clock.now(),
    });
  }

  function isAcceptable(record: UserRecord): boolean {
    return (
      isUserRecord(record) &&
      Date.parse(record.updatedAt) <= clock.now() + DAY_MS &&
      !server.shouldRejectRecord(record)
    );
  }

  function readPage(user: User, { since, pageToken }: PullQuery): PullResponse {
    if (since !== undefined && Number(since) < user.lastPurgedSequence) {
      throw new SyncApiError({ kind: 'cursorExpired' });
    }
    const [afterSequence, nextSince]: [number, number] = pageToken
      ? JSON.parse(pageToken)
      : [Number(since ?? 0), user.lastSequence];
    const rows = [...user.rowsById.values()].filter((row) => row.sequence > afterSequence);
    const page = rows.slice(0, server.pageSize);
    return {
      records: copyJson(page.map((row) => row.record)),
      nextPageToken:
        rows.length > page.length ? JSON.stringify([page.at(-1)?.sequence, nextSince]) : null,
      nextSince: String(nextSince),
      serverTime: new Date(clock.now()).toISOString(),
    };
  }

  function purgeUser(user: User): UserRecord[] {
    const expiredRows = [...user.rowsById.values()].filter(
      (row) => isTombstone(row.record) && row.changedTime < clock.now() - TOMBSTONE_RETENTION_MS,
    );
    for (const row of expiredRows) {
      user.rowsById.delete(getRecordId(row.record));
      user.lastPurgedSequence = Math.max(user.lastPurgedSequence, row.sequence);
    }
    return expiredRows.map((row) => row.record);
  }

  const server: FakeSyncServer = {
    pageSize: 1000,
    maxCodesPerHour: Infinity,
    maxPhotoBytes: 5 * 1024 * 1024,
    shouldRejectRecord: () => false,
    getCode: (email) => codesByEmail.get(email.trim().toLowerCase())?.at(-1)?.code ?? '',
    getRecords: (email) =>
      [...(usersByEmail.get(email)?.rowsById.values() ?? [])].map((row) => row.record),
    getPhotoIds: (email) => [...(usersByEmail.get(email)?.photosById.keys() ?? [])],
    putRecord: (email, record) => storeRecord(getOrCreateUser(email), record as UserRecord),
    revokeSessions: () => usersByToken.clear(),
    purgeTombstones: () => [...usersByEmail.values()].flatMap(purgeUser),

    async requestCode(email) {
      if (!/^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email)) {
        throw new SyncApiError({ kind: 'invalidEmail' });
      }
      const sentCodes = codesByEmail.get(email) ?? [];
      const oldestCountedTime = sentCodes.at(-server.maxCodesPerHour)?.sentTime ?? -Infinity;
      const retryAfterSeconds = Math.ceil((oldestCountedTime + HOUR_MS - clock.now()) / SECOND_MS);
      if (retryAfterSeconds > 0) throw new SyncApiError({ kind: 'rateLimited', retryAfterSeconds });
      const code = String(100_001 + sentCodes.length);
      codesByEmail.set(email, [...sentCodes, { code, sentTime: clock.now(), isUsed: false }]);
    },

    async signIn(email, code) {
      const sent = codesByEmail.get(email)?.at(-1);
      if (sent?.code !== code || sent.isUsed || clock.now() > sent.sentTime + CODE_LIFETIME_MS) {
        throw new SyncApiError({ kind: 'codeRejected' });
      }
      sent.isUsed = true;
      const user = getOrCreateUser(email);
      const token = `token-${generateUuid()}`;
      usersByToken.set(token, user);
      return { token, userId: user.userId };
    },

    async signOut(token) {
      authenticate(token);
      usersByToken.delete(token);
    },

    pull: async (token, query) => readPage(authenticate(token), query),

    async push(token, records) {
      const user = authenticate(token);
      if (records.length > MAX_RECORDS_PER_PUSH) {
        throw new SyncApiError({ kind: 'limit', message: 'A push holds at most 500 records' });
      }
      const indexes = records.flatMap((record, index) => (isAcceptable(record) ? [] : [index]));
      if (indexes.length > 0) throw new SyncApiError({ kind: 'recordsRejected', indexes });
      for (const record of records) {
        const stored = user.rowsById.get(getRecordId(record));
        if (!stored || isStrictlyLater(record, stored.record)) storeRecord(user, record);
      }
      const ids = [...new Set(records.map(getRecordId))];
      return {
        records: copyJson(ids.map((id) => user.rowsById.get(id)?.record)),
        serverTime: new Date(clock.now()).toISOString(),
      };
    },

    async uploadPhoto(token, photoId, file) {
      const user = authenticate(token);
      if (file.size > server.maxPhotoBytes) {
        throw new SyncApiError({ kind: 'limit', message: 'The photo is too large' });
      }
      user.photosById.set(photoId, new Uint8Array(await file.arrayBuffer()));
    },

    downloadPhoto: async (token, photoId) => authenticate(token).photosById.get(photoId) ?? null,

    deleteAccountData: async (token) => void usersByEmail.delete(authenticate(token).email),
  };
  return server;
}
