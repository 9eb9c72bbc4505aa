interface Versioned {
  updatedAt: number;
}

/** The `updatedAt` of an edit: above the version it was made on, whatever the device's clock says. */
export function getNextUpdatedAt(now: number, previousUpdatedAt = 0): number {
  return Math.max(now, previousUpdatedAt + 1);
}

/** The newest `updatedAt` wins. On a tie the server's copy does, so that all devices converge. */
export function isDeviceCopyNewer(deviceCopy: Versioned, serverCopy: Versioned): boolean {
  return deviceCopy.updatedAt > serverCopy.updatedAt;
}
