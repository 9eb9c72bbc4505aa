import { foldLetters } from '../../input/text';
import { ENGLISH } from './english';
import { ITALIAN } from './italian';
import { SYMBOLS } from './symbols';
import type { SpokenLanguage, Term, Vocabulary } from './types';

export interface Expression {
  term: Term;
  /** The key of each of its tokens. */
  keys: string[];
  unitSymbol?: string;
}

export interface LexiconEntry {
  terms: Term[];
  /** The expressions that start with this word, longest first. */
  expressions: Map<Term, Expression[]>;
  /** Undefined for a symbol, and for a word that both languages have. */
  language?: SpokenLanguage;
}

const EXPRESSION_KEY = /[a-z\d²³°]+(?:\/\d)?'?|\S/g;

function parseExpressions(term: Term, list: string, unitSymbol?: string) {
  return list.split(',').map((text) => {
    const keys: string[] = foldLetters(text).match(EXPRESSION_KEY) ?? [];
    return { term, keys, unitSymbol };
  });
}

function buildLexicon(vocabularies: Vocabulary[]): Map<string, LexiconEntry> {
  const entries = new Map<string, LexiconEntry>();
  for (const { terms, units, language } of vocabularies) {
    const expressions = [
      ...Object.entries(terms).flatMap(([term, list]) => parseExpressions(term as Term, list)),
      ...Object.entries(units).flatMap(([symbol, list]) => parseExpressions('unit', list, symbol)),
    ];
    for (const expression of expressions) {
      const [firstKey = ''] = expression.keys;
      const entry: LexiconEntry = entries.get(firstKey) ?? {
        terms: [],
        expressions: new Map(),
        language,
      };
      if (entry.language !== language) entry.language = undefined;
      const alternatives = [...(entry.expressions.get(expression.term) ?? []), expression];
      alternatives.sort((first, second) => second.keys.length - first.keys.length);
      entry.expressions.set(expression.term, alternatives);
      if (alternatives.length === 1) entry.terms.push(expression.term);
      entries.set(firstKey, entry);
    }
  }
  return entries;
}

let lexicon: Map<string, LexiconEntry> | undefined;

export function findLexiconEntry(key: string): LexiconEntry | undefined {
  // Built on first use, to keep it out of the app's start-up.
  lexicon ??= buildLexicon([SYMBOLS, ITALIAN, ENGLISH]);
  return lexicon.get(key);
}
