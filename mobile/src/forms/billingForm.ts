import {
  LIMITS,
  parseEmail,
  parseRecipientCode,
  parseTaxCode,
  parseVatNumber,
  type BillingDetails,
} from '@mastrino/core';
import { mapValues } from 'es-toolkit/object';
import { z } from 'zod';
import {
  allowEmptyText,
  createOptionalTextField,
  createParsedField,
  optionalShortTextField,
} from './fields';

/** The form of the user's own business, which the client form extends. */
export const billingFormSchema = z.object({
  name: optionalShortTextField,
  address: createOptionalTextField(LIMITS.addressLength, 'addressTooLong'),
  phone: createOptionalTextField(LIMITS.phoneLength, 'phoneTooLong'),
  vatNumber: createParsedField(allowEmptyText(parseVatNumber, undefined)),
  taxCode: createParsedField(allowEmptyText(parseTaxCode, undefined)),
  recipientCode: createParsedField(allowEmptyText(parseRecipientCode, undefined)),
  certifiedEmail: createParsedField(allowEmptyText(parseEmail, undefined)),
});

export type BillingFormValues = z.input<typeof billingFormSchema>;

export function createBillingFormValues(details: BillingDetails): BillingFormValues {
  return mapValues(billingFormSchema.shape, (_field, fieldName) => details[fieldName] ?? '');
}
