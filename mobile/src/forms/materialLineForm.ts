import { calculateMaterialAmount, LIMITS, parseQuantity, type DecimalMark } from '@mastrino/core';
import { z } from 'zod';
import { createParsedField, reportIssue } from './fields';
import { priceListItemFormSchema } from './priceListItemForm';

export function createMaterialLineFormSchema(decimalMark: DecimalMark) {
  return priceListItemFormSchema
    .extend({
      qty: createParsedField((text) => parseQuantity(text, decimalMark)),
      shouldSaveToPriceList: z.boolean(),
    })
    .transform((line, context) =>
      calculateMaterialAmount(line) > LIMITS.amountCents
        ? reportIssue(context, 'lineAmountTooLarge', 'qty')
        : line,
    );
}
