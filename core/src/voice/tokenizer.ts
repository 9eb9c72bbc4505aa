import { foldLetters } from '../input/text';
import { findLexiconEntry, type Expression, type LexiconEntry } from './vocabulary/lexicon';
import type { Term } from './vocabulary/types';

export interface Token {
  /** `digits` also covers "1:30" and "1/2"; a size such as "3x2,5" or "16A" is a `word`. */
  kind: 'word' | 'digits' | 'comma' | 'sentenceEnd' | 'symbol';
  /** The text in lower case, without accents. */
  key: string;
  /** Character offsets in the text. */
  startOffset: number;
  endOffset: number;
  lexiconEntry: LexiconEntry | undefined;
}

/** Letters with their accents, and the signs that occur in sizes and units: "90°", "m²". */
const LETTER = String.raw`[A-Za-zª°²³ºÀ-ÖØ-öø-\u167f\u1e00-\u1fff]`;
const DIGITS = String.raw`\d+(?:[.,:/]\d+)*`;
/** A word keeps a trailing apostrophe ("un'") or a hyphen that joins it to the next ("forty-"). */
const CHUNK = new RegExp(
  String.raw`((?:${DIGITS}|${LETTER})+['’‘]?)(?:-(?=${LETTER}))?|\S|\n`,
  'gu',
);
const LEADING_DIGITS = new RegExp(`^${DIGITS}`);
const DIGITS_OR_SUFFIX = new RegExp(String.raw`${DIGITS}|m[23]$|\D+`, 'gi');
const SENTENCE_ENDS = '.;!?…\n';
const SUFFIX_TERMS: Term[] = ['hour', 'minute', 'unit', 'currency', 'cent', 'perHour', 'times'];

function hasTerm(word: string, term: Term): boolean {
  const expressions = findLexiconEntry(word.toLowerCase())?.expressions.get(term);
  return expressions?.some(({ keys }) => keys.length === 1) ?? false;
}

/** Splits "10m" and "1h30" into numbers and units, and leaves sizes such as "3x2,5" whole. */
function splitChunk(chunk: string): string[] {
  const parts: string[] = chunk.match(DIGITS_OR_SUFFIX) ?? [];
  const suffixTerms: Term[] = parts.length === 2 ? SUFFIX_TERMS : ['hour'];
  return suffixTerms.some((term) => hasTerm(parts[1] ?? '', term)) ? parts : [chunk];
}

function createToken(kind: Token['kind'], text: string, startOffset: number): Token {
  const key = kind === 'word' ? foldLetters(text) : text;
  const endOffset = startOffset + text.length;
  return { kind, key, startOffset, endOffset, lexiconEntry: findLexiconEntry(key) };
}

function classifySign(sign: string): Token['kind'] {
  if (sign === ',') return 'comma';
  return SENTENCE_ENDS.includes(sign) ? 'sentenceEnd' : 'symbol';
}

export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  for (const { 0: sign, 1: chunk, index } of text.matchAll(CHUNK)) {
    if (chunk === undefined) {
      tokens.push(createToken(classifySign(sign), sign, index));
      continue;
    }
    const digits = LEADING_DIGITS.exec(chunk)?.[0];
    if (digits === undefined || digits === chunk) {
      tokens.push(createToken(digits ? 'digits' : 'word', chunk, index));
      continue;
    }
    let offset = index;
    for (const part of splitChunk(chunk)) {
      const isDigits = LEADING_DIGITS.exec(part)?.[0] === part;
      tokens.push(createToken(isDigits ? 'digits' : 'word', part, offset));
      offset += part.length;
    }
  }
  return tokens;
}

/** The longest expression of `term` that starts at `index`. */
export function matchTerm(tokens: Token[], index: number, term: Term): Expression | undefined {
  const expressions = tokens[index]?.lexiconEntry?.expressions.get(term);
  if (!expressions) return undefined;
  for (const expression of expressions) {
    const { keys } = expression;
    let length = 1;
    while (length < keys.length && tokens[index + length]?.key === keys[length]) length++;
    if (length === keys.length) return expression;
  }
  return undefined;
}

/** Whether no space separates the token at `index` from the one before it. */
export function isAttached(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  return token !== undefined && token.startOffset === tokens[index - 1]?.endOffset;
}

export function isClauseEnd(token: Token | undefined): boolean {
  return token === undefined || token.kind === 'comma' || token.kind === 'sentenceEnd';
}
