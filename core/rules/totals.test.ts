import { describe, expect, it } from 'vitest';
import { calculateTotals, type PricedLine } from './totals';

describe('calculateTotals', () => {
  it('rounds 8.7 × £8.75 half up, where floating point rounds down', () => {
    const totals = calculateTotals({ lines: [{ qty: 8.7, unitPence: 875 }], vatRate: 20 });
    expect(totals).toMatchObject({ subtotalPence: 7613, vatPence: 1523, totalPence: 9136 });
  });

  it('rounds VAT once per rate rather than per line', () => {
    const lines = Array.from({ length: 5 }, () => ({ qty: 1, unitPence: 2 }));
    expect(calculateTotals({ lines, vatRate: 20 }).vatPence).toBe(2);
  });

  it('cancels a charge exactly with an equal discount', () => {
    const lines = [
      { qty: 8.7, unitPence: 875 },
      { qty: 8.7, unitPence: -875 },
    ];
    expect(calculateTotals({ lines, vatRate: 20 }).totalPence).toBe(0);
  });

  it('withholds CIS on labour and own gear, and notes reverse-charge VAT without charging it', () => {
    const lines = [
      { qty: 1, unitPence: 140000 },
      { qty: 1, unitPence: 60000 },
    ];
    const totals = calculateTotals({ lines, vatRate: 20, reverseCharge: true, cisRate: 20 });
    expect(totals).toMatchObject({ cisPence: 40000, cashPence: 160000, vatPence: 0, reverseChargeVatPence: 40000 });
  });
});

describe('VAT and CIS worked examples', () => {
  const createLine = (pounds: number, options: Partial<PricedLine> = {}): PricedLine => ({
    qty: 1,
    unitPence: pounds * 100,
    ...options,
  });
  const materials = { isMaterials: true };

  // `expected` is in pounds: net, VAT charged, reverse-charge VAT, CIS, cash.
  it.each([
    { name: 'standard rate', lines: [createLine(100)], vatRate: 20, expected: [100, 20, 0, 0, 120] },
    { name: '5% rate', lines: [createLine(100)], vatRate: 5, expected: [100, 5, 0, 0, 105] },
    { name: 'labour without VAT', lines: [createLine(200)], vatRate: 0, cisRate: 20, expected: [200, 0, 0, 40, 160] },
    {
      name: 'materials without VAT',
      lines: [createLine(300), createLine(235, materials)],
      vatRate: 0,
      cisRate: 20,
      expected: [535, 0, 0, 60, 475],
    },
    {
      name: 'materials with VAT',
      lines: [createLine(400), createLine(200, materials)],
      vatRate: 20,
      cisRate: 20,
      expected: [600, 120, 0, 80, 640],
    },
    {
      name: 'reverse charge',
      lines: [createLine(1000)],
      vatRate: 20,
      reverseCharge: true,
      cisRate: 20,
      expected: [1000, 0, 200, 200, 800],
    },
    { name: 'CIS at 30%', lines: [createLine(1000)], vatRate: 20, cisRate: 30, expected: [1000, 200, 0, 300, 900] },
    {
      name: 'zero-rated erection with standard-rated hire',
      lines: [createLine(700, { vatRate: 0 }), createLine(300)],
      vatRate: 20,
      cisRate: 20,
      expected: [1000, 60, 0, 200, 860],
    },
    {
      name: 'gross payment status',
      lines: [createLine(1000)],
      vatRate: 20,
      cisRate: 0,
      expected: [1000, 200, 0, 0, 1200],
    },
  ])('$name', ({ expected, ...document }) => {
    const { subtotalPence, vatPence, reverseChargeVatPence, cisPence, cashPence } = calculateTotals(document);
    expect([subtotalPence, vatPence, reverseChargeVatPence, cisPence, cashPence]).toEqual(
      expected.map((pounds) => pounds * 100),
    );
  });
});
