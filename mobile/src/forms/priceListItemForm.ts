import { LIMITS, parseMarkupPct, parseMoney } from '@mastrino/core';
import { z } from 'zod';
import type { Formatters } from '../i18n/formatters';
import type { PriceListItemFields } from '../services/priceList';
import { allowEmptyText, createParsedField, createTextField, nameField } from './fields';

export const priceListItemFormSchema = z.object({
  name: nameField,
  unit: createTextField(LIMITS.unitLength, 'unitTooLong'),
  unitCostCents: createParsedField(parseMoney),
  markupPct: createParsedField(allowEmptyText(parseMarkupPct, 0)),
});

export type PriceListItemFormValues = z.input<typeof priceListItemFormSchema>;

export function createPriceListItemFormValues(
  item: Partial<PriceListItemFields>,
  formatters: Formatters,
): PriceListItemFormValues {
  return {
    name: item.name ?? '',
    unit: item.unit ?? '',
    unitCostCents:
      item.unitCostCents === undefined ? '' : formatters.formatMoneyInput(item.unitCostCents),
    markupPct: formatters.formatDecimal(item.markupPct ?? 0),
  };
}
