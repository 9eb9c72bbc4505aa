import type { Cursor } from '../Cursor';
import { readPackage } from './unit';

export function readFraction(cursor: Cursor): number | undefined {
  if (!cursor.token?.lexiconEntry || cursor.isAt('notNumber')) return undefined;
  if (cursor.accept('half')) return 0.5;
  if (cursor.accept('quarter')) return 0.25;
  return cursor.accept('threeQuarters') ? 0.75 : undefined;
}

/** The "of an" in "a quarter of an hour". */
function skipFractionLink(cursor: Cursor): void {
  cursor.accept('of');
  cursor.accept('article');
}

function acceptFractionUnit(cursor: Cursor): boolean {
  skipFractionLink(cursor);
  return cursor.isAtAny(['hour', 'unit', 'calendar']) || readPackage(cursor) !== undefined;
}

/** "e mezzo", "and a quarter", or the "1/2" of "2 1/2". */
function readAddedFraction(cursor: Cursor): number | undefined {
  if (!cursor.accept('and') && cursor.token?.kind === 'word') return undefined;
  const fraction = readFraction(cursor);
  return cursor.isAt('sizeSuffix') ? undefined : fraction;
}

/** The fraction after a unit, as in "2 ore e mezza", but not in "2 ore e mezzo chilo di stucco". */
export function readTrailingFraction(cursor: Cursor): number | undefined {
  const fraction = readAddedFraction(cursor);
  return fraction && !cursor.matches(acceptFractionUnit) ? fraction : undefined;
}

/** How many of something: "3", "un", "two and a half", "half a", "tre quarti di". */
export function readCount(cursor: Cursor): number | undefined {
  const fraction = readFraction(cursor);
  if (fraction) {
    skipFractionLink(cursor);
    return fraction;
  }
  const number = cursor.readNumber();
  if (!number) return cursor.accept('article') ? 1 : undefined;
  if (number.decimalCount > 0) return number.value;
  // Only English puts the unit after the fraction; "16 e mezz'ora" is not 16.5 hours.
  const rule = cursor.token?.key === 'e' ? readTrailingFraction : readAddedFraction;
  return number.value + (cursor.attempt(rule) ?? 0);
}
