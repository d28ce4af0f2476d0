import type { Clock } from '../services/clock';
import type { Connectivity } from '../services/connectivity';
import type { PhotoFiles } from '../services/photoFiles';
import type { RecordRepository } from '../services/recordRepository';
import type { TokenStore } from '../services/tokenStore';
import type { SyncApi } from './syncApi';

export interface SyncEngineDependencies {
  recordRepository: RecordRepository;
  syncApi: SyncApi;
  clock: Clock;
  tokenStore: TokenStore;
  connectivity: Connectivity;
  photoFiles: PhotoFiles;
  /** Returns a random lowercase UUID. */
  generateUuid: () => string;
}

export type SyncStatus = 'off' | 'idle' | 'syncing' | 'error';

/** The engine retries after `unreachable` and `storage`, but not after the other two. */
export type SyncError =
  | { kind: 'unreachable' }
  | { kind: 'storage' }
  | { kind: 'unauthorized' }
  | { kind: 'limit'; message: string };

export interface SyncSnapshot {
  status: SyncStatus;
  /** The signed-in address. It stays set after a 401, when `error.kind` is `unauthorized`. */
  email: string | null;
  /** The address of the latest sign-in, kept after a sign-out that keeps the data. */
  lastEmail: string | null;
  lastSyncAt: string | null;
  /** Records, rejected ones included, plus photos that the server does not have yet. */
  pendingCount: number;
  /** Records that the server refused. They are pushed again after their next edit. */
  rejectedCount: number;
  /** Set exactly when `status` is `error`. */
  error: SyncError | null;
}

export type RequestCodeOutcome =
  | { kind: 'sent' }
  | { kind: 'invalidEmail' }
  | { kind: 'rateLimited'; retryAfterSeconds: number }
  | { kind: 'mailFailed' }
  | { kind: 'unreachable' };

export type SignInOutcome = { kind: 'signedIn' } | { kind: 'storage' };

export type VerifyCodeOutcome =
  | SignInOutcome
  /** The local data came from `previousEmail`. Call `resolveLocalData` with the user's answer. */
  | { kind: 'localDataConflict'; previousEmail: string }
  | { kind: 'codeRejected' }
  | { kind: 'rateLimited'; retryAfterSeconds: number }
  | { kind: 'unreachable' };

export type DeleteSyncedDataOutcome =
  | { kind: 'deleted' }
  /** Nothing was deleted: `photoCount` photos exist only on the server and failed to download. */
  | { kind: 'photosWouldBeLost'; photoCount: number }
  | { kind: 'failed'; error: SyncError };

export type LoadPhotoOutcome = { kind: 'available'; uri: string } | { kind: 'notAvailableYet' };

export interface SyncEngine {
  /**
   * Call after `recordRepository.load()`. Restores the session, removes expired tombstones and
   * unused photo files, and starts a sync without waiting for it. Never rejects.
   */
  start(): Promise<void>;
  /** Cancels timers and subscriptions, and discards the responses of requests in flight. */
  stop(): void;
  /** Returns the same object until one of its fields changes. */
  getSnapshot(): SyncSnapshot;
  subscribe(listener: () => void): () => void;
  /** Calls `listener` once for each failed sync. */
  subscribeToFailures(listener: (error: SyncError) => void): () => void;
  /** Resolves when records and photos have synced or failed. Never rejects. */
  syncNow(): Promise<void>;

  requestCode(email: string): Promise<RequestCodeOutcome>;
  /** A successful sign-in starts a sync without waiting for it. */
  verifyCode(email: string, code: string): Promise<VerifyCodeOutcome>;
  /** Completes a sign-in that `verifyCode` answered with `localDataConflict`. */
  resolveLocalData(choice: 'merge' | 'clear'): Promise<SignInOutcome>;
  /** Abandons such a sign-in, and changes nothing on the device. */
  cancelSignIn(): void;
  /** Works offline. Rejects when the device's storage fails. */
  signOut(localData: 'keep' | 'clear'): Promise<void>;
  /** Deletes the account on the server, signs out and keeps the local data. */
  deleteSyncedData(options?: { acceptPhotoLoss: boolean }): Promise<DeleteSyncedDataOutcome>;

  /** Copies the prepared JPEG and resolves to the `photoId` to store on a journal entry. */
  addPhoto(sourceUri: string): Promise<string>;
  /** Downloads the photo when this device lacks it. Never rejects. */
  loadPhoto(photoId: string): Promise<LoadPhotoOutcome>;
}
