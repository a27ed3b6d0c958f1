import fc from 'fast-check';
import { sumBy } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { buildDiscountLines, reallocateDiscounts } from './discounts';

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

describe('reallocateDiscounts', () => {
  const erection = { desc: 'Erect', qty: 1, unitPence: 70_000 };
  const hire = { desc: 'Hire', qty: 1, unitPence: 30_000 };
  const discount = { desc: 'Discount', qty: 1, unitPence: -10_000 };
  const zeroRatedErection = { ...erection, vatRate: 0 };
  const shares = [
    { ...discount, unitPence: -7000, vatRate: 0 },
    { ...discount, unitPence: -3000 },
  ];

  it('splits a discount at its index when a line gets its own VAT rate', () => {
    expect(reallocateDiscounts([erection, discount, hire], [zeroRatedErection, discount, hire])).toEqual([
      zeroRatedErection,
      ...shares,
      hire,
    ]);
  });

  it('splits a discount when a line is marked as materials', () => {
    const lines = [erection, { ...hire, isMaterials: true }, discount];
    expect(reallocateDiscounts([erection, hire, discount], lines).slice(2)).toEqual([
      { ...discount, unitPence: -7000 },
      { ...discount, unitPence: -3000, isMaterials: true },
    ]);
  });

  it('merges the shares when one VAT rate is left', () => {
    expect(reallocateDiscounts([zeroRatedErection, hire, ...shares], [hire, ...shares])).toEqual([hire, discount]);
  });

  it('keeps discounts with different descriptions separate', () => {
    const discounts = [discount, { ...discount, desc: 'Goodwill' }];
    expect(reallocateDiscounts([erection, ...discounts], [zeroRatedErection, ...discounts]).slice(1)).toEqual(
      discounts.map((line) => ({ ...line, vatRate: 0 })),
    );
  });

  it('keeps the existing split when the charges are only reordered', () => {
    const lines = [hire, zeroRatedErection, discount];
    expect(reallocateDiscounts([zeroRatedErection, hire, discount], lines)).toEqual(lines);
  });

  it.each([
    ['VAT rate', { vatRate: 0 }],
    ['materials setting', { isMaterials: true }],
    ['quantity', { qty: 4 }],
  ])('keeps a credit whose %s was set by hand', (_description, values) => {
    const credit = { ...discount, ...values };
    const lines = [zeroRatedErection, hire, credit];
    expect(reallocateDiscounts([erection, hire, credit], lines)).toEqual(lines);
  });

  it('keeps a discount when the last charge is removed', () => {
    expect(reallocateDiscounts([erection, discount], [discount])).toEqual([discount]);
  });
});
