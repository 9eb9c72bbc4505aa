import { FileUnavailableError } from '../attachments/FileUnavailableError';
import {
  ExportCancelledError,
  reportProgress,
  type ExportTask,
  type MissingAttachment,
} from './exportTask';
import type { ClientLayout } from './packageLayout';

/**
 * Downloads the attachments of `layouts`, and asks the user about unavailable ones. Resolves
 * with the path in `documentFiles` of each available one, by id.
 */
export async function downloadAttachments(
  task: ExportTask,
  layouts: readonly ClientLayout[],
): Promise<Map<string, string>> {
  const { signal } = task;
  const items = layouts.flatMap(({ attachments, snapshot }) =>
    attachments.map(({ attachment, job }) => ({
      attachment,
      job,
      clientName: snapshot.client.name,
    })),
  );
  const pathsById = new Map<string, string>();
  const missingAttachments: MissingAttachment[] = [];

  for (const [index, item] of items.entries()) {
    const { id } = item.attachment;
    const onProgress = (fraction: number) =>
      task.onProgress({ stage: 'downloading', fraction: (index + fraction) / items.length });
    try {
      pathsById.set(id, await task.attachments.ensureLocalFile(id, { signal, onProgress }));
    } catch (error) {
      if (signal.aborted || !(error instanceof FileUnavailableError)) throw error;
      missingAttachments.push({ ...item, reason: error.reason });
    }
  }

  if (missingAttachments.length > 0) {
    await reportProgress(task, undefined);
    if (!(await task.confirmMissingAttachments(missingAttachments)))
      throw new ExportCancelledError();
  }
  return pathsById;
}
