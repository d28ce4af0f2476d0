import { getRecordId, isTombstone, type UserRecord } from '../../src/domain/records';
import { SECOND_MS } from '../fakes/fakeClock';
import { runSchedule } from './runSchedule';

const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULE_COUNT ?? 300);
const SCHEDULES_PER_TEST = 100;
const firstSeeds = Array.from(
  { length: Math.ceil(SCHEDULE_COUNT / SCHEDULES_PER_TEST) },
  (_, index) => index * SCHEDULES_PER_TEST,
);

/** Tombstones are left out, because each side purges them on its own schedule. */
function indexLiveRecords(records: UserRecord[]) {
  const liveRecords = records.filter((record) => !isTombstone(record));
  return Object.fromEntries(liveRecords.map((record) => [getRecordId(record), record]));
}

test.each(firstSeeds)(
  'three devices converge and lose nothing, from seed %i',
  async (firstSeed) => {
    const endSeed = Math.min(firstSeed + SCHEDULES_PER_TEST, SCHEDULE_COUNT);
    for (let seed = firstSeed; seed < endSeed; seed++) {
      const result = await runSchedule(seed);

      const expectedDevice = {
        records: indexLiveRecords(result.serverRecords),
        status: 'idle',
        pendingCount: 0,
      };
      // The seed is part of the compared value, so that a failure's diff shows it.
      expect({
        seed,
        hasEdits: result.confirmedEditCount > 0,
        lostEdits: result.lostEdits,
        hasFutureTimestamp: result.maxServerLeadMs > SECOND_MS,
        devices: result.devices.map(({ records, snapshot: { status, pendingCount } }) => ({
          records: indexLiveRecords(records),
          status,
          pendingCount,
        })),
      }).toEqual({
        seed,
        hasEdits: true,
        lostEdits: [],
        hasFutureTimestamp: false,
        devices: result.devices.map(() => expectedDevice),
      });
    }
  },
);
