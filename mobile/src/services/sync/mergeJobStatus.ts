import { isDeviceCopyNewer, type Job } from '@mastrino/core';

/**
 * Combines two copies of a job when the older one has the later status. Returns undefined if the
 * newer copy stands as it is.
 */
export function mergeJobStatus(deviceCopy: Job, serverCopy: Job): Job | undefined {
  const [newerCopy, olderCopy] = isDeviceCopyNewer(deviceCopy, serverCopy)
    ? [deviceCopy, serverCopy]
    : [serverCopy, deviceCopy];
  const { status, statusUpdatedAt = 0 } = olderCopy;
  if (statusUpdatedAt <= (newerCopy.statusUpdatedAt ?? 0)) return undefined;

  // A deletion loses to a later change of status, as it does to a later edit.
  const { deleted, updatedAt } = newerCopy;
  if (deleted) return statusUpdatedAt > updatedAt ? { ...olderCopy, updatedAt } : undefined;

  // A job that was sent to one client is still unsent for another.
  if (status === 'archived' && newerCopy.clientId !== olderCopy.clientId) return undefined;
  return { ...newerCopy, status, statusUpdatedAt };
}
