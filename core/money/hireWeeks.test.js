import fc from 'fast-check';
import { sumBy } from 'lodash-es';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { addDays } from '../rules/calendar';
import {
  countWholeWeeks,
  coversHireWeek,
  coversUnchargeableWeek,
  getNextHireDueDate,
  listUninvoicedHire,
} from './hireWeeks';

const job = { hireStart: '2027-03-01', includedWeeks: 6, offHireDate: null };
const createInvoice = (hireWeeksFrom, hireWeeksTo) => ({ hireWeeksFrom, hireWeeksTo });

describe.each([
  ['UTC', 0],
  ['Europe/London', -60],
  ['Pacific/Auckland', -720],
])('hire weeks with the system zone at %s', (zone, juneOffsetMinutes) => {
  beforeAll(() => void vi.stubEnv('TZ', zone));
  afterAll(() => void vi.unstubAllEnvs());

  it('runs in that zone', () => {
    expect(new Date('2027-06-07').getTimezoneOffset()).toBe(juneOffsetMinutes);
  });

  it('counts seven weeks across the clock change', () => {
    expect(countWholeWeeks('2027-03-01', '2027-04-19')).toBe(7);
  });

  it('stops at the off-hire date', () => {
    expect(listUninvoicedHire({ ...job, offHireDate: '2027-04-28' }, [], '2027-06-07')).toEqual([
      { from: '2027-04-12', to: '2027-04-25', weekCount: 2 },
    ]);
  });

  it('counts a week only once it is complete', () => {
    expect(listUninvoicedHire(job, [], '2027-04-18')).toEqual([]);
    expect(listUninvoicedHire(job, [], '2027-04-19')).toEqual([{ from: '2027-04-12', to: '2027-04-18', weekCount: 1 }]);
  });

  it('lists the weeks on both sides of an invoiced week', () => {
    expect(listUninvoicedHire(job, [createInvoice('2027-04-19', '2027-04-25')], '2027-05-10')).toEqual([
      { from: '2027-04-12', to: '2027-04-18', weekCount: 1 },
      { from: '2027-04-26', to: '2027-05-09', weekCount: 2 },
    ]);
  });
});

describe('listUninvoicedHire', () => {
  it('does not skip a week whose first day is the hireWeeksTo of an invoice', () => {
    expect(listUninvoicedHire(job, [createInvoice('2027-04-12', '2027-04-19')], '2027-04-26')).toEqual([
      { from: '2027-04-19', to: '2027-04-25', weekCount: 1 },
    ]);
  });

  it('does not bill ahead to a future off-hire date', () => {
    expect(listUninvoicedHire({ ...job, offHireDate: '2027-12-01' }, [], '2027-04-20')).toMatchObject([
      { weekCount: 1 },
    ]);
  });

  it('offsets a week that two invoices cover against an uncovered week', () => {
    const invoices = [createInvoice('2027-04-17', '2027-04-23'), createInvoice('2027-04-21', '2027-04-27')];
    expect(listUninvoicedHire(job, invoices, '2027-05-03')).toEqual([
      { from: '2027-04-26', to: '2027-05-02', weekCount: 1 },
    ]);
  });

  it('bills every week exactly once, even if hireStart is moved earlier part-way', () => {
    const dayGaps = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1, maxLength: 6 });
    const property = fc.property(dayGaps, fc.nat(20), dayGaps, (gapsBefore, shiftDayCount, gapsAfter) => {
      const invoices = [];
      let today = job.hireStart;
      const invoiceAtIntervals = (hire, gaps) => {
        for (const gap of gaps) {
          today = addDays(today, gap);
          for (const { from, to, weekCount } of listUninvoicedHire(hire, invoices, today)) {
            expect(invoices.filter((invoice) => coversHireWeek(invoice, from, to))).toEqual([]);
            invoices.push({ ...createInvoice(from, to), weekCount });
          }
        }
      };
      const hireStart = addDays(job.hireStart, -shiftDayCount);
      invoiceAtIntervals(job, gapsBefore);
      invoiceAtIntervals({ ...job, hireStart }, gapsAfter);
      expect(sumBy(invoices, 'weekCount')).toBe(Math.max(0, countWholeWeeks(hireStart, today) - job.includedWeeks));
    });
    fc.assert(property, { seed: 8, numRuns: 300 });
  });
});

describe('getNextHireDueDate', () => {
  it('is a week after the included hire ends', () => {
    expect(getNextHireDueDate(job, '2027-03-02')).toBe('2027-04-19');
  });

  it('is null if the hire ends first', () => {
    expect(getNextHireDueDate({ ...job, offHireDate: '2027-04-18' }, '2027-03-02')).toBeNull();
  });
});

describe('coversUnchargeableWeek', () => {
  it.each([
    [{ offHireDate: '2027-04-26' }, false],
    [{ offHireDate: '2027-04-25' }, true],
    [{ includedWeeks: 7 }, true],
  ])('with %o returns %s', (change, expected) => {
    expect(coversUnchargeableWeek(createInvoice('2027-04-12', '2027-04-25'), { ...job, ...change })).toBe(expected);
  });
});
