import { normalizeSearchText, type PriceListItem } from '@mastrino/core';
import { partition } from 'es-toolkit/array';
import type { LocalDatabase } from '../repositories/LocalDatabase';
import { editRecord, tombstoneRecord } from '../repositories/recordRepository';
import type { Table } from '../stores/recordStore';
import { listPriceListItemsByName } from '../stores/selectors';
import { filterByQuery, getSearchableName } from '../utils/search';
import { pickChangedFields, type EditableFields, type FormEdit } from './formEdit';

export type PriceListItemFields = EditableFields<PriceListItem>;

export function savePriceListItem(
  database: LocalDatabase,
  itemId: string,
  edit: FormEdit<PriceListItemFields>,
): Promise<void> {
  return database.runTransaction((transaction) => {
    const changedFields = pickChangedFields(edit);
    if (!changedFields) return;
    const item = transaction.getRow('priceListItem', itemId) ?? { ...edit.edited, id: itemId };
    editRecord(transaction, 'priceListItem', { ...item, ...changedFields, deleted: false });
  });
}

export function deletePriceListItem(database: LocalDatabase, itemId: string): Promise<void> {
  return database.runTransaction((transaction) =>
    tombstoneRecord(transaction, 'priceListItem', itemId),
  );
}

/** The matching items by name, with those that start with `query` first. */
export function searchPriceList(table: Table<'priceListItem'>, query: string): PriceListItem[] {
  const prefix = normalizeSearchText(query);
  const matches = filterByQuery(listPriceListItemsByName(table), query, getSearchableName);
  return partition(matches, (item) => getSearchableName(item).startsWith(prefix)).flat();
}

/** The item with this name and unit, ignoring letter case and accents. */
export function findPriceListItem(
  table: Table<'priceListItem'>,
  material: { name: string; unit: string },
): PriceListItem | undefined {
  const name = normalizeSearchText(material.name);
  const unit = normalizeSearchText(material.unit);
  return listPriceListItemsByName(table).find(
    (item) => getSearchableName(item) === name && normalizeSearchText(item.unit) === unit,
  );
}
