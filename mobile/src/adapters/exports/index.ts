import { systemPdfPrinter, type PdfPrinter } from './pdfPrinter';
import { systemShareSheet, type ShareSheet } from './shareSheet';

export interface ExportAdapters {
  pdfPrinter: PdfPrinter;
  shareSheet: ShareSheet;
}

export function createExportAdapters(): ExportAdapters {
  return { pdfPrinter: systemPdfPrinter, shareSheet: systemShareSheet };
}
