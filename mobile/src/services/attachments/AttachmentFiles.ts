import type { Attachment } from '@mastrino/core';
import { difference } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import type { Adapters } from '../../adapters';
import type { LocalDatabase } from '../../repositories/LocalDatabase';
import { registerLocalFile } from '../../repositories/recordRepository';
import { sanitizeSegment } from '../../utils/fileNames';
import { isFileNeeded } from './fileRetention';
import { createFileName, getExtension } from './fileTypes';

export type FileOwner = Pick<Attachment, 'id' | 'mime'>;

/**
 * One account's attachment files on this device. It deletes those that no record or draft
 * references.
 */
export class AttachmentFiles {
  /** The same in `documentFiles` and, for temporary files, in `cacheFiles`. */
  private readonly directory: string;
  private readonly storedPathsById = new Map<string, string>();
  private readonly unsubscribe: () => void;
  private isDirectoryLoaded = false;
  private suspensionCount = 0;
  private cleanup: Promise<void>;

  constructor(
    private readonly adapters: Pick<Adapters, 'documentFiles' | 'cacheFiles' | 'createId'>,
    private readonly database: LocalDatabase,
    userId: string,
  ) {
    this.directory = `attachments/${userId}`;
    this.cleanup = this.loadDirectory();
    this.scheduleCleanup();
    this.unsubscribe = database.store.subscribe(({ tables }, { tables: previousTables }) => {
      if (
        tables.attachment !== previousTables.attachment ||
        tables.jobDraft !== previousTables.jobDraft
      )
        this.scheduleCleanup();
    });
  }

  getPath({ id, mime }: FileOwner): string {
    return `${this.directory}/${id}.${getExtension(mime)}`;
  }

  getUri(attachment: FileOwner): string {
    return this.adapters.documentFiles.getUri(this.getPath(attachment));
  }

  /** Calls `operation` with an unused path in `cacheFiles`, and then deletes that path. */
  async runWithTemporaryPath<Result>(operation: (cachePath: string) => Promise<Result>) {
    const cachePath = `${this.directory}/${this.adapters.createId()}`;
    try {
      return await operation(cachePath);
    } finally {
      await this.adapters.cacheFiles.deletePath(cachePath);
    }
  }

  /** Moves a complete file from `cacheFiles` to its permanent path. */
  async storeFile(cachePath: string, attachment: FileOwner): Promise<void> {
    const { documentFiles, cacheFiles } = this.adapters;
    const path = this.getPath(attachment);
    await documentFiles.moveFile(cacheFiles.getUri(cachePath), path);
    this.storedPathsById.set(attachment.id, path);
  }

  /**
   * Other apps show and forward a file under its name on disk. The copy lasts until the next start.
   */
  async createNamedPdfCopy(attachment: FileOwner & { fileName: string }): Promise<string> {
    const { cacheFiles } = this.adapters;
    const name = createFileName(sanitizeSegment(attachment.fileName), 'pdf');
    const cachePath = `${this.directory}/${attachment.id}/${name}`;
    await cacheFiles.copyFile(this.getUri(attachment), cachePath);
    return cacheFiles.getUri(cachePath);
  }

  /** No file is deleted until the returned function is called. */
  suspendCleanup(): () => void {
    this.suspensionCount += 1;
    return once(() => {
      this.suspensionCount -= 1;
      this.scheduleCleanup();
    });
  }

  async stopCleanup(): Promise<void> {
    this.unsubscribe();
    this.suspendCleanup();
    await this.cleanup;
  }

  async deleteAllFiles(): Promise<void> {
    await this.adapters.documentFiles.deletePath(this.directory);
    await this.adapters.cacheFiles.deletePath(this.directory);
  }

  private async loadDirectory(): Promise<void> {
    await this.adapters.cacheFiles.deletePath(this.directory);
    for (const name of await this.adapters.documentFiles.listDirectory(this.directory)) {
      this.storedPathsById.set(name.replace(/\.\w+$/, ''), `${this.directory}/${name}`);
    }
    this.isDirectoryLoaded = true;
  }

  private scheduleCleanup(): void {
    // The next cleanup retries a failed one.
    this.cleanup = this.cleanup.then(() => this.runCleanup()).catch(console.warn);
  }

  private async runCleanup(): Promise<void> {
    for (const [attachmentId, path] of this.storedPathsById) {
      if (this.suspensionCount > 0) break;
      if (isFileNeeded(this.database.store.getState(), attachmentId, Date.now())) continue;
      await this.adapters.documentFiles.deletePath(path);
      this.storedPathsById.delete(attachmentId);
    }
    if (this.isDirectoryLoaded && this.suspensionCount === 0) await this.reconcileFileRows();
  }

  /**
   * Rows and files also differ after a phone was restored from a backup that held only one of them.
   */
  private reconcileFileRows(): Promise<void> {
    return this.database.runTransaction((transaction) => {
      const { attachment, attachmentFile } = transaction.initialTables;
      const rowIds = [...attachmentFile.keys()];
      const fileIds = [...this.storedPathsById.keys()].filter((id) => attachment.has(id));
      for (const id of difference(rowIds, fileIds)) transaction.deleteRow('attachmentFile', id);
      for (const id of difference(fileIds, rowIds)) registerLocalFile(transaction, id);
    });
  }
}
