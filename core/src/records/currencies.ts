/** ISO 4217 codes of the supported currencies. Each has two decimals, since amounts are cents. */
export const SUPPORTED_CURRENCIES = [
  'EUR',
  'CHF',
  'GBP',
  'USD',
  'CAD',
  'AUD',
  'NZD',
  'DKK',
  'NOK',
  'SEK',
  'PLN',
  'CZK',
  'RON',
] as const;

export type Currency = (typeof SUPPORTED_CURRENCIES)[number];
