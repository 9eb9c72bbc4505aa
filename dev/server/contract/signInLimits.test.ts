import {
  expectError,
  MINUTE_MS,
  runConcurrently,
  TestClient,
} from '@mastrino/server/testing/harness';
import { describeEachBackend } from '../testing/describeEachBackend';

function connectThroughProxy(client: TestClient, forwardedFor: string): TestClient {
  return client.cloneWith({ headers: { 'X-Forwarded-For': forwardedFor } });
}

describeEachBackend(({ server, client }) => {
  function exhaustAddressLimit(getForwardedFor: (index: number) => string) {
    return runConcurrently(100, (index) =>
      connectThroughProxy(new TestClient(server.url), getForwardedFor(index)).signIn(),
    );
  }

  it('ten failures from any addresses block sign-in to the account', async () => {
    await runConcurrently(10, (index) =>
      connectThroughProxy(client, `192.0.2.${index}`).signIn('wrong'),
    );
    const response = await client.signIn();
    expectError(response, 'tooManyAttempts');
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('the block ends after 15 minutes', async () => {
    await runConcurrently(10, () => client.signIn('wrong'));
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 15 * MINUTE_MS + 1);
    expect((await client.signIn()).status).toBe(200);
  });

  it('only ten of many parallel guesses get 401', async () => {
    const responses = await runConcurrently(25, () => client.signIn('wrong'));
    expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
  });

  it('successful sign-ins are not counted', async () => {
    const responses = await runConcurrently(25, () => client.signIn());
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(25);
  });

  it('wrong passwords for account deletion are counted', async () => {
    const deleteAccount = (password: string) =>
      client.sendRequest('DELETE', '/auth/account', { password });
    await runConcurrently(10, () => deleteAccount('wrong'));
    expectError(await deleteAccount(client.password), 'tooManyAttempts');
  });

  it("100 failures block their IP address, and none of the proxy's other clients", async () => {
    await exhaustAddressLimit(() => '203.0.113.1');
    expectError(await connectThroughProxy(client, '203.0.113.1').signIn(), 'tooManyAttempts');
    expect((await connectThroughProxy(client, '203.0.113.2').signIn()).status).toBe(200);
  });

  it('an IP address can create 500 accounts in an hour', async () => {
    const createAccount = () =>
      connectThroughProxy(new TestClient(server.url), '203.0.113.4').createAccount();
    for (let batch = 0; batch < 10; batch++) await runConcurrently(50, createAccount);
    await expect(createAccount()).rejects.toThrow('tooManyAttempts');
  });

  it('an X-Forwarded-For entry that the client wrote is ignored', async () => {
    await exhaustAddressLimit((index) => `198.51.100.${index}, 203.0.113.3`);
    expectError(await connectThroughProxy(client, '203.0.113.3').signIn(), 'tooManyAttempts');
  });
});
