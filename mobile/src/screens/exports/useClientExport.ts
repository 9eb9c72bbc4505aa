import { useMemo, useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useTable, useTables } from '../../hooks/useTables';
import { readDocumentSnapshot, type MonthRange } from '../../services/documents/documentSnapshot';
import type { ExportFormat } from '../../services/exports/exportFormats';
import {
  getClientRangePresets,
  listClientJobsInRange,
  type RangePreset,
} from '../../services/exports/exportSelection';
import { groupByMonth } from '../../utils/sections';
import { useProGuard } from '../pro/useProGuard';
import { useDocumentShare } from './useDocumentShare';

export function useClientExport(clientId: string) {
  const { database } = useAccount();
  const formatters = useFormatters();
  const client = useTables((tables) => tables.client.get(clientId));
  const jobTable = useTable('job');
  const runWithPro = useProGuard();
  const { activeExport, shareDocument } = useDocumentShare();

  const presets = useMemo(() => getClientRangePresets(jobTable, clientId), [jobTable, clientId]);
  const [{ range, preset }, setSelection] = useState<{ range: MonthRange; preset?: RangePreset }>({
    range: presets.month,
    preset: 'month',
  });
  const jobs = useMemo(
    () => listClientJobsInRange(jobTable, clientId, range),
    [jobTable, clientId, range],
  );
  const sections = useMemo(() => groupByMonth(jobs, formatters), [jobs, formatters]);

  const sharing = useAsyncAction(async (format: ExportFormat) => {
    const scope = { clientId, ...range, jobIds: jobs.map((job) => job.id) };
    await shareDocument(await readDocumentSnapshot(database, scope), format);
  });

  return {
    client,
    jobs,
    sections,
    range,
    preset,
    latestMonth: presets.month.toMonth,
    activeExport,
    selectRange: (newRange: MonthRange) => setSelection({ range: newRange }),
    selectPreset: (name: RangePreset) => setSelection({ range: presets[name], preset: name }),
    startExport: (format: ExportFormat) => runWithPro(() => sharing.run(format)),
  };
}
