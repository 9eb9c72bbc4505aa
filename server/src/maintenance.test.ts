import { scheduleMaintenance } from './maintenance';
import { setUpDatabase, setUpServer } from './testing/harness';
import { DAY_MS } from './time';

it('deletes expired sessions, reset codes and rate limit counters', async () => {
  const database = await setUpDatabase();
  const mailer = { sendMail: () => Promise.resolve() };
  const server = await setUpServer({ databaseUrl: database.url, mailer });
  const idleClient = await server.createAccount();
  await idleClient.sendRequest('POST', '/auth/reset-code', { email: idleClient.email });
  server.clock.now += 90 * DAY_MS;
  const activeClient = await server.createAccount();

  await server.runMaintenance();

  const remainingRows = await database.query(`
    SELECT user_id::text AS key FROM sessions
    UNION ALL SELECT user_id::text FROM reset_codes
    UNION ALL SELECT key FROM rate_limits`);
  expect(remainingRows).toEqual([{ key: activeClient.session.userId }]);
});

it('logs a failed run instead of ending the process', async () => {
  const { dependencies, logLines } = await setUpServer();
  jest.spyOn(dependencies.repositories.auth, 'deleteExpiredRows').mockRejectedValue(new Error());
  const stopMaintenance = scheduleMaintenance(dependencies);
  await stopMaintenance();
  expect(logLines).toEqual([expect.stringContaining('maintenance failed')]);
});
