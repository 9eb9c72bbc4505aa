import type { BillingDetails } from '@mastrino/core';
import { describePricePerUnit, describeQuantity } from '../../i18n/describeLines';
import { getJobTitle } from '../../i18n/getJobTitle';
import type { DocumentContent, DocumentJob } from './documentContent';
import {
  describeDiscount,
  describePeriod,
  groupBillingFields,
  type DocumentLocale,
} from './documentLocale';
import { html, Markup } from './markup';
import { buildPageFooterRule, PDF_STYLES } from './pdfStyles';

/** A longer job may break across pages: moving it whole would leave much of a page empty. */
const MAX_UNBROKEN_JOB = { lineCount: 8, descriptionLength: 400 };

interface PdfOptions {
  issueDate: string;
  /** From `PdfPrinter.loadStyles`. */
  printerStyles: string;
}

function renderBillingDetails(details: BillingDetails, locale: DocumentLocale): Markup {
  const groups = groupBillingFields(details, locale).map((fields) =>
    fields.map(({ label, value }) => html`<span class="field">${label} <b>${value}</b></span> `),
  );
  return html`<div class="detail">
    <p class="multiline">${details.address}</p>
    ${groups.map((fields) => html`<p>${fields}</p>`)}
  </div>`;
}

/** Without a business name, the document's title takes its position. */
function renderHeader(content: DocumentContent, locale: DocumentLocale, issueDate: string): Markup {
  const { t, formatters } = locale;
  const { business } = content;
  return html`<header class="columns">
    <div>
      <p class="display name">${business.name ?? t('documents.title')}</p>
      ${renderBillingDetails(business, locale)}
    </div>
    <div class="end">
      ${business.name && html`<h1>${t('documents.title')}</h1>`}
      <p>${describePeriod(content.period, formatters)}</p>
      <p class="detail">
        ${t('documents.issuedOn', { date: formatters.formatLongDate(issueDate) })}
      </p>
    </div>
  </header>`;
}

function renderClientPanel(content: DocumentContent, locale: DocumentLocale): Markup {
  const { t, formatters } = locale;
  const { client, jobs, labourMinutes, totals } = content;
  return html`<section class="columns panel client">
    <div>
      <p class="caption">${t('common.client')}</p>
      <p class="name">${client.name}</p>
      ${renderBillingDetails(client, locale)}
    </div>
    <div class="end">
      <p class="caption">${t('common.total')}</p>
      <p class="display money">${formatters.formatMoney(totals.total)}</p>
      <p class="detail">
        ${t('common.jobCount', { count: jobs.length })}
        ${labourMinutes > 0 && `· ${formatters.formatDuration(labourMinutes)}`}
      </p>
    </div>
  </section>`;
}

function renderLines(job: DocumentJob, locale: DocumentLocale): Markup[] {
  const { t, formatters, formatUnitPrice } = locale;
  const lines = [
    ...job.labourLines.map((line) => ({
      ...line,
      name: t('common.labour'),
      quantity: formatters.formatDuration(line.minutes),
      unitPrice: describePricePerUnit(line.rateCents, 'h', formatters),
    })),
    ...job.materialLines.map((line) => ({
      ...line,
      quantity: describeQuantity(line, formatters),
      unitPrice: formatUnitPrice(line.unitPriceCents),
    })),
  ];
  return lines.map(
    (line) =>
      html`<tr class="line">
        <td>${line.name}</td>
        <td>${line.quantity}</td>
        <td class="money">${line.unitPrice}</td>
        <td class="money">${formatters.formatMoney(line.amountCents)}</td>
      </tr>`,
  );
}

function renderSumRow(label: string, amount: string, className?: string): Markup {
  return html`<tr class="${className}">
    <td colspan="3">${label}</td>
    <td class="money">${amount}</td>
  </tr>`;
}

function renderJob(job: DocumentJob, jobNumber: number, locale: DocumentLocale): Markup {
  const { t } = locale;
  const { formatMoney, formatDeduction, formatLongDate } = locale.formatters;
  const { description = '', totals } = job;
  const lines = renderLines(job, locale);
  const isShort =
    lines.length <= MAX_UNBROKEN_JOB.lineCount &&
    description.length <= MAX_UNBROKEN_JOB.descriptionLength;
  const columnHeadings = html`<thead>
    <tr>
      <th>${t('documents.item')}</th>
      <th>${t('documents.quantity')}</th>
      <th>${t('documents.unitPrice')}</th>
      <th>${t('documents.amount')}</th>
    </tr>
  </thead>`;
  const discountRows = totals.discount > 0 && [
    renderSumRow(t('common.subtotal'), formatMoney(totals.subtotal)),
    renderSumRow(describeDiscount(job, locale), formatDeduction(totals.discount), 'discount'),
  ];

  // The totals are in a tbody because a tfoot repeats on every page.
  return html`<section class="job ${isShort && 'unbroken'}">
    <div class="job-heading">
      <span class="job-number">${jobNumber}</span>
      <h2>${getJobTitle(job, t)}</h2>
      <span class="detail">${formatLongDate(job.date)}</span>
    </div>
    ${description && html`<p class="detail multiline description">${description}</p>`}
    <table>
      ${lines.length > 0 && columnHeadings}
      <tbody>
        ${lines}
      </tbody>
      <tbody class="job-totals unbroken">
        ${discountRows}
        ${renderSumRow(t('documents.jobTotal'), formatMoney(totals.total), 'job-total')}
      </tbody>
    </table>
  </section>`;
}

function renderClosing({ totals }: DocumentContent, { t, formatters }: DocumentLocale): Markup {
  const { formatMoney, formatDeduction } = formatters;
  const rows = [
    renderSumRow(t('common.labour'), formatMoney(totals.labour)),
    renderSumRow(t('common.materials'), formatMoney(totals.materials)),
    totals.discount > 0 &&
      renderSumRow(t('common.discounts'), formatDeduction(totals.discount), 'discount'),
    renderSumRow(t('documents.grandTotal'), formatMoney(totals.total), 'display grand-total'),
  ];
  return html`<footer class="columns closing unbroken">
    <p class="detail">${t('documents.disclaimer')}</p>
    <div class="panel">
      <table>
        ${rows}
      </table>
    </div>
  </footer>`;
}

/** A self-contained HTML page: no script, and no reference to a file or the network. */
export function buildPdfMarkup(
  content: DocumentContent,
  locale: DocumentLocale,
  { issueDate, printerStyles }: PdfOptions,
): string {
  const { t, formatters } = locale;
  const period = describePeriod(content.period, formatters);
  const title = [t('documents.title'), content.client.name, period].filter(Boolean).join(' · ');
  const styles = new Markup(printerStyles + buildPageFooterRule(title) + PDF_STYLES);
  return html`<!doctype html>
    <html lang="${formatters.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          ${styles}
        </style>
      </head>
      <body>
        ${renderHeader(content, locale, issueDate)} ${renderClientPanel(content, locale)}
        ${content.jobs.map((job, index) => renderJob(job, index + 1, locale))}
        ${renderClosing(content, locale)}
      </body>
    </html>`.source;
}
