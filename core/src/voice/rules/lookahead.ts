// Tests of what comes next. They decide which phrase a number belongs to, and consume nothing.
import type { Cursor } from '../Cursor';
import { isAttached } from '../tokenizer';
import type { Term } from '../vocabulary/types';

const MEASURE_TERMS: Term[] = ['hour', 'minute', 'unit', 'percent', 'cent', 'calendar'];

/** Terms that cannot occur in a material's name. */
const NAME_END_TERMS: Term[] = [
  'and',
  'remark',
  'predicate',
  'workVerb',
  'serviceVerb',
  'day',
  'timeLabel',
  'hour',
  'halfHour',
  'minute',
  'hoursLabel',
  'rate',
  'perHour',
  'currency',
  'cent',
  'percent',
  'priceLabel',
  'each',
  'total',
  'tax',
  'markup',
  'noMarkup',
  'discount',
  'deduct',
  'off',
  'correction',
  'weakCorrection',
  'condition',
  'plannedBefore',
  'plannedAfter',
  'unbilled',
];

/** Terms that can occur in a material's name, but not as its first word. */
const NAME_INNER_TERMS: Term[] = [
  'functionWord',
  'article',
  'range',
  'times',
  'negation',
  'nonMaterial',
  'multiplier',
  'calendar',
  'sizeSuffix',
  'labour',
];

export function isAtNameEnd(cursor: Cursor): boolean {
  return (
    cursor.isAtAny(NAME_END_TERMS) ||
    (cursor.isAt('vaguePriceLabel') && !cursor.isAt('functionWord'))
  );
}

/** Whether the next word could be the first of a material's name. */
export function isAtNoun(cursor: Cursor): boolean {
  if (cursor.token?.kind !== 'word') return false;
  if (cursor.isAt('compoundName')) return true;
  return (
    !cursor.number &&
    !cursor.isAtAny(NAME_INNER_TERMS) &&
    !isAtNameEnd(cursor) &&
    !isAtFraction(cursor)
  );
}

/** Whether a currency sign belongs to the number after it, as in "tariffa 35 €5 di sconto". */
export function isAtCurrencyPrefix({ tokens, index }: Cursor): boolean {
  return (
    tokens[index + 1]?.kind === 'digits' &&
    isAttached(tokens, index + 1) &&
    !isAttached(tokens, index)
  );
}

/** Whether the next word says what the number before it measures. */
export function isAtMeasure(cursor: Cursor): boolean {
  if (cursor.isAt('currency')) return !isAtCurrencyPrefix(cursor);
  return cursor.isAtAny(MEASURE_TERMS) && !cursor.isAtAny(['each', 'perHour', 'hoursLabel']);
}

/** Whether the number before the cursor starts a phrase: the 15 of "2 ore e 15 tasselli". */
export function isAtCountedWord(cursor: Cursor): boolean {
  return isAtMeasure(cursor) || isAtNoun(cursor) || cursor.isAtAny(['nonMaterial', 'off']);
}

export function isAtFraction(cursor: Cursor): boolean {
  return cursor.isAt('half') || cursor.isAt('quarter') || cursor.isAt('threeQuarters');
}

/** Also true for digits that have no exact value. */
export function isAtNumeral(cursor: Cursor): boolean {
  return cursor.number !== undefined || cursor.token?.kind === 'digits' || isAtFraction(cursor);
}
