import { UNSTORABLE_CHARACTER } from '../records/fields';

/** Trims typed or pasted text and removes the characters that the server would reject. */
export function sanitizeText(text: string): string {
  return Array.from(text)
    .filter((character) => !UNSTORABLE_CHARACTER.test(character))
    .join('')
    .trim();
}

/** Folds letter case, accents, apostrophes, decimal marks and spacing, for comparing and searching. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/,/g, '.')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
