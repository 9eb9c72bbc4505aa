import type { Dependencies } from './dependencies';
import { purgeFiles } from './media/purgeFiles';
import { HOUR_MS } from './time';

/** Deletes what has expired. Several processes may run it at the same time. */
export async function runMaintenance(dependencies: Dependencies): Promise<void> {
  await dependencies.repositories.auth.deleteExpiredRows(dependencies.getNow());
  await purgeFiles(dependencies);
}

/** Runs maintenance now and hourly. The returned function stops it and awaits the current run. */
export function scheduleMaintenance(dependencies: Dependencies): () => Promise<void> {
  let lastRun = Promise.resolve();
  function enqueueRun() {
    lastRun = lastRun
      .then(() => runMaintenance(dependencies))
      .catch((error: unknown) => dependencies.logger.error({ err: error }, 'maintenance failed'));
  }

  enqueueRun();
  const timer = setInterval(enqueueRun, HOUR_MS);
  return () => {
    clearInterval(timer);
    return lastRun;
  };
}
