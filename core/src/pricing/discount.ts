import Big from 'big.js';
import type { DiscountType } from '../records/types';
import { ONE_PERCENT, roundToCents } from './lineAmounts';

const ROUND_DOWN_STEP_CENTS = 500;

export interface DiscountTerms {
  discountType: DiscountType;
  /** Cents when fixed, a percentage when percent. */
  discountValue: number;
}

export interface AppliedDiscount {
  discount: number;
  isDiscountCapped: boolean;
}

/** Caps a percent discount at 100 and a fixed one at `subtotal`. */
export function calculateDiscount(
  subtotal: number,
  { discountType, discountValue }: DiscountTerms,
): AppliedDiscount {
  switch (discountType) {
    case 'none':
      return { discount: 0, isDiscountCapped: false };
    case 'percent':
      return {
        discount: roundToCents(
          Big(subtotal).times(Math.min(discountValue, 100)).times(ONE_PERCENT),
        ),
        isDiscountCapped: discountValue > 100,
      };
    case 'fixed':
      return {
        discount: Math.min(discountValue, subtotal),
        isDiscountCapped: discountValue > subtotal,
      };
  }
}

/** `discount` as a percentage of `subtotal`, rounded half-up to two decimals. */
export function calculateDiscountPct(totals: { subtotal: number; discount: number }): number {
  if (totals.subtotal === 0) return 0;
  return Big(totals.discount).times(100).div(totals.subtotal).round(2, Big.roundHalfUp).toNumber();
}

/**
 * The next lower multiple of 5.00 and the fixed discount that reaches it. Returns undefined when
 * `total` is already such a multiple or would become zero.
 */
export function calculateRoundDown(totals: {
  subtotal: number;
  total: number;
}): { total: number; discount: number } | undefined {
  const total = totals.total - (totals.total % ROUND_DOWN_STEP_CENTS);
  if (total === totals.total || total === 0) return undefined;
  return { total, discount: totals.subtotal - total };
}
