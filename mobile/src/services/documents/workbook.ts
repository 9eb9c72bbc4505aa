import type { BillingDetails } from '@mastrino/core';
import { compact } from 'es-toolkit/array';
import type { Workbook } from 'exceljs';
import { getJobTitle } from '../../i18n/getJobTitle';
import type { DocumentContent, DocumentJob } from './documentContent';
import {
  describeDiscount,
  describePeriod,
  groupBillingFields,
  type DocumentLocale,
} from './documentLocale';
import { addFootnotes, addTableSheet, type TableColumn } from './worksheetTable';

/** A spreadsheet counts time in days. */
const MINUTES_PER_DAY = 24 * 60;

const convertCentsToUnits = (cents: number) => cents / 100;

function createMoneyFormat({ formatters }: DocumentLocale, decimals = '00'): string {
  const { currencySymbol, formatMoney } = formatters;
  const digits = `#,##0.${decimals}`;
  return formatMoney(0).startsWith(currencySymbol)
    ? `"${currencySymbol}"${digits}`
    : `${digits} "${currencySymbol}"`;
}

/** The first columns of both sheets. The number is the job's number in the PDF. */
function listJobColumns({ t }: DocumentLocale): TableColumn<'number' | 'date' | 'title'>[] {
  return [
    {
      key: 'number',
      header: t('documents.jobNumber'),
      width: 6,
      numberFormat: '0',
      isCentered: true,
    },
    {
      key: 'date',
      header: t('documents.date'),
      width: 13,
      numberFormat: 'dd/mm/yyyy',
      isCentered: true,
    },
    { key: 'title', header: t('documents.job'), width: 32 },
  ];
}

function buildJobCells(job: DocumentJob, jobIndex: number, locale: DocumentLocale) {
  return {
    number: jobIndex + 1,
    // exceljs writes a Date's UTC value.
    date: new Date(`${job.date}T00:00:00Z`),
    title: getJobTitle(job, locale.t),
  };
}

/** The lines of a billing block, which ends in an empty one; none if no field is filled. */
function listBillingLines(
  heading: string,
  details: BillingDetails,
  locale: DocumentLocale,
): string[] {
  const lines = [
    details.name,
    details.address?.replace(/\s*\n\s*/g, ', '),
    ...groupBillingFields(details, locale).map((fields) =>
      fields.map(({ label, value }) => `${label} ${value}`).join(' · '),
    ),
  ];
  const [firstLine, ...otherLines] = compact(lines);
  return firstLine ? [`${heading}: ${firstLine}`, ...otherLines, ''] : [];
}

function addJobsSheet(workbook: Workbook, content: DocumentContent, locale: DocumentLocale): void {
  const { t, formatters } = locale;
  const moneyColumn = { width: 16, numberFormat: createMoneyFormat(locale) };
  const buildFigures = ({ labourMinutes, totals }: DocumentContent | DocumentJob) => ({
    time: labourMinutes / MINUTES_PER_DAY,
    labour: convertCentsToUnits(totals.labour),
    materials: convertCentsToUnits(totals.materials),
    discount: convertCentsToUnits(-totals.discount),
    total: convertCentsToUnits(totals.total),
  });

  const sheet = addTableSheet(workbook, {
    sheetName: t('documents.jobsSheet'),
    columns: [
      ...listJobColumns(locale),
      { key: 'description', header: t('documents.description'), width: 50 },
      { key: 'time', header: t('documents.time'), width: 10, numberFormat: '[h]:mm' },
      { key: 'labour', header: t('common.labour'), ...moneyColumn },
      { key: 'materials', header: t('common.materials'), ...moneyColumn },
      { key: 'discount', header: t('common.discount'), ...moneyColumn },
      { key: 'total', header: t('common.total'), ...moneyColumn },
    ],
    rows: content.jobs.map((job, index) => ({
      ...buildJobCells(job, index, locale),
      description: job.description,
      ...buildFigures(job),
    })),
    totalRow: { title: t('documents.grandTotal'), ...buildFigures(content) },
  });
  addFootnotes(sheet, [
    ...listBillingLines(t('common.client'), content.client, locale),
    ...listBillingLines(t('documents.issuedBy'), content.business, locale),
    `${describePeriod(content.period, formatters)}. ${t('documents.disclaimer')}`,
  ]);
}

function listLineRows(job: DocumentJob, jobIndex: number, locale: DocumentLocale) {
  const { t } = locale;
  const jobCells = buildJobCells(job, jobIndex, locale);
  const discountLine = {
    type: t('common.discount'),
    item: describeDiscount(job, locale),
    amount: convertCentsToUnits(-job.totals.discount),
  };
  return [
    ...job.labourLines.map((line) => ({
      type: t('common.labour'),
      item: t('common.labour'),
      quantity: line.minutes,
      unit: 'min',
      unitPrice: convertCentsToUnits(line.rateCents),
      isPricedPerHour: true,
      amount: convertCentsToUnits(line.amountCents),
    })),
    ...job.materialLines.map((line) => ({
      type: t('common.materials'),
      item: line.name,
      quantity: Number(line.qty),
      unit: line.unit,
      // Removes the floating-point error of dividing a fraction of a cent.
      unitPrice: Number(convertCentsToUnits(line.unitPriceCents).toPrecision(15)),
      amount: convertCentsToUnits(line.amountCents),
    })),
    ...(job.totals.discount > 0 ? [discountLine] : []),
  ].map((line) => ({ ...jobCells, ...line }));
}

function addLinesSheet(workbook: Workbook, content: DocumentContent, locale: DocumentLocale): void {
  const { t } = locale;
  const priceFormat = createMoneyFormat(locale, '00####');
  const amountFormat = createMoneyFormat(locale);
  const rows = content.jobs.flatMap((job, index) => listLineRows(job, index, locale));
  const sheet = addTableSheet(workbook, {
    sheetName: t('documents.linesSheet'),
    columns: [
      ...listJobColumns(locale),
      { key: 'type', header: t('documents.lineType'), width: 14 },
      { key: 'item', header: t('documents.item'), width: 40 },
      { key: 'quantity', header: t('documents.quantity'), width: 12, numberFormat: 'General' },
      { key: 'unit', header: t('documents.unit'), width: 10, isCentered: true },
      { key: 'unitPrice', header: t('documents.unitPrice'), width: 17, numberFormat: priceFormat },
      { key: 'amount', header: t('documents.amount'), width: 16, numberFormat: amountFormat },
    ],
    rows,
    totalRow: {
      title: t('documents.grandTotal'),
      amount: convertCentsToUnits(content.totals.total),
    },
  });
  rows.forEach((row, index) => {
    if (!('isPricedPerHour' in row)) return;
    const cell = sheet.getRow(index + 2).getCell('unitPrice');
    cell.style = { ...cell.style, numFmt: `${amountFormat}"/h"` };
  });
}

/** The bytes of an .xlsx file with a sheet of jobs and a sheet of lines. */
export async function buildWorkbook(
  content: DocumentContent,
  locale: DocumentLocale,
): Promise<Uint8Array> {
  // Too large to load at start. The default entry would replace Hermes's Promise with core-js's.
  const { default: exceljs } = await import('exceljs/dist/exceljs.bare.min.js');
  const workbook = new exceljs.Workbook();
  workbook.title = locale.t('documents.title');
  workbook.creator = content.business.name ?? locale.t('common.appName');
  workbook.lastModifiedBy = workbook.creator;
  addJobsSheet(workbook, content, locale);
  addLinesSheet(workbook, content, locale);
  return new Uint8Array(await workbook.xlsx.writeBuffer());
}
