import fc from 'fast-check';
import { sumBy } from 'lodash-es';
import { expect, it } from 'vitest';
import { buildDiscountLines } from './discounts';

it('splits a discount between VAT rates in proportion', () => {
  const lines = [
    { qty: 1, unitPence: 70_000, vatRate: 0 },
    { qty: 1, unitPence: 30_000 },
  ];
  expect(buildDiscountLines(lines, 'Discount', 10_000)).toEqual([
    { desc: 'Discount', qty: 1, unitPence: -7000, vatRate: 0 },
    { desc: 'Discount', qty: 1, unitPence: -3000 },
  ]);
});

it('returns lines that add up to the discount exactly', () => {
  const line = fc.record({
    qty: fc.constant(1),
    unitPence: fc.integer({ min: 1, max: 99_999 }),
    vatRate: fc.constantFrom(null, 0, 5),
    isMaterials: fc.boolean(),
  });
  const property = fc.property(
    fc.array(line, { minLength: 1 }),
    fc.integer({ min: 1, max: 9999 }),
    (lines, amountPence) => {
      expect(sumBy(buildDiscountLines(lines, 'Discount', amountPence), 'unitPence')).toBe(-amountPence);
    },
  );
  fc.assert(property, { seed: 1 });
});
