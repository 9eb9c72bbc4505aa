import type { Client } from '@mastrino/core';
import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTable } from '../hooks/useTables';
import { searchClients } from '../services/clients';
import { listRecentClients } from '../services/jobs/recentJobs';
import { listClientsByName } from '../stores/selectors';
import { useColors } from '../theme';
import type { ListSection } from '../utils/sections';
import { Avatar, getInitials } from './Avatar';
import { ListRow } from './ListRow';
import { SearchableList } from './SearchableList';
import { Sheet } from './Sheet';

interface ClientSheetProps {
  selectedClientId: string | undefined;
  onSelect: (clientId: string) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
  /** Renders a choice above the clients, such as "New client" or "All clients". */
  renderFirstRow?: (query: string) => ReactNode;
}

/** A searchable client picker, with recent clients first. */
export function ClientSheet(props: ClientSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('clients.choose')} onClose={props.onClose} holdsList>
      <ClientChoices {...props} />
    </Sheet>
  );
}

function ClientChoices({ selectedClientId, onSelect, onClose, renderFirstRow }: ClientSheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const clientTable = useTable('client');
  const jobTable = useTable('job');
  const [query, setQuery] = useState('');

  const sections = useMemo((): ListSection<Client>[] => {
    const recentClients = listRecentClients(jobTable, clientTable);
    const otherClients = listClientsByName(clientTable).filter(
      (client) => !recentClients.includes(client),
    );
    return [
      { id: 'recent', title: t('clients.recent'), items: searchClients(recentClients, query) },
      {
        id: 'other',
        title: t(recentClients.length > 0 ? 'clients.others' : 'clients.title'),
        items: searchClients(otherClients, query),
      },
    ];
  }, [clientTable, jobTable, query, t]);

  return (
    <SearchableList
      searchLabel={t('clients.search')}
      query={query}
      onChangeQuery={setQuery}
      hasStickyHeaders={false}
      sections={sections}
      header={renderFirstRow?.(query)}
      renderItem={(client) => (
        <ListRow
          leading={<Avatar text={getInitials(client.name)} tone="neutral" />}
          title={client.name}
          subtitle={client.address}
          trailing={client.id === selectedClientId && <Check size={22} color={colors.primary} />}
          onPress={() => {
            onSelect(client.id);
            onClose();
          }}
        />
      )}
    />
  );
}
