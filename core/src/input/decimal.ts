import Big from 'big.js';
import { acceptValue, rejectInput, type ParseResult } from './parseResult';

export type DecimalMark = '.' | ',';

interface TypedDecimal {
  number: Big;
  /** The separator of text such as "1.250", which could also be a thousands separator. */
  ambiguousSeparator?: string;
}

const MAX_NUMBER_LENGTH = 40;
const PLAIN_NUMBER = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** Reads a non-negative number with either decimal mark and optional thousands separators. */
export function parseDecimal(text: string): ParseResult<TypedDecimal> {
  const trimmedText = text.trim();
  if (trimmedText === '') return rejectInput('required');
  if (trimmedText.length > MAX_NUMBER_LENGTH) return rejectInput('notANumber');
  if (/^[-−–]\s*[\d.,]/.test(trimmedText)) return rejectInput('negativeNumber');

  if (PLAIN_NUMBER.test(trimmedText)) {
    return acceptValue({
      number: Big(trimmedText.replace(',', '.')),
      ambiguousSeparator: AMBIGUOUS_NUMBER.exec(trimmedText)?.[1],
    });
  }

  const [, groupedDigits, , fractionDigits = ''] = GROUPED_NUMBER.exec(trimmedText) ?? [];
  if (groupedDigits === undefined) return rejectInput('notANumber');
  return acceptValue({ number: Big(`${groupedDigits.replace(/\D/g, '')}.${fractionDigits}`) });
}

export function hasMoreDecimalsThan(number: Big, decimalCount: number): boolean {
  return !number.round(decimalCount).eq(number);
}
