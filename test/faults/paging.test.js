import { noop } from 'lodash-es';
import { expect, test } from 'vitest';
import { SyncedDevice } from '../support/SyncedDevice';
import { setUpTestServer } from '../support/testServer';
import { createFirm } from './support/firm';
import { pollValue } from './support/polling';

/** Three pages of the feed. */
const CLIENT_COUNT = 4500;

const server = await setUpTestServer();

/** Inserts the clients directly, which is far quicker than the API. */
async function createPagedFirm() {
  const firm = await createFirm(server, ['manager']);
  await server.database.$client.query(
    `with counter as (update revision_counters set revision = revision + $2 where company_id = $1 returning revision)
     insert into clients (id, company_id, sync_revision, created_at, updated_at, name)
     select gen_random_uuid(), $1, revision - $2 + number, now(), now(), 'Client ' || number
     from counter, generate_series(1, $2) as number`,
    [firm.owner.user.companyId, CLIENT_COUNT],
  );
  return firm;
}

/** Returns a device that has stored the feed's first page and cannot fetch the second. */
async function startInterruptedDevice(member) {
  const shouldDropRequest = (config) => config.params.since > 0;
  const device = new SyncedDevice(member, { shouldDropRequest, reportError: noop });
  await device.restart();
  await pollValue(() => device.queueStore.getState().connection).toBe('offline');
  expect(device.listRecords('clients').length).toBeGreaterThan(0);
  return device;
}

async function finishFirstSync(device) {
  device.restoreSignal();
  await pollValue(() => device.queueStore.getState().syncedAt).not.toBeNull();
  await device.restart();
}

test('a first sync that loses signal between pages ends with every record', async () => {
  const device = await startInterruptedDevice((await createPagedFirm()).owner);
  await finishFirstSync(device);
  expect(device.listRecords('clients')).toHaveLength(CLIENT_COUNT);
});

test('a page that could not be stored is fetched again', async () => {
  const device = await startInterruptedDevice((await createPagedFirm()).owner);
  device.storage.isFull = true;
  device.restoreSignal();
  await pollValue(() => device.queueStore.getState().connection).toBe('storageFull');
  device.storage.isFull = false;
  await finishFirstSync(device);
  expect(device.listRecords('clients')).toHaveLength(CLIENT_COUNT);
});

test('a change of role between pages discards the pages already stored', async () => {
  const { owner, manager } = await createPagedFirm();
  const device = await startInterruptedDevice(manager);
  await owner.updateRecord('users', manager.user.id, { role: 'lead' });
  await finishFirstSync(device);
  expect(device.listRecords('clients')).toEqual([]);
});
