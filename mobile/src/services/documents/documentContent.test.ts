import { calculateJobTotals, calculateMaterialAmount } from '@mastrino/core';
import { buildClient, buildSettings } from '@mastrino/core/testing';
import fc from 'fast-check';
import { buildDocumentContent, buildDocumentJob } from './documentContent';
import { createDocumentLocale } from './documentLocale';
import { buildJobDetails, buildSnapshot, DISCOUNTED_JOB } from './testing/snapshotBuilders';

describe('buildDocumentContent', () => {
  it('holds no cost, markup, default rate or note', () => {
    const snapshot = buildSnapshot({
      business: buildSettings({ defaultRateCents: 5151, defaultMarkupPct: 43 }),
      client: buildClient({ notes: 'private' }),
      jobs: [
        {
          notes: 'private',
          labourEntries: [{ note: 'private' }],
          materialLines: [{ qty: '1', unitCostCents: 7700, markupPct: 37 }],
        },
      ],
    });

    expect(JSON.stringify(buildDocumentContent(snapshot))).not.toMatch(/private|5151|43|7700|37/);
  });

  it('is the same after a change of status or version', () => {
    const archived = buildSnapshot({
      jobs: [{ ...DISCOUNTED_JOB, status: 'archived', updatedAt: 2000 }],
    });

    expect(buildDocumentContent(archived)).toEqual(buildDocumentContent(buildSnapshot()));
  });

  it('sums the jobs from their lines', () => {
    const content = buildDocumentContent(buildSnapshot({ jobs: [DISCOUNTED_JOB, DISCOUNTED_JOB] }));

    expect(content.totals).toEqual({
      labour: 12000,
      materials: 6000,
      discount: 1800,
      total: 16200,
    });
    expect(content.labourMinutes).toBe(180);
  });
});

describe('buildDocumentJob', () => {
  it.each([
    ['percent', 150, 100],
    ['fixed', 20000, undefined],
  ] as const)(
    'shows a %s discount of %d after its cap',
    (discountType, discountValue, expectedPct) => {
      const job = buildDocumentJob(
        buildJobDetails({ ...DISCOUNTED_JOB, discountType, discountValue }),
      );

      expect(job).toMatchObject({ discountPct: expectedPct, totals: { discount: 9000, total: 0 } });
    },
  );

  it.each([
    ['1', 46],
    ['100', 45.5],
  ])('gives %s × 0.35 + 30%% a unit price of %d cents', (qty, expectedPriceCents) => {
    const job = buildJobDetails({ materialLines: [{ qty, unitCostCents: 35, markupPct: 30 }] });

    expect(buildDocumentJob(job).materialLines[0].unitPriceCents).toBe(expectedPriceCents);
  });

  it('prints a unit price that multiplies out to the amount in the editor', () => {
    const { formatUnitPrice } = createDocumentLocale('en', 'EUR');
    const lineArbitrary = fc.record({
      qty: fc
        .integer({ min: 1, max: 100_000_000 })
        .map((thousandths) => String(thousandths / 1000)),
      unitCostCents: fc.nat(1_000_000),
      markupPct: fc.nat(50_000).map((hundredths) => hundredths / 100),
    });

    fc.assert(
      fc.property(lineArbitrary, (line) => {
        const job = buildJobDetails({ materialLines: [line] });
        const printedPrice = formatUnitPrice(buildDocumentJob(job).materialLines[0].unitPriceCents);
        const printedCents = Number(`${printedPrice.replace(/[€,]/g, '')}e2`);

        expect(
          calculateMaterialAmount({ ...line, unitCostCents: printedCents, markupPct: 0 }),
        ).toBe(calculateJobTotals(job).materials);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
