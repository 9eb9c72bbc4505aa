import { FakeMonitor } from '@mastrino/dev/adapters/FakeMonitor';
import { createRecordStore } from '../../stores/recordStore';
import { SyncScheduler } from './SyncScheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A scheduler whose run at start has ended. */
async function startScheduler(runSync = jest.fn()) {
  const options = {
    runSync,
    recordStore: createRecordStore(),
    networkMonitor: new FakeMonitor(),
    foregroundMonitor: new FakeMonitor(),
  };
  const scheduler = new SyncScheduler(options);
  scheduler.start();
  await jest.advanceTimersByTimeAsync(0);
  const recordEdit = () =>
    options.recordStore.setState(({ editCount }) => ({ editCount: editCount + 1 }));
  return { ...options, scheduler, recordEdit };
}

describe('SyncScheduler', () => {
  it('syncs on start', async () => {
    expect((await startScheduler()).runSync).toHaveBeenCalledTimes(1);
  });

  it('syncs 5 s after the last edit', async () => {
    const { runSync, recordEdit } = await startScheduler();
    recordEdit();
    await jest.advanceTimersByTimeAsync(3000);
    recordEdit();
    await jest.advanceTimersByTimeAsync(4999);
    expect(runSync).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(runSync).toHaveBeenCalledTimes(2);
  });

  it.each(['networkMonitor', 'foregroundMonitor'] as const)(
    'syncs when %s changes to true',
    async (monitorName) => {
      const { runSync, [monitorName]: monitor } = await startScheduler();
      monitor.emitValue(false);
      monitor.emitValue(true);
      await jest.advanceTimersByTimeAsync(0);
      expect(runSync).toHaveBeenCalledTimes(2);
    },
  );

  it('syncs at once when the app leaves the foreground with a queued op', async () => {
    const { runSync, recordStore, foregroundMonitor } = await startScheduler();
    const pendingOp = new Map([['job:job-1', { entity: 'job', id: 'job-1' } as const]]);
    recordStore.setState(({ tables }) => ({ tables: { ...tables, pendingOp } }));
    foregroundMonitor.emitValue(false);
    expect(runSync).toHaveBeenCalledTimes(2);
  });

  it('counts as connected after a sync succeeds although no reconnection was reported', async () => {
    const { scheduler, networkMonitor } = await startScheduler();
    networkMonitor.emitValue(false);
    await scheduler.syncNow();
    expect(scheduler.store.getState().isConnected).toBe(true);
  });

  it('coalesces the requests during a run into one more run', async () => {
    const { runSync, scheduler } = await startScheduler(
      jest.fn(() => new Promise((resolve) => setTimeout(resolve, 1000))),
    );
    void scheduler.syncNow();
    void scheduler.syncNow();
    expect(runSync).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(runSync).toHaveBeenCalledTimes(2);
  });

  it('retries a failing sync with a doubling delay of at most 5 minutes', async () => {
    const startedAt = Date.now();
    const runTimes: number[] = [];
    await startScheduler(
      jest.fn(async () => {
        runTimes.push((Date.now() - startedAt) / 1000);
        throw new Error('Offline');
      }),
    );
    await jest.advanceTimersByTimeAsync(1_000_000);
    expect(runTimes).toEqual([0, 5, 15, 35, 75, 155, 315, 615, 915]);
  });

  it('aborts the run in flight on stop, and leaves no timer', async () => {
    const waitForAbort = (signal: AbortSignal) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    const { scheduler, recordEdit } = await startScheduler(jest.fn(waitForAbort));
    recordEdit();
    await scheduler.stop();
    expect(jest.getTimerCount()).toBe(0);
  });
});
