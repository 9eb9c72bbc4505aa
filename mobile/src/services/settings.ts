import type { Settings } from '@mastrino/core';
import type { LocalDatabase } from '../repositories/LocalDatabase';
import { editRecord } from '../repositories/recordRepository';
import { getSettings, hasCompletedFirstSync } from '../stores/selectors';
import { UserError } from '../utils/UserError';
import { pickChangedFields, type EditableFields, type FormEdit } from './formEdit';

export type SettingsFields = Partial<EditableFields<Settings>>;

export function saveSettings(
  database: LocalDatabase,
  edit: FormEdit<SettingsFields>,
): Promise<void> {
  return database.runTransaction((transaction) => {
    const { settings, syncCheckpoint } = transaction.initialTables;
    // An edit of the defaults would be newer than the account's real settings and replace them.
    if (!hasCompletedFirstSync(syncCheckpoint))
      throw new UserError('settings.lockedUntilFirstSync');

    const changedFields = pickChangedFields(edit);
    if (changedFields)
      editRecord(transaction, 'settings', { ...getSettings(settings), ...changedFields });
  });
}
