import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useGoBack } from '../../hooks/useGoBack';
import { useTable, useTables } from '../../hooks/useTables';
import { assertClientHasNoJobs, deleteClient } from '../../services/clients';
import { confirmDeletion } from '../../stores/confirmationStore';
import { compareJobsNewestFirst, groupJobsByClient } from '../../stores/selectors';
import { buildMonthSections } from '../../utils/sections';

export function useClientCard(clientId: string) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { database } = useAccount();
  const goBack = useGoBack();
  const client = useTables((tables) => tables.client.get(clientId));
  const jobTable = useTable('job');
  const jobs = useMemo(
    () => [...(groupJobsByClient(jobTable).get(clientId) ?? [])].sort(compareJobsNewestFirst),
    [jobTable, clientId],
  );
  const sections = useMemo(() => buildMonthSections(jobs, formatters), [jobs, formatters]);

  const deletion = useAsyncAction(async () => {
    assertClientHasNoJobs(database, clientId);
    if (
      !(await confirmDeletion(
        t('common.deleteNamed', { name: client?.name }),
        t('clients.deleteMessage'),
      ))
    )
      return;
    await deleteClient(database, clientId);
    goBack();
  });

  return { client, jobs, sections, deleteClient: deletion.run };
}
