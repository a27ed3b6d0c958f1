import { addDays, getLondonDate, getLondonInstant } from '@soleboard/core/rules/calendar';
import { describe, expect, test, vi } from 'vitest';
import { ApiClient } from '../../../../dev/ApiClient';
import { extractLink } from '../../../../dev/inbox/MailInbox';
import { drawSitePhoto } from '../../../../dev/sample/pictures';
import { createJob, createMember, createOwner } from '../../../../test/support/fixtures';
import { readPdfPages, readPdfText } from '../../../../test/support/pdf';
import {
  createScaffold,
  getPastInstant,
  signHandover,
  signInspection,
  signUnsafeInspection,
  tagStateCases,
} from '../../../../test/support/site';
import { setUpTestServer } from '../../../../test/support/testServer';
import renderWithPdfmake from '../../pdf/worker';
import { companyDueListTask, dueListTask } from './dueListMail';

const renderPdf = vi.fn(renderWithPdfmake);
const server = await setUpTestServer({ renderPdf, logLevel: 'silent' });
const owner = await createOwner(server);
const visitor = new ApiClient(server.url);

async function createStandingScaffold(values) {
  return createScaffold(owner, await createJob(owner, { weeklyHireRate: 6000 }), {
    handedOverAt: getPastInstant(3),
    ...values,
  });
}

async function getPdfText(path) {
  return readPdfText(await owner.send('GET', `${path}/pdf`));
}

describe('the public tag page', () => {
  test.each(tagStateCases)('shows $title', async ({ title, isGreen = false, createInState }) => {
    const { tagCode } = await createInState(owner, await createJob(owner));
    const html = await visitor.send('GET', `/t/${tagCode}`);
    expect(html).toContain(`<h1>${title}</h1>`);
    expect(html.includes('class="state good"')).toBe(isGreen);
  });

  test('turns overdue at London midnight without any write', async () => {
    const { tagCode, handedOverAt } = await createStandingScaffold();
    const midnight = getLondonInstant(addDays(getLondonDate(handedOverAt), 8), '00:00');
    server.time = new Date(midnight.getTime() - 1).toISOString();
    expect(await visitor.send('GET', `/t/${tagCode}`)).toContain('<h1>HANDED OVER</h1>');
    server.time = midnight.toISOString();
    expect(await visitor.send('GET', `/t/${tagCode}`)).toContain('<h1>INSPECTION OVERDUE</h1>');
  });

  test('is never cached', async () => {
    const response = await visitor.request('GET', `/t/${(await createStandingScaffold()).tagCode}`);
    expect(response.headers.get('cache-control')).toBe('no-store');
  });

  test('accepts a code in lower case without its hyphen', async () => {
    const { tagCode } = await createStandingScaffold();
    expect(await visitor.send('GET', `/t/${tagCode.toLowerCase().replace('-', '')}`)).toContain(tagCode);
  });

  test('warns about the tag of a deleted scaffold', async () => {
    const { id, tagCode } = await createStandingScaffold();
    await owner.send('DELETE', `/scaffolds/${id}`);
    await expect(visitor.send('GET', `/t/${tagCode}`)).rejects.toThrow(/404.*do not use the scaffold/s);
  });

  test.each(['', '/report'])('"%s" shows the defect and nothing about the client or the price', async (suffix) => {
    const scaffold = await createStandingScaffold({ description: '<b>Rear</b>' });
    await signUnsafeInspection(owner, scaffold);
    const html = await visitor.send('GET', `/t/${scaffold.tagCode}${suffix}`);
    expect(html).toContain('Tie removed at the second lift');
    expect(html).not.toMatch(/Okafor|900123|client-|£|<b>Rear/);
  });
});

describe('PDFs', () => {
  test('an inspection report carries every Schedule 7 particular and its photos', async () => {
    const photoKeys = [await owner.uploadMedia(await drawSitePhoto())];
    const { id } = await signUnsafeInspection(owner, await createStandingScaffold(), {
      date: '2026-07-06T07:14:00Z',
      items: [{ label: 'Ties', ok: false, note: 'Tie removed', photoKeys }],
      photoKeys,
      actionTaken: 'Ladder taken away',
      inspectorPosition: 'Advanced scaffolder',
    });
    const text = await getPdfText(`/inspections/${id}`);
    for (const particular of [
      'Carried out for Grace Okafor 14 Albion Terrace, Leeds LS6 2QF',
      'Site 14 Albion Terrace',
      'Scaffold inspected Rear elevation',
      'Date 6 Jul 2026 Time 08:14',
      'found Ties: Tie removed',
      'Action taken Ladder taken away',
      'Further action needed None',
      'Sam Hartley Advanced scaffolder',
      'Photo 1: Ties',
    ]) {
      expect(text).toContain(particular);
    }
  });

  test('a failed first rendering is retried without signing again', async () => {
    const scaffold = await createStandingScaffold();
    let attemptCount = 0;
    renderPdf.mockImplementation((job) => {
      const isFirstAttempt = job.request.data.inspection?.scaffoldId === scaffold.id && ++attemptCount === 1;
      return isFirstAttempt ? Promise.reject(new Error('Simulated rendering failure')) : renderWithPdfmake(job);
    });
    const { id } = await signInspection(owner, scaffold);
    await expect
      .poll(async () => (await owner.getRecord('inspections', id)).pdfKey, { timeout: 30_000 })
      .not.toBeNull();
    expect(attemptCount).toBe(2);
  });

  test('the register lists a job’s reports in date order and marks a void one', async () => {
    const scaffold = await createStandingScaffold();
    await signUnsafeInspection(owner, scaffold, { date: '2026-02-09T09:00:00Z' });
    const { id } = await signInspection(owner, scaffold, { date: '2026-02-02T09:00:00Z' });
    await owner.runAction('inspections', id, 'void', { reason: 'Wrong scaffold' });
    expect(await getPdfText(`/jobs/${scaffold.jobId}`)).toMatch(
      /2 Feb 2026.*Void \(was safe\) Wrong scaffold.*9 Feb 2026.*Unsafe/,
    );
  });

  test('a tag is a sign with its code and maximum load, and a page of inserts', async () => {
    const { id, tagCode } = await createStandingScaffold({ loadClass: 4 });
    const pages = await readPdfPages(await owner.send('GET', `/scaffolds/${id}/pdf`));
    expect(pages).toEqual([
      expect.stringMatching(new RegExp(`${tagCode}.*3\\.0 kN/m`, 's')),
      expect.stringContaining('Cut these out'),
    ]);
  });
});

describe('countersigning', () => {
  async function sendLink(body) {
    const photoKeys = [await owner.uploadMedia(await drawSitePhoto())];
    const scaffold = await createScaffold(owner, await createJob(owner));
    const { id } = await signHandover(owner, scaffold, { clientName: '', clientSignature: null, photoKeys });
    return { id, ...(await owner.runAction('handovers', id, 'send', body)) };
  }
  const postForm = (url, values) => visitor.request('POST', `${url}/sign`, new URLSearchParams(values));

  test('the link can be e-mailed', async () => {
    const { url } = await sendLink({ to: 'site.manager@example.com' });
    expect(extractLink(await server.inbox.waitForMail('site.manager@example.com'))).toBe(url);
  });

  test('opening the link signs nothing', async () => {
    const { id, url } = await sendLink();
    expect(await visitor.send('GET', url)).toContain('Accept the scaffold');
    expect((await owner.getRecord('handovers', id)).clientSignedAt).toBeNull();
  });

  test('signing adds the client to the certificate and keeps the earlier PDF', async () => {
    const { id, url } = await sendLink();
    expect(await getPdfText(`/handovers/${id}`)).toContain('Not present at handover');
    const { pdfKey } = await owner.getRecord('handovers', id);
    await postForm(url, { name: 'Łucja Wójcik', strokes: '10,10 200,120' });
    expect(await getPdfText(`/handovers/${id}`)).toContain('Łucja Wójcik For the client, signed online');
    expect((await owner.getRecord('handovers', id)).originalPdfKey).toBe(pdfKey);
  });

  test('of two simultaneous signatures, one is kept', async () => {
    const { url } = await sendLink();
    const responses = await Promise.all([postForm(url, { name: 'First' }), postForm(url, { name: 'Second' })]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
  });

  test('a dot is refused and the typed name is kept', async () => {
    const response = await postForm((await sendLink()).url, { name: 'Dean Foster', strokes: '10,10 11,11' });
    expect(response.status).toBe(400);
    expect(response.body).toMatch(/A dot is not enough.*value="Dean Foster"/);
  });

  test('a void certificate cannot be signed', async () => {
    const { id, url } = await sendLink();
    await owner.runAction('handovers', id, 'void', { reason: 'Wrong loading' });
    expect((await postForm(url, {})).status).toBe(410);
  });
});

describe('the 08:00 e-mail', () => {
  /** Creates a company whose inspector has two scaffolds due and one not yet due. */
  async function createCompanyWithDueList() {
    const companyOwner = await createOwner(server);
    const inspector = await createMember(server, companyOwner, 'inspector');
    const job = await createJob(companyOwner, { inspectorId: inspector.user.id });
    for (const [description, age] of Object.entries({ Front: 7, Gable: 9, Chimney: 6 })) {
      await createScaffold(companyOwner, job, { description, handedOverAt: getPastInstant(age) });
    }
    const runTask = () => companyDueListTask.run(server.api.services, { companyId: job.companyId });
    const listRecipients = async () =>
      (await companyOwner.listRecords('messages'))
        .filter(({ subject }) => /due today/.test(subject))
        .map(({ to }) => to);
    return { companyOwner, inspector, runTask, listRecipients };
  }

  test('several servers send each person one list a day', async () => {
    const { inspector, runTask, listRecipients } = await createCompanyWithDueList();
    await Promise.all([runTask(), runTask(), runTask()]);
    expect(await listRecipients()).toEqual([inspector.user.email]);
    server.time = getPastInstant(-1);
    await runTask();
    expect(await listRecipients()).toHaveLength(2);
  });

  test('a person can turn it off', async () => {
    const { inspector, runTask, listRecipients } = await createCompanyWithDueList();
    await inspector.updateRecord('reminderPreferences', inspector.user.id, { isEmailEnabled: false });
    await runTask();
    expect(await listRecipients()).toEqual([]);
  });

  test('nobody can turn it off for someone else', async () => {
    const inspector = await createMember(server, owner, 'inspector');
    const update = inspector.updateRecord('reminderPreferences', owner.user.id, { isEmailEnabled: false });
    await expect(update).rejects.toThrow(/returned 403/);
  });

  test('it goes to the office when the inspector has left', async () => {
    const { companyOwner, inspector, runTask, listRecipients } = await createCompanyWithDueList();
    await createMember(server, companyOwner, 'inspector', 'Not on this job');
    await companyOwner.updateRecord('users', inspector.user.id, { active: false });
    await runTask();
    expect(await listRecipients()).toEqual([companyOwner.user.email]);
  });

  test('it lists only what is due, overdue first', async () => {
    const { inspector } = await createCompanyWithDueList();
    await dueListTask.run(server.api.services, {});
    const mail = await server.inbox.waitForMail(inspector.user.email, /^2 inspections due today$/);
    expect(mail.text).toMatch(/Gable · 2 days overdue.*Front · Due today/s);
  });
});
