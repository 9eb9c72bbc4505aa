import { hasValidTaxCodeCheckDigit, hasValidVatCheckDigit } from './checkDigits';
import { parseEmail, parseRecipientCode, parseTaxCode, parseVatNumber } from './identifiers';

describe('identifier parsers', () => {
  it.each([
    ['it 007.431.101-57', '00743110157', parseVatNumber],
    ['rss mra 85t10 a562s', 'RSSMRA85T10A562S', parseTaxCode],
    ['00743110157', '00743110157', parseTaxCode],
    [' m5uxcr1', 'M5UXCR1', parseRecipientCode],
    [' Mario.Rossi@PEC.example ', 'mario.rossi@pec.example', parseEmail],
  ])('normalize %j to %j', (text, value, parse) => {
    expect(parse(text)).toEqual({ ok: true, value });
  });

  it.each([
    ['0074311015', 'vatNumberFormat', parseVatNumber],
    ['ABC', 'taxCodeFormat', parseTaxCode],
    ['ABCDEFGHIJK', 'taxCodeFormat', parseTaxCode],
    ['M5UXCR', 'recipientCodeFormat', parseRecipientCode],
    ['mario@pec', 'emailFormat', parseEmail],
  ])('refuse %j as %s', (text, errorCode, parse) => {
    expect(parse(text)).toEqual({ ok: false, errorCode });
  });
});

describe('check digits', () => {
  it.each([
    ['00743110157', true],
    ['00743110158', false],
  ])('of VAT number %s: %s', (vatNumber, expected) => {
    expect(hasValidVatCheckDigit(vatNumber)).toBe(expected);
  });

  it.each([
    ['RSSMRA85T10A562S', true],
    ['RSSMRA85T10A562T', false],
    ['00743110157', true],
  ])('of tax code %s: %s', (taxCode, expected) => {
    expect(hasValidTaxCodeCheckDigit(taxCode)).toBe(expected);
  });
});
