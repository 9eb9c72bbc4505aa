import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

/** Polls until `condition` holds. The test's own timeout ends the wait otherwise. */
export async function waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
  while (!(await condition())) await setTimeout(10, undefined, { ref: false });
}

export function waitForPartialFiles(mediaDirectory: string, fileCount: number): Promise<void> {
  const partialDirectory = join(mediaDirectory, 'partial');
  return waitUntil(async () => (await readdir(partialDirectory)).length === fileCount);
}

export function runConcurrently<T>(
  count: number,
  task: (index: number) => Promise<T>,
): Promise<T[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => task(index)));
}
