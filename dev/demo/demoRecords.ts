import {
  calculateJobTotals,
  SETTINGS_ID,
  sumJobTotals,
  type Job,
  type JobStatus,
  type RecordChange,
} from '@mastrino/core';
import { groupByKey } from '@mastrino/mobile/src/utils/collections';
import dayjs, { type Dayjs } from 'dayjs';
import {
  DEMO_BUSINESS,
  DEMO_CLIENTS,
  DEMO_PRICE_LIST,
  JOB_TEMPLATES,
  type JobTemplate,
} from './demoCatalogue';

/** The range of JOB_TEMPLATES in each month, starting with the current one. */
const TEMPLATE_RANGES = [
  [0, 5],
  [5, 10],
  [1, 9],
  [8, 11],
  [3, 9],
  [0, 3],
] as const;

/** Older than any edit, so that every edit wins. */
const VERSION_FIELDS = { updatedAt: 1, deleted: false };

function createJobChanges(
  { minutes, materials, ...fields }: JobTemplate,
  id: string,
  day: Dayjs,
  status: JobStatus,
): RecordChange[] {
  const labourEntry = { ...VERSION_FIELDS, id: `${id}-labour`, jobId: id, minutes };
  const materialLines = materials.map(([itemId, qty], sortIndex) => ({
    ...VERSION_FIELDS,
    ...DEMO_PRICE_LIST[itemId],
    id: `${id}-${itemId}`,
    jobId: id,
    priceListItemId: itemId,
    qty,
    sortIndex,
  }));
  const job = {
    ...VERSION_FIELDS,
    id,
    date: day.format('YYYY-MM-DD'),
    month: day.format('YYYY-MM'),
    rateCents: 4000,
    discountType: 'none' as const,
    discountValue: 0,
    status,
    ...fields,
  };
  const totals = calculateJobTotals({ ...job, labourEntries: [labourEntry], materialLines });
  return [
    { entity: 'job', record: { ...job, totals } },
    { entity: 'labourEntry', record: labourEntry },
    ...materialLines.map((record) => ({ entity: 'materialLine' as const, record })),
  ];
}

/** Months before the last one have been sent to their clients. */
function selectStatus(monthsAgo: number, index: number): JobStatus {
  if (monthsAgo > 1) return 'archived';
  return index % 3 === 2 ? 'completed' : 'open';
}

function createMonthChanges(
  today: Dayjs,
  monthsAgo: number,
  templates: JobTemplate[],
): RecordChange[] {
  const lastDay = monthsAgo === 0 ? today : today.subtract(monthsAgo, 'month').date(27);
  return templates.flatMap((template, index) => {
    const day = lastDay.date(Math.ceil(lastDay.date() * (1 - index / templates.length)));
    return createJobChanges(
      template,
      `job-${monthsAgo}-${index}`,
      day,
      selectStatus(monthsAgo, index),
    );
  });
}

function createSummaryChanges(archivedJobs: Job[]): RecordChange[] {
  return [...groupByKey(archivedJobs, (job) => job.month)].flatMap(([month, monthJobs]) =>
    Array.from(
      groupByKey(monthJobs, (job) => job.clientId),
      ([clientId, jobs]): RecordChange => {
        const jobIds = jobs.map((job) => job.id);
        const lastSharedAt = dayjs(`${month}-28`).hour(18).valueOf();
        return {
          entity: 'summary',
          record: {
            ...VERSION_FIELDS,
            id: `summary-${month}-${clientId}`,
            clientId,
            fromMonth: month,
            toMonth: month,
            jobIds,
            sentJobIds: jobIds,
            status: 'archived',
            lastSharedAt,
            grandTotalCents: sumJobTotals(jobs).total,
          },
        };
      },
    ),
  );
}

/** Six months of an electrician's work, up to `today`. */
export function createDemoRecords(today = dayjs()): RecordChange[] {
  const jobChanges = TEMPLATE_RANGES.flatMap((range, monthsAgo) =>
    createMonthChanges(today, monthsAgo, JOB_TEMPLATES.slice(...range)),
  );
  const archivedJobs = jobChanges.flatMap(({ entity, record }) =>
    entity === 'job' && record.status === 'archived' ? record : [],
  );
  return [
    {
      entity: 'settings',
      record: {
        ...VERSION_FIELDS,
        ...DEMO_BUSINESS,
        id: SETTINGS_ID,
        defaultRateCents: 4000,
        defaultMarkupPct: 20,
        currency: 'EUR',
      },
    },
    ...Object.entries(DEMO_CLIENTS).map(([id, fields]): RecordChange => ({
      entity: 'client',
      record: { ...VERSION_FIELDS, ...fields, id },
    })),
    ...Object.entries(DEMO_PRICE_LIST).map(([id, fields]): RecordChange => ({
      entity: 'priceListItem',
      record: { ...VERSION_FIELDS, ...fields, id },
    })),
    ...jobChanges,
    ...createSummaryChanges(archivedJobs),
  ];
}
