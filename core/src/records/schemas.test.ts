import {
  buildAttachment,
  buildClient,
  buildJob,
  buildLabourEntry,
  buildMaterialLine,
  buildSettings,
  buildSummary,
} from '../testing/recordBuilders';
import { recordSchemas } from './schemas';

describe('recordSchemas', () => {
  it.each([
    ['client', 'name', buildClient({ name: '  ' })],
    ['client', 'id', buildClient({ id: '../other' })],
    ['job', 'date', buildJob({ date: '2027-02-30' })],
    ['job', 'month', buildJob({ month: '2026-12' })],
    ['job', 'discountValue', buildJob({ discountType: 'fixed', discountValue: 10.5 })],
    ['job', 'discountValue', buildJob({ discountType: 'percent', discountValue: 7.555 })],
    ['labourEntry', 'minutes', buildLabourEntry({ minutes: 1441 })],
    ['materialLine', 'qty', buildMaterialLine({ qty: 'many' })],
    ['materialLine', 'qty', buildMaterialLine({ qty: '100000', unitCostCents: 100_000 })],
    ['summary', 'toMonth', buildSummary({ toMonth: '2026-12' })],
    ['attachment', 'mime', buildAttachment({ mime: 'text/html' })],
  ] as const)('refuses a %s with an invalid %s', (entity, fieldName, record) => {
    expect(recordSchemas[entity].safeParse(record).error?.issues).toMatchObject([
      { path: [fieldName] },
    ]);
  });

  it('strips fields that are not synced', () => {
    expect(recordSchemas.settings.parse({ ...buildSettings(), proUnlocked: true })).toEqual(
      buildSettings(),
    );
  });
});
