import { DAY_MS, expectError, type TestClient } from '@mastrino/server/testing/harness';
import { describeEachBackend } from '../testing/describeEachBackend';

const PROTECTED_ROUTES = [
  ['DELETE', '/auth/session'],
  ['DELETE', '/auth/account'],
  ['POST', '/sync/push'],
  ['GET', '/sync/pull'],
  ['PUT', '/media/attachment-1'],
  ['GET', '/media/key-1'],
];

function requestPull(client: TestClient) {
  return client.sendRequest('GET', '/sync/pull');
}

describeEachBackend(({ server, client }) => {
  it.each(PROTECTED_ROUTES)('%s %s needs a token', async (method, path) => {
    client.session.token = '';
    expectError(await client.sendRequest(method, path), 'sessionExpired');
  });

  it("signing out revokes only that device's token", async () => {
    const otherDevice = client.cloneWith({ session: (await client.signIn()).body });
    await client.sendRequest('DELETE', '/auth/session');
    expectError(await requestPull(client), 'sessionExpired');
    expect((await requestPull(otherDevice)).status).toBe(200);
  });

  it('a token expires after 90 days without use', async () => {
    server.clock.now += 90 * DAY_MS;
    expectError(await requestPull(client), 'sessionExpired');
  });

  it('using a token extends it', async () => {
    server.clock.now += 89 * DAY_MS;
    await client.pullPage();
    server.clock.now += 89 * DAY_MS;
    await server.runMaintenance();
    expect((await requestPull(client)).status).toBe(200);
  });

  it('a sign-in that verified a since replaced password gets no session', async () => {
    const { userId: id, trialStartedAt } = client.session;
    const staleUser = { id, email: client.email, trialStartedAt, passwordHash: 'previous' };
    const session = { tokenHash: 'hash', expiresAt: server.clock.now + DAY_MS };
    expect(await server.dependencies.repositories.auth.createSession(staleUser, session)).toBe(
      false,
    );
  });
});
