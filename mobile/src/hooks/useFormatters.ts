import type { Currency } from '@mastrino/core';
import { memoize } from 'es-toolkit/function';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { selectLanguage, type SupportedLanguage } from '../i18n/languages';
import { useSettings } from './useTables';

const getFormatters = memoize(
  ([language, currency]: [SupportedLanguage, Currency]) => createFormatters(language, currency),
  {
    getCacheKey: (languageAndCurrency) => languageAndCurrency.join(),
  },
);

/** Formatters for the app's language and the account's currency. */
export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  return getFormatters([selectLanguage([i18n.language]), useSettings().currency]);
}
