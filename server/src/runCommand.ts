import { ConfigError } from './config';

/** Runs an entry point. A failure is printed and ends the process with status 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof ConfigError ? error.message : error);
    process.exit(1);
  });
}
