import { calculateDiscountPct, type MaterialPricing, type UnitPricing } from '@mastrino/core';
import type { Formatters } from './formatters';

/** "10 m" */
export function describeQuantity(
  line: { qty: string; unit: string },
  formatters: Formatters,
): string {
  return `${formatters.formatDecimal(line.qty)} ${line.unit}`.trim();
}

/** "€2.50 + 20%" */
export function describeUnitPricing(
  { unitCostCents, markupPct }: UnitPricing,
  formatters: Formatters,
): string {
  const cost = formatters.formatMoney(unitCostCents);
  return markupPct === 0 ? cost : `${cost} + ${formatters.formatPercent(markupPct)}`;
}

/** "10 m × €2.50 + 20%" */
export function describeMaterialPricing(
  line: MaterialPricing & { unit: string },
  formatters: Formatters,
): string {
  return `${describeQuantity(line, formatters)} × ${describeUnitPricing(line, formatters)}`;
}

/** "€40.00/h" */
export function describePricePerUnit(cents: number, unit: string, formatters: Formatters): string {
  return formatters.formatMoney(cents) + (unit && `/${unit}`);
}

/** A discount as a share of the subtotal. Rounding never makes it read as none or as all of it. */
export function describeDiscountPct(
  totals: { subtotal: number; discount: number },
  { formatPercent }: Formatters,
): string {
  const discountPct = calculateDiscountPct(totals);
  if (discountPct === 0 && totals.discount > 0) return `<${formatPercent(0.01)}`;
  if (discountPct === 100 && totals.discount < totals.subtotal) return `>${formatPercent(99.99)}`;
  return formatPercent(discountPct);
}
