import type { Attachment, Job, LabourEntry, MaterialLine } from '@mastrino/core';
import {
  buildAttachment,
  buildClient,
  buildJob,
  buildLabourEntry,
  buildMaterialLine,
} from '@mastrino/core/testing';
import type { JobDetails } from '../../jobs/jobDetails';
import type { DocumentSnapshot } from '../documentSnapshot';

export interface JobOverrides extends Partial<Job> {
  labourEntries?: Partial<LabourEntry>[];
  materialLines?: Partial<MaterialLine>[];
  attachments?: Partial<Attachment>[];
}

export interface SnapshotOverrides extends Partial<Omit<DocumentSnapshot, 'jobs'>> {
  jobs?: JobOverrides[];
}

/** 90 min at 40.00 and 10 × 2.50 + 20%, less 10%: 81.00. */
export const DISCOUNTED_JOB: JobOverrides = {
  labourEntries: [{}],
  materialLines: [{}],
  discountType: 'percent',
  discountValue: 10,
};

export function buildJobDetails({
  labourEntries = [],
  materialLines = [],
  attachments = [],
  ...job
}: JobOverrides): JobDetails {
  return {
    ...buildJob(job),
    labourMinutes: 0,
    labourEntries: labourEntries.map(buildLabourEntry),
    materialLines: materialLines.map(buildMaterialLine),
    attachments: attachments.map(buildAttachment),
  };
}

export function buildSnapshot({
  jobs = [DISCOUNTED_JOB],
  ...overrides
}: SnapshotOverrides = {}): DocumentSnapshot {
  return {
    business: {},
    client: buildClient(),
    currency: 'EUR',
    period: { fromMonth: '2027-01', toMonth: '2027-01' },
    jobs: jobs.map(buildJobDetails),
    ...overrides,
  };
}
