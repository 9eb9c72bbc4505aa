import type { FieldPath, FieldPathValue, FieldValues, UseFormReturn } from 'react-hook-form';

/**
 * Sets a field as if the user had typed the value: the form becomes dirty and its error is cleared.
 */
export function setFieldValue<Values extends FieldValues, Name extends FieldPath<Values>>(
  form: Pick<UseFormReturn<Values>, 'setValue' | 'clearErrors'>,
  name: Name,
  value: FieldPathValue<Values, Name>,
): void {
  form.setValue(name, value, { shouldDirty: true });
  form.clearErrors(name);
}
