// A number that no rule has read, right beside a phrase, shows that the phrase is incomplete.
import type { Cursor } from '../Cursor';
import { convertToNote, isUnpricedMaterial, type Phrase, type Span } from '../phrase';
import { isAtNumeral } from '../rules/lookahead';
import { isAttached } from '../tokenizer';
import type { Term } from '../vocabulary/types';
import { containsMatch, endsWithTerm, getGapBefore, getHead, getTail } from './spans';

const NUMBER_LINK_TERMS: Term[] = [
  'range',
  'and',
  'at',
  'times',
  'minus',
  'with',
  'totalLabel',
  'priceLabel',
  'decimalPoint',
];
const REMARK_TERMS: Term[] = ['and', 'remark', 'day', 'plannedBefore'];
/** Above this, the number in "3 scatole 503 incasso a 0,80" is as likely a size as a quantity. */
const MAX_UNSEPARATED_QUANTITY = 12;

function isAtAmount(cursor: Cursor): boolean {
  return cursor.isAt('currency') || (isAtNumeral(cursor) && !cursor.isAt('article'));
}

function isUnpricedLabour(phrase: Phrase): boolean {
  return phrase.kind === 'labour' && phrase.value.rateCents === undefined;
}

/** "-3 ore", ".5 hours". */
function hasSignPrefix({ tokens }: Cursor, { start, end }: Span): boolean {
  if (start === end || tokens[end]?.kind !== 'digits') return false;
  return (
    '-−.,'.includes(tokens[end - 1]?.key ?? ' ') &&
    isAttached(tokens, end) &&
    !isAttached(tokens, end - 1)
  );
}

/** "2 o 3 ore", "due tre ore", "2 x 3 hours", "point five hours". */
function followsUnparsedNumber(cursor: Cursor, gap: Span): boolean {
  const clause = getTail(cursor, gap);
  if (
    clause.start === clause.end ||
    !(isAtAmount(cursor.moveTo(gap.end)) || cursor.isAt('perHour'))
  )
    return false;
  if (endsWithTerm(cursor, clause, 'decimalPoint')) return true;
  return containsMatch(cursor, clause, () => {
    if (!isAtNumeral(cursor) && !cursor.isAt('article')) return false;
    const isArticle = cursor.isAt('article');
    if (!cursor.readNumber()) cursor.index++;
    const hasCurrency = cursor.index < gap.end && cursor.accept('currency');
    if (cursor.index === gap.end) return !isArticle && (!hasCurrency || cursor.isAt('perHour'));
    const hasLink =
      cursor.accept('range') || cursor.accept('times') || (!hasCurrency && cursor.accept('and'));
    return hasLink && cursor.index === gap.end;
  });
}

/** The 50 of "2 euro e 50 saldo a fine mese" could be cents, or belong to the remark. */
function acceptPossibleCents(cursor: Cursor): boolean {
  const value = cursor.readNumber()?.value ?? 0;
  return value >= 10 && value <= 99 && cursor.isAt('nonMaterial');
}

/** "tariffa 35 o 40", "at two fifty", "3 ore 120 euro", "10 viti a 0,035". */
function precedesUnparsedNumber(cursor: Cursor, phrase: Phrase, next: Phrase | undefined): boolean {
  const endsWithCurrency = endsWithTerm(cursor, phrase, 'currency');
  const hasComma = cursor.moveTo(phrase.end).acceptKind('comma');
  const needsPrice = isUnpricedMaterial(phrase) || isUnpricedLabour(phrase);
  if (cursor.isAt('total') && (hasComma || !needsPrice)) return false;

  const link = NUMBER_LINK_TERMS.find((term) => cursor.accept(term));
  if (endsWithCurrency && !hasComma && cursor.matches(acceptPossibleCents)) return true;
  const isUnread = !next || cursor.index < next.start || (next.kind === 'note' && link === 'range');
  return isUnread && isAtAmount(cursor);
}

/** "3 tins of Farrow and Ball at 52", "2 ore in cucina a 35 euro", "3 prese ricarico 5 euro". */
function precedesUnparsedPrice(cursor: Cursor, phrase: Phrase, gap: Span): boolean {
  const clause = getHead(cursor, gap);
  const acceptPriceStart = () =>
    cursor.accept('at') && cursor.index < gap.end && isAtAmount(cursor);
  if (isUnpricedLabour(phrase)) {
    const hasRemark = containsMatch(cursor, clause, () => cursor.isAtAny(REMARK_TERMS));
    return !hasRemark && containsMatch(cursor, clause, acceptPriceStart);
  }
  if (phrase.kind !== 'material') return false;
  return containsMatch(
    cursor,
    clause,
    () =>
      cursor.isAtAny(['markup', 'discounted']) ||
      (isUnpricedMaterial(phrase) &&
        (cursor.isAtAny(['currency', 'cent', 'each']) || acceptPriceStart())),
  );
}

/** Whether `number` could describe the material before it: "1 videocitofono 2 fili a 189 euro". */
function mayBeSize(material: Phrase, number: number): boolean {
  const isSingleItem = material.kind === 'material' && material.value.qty === '1';
  return number > (isSingleItem ? 1 : MAX_UNSEPARATED_QUANTITY);
}

/** Whether two phrases are alternatives ("2 ore o 3 ore"), or could be one material. */
function isAmbiguousPair(
  cursor: Cursor,
  first: Phrase | undefined,
  second: Phrase | undefined,
): boolean {
  if (!first || first.kind !== second?.kind) return false;
  const gapLength = second.start - first.end;
  cursor.moveTo(first.end).acceptKind('comma');
  if (cursor.token?.kind === 'word' && cursor.accept('range') && cursor.index === second.start)
    return true;

  if (second.kind !== 'material' || second.value.unit !== '') return false;
  if (!isUnpricedMaterial(first) || isUnpricedMaterial(second)) return false;
  if (gapLength === 0) return mayBeSize(first, Number(second.value.qty));
  return gapLength === 1 && cursor.moveTo(first.end).isAt('functionWord');
}

export function rejectIncompletePhrases(cursor: Cursor, phrases: Phrase[]): Phrase[] {
  return phrases.map((phrase, index) => {
    if (phrase.kind === 'note') return phrase;
    const gapBefore = getGapBefore(cursor, phrases, index);
    const gapAfter = getGapBefore(cursor, phrases, index + 1);
    const isIncomplete =
      hasSignPrefix(cursor, gapBefore) ||
      followsUnparsedNumber(cursor, gapBefore) ||
      precedesUnparsedNumber(cursor, phrase, phrases[index + 1]) ||
      precedesUnparsedPrice(cursor, phrase, gapAfter) ||
      isAmbiguousPair(cursor, phrases[index - 1], phrase) ||
      isAmbiguousPair(cursor, phrase, phrases[index + 1]);
    return isIncomplete ? convertToNote(phrase) : phrase;
  });
}
