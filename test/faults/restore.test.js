import { noop } from 'lodash-es';
import { beforeAll, describe, expect, test } from 'vitest';
import { copyDatabase, dropDatabase } from '../../dev/database';
import { createJob } from '../support/fixtures';
import { createScaffold } from '../support/site';
import { SyncedDevice } from '../support/SyncedDevice';
import { setUpTestServer } from '../support/testServer';
import { createFirm } from './support/firm';
import { listClientNames, listItemStates, pollValue } from './support/polling';
import { signInspectionWithPhoto } from './support/siteWork';

const server = await setUpTestServer({ renderPdf: async () => Buffer.from('%PDF-1.7'), logLevel: 'silent' });
const { owner } = await createFirm(server);
const scaffold = await createScaffold(owner, await createJob(owner, { client: { name: 'Backed up' } }));
const databaseUrl = server.environment.DATABASE_URL;
const backupUrl = databaseUrl.replace('soleboard_test_', 'soleboard_backup_');

beforeAll(async () => {
  await server.restart(() => copyDatabase(databaseUrl, backupUrl));
  return () => dropDatabase(backupUrl);
});

function restoreBackup() {
  return server.restart(() => dropDatabase(databaseUrl).then(() => copyDatabase(backupUrl, databaseUrl)));
}

/** Edits the scaffold until the company's counter has passed `revision`. */
async function advanceCounterPast(revision) {
  let record = scaffold;
  while (record.syncRevision <= revision) {
    record = await owner.updateRecord('scaffolds', scaffold.id, { description: `Edit ${record.syncRevision}` });
  }
}

describe('after a backup is restored', () => {
  test('delivered but unconfirmed work is sent again, with its photos, before later writes', async () => {
    const device = await SyncedDevice.start(owner, { reportError: noop });
    device.shouldDropRequest = ({ url }) => url === '/sync';
    device.engine.reconnect();
    await device.saveRecord('scaffolds', scaffold.id, { loadClass: 2 });
    const { body } = await signInspectionWithPhoto(device, scaffold.id);
    await pollValue(() => listItemStates(device)).toEqual(['delivered', 'delivered']);
    device.loseSignal();
    await device.saveRecord('scaffolds', scaffold.id, { loadClass: 4 });
    await restoreBackup();
    await advanceCounterPast(device.engine.queue.items[1].revision);

    await device.syncAll();
    expect(await owner.listRecords('inspections')).toMatchObject([{ photoKeys: body.photoKeys }]);
    expect(await owner.getRecord('scaffolds', scaffold.id)).toMatchObject({ loadClass: 4 });
  });

  test('a device drops the lost records, even once the counter has passed its cursor', async () => {
    await owner.createRecord('clients', { name: 'Lost' });
    const device = await SyncedDevice.start(owner, { reportError: noop });
    device.loseSignal();
    await restoreBackup();
    await owner.createRecord('clients', { name: 'Created afterwards' });
    await advanceCounterPast(device.engine.cache.position.cursor);

    device.restoreSignal();
    await pollValue(() => listClientNames(device)).toEqual(['Backed up', 'Created afterwards']);
  });
});
