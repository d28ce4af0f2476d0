import * as fc from 'fast-check';
import { userRecordsArbitrary } from '../../test/builders/recordArbitraries';
import { createFakeClock } from '../../test/fakes/fakeClock';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { parseBackup, serializeBackup } from '../domain/backup';
import { createRecordRepository } from './recordRepository';

it('restores identical records after export, clear and import', async () => {
  await fc.assert(
    fc.asyncProperty(userRecordsArbitrary, async (records) => {
      const repository = createRecordRepository({
        storage: createFakeStorage(),
        clock: createFakeClock(),
      });
      await repository.load();
      await repository.importRecords(records);

      const backup = parseBackup(serializeBackup(repository.getRecords(), new Date(0)));
      await repository.clear();
      await repository.importRecords(backup.isValid ? backup.records : []);

      expect(backup.isValid).toBe(true);
      expect(repository.getRecords()).toEqual(records);
    }),
    { seed: 1 },
  );
});
