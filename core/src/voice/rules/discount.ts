import type { Cursor } from '../Cursor';
import type { PhraseContent } from '../phrase';
import type { VoiceDiscount } from '../types';
import { acceptPerHour, readMoney, readPercentage, skipLinks } from './amount';
import { acceptPricedName, readBareNumber } from './bareNumber';
import { isAtCountedWord } from './lookahead';

/** "10%", "15 euro". */
function readExplicitValue(cursor: Cursor): VoiceDiscount | undefined {
  const percentage = cursor.attempt(readPercentage);
  if (percentage !== undefined) return { type: 'percent', value: percentage };
  const cents = cursor.attempt(readMoney);
  return cents === undefined ? undefined : { type: 'fixed', value: cents };
}

function readBareValue(cursor: Cursor): VoiceDiscount | undefined {
  const number = readBareNumber(cursor);
  return number && { type: 'unspecified', value: number.value };
}

/** "sconto del 10 per cento", "discount 5 euros", "sconto 10", "knock off 20 quid". */
function readKeywordFirst(cursor: Cursor): VoiceDiscount | undefined {
  if (cursor.accept('deduct')) {
    skipLinks(cursor);
    return readExplicitValue(cursor);
  }
  if (!cursor.accept('discount')) return undefined;
  cursor.accept('onEverything');
  skipLinks(cursor);
  const discount = readExplicitValue(cursor) ?? readBareValue(cursor);
  if (discount?.type === 'unspecified' && cursor.matches(acceptPricedName)) return undefined;
  return cursor.matches(acceptPerHour) ? undefined : discount;
}

/** In "12 euro sconto 10%" the keyword belongs to the value after it. */
function acceptKeywordWithValue(cursor: Cursor): boolean {
  const discount = readKeywordFirst(cursor);
  return discount !== undefined && (discount.type !== 'unspecified' || !isAtCountedWord(cursor));
}

/** "15 euro di sconto", "10% off", "10% discount". */
function readValueFirst(cursor: Cursor): VoiceDiscount | undefined {
  const discount = readExplicitValue(cursor) ?? readBareValue(cursor);
  if (!discount) return undefined;
  if (discount.type === 'unspecified') {
    // In trade English, "4 off sockets" is a quantity.
    return cursor.accept('off') && !isAtCountedWord(cursor) ? discount : undefined;
  }
  if (cursor.accept('off')) return discount;
  cursor.accept('qualifier');
  return !cursor.matches(acceptKeywordWithValue) && cursor.accept('discount')
    ? discount
    : undefined;
}

export function readDiscount(cursor: Cursor): PhraseContent | undefined {
  const value = cursor.attempt(readKeywordFirst) ?? readValueFirst(cursor);
  if (!value) return undefined;
  cursor.accept('onEverything');
  return { kind: 'discount', value };
}
