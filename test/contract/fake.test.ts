import { systemClock } from '../../src/services/clock';
import { createFakeSyncApi } from '../fakes/fakeSyncApi';
import { createFakeSyncServer } from '../fakes/fakeSyncServer';
import { CODES_PER_EMAIL, describeSyncApiContract } from './syncApiContract';

const server = createFakeSyncServer(systemClock);
server.maxCodesPerHour = CODES_PER_EMAIL;

describeSyncApiContract(() => ({ api: createFakeSyncApi(server), readCode: server.getCode }));
