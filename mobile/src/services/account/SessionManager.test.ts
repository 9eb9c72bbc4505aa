import { createFakeAdapters } from '@mastrino/dev/adapters/fakeAdapters';
import { startDevServer, type DevServer } from '@mastrino/dev/server';
import type { Adapters } from '../../adapters';
import { editJob, listQueuedIds } from '../../testing/testDatabase';
import { createApiClient } from '../api/apiClient';
import type { Account } from './openAccount';
import { SessionManager } from './SessionManager';

const ANNA = { email: 'anna@example.com', password: 'first-password' };
const BRUNO = { email: 'bruno@example.com', password: 'second-password' };

let server: DevServer;
let adapters: Adapters;
let manager: SessionManager;

function getAccount(): Account {
  return (manager.store.getState() as { account: Account }).account;
}

async function restartApp() {
  await manager.closeAccount();
  manager = new SessionManager(adapters);
  await manager.openStoredSession();
}

async function getSyncError() {
  await getAccount().sync.syncNow();
  return getAccount().sync.store.getState().error;
}

async function signOutWithPendingJob() {
  server.switches.isOffline = true;
  await editJob(getAccount().database, 'job-1', {});
  await manager.signOut(getAccount());
  server.switches.isOffline = false;
}

beforeEach(async () => {
  server = await startDevServer();
  adapters = { ...createFakeAdapters(), apiClient: createApiClient(server.url) };
  manager = new SessionManager(adapters);
  await manager.createAccount(ANNA);
  await getAccount().sync.syncNow();
});

afterEach(async () => {
  await manager.closeAccount();
  await server.close();
});

describe('SessionManager', () => {
  it('opens the cached session offline', async () => {
    server.switches.isOffline = true;
    await restartApp();
    expect(getAccount().session.email).toBe(ANNA.email);
  });

  it('opens the account once for overlapping calls', async () => {
    await manager.closeAccount();
    manager = new SessionManager(adapters);
    const onStateChange = jest.fn();
    manager.store.subscribe(onStateChange);
    await Promise.all([manager.openStoredSession(), manager.openStoredSession()]);
    expect(onStateChange).toHaveBeenCalledTimes(1);
  });

  it('syncs the changes left at sign-out when that account signs in again', async () => {
    await signOutWithPendingJob();
    await manager.signIn(ANNA);
    await getAccount().sync.syncNow();
    const { changes } = await adapters.apiClient.pullChanges(
      { token: getAccount().session.token },
      0,
    );
    expect(changes).toMatchObject([{ record: { id: 'job-1' } }]);
  });

  it("shows one account nothing of another's data on the same phone", async () => {
    await signOutWithPendingJob();
    await manager.createAccount(BRUNO);
    await getAccount().sync.syncNow();
    expect(getAccount().database.getTables().job.size).toBe(0);
  });

  it('resumes syncing after an expired session is renewed', async () => {
    const { database, session } = getAccount();
    await server.expireSessions(session.userId);
    await editJob(database, 'job-1', {});
    expect(await getSyncError()).toMatchObject({ code: 'sessionExpired' });

    await manager.signIn(ANNA);
    expect(await getSyncError()).toBeUndefined();
    expect(listQueuedIds(database)).toEqual([]);
  });

  it('opens the data and asks for sign-in when a backup restore dropped the token', async () => {
    await adapters.tokenStorage.deleteToken();
    await restartApp();
    expect(await getSyncError()).toMatchObject({ code: 'sessionExpired' });
  });

  it('ignores a token left in the keychain after a reinstall', async () => {
    await adapters.openStorage('device').clear();
    await restartApp();
    expect(manager.store.getState().status).toBe('signedOut');
  });

  it('signs in with the mailed reset code and a new password', async () => {
    await manager.signOut(getAccount());
    await manager.requestResetCode({ email: ANNA.email, language: 'en' });
    await manager.resetPassword({
      email: ANNA.email,
      password: 'new-password',
      code: server.mailer.findResetCode(ANNA.email),
    });
    expect(await getSyncError()).toBeUndefined();
  });

  it('erases the local data of a deleted account', async () => {
    const account = getAccount();
    await editJob(account.database, 'job-1', {});
    await manager.deleteAccount(account, ANNA.password);
    expect(await adapters.openStorage(`account-${account.session.userId}`).getAllKeys()).toEqual(
      [],
    );
  });

  it('stays signed in when deletion is refused for a wrong password', async () => {
    await expect(manager.deleteAccount(getAccount(), 'incorrect')).rejects.toMatchObject({
      messageKey: 'account.wrongPassword',
    });
    expect(manager.store.getState().status).toBe('signedIn');
  });
});
