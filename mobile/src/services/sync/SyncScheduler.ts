import { createStore } from 'zustand/vanilla';
import type { ForegroundMonitor } from '../../adapters/foregroundMonitor';
import type { NetworkMonitor } from '../../adapters/networkMonitor';
import type { RecordStore } from '../../stores/recordStore';

const EDIT_DELAY_MS = 5000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface SyncActivity {
  isSyncing: boolean;
  isConnected: boolean;
  /** Why the latest run failed; undefined after a run that succeeded. */
  error?: unknown;
}

interface SyncSchedulerOptions {
  runSync: (signal: AbortSignal) => Promise<void>;
  recordStore: RecordStore;
  networkMonitor: NetworkMonitor;
  foregroundMonitor: ForegroundMonitor;
}

/** Decides when to sync, and keeps runs from overlapping. */
export class SyncScheduler {
  readonly store = createStore<SyncActivity>(() => ({ isSyncing: false, isConnected: true }));
  private readonly abortController = new AbortController();
  private unsubscribeFunctions: (() => void)[] = [];
  private activeRun?: Promise<void>;
  private isRunRequested = false;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private editTimer?: ReturnType<typeof setTimeout>;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: SyncSchedulerOptions) {}

  start(): void {
    const { recordStore, networkMonitor, foregroundMonitor } = this.options;
    this.unsubscribeFunctions = [
      recordStore.subscribe((state, previousState) => {
        if (state.editCount === previousState.editCount) return;
        clearTimeout(this.editTimer);
        this.editTimer = setTimeout(() => void this.syncNow(), EDIT_DELAY_MS);
      }),
      networkMonitor.subscribe((isConnected) => {
        if (isConnected === this.store.getState().isConnected) return;
        this.store.setState({ isConnected });
        if (isConnected) void this.syncNow();
      }),
      foregroundMonitor.subscribe((isForeground) => {
        // Timers stop in the background, so queued ops are sent on leaving the foreground.
        if (isForeground || recordStore.getState().tables.pendingOp.size > 0) void this.syncNow();
      }),
    ];
    void this.syncNow();
  }

  /** Resolves after a run that started no earlier than this call. Never rejects: see `store`. */
  syncNow(): Promise<void> {
    this.isRunRequested = true;
    if (!this.store.getState().isSyncing) this.activeRun = this.processSyncRequests();
    return Promise.resolve(this.activeRun);
  }

  /** Aborts the request in flight, and resolves once no run can write any more. */
  async stop(): Promise<void> {
    for (const unsubscribe of this.unsubscribeFunctions) unsubscribe();
    this.abortController.abort();
    await this.activeRun;
    clearTimeout(this.editTimer);
    clearTimeout(this.retryTimer);
  }

  private async processSyncRequests(): Promise<void> {
    this.store.setState({ isSyncing: true });
    while (this.isRunRequested && !this.abortController.signal.aborted) {
      this.isRunRequested = false;
      await this.attemptSync();
    }
    this.store.setState({ isSyncing: false });
  }

  private async attemptSync(): Promise<void> {
    clearTimeout(this.editTimer);
    clearTimeout(this.retryTimer);
    const hasStartedOffline = !this.store.getState().isConnected;
    try {
      await this.options.runSync(this.abortController.signal);
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      // iOS does not report a network that returned while the app was in the background.
      this.store.setState({ error: undefined, ...(hasStartedOffline && { isConnected: true }) });
    } catch (error) {
      this.retryTimer = setTimeout(() => void this.syncNow(), this.retryDelayMs);
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      this.store.setState({ error });
    }
  }
}
