import type { z } from 'zod';
import type { ClientFields } from '../services/clients';
import { billingFormSchema, createBillingFormValues } from './billingForm';
import { nameField, optionalLongTextField } from './fields';

export const clientFormSchema = billingFormSchema.extend({
  name: nameField,
  notes: optionalLongTextField,
});

export function createClientFormValues(
  client: Partial<ClientFields>,
): z.input<typeof clientFormSchema> {
  return { ...createBillingFormValues(client), notes: client.notes ?? '' };
}
