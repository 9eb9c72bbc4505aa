// Numbers that are no part of the job's value: times, dates, addresses, phone numbers.
import type { Cursor } from '../Cursor';
import { NOTE, type PhraseContent } from '../phrase';
import { acceptPerHour, readMoney, readPercentage } from './amount';
import { acceptPricedName } from './bareNumber';
import { readTrailingFraction } from './count';
import { isAtCountedWord, isAtMeasure, isAtNoun, isAtNumeral } from './lookahead';

const MAX_STREET_NAME_WORDS = 3;
const MAX_DIGIT_GROUPS = 10;

/** A number that starts no other phrase. */
function acceptIdentifier(cursor: Cursor): boolean {
  if (!cursor.readNumber() && !cursor.acceptKind('digits')) return false;
  if (cursor.accept('calendar')) return true;
  return (
    !isAtMeasure(cursor) &&
    !cursor.matches(acceptPerHour) &&
    !cursor.matches(acceptPricedName) &&
    !cursor.matches(acceptFractionAndMeasure)
  );
}

function acceptFractionAndMeasure(cursor: Cursor): boolean {
  return cursor.accept('and') && cursor.accept('half') && isAtMeasure(cursor);
}

/** The "e 30" of "alle 15 e 30". */
function acceptClockMinutes(cursor: Cursor): boolean {
  if (cursor.attempt(readTrailingFraction)) return true;
  if (!cursor.accept('and') || !cursor.readNumber()) return false;
  return cursor.accept('minute') || !isAtCountedWord(cursor);
}

/** "alle ore 15", "dalle 8 e mezza", "until 4". */
function acceptTimeOfDay(cursor: Cursor): boolean {
  if (!cursor.accept('timeLabel') || !acceptIdentifier(cursor)) return false;
  cursor.attempt(acceptClockMinutes);
  return true;
}

/** "interno 4", "telefono 333 123 4567". */
function acceptLabelledNumber(cursor: Cursor): boolean {
  if (!cursor.accept('numberLabel') || !acceptIdentifier(cursor)) return false;
  for (let count = 1; count < MAX_DIGIT_GROUPS; count++) {
    if (!cursor.attempt(acceptIdentifier)) break;
  }
  return true;
}

/** "via Giuseppe Verdi 15". */
function acceptStreetAddress(cursor: Cursor): boolean {
  if (!cursor.accept('streetPrefix')) return false;
  for (let count = 0; count < MAX_STREET_NAME_WORDS && !isAtNumeral(cursor); count++) {
    if (cursor.isAtAny(['rate', 'discount', 'markup', 'workVerb']) || !cursor.acceptKind('word'))
      return false;
  }
  return acceptIdentifier(cursor);
}

/** "14 High Street". */
export function acceptHouseNumber(cursor: Cursor): boolean {
  if (cursor.readNumber()?.decimalCount !== 0) return false;
  for (let count = 0; count < MAX_STREET_NAME_WORDS && isAtNoun(cursor); count++) {
    cursor.index++;
    if (cursor.accept('streetSuffix')) return !cursor.matches(acceptPricedName);
  }
  return false;
}

/** "15 marzo", "2 operai", "3 rooms". */
function acceptCountedNonMaterial(cursor: Cursor): boolean {
  if (!cursor.readNumber() || cursor.isAt('each')) return false;
  return cursor.accept('calendar') || cursor.accept('nonMaterial') || cursor.accept('multiplier');
}

/** "22% IVA". */
function acceptTaxRate(cursor: Cursor): boolean {
  return readPercentage(cursor) !== undefined && cursor.accept('tax');
}

/** An amount for something that has no quantity: "30 euro di trasferta", "£5 parking". */
function acceptExpense(cursor: Cursor): boolean {
  if (readMoney(cursor) === undefined) return false;
  if (!cursor.accept('of')) cursor.accept('totalLabel');
  return isAtNoun(cursor) || cursor.isAt('nonMaterial');
}

const NUMBER_FIRST_RULES = [
  acceptHouseNumber,
  acceptCountedNonMaterial,
  acceptTaxRate,
  acceptExpense,
];
const LABEL_FIRST_RULES = [
  acceptTimeOfDay,
  acceptLabelledNumber,
  acceptStreetAddress,
  acceptExpense,
];

export function readReference(cursor: Cursor): PhraseContent | undefined {
  const rules = cursor.number ? NUMBER_FIRST_RULES : LABEL_FIRST_RULES;
  return rules.some((rule) => cursor.attempt(rule)) ? NOTE : undefined;
}
