import { useTranslation } from 'react-i18next';
import { useClientName } from '../../hooks/useTables';
import { getJobTitle } from '../../i18n/getJobTitle';
import { isSummaryItem, type ArchiveItem } from './useArchive';

/** A summary's client, or a job's title. */
export function useItemName(item: ArchiveItem): string {
  const { t } = useTranslation();
  const clientName = useClientName(item.clientId);
  if (isSummaryItem(item)) return clientName ?? t('summaries.summary');
  return getJobTitle(item, t);
}
