import { IDEMPOTENCY_HEADER } from '@soleboard/core/records/protocol';
import { AxiosError, getAdapter } from 'axios';
import { noop } from 'lodash-es';
import { setTimeout as sleep } from 'node:timers/promises';

export const FAULTS = ['dropRequest', 'dropReply', 'repeatRequest', 'delayPastTimeout', 'delayRequest', 'delayReply'];
const FAULT_PROBABILITY = 0.3;
const MAX_DELAY_MS = 80;

const sendOverHttp = getAdapter('http');

/** An axios adapter that injects faults, and records every answer that the server gives to a queued write. */
export class FaultyNetwork {
  isFaulty = true;
  /** Lists of `{ status, body }` by idempotency key, including replies that the device never received. */
  repliesByKey = new Map();
  serverErrors = [];
  injectedFaults = [];
  delayedRequests = [];

  constructor(random) {
    this.random = random;
  }

  sendRequest = async (config) => {
    const fault = this.isFaulty && this.random.drawBoolean(FAULT_PROBABILITY) ? this.random.drawItem(FAULTS) : null;
    const delayMs = this.random.drawInteger(1, MAX_DELAY_MS);
    const createNetworkError = () => new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (fault) this.injectedFaults.push(fault);

    if (fault === 'repeatRequest' || fault === 'delayPastTimeout') this.deliverCopy(config, delayMs);
    if (fault === 'dropRequest' || fault === 'delayPastTimeout') throw createNetworkError();
    if (fault === 'delayRequest') await sleep(delayMs);
    return this.deliverRequest(config).finally(async () => {
      if (fault === 'dropReply') throw createNetworkError();
      if (fault === 'delayReply') await sleep(delayMs);
    });
  };

  listReplies(key) {
    return this.repliesByKey.get(key) ?? [];
  }

  listSuccessBodies(key) {
    return this.listReplies(key).flatMap(({ status, body }) => (status === 200 ? [body] : []));
  }

  /** Stops injecting faults, and waits until every delayed copy has arrived. */
  async stopFaults() {
    this.isFaulty = false;
    await Promise.all(this.delayedRequests);
  }

  /** The device cannot abort the copy, and never sees its reply. A copy of a read would have no effect. */
  deliverCopy(config, delayMs) {
    if (config.method === 'get') return;
    const copy = { ...config, headers: config.headers.concat(), signal: undefined };
    this.delayedRequests.push(sleep(delayMs).then(() => this.deliverRequest(copy).catch(noop)));
  }

  async deliverRequest(config) {
    try {
      const response = await sendOverHttp(config);
      this.recordReply(config, response);
      return response;
    } catch (error) {
      if (error.response) this.recordReply(config, error.response);
      throw error;
    }
  }

  recordReply(config, { status, data }) {
    if (status === 500) this.serverErrors.push(`${config.method} ${config.url}`);
    const key = config.headers.get(IDEMPOTENCY_HEADER);
    if (!key || !data || status >= 500) return;
    this.repliesByKey.set(key, [...this.listReplies(key), { status, body: JSON.parse(data) }]);
  }
}
