// Which jobs the monthly export and the client export cover: all of them, whatever their status.
import type { LocalDatabase } from '../../repositories/LocalDatabase';
import type { LocalJob, Table } from '../../stores/recordStore';
import { groupJobsByClient, groupJobsByMonth, listClientJobsInRange } from '../../stores/selectors';
import { getCurrentMonth, getYearOfMonth } from '../../utils/calendar';
import { compareStrings, groupByKey } from '../../utils/collections';
import type { MonthRange } from '../../utils/monthRanges';
import { compareByName } from '../../utils/search';
import { UserError } from '../../utils/UserError';
import { loadDocumentSnapshot, type DocumentSnapshot } from '../documents/documentSnapshot';

interface ClientJobs {
  id: string;
  /** Empty while the client's record has not arrived. */
  name: string;
  jobs: LocalJob[];
}

/**
 * The clients with jobs in `month`, by name. Equal names are ordered by id, so that the order is
 * stable.
 */
export function listMonthClients(
  jobTable: Table<'job'>,
  clientTable: Table<'client'>,
  month: string,
): ClientJobs[] {
  const monthJobs = groupJobsByMonth(jobTable).get(month) ?? [];
  return Array.from(
    groupByKey(monthJobs, (job) => job.clientId),
    ([id, jobs]) => ({ id, name: clientTable.get(id)?.name ?? '', jobs }),
  ).sort((left, right) => compareByName(left, right) || compareStrings(left.id, right.id));
}

export function readMonthSnapshots(
  database: LocalDatabase,
  month: string,
): Promise<DocumentSnapshot[]> {
  return database.runTransaction((transaction) => {
    const tables = transaction.initialTables;
    return Promise.all(
      listMonthClients(tables.job, tables.client, month).map((client) =>
        loadDocumentSnapshot(transaction, {
          clientId: client.id,
          fromMonth: month,
          toMonth: month,
          jobIds: client.jobs.map((job) => job.id),
        }),
      ),
    );
  });
}

/** The month and the year of the client's latest job, and the span of all the client's jobs. */
export function getClientRangePresets(jobTable: Table<'job'>, clientId: string) {
  const months = (groupJobsByClient(jobTable).get(clientId) ?? []).map((job) => job.month).sort();
  const toMonth = months.at(-1) ?? getCurrentMonth();
  const year = getYearOfMonth(toMonth);
  return {
    month: { fromMonth: toMonth, toMonth },
    year: { fromMonth: `${year}-01`, toMonth: `${year}-12` },
    all: { fromMonth: months[0] ?? toMonth, toMonth },
  } satisfies Record<string, MonthRange>;
}

export type RangePreset = keyof ReturnType<typeof getClientRangePresets>;

/** Without `range`, it covers all the client's jobs. */
export function readClientSnapshot(
  database: LocalDatabase,
  clientId: string,
  range?: MonthRange,
): Promise<DocumentSnapshot> {
  return database.runTransaction((transaction) => {
    const jobTable = transaction.initialTables.job;
    const period = range ?? getClientRangePresets(jobTable, clientId).all;
    const jobIds = listClientJobsInRange(jobTable, clientId, period).map((job) => job.id);
    if (jobIds.length === 0) throw new UserError('exports.nothingToExport');
    return loadDocumentSnapshot(transaction, { clientId, ...period, jobIds });
  });
}
