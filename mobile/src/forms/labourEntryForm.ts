import { parseDuration, parseRate } from '@mastrino/core';
import { z } from 'zod';
import type { Formatters } from '../i18n/formatters';
import type { LabourEntryContent } from '../services/jobs/jobContent';
import { allowEmptyText, createParsedField, optionalShortTextField } from './fields';

export const labourEntryFormSchema = z.object({
  minutes: createParsedField(parseDuration),
  rateCents: createParsedField(allowEmptyText(parseRate, undefined)),
  note: optionalShortTextField,
});

export function createLabourEntryFormValues(
  entry: LabourEntryContent | undefined,
  formatters: Formatters,
): z.input<typeof labourEntryFormSchema> {
  return {
    minutes: entry ? formatters.formatDuration(entry.minutes) : '',
    rateCents: entry?.rateCents === undefined ? '' : formatters.formatMoneyInput(entry.rateCents),
    note: entry?.note ?? '',
  };
}
