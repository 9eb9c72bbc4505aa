import Big from 'big.js';
import { foldLetters } from '../../input/text';
import type { Cursor } from '../Cursor';
import type { VoiceMaterialLine } from '../types';
import { acceptPerHour, readExpectedMoney, readMoney, skipLinks } from './amount';
import { readDiscount } from './discount';
import { isAtNoun } from './lookahead';
import { readExplicitRate } from './rate';
import { acceptHouseNumber } from './reference';
import { isPieceUnit, readUnitSymbol } from './unit';

/** What an amount pays for: one unit, the whole quantity, or something that cannot be told. */
type PriceBasis = 'unit' | 'total' | 'unclear';

/** Drops the ending that tells singular from plural: "sacco" and "sacchi", "box" and "boxes". */
function getStem(word: string): string {
  return word.replace(/h?[aeioy]{0,2}s?$/, '');
}

function readLeadingBasis(cursor: Cursor): PriceBasis | undefined {
  if (cursor.accept('totalLabel')) return 'total';
  if (cursor.accept('vaguePriceLabel')) return cursor.accept('at') ? 'unit' : undefined;
  if (cursor.accept('priceLabel') || cursor.accept('at')) return 'unit';
  // "da 12 euro" and "x 12 euro" are prices; without a currency the name has read them as sizes.
  return cursor.token?.key !== '+' && cursor.accept('sizePrefix') ? 'unit' : undefined;
}

/** "al metro", "a bag", "per socket". A price per some other unit than the line's is unclear. */
function readPerUnitBasis(cursor: Cursor, line: VoiceMaterialLine): PriceBasis | undefined {
  if (!cursor.accept('per')) return undefined;
  const symbol = readUnitSymbol(cursor);
  if (symbol) return symbol === line.unit || isPieceUnit(symbol) ? 'unit' : 'unclear';

  const stem = getStem(cursor.token?.key ?? '');
  const lineWords = foldLetters(line.unit || line.name).split(/\s+/);
  if (isAtNoun(cursor) && lineWords.some((word) => getStem(word) === stem)) {
    cursor.index++;
    // "a roll of tape" is the next material.
    return cursor.isAt('of') ? undefined : 'unit';
  }
  const isOtherUnit =
    cursor.accept('package') || cursor.accept('packageOrItem') || cursor.accept('batch');
  return isOtherUnit && !cursor.isAt('of') ? 'unclear' : undefined;
}

function readTrailingBasis(cursor: Cursor, line: VoiceMaterialLine): PriceBasis | undefined {
  if (cursor.accept('each')) return 'unit';
  if (!cursor.accept('total')) return readPerUnitBasis(cursor, line);
  // In "a 4 euro totale 12 euro" the word belongs to the second amount.
  const startsPhrase = cursor.matches(readDiscount) || cursor.matches(readExplicitRate);
  return cursor.matches(readMoney) && !startsPhrase ? undefined : 'total';
}

function divideTotal(totalCents: number, qty: string): number | 'unclear' {
  if (qty === '0' || !Big(totalCents).mod(qty).eq(0)) return 'unclear';
  const unitCents = Big(totalCents).div(qty).toNumber();
  return Number.isSafeInteger(unitCents) ? unitCents : 'unclear';
}

/** Reads the price of `line` as cents per unit: "a 4,50 l'una", "12 euro in tutto". */
export function readUnitCost(
  cursor: Cursor,
  line: VoiceMaterialLine,
): number | 'unclear' | undefined {
  cursor.accept('workVerb');
  cursor.acceptKind('comma');
  const leadingBasis = readLeadingBasis(cursor);
  if (!cursor.matches(readMoney)) skipLinks(cursor);
  if (cursor.matches(acceptHouseNumber)) return undefined;
  if (!leadingBasis && cursor.matches(readDiscount)) return undefined;

  const isMoney = cursor.matches(readMoney) || cursor.number?.decimalCount === 2;
  const cents = readExpectedMoney(cursor);
  if (cents === undefined || cursor.matches(acceptPerHour)) return undefined;
  const trailingBasis = cursor.attempt(() => readTrailingBasis(cursor, line));
  if (!isMoney && !trailingBasis && leadingBasis !== 'unit') return undefined;

  const basis = trailingBasis ?? leadingBasis ?? (line.qty === '1' ? 'unit' : 'unclear');
  if (basis === 'total') return divideTotal(cents, line.qty);
  return basis === 'unit' ? cents : 'unclear';
}
