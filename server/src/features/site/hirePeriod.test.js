import { getLondonDate } from '@soleboard/core/rules/calendar';
import { beforeEach, describe, expect, test } from 'vitest';
import { createJob, createOwner } from '../../../../test/support/fixtures';
import { createInvoice } from '../../../../test/support/money';
import { createScaffold, getPastInstant, signHandover, signInspection } from '../../../../test/support/site';
import { setUpTestServer } from '../../../../test/support/testServer';

const server = await setUpTestServer();
const owner = await createOwner(server);
let job;
let front;
let frontHandover;

const getPastDate = (dayCount) => getLondonDate(getPastInstant(dayCount));
const fetchJob = () => owner.getRecord('jobs', job.id);
const updateJob = (values) => owner.updateRecord('jobs', job.id, values);
const handOverScaffold = (scaffold, dayCount) => signHandover(owner, scaffold, { signedAt: getPastInstant(dayCount) });
const strikeScaffold = ({ id }, dayCount) =>
  owner.updateRecord('scaffolds', id, { struckAt: getPastInstant(dayCount) });
const voidHandover = ({ id }) => owner.runAction('handovers', id, 'void', { reason: 'Signed in error' });

beforeEach(async () => {
  job = await createJob(owner);
  front = await createScaffold(owner, job);
  frontHandover = await handOverScaffold(front, 98);
});

describe('a handover after the last strike', () => {
  test.each([
    ['the same day', 70],
    ['the next day', 69],
  ])('resumes the hire on %s', async (_description, dayCount) => {
    await strikeScaffold(front, 70);
    await handOverScaffold(await createScaffold(owner, job), dayCount);
    expect(await fetchJob()).toMatchObject({ status: 'live', hireStart: getPastDate(98), offHireDate: null });
  });

  test('keeps offHireDate after a gap', async () => {
    await strikeScaffold(front, 70);
    await handOverScaffold(await createScaffold(owner, job), 68);
    expect(await fetchJob()).toMatchObject({ status: 'live', offHireDate: getPastDate(70) });
  });

  test('keeps a typed offHireDate', async () => {
    await updateJob({ offHireDate: getPastDate(69) });
    await strikeScaffold(front, 70);
    await handOverScaffold(await createScaffold(owner, job), 70);
    expect((await fetchJob()).offHireDate).toBe(getPastDate(69));
  });
});

describe('setting a closed job to live', () => {
  test('clears the offHireDate that closing set', async () => {
    await updateJob({ status: 'closed' });
    expect((await updateJob({ status: 'live' })).offHireDate).toBeNull();
  });

  test('keeps a typed offHireDate', async () => {
    await updateJob({ status: 'closed', offHireDate: getPastDate(2) });
    expect((await updateJob({ status: 'live' })).offHireDate).toBe(getPastDate(2));
  });

  test('keeps the strike date if no scaffold is standing', async () => {
    await strikeScaffold(front, 70);
    await updateJob({ status: 'closed' });
    expect((await updateJob({ status: 'live' })).offHireDate).toBe(getPastDate(70));
  });
});

describe('voiding the first handover', () => {
  test('clears hireStart if no handover remains', async () => {
    await voidHandover(frontHandover);
    expect((await fetchJob()).hireStart).toBeNull();
  });

  test('lets the next handover start the hire', async () => {
    await voidHandover(frontHandover);
    await handOverScaffold(front, 28);
    expect((await fetchJob()).hireStart).toBe(getPastDate(28));
  });

  test('moves hireStart to the earliest remaining handover', async () => {
    await handOverScaffold(front, 28);
    await handOverScaffold(await createScaffold(owner, job), 35);
    await voidHandover(frontHandover);
    expect((await fetchJob()).hireStart).toBe(getPastDate(35));
  });

  test('keeps a typed hireStart', async () => {
    await updateJob({ hireStart: getPastDate(90) });
    await voidHandover(frontHandover);
    expect((await fetchJob()).hireStart).toBe(getPastDate(90));
  });

  test.each([
    ['the scaffold was inspected', () => signInspection(owner, front, { date: getPastInstant(91) })],
    [
      'hire was invoiced',
      () => createInvoice(owner, job, { hireWeeksFrom: getPastDate(98), hireWeeksTo: getPastDate(92) }),
    ],
  ])('keeps hireStart through a replacement if %s', async (_description, recordUse) => {
    await recordUse();
    await voidHandover(frontHandover);
    await signHandover(owner, front);
    expect((await fetchJob()).hireStart).toBe(getPastDate(98));
  });
});

describe('a scaffold that was never handed over', () => {
  let unbuilt;

  beforeEach(async () => {
    unbuilt = await createScaffold(owner, job);
    await strikeScaffold(front, 70);
  });

  test('does not keep the hire running', async () => {
    expect(await fetchJob()).toMatchObject({ status: 'live', offHireDate: getPastDate(70) });
  });

  test('does not extend the hire when it is struck later', async () => {
    await strikeScaffold(unbuilt, 1);
    expect(await fetchJob()).toMatchObject({ status: 'struck', offHireDate: getPastDate(70) });
  });

  test('leaves the job struck when it is deleted', async () => {
    await owner.send('DELETE', `/scaffolds/${unbuilt.id}`);
    expect((await fetchJob()).status).toBe('struck');
  });
});

describe('the end of the hire', () => {
  test('is the last strike once the only standing scaffold is deleted', async () => {
    const duplicate = await createScaffold(owner, job, { handedOverAt: getPastInstant(98) });
    await strikeScaffold(front, 70);
    await owner.send('DELETE', `/scaffolds/${duplicate.id}`);
    expect((await fetchJob()).offHireDate).toBe(getPastDate(70));
  });

  test('is the last strike when a job is closed without an offHireDate', async () => {
    await strikeScaffold(front, 70);
    await updateJob({ status: 'live', offHireDate: null });
    expect((await updateJob({ status: 'closed' })).offHireDate).toBe(getPastDate(70));
  });

  test('moves back to a strike that syncs after the job was marked struck', async () => {
    await updateJob({ status: 'struck' });
    await strikeScaffold(front, 3);
    expect((await fetchJob()).offHireDate).toBe(getPastDate(3));
  });

  test('stays on a typed date when an earlier strike syncs', async () => {
    await updateJob({ status: 'struck', offHireDate: getPastDate(1) });
    await strikeScaffold(front, 3);
    expect((await fetchJob()).offHireDate).toBe(getPastDate(1));
  });

  test('stays on the day the job was marked struck when a later strike is recorded', async () => {
    server.time = getPastInstant(10);
    await updateJob({ status: 'struck' });
    server.time = null;
    await strikeScaffold(front, 3);
    expect((await fetchJob()).offHireDate).toBe(getPastDate(10));
  });
});

test('reopening a job that has no scaffolds keeps its offHireDate', async () => {
  job = await createJob(owner, { hireStart: getPastDate(70) });
  await updateJob({ status: 'closed', offHireDate: getPastDate(0) });
  expect((await updateJob({ status: 'live' })).offHireDate).toBe(getPastDate(0));
});

test('voiding the certificate of the last standing scaffold does not end the hire', async () => {
  const rearHandover = await handOverScaffold(await createScaffold(owner, job), 20);
  await strikeScaffold(front, 14);
  await voidHandover(rearHandover);
  expect((await fetchJob()).offHireDate).toBeNull();
});

test('an inspection on the day of the void keeps hireStart', async () => {
  await signInspection(owner, front);
  await voidHandover(frontHandover);
  await signHandover(owner, front);
  expect((await fetchJob()).hireStart).toBe(getPastDate(98));
});
