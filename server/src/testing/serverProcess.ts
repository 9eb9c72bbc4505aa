import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

export const SERVER_DIRECTORY = join(__dirname, '../..');

export interface ServerProcess {
  url: string;
  /** Resolves to the exit code, which is null after SIGKILL. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts the production server in a child process on loopback. Rejects with its stderr. */
export async function startServerProcess(
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const defaults = { HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', SMTP_URL: '' };
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...defaults, ...environment },
  });
  const stderr = text(child.stderr);
  const exitCode = new Promise<number | null>((resolve) => child.on('close', resolve));

  const port = await new Promise<number | undefined>((resolve) => {
    child.on('close', () => resolve(undefined));
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"msg":"listening"')) resolve(JSON.parse(line).port);
    });
  });
  if (port === undefined) {
    throw new Error(`The server exited with code ${await exitCode}:\n${await stderr}`);
  }

  return {
    url: `http://127.0.0.1:${port}`,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
