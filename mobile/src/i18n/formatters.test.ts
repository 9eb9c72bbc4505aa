import { SUPPORTED_CURRENCIES, LIMITS, parseDuration, parseMoney } from '@mastrino/core';
import fc from 'fast-check';
import { createFormatters } from './formatters';
import { LANGUAGES, selectLanguage } from './languages';

it.each([
  ['en', '€1,250.50'],
  ['it', '1.250,50\u00a0€'],
] as const)('formats money in %s as %s', (language, expected) => {
  expect(createFormatters(language, 'EUR').formatMoney(125_050)).toBe(expected);
});

it.each(SUPPORTED_CURRENCIES)('shows both decimals of %s', (currency) => {
  expect(createFormatters('en', currency).formatMoney(1005)).toContain('10.05');
});

it('drops the zero cents of a short amount, not its thousands', () => {
  expect(createFormatters('it', 'EUR').formatShortMoney(100_000)).toBe('1.000\u00a0€');
});

it.each(LANGUAGES)('writes field text in %s that parses back to the same amount', (language) => {
  const { formatMoneyInput } = createFormatters(language, 'EUR');
  fc.assert(
    fc.property(fc.nat(LIMITS.amountCents), (value) =>
      expect(parseMoney(formatMoneyInput(value))).toEqual({ ok: true, value }),
    ),
    { seed: 1 },
  );
});

it('writes every duration as text that parses back to it', () => {
  const { formatDuration } = createFormatters('en', 'EUR');
  for (let value = 1; value <= LIMITS.minutesPerEntry; value++)
    expect(parseDuration(formatDuration(value))).toEqual({ ok: true, value });
});

it.each([
  [['ro', 'it', 'en'], 'it'],
  [['de'], 'en'],
])('selects from the languages %j: %s', (languageCodes, expected) => {
  expect(selectLanguage(languageCodes)).toBe(expected);
});
