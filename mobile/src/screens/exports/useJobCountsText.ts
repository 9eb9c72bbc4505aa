import { sumBy } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useTables } from '../../hooks/useTables';
import type { LocalJob } from '../../stores/recordStore';
import { groupAttachmentsByJob } from '../../stores/selectors';

/** The returned function gives "3 jobs · 2 attachments (1.2 MB)". */
export function useJobCountsText() {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const attachmentsByJobId = useTables((tables) => groupAttachmentsByJob(tables.attachment));

  return (jobs: readonly LocalJob[]): string => {
    const jobCount = t('common.jobCount', { count: jobs.length });
    const attachments = jobs.flatMap((job) => attachmentsByJobId.get(job.id) ?? []);
    if (attachments.length === 0) return jobCount;
    const size = formatFileSize(sumBy(attachments, (attachment) => attachment.sizeBytes));
    return `${jobCount} · ${t('common.attachmentCount', { count: attachments.length })} (${size})`;
  };
}
