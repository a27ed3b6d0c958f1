import { expect, it } from 'vitest';
import { createJob, createOwner } from '../../../test/support/fixtures';
import { createInvoice, requestPayment } from '../../../test/support/money';
import { createQuote } from '../../../test/support/quotes';
import { setUpTestServer } from '../../../test/support/testServer';

const server = await setUpTestServer();
const owner = await createOwner(server);

/** Returns the record as the feed sends it after revision `since`, or null if the feed removes it. */
async function readSyncedRecord({ id }, since = 1) {
  const { changes } = await owner.send('GET', `/sync?since=${since}`);
  return changes.find((change) => change.id === id).record;
}

function setJobStatus(jobId, status) {
  return owner.updateRecord('jobs', jobId, { status });
}

async function createDrawingOnClosedJob() {
  const job = await createJob(owner, { status: 'closed' });
  return owner.createRecord('drawings', { jobId: job.id, type: 'tower' });
}

async function createEmailedInvoice() {
  const invoice = await createInvoice(owner, await createJob(owner));
  await owner.runAction('invoices', invoice.id, 'email', { to: 'grace@example.com' });
  const readMessage = async () => (await owner.send('GET', `/messages?jobId=${invoice.jobId}`)).items[0];
  await expect.poll(readMessage, { timeout: 30_000 }).toMatchObject({ recordId: invoice.id, status: 'sent' });
  return { invoice, message: await readMessage() };
}

it('abridges a closed job’s quote, keeping its number and lines', async () => {
  const quote = await createQuote(owner, { termsText: 'Pay in 30 days.' });
  await setJobStatus(quote.jobId, 'closed');
  const { number, lines } = quote;
  expect(await readSyncedRecord(quote)).toMatchObject({ isAbridged: true, termsText: '', number, lines });
});

it('sends the whole quote again when its job reopens', async () => {
  const quote = await createQuote(owner, { termsText: 'Pay in 30 days.' });
  await setJobStatus(quote.jobId, 'closed');
  await setJobStatus(quote.jobId, 'enquiry');
  expect(await readSyncedRecord(quote)).toEqual(await owner.getRecord('quotes', quote.id));
});

it('removes a closed job’s hire terms from devices', async () => {
  const job = await createJob(owner);
  const terms = await owner.createRecord('hireTerms', { jobId: job.id });
  await setJobStatus(job.id, 'closed');
  expect(await readSyncedRecord(terms)).toBeNull();
});

it('keeps a record that was added after its job closed', async () => {
  const drawing = await createDrawingOnClosedJob();
  expect(await readSyncedRecord(drawing)).toMatchObject({ id: drawing.id });
});

it('removes a record that was added after its job closed once the job is next edited', async () => {
  const drawing = await createDrawingOnClosedJob();
  await owner.updateRecord('jobs', drawing.jobId, { description: 'Rear' });
  expect(await readSyncedRecord(drawing, drawing.syncRevision)).toBeNull();
});

it('removes the e-mails of a closed job’s paid invoice from devices', async () => {
  const { invoice, message } = await createEmailedInvoice();
  await requestPayment(owner, invoice, invoice.totalPence);
  await setJobStatus(invoice.jobId, 'closed');
  expect(await readSyncedRecord(message)).toBeNull();
});

it('keeps the e-mails of a closed job’s unpaid invoice', async () => {
  const { invoice, message } = await createEmailedInvoice();
  await setJobStatus(invoice.jobId, 'closed');
  expect(await readSyncedRecord(message)).toMatchObject({ id: message.id });
});
