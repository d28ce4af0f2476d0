import { mergePulledRecord } from './recordTransitions';
import { storeServerRecords } from './serverRecords';
import type { SessionContext } from './sessionContext';
import { getApiFailure } from './syncApi';

/** A full pull lists everything on the server, so what it lacks was deleted and purged there. */
function removeRecordsAbsentFromServer(
  context: SessionContext,
  pulledIds: Set<string>,
): Promise<void> {
  const localIds = [...context.recordRepository.storedRecordsById.keys()];
  return context.updateRecords(
    localIds.filter((id) => !pulledIds.has(id)),
    (local) => (local?.isPending ? local : undefined),
  );
}

async function pullPages(context: SessionContext, since: string | undefined): Promise<number> {
  const pulledIds = new Set<string>();
  let pageToken: string | undefined;
  for (;;) {
    context.assertOpen();
    const page = await context.syncApi.pull(context.token, { since, pageToken });
    const serverTime = Date.parse(page.serverTime);
    const clockOffsetMs = serverTime - context.clock.now();
    const pageIds = await storeServerRecords(context, page.records, mergePulledRecord);
    pageIds.forEach((id) => pulledIds.add(id));

    if (page.nextPageToken === null) {
      if (since === undefined) await removeRecordsAbsentFromServer(context, pulledIds);
      // Saved last, so that a crash at any earlier point repeats the whole pull.
      await context.patchSyncState({ since: page.nextSince, clockOffsetMs });
      return serverTime;
    }
    pageToken = page.nextPageToken;
  }
}

/** Merges the changes after `since`, or all records without it. Resolves to the server's time. */
export async function pullRecords(
  context: SessionContext,
  since: string | undefined,
): Promise<number> {
  try {
    return await pullPages(context, since);
  } catch (error) {
    if (getApiFailure(error)?.kind !== 'cursorExpired') throw error;
    return pullPages(context, undefined);
  }
}
