import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useProGuard } from '../../hooks/useProGuard';
import type { ExportFormat } from '../../services/exports/exportFormats';
import { readClientSnapshot } from '../../services/exports/exportSelection';
import type { MonthRange } from '../../utils/monthRanges';
import { useDocumentShare } from './useDocumentShare';

/** `startExport` covers all the client's jobs unless it is given a range. */
export function useClientExportAction(clientId: string) {
  const { database } = useAccount();
  const runWithPro = useProGuard();
  const { activeExport, shareDocument } = useDocumentShare();
  const sharing = useAsyncAction(async (format: ExportFormat, range?: MonthRange) =>
    shareDocument(await readClientSnapshot(database, clientId, range), format),
  );

  return {
    activeExport,
    startExport: (format: ExportFormat, range?: MonthRange) =>
      runWithPro(() => sharing.run(format, range)),
  };
}
