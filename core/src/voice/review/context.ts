// The words around a phrase can show that it is not to be billed.
import type { Cursor } from '../Cursor';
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

/** Words that may stand between a term and the phrase it applies to: "non ho usato le 3 prese". */
const SKIPPABLE_TERMS: Term[] = ['functionWord', 'filler', 'workVerb', 'day', 'link'];
const KEYWORD_TERMS: Term[] = ['rate', 'discount', 'markup'];
const WORK_TERMS: Term[] = ['speaker', 'labour', 'labourKind', 'workVerb', 'serviceVerb'];
const NOT_HOURLY_TERMS: Term[] = ['notRateAfter', 'total'];

/** Whether `before` ends with `term`, apart from skippable words, and not as a part of `exception`. */
function followsTerm(cursor: Cursor, before: Span, term: Term, exception?: Term): boolean {
  for (let end = before.end; end > before.start; end--) {
    const span = { start: before.start, end };
    if (endsWithTerm(cursor, span, term))
      return !exception || !endsWithTerm(cursor, span, exception);
    if (!cursor.moveTo(end - 1).isAtAny(SKIPPABLE_TERMS) || cursor.isAt('sequence')) break;
  }
  return false;
}

/** "I'll give her 5% off", "we'll charge 45 an hour". */
function isPricingDecision(cursor: Cursor, { kind }: Phrase, before: Span): boolean {
  return (
    (kind === 'discount' || kind === 'rate') && consistsOf(cursor, before, ['decision', 'filler'])
  );
}

/** "non fare lo sconto del 10%", "ordinare 3 prese", "se paga subito sconto 5%". */
function isHypothetical(cursor: Cursor, phrase: Phrase, before: Span): boolean {
  if (isPricingDecision(cursor, phrase, before)) return false;
  return (
    followsTerm(cursor, before, 'negation') ||
    followsTerm(cursor, before, 'plannedBefore') ||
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
    !consistsOf(cursor, clause, SKIPPABLE_TERMS) &&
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
    followsTerm(cursor, before, 'notLabourBefore', 'day') ||
    (startsWithTerm(cursor, after, 'notLabourAfter') && !startsWithTerm(cursor, after, 'day'))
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
    followsTerm(cursor, before, 'serviceVerb') ||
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

/** Whether "un sifone" is a material: "ho usato un sifone", "un sifone e 2 flessibili". */
function isConfirmedMaterial(cursor: Cursor, phrase: Phrase, before: Span, next?: Phrase): boolean {
  if (followsTerm(cursor, before, 'supplyVerb')) return true;
  return (
    consistsOf(cursor, before, ['filler']) &&
    next?.kind === 'material' &&
    !next.isTentative &&
    continuesList(cursor, phrase, next)
  );
}

/** Keeps the phrases whose surrounding words give no reason to leave them off the bill. */
export function selectBillablePhrases(cursor: Cursor, allPhrases: Phrase[]): Phrase[] {
  const phrases = allPhrases.filter((phrase) => phrase.kind !== 'note');
  const billablePhrases: Phrase[] = [];
  let isInHypothesis = false;
  for (const [index, phrase] of phrases.entries()) {
    const gapBefore = getGapBefore(cursor, phrases, index);
    const gapAfter = getGapBefore(cursor, phrases, index + 1);
    const before = getTail(cursor, gapBefore);
    const after = getHead(cursor, gapAfter);
    const previous = phrases[index - 1];
    const isListItem = continuesList(cursor, previous, phrase);

    isInHypothesis = (isInHypothesis && isListItem) || isHypothetical(cursor, phrase, before);
    if (isInHypothesis || isQualified(cursor, before, after)) continue;
    if (hasOtherMeaning(cursor, phrase, before, after)) continue;
    if (phrase.kind === 'labour' && isMultiplied(cursor, gapBefore, gapAfter)) continue;
    if (phrase.kind === 'material' && phrase.isTentative) {
      const followsBillableItem = isListItem && billablePhrases.at(-1) === previous;
      const next = phrases[index + 1];
      if (!followsBillableItem && !isConfirmedMaterial(cursor, phrase, before, next)) continue;
    }
    billablePhrases.push(phrase);
  }
  return billablePhrases;
}
