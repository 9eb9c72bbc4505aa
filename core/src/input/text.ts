import { UNSTORABLE_CHARACTER } from '../records/fields';

/** Excludes a single space, whose replacement would take most of the time to index the jobs. */
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;

/** Trims typed or pasted text and removes the characters that the server would reject. */
export function sanitizeText(text: string): string {
  return Array.from(text)
    .filter((character) => !UNSTORABLE_CHARACTER.test(character))
    .join('')
    .trim();
}

/** Folds letter case, accents and the shape of apostrophes. */
export function foldLetters(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** For comparing and searching. Apostrophes are removed, since people type them for accents too. */
export function normalizeSearchText(text: string): string {
  return foldLetters(text)
    .replaceAll("'", '')
    .replaceAll(',', '.')
    .replaceAll('×', 'x')
    .replace(IRREGULAR_WHITESPACE, ' ')
    .trim();
}
