import { describeDiscountPct } from './describeLines';
import { createFormatters } from './formatters';

it.each([
  [0, '0%'],
  [10, '<0.01%'],
  [25_000, '10%'],
  [249_999, '>99.99%'],
  [250_000, '100%'],
])('describes a discount of %d cents on 2,500.00 as %s', (discount, expected) => {
  const formatters = createFormatters('en', 'EUR');
  expect(describeDiscountPct({ subtotal: 250_000, discount }, formatters)).toBe(expected);
});
