import { matchTerm, type Token } from '../tokenizer';
import { ENGLISH_NUMBER_WORDS, ITALIAN_NUMBER_WORDS } from '../vocabulary/numberWords';

const ITALIAN_WORD_PART = new RegExp(
  [...ITALIAN_NUMBER_WORDS.keys()].sort((first, second) => second.length - first.length).join('|'),
  'gy',
);

/** The exclusive upper bound of what can be added to `total`: 10 after 40, 100 after 300. */
function getAddendLimit(total: number): number {
  if (total % 1000 === 0) return 1000;
  if (total % 100 === 0) return 100;
  return total % 10 === 0 && total % 100 >= 20 ? 10 : 0;
}

/** Continues the number `total` with the next word's `value`; undefined if it cannot follow. */
function appendValue(total: number | undefined, value: number | undefined): number | undefined {
  if (total === undefined) return value;
  if (!total || !value) return undefined;
  if (value === 1000) return total < 1000 ? total * 1000 : undefined;
  if (value === 100 && total < 100) return total * 100;

  const lastGroup = total % 1000;
  if (value === 100 && lastGroup > 0 && lastGroup < 10) return total - lastGroup + lastGroup * 100;
  return value < getAddendLimit(total) ? total + value : undefined;
}

/** Italian drops a vowel where two meet: venti + otto is "ventotto", and "ventun ore" is 21 hours. */
function restoreElidedVowels(word: string): string {
  return word
    .replace(/vent(?=un|ott)/g, 'venti')
    .replace(/(trent|ant)(?=un|ott)/g, '$1a')
    .replace(/cent(?=un|ott)/g, 'cento')
    .replace(/([aio])un[a']?(?=mila|$)/g, '$1uno');
}

function parseNumberWord(word: string): number | undefined {
  const value = ENGLISH_NUMBER_WORDS.get(word) ?? ITALIAN_NUMBER_WORDS.get(word);
  // Every Italian compound has a ten, a hundred or a thousand in it.
  if (value !== undefined || !/[ae]nt|mil/.test(word)) return value;

  const compound = restoreElidedVowels(word);
  const parts: string[] = compound.match(ITALIAN_WORD_PART) ?? [];
  if (parts.join('') !== compound) return undefined;

  let total: number | undefined;
  for (const part of parts) {
    total = appendValue(total, ITALIAN_NUMBER_WORDS.get(part));
    if (total === undefined) break;
  }
  return total;
}

/** "mille e due" is said for 1200 more often than for 1002. */
function isShortenedHundreds(total = 0, link: Token | undefined, nextTotal: number): boolean {
  return link?.key === 'e' && total % 1000 === 0 && nextTotal - total < 10;
}

/** Reads the longest integer in words at `start`: "milleduecento", "one hundred and five". */
export function parseIntegerWords(
  tokens: Token[],
  start: number,
): { value: number; end: number } | undefined {
  let total: number | undefined;
  let end = start;
  for (;;) {
    const hasAnd = total !== undefined && total % 100 === 0 && matchTerm(tokens, end, 'and');
    const index = hasAnd ? end + 1 : end;
    const token = tokens[index];
    if (token?.kind !== 'word' || matchTerm(tokens, index, 'notNumber')) break;
    const nextTotal = appendValue(total, parseNumberWord(token.key));
    if (nextTotal === undefined || isShortenedHundreds(total, tokens[end], nextTotal)) break;
    total = nextTotal;
    end = index + 1;
  }
  return total === undefined ? undefined : { value: total, end };
}
