import { calculateJobTotals, sumJobTotals, type Job, type RecordChange } from '@mastrino/core';
import {
  buildAttachment,
  buildClient,
  buildJob,
  buildLabourEntry,
  buildMaterialLine,
  buildPriceListItem,
  buildSummary,
} from '@mastrino/core/testing';
import { DAY_MS } from '../time';
import { SeededRandom } from './SeededRandom';

const WORDS = (
  'sostituzione riparazione impianto quadro presa interruttore cavo tubo caldaia rubinetto ' +
  'cucina bagno garage ufficio scala esterno verifica perdita valvola differenziale lampada ' +
  'citofono cancello scatola morsetto guarnizione raccordo canalina termostato umidità'
).split(' ');
const JOBS_PER_CLIENT = 10;
const RECENT_JOB_COUNT = 100;
const RECENT_MONTH_COUNT = 2;
/** 10,000 jobs span ten years. */
const JOBS_PER_EARLIER_MONTH = 84;

function generateText(random: SeededRandom, wordCount: number): string {
  return Array.from({ length: wordCount }, () => random.pickValue(WORDS)).join(' ');
}

function generateMaterialFields(random: SeededRandom) {
  return {
    name: generateText(random, 2),
    unit: random.pickValue(['m', 'pz', 'kg']),
    unitCostCents: random.generateInteger(10, 10_000),
    markupPct: random.pickValue([15, 20, 30]),
  };
}

function generateJobTime(random: SeededRandom, jobIndex: number): number {
  const ageInMonths = Math.floor(
    jobIndex < RECENT_JOB_COUNT
      ? (jobIndex * RECENT_MONTH_COUNT) / RECENT_JOB_COUNT
      : RECENT_MONTH_COUNT + (jobIndex - RECENT_JOB_COUNT) / JOBS_PER_EARLIER_MONTH,
  );
  const today = new Date();
  const monthStart = Date.UTC(today.getFullYear(), today.getMonth() - ageInMonths);
  return monthStart + random.generateInteger(0, 28 * DAY_MS - 1);
}

/** A job with one labour entry and three material lines. Four jobs in five have a photo. */
function generateJob(random: SeededRandom, jobIndex: number, clientId: string) {
  const jobId = random.generateUuid();
  const updatedAt = generateJobTime(random, jobIndex);
  const createChildFields = (sortIndex = 0) => ({
    id: random.generateUuid(),
    jobId,
    updatedAt,
    sortIndex,
  });
  const labourEntry = buildLabourEntry({
    ...createChildFields(),
    minutes: random.generateInteger(1, 32) * 15,
  });
  const materialLines = [0, 1, 2].map((sortIndex) =>
    buildMaterialLine({
      ...createChildFields(sortIndex),
      ...generateMaterialFields(random),
      qty: String(random.generateInteger(1, 50)),
    }),
  );
  const job = buildJob({
    id: jobId,
    updatedAt,
    clientId,
    date: new Date(updatedAt).toISOString().slice(0, 10),
    title: generateText(random, 3),
    description: generateText(random, 8),
    status: jobIndex < RECENT_JOB_COUNT ? 'open' : 'archived',
    ...(jobIndex % 4 === 3 && { discountType: 'percent', discountValue: 10 }),
  });
  const totals = calculateJobTotals({ ...job, labourEntries: [labourEntry], materialLines });
  job.totals = sumJobTotals([{ totals }]);

  const changes: RecordChange[] = [
    { entity: 'job', record: job },
    { entity: 'labourEntry', record: labourEntry },
    ...materialLines.map((record) => ({ entity: 'materialLine' as const, record })),
  ];
  if (jobIndex % 5 !== 0) {
    const sizeBytes = random.generateInteger(100_000, 2_000_000);
    const record = buildAttachment({ ...createChildFields(), sizeBytes });
    changes.push({ entity: 'attachment', record });
  }
  return { job, changes };
}

/** A client with JOBS_PER_CLIENT jobs and a summary of them. */
function generateClientRecords(random: SeededRandom, clientIndex: number): RecordChange[] {
  const clientId = random.generateUuid();
  const generatedJobs = Array.from({ length: JOBS_PER_CLIENT }, (_, index) =>
    generateJob(random, clientIndex * JOBS_PER_CLIENT + index, clientId),
  );
  const jobs = generatedJobs.map(({ job }) => job);
  const { updatedAt, month, status } = jobs[0] as Job;
  const client = buildClient({
    id: clientId,
    updatedAt,
    name: `Condominio ${String(clientIndex + 1).padStart(4, '0')}`,
    address: `Via ${generateText(random, 1)} ${random.generateInteger(1, 200)}`,
  });
  const summary = buildSummary({
    id: random.generateUuid(),
    updatedAt,
    clientId,
    fromMonth: (jobs.at(-1) as Job).month,
    toMonth: month,
    jobIds: jobs.map((job) => job.id),
    status: status === 'open' ? 'open' : 'archived',
    grandTotalCents: sumJobTotals(jobs).total,
  });
  return [
    { entity: 'client', record: client },
    ...generatedJobs.flatMap(({ changes }) => changes),
    { entity: 'summary', record: summary },
  ];
}

/**
 * An account's records, six to a job, going back from the current month. The newest 100 jobs are
 * open and have two months and ten clients to themselves, so a larger `jobCount` with the same
 * `seed` adds only older, archived work. `jobCount` must be a multiple of JOBS_PER_CLIENT.
 */
export function generateRecords(jobCount: number, seed = 1): RecordChange[] {
  const random = new SeededRandom(`records ${seed}`);
  return Array.from({ length: jobCount / JOBS_PER_CLIENT }, (_, clientIndex) =>
    generateClientRecords(random, clientIndex),
  ).flat();
}

export function generatePriceList(itemCount: number, seed = 1): RecordChange[] {
  const random = new SeededRandom(`price list ${seed}`);
  return Array.from({ length: itemCount }, () => ({
    entity: 'priceListItem',
    record: buildPriceListItem({
      id: random.generateUuid(),
      ...generateMaterialFields(random),
      name: `${generateText(random, 3)} ${random.generateInteger(1, 120)} mm`,
    }),
  }));
}
