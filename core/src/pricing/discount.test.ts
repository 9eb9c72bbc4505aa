import { calculateDiscountPct, calculateRoundDown } from './discount';

describe('calculateDiscountPct', () => {
  it('rounds to two decimals', () => {
    expect(calculateDiscountPct({ subtotal: 9000, discount: 1500 })).toBe(16.67);
  });

  it('is zero for a subtotal of zero', () => {
    expect(calculateDiscountPct({ subtotal: 0, discount: 0 })).toBe(0);
  });
});

describe('calculateRoundDown', () => {
  it('reaches the next lower multiple of 5.00', () => {
    expect(calculateRoundDown({ subtotal: 26_499, total: 26_499 })).toEqual({
      total: 26_000,
      discount: 499,
    });
  });

  it('includes the discount that is already applied', () => {
    expect(calculateRoundDown({ subtotal: 9000, total: 8100 })).toEqual({
      total: 8000,
      discount: 1000,
    });
  });

  it.each([8500, 499, 0])('offers nothing for a total of %i cents', (total) => {
    expect(calculateRoundDown({ subtotal: total, total })).toBeUndefined();
  });
});
