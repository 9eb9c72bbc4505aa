import type { Attachment } from '@mastrino/core';
import { z } from 'zod';
import { getPendingOpId } from '../../repositories/recordRepository';
import { hasFailedUpload, listAttachmentsToUpload } from '../sync/pendingChanges';
import type { AttachmentContext } from './attachmentContext';
import { diagnoseConnection, findConnectionProblem, runTransfer } from './transfer';

const FIRST_RETRY_DELAY_MS = 2000;
const RETRY_DELAY_FACTOR = 4;
const MAX_RETRY_DELAY_MS = 128_000;

const uploadResponseSchema = z.object({ remoteKey: z.string().min(1) });

/**
 * Uploads files one at a time, concurrently with record sync. The queue is derived from the stored
 * rows.
 */
export class UploadQueue {
  private readonly retryTimersById = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly unsubscribeFunctions: (() => void)[];
  private activeUpload?: { controller: AbortController; completion: Promise<void> };
  /** iOS closes the connections of a suspended app, which must not count as a failed attempt. */
  private hasLeftForeground = false;

  constructor(private readonly context: AttachmentContext) {
    this.unsubscribeFunctions = [
      context.sync.store.subscribe(({ isConnected }) => {
        if (!isConnected) this.activeUpload?.controller.abort();
        this.startNextUpload();
      }),
      context.adapters.foregroundMonitor.subscribe(() => (this.hasLeftForeground = true)),
    ];
  }

  /** Resets the failed attempt count and the backoff of `attachmentId`. */
  async retryUpload(attachmentId: string): Promise<void> {
    await this.updateFailedAttemptCount(attachmentId, () => 0);
    this.endBackoff(attachmentId);
  }

  /** Call it after aborting `stopSignal`. */
  async stop(): Promise<void> {
    for (const unsubscribe of this.unsubscribeFunctions) unsubscribe();
    await this.activeUpload?.completion;
    for (const timer of this.retryTimersById.values()) clearTimeout(timer);
  }

  private startNextUpload(): void {
    const { database, sync, stopSignal } = this.context;
    // A running sync may still deliver the `remoteKey` that makes an upload unnecessary.
    const { isSyncing } = sync.store.getState();
    if (this.activeUpload || stopSignal.aborted || isSyncing || findConnectionProblem(sync)) return;

    const tables = database.getTables();
    const attachment = listAttachmentsToUpload(tables).find(
      ({ id }) =>
        !tables.pendingOp.has(getPendingOpId({ entity: 'attachment', id })) &&
        !hasFailedUpload(tables, id) &&
        !this.retryTimersById.has(id),
    );
    if (!attachment) return;

    this.hasLeftForeground = false;
    const controller = new AbortController();
    const completion = this.attemptUpload(attachment, controller.signal)
      // The outcome could not be stored, as on a full disk.
      .catch(() => this.startBackoff(attachment.id, MAX_RETRY_DELAY_MS))
      .finally(() => {
        this.activeUpload = undefined;
        this.startNextUpload();
      });
    this.activeUpload = { controller, completion };
  }

  private attemptUpload(attachment: Attachment, signal: AbortSignal): Promise<void> {
    return this.sendFile(attachment, signal).then(
      (remoteKey) => this.recordSuccess(attachment.id, remoteKey),
      () => this.recordFailure(attachment.id, signal.aborted || this.hasLeftForeground),
    );
  }

  private async sendFile(attachment: Attachment, signal: AbortSignal): Promise<string> {
    const { adapters, files } = this.context;
    const { id, sizeBytes } = attachment;
    const { status, body } = await runTransfer(
      this.context,
      { mediaId: id, sizeBytes, signal },
      (request) => adapters.mediaClient.uploadFile(request, files.getUri(attachment)),
    );
    if (status !== 200) throw new Error(`Upload of ${id} failed with HTTP status ${status}`);
    return uploadResponseSchema.parse(JSON.parse(body)).remoteKey;
  }

  private async recordSuccess(id: string, remoteKey: string): Promise<void> {
    await this.context.database.runTransaction((transaction) => {
      const attachment = transaction.getRow('attachment', id);
      if (attachment) transaction.putRow('attachment', id, { ...attachment, remoteKey });
    });
    // The file uploads again after a server restore.
    await this.updateFailedAttemptCount(id, () => 0);
  }

  private async recordFailure(id: string, wasInterrupted: boolean): Promise<void> {
    const { sync, stopSignal } = this.context;
    if (wasInterrupted || stopSignal.aborted || (await diagnoseConnection(sync))) return;
    const failedAttemptCount = await this.updateFailedAttemptCount(id, (count) => count + 1);
    this.startBackoff(id, FIRST_RETRY_DELAY_MS * RETRY_DELAY_FACTOR ** (failedAttemptCount - 1));
  }

  private updateFailedAttemptCount(
    id: string,
    getNewCount: (count: number) => number,
  ): Promise<number> {
    return this.context.database.runTransaction((transaction) => {
      const row = transaction.getRow('attachmentFile', id);
      const failedAttemptCount = getNewCount(row?.failedAttemptCount ?? 0);
      if (row) transaction.putRow('attachmentFile', id, { failedAttemptCount });
      return failedAttemptCount;
    });
  }

  private startBackoff(id: string, delayMs: number): void {
    this.retryTimersById.set(
      id,
      setTimeout(() => this.endBackoff(id), delayMs),
    );
  }

  private endBackoff(id: string): void {
    clearTimeout(this.retryTimersById.get(id));
    this.retryTimersById.delete(id);
    this.startNextUpload();
  }
}
