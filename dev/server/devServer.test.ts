import {
  buildClientOp,
  expectError,
  setUpDatabase,
  TestClient,
} from '@mastrino/server/testing/harness';
import { Router } from 'express';
import { DEFAULT_SWITCHES } from './controlProtocol';
import { startDevServer, type DevServer } from './devServer';

const extraRouter = Router().get('/extra', (_request, response) => response.sendStatus(204));

describe.each([
  ['on PostgreSQL', async () => (await setUpDatabase()).url],
  ['in memory', async () => undefined],
])('%s', (_name, getDatabaseUrl) => {
  let server: DevServer;
  let client: TestClient;

  beforeAll(async () => {
    server = await startDevServer({ databaseUrl: await getDatabaseUrl(), routers: [extraRouter] });
  });

  afterAll(() => server.close());

  beforeEach(async () => {
    Object.assign(server.switches, DEFAULT_SWITCHES);
    client = await new TestClient(server.url).createAccount();
  });

  function setSwitches(switches: object) {
    return client.sendRequest('PATCH', '/dev/switches', switches);
  }

  it('the offline switch closes the connection without a response', async () => {
    await setSwitches({ isOffline: true });
    await expect(client.pullPage()).rejects.toThrow('fetch failed');
  });

  it('the refusal switch responds with 503', async () => {
    await setSwitches({ isRefusing: true });
    expectError(await client.signIn(), 'serviceUnavailable');
  });

  it('the delay switch defers a request', async () => {
    await setSwitches({ delayMs: 600_000 });
    const request = client.openRequest('POST', '/sync/push', { Expect: '100-continue' });
    await new Promise((resolve) => request.on('continue', resolve));
    request.end(JSON.stringify({ ops: [buildClientOp()] }));
    await setSwitches({ delayMs: 0 });
    await client.pushOps([]);
    expect(await client.pullRecords()).toEqual([]);
  });

  it('setting one switch keeps the others, also while offline', async () => {
    await setSwitches({ isOffline: true });
    await setSwitches({ delayMs: 5 });
    const { body } = await client.sendRequest('GET', '/dev/switches');
    expect(body).toEqual({ delayMs: 5, isOffline: true, isRefusing: false });
  });

  it('an unknown switch is refused', async () => {
    expectError(await setSwitches({ offline: true }), 'invalidRequest', 'offline');
  });

  it('an extra router responds while offline', async () => {
    await setSwitches({ isOffline: true });
    expect((await client.sendRequest('GET', '/extra')).status).toBe(204);
  });

  it('the mailbox lists the mail that the server sent', async () => {
    await client.sendRequest('POST', '/auth/reset-code', { email: client.email });
    const { body } = await client.sendRequest('GET', '/dev/mailbox');
    expect(body).toMatchObject({ messages: [{ to: client.email }] });
  });

  it("an account's trial start can be set", async () => {
    await client.sendRequest('PUT', `/dev/accounts/${client.email}/trial`, { trialStartedAt: 5 });
    expect((await client.signIn()).body.trialStartedAt).toBe(5);
  });

  it("an account's sessions can be expired", async () => {
    await client.sendRequest('DELETE', `/dev/accounts/${client.session.userId}/sessions`);
    expectError(await client.sendRequest('GET', '/sync/pull'), 'sessionExpired');
  });

  it.each([
    ['http://localhost:8081', true],
    ['http://127.0.0.1:8081', true],
    ['http://localhost.example.com', false],
  ])('CORS allows %s: %s', async (origin, isAllowed) => {
    client.headers = { Origin: origin };
    const { headers } = await client.sendRequest('GET', '/health');
    expect(headers.get('Access-Control-Allow-Origin')).toBe(isAllowed ? origin : null);
  });
});
