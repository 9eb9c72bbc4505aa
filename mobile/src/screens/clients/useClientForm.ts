import { zodResolver } from '@hookform/resolvers/zod';
import { normalizeSearchText } from '@mastrino/core';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { clientFormSchema, createClientFormValues } from '../../forms/clientForm';
import { useAccount } from '../../hooks/useAccount';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTable } from '../../hooks/useTables';
import { saveClient } from '../../services/clients';
import { listClientsByName } from '../../stores/selectors';
import { getSearchableName } from '../../utils/search';

interface ClientFormOptions {
  /** Absent for a new client. */
  clientId?: string;
  initialName?: string;
}

export function useClientForm({ initialName, ...options }: ClientFormOptions) {
  const { t } = useTranslation();
  const { database } = useAccount();
  const { createId } = useAdapters();
  const clientTable = useTable('client');
  const [clientId] = useState(() => options.clientId ?? createId());
  const [baseline] = useState(clientTable.get(clientId));
  const form = useForm({
    resolver: zodResolver(clientFormSchema),
    defaultValues: createClientFormValues(baseline ?? { name: initialName }),
  });

  const name = normalizeSearchText(useWatch({ control: form.control, name: 'name' }));
  const isNameInUse = listClientsByName(clientTable).some(
    (client) => client.id !== clientId && getSearchableName(client) === name,
  );

  const submission = useAsyncAction((onSaved: (clientId: string) => void) =>
    form.handleSubmit(async (fields) => {
      await saveClient(database, clientId, { baseline, edited: { ...baseline, ...fields } });
      onSaved(clientId);
    })(),
  );

  return { form, nameHint: isNameInUse ? t('clients.nameInUse') : undefined, submission };
}
