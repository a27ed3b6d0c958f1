import { range } from 'lodash-es';
import { expect, it, vi } from 'vitest';
import { createMemoryStorage } from '../../../../test/support/memoryDevice';
import { AccountStorage } from './AccountStorage';
import { CurrentWorkIndex, MIN_HISTORY_SEGMENT_COUNT } from './CurrentWorkIndex';
import { RecordStorage } from './RecordStorage';
import { MAX_SEGMENT_LENGTH } from './segments';

const TODAY = '2027-03-10';
const JOBS_PER_SEGMENT = 4;
const DESCRIPTION = 'x'.repeat(MAX_SEGMENT_LENGTH / JOBS_PER_SEGMENT - 100);
/** Every segment starts with one live job and three closed ones. */
const JOBS = range(2 * MIN_HISTORY_SEGMENT_COUNT * JOBS_PER_SEGMENT).map((index) => ({
  id: `job-${index}`,
  status: index % JOBS_PER_SEGMENT === 0 ? 'live' : 'closed',
  description: DESCRIPTION,
}));
const LIVE_JOBS = JOBS.filter((job) => job.status === 'live');

function openTab(deviceStorage) {
  const storage = new AccountStorage(deviceStorage, 'user');
  const records = new RecordStorage(storage);
  return { records, index: new CurrentWorkIndex(storage, records) };
}

function writeJobs({ records }, jobs) {
  return records.writeChanges(jobs.map((record) => ({ collection: 'jobs', id: record.id, record })));
}

function listIds(jobs) {
  return [...jobs.values()].map(({ id }) => id).sort();
}

async function createIndexedStorage(jobs = JOBS) {
  const deviceStorage = createMemoryStorage();
  const tab = openTab(deviceStorage);
  await writeJobs(tab, jobs);
  await tab.index.rebuild(TODAY);
  return deviceStorage;
}

function countSegmentReads(getMany) {
  return getMany.mock.calls.flat(2).filter((key) => /jobs\/\d+$/.test(key)).length;
}

it('returns exactly the current jobs', async () => {
  const { jobs } = await openTab(await createIndexedStorage()).index.readTables();
  expect(listIds(jobs)).toEqual(listIds(LIVE_JOBS));
});

it('reads under a third of the segments when a quarter of the jobs are current', async () => {
  const deviceStorage = await createIndexedStorage();
  const getMany = vi.spyOn(deviceStorage, 'getMany');
  await openTab(deviceStorage).index.readTables();
  expect(countSegmentReads(getMany)).toBeLessThan(JOBS.length / JOBS_PER_SEGMENT / 3);
});

it('leaves every job to be read afterwards', async () => {
  const tab = openTab(await createIndexedStorage());
  await tab.index.readTables();
  expect(listIds((await tab.records.readTables()).jobs)).toEqual(listIds(JOBS));
});

it('is not used once another tab has written a record', async () => {
  const deviceStorage = await createIndexedStorage();
  await writeJobs(openTab(deviceStorage), [{ ...JOBS[1], status: 'live' }]);
  expect(await openTab(deviceStorage).index.readTables()).toBeNull();
});

it('is not built for a short history', async () => {
  expect(await openTab(await createIndexedStorage(JOBS.slice(0, 20))).index.readTables()).toBeNull();
});

it('loses no job when storage fills during regrouping', async () => {
  const deviceStorage = createMemoryStorage();
  const tab = openTab(deviceStorage);
  await writeJobs(tab, JOBS);
  const setMany = deviceStorage.setMany.bind(deviceStorage);
  deviceStorage.setMany = (entries) => setMany(entries).then(() => (deviceStorage.isFull = true));
  await expect(tab.index.rebuild(TODAY)).rejects.toThrow('out of space');
  expect(listIds((await openTab(deviceStorage).records.readTables()).jobs)).toEqual(listIds(JOBS));
});

it('does not regroup over another tab’s write', async () => {
  const deviceStorage = createMemoryStorage();
  const suspendedTab = openTab(deviceStorage);
  await writeJobs(suspendedTab, JOBS);
  const staleCollection = await suspendedTab.records.readCollection('jobs');
  await writeJobs(openTab(deviceStorage), [{ ...JOBS[0], status: 'struck' }]);
  await suspendedTab.records.regroupCollection('jobs', staleCollection, (job) => job.status === 'live');
  expect((await openTab(deviceStorage).records.readTables()).jobs.get(JOBS[0].id).status).toBe('struck');
});
