import { countBy, range } from 'lodash-es';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { actions } from './simulation/actions';
import { FAULTS } from './simulation/FaultyNetwork';
import { Simulation } from './simulation/Simulation';

const SEED_TIMEOUT_MS = 300_000;
const [firstSeed, lastSeed = firstSeed] = (process.env.SEEDS ?? '1-12').split('-').map(Number);

// PDF layout and SMTP have their own tests, and would take most of a seed's time.
const server = await setUpTestServer({
  renderPdf: async () => Buffer.from('%PDF-1.7'),
  mailer: { send: async () => undefined },
});
const eventNames = [];

test.for(range(firstSeed, lastSeed + 1))(
  'seed %i: three devices agree with the server, and no acknowledged or signed record is lost or doubled',
  { timeout: SEED_TIMEOUT_MS },
  async (seed, { onTestFailed }) => {
    const simulation = new Simulation(server, seed);
    onTestFailed(() => console.error(simulation.formatTrace()));
    await simulation.run();
    eventNames.push(...simulation.events.map(({ name }) => name), ...simulation.network.injectedFaults);
  },
);

test.runIf(lastSeed - firstSeed >= 10)('the seeds include every fault, and signing, converting and paying', () => {
  if (process.env.SEEDS) console.info(countBy(eventNames));
  const commonActionNames = actions.filter(({ weight }) => weight > 1).map(({ name }) => name);
  const expectedNames = [...FAULTS, ...commonActionNames, 'sign inspection', 'crash device', 'restart server'];
  expect(eventNames).toEqual(expect.arrayContaining(expectedNames));
});
