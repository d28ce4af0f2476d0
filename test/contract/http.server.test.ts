import { createHttpSyncApi } from '../../src/sync/httpSyncApi';
import { startServer, type TestServer } from '../startServer';
import { CODES_PER_EMAIL, describeSyncApiContract } from './syncApiContract';

let server: TestServer;

beforeAll(async () => {
  server = await startServer({
    environment: { CODES_PER_EMAIL_PER_HOUR: String(CODES_PER_EMAIL) },
  });
});

afterAll(() => server.stop());

describeSyncApiContract(() => ({
  api: createHttpSyncApi({ baseUrl: server.url }),
  readCode: server.readCode,
}));
