import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useAdapters } from './useAdapters';

/** A new job has its id from the start, so that its draft and files have an owner before Save. */
export function useOpenNewJob() {
  const { createId } = useAdapters();
  // Kept until the calling screen is focused again, so that a double tap opens one editor.
  const jobIdRef = useRef<string>(undefined);
  useFocusEffect(
    useCallback(() => {
      jobIdRef.current = undefined;
    }, []),
  );

  return function openNewJob(params: { clientId?: string } = {}) {
    jobIdRef.current ??= createId();
    router.navigate({ pathname: '/jobs/[jobId]', params: { ...params, jobId: jobIdRef.current } });
  };
}
