// Checks that compare the phrases of the whole text with each other.
import type { Cursor } from '../Cursor';
import type { Phrase } from '../phrase';
import { getHead, isSentenceEnd } from './spans';

function hasConflict(phrases: Phrase[], kind: 'rate' | 'discount' | 'markup'): boolean {
  const values = phrases.flatMap((phrase) =>
    phrase.kind === kind ? JSON.stringify(phrase.value) : [],
  );
  return new Set(values).size > 1;
}

/** Reads "2 ore tariffa 35, 1 ora tariffa 50" as two entries with a rate each. */
function bindRatesToHours(cursor: Cursor, phrases: Phrase[]): Phrase[] | undefined {
  const boundPhrases: Phrase[] = [];
  for (const phrase of phrases) {
    if (phrase.kind !== 'rate') {
      boundPhrases.push(phrase);
      continue;
    }
    const labour = boundPhrases.pop();
    if (labour?.kind !== 'labour' || labour.value.rateCents !== undefined) return undefined;
    const description = { start: labour.end, end: phrase.start };
    if (getHead(cursor, description, isSentenceEnd).end < description.end) return undefined;
    const value = { ...labour.value, rateCents: phrase.value };
    boundPhrases.push({ ...labour, value, description, end: phrase.end });
  }
  return boundPhrases;
}

/** Removes rates, discounts and markups that contradict each other. */
export function rejectConflictingValues(cursor: Cursor, allPhrases: Phrase[]): Phrase[] {
  const boundPhrases = hasConflict(allPhrases, 'rate')
    ? bindRatesToHours(cursor, allPhrases)
    : undefined;
  const phrases = boundPhrases ?? allPhrases;
  const rejectedKinds: Phrase['kind'][] = (['rate', 'discount', 'markup'] as const).filter((kind) =>
    hasConflict(phrases, kind),
  );
  return phrases.filter((phrase) => !rejectedKinds.includes(phrase.kind));
}

/** A markup that stands apart from any material must leave no doubt about its lines. */
export function rejectUnusedMarkups(_cursor: Cursor, phrases: Phrase[]): Phrase[] {
  const materials = phrases.filter((phrase) => phrase.kind === 'material');
  const hasTarget = materials.some(({ value }) => value.markupPct === undefined);
  return phrases.filter(
    (phrase) =>
      phrase.kind !== 'markup' || (hasTarget && (phrase.appliesToAll || materials.length === 1)),
  );
}

/** Counts "2 ore e 1 ora, in totale 3 ore" once. If the sum disagrees, no hours are kept. */
export function rejectRestatedHours(_cursor: Cursor, phrases: Phrase[]): Phrase[] {
  const entries = phrases.filter((phrase) => phrase.kind === 'labour');
  const sum = entries.find((entry) => entry.isSum);
  if (!sum || entries.length === 1) return phrases;
  const otherMinutes = entries
    .filter((entry) => entry !== sum)
    .reduce((total, entry) => total + entry.value.minutes, 0);
  return phrases.filter((phrase) =>
    otherMinutes === sum.value.minutes ? phrase !== sum : phrase.kind !== 'labour',
  );
}
