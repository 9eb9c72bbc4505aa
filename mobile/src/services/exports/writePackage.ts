import { sumBy } from 'es-toolkit/math';
import { UserError } from '../../utils/UserError';
import { downloadAttachments } from './downloadAttachments';
import { DOCUMENT_FORMATS, EXPORT_FORMATS } from './exportFormats';
import { deleteStagedPath } from './exportStaging';
import { reportProgress, type ExportTask } from './exportTask';
import { ATTACHMENTS_DIRECTORY, type ClientLayout } from './packageLayout';
import { writeDocument } from './writeDocument';
import { writeFile } from './writeFile';
import { writeZip, type ZipFile } from './zipWriter';

/** jszip writes no ZIP64, so a package ends at 4 GiB and 65,535 entries, documents included. */
const PACKAGE_LIMITS = { attachmentBytes: 4e9, attachmentCount: 60_000 };

const PROGRESS_INTERVAL_MS = 50;

type PackageFile = ZipFile & { sizeBytes: number };

function assertWithinLimits(layouts: readonly ClientLayout[]): void {
  const attachments = layouts.flatMap((layout) => layout.attachments);
  if (
    attachments.length > PACKAGE_LIMITS.attachmentCount ||
    sumBy(attachments, ({ attachment }) => attachment.sizeBytes) > PACKAGE_LIMITS.attachmentBytes
  )
    throw new UserError('exports.packageTooLarge');
}

/** Writes a client's documents to `workDirectory`, and lists them with the attachments. */
async function prepareClientFiles(
  task: ExportTask,
  { snapshot, directory, documentStem, attachments }: ClientLayout,
  attachmentPathsById: ReadonlyMap<string, string>,
  workDirectory: string,
): Promise<PackageFile[]> {
  const { cacheFiles, documentFiles } = task.adapters;
  const { t } = task.locale;
  const files: PackageFile[] = [];

  async function stageFile(fileName: string, writeToPath: (stagedPath: string) => Promise<void>) {
    const stagedPath = `${workDirectory}/${directory}${fileName}`;
    await writeToPath(stagedPath);
    files.push({
      path: directory + fileName,
      sizeBytes: (await cacheFiles.getSize(stagedPath)) ?? 0,
      openReader: () => cacheFiles.openReader(stagedPath),
    });
  }

  for (const format of DOCUMENT_FORMATS) {
    const fileName = documentStem + EXPORT_FORMATS[format].extension;
    await stageFile(fileName, (path) => writeDocument(task, snapshot, format, path));
  }

  const missingFileNames: string[] = [];
  for (const { attachment, fileName } of attachments) {
    const localPath = attachmentPathsById.get(attachment.id);
    if (localPath === undefined) {
      missingFileNames.push(fileName);
      continue;
    }
    files.push({
      path: directory + ATTACHMENTS_DIRECTORY + fileName,
      sizeBytes: attachment.sizeBytes,
      openReader: () => documentFiles.openReader(localPath),
    });
  }

  // A text file tells the recipient which attachments are omitted.
  if (missingFileNames.length > 0) {
    const text = [t('documents.missingAttachmentsIntro'), ...missingFileNames, ''].join('\r\n');
    await stageFile(`${t('documents.missingAttachmentsFile')}.txt`, (path) =>
      writeFile(cacheFiles, path, (writer) => writer.writeChunk(new TextEncoder().encode(text))),
    );
  }
  return files;
}

/** Writes a ZIP package to `path` in `cacheFiles`. */
export async function writePackage(
  task: ExportTask,
  layouts: readonly ClientLayout[],
  path: string,
): Promise<void> {
  const { cacheFiles } = task.adapters;
  assertWithinLimits(layouts);
  const attachmentPathsById = await downloadAttachments(task, layouts);

  const workDirectory = `${path}.parts`;
  const files: PackageFile[] = [];
  for (const [index, layout] of layouts.entries()) {
    await reportProgress(task, { stage: 'writingDocuments', fraction: index / layouts.length });
    files.push(...(await prepareClientFiles(task, layout, attachmentPathsById, workDirectory)));
  }

  const directories = layouts.map((layout) => layout.directory + ATTACHMENTS_DIRECTORY);
  const totalByteCount = sumBy(files, (file) => file.sizeBytes);
  let nextReportAt = 0;
  await writeFile(cacheFiles, path, (writer) =>
    writeZip({ directories, files }, writer, async (readByteCount) => {
      if (performance.now() < nextReportAt) return;
      await reportProgress(task, { stage: 'packing', fraction: readByteCount / totalByteCount });
      nextReportAt = performance.now() + PROGRESS_INTERVAL_MS;
    }),
  );
  await deleteStagedPath(cacheFiles, workDirectory);
}
