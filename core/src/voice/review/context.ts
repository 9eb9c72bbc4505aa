// The words around a phrase can show that it is not to be billed.
import type { Cursor } from '../cursor';
import { isUnpricedMaterial, type Phrase, type Span } from '../phrase';
import type { Term } from '../vocabulary/types';
import {
  consistsOf,
  containsMatch,
  containsTerm,
  endsWithTerm,
  getGapBefore,
  getHead,
  getTail,
  isSentenceEnd,
  startsWithTerm,
  trimStart,
} from './spans';

/** Words that may stand between a term and the phrase it governs: "non ho usato le 3 prese". */
const TRANSPARENT_TERMS: Term[] = ['functionWord', 'filler', 'workVerb', 'day', 'link'];
const KEYWORD_TERMS: Term[] = ['rate', 'discount', 'markup'];
const WORK_TERMS: Term[] = ['speaker', 'labour', 'labourKind', 'workVerb', 'serviceVerb'];
const NOT_HOURLY_TERMS: Term[] = ['notRateAfter', 'total'];

function isGovernedBy(cursor: Cursor, before: Span, term: Term): boolean {
  for (let end = before.end; end > before.start; end--) {
    if (endsWithTerm(cursor, { start: before.start, end }, term)) return true;
    if (!cursor.moveTo(end - 1).isAtAny(TRANSPARENT_TERMS) || cursor.isAt('sequence')) break;
  }
  return false;
}

/** "non fare lo sconto del 10%", "ordinare 3 prese", "se paga subito sconto 5%". */
function isHypothetical(cursor: Cursor, before: Span): boolean {
  return (
    isGovernedBy(cursor, before, 'negation') ||
    isGovernedBy(cursor, before, 'plannedBefore') ||
    containsTerm(cursor, before, 'condition')
  );
}

/** "almeno 2 ore", "sconto 2 ore", "3 prese da ordinare", "1 hour no charge". */
function isQualified(cursor: Cursor, before: Span, after: Span): boolean {
  const followsKeyword = KEYWORD_TERMS.some((term) => endsWithTerm(cursor, before, term));
  return (
    (followsKeyword && !endsWithTerm(cursor, before, 'noChange')) ||
    endsWithTerm(cursor, before, 'bound') ||
    startsWithTerm(cursor, after, 'condition') ||
    startsWithTerm(cursor, after, 'plannedAfter') ||
    containsTerm(cursor, after, 'unbilled')
  );
}

/** Whether `clause` has a subject of its own, and no word for work: "the boiler runs for". */
function isOtherTopic(cursor: Cursor, clause: Span): boolean {
  return (
    !consistsOf(cursor, clause, TRANSPARENT_TERMS) &&
    !containsMatch(cursor, clause, () => cursor.isAtAny(WORK_TERMS))
  );
}

/** "call back in about 2 hours", "lasciare asciugare per 4 ore", "24 ore di garanzia". */
function isOtherDuration(cursor: Cursor, before: Span, after: Span): boolean {
  const isApproximate = endsWithTerm(cursor, before, 'approximately');
  const lead = { start: before.start, end: isApproximate ? before.end - 1 : before.end };
  return (
    (endsWithTerm(cursor, lead, 'timePreposition') && !endsWithTerm(cursor, lead, 'completedIn')) ||
    (endsWithTerm(cursor, lead, 'durationPreposition') && isOtherTopic(cursor, lead)) ||
    isGovernedBy(cursor, before, 'notLabourBefore') ||
    startsWithTerm(cursor, after, 'notLabourAfter')
  );
}

/** "2 operai, 3 ore", "2 hours a day". */
function isMultiplied(cursor: Cursor, gapBefore: Span, gapAfter: Span): boolean {
  return (
    containsTerm(cursor, getTail(cursor, gapBefore, isSentenceEnd), 'multiplier') ||
    containsTerm(cursor, getHead(cursor, gapAfter, isSentenceEnd), 'multiplier')
  );
}

/** "200 al giorno", "100 euro in tutto", "8 euro al metro". */
function isNotHourly(cursor: Cursor, after: Span): boolean {
  if (NOT_HOURLY_TERMS.some((term) => startsWithTerm(cursor, after, term))) return true;
  return startsWithTerm(cursor, after, 'per') && cursor.isAt('unit');
}

/** Things that a remark counts: "tested 8 circuits", "mind the 2 dogs", "2 radiators are cold". */
function isOnlyMentioned(cursor: Cursor, before: Span, after: Span): boolean {
  const continuesClause =
    endsWithTerm(cursor, before, 'functionWord') ||
    (endsWithTerm(cursor, before, 'remark') && !endsWithTerm(cursor, before, 'filler'));
  return (
    isGovernedBy(cursor, before, 'serviceVerb') ||
    (continuesClause && isOtherTopic(cursor, before)) ||
    startsWithTerm(cursor, trimStart(cursor, after, ['functionWord']), 'predicate')
  );
}

function hasOtherMeaning(cursor: Cursor, phrase: Phrase, before: Span, after: Span): boolean {
  switch (phrase.kind) {
    case 'labour':
      return (
        isOtherDuration(cursor, before, after) ||
        startsWithTerm(cursor, after, 'deduct') ||
        (phrase.value.rateCents !== undefined && isNotHourly(cursor, after))
      );
    case 'rate':
      return endsWithTerm(cursor, before, 'notRateBefore') || isNotHourly(cursor, after);
    case 'discount':
      return startsWithTerm(cursor, after, 'onPart') || startsWithTerm(cursor, after, 'each');
    case 'material':
      if (isUnpricedMaterial(phrase) && isOnlyMentioned(cursor, before, after)) return true;
      return endsWithTerm(cursor, before, 'sizePrefix') && !endsWithTerm(cursor, before, 'filler');
    default:
      return false;
  }
}

/** Whether `phrase` is the next item of a list: "3 prese, 2 placche e un interruttore". */
function continuesList(cursor: Cursor, previous: Phrase | undefined, phrase: Phrase): boolean {
  if (previous?.kind !== phrase.kind) return false;
  const gap = { start: previous.end, end: phrase.start };
  return getHead(cursor, gap, isSentenceEnd).end === gap.end && consistsOf(cursor, gap, ['and']);
}

export function selectBillablePhrases(cursor: Cursor, allPhrases: Phrase[]): Phrase[] {
  const phrases = allPhrases.filter((phrase) => phrase.kind !== 'note');
  let isInHypothesis = false;
  return phrases.filter((phrase, index) => {
    const gapBefore = getGapBefore(cursor, phrases, index);
    const gapAfter = getGapBefore(cursor, phrases, index + 1);
    const before = getTail(cursor, gapBefore);
    const after = getHead(cursor, gapAfter);
    const isListItem = continuesList(cursor, phrases[index - 1], phrase);

    isInHypothesis = (isInHypothesis && isListItem) || isHypothetical(cursor, before);
    if (isInHypothesis) return false;
    if (phrase.kind === 'material' && phrase.isTentative && !isListItem) return false;
    if (phrase.kind === 'labour' && isMultiplied(cursor, gapBefore, gapAfter)) return false;
    return !isQualified(cursor, before, after) && !hasOtherMeaning(cursor, phrase, before, after);
  });
}
