import type { JobForm } from '../../forms/jobForm';

export interface EditorSectionProps {
  form: JobForm;
  isReadOnly: boolean;
}
