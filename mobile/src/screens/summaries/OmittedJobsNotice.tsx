import type { Summary } from '@mastrino/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useTable } from '../../hooks/useTables';
import { listOmittedJobs } from '../../services/summaries/jobSelection';
import { useSummaryActions } from './useSummaryActions';

export function OmittedJobsNotice({ summary }: { summary: Summary }) {
  const { t } = useTranslation();
  const { changeJobs } = useSummaryActions();
  const jobTable = useTable('job');
  const summaryTable = useTable('summary');
  const omittedJobs = useMemo(
    () => listOmittedJobs(summary, { job: jobTable, summary: summaryTable }),
    [summary, jobTable, summaryTable],
  );
  if (omittedJobs.length === 0) return null;

  return (
    <Notice
      message={t('summaries.omittedJobs', { count: omittedJobs.length })}
      action={{ label: t('summaries.reviewJobs'), onPress: () => changeJobs(summary.id) }}
    />
  );
}
