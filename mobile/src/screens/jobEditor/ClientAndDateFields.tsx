import Calendar from 'lucide-react-native/icons/calendar';
import Plus from 'lucide-react-native/icons/plus';
import { useImperativeHandle, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { ClientSheet } from '../../components/ClientSheet';
import { FieldRow } from '../../components/FieldRow';
import { ListRow } from '../../components/ListRow';
import { Pill, PillRow } from '../../components/Pill';
import { SelectField } from '../../components/SelectField';
import { useAccount } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import { useClientName } from '../../hooks/useTables';
import { describeDate } from '../../i18n/describeDate';
import { listRecentClients } from '../../services/jobs/recentJobs';
import { DateSheet } from './DateSheet';
import { NewClientSheet } from './NewClientSheet';
import type { EditorSectionProps } from './sectionProps';

/** `onReveal` scrolls these fields into view, after a Save without a client. */
export function ClientAndDateFields({
  form: { control },
  isReadOnly,
  onReveal,
}: EditorSectionProps & { onReveal: () => void }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { database } = useAccount();
  const { field: clientField, fieldState } = useController({ control, name: 'clientId' });
  const { field: dateField } = useController({ control, name: 'date' });
  const clientName = useClientName(clientField.value);
  const [openSheet, setOpenSheet] = useState<'client' | 'newClient' | 'date'>();
  const [newClientName, setNewClientName] = useState('');
  // Fixed at the start, so that choosing a client moves nothing under the user's thumb.
  const [recentClients] = useState(() => {
    const tables = database.getTables();
    return clientField.value ? [] : listRecentClients(tables.job, tables.client);
  });
  useImperativeHandle(clientField.ref, () => ({ focus: onReveal }), [onReveal]);

  const closeSheet = () => setOpenSheet(undefined);
  const renderNewClientRow = (query: string) => (
    <ListRow
      leading={<Avatar icon={Plus} />}
      title={t('clients.new')}
      subtitle={query.trim()}
      onPress={() => {
        setNewClientName(query.trim());
        setOpenSheet('newClient');
      }}
    />
  );

  return (
    <View>
      <FieldRow control={control} names={['clientId']}>
        <SelectField
          label={t('common.client')}
          value={clientName}
          placeholder={t('jobEditor.chooseClient')}
          error={fieldState.error?.message}
          isReadOnly={isReadOnly}
          onPress={() => setOpenSheet('client')}
          style={styles.wideField}
        />
        <SelectField
          label={t('jobEditor.date')}
          value={describeDate(dateField.value, t, formatters)}
          icon={Calendar}
          isReadOnly={isReadOnly}
          onPress={() => setOpenSheet('date')}
        />
      </FieldRow>
      {recentClients.length > 0 && (
        <PillRow>
          {recentClients.map(({ id, name }) => (
            <Pill
              key={id}
              label={name}
              isSelected={id === clientField.value}
              onPress={() => clientField.onChange(id)}
            />
          ))}
        </PillRow>
      )}
      {openSheet === 'client' && (
        <ClientSheet
          selectedClientId={clientField.value}
          onSelect={clientField.onChange}
          onClose={closeSheet}
          renderFirstRow={renderNewClientRow}
        />
      )}
      {openSheet === 'newClient' && (
        <NewClientSheet
          initialName={newClientName}
          onCreated={clientField.onChange}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'date' && (
        <DateSheet
          selectedDate={dateField.value}
          onSelect={dateField.onChange}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ wideField: { flex: 1.3 } });
