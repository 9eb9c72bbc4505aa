import { VAT_NUMBER_PATTERN } from '../records/fields';

const LETTER_A = 'A'.charCodeAt(0);

/** Weights of A–Z (and of 0–9, as A–J) at the odd positions of an Italian tax code. */
const ODD_POSITION_WEIGHTS = [
  1, 0, 5, 7, 9, 13, 15, 17, 19, 21, 2, 4, 18, 20, 11, 3, 6, 8, 12, 14, 16, 10, 22, 25, 24, 23,
];

/** The Luhn check of a normalized 11-digit VAT number. */
export function hasValidVatCheckDigit(vatNumber: string): boolean {
  const checksum = Array.from(vatNumber, Number).reduce((sum, digit, index) => {
    const weightedDigit = index % 2 === 1 ? digit * 2 : digit;
    return sum + (weightedDigit > 9 ? weightedDigit - 9 : weightedDigit);
  }, 0);
  return checksum % 10 === 0;
}

/** Checks the last character of a normalized tax code, a person's or a company's. */
export function hasValidTaxCodeCheckDigit(taxCode: string): boolean {
  if (VAT_NUMBER_PATTERN.test(taxCode)) return hasValidVatCheckDigit(taxCode);

  const checksum = Array.from(taxCode.slice(0, 15)).reduce((sum, character, index) => {
    const value = /\d/.test(character) ? Number(character) : character.charCodeAt(0) - LETTER_A;
    return sum + (index % 2 === 0 ? (ODD_POSITION_WEIGHTS[value] ?? 0) : value);
  }, 0);
  return taxCode.charCodeAt(15) === LETTER_A + (checksum % 26);
}
