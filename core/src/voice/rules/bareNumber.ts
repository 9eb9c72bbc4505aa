// A number with no unit after it can run into the number of the next phrase: "rate forty two hours".
import type { Cursor } from '../Cursor';
import { parseSpokenNumber, type SpokenNumber } from '../numbers/spokenNumber';
import { ITALIAN_NUMBER_WORDS } from '../vocabulary/numberWords';
import { readCount } from './count';
import { isAtMeasure, isAtNoun } from './lookahead';
import { readMaterialName } from './materialName';

/** A name and the start of its price, which prove that the number before them is a quantity. */
export function acceptPricedName(cursor: Cursor): boolean {
  if (!readMaterialName(cursor) || !cursor.accept('at')) return false;
  return cursor.isAt('currency') || cursor.number !== undefined;
}

/** "two hours", "three quarters of an hour", "tre prese a 4 euro". */
function acceptPhraseStart(cursor: Cursor): boolean {
  return readCount(cursor) !== undefined && (isAtMeasure(cursor) || acceptPricedName(cursor));
}

/** Reads the tokens from `start` to `end`, if they are a number by themselves. */
function readNumberPart(cursor: Cursor, start: number, end: number): SpokenNumber | undefined {
  const number = parseSpokenNumber(cursor.tokens.slice(start, end), 0);
  cursor.moveTo(end);
  return number?.end === end - start ? { ...number, end } : undefined;
}

/** The value of a keyword. Its last words are left for the next phrase if that needs them. */
export function readBareNumber(cursor: Cursor): SpokenNumber | undefined {
  const start = cursor.index;
  const number = cursor.readNumber();
  if (!number) return undefined;
  const isMeasured = isAtMeasure(cursor);
  if (isMeasured && cursor.isAtAny(['currency', 'cent', 'percent'])) return undefined;

  const { end } = number;
  for (let splitIndex = end - 1; splitIndex > start; splitIndex--) {
    const part =
      acceptPhraseStart(cursor.moveTo(splitIndex)) && readNumberPart(cursor, start, splitIndex);
    if (part) return part;
  }
  cursor.moveTo(end);
  // The "two" of "forty two sockets" could count the sockets; that of "forty-two" cannot.
  const isAmbiguous =
    end - start > 1 && isAtNoun(cursor) && !cursor.getText({ start: end - 2, end }).includes('-');
  return isMeasured || isAmbiguous || number.decimalCount > 2 ? undefined : number;
}

/**
 * Cents or minutes. In "12 euros fifty two hours" they are 50, since no entry has 52 hours, and in
 * "2 ore e venti tre prese" 20, since Italian writes 23 as one word.
 */
export function readTrailingNumber(cursor: Cursor): SpokenNumber | undefined {
  const { index: start, number, token } = cursor;
  if (!number || number.end === start + 1 || number.value > 99) return cursor.readNumber();
  const isItalian = ITALIAN_NUMBER_WORDS.has(token?.key ?? '');
  const isSplit =
    readCount(cursor.moveTo(start + 1)) !== undefined &&
    (cursor.isAt('hour') || (isItalian && isAtNoun(cursor)));
  return isSplit ? readNumberPart(cursor, start, start + 1) : cursor.moveTo(start).readNumber();
}
