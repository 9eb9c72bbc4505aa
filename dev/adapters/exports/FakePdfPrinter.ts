import type { FileStore } from '@mastrino/mobile/src/adapters/attachments/fileStore';
import type { PdfPrinter } from '@mastrino/mobile/src/adapters/exports/pdfPrinter';

/** Writes the markup itself in place of a PDF. */
export class FakePdfPrinter implements PdfPrinter {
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
