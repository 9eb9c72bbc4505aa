import Calendar from 'lucide-react-native/icons/calendar';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Avatar } from '../../components/Avatar';
import { ClientSheet } from '../../components/ClientSheet';
import { ListRow } from '../../components/ListRow';
import { MonthSheet } from '../../components/MonthSheet';
import { Pill, PillRow } from '../../components/Pill';
import { useFormatters } from '../../hooks/useFormatters';
import { useClientName } from '../../hooks/useTables';
import type { ArchiveFilter } from '../../services/archive/archiveSearch';

interface ArchiveFiltersProps {
  filter: ArchiveFilter;
  onChange: (change: Partial<ArchiveFilter>) => void;
}

export function ArchiveFilters({ filter: { month, clientId }, onChange }: ArchiveFiltersProps) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const clientName = useClientName(clientId);
  const [openSheet, setOpenSheet] = useState<'month' | 'client'>();
  const closeSheet = () => setOpenSheet(undefined);

  function applyChange(change: Partial<ArchiveFilter>) {
    onChange(change);
    closeSheet();
  }

  return (
    <>
      <PillRow>
        <Pill
          icon={Calendar}
          label={month ? formatMonth(month) : t('archive.allMonths')}
          isSelected={month !== undefined}
          onPress={() => setOpenSheet('month')}
        />
        <Pill
          icon={Users}
          label={clientName ?? t('archive.allClients')}
          isSelected={clientId !== undefined}
          onPress={() => setOpenSheet('client')}
        />
      </PillRow>
      {openSheet === 'month' && (
        <MonthSheet
          title={t('common.chooseMonth')}
          selectedMonth={month}
          onSelect={(selectedMonth) => onChange({ month: selectedMonth })}
          onClose={closeSheet}
        >
          <ActionButton
            variant="tonal"
            label={t('archive.allMonths')}
            onPress={() => applyChange({ month: undefined })}
          />
        </MonthSheet>
      )}
      {openSheet === 'client' && (
        <ClientSheet
          selectedClientId={clientId}
          onSelect={(selectedClientId) => onChange({ clientId: selectedClientId })}
          onClose={closeSheet}
          renderFirstRow={() => (
            <ListRow
              leading={<Avatar icon={Users} />}
              title={t('archive.allClients')}
              onPress={() => applyChange({ clientId: undefined })}
            />
          )}
        />
      )}
    </>
  );
}
