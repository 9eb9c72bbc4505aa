import type { JobForm } from '../../forms/jobForm';

export function VoiceEntryButton(_props: { form: JobForm }) {
  return null;
}
