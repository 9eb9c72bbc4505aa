import { useTranslation } from 'react-i18next';
import { useTables } from '../../hooks/useTables';
import { isSummaryItem, type ArchiveItem } from './useArchive';

/** A summary's client, or a job's title. */
export function useItemName(item: ArchiveItem): string {
  const { t } = useTranslation();
  const clientName = useTables((tables) => tables.client.get(item.clientId)?.name);
  if (isSummaryItem(item)) return clientName ?? t('summaries.summary');
  return item.title || t('common.untitledJob');
}
