import { getLocalDate } from '../../utils/calendar';
import { buildDocumentContent } from '../documents/documentContent';
import type { DocumentSnapshot } from '../documents/documentSnapshot';
import { buildPdfMarkup } from '../documents/pdfMarkup';
import { buildWorkbook } from '../documents/workbook';
import type { DocumentFormat } from './exportFormats';
import type { ExportTask } from './exportTask';
import { writeFile } from './writeFile';

/** Writes a PDF or a workbook to `path` in `cacheFiles`. */
export async function writeDocument(
  { adapters: { cacheFiles, pdfPrinter }, locale }: ExportTask,
  snapshot: DocumentSnapshot,
  format: DocumentFormat,
  path: string,
): Promise<void> {
  const content = buildDocumentContent(snapshot);
  if (format === 'pdf') {
    const printerStyles = await pdfPrinter.loadStyles();
    const issueDate = getLocalDate(snapshot.issuedAt);
    const markup = buildPdfMarkup(content, locale, { issueDate, printerStyles });
    await pdfPrinter.printToFile(markup, cacheFiles, path);
  } else {
    const bytes = await buildWorkbook(content, locale);
    await writeFile(cacheFiles, path, (writer) => writer.writeChunk(bytes));
  }
}
