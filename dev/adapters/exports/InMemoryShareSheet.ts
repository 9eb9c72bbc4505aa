import type {
  SharedFile,
  ShareOutcome,
  ShareSheet,
} from '@mastrino/mobile/src/adapters/exports/shareSheet';

export class InMemoryShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];
  outcome: ShareOutcome = 'completed';
  /** Runs while the sheet is open. Its rejection fails the share. */
  onOpen?: () => Promise<unknown>;

  async shareFile(file: SharedFile): Promise<ShareOutcome> {
    this.sharedFiles.push(file);
    await this.onOpen?.();
    return this.outcome;
  }
}
