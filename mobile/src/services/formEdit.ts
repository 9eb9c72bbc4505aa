import { union } from 'es-toolkit/array';

/** What a form showed when it opened, which is absent for a new record, and what it holds now. */
export interface FormEdit<Fields> {
  baseline?: Fields;
  edited: Fields;
}

/** The fields of a record that a user edits. */
export type EditableFields<Row> = Omit<Row, 'id' | 'updatedAt' | 'deleted'>;

/**
 * The fields that the user changed, or undefined if there are none. A cleared field is present as
 * undefined. Saving only these keeps what a sync changed while the form was open.
 */
export function pickChangedFields<Fields extends object>({
  baseline,
  edited,
}: FormEdit<Fields>): Partial<Fields> | undefined {
  if (!baseline) return edited;
  const fieldNames = union(Object.keys(baseline), Object.keys(edited)) as (keyof Fields)[];
  const changedNames = fieldNames.filter((name) => baseline[name] !== edited[name]);
  if (changedNames.length === 0) return undefined;
  return Object.fromEntries(changedNames.map((name) => [name, edited[name]])) as Partial<Fields>;
}
