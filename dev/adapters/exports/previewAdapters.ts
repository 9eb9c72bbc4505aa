import type { ExportAdapters } from '@mastrino/mobile/src/adapters/exports';
import { loadFontFaceRules } from '@mastrino/mobile/src/adapters/exports/pdfFonts';
import type { PdfPrinter } from '@mastrino/mobile/src/adapters/exports/pdfPrinter';
import { PAGE_MARGIN_RULE } from '@mastrino/mobile/src/services/documents/pdfStyles';
import axios from 'axios';
import { Buffer } from 'buffer';
import { openShareSheet } from './shareSheetStore';

async function fetchBase64(uri: string): Promise<string> {
  const { data } = await axios.get<ArrayBuffer>(uri, { responseType: 'arraybuffer' });
  return Buffer.from(data).toString('base64');
}

/** A page cannot print itself to a file, so the dev server does it with Chromium. */
function createFakeBrowserPdfPrinter(serverUrl: string): PdfPrinter {
  return {
    loadStyles: async () => (await loadFontFaceRules(fetchBase64)) + PAGE_MARGIN_RULE,

    async printToFile(markup, files, path) {
      const { data } = await axios.post<Blob>(`${serverUrl}/preview/pdf`, markup, {
        headers: { 'Content-Type': 'text/html' },
        responseType: 'blob',
      });
      await files.moveFile(URL.createObjectURL(data), path);
    },
  };
}

export function createPreviewExportAdapters(serverUrl: string): ExportAdapters {
  return {
    pdfPrinter: createFakeBrowserPdfPrinter(serverUrl),
    shareSheet: { shareFile: openShareSheet },
  };
}
