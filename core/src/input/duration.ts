import Big from 'big.js';
import { LIMITS } from '../records/limits';
import { hasMoreDecimalsThan } from './decimal';
import { acceptValue, rejectInput, type ParseResult } from './parseResult';

const NUMBER = String.raw`(\d{1,9}(?:[.,]\d{0,9})?|[.,]\d{1,9})`;
const HOUR_UNIT = '(?:h|hrs?|hours?|or[ae])';
const MINUTE_UNIT = "(?:m|mins?|minutes?|minut[oi]|['’])";

const CLOCK_FORMAT = /^(\d{1,9}) ?: ?([0-5]\d)$/;
const HOURS_AND_MINUTES = new RegExp(
  `^(\\d{1,9}) ?${HOUR_UNIT} ?(?:e |and )?([0-5]?\\d) ?${MINUTE_UNIT}?$`,
);
const HOURS_ONLY = new RegExp(`^${NUMBER} ?${HOUR_UNIT}?$`);
const MINUTES_ONLY = new RegExp(`^${NUMBER} ?${MINUTE_UNIT}$`);

/** With two decimals, "2,30" is written for both 2:30 and 2.3 hours; "2,25" and "2,50" are decimals. */
export function resemblesClockMinutes(hundredths: number): boolean {
  return hundredths < 60 && hundredths % 25 !== 0;
}

function isAmbiguousHourText(text: string): boolean {
  const decimals = HOURS_ONLY.exec(text)?.[1]?.split(/[.,]/)[1];
  return decimals?.length === 2 && resemblesClockMinutes(Number(decimals));
}

function readExactMinutes(text: string): Big | undefined {
  const [, hours, minutes] = CLOCK_FORMAT.exec(text) ?? HOURS_AND_MINUTES.exec(text) ?? [];
  if (hours && minutes) return Big(hours).times(60).plus(minutes);

  const hoursOnly = HOURS_ONLY.exec(text)?.[1];
  if (hoursOnly) return Big(hoursOnly.replace(',', '.')).times(60);

  const minutesOnly = MINUTES_ONLY.exec(text)?.[1];
  return minutesOnly ? Big(minutesOnly.replace(',', '.')) : undefined;
}

/** Reads "1,5", "1:30", "1h30", "1 h 30 min" or "90m" as minutes. A bare number is hours. */
export function parseDuration(text: string): ParseResult<number> {
  const normalizedText = text.trim().toLowerCase().replace(/\s+/g, ' ');
  if (normalizedText === '') return rejectInput('required');
  if (isAmbiguousHourText(normalizedText)) return rejectInput('durationAmbiguous');

  const minutes = readExactMinutes(normalizedText);
  if (!minutes) return rejectInput('durationFormat');
  if (minutes.eq(0)) return rejectInput('durationZero');
  if (minutes.gt(LIMITS.minutesPerEntry)) return rejectInput('durationTooLong');
  if (hasMoreDecimalsThan(minutes, 0)) return rejectInput('durationFractionalMinutes');
  return acceptValue(minutes.toNumber());
}
