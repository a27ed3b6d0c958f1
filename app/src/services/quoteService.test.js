/** The quote services on a device without signal, against the real server. */
import { useQueueStore } from '@/stores/queueStore';
import { useRecordStore } from '@/stores/recordStore';
import { useSessionStore } from '@/stores/sessionStore';
import { noop } from 'lodash-es';
import { describe, expect, it, onTestFinished } from 'vitest';
import { drawSignature } from '../../../dev/sample/pictures';
import { listItemStates, pollValue } from '../../../test/faults/support/polling';
import { createEmail, createOwner } from '../../../test/support/fixtures';
import { createQuote, createSentQuote, signQuoteOnDevice } from '../../../test/support/quotes';
import { SyncedDevice } from '../../../test/support/SyncedDevice';
import { setUpTestServer } from '../../../test/support/testServer';
import { convertQuoteToInvoice } from './quoteConversionService';
import { acceptQuote, emailQuoteLink, saveQuote, shareQuoteLink } from './quoteService';
import { findRecord } from './recordService';
import { setActiveEngine } from './sync/activeEngine';

const server = await setUpTestServer({ renderPdf: async () => Buffer.from('%PDF-1.7') });
const owner = await createOwner(server);

const dearerLines = [{ desc: 'Front and gable', qty: 1, unitPence: 150_000 }];

const getStoredQuote = ({ id }) => owner.getRecord('quotes', id);
const getShownQuote = ({ id }) => findRecord('quotes', id);
const declineOnline = ({ acceptUrl }) => owner.send('POST', `${acceptUrl}/decline`);
const emailLink = (quote) =>
  emailQuoteLink(getShownQuote(quote), getContext(quote), { to: createEmail(), message: '' });
const shareLink = (quote) => shareQuoteLink(getShownQuote(quote), getContext(quote), 'whatsApp');

function getContext({ jobId }) {
  const job = findRecord('jobs', jobId);
  return { job, client: findRecord('clients', job.clientId) };
}

/** Returns a device without signal, whose engine and records the services use. */
async function startOfflineDevice() {
  const device = await SyncedDevice.start(owner, { reportError: noop });
  device.loseSignal();
  setActiveEngine(device.engine);
  useSessionStore.setState({ user: owner.user });
  useQueueStore.setState({ connection: 'offline' });
  useRecordStore.setState(device.recordStore.getState());
  device.recordStore.subscribe((tables) => useRecordStore.setState(tables));
  device.queueStore.subscribe(({ items }) => useQueueStore.setState({ items }));
  onTestFinished(() => {
    setActiveEngine(null);
    for (const store of [useSessionStore, useQueueStore]) store.setState(store.getInitialState());
  });
  return device;
}

async function signInPerson(device, quote, orderNumber = '') {
  const signatureKey = await device.importBytes(await drawSignature(), 'image/png');
  await acceptQuote(getShownQuote(quote), { method: 'device', signerName: 'Grace Okafor', signatureKey, orderNumber });
}

/** Restores the signal and returns the error of the only item that the server refuses. */
async function syncToRefusal(device) {
  device.restoreSignal();
  await pollValue(() => listItemStates(device)).toEqual(['refused']);
  return device.engine.queue.items[0].error;
}

describe('signing offline', () => {
  it('gives the job the quote’s hire at once', async () => {
    const quote = await createQuote(owner, { includedWeeks: 4, weeklyHireRate: 6000 });
    await signInPerson(await startOfflineDevice(), quote);
    expect(findRecord('jobs', quote.jobId)).toMatchObject({ includedWeeks: 4, weeklyHireRate: 6000 });
  });

  it('puts a late signature’s order number on the invoice', async () => {
    const quote = await createQuote(owner, { client: { isPrivate: false } });
    const device = await startOfflineDevice();
    await signInPerson(device, quote, 'PO-778');
    await signQuoteOnDevice(owner, quote);
    await device.syncAll();
    expect((await owner.runAction('quotes', quote.id, 'convert')).orderNumber).toBe('PO-778');
  });
});

describe('converting offline', () => {
  it('is refused, with both totals, if the quote was meanwhile accepted at another', async () => {
    const quote = await createQuote(owner);
    const device = await startOfflineDevice();
    await saveQuote(quote.id, { ...quote, lines: dearerLines });
    await signInPerson(device, quote);
    await convertQuoteToInvoice(getShownQuote(quote));
    await signQuoteOnDevice(owner, quote);
    device.restoreSignal();
    await pollValue(() => device.engine.queue.items.at(-1).error?.message).toContain('£1,200.00, not the £1,800.00');
    expect((await getStoredQuote(quote)).invoiceId).toBeNull();
  });

  it('puts a queued payment on the invoice that the office raised first', async () => {
    const quote = await signQuoteOnDevice(owner, await createQuote(owner));
    const device = await startOfflineDevice();
    const invoiceId = await convertQuoteToInvoice(quote);
    await device.createRecord('payments', { invoiceId, amountPence: 120_000, date: '2026-03-01' });
    const invoice = await owner.runAction('quotes', quote.id, 'convert');
    await syncToRefusal(device);
    expect((await owner.getRecord('invoices', invoice.id)).status).toBe('paid');
  });
});

describe('a queued e-mail', () => {
  it.each([
    ['total', { lines: dearerLines }],
    ['hire', { includedWeeks: 1 }],
  ])('is refused if the %s has changed', async (_name, edit) => {
    const quote = await createQuote(owner, { weeklyHireRate: 6000 });
    const device = await startOfflineDevice();
    await emailLink(quote);
    await owner.updateRecord('quotes', quote.id, edit);
    expect((await syncToRefusal(device)).code).toBe('priceChanged');
  });

  it('is sent after the sender’s own queued edit', async () => {
    const quote = await createSentQuote(owner);
    const device = await startOfflineDevice();
    await saveQuote(quote.id, { ...quote, lines: dearerLines });
    await emailLink(quote);
    await device.syncAll();
    expect(await getStoredQuote(quote)).toMatchObject({ status: 'sent', totalPence: 180_000 });
  });

  it('is refused if the client has since declined', async () => {
    const quote = await createSentQuote(owner);
    const device = await startOfflineDevice();
    await emailLink(quote);
    await declineOnline(quote);
    expect((await syncToRefusal(device)).code).toBe('declined');
  });

  it('reopens a quote that the sender saw declined', async () => {
    const quote = await createSentQuote(owner);
    await declineOnline(quote);
    const device = await startOfflineDevice();
    await emailLink(quote);
    await device.syncAll();
    expect((await getStoredQuote(quote)).status).toBe('sent');
  });
});

describe('a link shared offline', () => {
  it('leaves a quote declined meanwhile as declined', async () => {
    const quote = await createSentQuote(owner);
    const device = await startOfflineDevice();
    await shareLink(quote);
    await declineOnline(quote);
    await device.syncAll();
    expect((await getStoredQuote(quote)).status).toBe('declined');
  });

  it('is reported if the office has replaced it', async () => {
    const quote = await createSentQuote(owner);
    const device = await startOfflineDevice();
    await shareLink(quote);
    await owner.updateRecord('quotes', quote.id, { lines: dearerLines });
    expect((await syncToRefusal(device)).code).toBe('revised');
  });

  it('is withheld once the site has changed', async () => {
    const quote = await createSentQuote(owner);
    await owner.updateRecord('jobs', quote.jobId, { siteAddress: '2 Chapel Row' });
    await startOfflineDevice();
    expect(await shareLink(quote)).toBeNull();
  });
});
