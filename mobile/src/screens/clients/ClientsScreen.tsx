import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, getInitials } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { Typography } from '../../components/Typography';
import { useTables } from '../../hooks/useTables';
import { searchClients } from '../../services/clients';
import { groupJobsByClient, listClientsByName } from '../../stores/selectors';
import { buildAlphabeticalSections } from '../../utils/sections';

export function ClientsScreen() {
  const { t } = useTranslation();
  const clients = useTables((tables) => listClientsByName(tables.client));
  const jobsByClientId = useTables((tables) => groupJobsByClient(tables.job));
  const [query, setQuery] = useState('');
  const sections = useMemo(
    () => buildAlphabeticalSections(searchClients(clients, query)),
    [clients, query],
  );

  return (
    <Screen title={t('clients.title')}>
      <SearchableList
        searchLabel={t('clients.search')}
        query={query}
        onChangeQuery={setQuery}
        sections={sections}
        emptyState={
          <EmptyState
            icon={Users}
            title={t('clients.emptyTitle')}
            message={t('clients.emptyMessage')}
          />
        }
        renderItem={(client) => (
          <ListRow
            leading={<Avatar text={getInitials(client.name)} />}
            title={client.name}
            subtitle={client.address ?? client.phone}
            trailing={
              <Typography color="onSurfaceVariant" isCompact>
                {t('common.jobCount', { count: jobsByClientId.get(client.id)?.length ?? 0 })}
              </Typography>
            }
            onPress={() => router.navigate(`/clients/${client.id}`)}
          />
        )}
      />
      <FloatingButton label={t('clients.new')} onPress={() => router.navigate('/clients/new')} />
    </Screen>
  );
}
