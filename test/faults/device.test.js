import { STORAGE_FULL_MESSAGE } from '@/services/errors';
import { isSignedWork } from '@/stores/queueStore';
import { ATTEMPT_HEADER, IDEMPOTENCY_HEADER } from '@soleboard/core/records/protocol';
import { noop } from 'lodash-es';
import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { createJob } from '../support/fixtures';
import { createScaffold } from '../support/site';
import { SyncedDevice } from '../support/SyncedDevice';
import { setUpTestServer } from '../support/testServer';
import { createFirm, openSession } from './support/firm';
import { createMemoryBrowser } from './support/memoryBrowser';
import { listClientNames, listItemStates, pollValue } from './support/polling';
import { signInspectionWithPhoto, smallPicture } from './support/siteWork';

const server = await setUpTestServer({ renderPdf: async () => Buffer.from('%PDF-1.7') });

async function startInspectorDevice() {
  const { owner, inspector } = await createFirm(server, ['inspector']);
  const scaffold = await createScaffold(owner, await createJob(owner, { inspectorId: inspector.user.id }));
  return { owner, inspector, scaffold, device: await SyncedDevice.start(inspector, { reportError: noop }) };
}

describe('with full storage', () => {
  test('a save fails with its reason and does not show', async () => {
    const { device, scaffold } = await startInspectorDevice();
    device.storage.isFull = true;
    const saving = device.saveRecord('scaffolds', scaffold.id, { description: 'Gable' });
    await expect(saving).rejects.toThrow(STORAGE_FULL_MESSAGE);
    expect(device.listRecords('scaffolds')).toMatchObject([{ description: scaffold.description }]);
  });

  test('work that was already queued still reaches the server, once', async () => {
    const { owner, device, scaffold } = await startInspectorDevice();
    device.loseSignal();
    await signInspectionWithPhoto(device, scaffold.id);
    await signInspectionWithPhoto(device, scaffold.id);
    device.storage.isFull = true;
    device.restoreSignal();
    await pollValue(() => owner.listRecords('inspections')).toHaveLength(2);

    device.storage.isFull = false;
    await device.restart();
    await device.syncAll();
    expect(await owner.listRecords('inspections')).toHaveLength(2);
  });

  test('the device says so, and catches up once there is space', async () => {
    const { owner, device, scaffold } = await startInspectorDevice();
    device.storage.isFull = true;
    await owner.updateRecord('scaffolds', scaffold.id, { description: 'Gable' });
    await pollValue(() => device.queueStore.getState().connection).toBe('storageFull');
    device.storage.isFull = false;
    await pollValue(() => device.listRecords('scaffolds')).toMatchObject([{ description: 'Gable' }]);
  });
});

describe('a refused write', () => {
  async function queueJobOfMissingClient() {
    const { owner } = await createFirm(server);
    const device = await SyncedDevice.start(owner);
    const values = { clientId: randomUUID(), siteAddress: '14 Albion Terrace', postcode: 'LS6 2QF' };
    const item = await device.saveRecord('jobs', randomUUID(), values);
    await pollValue(() => listItemStates(device)).toEqual(['refused']);
    await owner.updateRecord('clients', values.clientId, { name: 'Grace Okafor' });
    return { owner, device, item };
  }

  test('is not applied by a copy that arrives late', async () => {
    const { owner, item } = await queueJobOfMissingClient();
    await owner.request('PUT', item.path, item.body, { [IDEMPOTENCY_HEADER]: item.id, [ATTEMPT_HEADER]: item.id });
    expect(await owner.listRecords('jobs')).toEqual([]);
  });

  test('is applied when the user sends it again', async () => {
    const { owner, device, item } = await queueJobOfMissingClient();
    await device.engine.retryItem(item.id);
    await device.syncAll();
    expect(await owner.listRecords('jobs')).toHaveLength(1);
  });
});

test('an inspection is kept when its new scaffold was refused before it was signed', async () => {
  const { owner, device, scaffold } = await startInspectorDevice();
  await owner.send('DELETE', `/jobs/${scaffold.jobId}`);
  const scaffoldId = await device.createRecord('scaffolds', { jobId: scaffold.jobId, description: 'Gable' });
  await pollValue(() => listItemStates(device)).toEqual(['refused']);
  await signInspectionWithPhoto(device, scaffoldId);
  await pollValue(() => owner.listRecords('inspections')).toMatchObject([{ scaffoldId }]);
});

describe('after deactivation, signed work that was refused', () => {
  /** The inspection is refused because its signer was made a lead first. */
  async function deactivateWithRefusedInspection() {
    const { owner, inspector, device, scaffold } = await startInspectorDevice();
    device.loseSignal();
    await device.importBytes(smallPicture, 'image/png');
    await device.saveRecord('scaffolds', scaffold.id, { description: 'Gable' });
    const item = await signInspectionWithPhoto(device, scaffold.id);
    await owner.updateRecord('users', inspector.user.id, { role: 'lead', active: false });
    device.restoreSignal();
    await pollValue(() => device.sessionEnd).toBe('deactivated');
    await device.engine.stop();
    await device.engine.eraseData(isSignedWork);
    return { owner, inspector, device, item };
  }

  test('is all that stays on the device, with its photo and signature', async () => {
    const { device, item } = await deactivateWithRefusedInspection();
    const mediaKeys = [...item.body.photoKeys, item.body.signature];
    const storedNames = (await device.storage.getAllKeys()).map((key) => key.split('/').at(-1));
    expect(storedNames.sort()).toEqual([item.id, ...mediaKeys].sort());
    expect([...device.files.contents.keys()]).toEqual(mediaKeys.map((key) => expect.stringContaining(key)));
  });

  test('can be sent once the office restores access', async () => {
    const { owner, inspector, device, item } = await deactivateWithRefusedInspection();
    await owner.updateRecord('users', inspector.user.id, { role: 'inspector', active: true });
    device.member = await openSession(server, inspector.user.email);
    await device.restart();
    await device.engine.retryItem(item.id);
    await device.syncAll();
    expect(await owner.listRecords('inspections')).toMatchObject([{ signature: item.body.signature }]);
  });
});

test('a long poll ends with 401 as soon as its session is revoked', { timeout: 20_000 }, async () => {
  const { owner } = await createFirm(server);
  const lostPhone = await openSession(server, owner.user.email);
  const { cursor } = await lostPhone.send('GET', '/sync');
  const waitForChange = vi.spyOn(server.api.services.changes, 'waitForChange');
  const response = lostPhone.request('GET', `/sync?since=${cursor}&wait=25`);
  await pollValue(() => waitForChange).toHaveBeenCalled();
  await owner.send('POST', '/auth/sign-out', { everywhere: true });
  expect((await response).status).toBe(401);
});

describe('in two tabs', () => {
  async function openTwoTabs() {
    const { owner } = await createFirm(server);
    const browser = createMemoryBrowser();
    const firstTab = await SyncedDevice.start(owner, browser.openTab());
    return { owner, firstTab, secondTab: await SyncedDevice.start(owner, browser.openTab()) };
  }

  test('edits reach the server in the order that they were made, whichever tab reconnects first', async () => {
    const { owner, firstTab, secondTab } = await openTwoTabs();
    firstTab.loseSignal();
    secondTab.loseSignal();
    const id = await firstTab.createRecord('clients', { name: 'First' });
    await pollValue(() => listClientNames(secondTab)).toEqual(['First']);
    await secondTab.saveRecord('clients', id, { name: 'Second' });
    await secondTab.syncAll();
    await firstTab.syncAll();
    expect(await owner.listRecords('clients')).toMatchObject([{ name: 'Second' }]);
  });

  test('concurrent writes are all sent', async () => {
    const { owner, firstTab, secondTab } = await openTwoTabs();
    const createClients = async (tab) => {
      for (let index = 0; index < 10; index += 1) await tab.createRecord('clients', { name: `Client ${index}` });
      await tab.syncAll();
    };
    await Promise.all([createClients(firstTab), createClients(secondTab)]);
    expect(await owner.listRecords('clients')).toHaveLength(20);
  });

  test('signed work and its photos are sent after their tab closes', async () => {
    const { owner, firstTab, secondTab } = await openTwoTabs();
    const scaffold = await createScaffold(owner, await createJob(owner));
    firstTab.loseSignal();
    secondTab.loseSignal();
    const { body } = await signInspectionWithPhoto(firstTab, scaffold.id);
    await firstTab.engine.stop();
    await secondTab.syncAll();
    expect(await owner.listRecords('inspections')).toMatchObject([{ photoKeys: body.photoKeys }]);
  });

  test('a write that the other tab confirmed stays on screen until this tab catches up', async () => {
    const { firstTab, secondTab } = await openTwoTabs();
    firstTab.loseSignal();
    await firstTab.createRecord('clients', { name: 'Grace Okafor' });
    await pollValue(() => listClientNames(secondTab)).toHaveLength(1);
    await secondTab.syncAll();
    expect(listClientNames(firstTab)).toEqual(['Grace Okafor']);
  });

  test('a page that arrives late does not overwrite newer stored records', async () => {
    const { owner, firstTab, secondTab } = await openTwoTabs();
    secondTab.loseSignal();
    const { id } = await owner.createRecord('clients', { name: 'Old name' });
    const { position } = secondTab.engine.cache;
    const { changes, cursor } = await owner.send('GET', `/sync?since=${position.cursor}`);
    await owner.updateRecord('clients', id, { name: 'New name' });
    await firstTab.syncAll();
    await secondTab.engine.cache.applyPage(changes, { ...position, cursor });

    firstTab.loseSignal();
    await firstTab.restart();
    expect(listClientNames(firstTab)).toEqual(['New name']);
  });
});
