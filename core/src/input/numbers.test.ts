import fc from 'fast-check';
import { LIMITS } from '../records/limits';
import { parseDiscountPct, parseMarkupPct, parseMoney, parseQuantity, parseRate } from './numbers';

describe('parseMoney', () => {
  it.each([
    ['40', 4000],
    ['32,25', 3225],
    ['32.25', 3225],
    ['2,', 200],
    [',5', 50],
    ['0,350', 35],
    ['007', 700],
    [' € 40 ', 4000],
    ['40 Euro', 4000],
    ['£2.50', 250],
    ['1.250,50', 125_050],
    ['1,250.50', 125_050],
    ['1 250,50', 125_050],
    ['CHF 1’250.50', 125_050],
    ['1.250,', 125_000],
    ['1.000.000', 100_000_000],
  ])('reads %j as %i cents', (text, value) => {
    expect(parseMoney(text)).toEqual({ ok: true, value });
  });

  it.each([
    [' ', 'required'],
    ['1.250', 'ambiguousSeparator'],
    ['1,000', 'ambiguousSeparator'],
    ['0,035', 'tooManyDecimals'],
    ['-5', 'negativeNumber'],
    ['1e3', 'notANumber'],
    ['4 5', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['1.250.50', 'notANumber'],
    ['12,34.50', 'notANumber'],
    ['1000000,01', 'amountTooLarge'],
  ])('refuses %j as %s', (text, errorCode) => {
    expect(parseMoney(text)).toEqual({ ok: false, errorCode });
  });

  it.each(['en', 'it', 'de-CH', 'fr'])('reads back any amount formatted for %s', (locale) => {
    const moneyFormat = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });
    fc.assert(
      fc.property(fc.nat(LIMITS.amountCents), (value) => {
        expect(parseMoney(moneyFormat.format(value / 100))).toEqual({ ok: true, value });
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('parseRate', () => {
  it('has a lower limit than other amounts', () => {
    expect(parseRate('10000,01')).toEqual({ ok: false, errorCode: 'rateTooLarge' });
  });
});

describe('percentages', () => {
  it.each(['12,5', '12.5', '12,50 %'])('reads %j as 12.5', (text) => {
    expect(parseMarkupPct(text)).toEqual({ ok: true, value: 12.5 });
  });

  it('refuses a markup above 500', () => {
    expect(parseMarkupPct('500,01')).toEqual({ ok: false, errorCode: 'markupTooLarge' });
  });

  it('keeps a discount above 100 as typed', () => {
    expect(parseDiscountPct('150')).toEqual({ ok: true, value: 150 });
  });
});

describe('parseQuantity', () => {
  it.each([
    ['2,5', '.', '2.5'],
    ['2.5', ',', '2.5'],
    ['1.250', '.', '1.25'],
    ['1,250', ',', '1.25'],
    ['0.125', ',', '0.125'],
    ['1.250,5', '.', '1250.5'],
  ] as const)('reads %j with decimal mark %j as %s', (text, decimalMark, value) => {
    expect(parseQuantity(text, decimalMark)).toEqual({ ok: true, value });
  });

  it.each([
    ['1.250', ',', 'ambiguousSeparator'],
    ['1,250', '.', 'ambiguousSeparator'],
    ['0', '.', 'quantityZero'],
    ['0.0005', '.', 'quantityTooManyDecimals'],
    ['100001', '.', 'quantityTooLarge'],
  ] as const)('refuses %j with decimal mark %j as %s', (text, decimalMark, errorCode) => {
    expect(parseQuantity(text, decimalMark)).toEqual({ ok: false, errorCode });
  });
});
