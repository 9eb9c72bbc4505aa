import type { Settings } from '@mastrino/core';
import { useStore } from 'zustand';
import type { Table, TableName, Tables } from '../stores/recordStore';
import { getSettings, hasCompletedFirstSync } from '../stores/selectors';
import { useAccount } from './useAccount';

/**
 * Re-renders when the result of `selectValue` changes identity, so `selectValue` must not build a
 * new object.
 */
export function useTables<Selection>(selectValue: (tables: Tables) => Selection): Selection {
  return useStore(useAccount().database.store, (state) => selectValue(state.tables));
}

export function useTable<T extends TableName>(tableName: T): Table<T> {
  return useTables((tables) => tables[tableName]);
}

export function useSettings(): Settings {
  return useTables((tables) => getSettings(tables.settings));
}

export function useClientName(clientId: string | undefined): string | undefined {
  return useTables((tables) => tables.client.get(clientId ?? '')?.name);
}

export function useHasCompletedFirstSync(): boolean {
  return useTables((tables) => hasCompletedFirstSync(tables.syncCheckpoint));
}
