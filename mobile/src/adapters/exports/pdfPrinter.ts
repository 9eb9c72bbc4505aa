import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { PAGE_MARGIN_RULE, PDF_PAGE } from '../../services/documents/pdfStyles';
import type { FileStore } from '../attachments/fileStore';
import { loadFontFaceRules } from './pdfFonts';

export interface PdfPrinter {
  /**
   * CSS that the markup must include: the fonts and, where they come from CSS, the page margins.
   */
  loadStyles(): Promise<string>;
  /** Prints `markup` on A4 pages to `path` in `files`. */
  printToFile(markup: string, files: FileStore, path: string): Promise<void>;
}

export const systemPdfPrinter: PdfPrinter = {
  async loadStyles() {
    const fontFaceRules = await loadFontFaceRules((uri) => new File(uri).base64());
    return Platform.OS === 'ios' ? fontFaceRules : fontFaceRules + PAGE_MARGIN_RULE;
  },

  async printToFile(markup, files, path) {
    const { width, height, margin } = PDF_PAGE;
    const { uri } = await printToFileAsync({
      html: markup,
      width,
      height,
      // Read on iOS only.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android would otherwise scale the text by the phone's font size setting.
      textZoom: 100,
    });
    await files.moveFile(uri, path);
  },
};
