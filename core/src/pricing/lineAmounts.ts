import Big from 'big.js';

// big.js would parse a literal operand again in every operation.
const MINUTES_PER_HOUR = Big(60);
const ONE_HUNDRED = Big(100);
export const ONE_PERCENT = Big('0.01');

export interface LabourPricing {
  minutes: number;
  rateCents?: number;
}

export interface UnitPricing {
  unitCostCents: number;
  markupPct: number;
}

export interface MaterialPricing extends UnitPricing {
  qty: string;
}

export function roundToCents(exactCents: Big): number {
  return exactCents.round(0, Big.roundHalfUp).toNumber();
}

export function calculateLabourAmount(entry: LabourPricing, jobRateCents: number): number {
  // Dividing last keeps an exact half cent exact: 35 min at 3750 is 2187.5, not 2187.4999….
  return roundToCents(
    Big(entry.minutes)
      .times(entry.rateCents ?? jobRateCents)
      .div(MINUTES_PER_HOUR),
  );
}

/** The marked-up price of one unit in cents, unrounded, so that it multiplies out to a line's amount. */
export function calculateSellingPrice({ unitCostCents, markupPct }: UnitPricing): Big {
  return Big(markupPct).plus(ONE_HUNDRED).times(unitCostCents).times(ONE_PERCENT);
}

export function calculateMaterialAmount(line: MaterialPricing): number {
  return roundToCents(calculateSellingPrice(line).times(line.qty));
}
