import { deriveTimesheetId } from '@soleboard/core/timesheets/ids';
import { describe, expect, it } from 'vitest';
import { bookMember, createJob, createMember, createOwner } from '../../../../test/support/fixtures';
import { readPdfText } from '../../../../test/support/pdf';
import { setUpTestServer } from '../../../../test/support/testServer';

const MONDAY = '2030-06-03';
const server = await setUpTestServer();
const owner = await createOwner(server);
const lead = await createMember(server, owner, 'lead', 'Danny Marsh');
const inspector = await createMember(server, owner, 'inspector');
const job = await createJob(owner);

const createEntry = (hours, jobId = job.id) => ({ date: MONDAY, hours, jobId });

/** Returns the path and body of a new worker's timesheet, which is not yet saved. */
async function prepareTimesheet() {
  const { id: userId } = await owner.createRecord('users', { name: 'Kyle Brennan' });
  const id = deriveTimesheetId(userId, MONDAY, 0);
  return { id, userId, path: `/timesheets/${id}`, body: { userId, weekStart: MONDAY, days: [createEntry(7.5)] } };
}

async function createTimesheet() {
  const timesheet = await prepareTimesheet();
  await owner.send('PUT', timesheet.path, timesheet.body);
  return timesheet;
}

const bookWith = (member, userId, date = MONDAY, bookedJob = job) =>
  bookMember(owner, bookedJob, member, { date, gangUserIds: [member.user.id, userId] });

describe('hours', () => {
  it.each([
    ['below 0', [createEntry(-1)]],
    ['above 24', [createEntry(24.5)]],
    ['above 24 across jobs', [createEntry(16), createEntry(8.5, null)]],
  ])('are refused %s', async (_name, days) => {
    const { path, body } = await prepareTimesheet();
    await expect(owner.send('PUT', path, { ...body, days })).rejects.toThrow(/400.*24/);
  });

  it('are refused on a job that the lead was never booked on', async () => {
    const days = [createEntry(8, (await createJob(owner)).id)];
    await expect(lead.createRecord('timesheets', { userId: lead.user.id, weekStart: MONDAY, days })).rejects.toThrow(
      /404.*That job/,
    );
  });
});

describe('signing', () => {
  it('is not done by a PUT', async () => {
    const { path, body } = await prepareTimesheet();
    expect(await owner.send('PUT', path, { ...body, status: 'signed', signedBy: owner.user.id })).toMatchObject({
      status: 'open',
      signedBy: null,
    });
  });

  it('needs no body', async () => {
    const { path } = await createTimesheet();
    expect(await owner.send('POST', `${path}/sign`)).toMatchObject({ status: 'signed', signedBy: owner.user.id });
  });

  it.each(['PUT', 'DELETE'])('locks the timesheet against %s', async (method) => {
    const { path } = await createTimesheet();
    await owner.send('POST', `${path}/sign`);
    expect((await owner.request(method, path, { days: [] })).status).toBe(423);
  });

  it('fixes the names in the PDF', async () => {
    const { path, userId } = await createTimesheet();
    await owner.send('POST', `${path}/sign`);
    await owner.updateRecord('users', userId, { name: 'Renamed' });
    expect(await readPdfText(await owner.send('GET', `${path}/pdf`))).toMatch(
      /Kyle Brennan.*14 Albion Terrace.*7\.5.*Signed off by Sam Hartley/s,
    );
  });
});

describe('one timesheet per person and week', () => {
  it('results from two devices creating it', async () => {
    const { path, body, userId } = await prepareTimesheet();
    await bookWith(lead, userId);
    await Promise.all([owner.send('PUT', path, body), lead.send('PUT', path, body)]);
    expect((await owner.listRecords('timesheets')).filter((timesheet) => timesheet.userId === userId)).toHaveLength(1);
  });

  it('refuses a second id', async () => {
    const { body } = await createTimesheet();
    await expect(owner.createRecord('timesheets', body)).rejects.toThrow(/422.*duplicateTimesheet/);
  });

  it('allows a replacement for a voided one', async () => {
    const { path, body, userId } = await createTimesheet();
    await owner.send('POST', `${path}/sign`);
    await owner.send('POST', `${path}/void`, { reason: 'Wrong hours' });
    expect((await owner.updateRecord('timesheets', deriveTimesheetId(userId, MONDAY, 1), body)).status).toBe('open');
  });

  it('allows a deleted one to be created again', async () => {
    const { path, body } = await createTimesheet();
    await owner.send('DELETE', path);
    expect((await owner.send('PUT', path, { ...body, days: [createEntry(4)] })).days).toEqual([createEntry(4)]);
  });

  it('does not let a late edit undo a deletion', async () => {
    const { path } = await createTimesheet();
    await owner.send('DELETE', path);
    expect((await owner.request('PUT', path, { days: [createEntry(4)] })).status).toBe(409);
  });
});

describe('a lead', () => {
  it('signs off someone booked with them that week', async () => {
    const { path, userId } = await createTimesheet();
    await bookWith(lead, userId, '2030-06-09');
    expect((await lead.send('POST', `${path}/sign`)).signerName).toBe('Danny Marsh');
  });

  it.each([
    ['GET', ''],
    ['PUT', '', { days: [] }],
    ['POST', '/sign', { signedAt: '2026-01-01T00:00:00Z' }],
  ])('gets 404 from %s%s for someone booked with them only the week after', async (method, suffix, body) => {
    const { path, userId } = await createTimesheet();
    await bookWith(lead, userId, '2030-06-10');
    expect((await lead.request(method, path + suffix, body)).status).toBe(404);
  });

  it('receives an existing timesheet when a booking adds its worker to the gang', async () => {
    const { id, userId } = await createTimesheet();
    const { cursor } = await lead.send('GET', '/sync?since=0');
    await bookWith(lead, userId);
    const { changes } = await lead.send('GET', `/sync?since=${cursor}`);
    expect(changes.find((change) => change.id === id).record).toMatchObject({ userId });
  });

  it('loses the timesheet when the booking is cancelled', async () => {
    const { id, userId } = await createTimesheet();
    const booking = await bookWith(lead, userId);
    const { cursor } = await lead.send('GET', '/sync?since=0');
    await owner.updateRecord('bookings', booking.id, { status: 'cancelled' });
    const { changes } = await lead.send('GET', `/sync?since=${cursor}`);
    expect(changes.find((change) => change.id === id).record).toBeNull();
  });

  it('delivers an offline sign-off after being taken off the job', async () => {
    const { id, path, userId } = await createTimesheet();
    const booking = await bookWith(lead, userId, MONDAY, await createJob(owner));
    await owner.updateRecord('bookings', booking.id, { gangUserIds: [userId] });
    await lead.send('POST', `${path}/sign`, { signedAt: booking.createdAt });
    expect((await owner.getRecord('timesheets', id)).status).toBe('signed');
  });

  it.each([
    ['they are taken off that booking', (userId) => ({ gangUserIds: [userId] })],
    ['the worker is taken off that booking', () => ({ gangUserIds: [lead.user.id] })],
    ['that booking moves to another week', () => ({ date: '2030-06-17' })],
  ])('who stays on the job delivers an offline sign-off after %s', async (_description, buildChange) => {
    const { id, path, body, userId } = await prepareTimesheet();
    await bookMember(owner, job, lead, { date: '2030-07-01' });
    const booking = await bookWith(lead, userId);
    await owner.updateRecord('bookings', booking.id, buildChange(userId));
    await lead.send('POST', `${path}/sign`, { ...body, signedAt: booking.createdAt });
    expect(await owner.getRecord('timesheets', id)).toMatchObject({ status: 'signed', signedBy: lead.user.id });
  });

  describe('whose gang member has hours on a job that the lead was never booked on', () => {
    async function createOtherJobTimesheet() {
      const { path, body, userId } = await prepareTimesheet();
      const input = { ...body, days: [createEntry(8, (await createJob(owner)).id)] };
      await bookWith(lead, userId);
      await owner.send('PUT', path, input);
      return { path, input };
    }

    it('signs off those hours copied from a voided timesheet', async () => {
      const { path, input } = await createOtherJobTimesheet();
      await owner.send('POST', `${path}/sign`);
      await owner.send('POST', `${path}/void`, { reason: 'Wrong hours' });
      const replacementId = deriveTimesheetId(input.userId, MONDAY, 1);
      expect((await lead.runAction('timesheets', replacementId, 'sign', input)).days).toEqual(input.days);
    });

    it('delivers an offline sign-off after the office removes that job’s row', async () => {
      const { path, input } = await createOtherJobTimesheet();
      const { createdAt } = await owner.send('PUT', path, { days: [createEntry(8)] });
      expect((await lead.send('POST', `${path}/sign`, { ...input, signedAt: createdAt })).days).toEqual(input.days);
    });
  });

  it('cannot sign off another gang on the same job', async () => {
    const { path, userId } = await createTimesheet();
    await bookMember(owner, job, lead);
    const booking = await bookMember(owner, job, lead, { gangUserIds: [userId] });
    await owner.updateRecord('bookings', booking.id, { status: 'cancelled' });
    expect((await lead.request('POST', `${path}/sign`, { signedAt: booking.createdAt })).status).toBe(404);
  });
});

it('shows an inspector only their own timesheets', async () => {
  await bookWith(inspector, (await createTimesheet()).userId);
  const own = await inspector.createRecord('timesheets', {
    userId: inspector.user.id,
    weekStart: MONDAY,
    days: [createEntry(2)],
  });
  expect(await inspector.listRecords('timesheets')).toEqual([own]);
});
