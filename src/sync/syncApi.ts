import type { UserRecord } from '../domain/records';

export interface Credentials {
  token: string;
  userId: string;
}

export interface PullQuery {
  since?: string;
  pageToken?: string;
}

export interface PushResponse {
  /** Unvalidated, since a newer server may hold records of types that this release lacks. */
  records: unknown[];
  serverTime: string;
}

export interface PullResponse extends PushResponse {
  nextPageToken: string | null;
  nextSince: string;
}

export type SyncApiFailure =
  /** A timeout, a network error, a 5xx or a body that violates the contract. */
  | { kind: 'unreachable' }
  | { kind: 'unauthorized' }
  | { kind: 'rateLimited'; retryAfterSeconds: number }
  | { kind: 'invalidEmail' }
  | { kind: 'mailFailed' }
  | { kind: 'codeRejected' }
  /** `since` is older than the newest purged tombstone. */
  | { kind: 'cursorExpired' }
  /** The push stored nothing, because of the records at `indexes`. */
  | { kind: 'recordsRejected'; indexes: number[] }
  | { kind: 'limit'; message: string };

export class SyncApiError extends Error {
  readonly failure: SyncApiFailure;

  constructor(failure: SyncApiFailure, options?: ErrorOptions) {
    super(`Sync API call failed: ${JSON.stringify(failure)}`, options);
    this.name = 'SyncApiError';
    this.failure = failure;
  }
}

export function getApiFailure(error: unknown): SyncApiFailure | undefined {
  return error instanceof SyncApiError ? error.failure : undefined;
}

/** The server's calls. Each rejects only with `SyncApiError`. */
export interface SyncApi {
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<Credentials>;
  signOut(token: string): Promise<void>;
  pull(token: string, query: PullQuery): Promise<PullResponse>;
  /** Resolves to the stored version of each record, whether or not the pushed one won. */
  push(token: string, records: UserRecord[]): Promise<PushResponse>;
  uploadPhoto(token: string, photoId: string, file: Blob): Promise<void>;
  /** Resolves to null when the server does not have the photo. */
  downloadPhoto(token: string, photoId: string): Promise<Uint8Array<ArrayBuffer> | null>;
  deleteAccountData(token: string): Promise<void>;
}
