import type { RecordByEntity } from '@mastrino/core';
import { differenceBy } from 'es-toolkit/array';
import type { LocalDatabase } from '../../repositories/LocalDatabase';
import { editRecord, registerLocalFile } from '../../repositories/recordRepository';
import type { Transaction } from '../../repositories/Transaction';
import { groupAttachmentsByJob } from '../../stores/selectors';
import { getMonthOfDate } from '../../utils/calendar';
import { pickChangedFields, type FormEdit } from '../formEdit';
import { pickJobFields, type JobContent, type JobFields } from './jobContent';
import { assertJobIsEditable } from './jobLifecycle';

const CHILD_LISTS = [
  ['labourEntry', 'labourEntries'],
  ['materialLine', 'materialLines'],
  ['attachment', 'attachments'],
] as const;

type ChildEntity = (typeof CHILD_LISTS)[number][0];

function pickChangedJobFields({
  baseline,
  edited,
}: FormEdit<JobContent>): Partial<JobFields> | undefined {
  const changedFields = pickChangedFields({
    baseline: baseline && pickJobFields(baseline),
    edited: pickJobFields(edited),
  });
  if (changedFields?.discountType === undefined && changedFields?.discountValue === undefined)
    return changedFields;
  // The type gives the value its unit, so neither may be merged without the other.
  return {
    ...changedFields,
    discountType: edited.discountType,
    discountValue: edited.discountValue,
  };
}

function saveJobRecord(transaction: Transaction, jobId: string, edit: FormEdit<JobContent>): void {
  const storedJob = transaction.getRow('job', jobId);
  const changedFields = pickChangedJobFields(edit);
  if (!changedFields && !storedJob?.deleted) return;

  const job = {
    ...(storedJob ?? {
      ...pickJobFields(edit.edited),
      id: jobId,
      status: 'open' as const,
      totals: { labour: 0, materials: 0, discount: 0, total: 0 },
    }),
    ...changedFields,
  };
  editRecord(transaction, 'job', { ...job, month: getMonthOfDate(job.date), deleted: false });
}

/** A client without saved jobs can be deleted while a draft or an open editor refers to it. */
function restoreDeletedClient(transaction: Transaction, clientId: string): void {
  const client = transaction.getRow('client', clientId);
  if (client?.deleted) editRecord(transaction, 'client', { ...client, deleted: false });
}

/** Writes the children that were added, changed or removed, and no others. */
function saveChildRecords(
  transaction: Transaction,
  {
    jobId,
    entity,
    storedChildren,
    baseline = [],
    edited,
  }: FormEdit<{ id: string }[]> & {
    jobId: string;
    entity: ChildEntity;
    storedChildren: readonly RecordByEntity[ChildEntity][];
  },
): void {
  const storedById = new Map(storedChildren.map((child) => [child.id, child]));
  const firstFreeSortIndex =
    Math.max(-1, ...storedChildren.map((child) => child.sortIndex ?? 0)) + 1;

  edited.forEach((child, index) => {
    const changedFields = pickChangedFields({
      baseline: baseline.find(({ id }) => id === child.id),
      edited: child,
    });
    if (!changedFields) return;
    const record = storedById.get(child.id) ?? {
      ...child,
      jobId,
      sortIndex: firstFreeSortIndex + index,
    };
    editRecord(transaction, entity, { ...record, ...changedFields, deleted: false });
  });

  for (const { id } of differenceBy(baseline, edited, (child) => child.id)) {
    const record = storedById.get(id);
    if (record && !record.deleted) editRecord(transaction, entity, { ...record, deleted: true });
  }
}

/** Merges what the user changed into the stored records of the job, in one atomic write. */
export function saveJob(
  database: LocalDatabase,
  jobId: string,
  edit: FormEdit<JobContent>,
): Promise<void> {
  const { baseline, edited } = edit;
  return database.runTransaction(async (transaction) => {
    assertJobIsEditable(transaction.getRow('job', jobId));
    await transaction.loadJobLines([jobId]);
    const stored = {
      ...transaction.getJobLines(jobId),
      attachments: groupAttachmentsByJob(transaction.initialTables.attachment).get(jobId) ?? [],
    };

    restoreDeletedClient(transaction, edited.clientId);
    saveJobRecord(transaction, jobId, edit);
    for (const [entity, listName] of CHILD_LISTS) {
      saveChildRecords(transaction, {
        jobId,
        entity,
        storedChildren: stored[listName],
        baseline: baseline?.[listName],
        edited: edited[listName],
      });
    }
    for (const { id } of edited.attachments) {
      if (transaction.initialTables.attachment.has(id)) continue;
      registerLocalFile(transaction, id);
    }
    transaction.deleteRow('jobDraft', jobId);
  });
}
