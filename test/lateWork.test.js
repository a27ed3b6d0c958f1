/** Work queued on a device without signal, which reaches the server after the office has changed something. */
import { canConvertQuote } from '@soleboard/core/quotes/quoteState';
import { ATTEMPT_HEADER, IDEMPOTENCY_HEADER } from '@soleboard/core/records/protocol';
import { getEquipmentState } from '@soleboard/core/safety/equipmentState';
import { DAILY_REFUSAL_MAIL_LIMIT } from '@soleboard/server/records/refusedWorkMail';
import { noop, range } from 'lodash-es';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createFirm } from './faults/support/firm';
import { listItemStates, pollValue } from './faults/support/polling';
import { signInspectionWithPhoto, smallPicture } from './faults/support/siteWork';
import { createJob } from './support/fixtures';
import { createQuote, signQuoteOnDevice } from './support/quotes';
import { buildChecks, createAnswers } from './support/safety';
import { createScaffold, getPastInstant } from './support/site';
import { SyncedDevice } from './support/SyncedDevice';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer({ renderPdf: async () => Buffer.from('%PDF-1.7') });

async function startOfflineDevice(member) {
  const device = await SyncedDevice.start(member, { reportError: noop });
  device.loseSignal();
  return device;
}

async function createInspectedSite() {
  const { owner, inspector } = await createFirm(server, ['inspector']);
  const job = await createJob(owner, { inspectorId: inspector.user.id });
  const scaffold = await createScaffold(owner, job, { handedOverAt: getPastInstant(2) });
  const deactivateInspector = () => owner.updateRecord('users', inspector.user.id, { active: false });
  return { owner, inspector, scaffold, deactivateInspector };
}

describe('a scaffold taken out of use', () => {
  const buildClosure = (scaffold) => ({ scaffoldId: scaffold.id, kind: 'unsafe', date: new Date().toISOString() });

  test.each([
    ['deactivated', ({ deactivateInspector }) => deactivateInspector()],
    ['taken off the job', ({ owner, scaffold }) => owner.updateRecord('jobs', scaffold.jobId, { inspectorId: null })],
  ])('becomes unsafe although its inspector has since been %s', async (_description, removeInspector) => {
    const site = await createInspectedSite();
    const device = await startOfflineDevice(site.inspector);
    await device.createRecord('alterations', buildClosure(site.scaffold));
    await removeInspector(site);
    device.restoreSignal();
    await pollValue(() => site.owner.getRecord('scaffolds', site.scaffold.id)).toMatchObject({ status: 'unsafe' });
  });

  test('is refused if the inspector was already deactivated', async () => {
    const { inspector, scaffold, deactivateInspector } = await createInspectedSite();
    await deactivateInspector();
    await expect(inspector.createRecord('alterations', buildClosure(scaffold))).rejects.toThrow(/401.*deactivated/);
  });

  test('cannot have its note edited by a deactivated inspector', async () => {
    const { inspector, scaffold, deactivateInspector } = await createInspectedSite();
    const { id, date } = await inspector.createRecord('alterations', buildClosure(scaffold));
    await deactivateInspector();
    await expect(inspector.updateRecord('alterations', id, { date, note: 'Edited' })).rejects.toThrow(
      /401.*deactivated/,
    );
  });
});

describe('refused signed work', () => {
  const sendRefusedInspection = (member, id = randomUUID()) =>
    member.request('POST', `/inspections/${id}/sign`, {}, { [IDEMPOTENCY_HEADER]: id, [ATTEMPT_HEADER]: id });
  const listRefusalMessages = async (owner) =>
    (await owner.listRecords('messages')).filter(({ subject }) => subject.startsWith('Not saved'));

  test.each([
    ['deactivated', { active: false }],
    ['made a lead', { role: 'lead' }],
  ])('is reported to the office if its inspector had been %s', async (_description, change) => {
    const { owner, inspector, scaffold } = await createInspectedSite();
    const device = await startOfflineDevice(inspector);
    await owner.updateRecord('users', inspector.user.id, change);
    await signInspectionWithPhoto(device, scaffold.id, { result: 'unsafe' });
    device.restoreSignal();
    const mail = await server.inbox.waitForMail(owner.user.email, /^Not saved: inspection signed by Test inspector$/);
    expect(mail.text).toMatch(/UNSAFE.*14 Albion Terrace.*Rear elevation/s);
  });

  test('is reported once for a repeated request', async () => {
    const { owner, inspector } = await createFirm(server, ['inspector']);
    const id = randomUUID();
    await Promise.all([sendRefusedInspection(inspector, id), sendRefusedInspection(inspector, id)]);
    expect(await listRefusalMessages(owner)).toHaveLength(1);
  });

  test('is reported up to a daily limit for each signer', async () => {
    const { owner, inspector } = await createFirm(server, ['inspector']);
    await Promise.all(range(DAILY_REFUSAL_MAIL_LIMIT + 1).map(() => sendRefusedInspection(inspector)));
    expect(await listRefusalMessages(owner)).toHaveLength(DAILY_REFUSAL_MAIL_LIMIT);
  });

  test('is not reported if it is the office’s own', async () => {
    const { owner } = await createFirm(server);
    expect((await sendRefusedInspection(owner)).status).toBe(400);
    expect(await listRefusalMessages(owner)).toEqual([]);
  });
});

describe('a harness added on two devices', () => {
  /** The lead adds the harness and fails it, with one request for each of `signerNames`, while the owner adds it too. */
  async function failDuplicateHarness(signerNames) {
    const { owner, lead } = await createFirm(server, ['lead']);
    const device = await startOfflineDevice(lead);
    const registeredItem = await owner.createRecord('equipmentItems', { type: 'harness', serialNumber: 'H-7' });
    const item = { type: 'harness', serialNumber: 'h 7' };
    const equipmentItemId = await device.createRecord('equipmentItems', item);
    const checks = buildChecks('harness', { webbing: 'Cut' });
    const data = createAnswers('harness', { item: { ...item, id: equipmentItemId }, checks });
    const id = randomUUID();
    for (const name of signerNames) {
      const signatures = [{ name, imageKey: await device.importBytes(smallPicture, 'image/png') }];
      await device.signRecord('safetyDocs', { kind: 'harness', equipmentItemId, data, signatures }, { id });
    }
    device.restoreSignal();
    await pollValue(() => listItemStates(device)).toEqual(['refused']);
    return { owner, registeredItem };
  }

  test('is registered once', async () => {
    const { owner, registeredItem } = await failDuplicateHarness(['Danny Marsh']);
    expect(await owner.listRecords('equipmentItems')).toEqual([registeredItem]);
  });

  test('is quarantined by a check signed against the refused copy', async () => {
    const { owner, registeredItem } = await failDuplicateHarness(['Danny Marsh']);
    const { items: checks } = await owner.send('GET', `/safety-docs?equipmentItemId=${registeredItem.id}`);
    expect(getEquipmentState(registeredItem, checks, '2025-03-04').status).toBe('quarantined');
  });

  test('keeps two signatures on one check', async () => {
    const signedBy = ['Danny Marsh', 'Kyle Brennan'];
    const { owner } = await failDuplicateHarness(signedBy);
    expect(await owner.listRecords('safetyDocs')).toMatchObject([{ signedBy }]);
  });
});

test('an invoice deleted without signal frees its quote at once', async () => {
  const { owner } = await createFirm(server);
  const quote = await signQuoteOnDevice(owner, await createQuote(owner));
  const invoice = await owner.runAction('quotes', quote.id, 'convert');
  const device = await startOfflineDevice(owner);
  await device.deleteRecord('invoices', invoice.id);
  expect(device.listRecords('quotes').map(canConvertQuote)).toEqual([true]);
});
