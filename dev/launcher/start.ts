// `npm run dev`: starts the server with its test logins, then Expo with the dev entry.
import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { addDemoAttachments } from '../demo/demoAttachments';
import { createDemoRecords } from '../demo/demoRecords';
import { createSeededAccount } from '../demo/seedAccounts';
import { DEMO_LOGIN, TEST_LOGINS } from '../demo/testLogins';
import { startDevServer, type DevServer } from '../server';
import { createPdfRouter } from './pdfRouter';

const DEV_DIRECTORY = join(__dirname, '..');
const { DATABASE_URL, DEV_HOST, PORT = '4000', PREVIEW_PORT = '8081' } = process.env;

async function createMissingTestAccounts(server: DevServer): Promise<void> {
  for (const login of TEST_LOGINS) {
    if (await server.repositories.auth.findUserByEmail(login.credentials.email)) continue;
    const records = login === DEMO_LOGIN ? createDemoRecords() : [];
    const { token } = await createSeededAccount(server.url, login.credentials, records);
    if (login === DEMO_LOGIN) {
      await addDemoAttachments(server.url, token).catch((error: Error) =>
        console.warn(`The demo account has no attachments: ${error.message}`),
      );
    }
  }
}

function startExpo(server: DevServer): void {
  const args = ['start', '--port', PREVIEW_PORT, '--host', DEV_HOST ? 'lan' : 'localhost'];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: DEV_DIRECTORY,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_PUBLIC_SERVER_URL: server.url,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  expo.on('exit', (exitCode) => void server.close().finally(() => process.exit(exitCode ?? 0)));
}

async function startDevelopment(): Promise<void> {
  const server = await startDevServer({
    port: Number(PORT),
    host: DEV_HOST,
    databaseUrl: DATABASE_URL,
    mediaDirectory: DATABASE_URL && join(DEV_DIRECTORY, 'media'),
    routers: [createPdfRouter()],
  });
  await createMissingTestAccounts(server);

  console.log(`\nPreview:  http://localhost:${PREVIEW_PORT}`);
  console.log(`Server:   ${server.url} (${DATABASE_URL ? 'PostgreSQL' : 'in memory'})`);
  for (const { label, credentials } of TEST_LOGINS)
    console.log(`${label}: ${credentials.email} / ${credentials.password}`);
  console.log();
  startExpo(server);
}

startDevelopment().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
