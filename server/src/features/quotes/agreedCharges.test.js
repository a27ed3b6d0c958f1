import { findHireDue } from '@soleboard/core/money/newInvoice';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createJob, createOwner } from '../../../../test/support/fixtures';
import { createQuote, createSentQuote } from '../../../../test/support/quotes';
import { sendHireTerms } from '../../../../test/support/terms';
import { setUpTestServer } from '../../../../test/support/testServer';

const server = await setUpTestServer();
const owner = await createOwner(server);

async function createAcceptedQuote(values) {
  const quote = await createSentQuote(owner, values);
  await owner.send('POST', `${quote.acceptUrl}/accept`);
  return owner.getRecord('quotes', quote.id);
}

const getWeeklyHireRate = async ({ jobId }) => (await owner.getRecord('jobs', jobId)).weeklyHireRate;
const voidQuote = ({ id }) => owner.runAction('quotes', id, 'void', { reason: 'Wrong price' });

describe('a job’s weekly rate', () => {
  it.each([
    [5000, 500],
    [500, 5000],
  ])('is the higher of quotes accepted at %i and then %i pence', async (firstRate, secondRate) => {
    const quote = await createAcceptedQuote({ weeklyHireRate: firstRate });
    await createAcceptedQuote({ jobId: quote.jobId, weeklyHireRate: secondRate });
    expect(await getWeeklyHireRate(quote)).toBe(5000);
  });

  it('returns to the remaining quote’s when the higher is voided', async () => {
    const quote = await createAcceptedQuote({ weeklyHireRate: 500 });
    await voidQuote(await createAcceptedQuote({ jobId: quote.jobId, weeklyHireRate: 5000 }));
    expect(await getWeeklyHireRate(quote)).toBe(500);
  });

  it('does not pass a percentage of a void price to the next quote', async () => {
    const mistyped = await createAcceptedQuote({ lines: [{ desc: 'Scaffold', qty: 1, unitPence: 1_000_000 }] });
    await voidQuote(mistyped);
    expect((await createQuote(owner, { jobId: mistyped.jobId })).weeklyHireRate).toBe(5000);
  });

  it('is cleared when a void quote is replaced by one with no rate', async () => {
    const quote = await createAcceptedQuote({ includedWeeks: 4, weeklyHireRate: 6000 });
    await owner.updateRecord('jobs', quote.jobId, { hireStart: '2026-01-05' });
    await voidQuote(quote);
    await createAcceptedQuote({ jobId: quote.jobId, includedWeeks: 4, weeklyHireRate: 0 });
    expect(await getWeeklyHireRate(quote)).toBe(0);
  });

  it('survives a void once the office has edited it', async () => {
    const quote = await createAcceptedQuote();
    await owner.updateRecord('jobs', quote.jobId, { weeklyHireRate: 4000 });
    await voidQuote(quote);
    expect(await getWeeklyHireRate(quote)).toBe(4000);
  });
});

describe('a further quote', () => {
  const getJob = ({ jobId }) => owner.getRecord('jobs', jobId);
  const runningHire = { includedWeeks: 4, weeklyHireRate: 6000, hireStart: '2026-03-01' };

  it('does not reduce the included weeks of an accepted quote', async () => {
    const quote = await createAcceptedQuote({ includedWeeks: 6, weeklyHireRate: 6000 });
    await createAcceptedQuote({ jobId: quote.jobId, includedWeeks: 0 });
    expect((await getJob(quote)).includedWeeks).toBe(6);
  });

  it.each(['includedWeeks', 'weeklyHireRate'])('does not clear the typed %s of running hire', async (field) => {
    const job = await createJob(owner, runningHire);
    expect(await getJob(await createAcceptedQuote({ jobId: job.id, [field]: 0 }))).toMatchObject(runningHire);
  });

  it('gives its higher rate back when voided, though the job kept more included weeks', async () => {
    const quote = await createAcceptedQuote({ includedWeeks: 6, weeklyHireRate: 6000 });
    await voidQuote(await createAcceptedQuote({ jobId: quote.jobId, includedWeeks: 0, weeklyHireRate: 9000 }));
    expect(await getJob(quote)).toMatchObject({ includedWeeks: 6, weeklyHireRate: 6000 });
  });

  it('replaces the included weeks of a void quote', async () => {
    const voided = await createAcceptedQuote({ includedWeeks: 60, weeklyHireRate: 6000 });
    await owner.updateRecord('jobs', voided.jobId, { hireStart: '2026-03-01' });
    await voidQuote(voided);
    await createAcceptedQuote({ jobId: voided.jobId, includedWeeks: 6 });
    expect((await getJob(voided)).includedWeeks).toBe(6);
  });
});

describe('hire terms sent before a quote is accepted', () => {
  async function sendTermsThenAccept(quotedRate, jobValues) {
    const job = await createJob(owner, { includedWeeks: 6, weeklyHireRate: 4000, ...jobValues });
    const terms = await sendHireTerms(owner, job);
    await createAcceptedQuote({ jobId: job.id, weeklyHireRate: quotedRate });
    return terms;
  }
  const signByLink = ({ url }) => owner.request('POST', `${url}/accept`, new URLSearchParams({ name: 'Grace' }));

  it('cannot be signed at the old rate', async () => {
    expect((await signByLink(await sendTermsThenAccept(6000))).status).toBe(410);
  });

  it('cannot be sent again at the old rate', async () => {
    const { id } = await sendTermsThenAccept(6000);
    expect((await owner.request('POST', `/hire-terms/${id}/send`)).body.code).toBe('hireChanged');
  });

  it('are reported to the office for sending again', async () => {
    const { id } = await sendTermsThenAccept(6000, { siteAddress: '2 Chapel Row' });
    expect((await server.inbox.waitForMail(owner.user.email, /hire terms again for 2 Chapel Row/)).text).toContain(id);
  });

  it('can be signed if the quote has the same hire', async () => {
    expect((await signByLink(await sendTermsThenAccept(4000))).status).toBe(200);
  });
});

describe('VAT on extra hire', () => {
  it.each([
    [5, 6300],
    [0, 7200],
  ])('makes a £60 week after a quote at %i%% come to %i pence', async (vatRate, expectedPence) => {
    const quote = await createAcceptedQuote({ vatRate, includedWeeks: 6, weeklyHireRate: 6000 });
    const job = await owner.updateRecord('jobs', quote.jobId, { hireStart: '2026-03-01' });
    const company = await owner.getRecord('companies', job.companyId);
    const { invoices } = findHireDue({ company, job, quotes: [quote], invoices: [], today: '2026-04-19' });
    expect((await owner.createRecord('invoices', invoices[0])).totalPence).toBe(expectedPence);
  });

  it('is disclosed on a zero-rated quote', async () => {
    const { acceptUrl } = await createSentQuote(owner, { vatRate: 0, weeklyHireRate: 6000 });
    expect(await owner.send('GET', acceptUrl)).toContain('£60.00 a week before VAT');
  });

  it('follows the accepted quote in a private client’s hire terms', async () => {
    const { jobId } = await createAcceptedQuote({ vatRate: 5, weeklyHireRate: 6000 });
    const { url } = await sendHireTerms(owner, { id: jobId });
    expect(await owner.send('GET', url)).toContain('£63.00 a week with VAT');
  });

  it('is not added in a business client’s hire terms', async () => {
    const job = await createJob(owner, { weeklyHireRate: 6000, client: { isPrivate: false, reverseCharge: true } });
    const { url } = await sendHireTerms(owner, job);
    expect(await owner.send('GET', url)).toContain('£60.00 a week before VAT');
  });
});

describe('a quote’s tax', () => {
  it('has no reverse charge or CIS for a private client', async () => {
    expect(await createQuote(owner, { reverseCharge: true, cisRate: 20 })).toMatchObject({
      reverseCharge: false,
      cisRate: null,
      totalPence: 120_000,
    });
  });

  it('cannot make the total negative', async () => {
    const lines = [
      { desc: 'Erect', qty: 1, unitPence: 1000, vatRate: 0 },
      { desc: 'Discount', qty: 1, unitPence: -1000, vatRate: 20 },
    ];
    const { id: jobId } = await createJob(owner);
    expect((await owner.request('PUT', `/quotes/${randomUUID()}`, { jobId, lines })).body.code).toBe('negativeTotal');
  });

  it('stops a declined quote from being sent again with VAT after deregistering', async () => {
    const trader = await createOwner(server);
    const quote = await createSentQuote(trader);
    await trader.send('POST', `${quote.acceptUrl}/decline`);
    await trader.updateRecord('companies', quote.companyId, { vatRegistered: false });
    expect((await trader.request('POST', `/quotes/${quote.id}/send`)).body.code).toBe('taxOutdated');
  });
});
