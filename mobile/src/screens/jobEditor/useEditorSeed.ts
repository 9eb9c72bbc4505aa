import { useEffect, useEffectEvent, useState } from 'react';
import { createJobFormValues } from '../../forms/jobForm';
import { useAccount } from '../../hooks/useAccount';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import type { JobDraft } from '../../services/jobs/jobDrafts';
import { startJobEdit, type JobEditRequest } from '../../services/jobs/startJobEdit';

export interface EditorSeed extends JobDraft {
  jobId: string;
  isRestoredDraft: boolean;
}

/** Loads what the editor starts from, once: a later sync never resets the form. */
export function useEditorSeed(request: JobEditRequest) {
  const { database } = useAccount();
  const { createId } = useAdapters();
  const formatters = useFormatters();
  const [result, setResult] = useState<{ seed?: EditorSeed; error?: unknown }>({});

  const loadSeed = useEffectEvent(async (): Promise<EditorSeed> => {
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
    loadSeed().then(
      (seed) => setResult({ seed }),
      (error: unknown) => setResult({ error }),
    );
  }, []);

  return result;
}
