import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { ApiError } from '../services/api/ApiError';
import { UserError } from '../utils/UserError';
import type { SimulatedDevice, SyncEndpoint } from './SimulatedDevice';

/** Ignores the failures that a test injects, and rethrows any defect. */
export function ignoreExpectedError(error: unknown): void {
  if (!(error instanceof ApiError || error instanceof UserError)) throw error;
}

/**
 * Runs a device's syncs with each request and response held until the test delivers or drops it.
 */
export class ScriptedConnection {
  private activeRun?: Promise<void>;
  private settleMessage?: (isDelivered: boolean) => void;

  constructor(
    readonly device: SimulatedDevice,
    private readonly server: SyncEndpoint,
  ) {}

  /** Delivers the message in transit, or starts a sync if there is none. */
  async deliverMessage(): Promise<void> {
    if (this.settleMessage) this.settleMessage(true);
    else {
      await this.activeRun;
      this.activeRun = this.device
        .runSync({
          pushOps: (request) => this.exchangeMessages(() => this.server.pushOps(request)),
          pullChanges: (since) => this.exchangeMessages(() => this.server.pullChanges(since)),
        })
        .catch(ignoreExpectedError);
    }
    await flushMicrotasks();
  }

  /** Drops the request or response in transit, which ends the sync. */
  async dropMessage(): Promise<void> {
    this.settleMessage?.(false);
    await this.activeRun;
  }

  private async exchangeMessages<Response>(
    handleRequest: () => Promise<Response>,
  ): Promise<Response> {
    await this.waitForDelivery();
    const response = await handleRequest();
    await this.waitForDelivery();
    return response;
  }

  private async waitForDelivery(): Promise<void> {
    const isDelivered = await new Promise<boolean>((resolve) => (this.settleMessage = resolve));
    this.settleMessage = undefined;
    if (!isDelivered) throw new ApiError('unreachable', 'The message was dropped');
  }
}
