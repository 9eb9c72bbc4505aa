import { useEffect, useEffectEvent, useState } from 'react';
import { createJobFormValues } from '../../forms/jobForm';
import { useAccount } from '../../hooks/useAccount';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import type { JobDraft } from '../../services/jobs/jobDrafts';
import { startJobEdit, type JobEditRequest } from '../../services/jobs/startJobEdit';

export interface InitialEditorState extends JobDraft {
  jobId: string;
  isRestoredDraft: boolean;
}

/** Loads what the editor starts from, once: a later sync never resets the form. */
export function useInitialEditorState(request: JobEditRequest) {
  const { database } = useAccount();
  const { createId } = useAdapters();
  const formatters = useFormatters();
  const [result, setResult] = useState<{ initialState?: InitialEditorState; error?: unknown }>({});

  const loadInitialState = useEffectEvent(async (): Promise<InitialEditorState> => {
    const { jobId } = request;
    const draft = database.getTables().jobDraft.get(jobId);
    if (draft) return { ...draft, jobId, isRestoredDraft: true };
    const { baseline, edited } = await startJobEdit(database, request, createId);
    return {
      jobId,
      baseline,
      values: createJobFormValues(edited, formatters),
      isRestoredDraft: false,
    };
  });

  useEffect(() => {
    loadInitialState().then(
      (initialState) => setResult({ initialState }),
      (error: unknown) => setResult({ error }),
    );
  }, []);

  return result;
}
