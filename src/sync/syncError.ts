import { getApiFailure } from './syncApi';
import type { SyncError } from './syncEngineTypes';

/** The API rejects only with `SyncApiError`, so any other error came from the device's storage. */
export function toSyncError(error: unknown): SyncError {
  const failure = getApiFailure(error);
  if (!failure) return { kind: 'storage' };
  if (failure.kind === 'unauthorized' || failure.kind === 'limit') return failure;
  return { kind: 'unreachable' };
}
