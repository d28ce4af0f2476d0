import { getRecordId, type UserRecord } from '../domain/records';
import { isUserRecord } from '../domain/recordSchema';
import type { StoredRecord } from '../services/storageFormat';
import type { SessionContext } from './sessionContext';

const RECORDS_PER_VALIDATION_STEP = 100;

/**
 * Applies `merge` to each record of a response and skips those that this release cannot read.
 * Resolves to the ids of the others.
 */
export async function storeServerRecords(
  context: SessionContext,
  values: unknown[],
  merge: (local: StoredRecord | undefined, serverRecord: UserRecord) => StoredRecord | undefined,
): Promise<string[]> {
  const storedIds: string[] = [];
  for (let start = 0; start < values.length; start += RECORDS_PER_VALIDATION_STEP) {
    if (start > 0) await context.clock.yieldToEventLoop();
    const records = values.slice(start, start + RECORDS_PER_VALIDATION_STEP).filter(isUserRecord);
    const recordsById = new Map(records.map((record) => [getRecordId(record), record]));
    await context.updateRecords([...recordsById.keys()], (local, id) => {
      const serverRecord = recordsById.get(id);
      return serverRecord ? merge(local, serverRecord) : local;
    });
    storedIds.push(...recordsById.keys());
  }
  return storedIds;
}
