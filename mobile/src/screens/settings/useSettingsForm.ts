import { zodResolver } from '@hookform/resolvers/zod';
import type { Settings } from '@mastrino/core';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSettings } from '../../hooks/useTables';
import { saveSettings, type SettingsFields } from '../../services/settings';

/** A form over some of the settings' fields. */
export function useSettingsForm<Values extends FieldValues>(
  schema: z.ZodType<SettingsFields, Values>,
  createValues: (settings: Settings) => DefaultValues<Values>,
) {
  const { database } = useAccount();
  const [baseline] = useState(useSettings());
  const form = useForm({ resolver: zodResolver(schema), defaultValues: createValues(baseline) });
  const submission = useAsyncAction((onSaved: () => void) =>
    form.handleSubmit(async (fields) => {
      await saveSettings(database, { baseline, edited: { ...baseline, ...fields } });
      onSaved();
    })(),
  );
  return { form, submission };
}
