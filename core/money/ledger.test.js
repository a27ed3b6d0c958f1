import { describe, expect, it } from 'vitest';
import { addDays } from '../rules/calendar';
import { calculateProportionalCis } from './balance';
import { buildInvoicesCsv, buildPaymentsCsv } from './bookkeeping';
import { buildLedgerEntry, isReminderDue, listAgeBands, listMonthTotals } from './ledger';
import { buildReminderMessage } from './messages';
import { findHireDue } from './newInvoice';
import { listMissingParticulars } from './particulars';

const TODAY = '2027-06-07';
const parties = {
  company: {
    name: 'Example Scaffolding',
    legalName: '',
    vatRegistered: true,
    vatNumber: null,
    address: '5 Canal Road',
  },
  client: { name: '=SUM(A1)', address: '' },
  job: { siteAddress: 'Mill Lane', town: 'Wakefield', postcode: 'WF1 4DR' },
};
const payee = { bankAccountName: '', bankSortCode: '12-34-56', bankAccountNumber: '12345678' };
const builderTax = { reverseCharge: true, cisRate: 20 };

function createEntry(invoice = {}, payments = []) {
  return buildLedgerEntry(
    {
      number: 1043,
      lines: [{ qty: 1, unitPence: 200_000 }],
      vatRate: 20,
      issueDate: '2027-05-01',
      dueDate: '2027-05-31',
      orderNumber: '',
      reminders: [],
      parties,
      ...invoice,
    },
    payments.map((payment) => ({ cisPence: 0, date: TODAY, method: 'Cash', reference: '', ...payment })),
    TODAY,
  );
}

describe('balance', () => {
  it('is settled by cash and CIS withheld together', () => {
    expect(createEntry(builderTax, [{ amountPence: 160_000, cisPence: 40_000 }]).status).toBe('paid');
  });

  it('is settled in cash if the client withholds nothing', () => {
    expect(createEntry(builderTax, [{ amountPence: 200_000 }])).toMatchObject({ status: 'paid', cisDuePence: 0 });
  });

  it('suggests no CIS when the whole balance is paid in cash', () => {
    expect(calculateProportionalCis(createEntry(builderTax), 200_000)).toBe(0);
  });

  it('suggests CIS in proportion to a part payment', () => {
    expect(calculateProportionalCis(createEntry(builderTax), 40_000)).toBe(10_000);
  });
});

describe('isReminderDue', () => {
  it.each([
    ['2027-05-31T12:00:00Z', true],
    ['2027-06-01T12:00:00Z', false],
  ])('after a reminder at %s returns %s', (sentAt, expected) => {
    expect(isReminderDue(createEntry({ reminders: [{ sentAt }] }))).toBe(expected);
  });
});

describe('reports', () => {
  it.each([
    [0, 'Not yet due'],
    [1, '1–30 days late'],
    [30, '1–30 days late'],
    [31, '31–60 days late'],
    [90, '61–90 days late'],
    [91, 'Over 90 days'],
  ])('puts a debt due %i days ago in "%s"', (dayCount, label) => {
    const bands = listAgeBands([createEntry({ dueDate: addDays(TODAY, -dayCount) })]);
    expect(bands.filter((band) => band.balancePence > 0)).toMatchObject([{ label, balancePence: 240_000 }]);
  });

  it('counts an invoice and its payment in their own months', () => {
    expect(listMonthTotals([createEntry({}, [{ amountPence: 50_000 }])], TODAY, 2)).toEqual([
      { month: '2027-05-01', invoicedPence: 240_000, receivedPence: 0 },
      { month: '2027-06-01', invoicedPence: 0, receivedPence: 50_000 },
    ]);
  });
});

describe('CSV', () => {
  const may = { from: '2027-05-01', to: '2027-05-31' };
  const listRows = (csv) => csv.trim().split('\r\n').slice(1);

  it('keeps a client named like a formula as text', () => {
    expect(listRows(buildInvoicesCsv([createEntry(builderTax)], [], may))).toEqual([
      `INV-1043,01/05/2027,31/05/2027,'=SUM(A1),"Mill Lane, Wakefield WF1 4DR",,Unpaid,2000.00,0.00,2000.00,400.00,400.00,0.00,0.00,2000.00`,
    ]);
  });

  it('includes payments on both ends of the range and none outside it', () => {
    const payments = ['2027-04-30', '2027-05-01', '2027-05-31', '2027-06-01'].map((date) => ({
      date,
      amountPence: 100,
    }));
    const rows = listRows(buildPaymentsCsv([createEntry({}, payments)], may));
    expect(rows.map((row) => row.split(',')[0])).toEqual(['01/05/2027', '31/05/2027']);
  });
});

describe('buildReminderMessage', () => {
  it('asks a builder for the balance after CIS', () => {
    expect(buildReminderMessage(createEntry(builderTax), parties, payee)).toContain('£1,600.00 (after £400.00 CIS)');
  });

  it('leaves out incomplete bank details', () => {
    expect(buildReminderMessage(createEntry(), parties, { ...payee, bankSortCode: null })).not.toContain('12345678');
  });
});

describe('listMissingParticulars', () => {
  it('names what a VAT invoice lacks', () => {
    expect(listMissingParticulars(parties).map(({ label }) => label)).toEqual([
      'your VAT number',
      'the client’s address',
    ]);
  });

  it('requires nothing of an unregistered company', () => {
    expect(listMissingParticulars({ ...parties, company: { vatRegistered: false } })).toEqual([]);
  });
});

describe('findHireDue', () => {
  const context = {
    company: { vatRegistered: true, defaultVatRate: 20, paymentDays: 30 },
    job: { hireStart: '2027-03-01', includedWeeks: 6, weeklyHireRate: 6000, offHireDate: '2027-04-28' },
    client: { isPrivate: false, ...builderTax },
    quotes: [],
    invoices: [],
    today: TODAY,
  };

  it('charges £120 for two weeks at £60', () => {
    expect(findHireDue(context)).toMatchObject({ weekCount: 2, netPence: 12_000 });
  });

  it('takes the reverse charge and CIS from the client', () => {
    expect(findHireDue(context).invoices).toMatchObject([builderTax]);
  });

  it('prefers the tax settings of the accepted quote', () => {
    const quoteTax = { reverseCharge: false, cisRate: 30 };
    expect(findHireDue({ ...context, quotes: [{ status: 'accepted', ...quoteTax }] }).invoices).toMatchObject([
      quoteTax,
    ]);
  });
});
