import { parseMarkupPct, parseRate, type Settings } from '@mastrino/core';
import { z } from 'zod';
import type { Formatters } from '../i18n/formatters';
import { allowEmptyText, createParsedField } from './fields';

export const pricingDefaultsFormSchema = z.object({
  defaultRateCents: createParsedField(allowEmptyText(parseRate, 0)),
  defaultMarkupPct: createParsedField(allowEmptyText(parseMarkupPct, 0)),
});

export function createPricingDefaultsFormValues(
  settings: Settings,
  formatters: Formatters,
): z.input<typeof pricingDefaultsFormSchema> {
  return {
    defaultRateCents: settings.defaultRateCents
      ? formatters.formatMoneyInput(settings.defaultRateCents)
      : '',
    defaultMarkupPct: formatters.formatDecimal(settings.defaultMarkupPct),
  };
}
