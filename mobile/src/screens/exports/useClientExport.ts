import { useMemo, useState } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useTable, useTables } from '../../hooks/useTables';
import type { ExportFormat } from '../../services/exports/exportFormats';
import { getClientRangePresets, type RangePreset } from '../../services/exports/exportSelection';
import { listClientJobsInRange } from '../../stores/selectors';
import type { MonthRange } from '../../utils/monthRanges';
import { buildMonthSections } from '../../utils/sections';
import { useClientExportAction } from './useClientExportAction';

export function useClientExport(clientId: string) {
  const formatters = useFormatters();
  const client = useTables((tables) => tables.client.get(clientId));
  const jobTable = useTable('job');
  const { activeExport, startExport } = useClientExportAction(clientId);

  const presets = useMemo(() => getClientRangePresets(jobTable, clientId), [jobTable, clientId]);
  const [{ range, preset }, setSelection] = useState<{ range: MonthRange; preset?: RangePreset }>({
    range: presets.month,
    preset: 'month',
  });
  const jobs = useMemo(
    () => listClientJobsInRange(jobTable, clientId, range),
    [jobTable, clientId, range],
  );
  const sections = useMemo(() => buildMonthSections(jobs, formatters), [jobs, formatters]);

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
    startExport: (format: ExportFormat) => startExport(format, range),
  };
}
