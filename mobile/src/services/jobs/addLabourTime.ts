import { LIMITS } from '@mastrino/core';
import { upsertById } from '../../utils/collections';
import type { LabourEntryContent } from './jobContent';

/**
 * Extends the last entry, unless it has its own rate or note or would exceed the limit per entry.
 * One of `storedEntries` is never extended: two devices would overwrite each other's added time.
 */
export function addLabourTime(
  entries: readonly LabourEntryContent[],
  minutes: number,
  createId: () => string,
  storedEntries: readonly LabourEntryContent[] = [],
): LabourEntryContent[] {
  const lastEntry = entries.at(-1);
  const canExtend =
    lastEntry &&
    !storedEntries.some(({ id }) => id === lastEntry.id) &&
    lastEntry.rateCents === undefined &&
    !lastEntry.note &&
    lastEntry.minutes + minutes <= LIMITS.minutesPerEntry;
  return upsertById(
    entries,
    canExtend
      ? { ...lastEntry, minutes: lastEntry.minutes + minutes }
      : { id: createId(), minutes },
  );
}
