import Big from 'big.js';
import { resemblesClockMinutes } from '../../input/duration';
import type { Cursor } from '../Cursor';
import type { SpokenNumber } from '../numbers/spokenNumber';
import { isAttached } from '../tokenizer';
import { acceptPerHour, readMoney, skipLinks } from './amount';
import { readBareNumber, readTrailingNumber } from './bareNumber';
import { readCount, readFraction, readTrailingFraction } from './count';
import { isAtCountedWord, isAtFraction, isAtNoun } from './lookahead';

const CLOCK_FORMAT = /^(\d{1,2}):([0-5]\d)$/;

function convertToMinutes(hours: number): number {
  return Number.isInteger(hours) ? hours * 60 : Big(hours).times(60).toNumber();
}

function isAmbiguousHourCount(number: SpokenNumber | undefined): boolean {
  return number?.decimalCount === 2 && resemblesClockMinutes(Math.round(number.value * 100) % 100);
}

/** "di viaggio", "testing". */
function acceptActivity(cursor: Cursor): boolean {
  cursor.accept('of');
  return cursor.isAt('labourKind') || isAtNoun(cursor);
}

/** The minutes after the hours: "e 15", "and 15 minutes", or the "30m" of "1h30m". */
function readTrailingMinutes(cursor: Cursor): number | undefined {
  const isCompact = cursor.tokens[cursor.index - 1]?.key === 'h';
  const hasComma = cursor.acceptKind('comma');
  cursor.accept('and');
  const isJoined = isAttached(cursor.tokens, cursor.index);
  const number = isAtFraction(cursor) ? undefined : readTrailingNumber(cursor);
  if (!number || number.decimalCount > 0 || number.value > 59) return undefined;
  // In "2 ore, 30 minuti di viaggio" the minutes are an entry of their own.
  if (cursor.accept('minute'))
    return hasComma && cursor.matches(acceptActivity) ? undefined : number.value;
  if (hasComma) return undefined;

  if (isCompact && cursor.token?.key === 'm') {
    cursor.index++;
    if (!isJoined && cursor.isAt('of')) return undefined;
  }
  if (isJoined) return number.value;
  const startsPhrase =
    isAtCountedWord(cursor) || cursor.isAt('sizeSuffix') || cursor.matches(acceptPerHour);
  // Minutes without their unit are said in fives; the 2 of "1 hour 2 15 mm elbows" is a quantity.
  return startsPhrase || (number.value < 10 && number.value !== 5) ? undefined : number.value;
}

/** "meno un quarto". */
function readSubtractedFraction(cursor: Cursor): number | undefined {
  const fraction = cursor.accept('minus') ? readFraction(cursor) : undefined;
  return fraction && !cursor.isAt('hour') ? -fraction : undefined;
}

function addTrailingMinutes(cursor: Cursor, hours: number): number {
  if (!Number.isInteger(hours)) return convertToMinutes(hours);
  const fraction = cursor.attempt(readTrailingFraction) ?? cursor.attempt(readSubtractedFraction);
  if (fraction) return convertToMinutes(hours + fraction);
  return convertToMinutes(hours) + (cursor.attempt(readTrailingMinutes) ?? 0);
}

/** "3 ore", "un'ora e mezza", "tre quarti d'ora", "1h30", "45 minutes". */
function readCountedDuration(cursor: Cursor): number | undefined {
  if (isAmbiguousHourCount(cursor.number)) return undefined;
  const count = readCount(cursor);
  if (count === undefined) return undefined;
  cursor.accept('additional');
  if (cursor.accept('hour')) return addTrailingMinutes(cursor, count);
  return cursor.accept('minute') ? count : undefined;
}

/** The number of hours after a label, as minutes. */
function readHourCount(cursor: Cursor): number | undefined {
  skipLinks(cursor);
  const number = readBareNumber(cursor);
  return number && !isAmbiguousHourCount(number)
    ? addTrailingMinutes(cursor, number.value)
    : undefined;
}

/** "ore lavorate 3". */
function readLabelledHours(cursor: Cursor): number | undefined {
  return cursor.accept('hoursLabel') ? readHourCount(cursor) : undefined;
}

/** "tariffa", "a 30 euro". */
function acceptRateStart(cursor: Cursor): boolean {
  return cursor.accept('rate') || (cursor.accept('at') && cursor.matches(readMoney));
}

/** "ore 3 tariffa 30". After another word, or without a rate, "ore 3" is a time of day. */
function readHoursBeforeRate(cursor: Cursor): number | undefined {
  const startsSentence =
    cursor.index === 0 || cursor.tokens[cursor.index - 1]?.kind === 'sentenceEnd';
  if (!startsSentence || !cursor.accept('ambiguousHoursLabel')) return undefined;
  const minutes = readHourCount(cursor);
  return cursor.matches(acceptRateStart) ? minutes : undefined;
}

/** "hour and a half", where dictation missed the article. */
function readHourAndFraction(cursor: Cursor): number | undefined {
  if (cursor.token?.key !== 'hour') return undefined;
  cursor.index++;
  const fraction = readTrailingFraction(cursor);
  return fraction && convertToMinutes(1 + fraction);
}

/** "1:30 h". Without a unit it is a time of day, unless `isLabelled` as labour. */
function readClockDuration(cursor: Cursor, isLabelled: boolean): number | undefined {
  const match = CLOCK_FORMAT.exec(cursor.token?.key ?? '');
  if (!match) return undefined;
  cursor.index++;
  return cursor.accept('hour') || isLabelled ? Number(match[1]) * 60 + Number(match[2]) : undefined;
}

/** Reads a duration as minutes, which may be fractional. */
export function readDuration(cursor: Cursor, isLabelled: boolean): number | undefined {
  if (cursor.number) return readCountedDuration(cursor);
  if (cursor.accept('halfHour')) return 30;
  return (
    cursor.attempt(readCountedDuration) ??
    cursor.attempt(readLabelledHours) ??
    cursor.attempt(readHoursBeforeRate) ??
    cursor.attempt(readHourAndFraction) ??
    readClockDuration(cursor, isLabelled)
  );
}
