import type { TFunction } from 'i18next';

export function getJobTitle(job: { title: string }, t: TFunction): string {
  return job.title || t('common.untitledJob');
}
