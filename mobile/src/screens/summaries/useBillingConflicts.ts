import { useMemo } from 'react';
import { useTable } from '../../hooks/useTables';
import { findBillingConflicts } from '../../services/summaries/billingConflicts';

export function useBillingConflicts(clientId: string, summaryId: string) {
  const job = useTable('job');
  const summary = useTable('summary');
  return useMemo(
    () => findBillingConflicts({ job, summary }, clientId, summaryId),
    [job, summary, clientId, summaryId],
  );
}
