import { addDays, getLondonDate } from '@soleboard/core/rules/calendar';
import { deriveTag } from '@soleboard/core/site/tagState';
import { describe, expect, test } from 'vitest';
import { drawSitePhoto } from '../../../../dev/sample/pictures';
import { bookMember, createJob, createMember, createOwner } from '../../../../test/support/fixtures';
import {
  createScaffold,
  getPastInstant,
  signHandover,
  signInspection,
  signUnsafeInspection,
} from '../../../../test/support/site';
import { setUpTestServer } from '../../../../test/support/testServer';

const server = await setUpTestServer();
const owner = await createOwner(server);
const inspector = await createMember(server, owner, 'inspector', 'Jo Marsh');
const lead = await createMember(server, owner, 'lead', 'Danny Cole');

async function createStandingScaffold(values) {
  const job = await createJob(owner, { inspectorId: inspector.user.id });
  return createScaffold(owner, job, { handedOverAt: getPastInstant(3), ...values });
}

describe('scaffolds', () => {
  test('a PUT with a tag code, handover time and status starts the hire', async () => {
    const values = { tagCode: 'TAG-001', loadClass: 2, handedOverAt: getPastInstant(7), status: 'handedOver' };
    const scaffold = await createStandingScaffold(values);
    expect(scaffold).toMatchObject(values);
    expect(await owner.getRecord('jobs', scaffold.jobId)).toMatchObject({
      status: 'live',
      hireStart: getLondonDate(values.handedOverAt),
    });
  });

  test('a tag code is unique across companies, whatever its case and separators', async () => {
    await createStandingScaffold({ tagCode: 'AB12-CD34' });
    const otherOwner = await createOwner(server);
    const creation = createScaffold(otherOwner, await createJob(otherOwner), { tagCode: 'ab12 cd34' });
    await expect(creation).rejects.toThrow(/422.*tagCodeTaken/);
  });

  test('no PUT clears an unsafe state', async () => {
    const scaffold = await createStandingScaffold();
    await signUnsafeInspection(inspector, scaffold, { date: getPastInstant(1) });
    for (const status of ['handedOver', 'building', 'struck']) {
      await owner.updateRecord('scaffolds', scaffold.id, { status });
    }
    const values = { status: 'handedOver', priorInspectionDate: getLondonDate(new Date()) };
    expect((await owner.updateRecord('scaffolds', scaffold.id, values)).status).toBe('unsafe');
  });

  test('a status of unsafe holds until an inspection passes', async () => {
    const scaffold = await createStandingScaffold({ status: 'unsafe' });
    expect((await owner.updateRecord('scaffolds', scaffold.id, { status: 'handedOver' })).status).toBe('unsafe');
    await signInspection(inspector, scaffold);
    expect((await owner.getRecord('scaffolds', scaffold.id)).status).toBe('handedOver');
  });

  test('editing the handover date cannot restart the inspection clock', async () => {
    server.time = getPastInstant(10);
    const scaffold = await createStandingScaffold({ handedOverAt: getPastInstant(11) });
    server.time = null;
    const update = owner.updateRecord('scaffolds', scaffold.id, { handedOverAt: getPastInstant(1) });
    await expect(update).rejects.toThrow(/422.*dateTooLate/);
  });

  test('withdrawing the handover and entering it again cannot restart the inspection clock', async () => {
    server.time = getPastInstant(10);
    const scaffold = await createStandingScaffold({ handedOverAt: getPastInstant(11) });
    server.time = null;
    await owner.updateRecord('scaffolds', scaffold.id, { status: 'building' });
    const update = owner.updateRecord('scaffolds', scaffold.id, { status: 'handedOver' });
    await expect(update).rejects.toThrow(/422.*dateTooLate/);
  });

  test('only striking the last scaffold ends the hire', async () => {
    const first = await createStandingScaffold();
    const second = await createScaffold(owner, { id: first.jobId }, { handedOverAt: getPastInstant(3) });
    await owner.updateRecord('scaffolds', first.id, { struckAt: getPastInstant(2) });
    expect(await owner.getRecord('jobs', first.jobId)).toMatchObject({ status: 'live', offHireDate: null });
    await owner.updateRecord('scaffolds', second.id, { struckAt: getPastInstant(1) });
    expect(await owner.getRecord('jobs', first.jobId)).toMatchObject({
      status: 'struck',
      offHireDate: getLondonDate(getPastInstant(1)),
    });
  });

  test('undoing a strike resumes the hire', async () => {
    const scaffold = await createStandingScaffold({ status: 'struck' });
    await owner.updateRecord('scaffolds', scaffold.id, { struckAt: null });
    expect(await owner.getRecord('jobs', scaffold.jobId)).toMatchObject({ status: 'live', offHireDate: null });
  });
});

describe('alterations', () => {
  const createAlteration = (scaffold) =>
    owner.createRecord('alterations', { scaffoldId: scaffold.id, date: getPastInstant(1) });

  test('only the note can be edited', async () => {
    const { id, date } = await createAlteration(await createStandingScaffold());
    const updated = await owner.updateRecord('alterations', id, { date: getPastInstant(30), note: 'Hop-up moved' });
    expect(updated).toMatchObject({ date, note: 'Hop-up moved' });
  });

  const createVoidAlteration = async (scaffold) =>
    owner.runAction('alterations', (await createAlteration(scaffold)).id, 'void', { reason: 'Wrong scaffold' });

  test('voiding one records who, when and why', async () => {
    expect(await createVoidAlteration(await createStandingScaffold())).toMatchObject({
      voidedBy: owner.user.id,
      voidedAt: expect.any(String),
      voidReason: 'Wrong scaffold',
    });
  });

  test('the public tag still asks for an inspection after one is voided', async () => {
    const scaffold = await createStandingScaffold();
    await createVoidAlteration(scaffold);
    expect(await owner.send('GET', `/t/${scaffold.tagCode}`)).toMatch(/INSPECTION NEEDED.*was withdrawn/s);
  });

  test('a void one cannot be edited', async () => {
    const { id } = await createVoidAlteration(await createStandingScaffold());
    await expect(owner.updateRecord('alterations', id, { note: 'Edited' })).rejects.toThrow(/422.*void/);
  });

  test('one is deleted only with its scaffold or job', async () => {
    const { id, jobId } = await createAlteration(await createStandingScaffold());
    expect((await owner.request('DELETE', `/alterations/${id}`)).status).toBe(422);
    expect(await owner.send('DELETE', `/jobs/${jobId}`)).toEqual({ deleted: true });
  });

  test('a late inspection restores a deleted scaffold with its alterations', async () => {
    const scaffold = await createStandingScaffold();
    const { id } = await createAlteration(scaffold);
    await owner.send('DELETE', `/scaffolds/${scaffold.id}`);
    await signInspection(inspector, scaffold, { date: getPastInstant(2) });
    expect(await owner.getRecord('alterations', id)).toMatchObject({ scaffoldId: scaffold.id });
  });

  test('deleting a finished alter booking leaves the alteration', async () => {
    const scaffold = await createStandingScaffold();
    const booking = await bookMember(owner, { id: scaffold.jobId }, lead, { type: 'alter' });
    await owner.runAction('bookings', booking.id, 'done');
    await owner.send('DELETE', `/bookings/${booking.id}`);
    expect((await owner.send('GET', `/alterations?scaffoldId=${scaffold.id}`)).items).toHaveLength(1);
  });

  test('a lead sees on the scaffold an alteration booked for another gang', async () => {
    const scaffold = await createStandingScaffold();
    await bookMember(owner, { id: scaffold.jobId }, lead);
    const { id, date } = await bookMember(owner, { id: scaffold.jobId }, owner, { type: 'alter' });
    expect((await lead.getRecord('scaffolds', scaffold.id)).plannedAlterations).toEqual([{ id, date }]);
  });
});

describe('inspections', () => {
  test('a PUT with a signature locks the report', async () => {
    const { id } = await signUnsafeInspection(inspector, await createStandingScaffold());
    expect((await inspector.request('PUT', `/inspections/${id}`, { result: 'safe' })).status).toBe(423);
  });

  test('a report is never dated later than the server received it', async () => {
    const scaffold = await createStandingScaffold();
    server.time = new Date().toISOString();
    expect((await signInspection(inspector, scaffold, { date: '2099-01-01T00:00:00Z' })).date).toBe(server.time);
  });

  test('safe with an open defect needs an explanation', async () => {
    const scaffold = await createStandingScaffold();
    const signing = signUnsafeInspection(inspector, scaffold, { result: 'safe', safeExplanation: '' });
    await expect(signing).rejects.toThrow(/422.*safeExplanation/);
  });

  test('an inspector cannot sign in another name', async () => {
    const inspection = await signInspection(inspector, await createStandingScaffold(), { inspectorId: owner.user.id });
    expect(inspection).toMatchObject({ inspectorId: inspector.user.id, inspectorName: 'Jo Marsh' });
  });

  test('a lead cannot inspect', async () => {
    const scaffold = await createStandingScaffold();
    await bookMember(owner, { id: scaffold.jobId }, lead);
    await expect(signInspection(lead, scaffold)).rejects.toThrow(/returned 403/);
  });

  test('an inspector cannot inspect on a job that is not theirs', async () => {
    const scaffold = await createScaffold(owner, await createJob(owner));
    await expect(signInspection(inspector, scaffold)).rejects.toThrow(/returned 404/);
  });
});

describe('handovers', () => {
  test('a lead’s handover starts the hire, sets the load class and assigns the inspector', async () => {
    const job = await createJob(owner);
    await bookMember(owner, job, lead);
    const scaffold = await createScaffold(lead, job);
    const { signedAt } = await signHandover(lead, scaffold, { loadClass: 2, inspectorId: inspector.user.id });
    expect(await inspector.getRecord('scaffolds', scaffold.id)).toMatchObject({
      status: 'handedOver',
      handedOverAt: signedAt,
      loadClass: 2,
      tagFitted: true,
    });
    expect(await owner.getRecord('jobs', job.id)).toMatchObject({ status: 'live', hireStart: getLondonDate(signedAt) });
  });

  test('the earliest handover starts the hire even if it syncs last', async () => {
    const job = await createJob(owner);
    for (const dayCount of [1, 4]) {
      await signHandover(owner, await createScaffold(owner, job), { signedAt: getPastInstant(dayCount) });
    }
    expect((await owner.getRecord('jobs', job.id)).hireStart).toBe(getLondonDate(getPastInstant(4)));
  });

  test('voiding the certificate withdraws the handover', async () => {
    const scaffold = await createScaffold(owner, await createJob(owner));
    const { id } = await signHandover(owner, scaffold);
    await owner.runAction('handovers', id, 'void', { reason: 'Wrong scaffold' });
    expect(await owner.getRecord('scaffolds', scaffold.id)).toMatchObject({ status: 'building', handedOverAt: null });
  });

  test('a handover with nobody there needs a photo', async () => {
    const scaffold = await createScaffold(owner, await createJob(owner));
    await expect(signHandover(owner, scaffold, { clientSignature: null })).rejects.toThrow(/422.*photoKeys/);
  });
});

describe('a scaffold’s load class', () => {
  const getLoadClass = async ({ id }) => (await owner.getRecord('scaffolds', id)).loadClass;

  test.each([5, 1])('returns to the certificate in force when a class %i one is voided', async (loadClass) => {
    const scaffold = await createStandingScaffold();
    await signHandover(owner, scaffold, { signedAt: getPastInstant(2), loadClass: 2 });
    const mistake = await signHandover(owner, scaffold, { loadClass });
    await owner.runAction('handovers', mistake.id, 'void', { reason: 'Wrong class' });
    expect(await getLoadClass(scaffold)).toBe(2);
  });

  test('is not raised by voiding a superseded certificate', async () => {
    const scaffold = await createStandingScaffold();
    const superseded = await signHandover(owner, scaffold, { signedAt: getPastInstant(2) });
    await signHandover(owner, scaffold);
    await owner.updateRecord('scaffolds', scaffold.id, { loadClass: 2 });
    await owner.runAction('handovers', superseded.id, 'void', { reason: 'Replaced' });
    expect(await getLoadClass(scaffold)).toBe(2);
  });

  test('is not raised above its certificate by a late edit', async () => {
    const scaffold = await createStandingScaffold();
    await signHandover(owner, scaffold, { loadClass: 2 });
    await owner.updateRecord('scaffolds', scaffold.id, { loadClass: 4 });
    expect(await getLoadClass(scaffold)).toBe(2);
  });
});

test.each([
  ['certificate', signHandover],
  ['report', signInspection],
])('a %s keeps the scaffold’s name as it was signed', async (_label, signDocument) => {
  const scaffold = await createStandingScaffold({ description: 'Rear elevation and loading bay' });
  const signed = await signDocument(owner, scaffold, { scaffoldDescription: 'Rear elevation' });
  expect(signed.scaffold.description).toBe('Rear elevation');
});

describe('an alter booking', () => {
  const today = getLondonDate(new Date());
  const bookAlteration = (jobId) => bookMember(owner, { id: jobId }, owner, { type: 'alter', date: today });
  const listAlterations = async ({ jobId }) => (await owner.send('GET', `/alterations?jobId=${jobId}`)).items;

  test.each([
    [0, 0],
    [1, 1],
  ])('that is moved %i days after its date leaves %i alterations', async (dayCount, expectedCount) => {
    const scaffold = await createStandingScaffold();
    const booking = await bookAlteration(scaffold.jobId);
    server.time = getPastInstant(-dayCount);
    await owner.updateRecord('bookings', booking.id, { date: addDays(today, 4) });
    expect(await listAlterations(scaffold)).toHaveLength(expectedCount);
  });

  test.each([
    ['deleted', 1, ({ id }) => owner.send('DELETE', `/bookings/${id}`)],
    ['changed to an erect', 1, ({ id }) => owner.updateRecord('bookings', id, { type: 'erect' })],
    ['cancelled', 0, ({ id }) => owner.updateRecord('bookings', id, { status: 'cancelled' })],
  ])('that is %s after its day leaves %i alterations', async (_description, expectedCount, changeBooking) => {
    const scaffold = await createStandingScaffold();
    const booking = await bookAlteration(scaffold.jobId);
    server.time = getPastInstant(-1);
    await changeBooking(booking);
    expect(await listAlterations(scaffold)).toHaveLength(expectedCount);
  });

  test('does not double the alteration that a device with a fast clock recorded', async () => {
    const scaffold = await createStandingScaffold();
    const booking = await bookAlteration(scaffold.jobId);
    const doneAt = getPastInstant(-1);
    await owner.createRecord('alterations', { scaffoldId: scaffold.id, date: doneAt });
    await owner.runAction('bookings', booking.id, 'done', { doneAt });
    expect(await listAlterations(scaffold)).toHaveLength(1);
  });

  test('that was done before a standing scaffold was entered shows to a lead who cannot see it', async () => {
    const job = await createJob(owner);
    await owner.runAction('bookings', (await bookAlteration(job.id)).id, 'done');
    const scaffold = await createScaffold(owner, job, { handedOverAt: getPastInstant(3) });
    const history = { scaffold, handovers: [], inspections: [], alterations: [], bookings: [] };
    expect(deriveTag(history, today).state).toBe('altered');
  });
});

describe('a lead who has been taken off the job', async () => {
  const job = await createJob(owner);
  const booking = await bookMember(owner, job, lead);
  const photo = { jobId: job.id, fileKey: await lead.uploadMedia(await drawSitePhoto()) };
  const storedPhoto = await lead.createRecord('photos', photo);
  await owner.send('DELETE', `/bookings/${booking.id}`);

  test('delivers a queued photo', async () => {
    expect(await lead.createRecord('photos', photo)).toMatchObject(photo);
  });

  test('cannot edit a stored one', async () => {
    await expect(lead.updateRecord('photos', storedPhoto.id, { caption: 'Late' })).rejects.toThrow(/404/);
  });
});

test.each([
  ['without its dismantle booking', `planned_alterations = '[]'`],
  ['above its certificate’s class', 'load_class = 5'],
])('a scaffold stored %s is corrected at start-up', async (_description, assignment) => {
  const scaffold = await createStandingScaffold();
  await signHandover(owner, scaffold);
  const { id } = await bookMember(owner, { id: scaffold.jobId }, lead, { type: 'dismantle' });
  await server.database.$client.query(`update scaffolds set ${assignment} where id = $1`, [scaffold.id]);
  await server.restart();
  await expect
    .poll(() => owner.getRecord('scaffolds', scaffold.id), { timeout: 20_000 })
    .toMatchObject({ loadClass: 3, plannedAlterations: [{ id }] });
});
