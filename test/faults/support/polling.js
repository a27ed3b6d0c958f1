import { expect } from 'vitest';

const POLL_TIMEOUT_MS = 40_000;

export function pollValue(getValue) {
  return expect.poll(getValue, { timeout: POLL_TIMEOUT_MS });
}

export function listItemStates(device) {
  return device.engine.queue.items.map((item) => item.state);
}

export function listClientNames(device) {
  return device
    .listRecords('clients')
    .map((client) => client.name)
    .sort();
}
