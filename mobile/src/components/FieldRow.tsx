import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useValidationMessage } from '../hooks/useValidationMessage';
import { SPACING } from '../theme';
import { FieldMessage, IsInFieldRowContext } from './FieldFrame';

interface FieldRowProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** The fields whose errors are shown below the row. */
  names: FieldPath<Values>[];
  children: ReactNode;
}

/** Fields side by side. They are too narrow for a sentence, so the row shows their errors. */
export function FieldRow<Values extends FieldValues, Output>({
  control,
  names,
  children,
}: FieldRowProps<Values, Output>) {
  const formState = useFormState({ control, name: names });
  const getValidationMessage = useValidationMessage();
  return (
    <View>
      <View style={styles.row}>
        <IsInFieldRowContext value>{children}</IsInFieldRowContext>
      </View>
      {names.map((name) => (
        <FieldMessage
          key={name}
          error={getValidationMessage(control.getFieldState(name, formState).error?.message)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
});
