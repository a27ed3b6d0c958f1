import { buildMoneyLists } from '@/screens/money/items/moneyLists';
import { buildInvoicesCsv, buildPaymentsCsv } from '@soleboard/core/money/bookkeeping';
import { buildLedger, calculateDebt, listAgeBands } from '@soleboard/core/money/ledger';
import { parsePounds } from '@soleboard/core/rules/money';
import fc from 'fast-check';
import { range, sum, sumBy } from 'lodash-es';
import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { createJob, createOwner } from './support/fixtures';
import { buildInvoiceBody, createInvoice, requestPayment } from './support/money';
import { readPdfText } from './support/pdf';
import { setUpTestServer } from './support/testServer';

const TODAY = '2027-06-07';
const ALL_DATES = { from: '2000-01-01', to: '2199-12-31' };
const server = await setUpTestServer();

const lineArbitrary = fc.record({
  desc: fc.constant('Scaffold'),
  qty: fc.integer({ min: 1, max: 99_999 }).map((thousandths) => thousandths / 1000),
  unitPence: fc.integer({ min: 100, max: 99_999 }),
  vatRate: fc.constantFrom(null, 0, 5),
  isMaterials: fc.boolean(),
});
const pricingArbitrary = fc.record({
  lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 4 }),
  reverseCharge: fc.boolean(),
  cisRate: fc.constantFrom(null, 0, 20, 30),
  dueDate: fc.constantFrom('2027-01-01', '2027-05-20', '2027-07-01'),
});
const operationArbitrary = fc.record({
  name: fc.constantFrom(
    'addInvoice',
    'editInvoice',
    'deleteInvoice',
    'addPayment',
    'addPayment',
    'editPayment',
    'deletePayment',
  ),
  targetIndex: fc.nat(),
  pricing: pricingArbitrary,
  balancePercent: fc.constantFrom(17, 60, 100, 101),
});

/** Returns the response, or undefined if the operation has no record to act on. */
async function runOperation(owner, job, { name, targetIndex, pricing, balancePercent }) {
  if (name === 'addInvoice') return owner.request('PUT', `/invoices/${randomUUID()}`, buildInvoiceBody(job, pricing));
  const collection = name === 'editPayment' || name === 'deletePayment' ? 'payments' : 'invoices';
  const records = await owner.listRecords(collection);
  const target = records[targetIndex % records.length];
  if (!target) return undefined;
  const path = `/${collection}/${target.id}`;
  if (name === 'editInvoice') return owner.request('PUT', path, pricing);
  if (name === 'editPayment') {
    return owner.request('PUT', path, { amountPence: Math.ceil((target.amountPence * balancePercent) / 100) });
  }
  if (name !== 'addPayment') return owner.request('DELETE', path);
  const paidPence = Math.ceil(((target.totalPence - target.paidPence) * balancePercent) / 100);
  const cisPence = target.cisRate ? Math.floor(paidPence / 7) : 0;
  return requestPayment(owner, target, paidPence - cisPence, { cisPence });
}

/** A PDF has a balance row only once there is a payment; until then its total is the balance. */
async function readPdfBalance(owner, invoice) {
  const text = await readPdfText(await owner.send('GET', `/invoices/${invoice.id}/pdf`));
  return parsePounds((/Balance (\S+)/.exec(text) ?? /Total (£\S+)/.exec(text))[1]);
}

const parseCsv = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
const sumColumn = (rows, column) => sumBy(rows, (row) => parsePounds(row[column]) ?? 0);

async function assertTotalsAgree(owner) {
  const [invoices, payments, cancelled] = await Promise.all(
    ['invoices', 'payments', 'cancelledInvoices'].map((name) => owner.listRecords(name)),
  );
  const ledger = buildLedger(invoices, payments, TODAY);
  const invoiceRows = parseCsv(buildInvoicesCsv(ledger, cancelled, ALL_DATES));
  const paymentRows = parseCsv(buildPaymentsCsv(ledger, ALL_DATES));
  const totals = {
    home: calculateDebt(ledger).balancePence,
    unpaidList: sumBy(buildMoneyLists(ledger, [], [], cancelled, new Map(), new Map()).unpaid, 'amountPence'),
    ageBands: sumBy(listAgeBands(ledger), 'balancePence'),
    pdfs: sum(await Promise.all(invoices.map((invoice) => readPdfBalance(owner, invoice)))),
    invoicesCsv: sumColumn(invoiceRows, 'Balance'),
    paymentsCsv:
      sumColumn(invoiceRows, 'Total') - sumColumn(paymentRows, 'Received') - sumColumn(paymentRows, 'CIS withheld'),
  };
  const expected = sumBy(invoices, 'totalPence') - sumBy(invoices, 'paidPence');
  for (const [source, pence] of Object.entries(totals)) expect(pence, source).toBe(expected);
  expect(ledger.map(({ status }) => status)).toEqual(invoices.map(({ status }) => status));
  expect(invoiceRows.map((row) => row.Invoice)).toEqual(
    range(invoices.length + cancelled.length).map((index) => `INV-${index + 1}`),
  );
}

test('Home, the Money lists, the PDFs and the CSV files agree to the penny after random writes', async () => {
  const outcomes = new Set();
  const property = fc.asyncProperty(
    pricingArbitrary,
    fc.array(operationArbitrary, { minLength: 20, maxLength: 30 }),
    async (pricing, operations) => {
      const owner = await createOwner(server);
      const job = await createJob(owner, { client: { isPrivate: false } });
      await createInvoice(owner, job, pricing);
      for (const operation of operations) {
        const response = await runOperation(owner, job, operation);
        if (!response) continue;
        expect([200, 422]).toContain(response.status);
        outcomes.add(`${operation.name} ${response.status}`);
      }
      await assertTotalsAgree(owner);
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 4, unbiased: true, endOnFailure: true });
  // Guards against a seed that never reaches the interesting paths.
  expect([...outcomes]).toEqual(
    expect.arrayContaining([
      'addPayment 422',
      'editInvoice 200',
      'editPayment 200',
      'deletePayment 200',
      'deleteInvoice 200',
    ]),
  );
});
