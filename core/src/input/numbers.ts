import type Big from 'big.js';
import { SUPPORTED_CURRENCIES } from '../records/currencies';
import { LIMITS } from '../records/limits';
import { hasMoreDecimalsThan, parseDecimal, type DecimalMark } from './decimal';
import { acceptValue, rejectInput, type InputErrorCode, type ParseResult } from './parseResult';

const CURRENCY_NAME = `(?:[€$£]|euros?|${SUPPORTED_CURRENCIES.join('|')})`;
const CURRENCY_AFFIX = new RegExp(`^${CURRENCY_NAME}|${CURRENCY_NAME}$`, 'i');

function parseTwoDecimals(text: string): ParseResult<Big> {
  const result = parseDecimal(text);
  if (!result.ok) return result;
  if (result.value.ambiguousSeparator) return rejectInput('ambiguousSeparator');
  if (hasMoreDecimalsThan(result.value.number, 2)) return rejectInput('tooManyDecimals');
  return acceptValue(result.value.number);
}

function parseCents(
  text: string,
  maxCents: number,
  errorCode: InputErrorCode,
): ParseResult<number> {
  const result = parseTwoDecimals(text.trim().replace(CURRENCY_AFFIX, ''));
  if (!result.ok) return result;
  const cents = result.value.times(100);
  return cents.gt(maxCents) ? rejectInput(errorCode) : acceptValue(cents.toNumber());
}

function parsePercentage(
  text: string,
  maxPct: number,
  errorCode: InputErrorCode,
): ParseResult<number> {
  const result = parseTwoDecimals(text.trim().replace(/%$/, ''));
  if (!result.ok) return result;
  return result.value.gt(maxPct) ? rejectInput(errorCode) : acceptValue(result.value.toNumber());
}

/** Reads an amount as cents. Never rounds, and refuses "1.250", which has two readings. */
export function parseMoney(text: string): ParseResult<number> {
  return parseCents(text, LIMITS.amountCents, 'amountTooLarge');
}

/** Reads an hourly rate as cents. */
export function parseRate(text: string): ParseResult<number> {
  return parseCents(text, LIMITS.rateCents, 'rateTooLarge');
}

export function parseMarkupPct(text: string): ParseResult<number> {
  return parsePercentage(text, LIMITS.markupPct, 'markupTooLarge');
}

export function parseDiscountPct(text: string): ParseResult<number> {
  return parsePercentage(text, LIMITS.discountPct, 'discountPctTooLarge');
}

/**
 * Reads a quantity as a decimal string with up to three decimals. "1.250" is accepted only when its
 * separator is `decimalMark`, the mark of the app's language; otherwise it reads as thousands.
 */
export function parseQuantity(text: string, decimalMark: DecimalMark): ParseResult<string> {
  const result = parseDecimal(text);
  if (!result.ok) return result;
  const { number, ambiguousSeparator = decimalMark } = result.value;
  if (ambiguousSeparator !== decimalMark) return rejectInput('ambiguousSeparator');
  if (hasMoreDecimalsThan(number, 3)) return rejectInput('quantityTooManyDecimals');
  if (number.eq(0)) return rejectInput('quantityZero');
  if (number.gt(LIMITS.quantity)) return rejectInput('quantityTooLarge');
  return acceptValue(number.toFixed());
}
