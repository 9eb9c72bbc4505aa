import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { IconAction } from '../../components/IconAction';
import { JobRow } from '../../components/JobRow';
import { Screen } from '../../components/Screen';
import { SectionedList } from '../../components/SectionedList';
import { useOpenNewJob } from '../../hooks/useOpenNewJob';
import { ClientExportButtons } from '../exports/ClientExportButtons';
import { NotFoundScreen } from '../root/NotFoundScreen';
import { ClientOverview } from './ClientOverview';
import { useClientCard } from './useClientCard';

export function ClientCardScreen() {
  const { t } = useTranslation();
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  const { client, jobs, sections, deleteClient } = useClientCard(clientId);
  const openNewJob = useOpenNewJob();
  if (!client) return <NotFoundScreen />;

  return (
    <Screen
      title={t('common.client')}
      actions={
        <>
          <IconAction
            icon={Pencil}
            label={t('clients.edit')}
            onPress={() => router.navigate(`/clients/${clientId}/edit`)}
          />
          <IconAction icon={Trash} label={t('clients.delete')} onPress={deleteClient} />
        </>
      }
    >
      <SectionedList
        sections={sections}
        renderItem={(job) => <JobRow job={job} />}
        emptyState={<EmptyState icon={Wrench} title={t('clients.noJobs')} />}
        header={
          <>
            <ClientOverview client={client} jobs={jobs} />
            <ClientExportButtons clientId={clientId} />
          </>
        }
      />
      <FloatingButton label={t('common.newJob')} onPress={() => openNewJob({ clientId })} />
    </Screen>
  );
}
