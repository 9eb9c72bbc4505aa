import { LIMITS } from '@mastrino/core';
import { upsertById } from '../../utils/collections';
import type { LabourEntryContent } from './jobContent';

/** Extends the last entry, unless it has its own rate or note or would exceed the limit per entry. */
export function addLabourTime(
  entries: readonly LabourEntryContent[],
  minutes: number,
  createId: () => string,
): LabourEntryContent[] {
  const lastEntry = entries.at(-1);
  const canExtend =
    lastEntry &&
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
