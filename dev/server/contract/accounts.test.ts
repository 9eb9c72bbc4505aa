import {
  buildClientOp,
  expectError,
  runConcurrently,
  TestClient,
} from '@mastrino/server/testing/harness';
import { describeEachBackend } from '../testing/describeEachBackend';

describeEachBackend(({ server, client }) => {
  function createAccount(email: string, password: string) {
    return client.sendRequest('POST', '/auth/account', { email, password });
  }

  function deleteAccount(password = client.password) {
    return client.sendRequest('DELETE', '/auth/account', { password });
  }

  describe('creating an account', () => {
    it('responds 201 with a session, and starts the trial', async () => {
      expect(await createAccount('new@example.com', client.password)).toMatchObject({
        status: 201,
        body: {
          token: expect.any(String),
          userId: expect.any(String),
          trialStartedAt: server.clock.now,
        },
      });
    });

    it('refuses a taken address in any letter case', async () => {
      expectError(await createAccount(client.email.toUpperCase(), 'other password'), 'emailTaken');
    });

    it('creates one account from concurrent requests', async () => {
      const responses = await runConcurrently(3, () =>
        createAccount('race@example.com', client.password),
      );
      expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
    });

    it.each([
      ['email', 'anna@', 'long enough'],
      ['email', 'an\0na@example.com', 'long enough'],
      ['password', 'anna@example.com', '1234567'],
    ])('names an invalid %s', async (field, email, password) => {
      expectError(await createAccount(email, password), 'invalidRequest', `${field}:`);
    });
  });

  describe('signing in', () => {
    it('accepts any letter case and surrounding spaces in the address', async () => {
      client.email = ` ${client.email.toUpperCase()}\u00a0`;
      expect((await client.signIn()).body.userId).toBe(client.session.userId);
    });

    it('does not restart the trial', async () => {
      server.clock.now += 1000;
      expect((await client.signIn()).body.trialStartedAt).toBe(client.session.trialStartedAt);
    });

    it('responds identically to an unknown address and a wrong password', async () => {
      const { status, body } = await new TestClient(server.url).signIn();
      const wrongPasswordResponse = await client.signIn('wrong');
      expectError(wrongPasswordResponse, 'invalidCredentials');
      expect(wrongPasswordResponse).toMatchObject({ status, body });
    });
  });

  describe('deleting an account', () => {
    it('refuses a wrong password and keeps the session', async () => {
      expectError(await deleteAccount('wrong'), 'wrongPassword');
      expect((await client.sendRequest('GET', '/sync/pull')).status).toBe(200);
    });

    it('ends its sessions and its credentials', async () => {
      expect((await deleteAccount()).status).toBe(204);
      expectError(await client.sendRequest('GET', '/sync/pull'), 'sessionExpired');
      expectError(await client.signIn(), 'invalidCredentials');
    });

    it('deletes its records', async () => {
      await client.pushOps([buildClientOp()]);
      await deleteAccount();
      const { sync } = server.dependencies.repositories;
      const page = await sync.readChanges(client.session.userId, 0, {
        maxRecords: 1,
        maxBytes: 1000,
      });
      expect(page.changesJson).toBe('[]');
    });

    it('deletes its files', async () => {
      const { remoteKey } = await client.attachFile();
      await deleteAccount();
      expect(await server.hasFile(client, remoteKey)).toBe(false);
    });

    it('leaves files that it could not delete to maintenance', async () => {
      const { remoteKey } = await client.attachFile();
      jest
        .spyOn(server.dependencies.mediaStorage, 'deleteUserFiles')
        .mockRejectedValueOnce(new Error('EIO'));
      expect((await deleteAccount()).status).toBe(204);
      await server.runMaintenance();
      expect(await server.hasFile(client, remoteKey)).toBe(false);
    });

    it('frees its address', async () => {
      await deleteAccount();
      expect((await createAccount(client.email, client.password)).status).toBe(201);
    });
  });
});
