import { debounce } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useMemo } from 'react';
import { showErrorToast } from '../../components/Toasts';
import type { JobForm } from '../../forms/jobForm';
import { useAccount } from '../../hooks/useAccount';
import { useAdapters } from '../../hooks/useAdapters';
import { deleteJobDraft, saveJobDraft } from '../../services/jobs/jobDrafts';
import type { InitialEditorState } from './useInitialEditorState';

const AUTOSAVE_DELAY_MS = 250;

/**
 * Stores the form as a draft after each pause in typing and when the app leaves the foreground.
 * Call the returned function before deleting the draft, so that no delayed write recreates it.
 */
export function useDraftAutosave(form: JobForm, initialState: InitialEditorState): () => void {
  const { database } = useAccount();
  const { foregroundMonitor } = useAdapters();
  const { getValues, subscribe } = form;

  const writeDraft = useMemo(
    () =>
      debounce(() => {
        const { jobId, baseline } = initialState;
        const values = getValues();
        const hasChanges = initialState.isRestoredDraft || !isEqual(values, initialState.values);
        const write = hasChanges
          ? saveJobDraft(database, jobId, { baseline, values })
          : deleteJobDraft(database, jobId);
        write.catch(showErrorToast);
      }, AUTOSAVE_DELAY_MS),
    [database, getValues, initialState],
  );

  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => writeDraft() }),
    [subscribe, writeDraft],
  );
  useEffect(() => foregroundMonitor.subscribe(writeDraft.flush), [foregroundMonitor, writeDraft]);
  useEffect(() => writeDraft.cancel, [writeDraft]);

  return writeDraft.flush;
}
