import type { Cursor } from '../Cursor';
import { NOTE, type PhraseContent } from '../phrase';
import type { VoiceMaterialLine } from '../types';
import { readCount, readTrailingFraction } from './count';
import { isAtNoun, isAtNumeral } from './lookahead';
import { readLineMarkup } from './markup';
import { readMaterialName } from './materialName';
import { readUnitCost } from './price';
import { readPackage, readUnitSymbol } from './unit';

const MAX_LEADING_NAME_WORDS = 4;
/** After a name, these units give the size of one item: "boiler 80 litri a 200 euro". */
const CAPACITY_UNITS = ['l', 'ml', 'gal', 'kg', 'g'];

/** Completes `line` with the price and the markup that follow it, in either order. */
function readPricing(cursor: Cursor, line: VoiceMaterialLine): PhraseContent {
  const leadingMarkupPct = cursor.attempt(readLineMarkup);
  const unitCostCents = cursor.attempt(() => readUnitCost(cursor, line));
  const markupPct = leadingMarkupPct ?? cursor.attempt(readLineMarkup);
  if (unitCostCents === 'unclear') return NOTE;

  const value = { ...line };
  if (unitCostCents !== undefined) value.unitCostCents = unitCostCents;
  if (markupPct !== undefined) value.markupPct = markupPct;
  return { kind: 'material', value };
}

/** "metri e mezzo di cavo", "bags of cement". */
function readUnitAndName(cursor: Cursor, count: number) {
  const unit = readUnitSymbol(cursor) ?? readPackage(cursor);
  if (!unit) return undefined;
  const fraction = Number.isInteger(count) ? cursor.attempt(readTrailingFraction) : undefined;
  cursor.accept('of');
  const name = readMaterialName(cursor, true);
  return name && { unit, name, quantity: count + (fraction ?? 0) };
}

function readNameAlone(cursor: Cursor, quantity: number) {
  if (cursor.isAt('unit')) return undefined;
  const name = readMaterialName(cursor, quantity === 1);
  return name && { unit: '', name, quantity };
}

/** Tells the article of "a tap at 40" from the preposition of "trasferta a Milano 20 euro". */
function hasEnglishWord(cursor: Cursor, start: number): boolean {
  return cursor.tokens
    .slice(Math.max(start - 1, 0), cursor.index)
    .some((token) => token.lexiconEntry?.language === 'en');
}

/** "10 metri di cavo a 2,50 ricarico 20", "3 prese", "a tap at 40 euros". */
export function readMaterial(cursor: Cursor): PhraseContent | undefined {
  const start = cursor.index;
  const hasArticle = cursor.isAt('article') && (cursor.number?.value ?? 1) === 1;
  const mayBePreposition = hasArticle && cursor.isAt('at');
  const hasNumber = !hasArticle && cursor.number !== undefined;
  const count = readCount(cursor);
  if (count === undefined) return undefined;
  cursor.accept('timesSign');
  cursor.accept('additional');

  const item = cursor.attempt(() => readUnitAndName(cursor, count)) ?? readNameAlone(cursor, count);
  if (!item) return undefined;
  const { name, unit, quantity } = item;
  const line = { name: cursor.getText(name), unit, qty: String(quantity) };
  const pricedMaterial = readPricing(cursor, line);
  if (mayBePreposition && !hasEnglishWord(cursor, start)) return undefined;
  const hasPricing = cursor.index > name.end;
  if (hasPricing) return pricedMaterial;

  cursor.moveTo(name.shortEnd);
  const value = { ...line, name: cursor.getText({ start: name.start, end: name.shortEnd }) };
  return { kind: 'material', value, isTentative: !hasNumber && unit === '' };
}

/** "cavo 10 metri a 2,50", "sockets x 3 at 4.50". Only its price tells it from a remark. */
export function readNameFirstMaterial(cursor: Cursor): PhraseContent | undefined {
  const start = cursor.index;
  if (!isAtNoun(cursor) || cursor.isAt('filler')) return undefined;
  do cursor.index++;
  while (cursor.index - start < MAX_LEADING_NAME_WORDS && (isAtNoun(cursor) || cursor.isAt('of')));
  const name = cursor.getText({ start, end: cursor.index });

  cursor.acceptKind('comma');
  const hasLabel = cursor.accept('quantityLabel');
  const count = isAtNumeral(cursor) ? readCount(cursor) : undefined;
  if (count === undefined) return undefined;
  const unit = readUnitSymbol(cursor) ?? cursor.attempt(readPackage) ?? '';
  if (unit === '' && !hasLabel) return undefined;

  const material = readPricing(cursor, { name, unit, qty: String(count) });
  if (material.kind !== 'material' || material.value.unitCostCents === undefined) return undefined;
  return CAPACITY_UNITS.includes(unit) ? NOTE : material;
}
