import { planDeletion } from '@/services/sync/buildWrites';
import { CompanyRecords } from '@soleboard/server/records/CompanyRecords';
import { noop, sortBy, times } from 'lodash-es';
import { setImmediate as yieldToEventLoop, setTimeout as sleep } from 'node:timers/promises';
import { expect, vi } from 'vitest';
import { bookMember, createJob } from '../../support/fixtures';
import { createMemoryStorage } from '../../support/memoryDevice';
import { createQuote } from '../../support/quotes';
import { createScaffold } from '../../support/site';
import { SyncedDevice } from '../../support/SyncedDevice';
import { createFirm } from '../support/firm';
import { actions } from './actions';
import { FaultyNetwork } from './FaultyNetwork';
import { assertInvariants, assertSameRecords, listScreenRecords } from './invariants';
import { SeededRandom } from './SeededRandom';

const STEP_COUNT = 24;
/** A restart costs about as much CPU as a seed, so only every sixth seed has one. */
const SERVER_RESTART_INTERVAL = 6;
const PROBABILITIES = { loseSignal: 0.12, restoreSignal: 0.35, crashDevice: 0.1, waitForQueue: 0.35 };
const WAIT_OPTIONS = { timeout: 120_000, interval: 10 };

/** Each write yields first, so that a crash can fall between two writes. */
function createYieldingStorage(values) {
  const storage = createMemoryStorage(values);
  return {
    ...storage,
    setMany: (entries) => yieldToEventLoop().then(() => storage.setMany(entries)),
    removeMany: (keys) => yieldToEventLoop().then(() => storage.removeMany(keys)),
  };
}

/** The new engine starts from a snapshot of the storage, so whatever the old one was still writing is lost. */
function crashDevice(device) {
  device.storage = createYieldingStorage(new Map(device.storage.values));
  return device.restart();
}

function waitForQueue(device) {
  return vi.waitUntil(() => device.engine.queue.items.every((item) => item.state === 'refused'), WAIT_OPTIONS);
}

function listTargets(device, { target, isSiteWork, isDeletion, isEligible = () => true }) {
  if (device.member.user.role === 'inspector' && !isSiteWork) return [];
  const isDeletable = (record) => !record.signedAt && planDeletion(device.recordStore.getState(), target, record.id);
  return sortBy(device.listRecords(target).filter(isDeletion ? isDeletable : isEligible), 'createdAt');
}

/** Compares the device with a fresh download at the same revision. Background tasks may still be committing. */
async function assertMatchesServer(device) {
  const page = await vi.waitUntil(async () => {
    const download = await device.member.send('GET', '/sync');
    await vi.waitUntil(() => device.engine.cache.position.cursor >= download.cursor, WAIT_OPTIONS);
    return device.engine.cache.position.cursor === download.cursor && download;
  }, WAIT_OPTIONS);
  assertSameRecords(listScreenRecords(device), page.changes, `records of the ${device.member.user.role}`);
}

/** One company's owner, manager and inspector. The seed fixes the random choices, but not the timing of real I/O. */
export class Simulation {
  writes = [];
  /** `{ actor, name }` for each action, crash and restart, in order. */
  events = [];
  offlineDevices = new Set();

  constructor(server, seed) {
    this.server = server;
    this.random = new SeededRandom(`steps ${seed}`);
    this.network = new FaultyNetwork(new SeededRandom(`network ${seed}`));
    this.restartStepIndex = seed % SERVER_RESTART_INTERVAL === 0 ? this.random.drawInteger(0, STEP_COUNT - 1) : null;
  }

  async run() {
    await this.createDevices();
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) await this.runStep(stepIndex);
    for (const device of this.offlineDevices) device.restoreSignal();
    await Promise.all(this.devices.map(waitForQueue));
    await this.network.stopFaults();

    for (const device of this.devices) await assertMatchesServer(device);
    expect(this.network.serverErrors).toEqual([]);
    const [{ member, recordStore }] = this.devices;
    const records = new CompanyRecords(this.server.api.services, member.user.companyId);
    const writes = this.writes.map((write) => ({ ...write, successes: this.network.listSuccessBodies(write.id) }));
    await assertInvariants({ writes, tables: recordStore.getState(), records });
  }

  async createDevices() {
    const { owner, manager, inspector } = await createFirm(this.server, ['manager', 'inspector']);
    const job = await createJob(owner);
    await bookMember(owner, job, inspector);
    await createScaffold(owner, job);
    await createQuote(owner, { jobId: job.id });
    this.siteUserId = inspector.user.id;
    const options = {
      sendRequest: this.network.sendRequest,
      backoff: { firstDelayMs: 10, maxDelayMs: 500 },
      reportError: noop,
    };
    this.devices = [owner, manager, inspector].map(
      (member) => new SyncedDevice(member, { ...options, storage: createYieldingStorage() }),
    );
    await Promise.all(this.devices.map((device) => device.restart()));
    await vi.waitUntil(() => this.devices.every((device) => device.queueStore.getState().syncedAt), WAIT_OPTIONS);
  }

  async runStep(stepIndex) {
    const { random } = this;
    const device = random.drawItem(this.devices);
    this.varySignal(device);
    await this.runAction(device, `Step ${stepIndex}`);
    await sleep(random.drawInteger(0, 10));
    if (stepIndex === this.restartStepIndex) {
      this.events.push({ actor: 'server', name: 'restart server' });
      await this.server.restart();
    }
    if (random.drawBoolean(PROBABILITIES.crashDevice)) {
      this.logEvent(device, 'crash device');
      await crashDevice(device);
    }
    if (random.drawBoolean(PROBABILITIES.waitForQueue) && !this.offlineDevices.has(device)) await waitForQueue(device);
  }

  varySignal(device) {
    const change = this.offlineDevices.has(device) ? 'restoreSignal' : 'loseSignal';
    if (!this.random.drawBoolean(PROBABILITIES[change])) return;
    this.logEvent(device, change);
    if (change === 'loseSignal') this.offlineDevices.add(device);
    else this.offlineDevices.delete(device);
    device[change]();
  }

  async runAction(device, text) {
    const possibleActions = actions.filter((action) => listTargets(device, action).length > 0);
    const action = this.random.drawItem(possibleActions.flatMap((entry) => times(entry.weight, () => entry)));
    if (!action) return;
    const record = this.random.drawItem(listTargets(device, action));
    const item = await action.run({ device, record, text, siteUserId: this.siteUserId });
    const [{ collection, id: recordId }] = item.effects;
    this.logEvent(device, action.name, item);
    this.writes.push({ ...item, device, collection, recordId });
  }

  logEvent(device, name, item) {
    this.events.push({ actor: device.member.user.role, name, item });
  }

  /** Returns one line for each event, with the statuses that the server gave its write. */
  formatTrace() {
    const formatEvent = ({ actor, name, item }) => {
      const statuses = this.network.listReplies(item?.id).map(({ status, body }) => body.code ?? status);
      return [actor, name, item?.path, ...statuses].join(' ');
    };
    return this.events.map(formatEvent).join('\n');
  }
}
