import type { Job } from '@mastrino/core';
import { buildJob } from '@mastrino/core/testing';
import type { BillingConflict } from './billingConflicts';
import { changeClient, changeRange, groupSelectableJobs } from './jobSelection';

const JOB_TABLE = new Map(
  [
    buildJob({ id: 'open-1' }),
    buildJob({ id: 'open-2' }),
    buildJob({ id: 'completed', status: 'completed' }),
    buildJob({ id: 'archived', status: 'archived' }),
    buildJob({ id: 'deleted', deleted: true }),
    buildJob({ id: 'other-client', clientId: 'client-2' }),
    buildJob({ id: 'december', date: '2026-12-31' }),
    buildJob({ id: 'december-archived', date: '2026-12-31', status: 'archived' }),
  ].map((job) => [job.id, { ...job, labourMinutes: 0 }]),
);
const JANUARY = { fromMonth: '2027-01', toMonth: '2027-01' };
const BOTH_MONTHS = { fromMonth: '2026-12', toMonth: '2027-01' };
const FIELDS = { clientId: 'client-1', ...JANUARY, jobIds: ['open-1'] };

const listIds = (jobs: Job[]) => jobs.map((job) => job.id);

function groupJobs(jobIds: string[], conflicts: Record<string, BillingConflict> = {}) {
  return groupSelectableJobs({ ...FIELDS, jobIds }, JOB_TABLE, new Map(Object.entries(conflicts)));
}

describe('the selection', () => {
  it("starts with the client's open jobs in the range", () => {
    const { jobIds } = changeClient({ ...FIELDS, clientId: '' }, 'client-1', JOB_TABLE);
    expect(jobIds).toEqual(['open-2', 'open-1']);
  });

  it('is kept when the same client is chosen again', () => {
    expect(changeClient(FIELDS, 'client-1', JOB_TABLE).jobIds).toEqual(['open-1']);
  });

  it('includes the open jobs of an added month, but no job that the user removed', () => {
    expect(changeRange(FIELDS, BOTH_MONTHS, JOB_TABLE).jobIds).toEqual(['open-1', 'december']);
  });

  it('excludes the jobs of a removed month', () => {
    const fields = { ...FIELDS, ...BOTH_MONTHS, jobIds: ['completed', 'december'] };
    expect(changeRange(fields, JANUARY, JOB_TABLE).jobIds).toEqual(['completed']);
  });

  it('does not count a job that was deleted or moved to another client', () => {
    const { selectedJobs } = groupJobs(['open-1', 'deleted', 'other-client']);
    expect(listIds(selectedJobs)).toEqual(['open-1']);
  });
});

describe('the selectable jobs', () => {
  it('are grouped as open, completed and sent', () => {
    expect(Object.values(groupJobs([]).groups).map(listIds)).toEqual([
      ['open-2', 'open-1'],
      ['completed'],
      ['archived'],
    ]);
  });

  it('list a completed job that another summary sent as sent', () => {
    const { groups } = groupJobs([], { completed: { kind: 'sent' } });
    expect(listIds(groups.sent)).toContain('completed');
  });

  it('include a selected job whose date left the range', () => {
    expect(listIds(groupJobs(['december']).groups.open)).toContain('december');
  });
});

describe('the unsent jobs outside the range', () => {
  it('exclude archived jobs', () => {
    expect(listIds(groupJobs([]).unsentJobsOutsideRange)).toEqual(['december']);
  });

  it('exclude the jobs of another summary', () => {
    const { unsentJobsOutsideRange } = groupJobs([], { december: { kind: 'inOpenSummary' } });
    expect(unsentJobsOutsideRange).toEqual([]);
  });
});
