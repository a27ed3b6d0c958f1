import { getQuoteContent } from '@soleboard/core/quotes/offer';
import { formatPence } from '@soleboard/core/rules/money';
import { listTotalRows } from '@soleboard/core/rules/totalRows';
import { hashContent } from '@soleboard/core/signing/contentHash';
import renderPdf from '@soleboard/server/pdf/worker';
import fc from 'fast-check';
import { countBy, times } from 'lodash-es';
import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { ApiClient } from '../../../../dev/ApiClient';
import { extractLink } from '../../../../dev/inbox/MailInbox';
import { createEmail, createJob, createMember, createOwner } from '../../../../test/support/fixtures';
import { readPdfPages, readPdfText } from '../../../../test/support/pdf';
import { createQuote, createSentQuote, signQuoteOnDevice } from '../../../../test/support/quotes';
import { setUpTestServer, startTestServer } from '../../../../test/support/testServer';

const renderSpy = vi.fn(renderPdf);
const server = await setUpTestServer({ renderPdf: renderSpy, logLevel: 'silent' });
const owner = await createOwner(server, { termsText: 'Do not alter the scaffold.' });
const visitor = new ApiClient(server.url);

const cheaperLines = [{ desc: 'Rear scaffold', qty: 1, unitPence: 40_000 }];
const tower = { id: randomUUID(), name: 'Tower', type: 'tower', system: 'tube', params: {} };

const getQuote = ({ id }) => owner.getRecord('quotes', id);
const getPdf = ({ id }, query = '') => owner.send('GET', `/quotes/${id}/pdf${query}`);
const openLink = (quote, headers) => visitor.request('GET', quote.acceptUrl, undefined, headers);
const postForm = (quote, action, form, headers) =>
  visitor.request('POST', `${quote.acceptUrl}/${action}`, form && new URLSearchParams(form), headers);
const readPageText = (html) => html.replace(/<style>.*<\/style>/s, '').replace(/(<[^>]+>\s*)+/g, ' ');
const listEventKinds = (quote) => quote.history.map((event) => event.kind);

async function createAcceptedQuote(values, form) {
  const quote = await createSentQuote(owner, values);
  await postForm(quote, 'accept', form);
  return getQuote(quote);
}

describe('saving', () => {
  it('fills a new quote from the settings', async () => {
    server.time = '2027-03-01T10:00:00Z';
    expect(await createQuote(owner)).toMatchObject({
      status: 'draft',
      totalPence: 120_000,
      termsText: 'Do not alter the scaffold.',
      includedWeeks: 6,
      weeklyHireRate: 5000,
      validUntil: '2027-03-31',
    });
  });

  it('gives each kind of client its own terms', async () => {
    const company = await createOwner(server, { termsText: 'For homes', businessTermsText: 'For trade' });
    const quotes = [await createQuote(company), await createQuote(company, { client: { isPrivate: false } })];
    expect(quotes.map((quote) => quote.termsText)).toEqual(['For homes', 'For trade']);
  });

  it('keeps a weekly rate given as a sum', async () => {
    expect(await createQuote(owner, { weeklyHireRate: 6000 })).toMatchObject({
      weeklyHireRate: 6000,
      extraHirePercent: null,
    });
  });

  it('ignores a status, number or total in a PUT', async () => {
    const quote = await createQuote(owner);
    const forged = { status: 'accepted', number: 9999, totalPence: 1, acceptToken: 'x', summary: 'Changed' };
    expect(await owner.updateRecord('quotes', quote.id, forged)).toMatchObject({
      status: 'draft',
      number: quote.number,
      totalPence: 120_000,
      acceptToken: null,
    });
  });

  it('refuses discounts that exceed the price', async () => {
    const { id } = await createQuote(owner);
    const response = await owner.request('PUT', `/quotes/${id}`, {
      lines: [{ desc: 'Discount', qty: 1, unitPence: -1 }],
    });
    expect(response).toMatchObject({ status: 422, body: { code: 'negativeTotal' } });
  });

  it('refuses a drawing that cannot be built', async () => {
    const { id } = await createQuote(owner);
    const response = await owner.request('PUT', `/quotes/${id}`, { drawings: [{ ...tower, params: { lifts: -1 } }] });
    expect(response).toMatchObject({ status: 422, body: { code: 'invalidDrawing' } });
  });

  it('refuses a PDF as a street picture', async () => {
    const { id } = await createQuote(owner);
    const photoKeys = [await owner.uploadMedia(Buffer.from('%PDF-1.7'))];
    expect(await owner.request('PUT', `/quotes/${id}`, { photoKeys })).toMatchObject({
      status: 400,
      body: { fields: { photoKeys: 'This has to be a picture.' } },
    });
  });

  it('charges and shows no VAT for an unregistered company', async () => {
    const soleTrader = await createOwner(server, { vatRegistered: false });
    const quote = await createSentQuote(soleTrader, { vatRate: 20 });
    expect(quote).toMatchObject({ vatRate: 0, totalPence: 100_000 });
    expect(readPageText((await openLink(quote)).body)).not.toContain('VAT');
  });

  it('adds VAT to drafts, but not to sent quotes, when the company registers', async () => {
    const soleTrader = await createOwner(server, { vatRegistered: false });
    const quotes = [await createQuote(soleTrader), await createSentQuote(soleTrader)];
    await soleTrader.updateRecord('companies', soleTrader.user.companyId, { vatRegistered: true });
    const updated = await Promise.all(quotes.map(({ id }) => soleTrader.getRecord('quotes', id)));
    expect(updated.map((quote) => quote.totalPence)).toEqual([120_000, 100_000]);
  });
});

describe('prices', () => {
  it('gives each use to one rate only', async () => {
    const first = await owner.createRecord('prices', { name: 'Old', unitPence: 100, uses: ['tower', 'birdcage'] });
    await owner.createRecord('prices', { name: 'New', unitPence: 200, uses: ['tower'] });
    expect((await owner.getRecord('prices', first.id)).uses).toEqual(['birdcage']);
  });

  it('refuses a unit that a drawing cannot supply', async () => {
    const rate = { name: 'Day work', unit: 'hour', unitPence: 100, uses: ['tower'] };
    expect(await owner.request('PUT', `/prices/${randomUUID()}`, rate)).toMatchObject({ status: 422 });
  });

  it('hides quotes and prices from a lead', async () => {
    const lead = await createMember(server, owner, 'lead');
    const responses = await Promise.all(['/quotes', '/prices'].map((path) => lead.request('GET', path)));
    expect(responses.map((response) => response.status)).toEqual([403, 403]);
  });
});

describe('the link', () => {
  it('is e-mailed, and moves the job to quoted', async () => {
    const [quote, to] = [await createQuote(owner), createEmail()];
    const { url } = await owner.runAction('quotes', quote.id, 'send', { to });
    expect(extractLink(await server.inbox.waitForMail(to))).toBe(url);
    expect((await owner.getRecord('jobs', quote.jobId)).status).toBe('quoted');
  });

  it('stays the same when the quote is sent again', async () => {
    const quote = await createSentQuote(owner);
    expect(await owner.runAction('quotes', quote.id, 'send')).toEqual({ url: quote.acceptUrl });
  });

  it('is not spent by a mail scanner that follows every address', async () => {
    const quote = await createSentQuote(owner);
    for (const suffix of ['', '/accept', '/decline']) await visitor.request('GET', quote.acceptUrl + suffix);
    expect((await getQuote(quote)).status).toBe('sent');
    expect((await postForm(quote, 'accept')).status).toBe(200);
  });

  it('records the first opening only', async () => {
    const quote = await createSentQuote(owner);
    await Promise.all([openLink(quote), openLink(quote)]);
    expect(listEventKinds(await getQuote(quote))).toEqual(['shared', 'opened']);
  });

  it('does not count a WhatsApp preview as an opening', async () => {
    const quote = await createSentQuote(owner);
    await openLink(quote, { 'user-agent': 'WhatsApp/2.24.1 A' });
    expect((await getQuote(quote)).openedAt).toBeNull();
  });

  it('gives a private client the weekly charge with VAT, the notice and an unticked early start', async () => {
    const { body } = await openLink(await createSentQuote(owner, { weeklyHireRate: 6000 }));
    expect(body).toContain('6 weeks’ hire included, then £72.00 a week with VAT');
    expect(body).toContain('You have the right to cancel this contract within 14 days');
    expect(body).toContain('<input type="checkbox" name="earlyStart"/>');
  });

  it('gives a business client no right to cancel', async () => {
    const { body } = await openLink(await createSentQuote(owner, { client: { isPrivate: false } }));
    expect(body).not.toMatch(/right to cancel|earlyStart/);
  });

  it('shows markup in a name as text', async () => {
    const { body } = await openLink(await createSentQuote(owner, { client: { name: '"><b>Bold' } }));
    expect(body).toContain('value="&quot;&gt;&lt;b&gt;Bold"');
  });

  it('keeps the names and terms that were sent when the settings change', async () => {
    const company = await createOwner(server, { name: 'First Name', termsText: 'First terms' });
    const quote = await createSentQuote(company);
    await company.updateRecord('companies', company.user.companyId, { name: 'Second Name', termsText: 'Second terms' });
    const { body } = await openLink(quote);
    expect(body).toMatch(/First Name.*First terms/s);
    expect(body).not.toContain('Second');
  });

  it('shows the drawing as it was priced', async () => {
    const job = await createJob(owner);
    const drawing = await owner.createRecord('drawings', { jobId: job.id, type: 'tower' });
    const quote = await createSentQuote(owner, { jobId: job.id, drawings: [drawing] });
    const getScene = () => visitor.send('GET', `${quote.acceptUrl}/drawings/0/scene.json`);
    const expected = await getScene();
    await owner.updateRecord('drawings', drawing.id, { params: { lifts: 3 } });
    expect(await getScene()).toEqual(expected);
  });

  it.each([
    ['has been accepted', (quote) => postForm(quote, 'accept')],
    ['was declined', (quote) => postForm(quote, 'decline')],
    ['has been replaced', (quote) => owner.updateRecord('quotes', quote.id, { lines: cheaperLines })],
    ['has been withdrawn', (quote) => owner.send('DELETE', `/quotes/${quote.id}`)],
    ['has expired', () => (server.time = '2027-03-31T23:00:00Z')],
  ])('answers 410 with contact details and no price once the quote %s', async (outcome, closeLink) => {
    server.time = '2027-03-31T22:59:00Z';
    const quote = await createSentQuote(owner, { validUntil: '2027-03-31', drawings: [tower] });
    await closeLink(quote);
    for (const { status, body } of [await openLink(quote), await postForm(quote, 'accept')]) {
      expect(status).toBe(410);
      expect(body).toMatch(new RegExp(`This quote ${outcome}.*0113 496 0000`, 's'));
      expect(body).not.toContain('£');
    }
    for (const suffix of ['/pdf', '/drawings/0/scene.json', '/drawings/0/picture.svg']) {
      expect((await visitor.request('GET', quote.acceptUrl + suffix)).status).toBe(410);
    }
  });

  it('is replaced by a new one when a revision is sent', async () => {
    const quote = await createSentQuote(owner);
    expect(await owner.updateRecord('quotes', quote.id, { lines: cheaperLines })).toMatchObject({
      status: 'draft',
      revision: 2,
    });
    const { url } = await owner.runAction('quotes', quote.id, 'send');
    expect(await visitor.send('GET', url)).toContain('£480.00');
    expect((await openLink(quote)).status).toBe(410);
  });

  it('survives a PUT that changes nothing', async () => {
    const quote = await createSentQuote(owner, { drawings: [tower] });
    expect(await owner.updateRecord('quotes', quote.id, quote)).toMatchObject({ status: 'sent', revision: 1 });
  });

  it('passes the reason for declining to the office', async () => {
    const quote = await createSentQuote(owner);
    await postForm(quote, 'decline', { reason: 'The price is too high', comment: 'Sorry' });
    const mail = await server.inbox.waitForMail(owner.user.email, new RegExp(`^Declined: quote Q-${quote.number} `));
    expect(mail.text).toContain('The price is too high. Sorry');
  });
});

describe('sending again after the client changes', () => {
  async function resendToLandlord() {
    const { id, jobId } = await createQuote(owner, { client: { name: 'Tina Tenant' } });
    const { url } = await owner.runAction('quotes', id, 'send', { to: createEmail() });
    const landlord = await owner.createRecord('clients', { name: 'Larry Landlord' });
    await owner.updateRecord('jobs', jobId, { clientId: landlord.id });
    await owner.runAction('quotes', id, 'send');
    return { id, firstUrl: url };
  }

  it('makes a revision for the new client', async () => {
    expect(await getQuote(await resendToLandlord())).toMatchObject({
      revision: 2,
      sentTo: null,
      parties: { client: { name: 'Larry Landlord' } },
    });
  });

  it('closes the old client’s link', async () => {
    expect((await visitor.request('GET', (await resendToLandlord()).firstUrl)).status).toBe(410);
  });

  it('gives the right to cancel to a client corrected to private', async () => {
    const quote = await createSentQuote(owner, { client: { isPrivate: false } });
    const { clientId } = await owner.getRecord('jobs', quote.jobId);
    await owner.updateRecord('clients', clientId, { isPrivate: true });
    const { url } = await owner.runAction('quotes', quote.id, 'send');
    expect(await visitor.send('GET', url)).toContain('You have the right to cancel');
  });
});

describe('a decline recorded by the office', () => {
  const requestDecline = (quote, body = {}) => owner.request('POST', `/quotes/${quote.id}/decline`, body);

  it('keeps the reason and who recorded it', async () => {
    const { body } = await requestDecline(await createSentQuote(owner), { reason: 'No reply' });
    expect(body.status).toBe('declined');
    expect(body.history.at(-1)).toMatchObject({ kind: 'declined', detail: 'No reply · Recorded by Sam Hartley' });
  });

  it('ends the link without showing the client the note', async () => {
    const quote = await createSentQuote(owner);
    await requestDecline(quote, { comment: 'Haggled twice' });
    const { status, body } = await openLink(quote);
    expect(status).toBe(410);
    expect(body).not.toContain('Haggled');
  });

  it('is refused once the client has accepted', async () => {
    expect((await requestDecline(await createAcceptedQuote())).status).toBe(423);
  });

  it('is refused if the quote has since been revised', async () => {
    const quote = await createSentQuote(owner);
    await owner.updateRecord('quotes', quote.id, { lines: cheaperLines });
    expect((await requestDecline(quote, { revision: quote.revision })).body.code).toBe('revised');
  });
});

describe('accepting online', () => {
  it('ends the signed PDF with the name, method, time, IP address and hash of the content', async () => {
    server.time = '2027-03-01T19:12:05Z';
    const quote = await createAcceptedQuote({}, { name: 'Łukasz Ștefan Ґŵâțż' });
    const expectedHash = hashContent(getQuoteContent(quote, quote.parties));
    expect((await readPdfPages(await getPdf(quote))).at(-1)).toMatch(
      new RegExp(`Łukasz Ștefan Ґŵâțż.*Online.*1 Mar 2027, 19:12:05.*127\\.0\\.0\\.1.*${expectedHash}`, 's'),
    );
  });

  it('records the 14 days and an early-start request', async () => {
    server.time = '2027-03-01T19:12:00Z';
    expect(await createAcceptedQuote({}, { earlyStart: 'on' })).toMatchObject({
      cancelUntil: '2027-03-15',
      acceptance: { earlyStart: true },
    });
  });

  it('stores a drawn signature', async () => {
    const { acceptance } = await createAcceptedQuote({}, { strokes: '10,150 90,20 160,140;200,80 400,90' });
    expect(await owner.request('GET', `/media/${acceptance.signatureKey}`)).toMatchObject({ status: 200 });
  });

  it('refuses a dot and keeps what was typed', async () => {
    const quote = await createSentQuote(owner);
    const { status, body } = await postForm(quote, 'accept', { name: 'G. Okafor', strokes: '10,10 11,11' });
    expect(status).toBe(400);
    expect(body).toMatch(/A dot is not enough.*value="G. Okafor"/s);
  });

  it('gives the download, both e-mails and the office the same bytes', async () => {
    const email = createEmail();
    const quote = await createSentQuote(owner, { client: { email: null } });
    const { body } = await postForm(quote, 'accept', { email });
    const download = await visitor.send('GET', /href="([^"]+signed-copies[^"]+)"/.exec(body)[1].replace('&amp;', '&'));
    const clientMail = await server.inbox.waitForMail(email);
    const officeMail = await server.inbox.waitForMail(
      owner.user.email,
      new RegExp(`^Accepted: quote Q-${quote.number} `),
    );
    const copies = [clientMail.attachments[0].content, officeMail.attachments[0].content, await getPdf(quote)];
    expect(copies.map((copy) => copy.equals(download))).toEqual([true, true, true]);
  });

  it('keeps the signed bytes through renaming, invoicing and voiding', async () => {
    const quote = await createAcceptedQuote();
    const expected = await getPdf(quote);
    await owner.updateRecord('jobs', quote.jobId, { siteAddress: 'Elsewhere' });
    await owner.runAction('quotes', quote.id, 'convert');
    const { signedPdfKey } = await owner.runAction('quotes', quote.id, 'void', { reason: 'Cancelled' });
    const { url } = await owner.send('GET', `/media/${signedPdfKey}`);
    expect((await visitor.send('GET', url)).equals(expected)).toBe(true);
  });

  it('retries a failed PDF without a second acceptance', async () => {
    const quote = await createSentQuote(owner);
    let failureCount = 0;
    renderSpy.mockImplementation((job) => {
      if (job.request.filename !== `Quote-${quote.number}-signed.pdf` || failureCount > 0) return renderPdf(job);
      failureCount += 1;
      return Promise.reject(new Error('Renderer failed'));
    });
    await postForm(quote, 'accept');
    await expect.poll(async () => (await getQuote(quote)).signedPdfKey, { timeout: 30_000 }).toMatch(/^media_/);
    expect(failureCount).toBe(1);
  });

  it('gives the job the hire weeks and rate', async () => {
    const { jobId } = await createAcceptedQuote({ includedWeeks: 8, weeklyHireRate: 6000 });
    expect(await owner.getRecord('jobs', jobId)).toMatchObject({ includedWeeks: 8, weeklyHireRate: 6000 });
  });

  it.each(['PUT', 'DELETE'])('answers 423 to %s afterwards', async (method) => {
    const { id } = await createAcceptedQuote();
    expect((await owner.request(method, `/quotes/${id}`, { lines: cheaperLines })).status).toBe(423);
  });

  it('ignores X-Forwarded-For by default', async () => {
    const quote = await createSentQuote(owner);
    await postForm(quote, 'accept', {}, { 'x-forwarded-for': '203.0.113.9' });
    expect((await getQuote(quote)).acceptance.ipAddress).toBe('127.0.0.1');
  });

  it('records X-Forwarded-For when TRUST_PROXY names the proxy', async () => {
    const proxied = await startTestServer({ environment: { TRUST_PROXY: '127.0.0.1' } });
    onTestFinished(proxied.dispose);
    const proxiedOwner = await createOwner(proxied);
    const quote = await createSentQuote(proxiedOwner);
    await postForm(quote, 'accept', {}, { 'x-forwarded-for': '203.0.113.9' });
    expect((await proxiedOwner.getRecord('quotes', quote.id)).acceptance.ipAddress).toBe('203.0.113.9');
  });
});

describe('races', () => {
  it('makes one acceptance from twenty simultaneous accepts', async () => {
    const quote = await createSentQuote(owner);
    const responses = await Promise.all(times(20, () => postForm(quote, 'accept')));
    expect(countBy(responses, 'status')).toEqual({ 200: 1, 410: 19 });
    expect(listEventKinds(await getQuote(quote))).toEqual(['shared', 'accepted']);
  });

  it('has one outcome when accept races decline', async () => {
    const quote = await createSentQuote(owner);
    const [accept, decline] = await Promise.all([postForm(quote, 'accept'), postForm(quote, 'decline')]);
    expect([
      [200, 410, 'accepted'],
      [410, 200, 'declined'],
    ]).toContainEqual([accept.status, decline.status, (await getQuote(quote)).status]);
  });

  it('never accepts an edit that the client did not see', async () => {
    const quote = await createSentQuote(owner);
    const [accept, edit] = await Promise.all([
      postForm(quote, 'accept'),
      owner.request('PUT', `/quotes/${quote.id}`, { lines: cheaperLines }),
    ]);
    const { status, totalPence } = await getQuote(quote);
    expect([
      [200, 423, 'accepted', 120_000],
      [410, 200, 'draft', 48_000],
    ]).toContainEqual([accept.status, edit.status, status, totalPence]);
  });

  it('makes one invoice from twenty simultaneous converts', async () => {
    const quote = await createAcceptedQuote();
    const responses = await Promise.all(times(20, () => owner.request('POST', `/quotes/${quote.id}/convert`)));
    expect(countBy(responses, 'status')).toEqual({ 200: 1, 422: 19 });
  });

  it('names one invoice to a phone that retries and an office that converts too', async () => {
    const { id } = await createAcceptedQuote();
    const invoiceId = randomUUID();
    const convertOnPhone = () =>
      owner.request('POST', `/quotes/${id}/convert`, { invoiceId }, { 'idempotency-key': id });
    await convertOnPhone();
    const [retry, office] = await Promise.all([convertOnPhone(), owner.request('POST', `/quotes/${id}/convert`)]);
    expect([retry.body.id, office.body.invoiceId]).toEqual([invoiceId, invoiceId]);
  });
});

describe('signing on a device', () => {
  it('counts from the moment of signing', async () => {
    server.time = '2027-03-03T09:00:00Z';
    const signedAt = '2027-03-01T16:00:00.000Z';
    expect(await signQuoteOnDevice(owner, await createQuote(owner), { signedAt })).toMatchObject({
      acceptedAt: signedAt,
      cancelUntil: '2027-03-15',
    });
  });

  it('needs a signature', async () => {
    const { id } = await createQuote(owner);
    expect(await owner.request('POST', `/quotes/${id}/sign`, {})).toMatchObject({
      status: 400,
      body: { fields: { signatureKey: expect.any(String) } },
    });
  });

  it('keeps the version signed over a later edit, and closes the link to that edit', async () => {
    const shown = await createSentQuote(owner);
    await owner.updateRecord('quotes', shown.id, { lines: cheaperLines });
    const { url } = await owner.runAction('quotes', shown.id, 'send');
    expect(await signQuoteOnDevice(owner, shown)).toMatchObject({
      status: 'accepted',
      revision: 1,
      lines: shown.lines,
      totalPence: 120_000,
    });
    expect((await visitor.request('GET', url)).status).toBe(410);
  });

  it('keeps the client that was shown, with their right to cancel, over a later edit', async () => {
    const job = await createJob(owner);
    const client = await owner.getRecord('clients', job.clientId);
    const quote = await createQuote(owner, { jobId: job.id });
    await owner.updateRecord('clients', client.id, { name: 'Okafor Lettings Ltd', isPrivate: false });
    expect(await signQuoteOnDevice(owner, quote, { shownParties: { client, job } })).toMatchObject({
      parties: { client: { name: 'Grace Okafor' }, job: { number: job.number } },
      cancelUntil: expect.any(String),
    });
  });

  it('forgets the address that the link went to when another client signs', async () => {
    const job = await createJob(owner);
    const quote = await createQuote(owner, { jobId: job.id });
    await owner.runAction('quotes', quote.id, 'send', { to: createEmail() });
    const client = await owner.createRecord('clients', { name: 'Larry Landlord' });
    await owner.updateRecord('jobs', job.id, { clientId: client.id });
    expect((await signQuoteOnDevice(owner, quote, { shownParties: { client, job } })).sentTo).toBeNull();
  });

  it('keeps a signature on a quote since declined, with both in the history', async () => {
    const shown = await createSentQuote(owner);
    await postForm(shown, 'decline');
    expect(listEventKinds(await signQuoteOnDevice(owner, shown))).toEqual(['shared', 'declined', 'accepted']);
  });

  it('keeps a signature on a quote since deleted', async () => {
    const shown = await createQuote(owner);
    await owner.send('DELETE', `/quotes/${shown.id}`);
    expect(await signQuoteOnDevice(owner, shown)).toMatchObject({ status: 'accepted', number: shown.number });
  });

  it('keeps a signature on a quote since accepted online, with its own PDF', async () => {
    const shown = await createSentQuote(owner);
    await owner.updateRecord('quotes', shown.id, { lines: cheaperLines });
    const { url } = await owner.runAction('quotes', shown.id, 'send');
    await visitor.send('POST', `${url}/accept`);
    expect(await signQuoteOnDevice(owner, shown)).toMatchObject({
      totalPence: 48_000,
      acceptance: { method: 'online' },
    });
    await expect
      .poll(async () => (await getQuote(shown)).lateSignatures[0].pdfKey, { timeout: 30_000 })
      .toMatch(/^media_/);
    expect(await readPdfText(await getPdf(shown, '?signature=0'))).toMatch(
      /£1,200\.00.*Signed on the contractor’s device/,
    );
  });

  it('watermarks the PDF of a second signature once the quote is void', async () => {
    const shown = await createSentQuote(owner);
    await postForm(shown, 'accept');
    await signQuoteOnDevice(owner, shown);
    await owner.runAction('quotes', shown.id, 'void', { reason: 'Job cancelled' });
    const text = await readPdfText(await getPdf(shown, '?signature=0'));
    expect(text).toContain('Signed on the contractor’s device');
    expect(text).toContain('VOID');
  });
});

describe('recording an acceptance', () => {
  const request = { method: 'office', signerName: 'Grace Okafor', note: 'By phone' };

  it('dates it as agreed, though entered after the quote expired', async () => {
    server.time = '2027-03-01T10:00:00Z';
    const quote = await createSentQuote(owner, { validUntil: '2027-03-31' });
    server.time = '2027-04-02T10:00:00Z';
    const { acceptedAt } = await owner.runAction('quotes', quote.id, 'sign', { ...request, agreedOn: '2027-03-29' });
    expect(acceptedAt).toMatch(/^2027-03-29/);
    expect(await readPdfText(await getPdf(quote))).toContain(
      'Accepted by Grace Okafor on 29 Mar 2027 Recorded by the office.',
    );
  });

  it('refuses a future date', async () => {
    const { id } = await createQuote(owner);
    expect((await owner.request('POST', `/quotes/${id}/sign`, { ...request, agreedOn: '2199-01-01' })).status).toBe(
      422,
    );
  });
});

describe('converting', () => {
  it('refuses a quote that is not accepted', async () => {
    const { id } = await createSentQuote(owner);
    expect((await owner.request('POST', `/quotes/${id}/convert`)).status).toBe(422);
  });

  it('carries the client’s reverse charge, CIS and order number to the invoice', async () => {
    const quote = await createAcceptedQuote(
      { client: { isPrivate: false, reverseCharge: true, cisRate: 20 } },
      { orderNumber: 'PO 4471' },
    );
    expect(await owner.runAction('quotes', quote.id, 'convert')).toMatchObject({
      quoteId: quote.id,
      reverseCharge: true,
      cisRate: 20,
      orderNumber: 'PO 4471',
      totalPence: 100_000,
    });
  });
});

describe('totals', () => {
  const lineArbitrary = fc.record({
    desc: fc.constant('Scaffold'),
    qty: fc.integer({ min: 1, max: 999_999 }).map((thousandths) => thousandths / 1000),
    unitPence: fc.integer({ min: 1, max: 20_000 }),
  });

  /** The specification's formula in integer arithmetic, independent of `calculateTotals`. */
  function calculateExpectedRows(lines, vatRate) {
    const amounts = lines.map((line) => Math.round(line.qty * 1000) * line.unitPence);
    const subtotal = amounts.reduce((total, amount) => total + Math.floor((amount + 500) / 1000), 0);
    const vat = Math.floor((amounts.reduce((total, amount) => total + amount) * vatRate + 50_000) / 100_000);
    return [
      { label: 'Subtotal', pence: subtotal },
      { label: `VAT at ${vatRate}%`, pence: vat },
      { label: 'Total', pence: subtotal + vat },
    ];
  }

  it('agree to the penny in the rows that screens print, on the page, in the PDF and on the invoice', async () => {
    const property = fc.asyncProperty(
      fc.array(lineArbitrary, { minLength: 1, maxLength: 4 }),
      fc.constantFrom(20, 5),
      async (lines, vatRate) => {
        const expectedRows = calculateExpectedRows(lines, vatRate);
        const quote = await createSentQuote(owner, { lines, vatRate, client: { isPrivate: false, email: null } });
        const pageText = readPageText((await openLink(quote)).body);
        await postForm(quote, 'accept');
        const invoice = await owner.runAction('quotes', quote.id, 'convert');
        const pdfs = [await getPdf(quote), await owner.send('GET', `/invoices/${invoice.id}/pdf`)];

        expect(listTotalRows(quote, true)).toMatchObject(expectedRows);
        expect(invoice.totalPence).toBe(expectedRows[2].pence);
        for (const text of [pageText, ...(await Promise.all(pdfs.map(readPdfText)))]) {
          expect(text).toContain(expectedRows.map(({ label, pence }) => `${label} ${formatPence(pence)}`).join(' '));
        }
      },
    );
    await fc.assert(property, { seed: 4, numRuns: 6 });
  });

  it('prints 8.7 × £8.75 as £76.13 + £15.23 = £91.36', async () => {
    const quote = await createSentQuote(owner, { lines: [{ desc: 'Edge protection', qty: 8.7, unitPence: 875 }] });
    for (const text of [readPageText((await openLink(quote)).body), await readPdfText(await getPdf(quote))]) {
      expect(text).toContain('Subtotal £76.13 VAT at 20% £15.23 Total £91.36');
    }
  });
});

describe('the PDF', () => {
  it('loses nothing from a long quote with long terms', async () => {
    const lines = times(120, (index) => ({ desc: `Item-${index}.`, qty: 1, unitPence: 100 }));
    const clauses = times(120, (index) => `Clause-${index}.`);
    const termsText = clauses.map((clause) => `${clause} ${'The hirer agrees. '.repeat(12)}`).join('\n');
    const text = await readPdfText(await getPdf(await createQuote(owner, { lines, termsText })));
    expect(text.match(/(Item|Clause)-\d+\./g)).toEqual([...lines.map((line) => line.desc), ...clauses]);
  });

  it('keeps the date and amounts on the page beside long unbroken words', async () => {
    const job = await createJob(owner, { siteAddress: 'W'.repeat(80) });
    const lines = [{ desc: 'W'.repeat(120), qty: 3, unitPence: 12_345 }];
    const text = await readPdfText(await getPdf(await createQuote(owner, { jobId: job.id, lines })));
    expect(text).toMatch(/Valid until.*3 £123\.45 20% £370\.35/);
  });

  it('scales a sideways 12-megapixel photo down and turns it upright', async () => {
    const photo = await sharp(randomBytes(400 * 300 * 3), { raw: { width: 400, height: 300, channels: 3 } })
      .resize(4000, 3000)
      .withMetadata({ orientation: 6 })
      .jpeg({ quality: 92 })
      .toBuffer();
    const pdf = await getPdf(await createQuote(owner, { photoKeys: [await owner.uploadMedia(photo)] }));
    expect(pdf.toString('latin1')).toMatch(/\/Width 1050\s+\/Height 1400/);
    expect(pdf.length).toBeLessThan(photo.length / 5);
  });
});
