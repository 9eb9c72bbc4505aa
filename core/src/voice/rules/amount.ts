import type { Cursor } from '../Cursor';
import type { SpokenNumber } from '../numbers/spokenNumber';
import { readBareNumber, readTrailingNumber } from './bareNumber';
import { readTrailingFraction } from './count';
import { isAtCountedWord, isAtCurrencyPrefix } from './lookahead';

const MAX_LINK_WORDS = 3;

/** Skips what stands between a keyword and its value: "tariffa è di 40". */
export function skipLinks(cursor: Cursor): void {
  cursor.accept('qualifier');
  for (let count = 0; count < MAX_LINK_WORDS; count++) {
    if (cursor.number || !cursor.accept('link')) return;
  }
}

/** "an hour", unless it starts "an hour and a half". */
export function acceptPerHour(cursor: Cursor): boolean {
  return cursor.accept('perHour') && !cursor.matches(readTrailingFraction);
}

/** "20%", "venti per cento". */
export function readPercentage(cursor: Cursor): number | undefined {
  const number = cursor.readNumber();
  if (!number || number.decimalCount > 2) return undefined;
  const fraction = number.decimalCount === 0 ? cursor.attempt(readTrailingFraction) : undefined;
  return cursor.accept('percent') ? number.value + (fraction ?? 0) : undefined;
}

/** The cents after a whole amount: "e 50", "fifty", "and 5 cents", "e mezzo". */
function readTrailingCents(cursor: Cursor, isRate: boolean): number | undefined {
  const fraction = cursor.attempt(readTrailingFraction);
  if (fraction) return fraction * 100;

  cursor.accept('and');
  const isZeroPadded = cursor.token?.key.startsWith('0');
  const number = readTrailingNumber(cursor);
  if (!number || number.decimalCount > 0 || number.value > 99) return undefined;
  if (cursor.accept('cent')) return number.value;
  if (isAtCountedWord(cursor) || (!isRate && cursor.matches(acceptPerHour))) return undefined;
  // "2 euro e 5" is said for both 2.05 and 2.50.
  return number.value >= 10 || isZeroPadded ? number.value : undefined;
}

/** `amount` has at most two decimals, so rounding only removes the floating-point error. */
function convertToCents(amount: number): number {
  return Math.round(amount * 100);
}

function addTrailingCents(
  cursor: Cursor,
  amount: Omit<SpokenNumber, 'end'>,
  isRate: boolean,
): number {
  const cents = convertToCents(amount.value);
  if (amount.decimalCount > 0) return cents;
  return cents + (cursor.attempt(() => readTrailingCents(cursor, isRate)) ?? 0);
}

/** Cents of an amount that names its currency: "€2.50", "2 euro e 50", "80 centesimi". */
export function readMoney(cursor: Cursor, isRate = false): number | undefined {
  const hasPrefix = cursor.accept('currency');
  const amount =
    cursor.readNumber() ??
    (!hasPrefix && cursor.accept('article') ? { value: 1, decimalCount: 0 } : undefined);
  if (!amount || amount.decimalCount > 2) return undefined;
  if (cursor.accept('cent')) return amount.decimalCount === 0 ? amount.value : undefined;

  const hasSuffix =
    cursor.isAt('currency') && !isAtCurrencyPrefix(cursor) && cursor.accept('currency');
  return hasPrefix || hasSuffix ? addTrailingCents(cursor, amount, isRate) : undefined;
}

/** Cents of an amount where one is expected, so that it needs no currency: "2,50", "due e 50". */
export function readExpectedMoney(cursor: Cursor, isRate = false): number | undefined {
  const cents = cursor.attempt(() => readMoney(cursor, isRate));
  if (cents !== undefined) return cents;
  const amount = readBareNumber(cursor);
  if (!amount) return undefined;
  // Cents need "and" here, because "nine fifty" is said for both 9.50 and 950.
  return cursor.isAt('and')
    ? addTrailingCents(cursor, amount, isRate)
    : convertToCents(amount.value);
}
