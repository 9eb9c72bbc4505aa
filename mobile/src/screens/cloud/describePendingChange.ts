import type { TFunction } from 'i18next';
import type { Formatters } from '../../i18n/formatters';
import type { PendingChange } from '../../services/sync/pendingChanges';
import type { Tables } from '../../stores/recordStore';

/** Names the record of a change in the user's terms. Parts are missing for an unreadable record. */
export function describePendingChange(
  { entity, recordId }: PendingChange,
  tables: Tables,
  t: TFunction,
  formatters: Formatters,
): { title?: string; details: (string | undefined)[] } {
  const entityName = t(`cloud.entity.${entity}`);
  const getClientName = (owner?: { clientId: string }) =>
    owner && tables.client.get(owner.clientId)?.name;

  switch (entity) {
    case 'job': {
      const job = tables.job.get(recordId);
      return {
        title: job?.title,
        details: [job?.deleted ? t('cloud.deletedJob') : entityName, getClientName(job)],
      };
    }
    case 'attachment': {
      const attachment = tables.attachment.get(recordId);
      if (!attachment) return { details: [] };
      const { kind, fileName, jobId, sizeBytes, deleted } = attachment;
      return {
        title: kind === 'document' ? fileName : t(`cloud.attachmentKind.${kind}`),
        details: [
          tables.job.get(jobId)?.title,
          deleted ? t('cloud.deleted') : formatters.formatFileSize(sizeBytes),
        ],
      };
    }
    case 'summary': {
      const summary = tables.summary.get(recordId);
      return {
        title: getClientName(summary),
        details: [entityName, summary?.deleted ? t('cloud.deleted') : undefined],
      };
    }
    case 'settings':
      return { details: [t('cloud.settingsDetail')] };
    default: {
      const record = tables[entity].get(recordId);
      return {
        title: record?.name,
        details: [entityName, record?.deleted ? t('cloud.deleted') : undefined],
      };
    }
  }
}
