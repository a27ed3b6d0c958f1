import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { ApiClient } from '../../../../dev/ApiClient';
import { drawSignature } from '../../../../dev/sample/pictures';
import { bookMember, createEmail, createJob, createOwner } from '../../../../test/support/fixtures';
import { readPdfText } from '../../../../test/support/pdf';
import { sendHireTerms, signHireTerms } from '../../../../test/support/terms';
import { setUpTestServer } from '../../../../test/support/testServer';

const server = await setUpTestServer();
const owner = await createOwner(server);
const visitor = new ApiClient(server.url);

function signByLink({ url }, form = {}) {
  return visitor.request('POST', `${url}/accept`, new URLSearchParams(form));
}

async function readTermsPdf({ id }) {
  return readPdfText(await owner.send('GET', `/hire-terms/${id}/pdf`));
}

describe('the cancellation date', () => {
  it.each([
    ['paper', '2026-03-01T10:00:00Z', '2026-03-15'],
    ['online', '2026-03-01T23:59:00Z', '2026-03-15'],
    ['device', '2026-06-30T23:30:00Z', '2026-07-15'],
  ])('for %s terms signed at %s is %s', async (method, signedAt, expected) => {
    expect((await signHireTerms(owner, await createJob(owner), { method, signedAt })).cancelUntil).toBe(expected);
  });

  it('is absent for a business client', async () => {
    const job = await createJob(owner, { client: { isPrivate: false } });
    expect((await signHireTerms(owner, job)).cancelUntil).toBeNull();
  });

  it('cannot be set by the request', async () => {
    const terms = await signHireTerms(owner, await createJob(owner), { cancelUntil: '2026-03-02' });
    expect(terms.cancelUntil).toBe('2026-03-15');
  });

  it('is not taken from a paper dated in the future', async () => {
    const signing = signHireTerms(owner, await createJob(owner), { signedAt: '2199-03-01T10:00:00Z' });
    await expect(signing).rejects.toThrow('cannot be in the future');
  });
});

describe('signed terms', () => {
  it.each([
    ['PUT', { termsText: 'Changed' }],
    ['DELETE', undefined],
  ])('answer %s with 423', async (method, body) => {
    const terms = await signHireTerms(owner, await createJob(owner));
    expect((await owner.request(method, `/hire-terms/${terms.id}`, body)).status).toBe(423);
  });

  it('are marked as recorded by the office when they carry no signature', async () => {
    const terms = await signHireTerms(owner, await createJob(owner), { method: 'online' });
    expect(terms.evidence).toMatchObject({ method: 'office', recordedBy: 'Sam Hartley' });
  });

  it('print the end date, notice, form and weekly hire with VAT for a private client', async () => {
    const text = await readTermsPdf(await signHireTerms(owner, await createJob(owner, { weeklyHireRate: 6000 })));
    for (const expected of ['15 March 2026', 'Right to cancel', 'Cancellation form', '£72.00 a week with VAT']) {
      expect(text).toContain(expected);
    }
  });

  it('print no cancellation form for a business client', async () => {
    const job = await createJob(owner, { client: { isPrivate: false } });
    expect(await readTermsPdf(await signHireTerms(owner, job))).not.toContain('Cancellation form');
  });

  it('print the site that was shown over a later edit', async () => {
    const job = await createJob(owner);
    const client = await owner.getRecord('clients', job.clientId);
    await owner.updateRecord('jobs', job.id, { siteAddress: '2 Chapel Row' });
    const { parties } = await signHireTerms(owner, job, { shownParties: { client, job } });
    expect(parties.job.siteAddress).toBe('14 Albion Terrace');
  });

  it('serve a scanned PDF beside the signed one', async () => {
    const scannedTerms = await signHireTerms(owner, await createJob(owner), { termsText: 'Scanned wording' });
    const scanPdfKey = await owner.uploadMedia(await owner.send('GET', `/hire-terms/${scannedTerms.id}/pdf`));
    const { id } = await signHireTerms(owner, await createJob(owner), { scanPdfKey });
    expect(await readPdfText(await owner.send('GET', `/hire-terms/${id}/pdf?scan=true`))).toContain('Scanned wording');
  });

  it('cancel only the listed bookings of their own job', async () => {
    const job = await createJob(owner);
    const terms = await signHireTerms(owner, job);
    const listed = await bookMember(owner, job, owner);
    const unlisted = await bookMember(owner, job, owner);
    const unrelated = await bookMember(owner, await createJob(owner), owner);
    await owner.runAction('hireTerms', terms.id, 'cancel', { bookingIds: [listed.id, unrelated.id] });
    const bookings = await Promise.all([listed, unlisted, unrelated].map(({ id }) => owner.getRecord('bookings', id)));
    expect(bookings.map(({ status }) => status)).toEqual(['cancelled', 'planned', 'planned']);
  });
});

describe('the client’s link', () => {
  it('shows typed markup as text', async () => {
    const terms = await sendHireTerms(owner, await createJob(owner), { termsText: '<b>Pay on time</b>' });
    expect(await visitor.send('GET', terms.url)).toContain('&lt;b&gt;Pay on time');
  });

  it('signs once when pressed concurrently', async () => {
    const terms = await sendHireTerms(owner, await createJob(owner));
    const responses = await Promise.all([signByLink(terms), signByLink(terms)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
  });

  it('records the signer, address and early-start request', async () => {
    const terms = await sendHireTerms(owner, await createJob(owner));
    await signByLink(terms, { name: 'Łukasz Żak', earlyStart: 'on' });
    expect((await owner.getRecord('hireTerms', terms.id)).evidence).toMatchObject({
      method: 'online',
      signerName: 'Łukasz Żak',
      ipAddress: '127.0.0.1',
      earlyStart: true,
    });
  });

  it('e-mails the client the signed copy', async () => {
    const email = createEmail();
    await signByLink(await sendHireTerms(owner, await createJob(owner, { client: { email } })));
    const { attachments } = await server.inbox.waitForMail(email, /signed hire terms/);
    expect(await readPdfText(attachments[0].content)).toContain('Agreed by the client');
  });

  it('stays open after a refused signature', async () => {
    const terms = await sendHireTerms(owner, await createJob(owner));
    expect((await signByLink(terms, { strokes: '5,5' })).status).toBe(400);
    expect((await signByLink(terms)).status).toBe(200);
  });

  it('keeps the wording that was sent when its template changes', async () => {
    const otherOwner = await createOwner(server);
    const template = await otherOwner.createRecord('termsTemplates', { name: 'Ours', text: 'First wording' });
    const terms = await sendHireTerms(otherOwner, await createJob(otherOwner));
    await otherOwner.updateRecord('termsTemplates', template.id, { text: 'Second wording' });
    expect(await visitor.send('GET', terms.url)).toContain('First wording');
  });

  it.each([
    ['reworded', ({ id }) => owner.updateRecord('hireTerms', id, { termsText: 'New wording' })],
    ['withdrawn', ({ id }) => owner.runAction('hireTerms', id, 'withdraw')],
    ['deleted with the job', ({ jobId }) => owner.send('DELETE', `/jobs/${jobId}`)],
  ])('cannot sign terms that were %s', async (_name, changeTerms) => {
    const terms = await sendHireTerms(owner, await createJob(owner));
    await changeTerms(terms);
    expect((await signByLink(terms)).status).toBe(410);
  });

  it('does not displace a device signature that arrives later', async () => {
    const terms = await sendHireTerms(owner, await createJob(owner));
    await signByLink(terms);
    const signatureKey = await owner.uploadMedia(await drawSignature());
    await owner.runAction('hireTerms', terms.id, 'sign', { jobId: terms.jobId, method: 'device', signatureKey });
    const { items } = await owner.send('GET', `/hire-terms?jobId=${terms.jobId}`);
    expect(items.map(({ evidence }) => evidence.method).sort()).toEqual(['device', 'online']);
  });

  it('answers 404 for an unknown token', async () => {
    expect((await visitor.request('GET', `/terms/${randomUUID()}`)).status).toBe(404);
  });
});
