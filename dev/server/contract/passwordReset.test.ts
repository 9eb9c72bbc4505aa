import type { SessionResponse } from '@mastrino/core';
import { expectError, MINUTE_MS, runConcurrently } from '@mastrino/server/testing/harness';
import { describeEachBackend } from '../testing/describeEachBackend';

const NEW_PASSWORD = 'new password';

function changeFirstDigit(code: string): string {
  return (code.startsWith('0') ? '1' : '0') + code.slice(1);
}

describeEachBackend(({ server, client, mailer }) => {
  function requestCode(overrides: object = {}) {
    return client.sendRequest('POST', '/auth/reset-code', { email: client.email, ...overrides });
  }

  async function receiveCode(): Promise<string> {
    await requestCode();
    return mailer.findResetCode(client.email) ?? '';
  }

  function resetPassword(code: string, email = client.email) {
    const body = { email, code, password: NEW_PASSWORD };
    return client.sendRequest<SessionResponse>('PUT', '/auth/password', body);
  }

  it('the mailed code replaces the password', async () => {
    await resetPassword(await receiveCode());
    expect((await client.signIn(NEW_PASSWORD)).status).toBe(200);
    expectError(await client.signIn(), 'invalidCredentials');
  });

  it('a reset revokes every session and starts a new one', async () => {
    const { body: session } = await resetPassword(await receiveCode());
    expectError(await client.sendRequest('GET', '/sync/pull'), 'sessionExpired');
    expect(await client.cloneWith({ session }).pullRecords()).toEqual([]);
  });

  it('a code may be typed with spaces', async () => {
    const code = await receiveCode();
    expect((await resetPassword(` ${code.slice(0, 4)} ${code.slice(4)}`)).status).toBe(200);
  });

  it('a code works once, even for concurrent requests', async () => {
    const code = await receiveCode();
    const responses = await runConcurrently(3, () => resetPassword(code));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it('a code expires after 15 minutes', async () => {
    const code = await receiveCode();
    server.clock.now += 15 * MINUTE_MS;
    expectError(await resetPassword(code), 'invalidResetCode');
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %d wrong codes, the correct one gets %d', async (wrongCount, expectedStatus) => {
    const code = await receiveCode();
    await runConcurrently(wrongCount, () => resetPassword(changeFirstDigit(code)));
    expect((await resetPassword(code)).status).toBe(expectedStatus);
  });

  it('a new code replaces the previous one', async () => {
    const previousCode = await receiveCode();
    await requestCode();
    expectError(await resetPassword(previousCode), 'invalidResetCode');
  });

  it("a code does not reset another user's password", async () => {
    const { email } = await server.createAccount();
    await requestCode({ email });
    expectError(await resetPassword(await receiveCode(), email), 'invalidResetCode');
  });

  it('an unknown address gets the same response and no mail', async () => {
    expect((await requestCode({ email: 'unknown@example.com' })).status).toBe(204);
    expect(mailer.findResetCode('unknown@example.com')).toBeUndefined();
  });

  it('an address gets at most five codes an hour', async () => {
    await runConcurrently(5, () => requestCode());
    expectError(await requestCode(), 'tooManyAttempts');
  });

  it("the mail is in the app's language", async () => {
    await requestCode({ language: 'it' });
    expect(mailer.messages[0]?.subject).toBe('Reimposta la password di Mastrino');
  });

  it('a failed delivery is reported', async () => {
    jest.spyOn(mailer, 'sendMail').mockRejectedValueOnce(new Error('ECONNREFUSED'));
    expectError(await requestCode(), 'resetUnavailable');
  });
});
