import { z } from 'zod/v3';

import { getRecordId, type UserRecord } from '../domain/records';
import { hasRecordShape } from './recordShape';

export const STORAGE_FORMAT_VERSION = 1;

export const RECORD_KEY_PREFIX = 'jorum/record/';
export const SYNC_STATE_KEY = 'jorum/syncState';
export const QUARANTINE_KEY_PREFIX = 'jorum/quarantine/';

/** A record and its sync metadata, stored under one key so that one write changes both. */
export interface StoredRecord {
  record: UserRecord;
  /** The server has not confirmed this version. */
  isPending: boolean;
  /** The server refused this version, so pushes skip it until it is edited. */
  isRejected?: boolean;
  /** The server has not confirmed the file that the record's `photoId` names. */
  isPhotoPending?: boolean;
  /** The latest `updatedAt` that was sent to or received from the server. */
  lastSyncedUpdatedAt?: string;
}

const syncStateSchema = z.object({
  userId: z.string(),
  lastEmail: z.string(),
  /** The server's opaque cursor; null until a pull has completed. */
  since: z.nullable(z.string()),
  lastSyncAt: z.nullable(z.string()),
  /** Server time minus device time. */
  clockOffsetMs: z.number(),
});

export type SyncState = z.infer<typeof syncStateSchema>;

export type UnreadableReason = 'corrupt' | 'newerFormat';

export function serializeValue(value: StoredRecord | SyncState): string {
  return JSON.stringify({ version: STORAGE_FORMAT_VERSION, ...value });
}

function parseVersionedValue(text: string): Record<string, unknown> | UnreadableReason {
  try {
    const value = JSON.parse(text) as Record<string, unknown>;
    if (value.version === STORAGE_FORMAT_VERSION) return value;
    return Number(value.version) > STORAGE_FORMAT_VERSION ? 'newerFormat' : 'corrupt';
  } catch {
    return 'corrupt';
  }
}

export function parseStoredRecord(recordId: string, text: string): StoredRecord | UnreadableReason {
  const value = parseVersionedValue(text);
  if (typeof value === 'string') return value;
  const { record, isPending, isRejected, isPhotoPending, lastSyncedUpdatedAt } = value;
  if (!hasRecordShape(record) || getRecordId(record) !== recordId) return 'corrupt';
  return {
    record,
    // A damaged flag reads as pending: a repeated push is harmless, a skipped one loses an edit.
    isPending: isPending !== false,
    isRejected: isRejected === true,
    isPhotoPending: isPhotoPending === true,
    lastSyncedUpdatedAt: typeof lastSyncedUpdatedAt === 'string' ? lastSyncedUpdatedAt : undefined,
  };
}

export function parseSyncState(text: string): SyncState | UnreadableReason {
  const value = parseVersionedValue(text);
  if (typeof value === 'string') return value;
  return syncStateSchema.safeParse(value).data ?? 'corrupt';
}
