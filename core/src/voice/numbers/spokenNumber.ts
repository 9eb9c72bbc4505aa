import { parseDecimal } from '../../input/decimal';
import { matchTerm, type Token } from '../tokenizer';
import { parseIntegerWords } from './integerWords';
import { classifySeparator } from './separators';

export interface SpokenNumber {
  value: number;
  /** The number of decimals as written: 2 for "2,50". */
  decimalCount: number;
  /** The index of the token after the number. */
  end: number;
}

// Within these bounds a number has at most 15 digits, so a double keeps all of them.
const MAX_VALUE = 1e12;
const MAX_DECIMAL_COUNT = 3;
const INTEGER = /^\d+$/;
/** A phone number or a code. */
const ZERO_PADDED = /^0\d\d/;

function parseDigits(tokens: Token[], start: number, digits: string): SpokenNumber | undefined {
  const end = start + 1;
  if (ZERO_PADDED.test(digits)) return undefined;
  if (INTEGER.test(digits)) {
    return tokens[end]?.key === 'mila' || tokens[end]?.key === 'thousand'
      ? { value: Number(digits) * 1000, decimalCount: 0, end: end + 1 }
      : { value: Number(digits), decimalCount: 0, end };
  }

  const result = parseDecimal(digits);
  if (!result.ok) return undefined;
  const { number, ambiguousSeparator } = result.value;
  const role = ambiguousSeparator && classifySeparator(tokens, start, ambiguousSeparator);
  if (role === 'unknown') return undefined;

  const groups = digits.split(/[.,]/);
  const integer = Number(groups.join(''));
  if (role === 'thousands' || number.eq(integer)) return { value: integer, decimalCount: 0, end };
  return { value: number.toNumber(), decimalCount: groups.pop()?.length ?? 0, end };
}

function parseWords(tokens: Token[], start: number): SpokenNumber | undefined {
  const nextKey = tokens[start + 1]?.key;
  const hasArticle =
    tokens[start]?.key === 'a' && (nextKey === 'hundred' || nextKey === 'thousand');
  const integer = parseIntegerWords(tokens, hasArticle ? start + 1 : start);
  return integer && { value: integer.value, decimalCount: 0, end: integer.end };
}

/** Reads what follows "point": "5", "twenty-five", "seven five" or "zero five". */
function parseDecimalDigits(tokens: Token[], start: number): { digits: string; end: number } {
  const firstKey = tokens[start]?.key ?? '';
  if (INTEGER.test(firstKey)) return { digits: firstKey, end: start + 1 };

  let digits = '';
  let end = start;
  while (digits.length <= MAX_DECIMAL_COUNT) {
    const integer = parseIntegerWords(tokens, end);
    if (!integer || (integer.value > 9 && Number(digits) > 0)) break;
    digits += integer.value;
    end = integer.end;
    if (integer.value > 9) break;
  }
  return { digits, end };
}

function appendSpokenDecimals(tokens: Token[], integer: SpokenNumber): SpokenNumber {
  if (integer.decimalCount > 0 || !matchTerm(tokens, integer.end, 'decimalPoint')) return integer;
  const { digits, end } = parseDecimalDigits(tokens, integer.end + 1);
  if (digits === '') return integer;
  return { value: Number(`${integer.value}.${digits}`), decimalCount: digits.length, end };
}

/** Reads the longest number at `start`, in digits or words, if it has one exact value. */
export function parseSpokenNumber(tokens: Token[], start: number): SpokenNumber | undefined {
  const token = tokens[start];
  const leadingNumber =
    token?.kind === 'digits' ? parseDigits(tokens, start, token.key) : parseWords(tokens, start);
  if (!leadingNumber) return undefined;
  const number = appendSpokenDecimals(tokens, leadingNumber);
  return number.value < MAX_VALUE && number.decimalCount <= MAX_DECIMAL_COUNT ? number : undefined;
}
