import { normalizeSearchText } from '../../input/text';
import { Cursor } from '../Cursor';
import { matchTerm } from '../tokenizer';

/** Reads a unit of measure as its symbol. */
export function readUnitSymbol(cursor: Cursor): string | undefined {
  const symbol = matchTerm(cursor.tokens, cursor.index, 'unit')?.unitSymbol;
  if (symbol) cursor.accept('unit');
  return symbol;
}

/** "rotoli", or the "tubi" of "tubi di silicone". */
export function readPackage(cursor: Cursor): string | undefined {
  const word = cursor.token?.key;
  if (cursor.isAt('compoundName')) return undefined;
  const isPackage =
    cursor.accept('package') || (cursor.accept('packageOrItem') && cursor.isAt('of'));
  return isPackage ? word : undefined;
}

export function isPieceUnit(unit: string): boolean {
  return unit === 'pz' || unit === 'pcs';
}

/** One spelling for a typed or spoken unit: "Metri" and "mt" give "m", and pieces give "". */
export function normalizeUnit(unit: string): string {
  const cursor = new Cursor(unit);
  const symbol = readUnitSymbol(cursor);
  if (!symbol || cursor.token) return normalizeSearchText(unit);
  return isPieceUnit(symbol) ? '' : symbol;
}
