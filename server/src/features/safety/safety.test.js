import { SAFETY_KINDS } from '@soleboard/core/records/safety/safetyDoc';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { drawSitePhoto } from '../../../../dev/sample/pictures';
import { bookMember, createJob, createMember, createOwner } from '../../../../test/support/fixtures';
import { readPdfPages, readPdfText } from '../../../../test/support/pdf';
import { buildChecks, createAnswers, createSignature, signSafetyDoc } from '../../../../test/support/safety';
import { setUpTestServer } from '../../../../test/support/testServer';

const server = await setUpTestServer();
const owner = await createOwner(server, { rescuePlan: 'Ring 999.' });
const lead = await createMember(server, owner, 'lead', 'Danny Marsh');
const colleague = await createMember(server, owner, 'lead', 'Tomasz Wójcik');

async function createBookedJob() {
  const job = await createJob(owner);
  await bookMember(owner, job, lead, { gangUserIds: [lead.user.id, colleague.user.id] });
  return job;
}

const { id: jobId } = await createBookedJob();
const fetchPdf = (member, { id }) => member.send('GET', `/safety-docs/${id}/pdf`);
const getStatus = async (member, method, path, body) => (await member.request(method, path, body)).status;
const requestSigning = (member, id, body) => member.request('POST', `/safety-docs/${id}/sign`, body);

async function isSyncedTo(member, { id }) {
  const { changes } = await member.send('GET', '/sync?since=0');
  return changes.some((change) => change.id === id);
}

describe('a body with only the specified fields', () => {
  test.each(SAFETY_KINDS)('saves a draft %s and prints its free-form data', async (kind) => {
    const draft = await owner.createRecord('safetyDocs', {
      kind,
      data: { ownNotes: 'Kept as given', people: 3 },
      signedBy: [],
      pdfKey: null,
    });
    expect(draft.signedAt).toBeNull();
    expect(await readPdfText(await fetchPdf(owner, draft))).toContain('People 3 Own notes Kept as given');
  });

  test('locks when it names signers', async () => {
    const { id } = await owner.createRecord('safetyDocs', {
      kind: 'toolbox',
      jobId,
      data: {},
      signedBy: ['Lee Dawson'],
    });
    expect(
      await getStatus(owner, 'PUT', `/safety-docs/${id}`, { data: { place: 'Yard' }, signedBy: ['Lee Dawson'] }),
    ).toBe(423);
  });

  test('prints as incomplete when it names signers but lacks answers', async () => {
    const talk = await owner.createRecord('safetyDocs', { kind: 'toolbox', data: {}, signedBy: ['Lee Dawson'] });
    expect(await readPdfText(await fetchPdf(owner, talk))).toContain('Incomplete record');
  });
});

describe('signing', () => {
  test('refuses a drawn signature on an incomplete form', async () => {
    const body = {
      kind: 'powra',
      jobId,
      data: createAnswers('powra', { task: '' }),
      signatures: [await createSignature(lead)],
    };
    expect(await requestSigning(lead, randomUUID(), body)).toMatchObject({
      status: 400,
      body: { fields: { task: 'Say what the task is.' } },
    });
  });

  test('shows a signature from another device in the PDF', async () => {
    const signed = await signSafetyDoc(lead, 'safeStart', { jobId });
    await fetchPdf(lead, signed);
    const { signedBy } = await signSafetyDoc(colleague, 'safeStart', { id: signed.id, jobId });
    expect(signedBy).toEqual(['Danny Marsh', 'Tomasz Wójcik']);
    expect(await readPdfText(await fetchPdf(lead, signed))).toMatch(
      /Danny Marsh Gave the briefing.*Tomasz Wójcik Briefed/,
    );
  });

  test('keeps the bytes of the PDF stored before a later signature', async () => {
    const signed = await signSafetyDoc(lead, 'toolbox', { jobId });
    const firstPdf = await fetchPdf(lead, signed);
    const { earlierPdfKeys } = await signSafetyDoc(colleague, 'toolbox', { id: signed.id, jobId });
    const { url } = await owner.send('GET', `/media/${earlierPdfKeys[0]}`);
    expect((await owner.send('GET', url)).equals(firstPdf)).toBe(true);
  });

  test('stores a repeated signature once', async () => {
    const { id, signatures } = await signSafetyDoc(lead, 'toolbox');
    expect((await requestSigning(lead, id, { signatures })).body.signatures).toHaveLength(1);
  });

  test('refuses new text sent with a later signature', async () => {
    const { id, data } = await signSafetyDoc(lead, 'toolbox');
    const response = await requestSigning(lead, id, {
      data: { ...data, points: 'Changed' },
      signatures: [await createSignature(lead, 'Lee')],
    });
    expect(response.status).toBe(423);
  });

  test('keeps different text signed offline as one separate document', async () => {
    const job = await createBookedJob();
    const { id } = await signSafetyDoc(lead, 'toolbox', { jobId: job.id });
    const offlineVersion = { id, jobId: job.id, data: { points: 'Edited offline' }, signedAt: '2025-03-03T08:00:00Z' };
    await signSafetyDoc(colleague, 'toolbox', offlineVersion);
    await signSafetyDoc(colleague, 'toolbox', {
      ...offlineVersion,
      signatures: [await createSignature(colleague, 'Lee Dawson')],
    });
    expect((await owner.send('GET', `/safety-docs?jobId=${job.id}`)).items).toMatchObject([
      { variantOfId: id, data: { points: 'Edited offline' }, signedBy: ['Tomasz Wójcik', 'Lee Dawson'] },
      { id, data: { points: 'Never throw fittings' }, signedBy: ['Danny Marsh'] },
    ]);
  });

  test('keeps the site that the signer saw if the job is edited before the request arrives', async () => {
    const job = await createBookedJob();
    const shownParties = { job, client: await lead.getRecord('clients', job.clientId) };
    await owner.updateRecord('jobs', job.id, { siteAddress: '2 Mill Lane' });
    const { parties } = await signSafetyDoc(lead, 'powra', { jobId: job.id, shownParties });
    expect(parties.job.siteAddress).toBe('14 Albion Terrace');
  });

  test('refuses a signature made after voiding', async () => {
    const { id } = await signSafetyDoc(lead, 'toolbox');
    await owner.runAction('safetyDocs', id, 'void', { reason: 'Wrong day' });
    expect((await requestSigning(lead, id, { signatures: [await createSignature(lead, 'Lee')] })).status).toBe(422);
  });
});

describe('the rescue plan', () => {
  async function signRamsForNewCompany(rescuePlan) {
    const planOwner = await createOwner(server, { rescuePlan });
    return { planOwner, rams: await signSafetyDoc(planOwner, 'rams', { jobId: (await createJob(planOwner)).id }) };
  }

  test('prints over three pages line for line', async () => {
    const lines = Array.from(
      { length: 130 },
      (_, index) => `${index + 1}) Łukasz lowers <b>“casualty”</b> & checks 50% of *anchors*`,
    );
    const { planOwner, rams } = await signRamsForNewCompany(lines.join('\n'));
    const pages = await readPdfPages(await fetchPdf(planOwner, rams));
    const appendixPages = pages.slice(pages.findIndex((page) => page.startsWith('Appendix: rescue plan')));
    const printedLines = appendixPages.flatMap((page) => page.split('Example Scaffolding')[0].trim().split('\n'));
    expect(appendixPages).toHaveLength(3);
    expect(printedLines).toEqual(['Appendix: rescue plan', ...lines]);
  });

  test('stays as signed when the company changes it and the gang signs later', async () => {
    const { planOwner, rams } = await signRamsForNewCompany('First plan');
    await planOwner.updateRecord('companies', rams.companyId, { rescuePlan: 'Second plan' });
    await planOwner.runAction('safetyDocs', rams.id, 'sign', {
      signatures: [await createSignature(planOwner, 'Lee Dawson')],
    });
    expect(await readPdfText(await fetchPdf(planOwner, rams))).toMatch(/Lee Dawson.*Appendix: rescue plan First plan/);
  });

  test('is the one the signer saw on an offline device', async () => {
    const { data } = await signSafetyDoc(lead, 'rams', { jobId, data: { rescuePlan: '  An earlier plan\n' } });
    expect(data.rescuePlan).toBe('  An earlier plan\n');
  });

  test('is required for signing', async () => {
    await expect(signRamsForNewCompany(' \n')).rejects.toThrow(/422.*noRescuePlan/);
  });
});

describe('an accident report', async () => {
  const photoKey = await lead.uploadMedia(await drawSitePhoto());
  const report = await signSafetyDoc(lead, 'accident', { jobId, data: { photoKeys: [photoKey] } });
  await fetchPdf(lead, report);
  const { pdfKey } = await lead.getRecord('safetyDocs', report.id);
  const path = `/safety-docs/${report.id}`;

  test.each([
    ['record', path],
    ['PDF', `${path}/pdf`],
    ['stored PDF', `/media/${pdfKey}`],
    ['photo', `/media/${photoKey}`],
  ])('gives its %s to the office and the author only', async (_description, readPath) => {
    expect(await Promise.all([owner, lead, colleague].map((member) => getStatus(member, 'GET', readPath)))).toEqual([
      200, 200, 404,
    ]);
  });

  test('does not sync to the rest of the gang', async () => {
    expect([await isSyncedTo(lead, report), await isSyncedTo(colleague, report)]).toEqual([true, false]);
  });

  test('is not listed for the rest of the gang', async () => {
    expect((await colleague.listRecords('safetyDocs')).map(({ id }) => id)).not.toContain(report.id);
  });

  test('cannot be e-mailed by the rest of the gang', async () => {
    expect(await getStatus(colleague, 'POST', `${path}/email`, { to: colleague.user.email })).toBe(404);
  });

  test('cannot be read back by signing it', async () => {
    expect(
      (await requestSigning(colleague, report.id, { signatures: [await createSignature(colleague)] })).status,
    ).toBe(404);
  });
});

describe('a document with no job', () => {
  test('reaches only the people named on it', async () => {
    const talk = await signSafetyDoc(owner, 'toolbox', {
      data: { people: [{ userId: lead.user.id, name: lead.user.name }] },
    });
    expect([await isSyncedTo(lead, talk), await isSyncedTo(colleague, talk)]).toEqual([true, false]);
  });

  test('reaches everyone if it is a defect', async () => {
    expect(await isSyncedTo(colleague, await signSafetyDoc(lead, 'defect'))).toBe(true);
  });
});

describe('a defect', () => {
  const closeOut = { data: { resolution: 'Scrapped', date: '2025-03-04', note: 'Cut up and binned' } };

  test.each([
    { outcome: 'stays on devices if it is open', isOpen: true },
    { outcome: 'leaves devices if it is closed out', isOpen: false },
  ])('$outcome when its job closes', async ({ isOpen }) => {
    const job = await createJob(owner);
    const defect = await signSafetyDoc(owner, 'defect', { jobId: job.id });
    if (!isOpen) await owner.runAction('safetyDocs', defect.id, 'follow-up', closeOut);
    // Stores the PDF now, because a record written after its job closes is not archived.
    await fetchPdf(owner, defect);
    await owner.updateRecord('jobs', job.id, { status: 'closed' });
    expect(await isSyncedTo(owner, defect)).toBe(isOpen);
  });

  test('is closed out once', async () => {
    const { id } = await signSafetyDoc(lead, 'defect');
    await lead.runAction('safetyDocs', id, 'follow-up', closeOut);
    expect(await getStatus(owner, 'POST', `/safety-docs/${id}/follow-up`, closeOut)).toBe(422);
  });

  test('retires a registered item that it closes out as scrapped', async () => {
    const item = await owner.createRecord('equipmentItems', { type: 'sling', serialNumber: 'S-9' });
    const { id } = await signSafetyDoc(lead, 'defect', { equipmentItemId: item.id });
    await lead.runAction('safetyDocs', id, 'follow-up', closeOut);
    expect((await owner.getRecord('equipmentItems', item.id)).retiredOn).toBe('2025-03-04');
  });
});

describe('the registers', () => {
  test('print a failed harness as quarantined', async () => {
    const item = await owner.createRecord('equipmentItems', {
      type: 'harness',
      serialNumber: 'H-77',
      holderId: lead.user.id,
    });
    await signSafetyDoc(lead, 'harness', {
      equipmentItemId: item.id,
      data: { item, checks: buildChecks('harness', { webbing: 'Cut' }) },
    });
    const text = await readPdfText(await owner.send('GET', `/equipment-items/${item.id}/pdf`));
    expect(text).toContain('H-77 Harness Danny Marsh 3 months 3 Mar 2025 Quarantined');
  });

  test('refuse an edit that duplicates a serial number', async () => {
    await owner.createRecord('equipmentItems', { type: 'rope', serialNumber: 'R-20' });
    const { id } = await owner.createRecord('equipmentItems', { type: 'rope', serialNumber: 'R-21' });
    await expect(lead.updateRecord('equipmentItems', id, { serialNumber: 'r20' })).rejects.toThrow(
      /422.*duplicateSerialNumber/,
    );
  });

  test('allow one serial number on items of different types', async () => {
    await owner.createRecord('equipmentItems', { type: 'harness', serialNumber: 'SET-1' });
    expect(
      await getStatus(owner, 'PUT', `/equipment-items/${randomUUID()}`, { type: 'lanyard', serialNumber: 'SET-1' }),
    ).toBe(200);
  });

  test('file a late check under an item that was deleted and added again', async () => {
    const values = { type: 'harness', serialNumber: 'H-30' };
    const item = await owner.createRecord('equipmentItems', values);
    await owner.send('DELETE', `/equipment-items/${item.id}`);
    const replacement = await owner.createRecord('equipmentItems', values);
    const check = await signSafetyDoc(lead, 'harness', { equipmentItemId: item.id, data: { item } });
    expect(check.equipmentItemId).toBe(replacement.id);
  });

  test('refuse a harness check on a gin wheel', async () => {
    const item = await owner.createRecord('equipmentItems', { type: 'ginWheel', serialNumber: 'GW-1' });
    expect(
      await getStatus(owner, 'PUT', `/safety-docs/${randomUUID()}`, { kind: 'harness', equipmentItemId: item.id }),
    ).toBe(400);
  });
});

describe('a training card', async () => {
  const fileKey = await owner.uploadMedia(await drawSitePhoto());
  const card = await owner.createRecord('trainingRecords', {
    userId: lead.user.id,
    course: 'CISRS Scaffolder',
    cardNumber: '4071200',
    fileKey,
  });
  const path = `/training-records/${card.id}`;

  test.each([path, '/training-records', '/sync?since=0'])(
    'shows its number to its holder but not to a colleague at route %#',
    async (url) => {
      expect(JSON.stringify(await lead.send('GET', url))).toContain(card.cardNumber);
      const colleagueResponse = JSON.stringify(await colleague.send('GET', url));
      expect(colleagueResponse).toContain(card.course);
      expect(colleagueResponse).not.toContain(card.cardNumber);
    },
  );

  test('prints its number in its holder’s matrix but not in a colleague’s', async () => {
    expect(await readPdfText(await lead.send('GET', `${path}/pdf`))).toContain(card.cardNumber);
    expect(await readPdfText(await colleague.send('GET', `${path}/pdf`))).not.toContain(card.cardNumber);
  });

  test('shows its photo to its holder but not to a colleague', async () => {
    expect(await getStatus(lead, 'GET', `/media/${fileKey}`)).toBe(200);
    expect(await getStatus(colleague, 'GET', `/media/${fileKey}`)).toBe(404);
  });
});
