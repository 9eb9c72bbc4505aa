import type { Attachment, Job, LabourEntry, MaterialLine } from '@mastrino/core';
import { omit, pick } from 'es-toolkit/object';
import type { JobDetails } from './jobDetails';

const JOB_FIELD_NAMES = [
  'clientId',
  'date',
  'title',
  'description',
  'notes',
  'rateCents',
  'discountType',
  'discountValue',
] as const;
const MANAGED_FIELD_NAMES = ['jobId', 'updatedAt', 'deleted', 'sortIndex'] as const;

type ManagedFieldName = (typeof MANAGED_FIELD_NAMES)[number];

export type JobFields = Pick<Job, (typeof JOB_FIELD_NAMES)[number]>;
export type LabourEntryContent = Omit<LabourEntry, ManagedFieldName>;
export type MaterialLineContent = Omit<MaterialLine, ManagedFieldName>;
export type AttachmentContent = Omit<Attachment, ManagedFieldName | 'remoteKey'>;

/** Everything about a job that the editor changes. */
export interface JobContent extends JobFields {
  labourEntries: LabourEntryContent[];
  materialLines: MaterialLineContent[];
  attachments: AttachmentContent[];
}

export function pickJobFields(job: JobFields): JobFields {
  return pick(job, JOB_FIELD_NAMES);
}

export function extractJobContent(job: JobDetails): JobContent {
  return {
    ...pickJobFields(job),
    labourEntries: job.labourEntries.map((entry) => omit(entry, MANAGED_FIELD_NAMES)),
    materialLines: job.materialLines.map((line) => omit(line, MANAGED_FIELD_NAMES)),
    attachments: job.attachments.map((attachment) =>
      omit(attachment, [...MANAGED_FIELD_NAMES, 'remoteKey']),
    ),
  };
}

/** The same work on another `date`. Notes and attachments belong to the original visit. */
export function duplicateJobContent(
  content: JobContent,
  date: string,
  createId: () => string,
): JobContent {
  return {
    ...content,
    date,
    notes: undefined,
    labourEntries: content.labourEntries.map((entry) => ({ ...entry, id: createId() })),
    materialLines: content.materialLines.map((line) => ({ ...line, id: createId() })),
    attachments: [],
  };
}
