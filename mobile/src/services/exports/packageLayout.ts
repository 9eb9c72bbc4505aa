import type { Attachment } from '@mastrino/core';
import { createNameAllocator, sanitizeSegment } from '../../utils/fileNames';
import type { MonthRange } from '../../utils/monthRanges';
import { getExtension } from '../attachments/fileTypes';
import type { DocumentLocale } from '../documents/documentLocale';
import type { DocumentSnapshot } from '../documents/documentSnapshot';
import type { JobDetails } from '../jobs/jobDetails';

export const ATTACHMENTS_DIRECTORY = 'attachments/';

export interface PackagedAttachment {
  attachment: Attachment;
  job: JobDetails;
  fileName: string;
}

/** One client's files in a package. */
export interface ClientLayout {
  snapshot: DocumentSnapshot;
  /** Empty for the package's root; otherwise ends in "/". */
  directory: string;
  /** The name of the PDF and of the workbook, without the extension. */
  documentStem: string;
  attachments: PackagedAttachment[];
}

/** "2027-01" or "2026-11_2027-01", so that files sort by time. */
function formatPeriodSegment({ fromMonth, toMonth }: MonthRange): string {
  return fromMonth === toMonth ? fromMonth : `${fromMonth}_${toMonth}`;
}

function getClientSegment({ client }: DocumentSnapshot, { t }: DocumentLocale): string {
  return sanitizeSegment(client.name ?? '') || t('common.client');
}

/** "2027-01-08 Counter sockets" */
function getJobSegment({ date, title }: JobDetails, { t }: DocumentLocale): string {
  return `${date} ${sanitizeSegment(title) || t('common.untitledJob')}`;
}

/** "Work summary - Bar Centrale - 2027-01" */
export function getDocumentStem(
  snapshot: DocumentSnapshot,
  locale: DocumentLocale,
  clientSegment = getClientSegment(snapshot, locale),
): string {
  const job = snapshot.isJobShare ? snapshot.jobs[0] : undefined;
  const scopeSegment = job ? getJobSegment(job, locale) : formatPeriodSegment(snapshot.period);
  return `${locale.t('documents.title')} - ${clientSegment} - ${scopeSegment}`;
}

/** Names each file "2027-01-08 Counter sockets - photo.jpg". */
function planAttachmentFiles(
  { jobs }: DocumentSnapshot,
  locale: DocumentLocale,
): PackagedAttachment[] {
  const allocateName = createNameAllocator();
  return jobs.flatMap((job) => {
    const jobSegment = getJobSegment(job, locale);
    return job.attachments.map((attachment) => {
      const name = sanitizeSegment(attachment.fileName.replace(/\.[a-z][a-z\d]{1,3}$/i, ''));
      const stem = name ? `${jobSegment} - ${name}` : jobSegment;
      return { attachment, job, fileName: allocateName(stem, `.${getExtension(attachment.mime)}`) };
    });
  });
}

/** One client's files, at the package's root. */
export function planClientPackage(
  snapshot: DocumentSnapshot,
  locale: DocumentLocale,
): ClientLayout {
  return {
    snapshot,
    directory: '',
    documentStem: getDocumentStem(snapshot, locale),
    attachments: planAttachmentFiles(snapshot, locale),
  };
}

/** A directory per client. */
export function planMonthlyPackage(
  snapshots: readonly DocumentSnapshot[],
  locale: DocumentLocale,
): ClientLayout[] {
  const allocateName = createNameAllocator();
  return snapshots.map((snapshot) => {
    const clientSegment = allocateName(getClientSegment(snapshot, locale));
    return {
      snapshot,
      directory: `${clientSegment}/`,
      documentStem: getDocumentStem(snapshot, locale, clientSegment),
      attachments: planAttachmentFiles(snapshot, locale),
    };
  });
}
