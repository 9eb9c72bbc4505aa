import type { Currency } from '@mastrino/core';
import { useEffect, useRef, useState } from 'react';
import type { ShareOutcome } from '../../adapters/exports/shareSheet';
import { showErrorToast } from '../../components/Toasts';
import { useAccount } from '../../hooks/useAccount';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { createDocumentLocale } from '../../services/documents/documentLocale';
import type { DocumentSnapshot } from '../../services/documents/documentSnapshot';
import type { ExportFormat } from '../../services/exports/exportFormats';
import type { ExportProgress, ExportTask } from '../../services/exports/exportTask';
import { shareClientExport, shareMonthlyExport } from '../../services/exports/shareExport';
import { confirmMissingAttachments } from './confirmMissingAttachments';

export interface ActiveExport extends ExportProgress {
  cancelExport: () => void;
}

/**
 * Creates a file and offers it in the share sheet. The screen passes `activeExport` to an
 * `ExportProgressDialog`. The functions never reject: a failure is shown, and gives "cancelled".
 */
export function useDocumentShare() {
  const adapters = useAdapters();
  const { attachments } = useAccount();
  const formatters = useFormatters();
  const [activeExport, setActiveExport] = useState<ActiveExport>();
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runExport(
    currency: Currency,
    shareExport: (task: ExportTask) => Promise<ShareOutcome>,
  ): Promise<ShareOutcome> {
    if (controllerRef.current) return 'cancelled';
    const controller = new AbortController();
    controllerRef.current = controller;
    const { signal } = controller;
    const locale = createDocumentLocale(formatters.language, currency);
    try {
      return await new Promise<ShareOutcome>((resolve, reject) => {
        // The printer cannot be interrupted, so Cancel does not wait for the export to stop.
        function cancelExport() {
          controller.abort();
          resolve('cancelled');
        }
        shareExport({
          adapters,
          attachments,
          locale,
          signal,
          onProgress(progress) {
            if (!signal.aborted) setActiveExport(progress && { ...progress, cancelExport });
          },
          confirmMissingAttachments: (missing) => confirmMissingAttachments(missing, locale),
        }).then(resolve, reject);
      });
    } catch (error) {
      showErrorToast(error);
      return 'cancelled';
    } finally {
      controllerRef.current = undefined;
      setActiveExport(undefined);
    }
  }

  return {
    activeExport,
    shareDocument: (snapshot: DocumentSnapshot, format: ExportFormat) =>
      runExport(snapshot.currency, (task) => shareClientExport(task, snapshot, format)),
    shareMonth: (month: string, snapshots: readonly DocumentSnapshot[]) =>
      runExport(formatters.currency, (task) => shareMonthlyExport(task, month, snapshots)),
  };
}
