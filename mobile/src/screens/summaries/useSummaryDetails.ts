import type { Summary } from '@mastrino/core';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../../hooks/useAccount';
import { useSettings, useTables } from '../../hooks/useTables';
import { describeError } from '../../i18n/describeError';
import { readSummaryDetails, type SummaryDetails } from '../../services/summaries/summaryDetails';

/** Reloads when the summary or one of its jobs changes, and keeps the last result meanwhile. */
export function useSummaryDetails(summary: Summary) {
  const { database } = useAccount();
  const { currency } = useSettings();
  // A write to a job's lines also replaces the job's row.
  const jobRows = useTables(
    useShallow((tables) => summary.jobIds.map((jobId) => tables.job.get(jobId))),
  );
  const [result, setResult] = useState<{ details?: SummaryDetails; errorMessage?: string }>({});

  useEffect(() => {
    // Transactions run in order, so the last result to arrive is the newest.
    readSummaryDetails(database, summary.id).then(
      (details) => setResult({ details }),
      (error: unknown) => setResult({ errorMessage: describeError(error) }),
    );
  }, [database, summary, jobRows, currency]);

  return result;
}
