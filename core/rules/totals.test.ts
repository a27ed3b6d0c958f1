import { describe, expect, it } from 'vitest';
import { calculateTotals } from './totals';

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
