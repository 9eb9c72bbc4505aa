import type { Cursor } from '../Cursor';
import type { Phrase, PhraseContent } from '../phrase';
import { matchTerm } from '../tokenizer';
import { readDiscount } from './discount';
import { readLabour } from './labour';
import { readMarkup } from './markup';
import { readMaterial, readNameFirstMaterial } from './material';
import { readRate } from './rate';
import { readReference } from './reference';

function readPhrase(cursor: Cursor): PhraseContent | undefined {
  const { token, number } = cursor;
  if (!number && !token?.lexiconEntry && token?.kind !== 'digits') return undefined;
  return (
    cursor.attempt(readLabour) ??
    cursor.attempt(readRate) ??
    cursor.attempt(readMarkup) ??
    cursor.attempt(readDiscount) ??
    cursor.attempt(readReference) ??
    cursor.attempt(readMaterial)
  );
}

function isAtClauseStart({ tokens, index }: Cursor, previousEnd: number): boolean {
  if (index === previousEnd || matchTerm(tokens, index - 1, 'filler')) return true;
  const previousKind = tokens[index - 1]?.kind;
  return previousKind !== 'word' && previousKind !== 'digits';
}

/** Reads phrases from left to right; the first rule that matches wins. */
export function scanPhrases(cursor: Cursor): Phrase[] {
  const phrases: Phrase[] = [];
  let previousEnd = 0;
  while (cursor.token) {
    const start = cursor.index;
    const content =
      readPhrase(cursor) ??
      (isAtClauseStart(cursor, previousEnd) ? cursor.attempt(readNameFirstMaterial) : undefined);
    if (content) {
      previousEnd = cursor.index;
      phrases.push({ start, end: previousEnd, ...content });
    } else if (!cursor.readNumber()) {
      cursor.index++;
    }
  }
  return phrases;
}
