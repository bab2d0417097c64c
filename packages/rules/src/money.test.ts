import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lineAmount, sumMoney } from './money';

test.each([
  ['1.5', '80.35', '120.53'],
  ['0.5', '2.01', '1.01'],
  ['-0.5', '2.01', '-1.01'],
  ['-0.001', '0.01', '0.00'],
])('%s × %s is %s', (quantity, price, amount) => {
  expect(lineAmount(quantity, price)).toBe(amount);
});

test('a sum equals the sum of its cents', () => {
  const inUnits = (cents) => (cents / 100).toFixed(2);
  fc.assert(
    fc.property(fc.array(fc.integer()), (cents) => {
      expect(sumMoney(cents.map(inUnits))).toBe(
        inUnits(cents.reduce((sum, next) => sum + next, 0))
      );
    }),
    { seed: 11 }
  );
});
