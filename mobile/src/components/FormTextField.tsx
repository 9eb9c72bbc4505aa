import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useValidationMessage } from '../hooks/useValidationMessage';
import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'ref' | 'onChangeText' | 'onBlur'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a form field. A failed submit focuses the first one that is invalid. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const getValidationMessage = useValidationMessage();
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={(text) => {
        field.onChange(text);
        // A form that validates on blur would keep showing the error of a corrected field.
        if (fieldState.invalid) field.onBlur();
      }}
      onBlur={field.onBlur}
      error={getValidationMessage(fieldState.error?.message)}
      {...fieldProps}
    />
  );
}

/** A `FormTextField` for an amount, a quantity or a percentage. */
export function FormNumberField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  return <FormTextField inputMode="decimal" selectTextOnFocus {...props} />;
}
