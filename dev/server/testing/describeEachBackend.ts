import { setUpServer, TestClient, type TestServer } from '@mastrino/server/testing/harness';
import { FakeMailer } from '../FakeMailer';
import { createInMemoryMediaStorage } from '../inMemory/inMemoryMediaStorage';
import { createInMemoryRepositories } from '../inMemory/inMemoryRepositories';

/** Hooks fill `server` and `client`, so read their fields only inside a test or hook. */
interface ContractContext {
  server: TestServer;
  /** Signed in to a new account before each test. */
  client: TestClient;
  mailer: FakeMailer;
}

/** Declares the tests once per set of repositories, so that the stand-ins cannot drift. */
export function describeEachBackend(declareTests: (context: ContractContext) => void): void {
  describe.each([
    ['on PostgreSQL and disk', {}],
    [
      'in memory',
      { repositories: createInMemoryRepositories(), mediaStorage: createInMemoryMediaStorage() },
    ],
  ])('%s', (_name, options) => {
    const server = {} as TestServer;
    const client = new TestClient('');
    const mailer = new FakeMailer();

    beforeAll(async () => {
      Object.assign(server, await setUpServer({ ...options, mailer }));
    });

    beforeEach(async () => {
      Object.assign(client, await server.createAccount());
    });

    afterEach(() => jest.restoreAllMocks());

    declareTests({ server, client, mailer });
  });
}
