import type { ShareOutcome } from '../../adapters/exports/shareSheet';
import { UserError } from '../../utils/UserError';
import type { DocumentSnapshot } from '../documents/documentSnapshot';
import { EXPORT_FORMATS, type ExportFormat } from './exportFormats';
import { createStagingPath, deleteExpiredExports, deleteStagedPath } from './exportStaging';
import { ExportCancelledError, reportProgress, type ExportTask } from './exportTask';
import { getDocumentStem, planClientPackage, planMonthlyPackage } from './packageLayout';
import { writeDocument } from './writeDocument';
import { writePackage } from './writePackage';

interface ExportFile {
  /** The name without the extension. */
  stem: string;
  format: ExportFormat;
  writeToPath: (path: string) => Promise<void>;
}

/** A file that no app received is deleted at once. Any other stays until it expires. */
async function writeAndShareFile(
  task: ExportTask,
  { stem, format, writeToPath }: ExportFile,
): Promise<ShareOutcome> {
  const { cacheFiles, shareSheet, createId } = task.adapters;
  const { extension, mimeType } = EXPORT_FORMATS[format];
  const fileName = stem + extension;
  const stagingPath = createStagingPath(createId());
  const path = `${stagingPath}/${fileName}`;

  let outcome: ShareOutcome = 'cancelled';
  try {
    await reportProgress(task, { stage: 'writingDocuments' });
    await deleteExpiredExports(cacheFiles);
    await writeToPath(path);
    await reportProgress(task, undefined);
    outcome = await shareSheet
      .shareFile({ uri: cacheFiles.getUri(path), fileName, mimeType })
      .catch((cause: unknown) => {
        throw new UserError('exports.shareFailed', {}, { cause });
      });
    return outcome;
  } catch (cause) {
    if (task.signal.aborted || cause instanceof ExportCancelledError) return 'cancelled';
    throw cause instanceof UserError ? cause : new UserError('exports.writeFailed', {}, { cause });
  } finally {
    if (outcome === 'cancelled') await deleteStagedPath(cacheFiles, stagingPath);
  }
}

/** Shares one client's PDF, workbook or package. It changes no record. */
export function shareClientExport(
  task: ExportTask,
  snapshot: DocumentSnapshot,
  format: ExportFormat,
): Promise<ShareOutcome> {
  return writeAndShareFile(task, {
    stem: getDocumentStem(snapshot, task.locale),
    format,
    writeToPath: (path) =>
      format === 'zip'
        ? writePackage(task, [planClientPackage(snapshot, task.locale)], path)
        : writeDocument(task, snapshot, format, path),
  });
}

/** Shares a package with a directory per snapshot. It changes no record. */
export function shareMonthlyExport(
  task: ExportTask,
  month: string,
  snapshots: readonly DocumentSnapshot[],
): Promise<ShareOutcome> {
  return writeAndShareFile(task, {
    stem: `${task.locale.t('documents.monthlyPackage')} - ${month}`,
    format: 'zip',
    writeToPath: (path) => writePackage(task, planMonthlyPackage(snapshots, task.locale), path),
  });
}
