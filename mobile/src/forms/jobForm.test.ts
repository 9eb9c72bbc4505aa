import { buildJob, buildLabourEntry } from '@mastrino/core/testing';
import { createFormatters } from '../i18n/formatters';
import { createJobFormValues } from './jobForm';

it.each([
  ['is empty if every entry has its own rate', { rateCents: 3500 }, ''],
  ['is kept if an entry uses it', {}, '0.00'],
])('a stored job rate of 0 %s', (_title, entryFields, expectedRate) => {
  const content = {
    ...buildJob({ rateCents: 0 }),
    labourEntries: [buildLabourEntry(entryFields)],
    materialLines: [],
    attachments: [],
  };
  expect(createJobFormValues(content, createFormatters('en', 'EUR')).rate).toBe(expectedRate);
});
