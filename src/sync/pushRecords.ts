import { getRecordId, type UserRecord } from '../domain/records';
import type { StoredRecord } from '../services/storageFormat';
import { clampForPush, takeServerRecord } from './recordTransitions';
import { storeServerRecords } from './serverRecords';
import type { SessionContext } from './sessionContext';
import { getApiFailure } from './syncApi';

export const MAX_RECORDS_PER_PUSH = 500;
/** Far below the server's limit, so that a push fits the request timeout on a slow uplink. */
export const MAX_PUSH_BYTES = 256 * 1024;
export const MAX_RECORD_BYTES = 64 * 1024;

type RecordsById = Map<string, UserRecord>;

function countBytes(record: UserRecord): number {
  return new TextEncoder().encode(JSON.stringify(record)).length;
}

/** Every edit advances `updatedAt`, so an equal one means no edit while the push was in flight. */
function isSentVersion(
  local: StoredRecord | undefined,
  sentRecords: RecordsById,
): local is StoredRecord {
  return (
    !!local && local.record.updatedAt === sentRecords.get(getRecordId(local.record))?.updatedAt
  );
}

/** Stores the clamped versions and resolves to them, less those that are too large to send. */
async function prepareRecords(
  context: SessionContext,
  recordIds: string[],
  serverTime: number,
): Promise<{ record: UserRecord; byteCount: number }[]> {
  const prepared: { record: UserRecord; byteCount: number }[] = [];
  await context.updateRecords(recordIds, (local) => {
    if (!local?.isPending) return local;
    const clamped = clampForPush(local, serverTime);
    const byteCount = countBytes(clamped.record);
    // A large enough record would draw a 413, which names no record and blocks all the others.
    if (byteCount > MAX_RECORD_BYTES) return { ...local, isRejected: true };
    prepared.push({ record: clamped.record, byteCount });
    return clamped;
  });
  return prepared;
}

function splitByBytes(prepared: { record: UserRecord; byteCount: number }[]): UserRecord[][] {
  const batches: UserRecord[][] = [];
  let batchBytes = Infinity;
  for (const { record, byteCount } of prepared) {
    if (batchBytes + byteCount > MAX_PUSH_BYTES) {
      batches.push([]);
      batchBytes = 0;
    }
    batches.at(-1)?.push(record);
    batchBytes += byteCount;
  }
  return batches;
}

async function pushBatch(context: SessionContext, records: UserRecord[]): Promise<void> {
  const sentRecords: RecordsById = new Map(records.map((record) => [getRecordId(record), record]));
  try {
    context.assertOpen();
    const response = await context.syncApi.push(context.token, records);
    await storeServerRecords(context, response.records, (local, serverRecord) =>
      isSentVersion(local, sentRecords) ? takeServerRecord(local, serverRecord) : local,
    );
  } catch (error) {
    const failure = getApiFailure(error);
    const indexes = new Set(failure?.kind === 'recordsRejected' ? failure.indexes : []);
    const rejectedIds = records.filter((_, index) => indexes.has(index)).map(getRecordId);
    if (rejectedIds.length === 0) throw error;

    await context.updateRecords(rejectedIds, (local) =>
      isSentVersion(local, sentRecords) ? { ...local, isRejected: true } : local,
    );
    const remainingRecords = records.filter((_, index) => !indexes.has(index));
    if (remainingRecords.length > 0) await pushBatch(context, remainingRecords);
  }
}

/** Pushes the records that are pending now. `serverTime` is that of the preceding pull. */
export async function pushRecords(context: SessionContext, serverTime: number): Promise<void> {
  const { recordIds, rejectedRecordIds } = context.recordRepository.pendingIds;
  const ids = [...recordIds].filter((id) => !rejectedRecordIds.has(id));
  for (let start = 0; start < ids.length; start += MAX_RECORDS_PER_PUSH) {
    const batchIds = ids.slice(start, start + MAX_RECORDS_PER_PUSH);
    for (const batch of splitByBytes(await prepareRecords(context, batchIds, serverTime))) {
      await pushBatch(context, batch);
    }
  }
}
