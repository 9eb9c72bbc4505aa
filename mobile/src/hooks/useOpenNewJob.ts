import { router } from 'expo-router';
import { useAdapters } from './useAdapters';

/** A new job has its id from the start, so that its draft and files have an owner before Save. */
export function useOpenNewJob() {
  const { createId } = useAdapters();
  return (params: { clientId?: string } = {}) =>
    router.navigate({ pathname: '/jobs/[jobId]', params: { ...params, jobId: createId() } });
}
