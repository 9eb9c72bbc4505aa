import type { Cursor } from '../Cursor';
import type { PhraseContent } from '../phrase';
import { acceptPerHour, readExpectedMoney, skipLinks } from './amount';

/** "40", "40 euro l'ora". */
export function readRateValue(cursor: Cursor): number | undefined {
  const cents = readExpectedMoney(cursor, true);
  cursor.attempt(acceptPerHour);
  return cents;
}

/** An amount that says it is a rate: "tariffa oraria di 40 euro", "45 an hour". */
export function readExplicitRate(cursor: Cursor): number | undefined {
  if (cursor.accept('rate')) {
    skipLinks(cursor);
    return readRateValue(cursor);
  }
  const cents = readExpectedMoney(cursor, true);
  return cents !== undefined && acceptPerHour(cursor) ? cents : undefined;
}

/** The rate of the whole job. */
export function readRate(cursor: Cursor): PhraseContent | undefined {
  if (!cursor.isAt('rate') && cursor.accept('labour')) skipLinks(cursor);
  else if (!cursor.number) cursor.accept('at');
  const value = readExplicitRate(cursor);
  return value === undefined ? undefined : { kind: 'rate', value };
}
