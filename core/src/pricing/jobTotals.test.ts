import fc from 'fast-check';
import { LIMITS } from '../records/limits';
import { calculateJobTotals, type JobPricing } from './jobTotals';

function calculateTotals(overrides: Partial<JobPricing>) {
  return calculateJobTotals({
    rateCents: 4000,
    discountType: 'none',
    discountValue: 0,
    labourEntries: [],
    materialLines: [],
    ...overrides,
  });
}

describe('calculateJobTotals', () => {
  it('adds labour and marked-up materials, then takes the discount', () => {
    const totals = calculateTotals({
      labourEntries: [{ minutes: 90 }],
      materialLines: [{ qty: '10', unitCostCents: 250, markupPct: 20 }],
      discountType: 'percent',
      discountValue: 10,
    });
    expect(totals).toEqual({
      labour: 6000,
      materials: 3000,
      subtotal: 9000,
      discount: 900,
      total: 8100,
      isDiscountCapped: false,
    });
  });

  it.each([
    [30, 3225, 1613],
    [35, 3750, 2188],
    [50, 10000, 8333],
  ])('rounds %i min at %i cents half-up to %i', (minutes, rateCents, expected) => {
    expect(calculateTotals({ rateCents, labourEntries: [{ minutes }] }).labour).toBe(expected);
  });

  it('rounds each labour entry before adding', () => {
    expect(
      calculateTotals({ rateCents: 2750, labourEntries: [{ minutes: 15 }, { minutes: 15 }] })
        .labour,
    ).toBe(1376);
  });

  it('uses an entry rate of zero instead of the job rate', () => {
    expect(calculateTotals({ labourEntries: [{ minutes: 60, rateCents: 0 }] }).labour).toBe(0);
  });

  it('rounds a material line once, not its unit price', () => {
    expect(
      calculateTotals({ materialLines: [{ qty: '100', unitCostCents: 3, markupPct: 12.5 }] })
        .materials,
    ).toBe(338);
  });

  it('leaves exactly zero after a discount of 100 %', () => {
    const totals = calculateTotals({
      materialLines: [{ qty: '2.25', unitCostCents: 6422, markupPct: 0 }],
      discountType: 'percent',
      discountValue: 100,
    });
    expect(totals).toMatchObject({ subtotal: 14450, total: 0, isDiscountCapped: false });
  });

  it.each([
    ['percent', 150],
    ['fixed', 8000],
  ] as const)('caps a %s discount of %i at the subtotal', (discountType, discountValue) => {
    const totals = calculateTotals({
      labourEntries: [{ minutes: 75 }],
      discountType,
      discountValue,
    });
    expect(totals).toMatchObject({ discount: 5000, total: 0, isDiscountCapped: true });
  });

  it('keeps the sum of 360,000 jobs at every limit a safe integer', () => {
    const { total } = calculateTotals({
      rateCents: LIMITS.rateCents,
      labourEntries: Array(LIMITS.labourEntriesPerJob).fill({ minutes: LIMITS.minutesPerEntry }),
      materialLines: Array(LIMITS.materialLinesPerJob).fill({
        qty: '1',
        unitCostCents: LIMITS.amountCents,
        markupPct: 0,
      }),
    });
    expect(Number.isSafeInteger(total * 360_000)).toBe(true);
  });

  it('agrees with an independent integer calculation', () => {
    const divideHalfUp = (factors: number[], divisor: bigint) =>
      (2n * factors.reduce((product, factor) => product * BigInt(factor), 1n) + divisor) /
      (2n * divisor);
    const sumAmounts = (amounts: bigint[]) =>
      Number(amounts.reduce((sum, amount) => sum + amount, 0n));
    const jobArbitrary = fc.record({
      rateCents: fc.nat(LIMITS.rateCents),
      entries: fc.array(
        fc.record({
          minutes: fc.integer({ min: 1, max: 1440 }),
          rateCents: fc.option(fc.nat(20_000), { nil: undefined }),
        }),
      ),
      lines: fc.array(
        fc.record({
          thousandths: fc.integer({ min: 1, max: 500_000 }),
          cost: fc.nat(30_000),
          basisPoints: fc.nat(50_000),
        }),
      ),
      discountType: fc.constantFrom('none', 'percent', 'fixed'),
      discountHundredths: fc.oneof(fc.nat(15_000), fc.nat(LIMITS.amountCents)),
    });

    fc.assert(
      fc.property(
        jobArbitrary,
        ({ rateCents, entries, lines, discountType, discountHundredths }) => {
          const labour = sumAmounts(
            entries.map((entry) =>
              divideHalfUp([entry.minutes, entry.rateCents ?? rateCents], 60n),
            ),
          );
          const materials = sumAmounts(
            lines.map((line) =>
              divideHalfUp([line.thousandths, line.cost, 10_000 + line.basisPoints], 10_000_000n),
            ),
          );
          const subtotal = labour + materials;
          const uncappedDiscounts = {
            none: 0,
            fixed: discountHundredths,
            percent: Number(divideHalfUp([subtotal, discountHundredths], 10_000n)),
          };
          const discount = Math.min(uncappedDiscounts[discountType], subtotal);

          const totals = calculateJobTotals({
            rateCents,
            discountType,
            discountValue:
              discountType === 'percent' ? discountHundredths / 100 : discountHundredths,
            labourEntries: entries,
            materialLines: lines.map((line) => ({
              qty: (line.thousandths / 1000).toFixed(3),
              unitCostCents: line.cost,
              markupPct: line.basisPoints / 100,
            })),
          });
          expect(totals).toMatchObject({
            labour,
            materials,
            subtotal,
            discount,
            total: subtotal - discount,
          });
        },
      ),
      { seed: 1, numRuns: 3000 },
    );
  });
});
