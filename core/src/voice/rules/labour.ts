import type { Cursor } from '../Cursor';
import { NOTE, type PhraseContent, type Span } from '../phrase';
import { readMoney, skipLinks } from './amount';
import { readDuration } from './duration';
import { isAtNumeral } from './lookahead';
import { readMaterial } from './material';
import { readExplicitRate, readRateValue } from './rate';
import { acceptHouseNumber } from './reference';

const MAX_DESCRIPTION_WORDS = 10;

/** "di lavoro", "labour". */
function acceptLabourSuffix(cursor: Cursor): boolean {
  cursor.accept('of');
  return !cursor.isAtAny(['rate', 'workStatus']) && cursor.accept('labour');
}

/** The "in tutto" of "3 ore in tutto", but not of "3 ore in tutto 100 euro". */
function acceptSumSuffix(cursor: Cursor): boolean {
  return cursor.accept('total') && !cursor.matches(readMoney);
}

/** "a 35 euro l'ora", "at a rate of 40", "alla tariffa di 40". */
function readExplicitBoundRate(cursor: Cursor): number | undefined {
  cursor.acceptKind('comma');
  if (!cursor.accept('atRate') && !cursor.accept('at')) return undefined;
  return readExplicitRate(cursor);
}

/** "a 35 euro", "at 40", "x 40 €". */
function readImplicitBoundRate(cursor: Cursor): number | undefined {
  cursor.acceptKind('comma');
  const hasLink = cursor.accept('at') || (cursor.accept('timesSign') && cursor.matches(readMoney));
  return hasLink && !cursor.matches(acceptHouseNumber) ? readRateValue(cursor) : undefined;
}

/** The index after "di tinteggiatura" or "overtime": up to there, a price can only be the rate. */
function findActivityEnd(cursor: Cursor): number {
  const start = cursor.index;
  if (cursor.accept('of')) cursor.acceptKind('word');
  else if (!cursor.accept('labourKind') && cursor.token?.key.endsWith('ing')) cursor.index++;
  const end = cursor.index;
  cursor.moveTo(start);
  return end;
}

function acceptPricedMaterial(cursor: Cursor): boolean {
  const material = readMaterial(cursor);
  return material?.kind === 'material' && material.value.unitCostCents !== undefined;
}

function isAtDescriptionEnd(cursor: Cursor): boolean {
  return (
    isAtNumeral(cursor) ||
    cursor.isAtAny(['hour', 'halfHour', 'allHours']) ||
    cursor.matches(acceptPricedMaterial)
  );
}

/** The rate of the hours before it, possibly after a description of the work. */
function readBoundRate(cursor: Cursor): { rateCents: number; description: Span } | undefined {
  const start = cursor.index;
  const activityEnd = findActivityEnd(cursor);
  for (let end = start; end <= start + MAX_DESCRIPTION_WORDS; end++) {
    const rateCents =
      cursor.attempt(readExplicitBoundRate) ??
      (end <= activityEnd ? cursor.attempt(readImplicitBoundRate) : undefined);
    if (rateCents !== undefined) return { rateCents, description: { start, end } };
    if (isAtDescriptionEnd(cursor) || !cursor.acceptKind('word')) break;
  }
  return undefined;
}

/** "3 ore", "manodopera 2 ore e mezza", "3 hours of work at 35 euros". */
export function readLabour(cursor: Cursor): PhraseContent | undefined {
  const hasSumLabel = cursor.isAt('sumLabel');
  if (hasSumLabel && !cursor.isAt('hoursLabel')) cursor.accept('sumLabel');
  const isLabelled = !cursor.isAt('hoursLabel') && cursor.accept('labour');
  if (isLabelled && !cursor.isAt('at')) skipLinks(cursor);
  const minutes = readDuration(cursor, isLabelled);
  if (minutes === undefined) return undefined;

  cursor.attempt(acceptLabourSuffix);
  const isSum = cursor.attempt(acceptSumSuffix) || hasSumLabel;
  const rate = cursor.attempt(readBoundRate);
  if (!Number.isInteger(minutes)) return NOTE;
  if (!rate) return { kind: 'labour', value: { minutes }, isSum };
  return {
    kind: 'labour',
    value: { minutes, rateCents: rate.rateCents },
    description: rate.description,
    isSum,
  };
}
