import type { Cursor } from '../Cursor';
import { convertToNote, type Phrase, type Span } from '../phrase';
import { isAtNumeral } from '../rules/lookahead';
import type { Term } from '../vocabulary/types';
import { containsMatch, containsTerm, getGapBefore, trimStart } from './spans';

const CORRECTION_TERMS: Term[] = ['correction', 'weakCorrection'];

/** What is left of `gap` after its first correction, or undefined if it has none. */
function findCorrectedText(cursor: Cursor, gap: Span): Span | undefined {
  if (!containsMatch(cursor, gap, () => cursor.isAtAny(CORRECTION_TERMS))) return undefined;
  return trimStart(cursor, { start: cursor.index, end: gap.end }, [
    ...CORRECTION_TERMS,
    'filler',
    'link',
  ]);
}

/** After "2 ore a 35 euro anzi 3 ore" it is unclear whether the rate still holds. */
function omitsFields(original: Phrase, replacement: Phrase): boolean {
  if (original.kind === 'note' || replacement.kind === 'note') return false;
  const fields = Object.keys(replacement.value);
  return Object.keys(original.value).some((field) => !fields.includes(field));
}

/** Sends to the notes what the speaker took back: the "2 ore" of "2 ore anzi 3 ore". */
export function rejectCorrectedPhrases(cursor: Cursor, phrases: Phrase[]): Phrase[] {
  const rejected = new Set<Phrase>();
  const latestByKind = new Map<Phrase['kind'], Phrase>();
  phrases.forEach((phrase, index) => {
    latestByKind.set(phrase.kind, phrase);
    const gap = getGapBefore(cursor, phrases, index + 1);
    const rest = findCorrectedText(cursor, gap);
    if (!rest) return;

    const next = phrases[index + 1];
    const replacement = rest.start === rest.end && next?.kind !== 'note' ? next : undefined;
    const original = replacement && latestByKind.get(replacement.kind);
    if (replacement && original) {
      rejected.add(original);
      if (omitsFields(original, replacement)) rejected.add(replacement);
      return;
    }
    const hasNewValue =
      !replacement && (isAtNumeral(cursor.moveTo(rest.start)) || cursor.isAt('currency'));
    if (hasNewValue || containsTerm(cursor, gap, 'correction')) rejected.add(phrase);
  });
  return phrases.map((phrase) => (rejected.has(phrase) ? convertToNote(phrase) : phrase));
}
