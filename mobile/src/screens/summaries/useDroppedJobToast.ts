import type { Summary } from '@mastrino/core';
import { differenceBy } from 'es-toolkit/array';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { showToast } from '../../components/Toasts';
import { useTables } from '../../hooks/useTables';
import { getJobTitle } from '../../i18n/getJobTitle';
import { listDroppedJobs } from '../../services/summaries/summaryJobs';

/** Shows a toast when a job of the open `summary` is deleted or moved to another client. */
export function useDroppedJobToast(summary: Summary): void {
  const { t } = useTranslation();
  const droppedJobs = useTables(useShallow((tables) => listDroppedJobs(summary, tables.job)));
  const announcedJobs = useRef(droppedJobs);
  const isOpen = summary.status === 'open' && !summary.deleted;

  useEffect(() => {
    const newJobs = differenceBy(droppedJobs, announcedJobs.current, (job) => job.id);
    announcedJobs.current = droppedJobs;
    const [job] = newJobs;
    if (!job || !isOpen) return;

    const title = getJobTitle(job, t);
    showToast(
      newJobs.length > 1
        ? t('summaries.dropped.several', { count: newJobs.length })
        : t(job.deleted ? 'summaries.dropped.deleted' : 'summaries.dropped.moved', { title }),
    );
  }, [droppedJobs, isOpen, t]);
}
