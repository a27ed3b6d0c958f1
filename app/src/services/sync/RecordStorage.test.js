import { describe, expect, it } from 'vitest';
import { createMemoryStorage } from '../../../../test/support/memoryDevice';
import { AccountStorage } from './AccountStorage';
import { RecordStorage } from './RecordStorage';

function openTab(deviceStorage) {
  return new RecordStorage(new AccountStorage(deviceStorage, 'user'));
}

function createChange(id) {
  return { collection: 'jobs', id, record: { id } };
}

async function readStoredIds(deviceStorage) {
  return [...(await openTab(deviceStorage).readTables()).jobs.keys()];
}

it('keeps a record that another tab added to the same segment', async () => {
  const deviceStorage = createMemoryStorage();
  const firstTab = openTab(deviceStorage);
  await firstTab.writeChanges([createChange('first')]);
  await openTab(deviceStorage).writeChanges([createChange('second')]);
  await firstTab.writeChanges([createChange('third')]);
  expect(await readStoredIds(deviceStorage)).toEqual(['first', 'second', 'third']);
});

it('does not carry a failed write into the next one', async () => {
  const deviceStorage = createMemoryStorage();
  const tab = openTab(deviceStorage);
  await tab.writeChanges([createChange('first')]);
  deviceStorage.isFull = true;
  await expect(tab.writeChanges([createChange('failed')])).rejects.toThrow('out of space');
  deviceStorage.isFull = false;
  await tab.writeChanges([createChange('third')]);
  expect(await readStoredIds(deviceStorage)).toEqual(['first', 'third']);
});

describe('a segment stored in device format 1', () => {
  const job = { id: 'stored', siteAddress: '14 Albion Terrace', hireStart: null };

  async function createFormat1Storage() {
    const deviceStorage = createMemoryStorage();
    await deviceStorage.setMany({
      'v1/user/segments/jobs/versions': '["version"]',
      'v1/user/segments/jobs/0': JSON.stringify([job]),
    });
    return deviceStorage;
  }

  it('opens whole', async () => {
    const { jobs } = await openTab(await createFormat1Storage()).readTables();
    expect([...jobs.values()]).toStrictEqual([job]);
  });

  it('keeps its records when it is next written', async () => {
    const deviceStorage = await createFormat1Storage();
    await openTab(deviceStorage).writeChanges([createChange('added')]);
    const { jobs } = await openTab(deviceStorage).readTables();
    expect([...jobs.values()]).toStrictEqual([job, { id: 'added' }]);
  });
});
