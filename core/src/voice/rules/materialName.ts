import type { Cursor } from '../Cursor';
import type { Span } from '../phrase';
import { isClauseEnd, matchTerm } from '../tokenizer';
import { readCount, readFraction } from './count';
import { isAtCurrencyPrefix, isAtNameEnd, isAtNoun, isAtNumeral } from './lookahead';

interface MaterialName extends Span {
  /** Where the name ends if no price follows: before "in cucina" in "3 prese in cucina". */
  shortEnd: number;
}

/** Bounds the lookahead of every rule, which keeps parsing linear. */
const MAX_NAME_TOKENS = 14;

function skipNumeral(cursor: Cursor): void {
  if (readFraction(cursor)) return;
  if (cursor.number) readCount(cursor);
  else cursor.index++;
}

/** A size in front of the noun: "15 mm elbows", "5 litre tin", "4 x 2 timber". */
function acceptLeadingSize(cursor: Cursor, acceptsAnyNumber: boolean): boolean {
  skipNumeral(cursor);
  if (cursor.accept('times') || cursor.accept('sizeSuffix')) {
    if (isAtNumeral(cursor)) skipNumeral(cursor);
    cursor.accept('sizeSuffix');
    return true;
  }
  const hasUnit = cursor.accept('unit');
  return acceptsAnyNumber || (hasUnit && cursor.isAtAny(['package', 'packageOrItem']));
}

/** The 4,50 of "prese x 4,50", but not the 1,20 of "pannello 2 x 1,20". */
function isAtMultipliedPrice({ tokens, index, number }: Cursor): boolean {
  const followsSign = matchTerm(tokens, index - 1, 'timesSign') !== undefined;
  const followsDimension =
    /\d/.test(tokens[index - 2]?.key ?? '') || matchTerm(tokens, index - 2, 'unit');
  return number?.decimalCount === 2 && followsSign && !followsDimension;
}

/** A number after the noun that is neither a price nor the next quantity: "da 25 kg", "503". */
function acceptSize(cursor: Cursor): boolean {
  if (isAtMultipliedPrice(cursor)) return false;
  const hasPrefix = matchTerm(cursor.tokens, cursor.index - 1, 'sizePrefix') !== undefined;
  const decimalCount = cursor.number?.decimalCount ?? 0;
  skipNumeral(cursor);
  if (cursor.isAtAny(['cent', 'percent', 'hour', 'minute', 'each', 'perHour', 'off', 'calendar']))
    return false;
  if (cursor.isAt('currency')) return isAtCurrencyPrefix(cursor);
  if (cursor.accept('sizeSuffix') || cursor.attempt(acceptAmpere)) return true;
  if (cursor.matches(acceptPerUnit) || cursor.matches(acceptHourAfterFraction)) return false;

  const hasUnit = cursor.accept('unit');
  if (hasPrefix) return true;
  // Two decimals are a price, and no one counts 2,5 of an item.
  if (!hasUnit && decimalCount > 0) return decimalCount !== 2 || cursor.isAt('at');
  return !isAtNoun(cursor) && !cursor.isAtAny(['of', 'nonMaterial', 'multiplier']);
}

function acceptHourAfterFraction(cursor: Cursor): boolean {
  return cursor.accept('article') && cursor.isAtAny(['hour', 'package']);
}

function acceptPerUnit(cursor: Cursor): boolean {
  return cursor.accept('per') && cursor.isAtAny(['unit', 'package', 'packageOrItem']);
}

/** The "a 4,50" of a price, as opposed to the "a 3 vie" of a name. */
function acceptPriceStart(cursor: Cursor): boolean {
  if (!cursor.accept('at') || !isAtNumeral(cursor)) return false;
  skipNumeral(cursor);
  return !cursor.isAt('sizeSuffix');
}

/** The ampere of "16 A at 12 euros". */
function acceptAmpere(cursor: Cursor): boolean {
  return (
    cursor.token?.key === 'a' &&
    cursor.acceptKind('word') &&
    (cursor.isAt('at') || isClauseEnd(cursor.token))
  );
}

/** Consumes the next part of a name, and tells whether a name can end with it. */
function readNamePart(cursor: Cursor): 'content' | 'link' | 'preposition' | undefined {
  if (isClauseEnd(cursor.token)) return undefined;
  if (cursor.accept('compoundName')) return 'content';
  if (isAtNumeral(cursor)) return acceptSize(cursor) ? 'content' : undefined;
  if (isAtNameEnd(cursor) || cursor.matches(acceptPriceStart)) return undefined;
  if (cursor.accept('nameLink') || cursor.accept('sizePrefix')) return 'link';
  if (cursor.accept('article')) return cursor.accept('sizeSuffix') ? 'content' : undefined;
  if (cursor.accept('times')) return isAtNumeral(cursor) ? 'link' : 'preposition';
  if (cursor.accept('functionWord')) return 'preposition';
  return !cursor.isAtAny(['negation', 'range']) && cursor.acceptKind('word')
    ? 'content'
    : undefined;
}

/**
 * Reads a name with its sizes. When it `followsUnitOrOne`, a leading number
 * is a size: "10 metres of 2.5 twin and earth".
 */
export function readMaterialName(
  cursor: Cursor,
  followsUnitOrOne = false,
): MaterialName | undefined {
  const start = cursor.index;
  const hasLeadingSize = isAtNumeral(cursor) && !cursor.isAt('compoundName');
  if (hasLeadingSize && !acceptLeadingSize(cursor, followsUnitOrOne)) return undefined;
  if (!isAtNoun(cursor) && !(followsUnitOrOne && cursor.isAt('sizeSuffix'))) return undefined;

  const name = { start, end: start, shortEnd: start };
  let hasPreposition = false;
  while (cursor.index - start < MAX_NAME_TOKENS) {
    const part = readNamePart(cursor);
    if (!part) break;
    hasPreposition ||= part === 'preposition';
    if (part === 'content') name.end = cursor.index;
    if (!hasPreposition) name.shortEnd = name.end;
  }
  cursor.moveTo(name.end);
  return name.shortEnd > start ? name : undefined;
}
