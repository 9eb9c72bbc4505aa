import { getJobTitle } from '../../i18n/getJobTitle';
import type { DocumentLocale } from '../../services/documents/documentLocale';
import type { MissingAttachment } from '../../services/exports/exportTask';
import { requestConfirmation } from '../../stores/confirmationStore';
import { groupByKey } from '../../utils/collections';

/** Names each file under the reason why it is missing, and asks whether to export without them. */
export function confirmMissingAttachments(
  missingAttachments: readonly MissingAttachment[],
  locale: DocumentLocale,
): Promise<boolean> {
  const { t, formatters } = locale;

  function describeAttachment({ attachment, job, clientName }: MissingAttachment): string {
    const origin = [clientName, getJobTitle(job, t), formatters.formatShortDate(job.date)];
    return `• ${attachment.fileName} (${origin.filter(Boolean).join(', ')})`;
  }

  const paragraphs = Array.from(
    groupByKey(missingAttachments, (missing) => missing.reason),
    ([reason, group]) =>
      [t(`exports.missingReason.${reason}`), ...group.map(describeAttachment)].join('\n'),
  );
  return requestConfirmation({
    title: t('exports.missingTitle', { count: missingAttachments.length }),
    message: paragraphs.join('\n\n'),
    confirmLabel: t('exports.exportWithout'),
  });
}
