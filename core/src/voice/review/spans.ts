// Searches in the words between phrases.
import type { Cursor } from '../Cursor';
import type { Span } from '../phrase';
import { isClauseEnd, type Token } from '../tokenizer';
import type { Term } from '../vocabulary/types';

const MAX_EXPRESSION_TOKENS = 4;

type BoundaryTest = (token: Token | undefined) => boolean;

export function isSentenceEnd(token: Token | undefined): boolean {
  return token?.kind === 'sentenceEnd';
}

/** The part of `span` before its first boundary. */
export function getHead(cursor: Cursor, span: Span, isBoundary: BoundaryTest = isClauseEnd): Span {
  let end = span.start;
  while (end < span.end && !isBoundary(cursor.tokens[end])) end++;
  return { start: span.start, end };
}

/** The part of `span` after its last boundary. */
export function getTail(cursor: Cursor, span: Span, isBoundary: BoundaryTest = isClauseEnd): Span {
  let start = span.end;
  while (start > span.start && !isBoundary(cursor.tokens[start - 1])) start--;
  return { start, end: span.end };
}

/** The tokens between `phrases[index]` and the phrase before it, or the ends of the text. */
export function getGapBefore(cursor: Cursor, phrases: Span[], index: number): Span {
  return {
    start: phrases[index - 1]?.end ?? 0,
    end: phrases[index]?.start ?? cursor.tokens.length,
  };
}

export function containsMatch(
  cursor: Cursor,
  span: Span,
  test: (cursor: Cursor) => boolean,
): boolean {
  for (let index = span.start; index < span.end; index++) {
    if (test(cursor.moveTo(index))) return true;
  }
  return false;
}

export function containsTerm(cursor: Cursor, span: Span, term: Term): boolean {
  return containsMatch(cursor, span, () => cursor.accept(term) && cursor.index <= span.end);
}

export function startsWithTerm(cursor: Cursor, span: Span, term: Term): boolean {
  return cursor.moveTo(span.start).accept(term) && cursor.index <= span.end;
}

export function endsWithTerm(cursor: Cursor, { start, end }: Span, term: Term): boolean {
  const tail = { start: Math.max(start, end - MAX_EXPRESSION_TOKENS), end };
  return containsMatch(cursor, tail, () => cursor.accept(term) && cursor.index === end);
}

/** Skips punctuation and the expressions of `terms`, and returns what is left of `span`. */
export function trimStart(cursor: Cursor, span: Span, terms: Term[]): Span {
  cursor.moveTo(span.start);
  while (cursor.index < span.end) {
    if (isPunctuation(cursor.token)) cursor.index++;
    else if (!terms.some((term) => cursor.accept(term))) break;
  }
  return { start: Math.min(cursor.index, span.end), end: span.end };
}

/** Whether `span` has nothing but punctuation and expressions of `terms`. */
export function consistsOf(cursor: Cursor, span: Span, terms: Term[]): boolean {
  return trimStart(cursor, span, terms).start === span.end;
}

function isPunctuation(token: Token | undefined): boolean {
  return isClauseEnd(token) || (token?.kind === 'symbol' && ':-–—•()"“”«»'.includes(token.key));
}
