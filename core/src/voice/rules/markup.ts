import type { Cursor } from '../Cursor';
import type { PhraseContent } from '../phrase';
import { acceptPerHour, readPercentage, skipLinks } from './amount';
import { readBareNumber } from './bareNumber';

function acceptScope(cursor: Cursor): boolean {
  return cursor.accept('onMaterials') || cursor.accept('onEverything');
}

/** "ricarico 20", "markup on materials is 20 percent". */
function readKeywordFirst(cursor: Cursor): PhraseContent | undefined {
  if (!cursor.accept('markup')) return undefined;
  const hasScope = acceptScope(cursor);
  skipLinks(cursor);
  const value = cursor.attempt(readPercentage) ?? readBareNumber(cursor)?.value;
  if (value === undefined || cursor.matches(acceptPerHour)) return undefined;
  return { kind: 'markup', value, appliesToAll: hasScope || acceptScope(cursor) };
}

/** "20% di ricarico", "20% markup". */
function readValueFirst(cursor: Cursor): number | undefined {
  const percentage = readPercentage(cursor);
  if (percentage === undefined) return undefined;
  cursor.accept('of');
  return cursor.accept('markup') ? percentage : undefined;
}

export function readMarkup(cursor: Cursor): PhraseContent | undefined {
  const value = cursor.accept('noMarkup') ? 0 : cursor.attempt(readValueFirst);
  if (value === undefined) return readKeywordFirst(cursor);
  return { kind: 'markup', value, appliesToAll: acceptScope(cursor) };
}

/** The markup of the material right before it: ", con un ricarico del 15%". */
export function readLineMarkup(cursor: Cursor): number | undefined {
  cursor.accept('plusTax');
  if (!cursor.acceptKind('comma')) cursor.acceptKind('sentenceEnd');
  if (cursor.accept('with') || cursor.accept('and')) cursor.accept('article');
  const markup = readMarkup(cursor);
  return markup?.kind === 'markup' && !markup.appliesToAll ? markup.value : undefined;
}
