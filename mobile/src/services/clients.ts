import { normalizeSearchText, type Client } from '@mastrino/core';
import type { LocalDatabase } from '../repositories/LocalDatabase';
import { editRecord, tombstoneRecord } from '../repositories/recordRepository';
import { groupJobsByClient } from '../stores/selectors';
import { memoizeByIdentity } from '../utils/collections';
import { filterByQuery } from '../utils/search';
import { UserError } from '../utils/UserError';
import { pickChangedFields, type EditableFields, type FormEdit } from './formEdit';

export type ClientFields = EditableFields<Client>;

export function saveClient(
  database: LocalDatabase,
  clientId: string,
  edit: FormEdit<ClientFields>,
): Promise<void> {
  return database.runTransaction((transaction) => {
    const changedFields = pickChangedFields(edit);
    if (!changedFields) return;
    const client = transaction.getRow('client', clientId) ?? { ...edit.edited, id: clientId };
    editRecord(transaction, 'client', { ...client, ...changedFields, deleted: false });
  });
}

export function assertClientHasNoJobs(database: LocalDatabase, clientId: string): void {
  const jobs = groupJobsByClient(database.getTables().job).get(clientId);
  if (jobs) throw new UserError('clients.hasJobs', { count: jobs.length });
}

export function deleteClient(database: LocalDatabase, clientId: string): Promise<void> {
  return database.runTransaction((transaction) => {
    assertClientHasNoJobs(database, clientId);
    tombstoneRecord(transaction, 'client', clientId);
  });
}

const getSearchableText = memoizeByIdentity((client: Client) =>
  normalizeSearchText(
    [client.name, client.address, client.phone, client.vatNumber, client.taxCode].join(' '),
  ),
);

export function searchClients(clients: readonly Client[], query: string): Client[] {
  return filterByQuery(clients, query, getSearchableText);
}
