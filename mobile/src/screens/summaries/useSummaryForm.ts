import type { Summary } from '@mastrino/core';
import { intersection } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { z } from 'zod';
import {
  createNewSummaryFormValues,
  createSummaryFormValues,
  summaryFormSchema,
} from '../../forms/summaryForm';
import { useAccount } from '../../hooks/useAccount';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useGoBack } from '../../hooks/useGoBack';
import { useTable } from '../../hooks/useTables';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useValidationMessage } from '../../hooks/useValidationMessage';
import {
  addJobs,
  changeClient,
  changeRange,
  groupSelectableJobs,
  removeJobs,
} from '../../services/summaries/jobSelection';
import { saveSummary } from '../../services/summaries/summaryLifecycle';
import type { LocalJob } from '../../stores/recordStore';
import type { MonthRange } from '../../utils/monthRanges';
import { useBillingConflicts } from './useBillingConflicts';

export type SummaryFormController = ReturnType<typeof useSummaryForm>;

/**
 * Changes the jobs of `summary` or, without one, creates a summary. A sync never resets the fields.
 */
export function useSummaryForm(summary: Summary | undefined, initialClientId?: string) {
  const { database } = useAccount();
  const { createId } = useAdapters();
  const goBack = useGoBack();
  const getValidationMessage = useValidationMessage();
  const jobTable = useTable('job');
  const [summaryId] = useState(() => summary?.id ?? createId());
  const [baseline] = useState(
    () => summary && createSummaryFormValues(database.getTables(), summary),
  );
  const [fields, setFields] = useState(
    () => baseline ?? createNewSummaryFormValues(database.getTables(), initialClientId),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const allowLeaving = useUnsavedChangesGuard(baseline !== undefined && !isEqual(baseline, fields));

  const conflicts = useBillingConflicts(fields.clientId, summaryId);
  const selection = useMemo(
    () => groupSelectableJobs(fields, jobTable, conflicts),
    [fields, jobTable, conflicts],
  );

  // A selected job that was deleted or moved to another client is not saved.
  const visibleJobIds = selection.selectedJobs.map((job) => job.id);
  const result = summaryFormSchema.safeParse({
    ...fields,
    jobIds: intersection(fields.jobIds, visibleJobIds),
  });
  const errors = isSubmitted && result.error ? z.flattenError(result.error).fieldErrors : {};

  const submission = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (!result.success) return;
    await saveSummary(database, summaryId, { baseline, edited: result.data });
    allowLeaving();
    if (baseline) goBack();
    else router.replace(`/summaries/${summaryId}`);
  });

  return {
    ...selection,
    fields,
    conflicts,
    submission,
    isNew: !baseline,
    clientError: getValidationMessage(errors.clientId?.[0]),
    jobsError: errors.clientId ? undefined : getValidationMessage(errors.jobIds?.[0]),
    selectClient: (clientId: string) => setFields(changeClient(fields, clientId, jobTable)),
    selectRange: (range: MonthRange) => setFields(changeRange(fields, range, jobTable)),
    setJobsSelected: (jobs: readonly LocalJob[], isSelected: boolean) =>
      setFields((current) => (isSelected ? addJobs(current, jobs) : removeJobs(current, jobs))),
  };
}
