import { times } from 'lodash-es';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createEmail, createJob, createMember, createOwner } from '../../../../test/support/fixtures';
import { bankDetails, buildInvoiceBody, createInvoice, requestPayment } from '../../../../test/support/money';
import { readPdfText } from '../../../../test/support/pdf';
import { createQuote, signQuoteOnDevice } from '../../../../test/support/quotes';
import { setUpTestServer } from '../../../../test/support/testServer';
import { companyMailTask } from '../../mail/companyMail';

const server = await setUpTestServer();
const owner = await createOwner(server, bankDetails);
const hireWeeks = { hireWeeksFrom: '2027-04-12', hireWeeksTo: '2027-04-25' };
let job;

beforeEach(async () => {
  job = await createJob(owner);
});
afterEach(() => vi.restoreAllMocks());

const requestInvoice = (values) => owner.request('PUT', `/invoices/${randomUUID()}`, buildInvoiceBody(job, values));
const fetchPdfText = async (path, client = owner) => readPdfText(await client.send('GET', path));

describe('invoices', () => {
  it('gives simultaneous invoices consecutive numbers', async () => {
    await owner.updateRecord('companies', job.companyId, { firstInvoiceNumber: 1042 });
    await createInvoice(owner, job);
    const invoices = await Promise.all(times(2, () => createInvoice(owner, job)));
    expect(invoices.map(({ number }) => number).sort()).toEqual([1043, 1044]);
  });

  it('ignores a total and status sent by the device', async () => {
    expect(await createInvoice(owner, job, { totalPence: 1, status: 'paid' })).toMatchObject({
      totalPence: 120_000,
      status: 'unpaid',
    });
  });

  it('prints exact totals for 8.7 × £8.75', async () => {
    const { id } = await createInvoice(owner, job, { lines: [{ desc: 'Netting', qty: 8.7, unitPence: 875 }] });
    expect(await fetchPdfText(`/invoices/${id}/pdf`)).toContain('Subtotal £76.13 VAT at 20% £15.23 Total £91.36');
  });

  it('neither charges nor mentions VAT for an unregistered company', async () => {
    const trader = await createOwner(server, { vatRegistered: false });
    const invoice = await createInvoice(trader, await createJob(trader), {
      lines: [{ desc: 'Tower', qty: 1, unitPence: 40_000, vatRate: 5 }],
    });
    expect(invoice.totalPence).toBe(40_000);
    expect(await fetchPdfText(`/invoices/${invoice.id}/pdf`, trader)).not.toContain('VAT');
  });

  it('drops the reverse charge and CIS for a private client', async () => {
    expect(await createInvoice(owner, job, { reverseCharge: true, cisRate: 20 })).toMatchObject({
      reverseCharge: false,
      cisRate: null,
      totalPence: 120_000,
    });
  });

  it('keeps its printed details until they are refreshed', async () => {
    const { id } = await createInvoice(owner, job);
    await owner.updateRecord('clients', job.clientId, { name: 'Grace Adeyemi' });
    expect(await fetchPdfText(`/invoices/${id}/pdf`)).toContain('Grace Okafor');
    await owner.runAction('invoices', id, 'refresh-details');
    expect(await fetchPdfText(`/invoices/${id}/pdf`)).toContain('Grace Adeyemi');
  });

  it('keeps the version that an edit replaces', async () => {
    const { id } = await createInvoice(owner, job);
    await owner.updateRecord('invoices', id, { lines: [{ desc: 'Tower', qty: 1, unitPence: 40_000 }] });
    expect(await fetchPdfText(`/invoices/${id}/pdf?version=1`)).toContain('Total £1,200.00');
  });

  it('adds no version for a write that changes nothing', async () => {
    const invoice = await createInvoice(owner, job);
    expect((await owner.updateRecord('invoices', invoice.id, invoice)).earlierVersions).toEqual([]);
  });

  it('refuses an edit to less than is paid', async () => {
    const invoice = await createInvoice(owner, job);
    await requestPayment(owner, invoice, 50_000);
    const response = await owner.request('PUT', `/invoices/${invoice.id}`, {
      lines: [{ desc: 'Tower', qty: 1, unitPence: 40_000 }],
    });
    expect(response).toMatchObject({ status: 422, body: { message: expect.stringContaining('£500.00 already paid') } });
  });

  it('refuses to delete an invoice with payments', async () => {
    const invoice = await createInvoice(owner, job);
    await requestPayment(owner, invoice, 50_000);
    expect((await owner.request('DELETE', `/invoices/${invoice.id}`)).status).toBe(422);
  });

  it('keeps a deleted invoice as a cancelled copy under its number', async () => {
    const { id, number } = await createInvoice(owner, job);
    await owner.send('DELETE', `/invoices/${id}`);
    expect(await fetchPdfText(`/cancelled-invoices/${id}/pdf`)).toMatch(new RegExp(`INV-${number}.*Cancelled`));
  });

  it('hides every money collection from a lead', async () => {
    const lead = await createMember(server, owner, 'lead');
    for (const path of ['/invoices', '/payments', '/cancelled-invoices']) {
      expect((await lead.request('GET', path)).status).toBe(403);
    }
  });
});

describe('the link to a quote', () => {
  const createAcceptedQuote = async () => signQuoteOnDevice(owner, await createQuote(owner, { jobId: job.id }));

  it('frees the quote of a deleted invoice', async () => {
    const quote = await createAcceptedQuote();
    const invoice = await owner.runAction('quotes', quote.id, 'convert');
    await owner.send('DELETE', `/invoices/${invoice.id}`);
    expect((await owner.runAction('quotes', quote.id, 'convert')).number).toBe(invoice.number + 1);
  });

  it('refuses a second invoice that names the same quote', async () => {
    const quote = await createAcceptedQuote();
    const invoice = await createInvoice(owner, job, { quoteId: quote.id });
    expect(await requestInvoice({ quoteId: quote.id })).toMatchObject({ status: 422, body: { invoiceId: invoice.id } });
  });
});

describe('hire weeks', () => {
  it('accepts one of two simultaneous invoices for the same weeks', async () => {
    const responses = await Promise.all(times(2, () => requestInvoice(hireWeeks)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  it('frees the weeks of a deleted invoice', async () => {
    await owner.send('DELETE', `/invoices/${(await createInvoice(owner, job, hireWeeks)).id}`);
    expect((await requestInvoice(hireWeeks)).status).toBe(200);
  });

  it('refuses a period that ends before it starts', async () => {
    expect((await requestInvoice({ ...hireWeeks, hireWeeksTo: '2027-04-01' })).status).toBe(400);
  });

  it('ends the hire when a job is closed without an off-hire date', async () => {
    server.time = '2020-04-28T23:30:00Z';
    await owner.updateRecord('jobs', job.id, { hireStart: '2020-03-01', status: 'live' });
    expect((await owner.updateRecord('jobs', job.id, { status: 'closed' })).offHireDate).toBe('2020-04-29');
  });
});

describe('payments', () => {
  it('refuses an overpayment and names the balance', async () => {
    const invoice = await createInvoice(owner, job);
    await requestPayment(owner, invoice, 50_000);
    expect(await requestPayment(owner, invoice, 80_000)).toMatchObject({
      status: 422,
      body: { message: 'That is more than the balance of £700.00.' },
    });
  });

  it('keeps two of fifty simultaneous £500 payments on £1,200', async () => {
    const invoice = await createInvoice(owner, job);
    const responses = await Promise.all(times(50, () => requestPayment(owner, invoice, 50_000)));
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(2);
    expect(await owner.getRecord('invoices', invoice.id)).toMatchObject({ paidPence: 100_000, status: 'part' });
  });

  it('refuses a payment of nothing', async () => {
    expect((await requestPayment(owner, await createInvoice(owner, job), 0)).status).toBe(422);
  });

  it('settles a reverse-charge invoice with £1,600 cash and £400 CIS', async () => {
    const lines = [
      { desc: 'Labour', qty: 1, unitPence: 140_000 },
      { desc: 'Hire', qty: 1, unitPence: 60_000 },
    ];
    const builderJob = await createJob(owner, { client: { isPrivate: false } });
    const invoice = await createInvoice(owner, builderJob, { lines, reverseCharge: true, cisRate: 20 });
    expect(await fetchPdfText(`/invoices/${invoice.id}/pdf`)).toMatch(
      /Amount to pay £1,600\.00.*reverse charge.*VAT of £400\.00 at 20%/,
    );
    await requestPayment(owner, invoice, 160_000, { cisPence: 40_000 });
    expect((await owner.getRecord('invoices', invoice.id)).status).toBe('paid');
  });
});

describe('e-mail', () => {
  const requestReminder = (invoice, to, message = 'Please pay.', values = {}) =>
    owner.request('POST', `/invoices/${invoice.id}/remind`, { channel: 'email', to, message, ...values });

  it('marks an invoice as sent once it is delivered', async () => {
    const { id } = await createInvoice(owner, job);
    await owner.runAction('invoices', id, 'email', { to: createEmail() });
    await expect.poll(async () => (await owner.getRecord('invoices', id)).sentAt, { timeout: 20_000 }).not.toBeNull();
  });

  it('keeps markup in a reminder as text', async () => {
    const to = createEmail();
    await requestReminder(await createInvoice(owner, job), to, 'Hello <b>');
    expect((await server.inbox.waitForMail(to)).html).toContain('Hello &lt;b&gt;');
  });

  it('refuses a reminder for an invoice that has been paid meanwhile', async () => {
    const invoice = await createInvoice(owner, job);
    await requestPayment(owner, invoice, 120_000);
    expect((await requestReminder(invoice, createEmail())).status).toBe(422);
  });

  it('refuses a reminder whose balance has changed meanwhile', async () => {
    const invoice = await createInvoice(owner, job);
    await requestPayment(owner, invoice, 50_000);
    expect(
      await requestReminder(invoice, createEmail(), 'Please pay £1,200.', { cashDuePence: 120_000 }),
    ).toMatchObject({
      status: 422,
      body: { message: expect.stringContaining('changed from £1,200.00 to £700.00') },
    });
  });

  it('sends a reminder that names the current balance', async () => {
    const invoice = await createInvoice(owner, job);
    const to = createEmail();
    await requestPayment(owner, invoice, 50_000);
    await requestReminder(invoice, to, 'Please pay £700.', { cashDuePence: 70_000 });
    expect((await server.inbox.waitForMail(to)).text).toContain('£700');
  });

  it('retries an undeliverable reminder and then logs it as failed', async () => {
    const sendMail = vi.spyOn(server.api.services.mailer, 'send').mockRejectedValue(new Error('SMTP 451'));
    vi.spyOn(companyMailTask, 'retryLimit', 'get').mockReturnValue(1);
    const [{ messageId }] = (await requestReminder(await createInvoice(owner, job), createEmail())).body.reminders;
    await expect
      .poll(async () => (await owner.getRecord('messages', messageId)).status, { timeout: 30_000, interval: 250 })
      .toBe('failed');
    expect(sendMail).toHaveBeenCalledTimes(2);
  });
});
