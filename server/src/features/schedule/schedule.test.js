import { describe, expect, it } from 'vitest';
import { bookMember, createJob, createMember, createOwner } from '../../../../test/support/fixtures';
import { createQuote, signQuoteOnDevice } from '../../../../test/support/quotes';
import { createScaffold } from '../../../../test/support/site';
import { signHireTerms } from '../../../../test/support/terms';
import { setUpTestServer } from '../../../../test/support/testServer';

const server = await setUpTestServer();
const owner = await createOwner(server);
const lead = await createMember(server, owner, 'lead');
const inspector = await createMember(server, owner, 'inspector');
const CONSENT_REFUSAL = /422.*earlyStartConsentRequired/;

/** The client can cancel until 15 March 2026. */
async function createSignedJob(signing) {
  const job = await createJob(owner);
  await signHireTerms(owner, job, signing);
  return job;
}

describe('the 14-day rule', () => {
  it.each(['2026-03-01', '2026-03-05', '2026-03-14'])('refuses a booking on %s', async (date) => {
    await expect(bookMember(owner, await createSignedJob(), lead, { date })).rejects.toThrow(CONSENT_REFUSAL);
  });

  it('runs from an accepted quote when no terms are signed', async () => {
    const quote = await signQuoteOnDevice(owner, await createQuote(owner), { signedAt: '2026-03-01T10:00:00Z' });
    await expect(bookMember(owner, { id: quote.jobId }, lead, { date: '2026-03-05' })).rejects.toThrow('15 Mar 2026');
  });

  it('allows a booking on the last day', async () => {
    expect((await bookMember(owner, await createSignedJob(), lead, { date: '2026-03-15' })).status).toBe('planned');
  });

  it('records who took the consent and when', async () => {
    const job = await createSignedJob();
    const booking = await bookMember(owner, job, lead, { date: '2026-03-05', earlyStartConsent: true });
    expect(booking).toMatchObject({ earlyStartRecordedBy: owner.user.id, earlyStartRecordedAt: booking.createdAt });
  });

  it('accepts the consent that the client ticked when signing', async () => {
    const job = await createSignedJob({ earlyStart: true });
    expect((await bookMember(owner, job, lead, { date: '2026-03-05' })).status).toBe('planned');
  });

  it.each([
    ['moving into the period', { date: '2026-03-20' }, { date: '2026-03-05' }],
    ['removing the consent', { date: '2026-03-05', earlyStartConsent: true }, { earlyStartConsent: false }],
    ['restoring a cancelled booking', { date: '2026-03-05', status: 'cancelled' }, { status: 'planned' }],
  ])('refuses %s', async (_name, initial, change) => {
    const booking = await bookMember(owner, await createSignedJob(), lead, initial);
    await expect(owner.updateRecord('bookings', booking.id, change)).rejects.toThrow(CONSENT_REFUSAL);
  });

  it('does not carry consent to another job', async () => {
    const booking = await bookMember(owner, await createSignedJob(), lead, {
      date: '2026-03-05',
      earlyStartConsent: true,
    });
    const { id: jobId } = await createSignedJob();
    await expect(owner.updateRecord('bookings', booking.id, { jobId })).rejects.toThrow(CONSENT_REFUSAL);
  });

  it('allows a note on a booking that was made before the client signed', async () => {
    const job = await createJob(owner);
    const booking = await bookMember(owner, job, lead, { date: '2026-03-05' });
    await signHireTerms(owner, job);
    expect((await owner.updateRecord('bookings', booking.id, { note: 'Ring first' })).note).toBe('Ring first');
  });
});

describe('gangs', () => {
  it('refuses someone from another company', async () => {
    const otherOwner = await createOwner(server);
    await expect(bookMember(owner, await createJob(owner), otherOwner)).rejects.toThrow(/400.*gangUserIds/);
  });

  it('shows a lead only their own bookings of a job', async () => {
    const job = await createJob(owner);
    const own = await bookMember(owner, job, lead);
    await bookMember(owner, job, owner);
    expect((await lead.send('GET', `/bookings?jobId=${job.id}`)).items).toMatchObject([{ id: own.id }]);
  });

  it('syncs a job’s earlier records to a newly booked lead', async () => {
    const job = await createJob(owner);
    const { id } = await createScaffold(owner, job);
    const { cursor } = await lead.send('GET', '/sync?since=0');
    await bookMember(owner, job, lead);
    const { changes } = await lead.send('GET', `/sync?since=${cursor}`);
    expect(changes.find((change) => change.id === id).record).toMatchObject({ jobId: job.id });
  });

  it.each([
    ['taken out of the gang', { gangUserIds: [] }],
    ['whose booking is cancelled', { status: 'cancelled' }],
  ])('removes a job’s records from a lead %s', async (_name, change) => {
    const job = await createJob(owner);
    const scaffold = await createScaffold(owner, job);
    const booking = await bookMember(owner, job, lead);
    const { cursor } = await lead.send('GET', '/sync?since=0');
    await owner.updateRecord('bookings', booking.id, change);
    const { changes } = await lead.send('GET', `/sync?since=${cursor}`);
    const removedIds = changes.filter(({ record }) => record === null).map(({ id }) => id);
    expect(removedIds.sort()).toEqual([job.id, job.clientId, scaffold.id, booking.id].sort());
  });
});

describe('marking done', () => {
  it('keeps the time on the lead’s device', async () => {
    const booking = await bookMember(owner, await createJob(owner), lead, { date: '2026-03-05' });
    const doneAt = '2026-03-05T15:10:00.000Z';
    expect(await lead.runAction('bookings', booking.id, 'done', { doneAt })).toMatchObject({
      status: 'done',
      doneAt,
      doneBy: lead.user.id,
    });
  });

  it('caps a device time that is in the future', async () => {
    const booking = await bookMember(owner, await createJob(owner), lead);
    const done = await lead.runAction('bookings', booking.id, 'done', { doneAt: '2199-01-01T00:00:00Z' });
    expect(done.doneAt).toBe(done.updatedAt);
  });

  it('is refused to an inspector who is not in the gang', async () => {
    const booking = await bookMember(owner, await createJob(owner, { inspectorId: inspector.user.id }), lead);
    expect((await inspector.request('POST', `/bookings/${booking.id}/done`)).status).toBe(403);
  });
});

describe('job status', () => {
  it.each([
    ['enquiry', 'booked'],
    ['live', 'live'],
  ])('goes from %s to %s with a booking', async (status, expected) => {
    const job = await createJob(owner, { status });
    await bookMember(owner, job, lead);
    expect((await owner.getRecord('jobs', job.id)).status).toBe(expected);
  });

  it('goes back when the only booking is deleted', async () => {
    const job = await createJob(owner);
    const booking = await bookMember(owner, job, lead);
    await owner.send('DELETE', `/bookings/${booking.id}`);
    expect((await owner.getRecord('jobs', job.id)).status).toBe('enquiry');
  });
});
