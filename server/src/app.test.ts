import {
  buildClientOp,
  expectError,
  runConcurrently,
  setUpDatabase,
  setUpServer,
  TestClient,
  waitUntil,
  type TestDatabase,
  type TestServer,
} from './testing/harness';

let database: TestDatabase;
let server: TestServer;
let client: TestClient;

beforeAll(async () => {
  database = await setUpDatabase();
  server = await setUpServer({ databaseUrl: database.url });
});

beforeEach(async () => {
  server.logLines.length = 0;
  client = await server.createAccount();
});

function failNextPush(error: Error) {
  jest.spyOn(server.dependencies.repositories.sync, 'saveChanges').mockRejectedValueOnce(error);
  return client.sendRequest('POST', '/sync/push', { ops: [] });
}

async function readPushLogEntry() {
  const findLine = () => server.logLines.find((line) => line.includes('/sync/push'));
  await waitUntil(() => findLine() !== undefined);
  return JSON.parse(findLine() ?? '');
}

describe('errors', () => {
  it.each([
    ['POST', '/auth/session', '{"email":', 'not a valid JSON object'],
    ['POST', '/auth/session', '[]', 'expected object'],
    ['POST', '/sync/push', '{}', 'ops'],
    ['POST', '/sync/push', '{"ops":[],"since":-1}', 'since'],
    ['GET', '/sync/pull?since=1.5', undefined, 'since'],
    ['GET', '/sync/pull?since=', undefined, 'since'],
    ['GET', '/sync/pull?since=99999999999999999999', undefined, 'since'],
    ['GET', '/media/%E0%A4%A', undefined, 'decode'],
  ])('names the cause for %s %s %s', async (method, path, body, cause) => {
    expectError(await client.sendRequest(method, path, body), 'invalidRequest', cause);
  });

  it('names the media type that a body needs', async () => {
    client.headers = { 'Content-Type': 'text/plain' };
    expectError(await client.signIn(), 'invalidRequest', 'application/json');
  });

  it.each([
    ['/auth/session', 8 * 1024],
    ['/sync/push', 8 * 1024 * 1024],
  ])('limits a body for %s to %d bytes', async (path, maxBytes) => {
    const response = await client.sendRequest('POST', path, ' '.repeat(maxBytes + 1));
    expectError(response, 'payloadTooLarge', String(maxBytes));
  });

  it('responds to an unknown route in JSON', async () => {
    expectError(await client.sendRequest('GET', '/dev/mailbox'), 'notFound', 'GET /dev/mailbox');
  });

  it('does not send the cause of an internal error', async () => {
    const response = await failNextPush(new Error('column does not exist'));
    expect(response.body).toEqual({ code: 'internalError', message: 'Internal error' });
  });

  it('says that password reset is unavailable without a mailer', async () => {
    const response = await client.sendRequest('POST', '/auth/reset-code', { email: client.email });
    expectError(response, 'resetUnavailable');
  });
});

describe('logs', () => {
  it('hold a line of JSON per request', async () => {
    await client.pushOps([]);
    expect(await readPushLogEntry()).toMatchObject({
      req: { method: 'POST', path: '/sync/push', ip: '127.0.0.1' },
      res: { statusCode: 200, userId: client.session.userId },
    });
  });

  it('hold no credential or record content', async () => {
    await client.sendRequest('POST', '/auth/session', `{"password":${client.password}}`);
    await client.pushOps([buildClientOp({ name: 'Confidential Srl' })]);
    await readPushLogEntry();
    for (const secret of [client.email, client.password, client.session.token, 'Confidential']) {
      expect(server.logLines.join()).not.toContain(secret);
    }
  });

  it("hold an internal error's cause, without the row that it quotes", async () => {
    await failNextPush(
      Object.assign(new Error('null value'), { code: '23502', detail: 'Row (…)' }),
    );
    expect((await readPushLogEntry()).err.cause).toEqual({
      name: 'Error',
      code: '23502',
      message: 'null value',
      stack: expect.any(String),
    });
  });
});

it('stores neither the password nor the token', async () => {
  const rows = await database.query('SELECT * FROM users JOIN sessions ON user_id = id');
  const storedText = JSON.stringify(rows);
  expect(storedText).toContain(client.email);
  expect(storedText).not.toContain(client.password);
  expect(storedText).not.toContain(client.session.token);
});

it('ignores X-Forwarded-For from an address that is not a trusted proxy', async () => {
  const { url } = await setUpServer({ trustedProxies: ['192.0.2.1'] });
  const signInFromAddress = (index: number) =>
    new TestClient(url)
      .cloneWith({ headers: { 'X-Forwarded-For': `203.0.113.${index}` } })
      .signIn();
  await runConcurrently(100, signInFromAddress);
  expectError(await signInFromAddress(200), 'tooManyAttempts');
});
