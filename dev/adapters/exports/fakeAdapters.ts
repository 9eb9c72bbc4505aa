import type { FileStore } from '@mastrino/mobile/src/adapters/attachments/fileStore';
import type { ExportAdapters } from '@mastrino/mobile/src/adapters/exports';
import type { PdfPrinter } from '@mastrino/mobile/src/adapters/exports/pdfPrinter';
import type {
  SharedFile,
  ShareOutcome,
  ShareSheet,
} from '@mastrino/mobile/src/adapters/exports/shareSheet';

/** Writes the markup itself in place of a PDF. */
class FakePdfPrinter implements PdfPrinter {
  readonly printedMarkup: string[] = [];

  loadStyles(): Promise<string> {
    return Promise.resolve('');
  }

  async printToFile(markup: string, files: FileStore, path: string): Promise<void> {
    this.printedMarkup.push(markup);
    const writer = await files.openWriter(path);
    await writer.writeChunk(new TextEncoder().encode(markup));
    await writer.close();
  }
}

class InMemoryShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];
  outcome: ShareOutcome = 'completed';
  /** Runs while the sheet is up. Its rejection fails the share. */
  whileOpen?: () => Promise<unknown>;

  async shareFile(file: SharedFile): Promise<ShareOutcome> {
    this.sharedFiles.push(file);
    await this.whileOpen?.();
    return this.outcome;
  }
}

export function createFakeExportAdapters() {
  return {
    pdfPrinter: new FakePdfPrinter(),
    shareSheet: new InMemoryShareSheet(),
  } satisfies ExportAdapters;
}
