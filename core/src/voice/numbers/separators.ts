import { isClauseEnd, matchTerm, type Token } from '../tokenizer';

const MAX_WORD_DISTANCE = 4;
const THOUSANDS_SEPARATORS = { it: '.', en: ',' };

/** The thousands separators of the languages that are spoken around the token at `index`. */
function findNearbySeparators(tokens: Token[], index: number): Set<string> {
  const separators = new Set<string>();
  for (const direction of [-1, 1]) {
    for (let distance = 1; distance <= MAX_WORD_DISTANCE; distance++) {
      const token = tokens[index + direction * distance];
      if (isClauseEnd(token) || (token?.kind === 'digits' && separators.size > 0)) break;
      const language = token?.lexiconEntry?.language;
      if (language) separators.add(THOUSANDS_SEPARATORS[language]);
    }
  }
  return separators;
}

/** Decides from the words around `index` what `separator` means in "1.200" or "1,200". */
export function classifySeparator(
  tokens: Token[],
  index: number,
  separator: string,
): 'thousands' | 'decimal' | 'unknown' {
  const separators = findNearbySeparators(tokens, index);
  if (separators.size === 1) return separators.has(separator) ? 'thousands' : 'decimal';

  const isMoney =
    matchTerm(tokens, index - 1, 'currency') ?? matchTerm(tokens, index + 1, 'currency');
  // Without an English word, "€1,850" could be the price of a litre of fuel.
  return isMoney && (separator === '.' || separators.has(',')) ? 'thousands' : 'unknown';
}
