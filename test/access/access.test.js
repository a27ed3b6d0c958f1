import { collectMediaKeys } from '@soleboard/core/records/mediaKeys';
import { mapValues } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { ApiClient, signIn } from '../../dev/ApiClient';
import { loadSampleCompany } from '../../dev/sample/loadSampleCompany';
import { bookMember, createEmail, createMember, createOwner } from '../support/fixtures';
import { readPdfText } from '../support/pdf';
import { setUpTestServer } from '../support/testServer';
import { addMarkedPrices, findMarkedPrices, markedPrices } from './pricedJob';
import { collectionRules, PUBLIC, routeExpectations, SESSION, STAFF, TOKEN } from './routeExpectations';
import { callRoute, listRoutes } from './routes';

const server = await setUpTestServer();
const routes = listRoutes(server);
const sampleOwner = await loadSampleCompany(server);
const pricedJob = (await sampleOwner.listRecords('jobs')).find(({ siteAddress }) =>
  siteAddress.startsWith('Mill Lane'),
);
await addMarkedPrices(sampleOwner, pricedJob);
await addRecordsMissingFromSample();
const sampleRecords = {};
for (const path of Object.keys(collectionRules)) {
  sampleRecords[path] = (await sampleOwner.send('GET', `/${path}?limit=500`)).items;
}

async function addRecordsMissingFromSample() {
  await sampleOwner.send('POST', '/invites', { email: createEmail(), name: 'New Starter', role: 'lead' });
  await sampleOwner.updateRecord('reminderPreferences', sampleOwner.user.id, {});
  const [scaffold] = await sampleOwner.listRecords('scaffolds');
  await sampleOwner.createRecord('alterations', { scaffoldId: scaffold.id, date: new Date().toISOString() });
  const lines = [{ desc: 'Mistake', qty: 1, unitPence: markedPrices.invoiceLine }];
  const invoice = await sampleOwner.createRecord('invoices', {
    jobId: pricedJob.id,
    lines,
    vatRate: 20,
    dueDate: '2199-01-01',
  });
  await sampleOwner.send('DELETE', `/invoices/${invoice.id}`);
}

/** Returns one API client for each kind of caller, in a new company. */
async function createCallers() {
  const owner = await createOwner(server);
  const [manager, lead, inspector, deactivated] = await Promise.all(
    ['manager', 'lead', 'inspector', 'owner'].map((role) => createMember(server, owner, role)),
  );
  await owner.updateRecord('users', deactivated.user.id, { active: false });
  const withoutCompany = await signIn(server, createEmail());
  return { visitor: new ApiClient(server.url), withoutCompany, deactivated, owner, manager, lead, inspector };
}

const callers = await createCallers();

it('has an expectation for every route, and a route for every expectation', () => {
  expect(routes.map(({ name }) => name).sort()).toEqual(Object.keys(routeExpectations).sort());
});

describe('who may call', () => {
  const SESSION_ENDING_ROUTES = ['POST /auth/sign-out', 'POST /auth/leave'];

  function listExpectedCallers({ name }) {
    const expectation = routeExpectations[name] ?? [];
    if (expectation === PUBLIC) return Object.keys(callers);
    if (expectation === SESSION) return ['withoutCompany', 'deactivated', ...STAFF];
    // A deactivated device still uploads the files of work that it signed earlier.
    return name === 'POST /media' ? ['deactivated', ...expectation] : expectation;
  }

  it.each(routes.filter(({ name }) => routeExpectations[name] !== TOKEN))('$name', async (route) => {
    const clients = SESSION_ENDING_ROUTES.includes(route.name) ? await createCallers() : callers;
    const admitted = [];
    for (const [callerName, client] of Object.entries(clients)) {
      // Reminder preferences are keyed by their own user's id.
      const params = route.collectionPath === 'reminder-preferences' ? { id: client.user?.id } : {};
      const { status } = await callRoute(client, route, params);
      expect(status).toBeLessThan(500);
      if (status !== 401 && status !== 403) admitted.push(callerName);
    }
    expect(admitted).toEqual(listExpectedCallers(route));
  });
});

describe('a guessed token is refused by', () => {
  it.each(routes.filter(({ name }) => routeExpectations[name] === TOKEN))('$name', async (route) => {
    const { id, companyId, pdfKey } = sampleRecords.quotes[0];
    const { status } = await callRoute(callers.visitor, route, { id, companyId, key: pdfKey }, { token: 'guess' });
    expect([401, 403, 404, 410]).toContain(status);
  });
});

describe('a real record', async () => {
  /** Valid for every action, so that no request is turned away before its record is looked up. */
  const actionBody = {
    reason: 'Test',
    to: 'someone@example.com',
    message: 'Test',
    channel: 'whatsApp',
    note: 'Test',
    ticks: [],
  };
  const recordRoutes = routes.filter(({ collectionPath }) => collectionRules[collectionPath]);
  const unbookedMembers = [
    await createMember(server, sampleOwner, 'lead'),
    await createMember(server, sampleOwner, 'inspector'),
  ];

  async function expectUnreachable(client, route, record) {
    const { status } = await callRoute(client, route, { id: record.id }, actionBody);
    // Ids are scoped to a company, so an upsert of a foreign id is an incomplete new record.
    const isUpsert = route.method === 'PUT' || route.url.endsWith('/sign');
    expect(isUpsert ? [400, 403, 404] : [403, 404]).toContain(status);
  }

  function findJobRecord({ collectionPath }) {
    return sampleRecords[collectionPath].find(({ jobId }) => jobId || !collectionRules[collectionPath].isShared);
  }

  it.each(recordRoutes)('is closed to another company at $name', async (route) => {
    await expectUnreachable(callers.owner, route, sampleRecords[route.collectionPath][0]);
  });

  it.each(recordRoutes.filter(findJobRecord))('is closed to unbooked site roles at $name', async (route) => {
    for (const member of unbookedMembers) await expectUnreachable(member, route, findJobRecord(route));
  });

  it.each(routes.filter(({ method, url }) => method === 'GET' && !url.includes(':')))(
    'is not listed for another company at $name',
    async (route) => {
      expect(JSON.stringify((await callRoute(callers.owner, route)).body)).not.toContain(sampleOwner.user.companyId);
    },
  );

  it('keeps its files from another company', async () => {
    expect((await callers.owner.request('GET', `/media/${sampleRecords.quotes[0].pdfKey}`)).status).toBe(404);
  });
});

describe('prices', () => {
  async function readResponseText({ headers, body }) {
    if (headers.get('content-type')?.includes('pdf')) return readPdfText(body);
    if (Buffer.isBuffer(body)) return '';
    return typeof body === 'string' ? body : JSON.stringify(body);
  }

  function listParams({ url, collectionPath }, recordsByPath) {
    if (collectionPath) return recordsByPath[collectionPath].map(({ id }) => ({ id }));
    return url.includes(':tagCode') ? recordsByPath.scaffolds.map(({ tagCode }) => ({ tagCode })) : [{}];
  }

  /** Returns the text of every GET route and file that `client` can reach, given the ids in `recordsByPath`. */
  async function fetchEverything(client, recordsByPath) {
    const texts = [];
    for (const route of routes.filter(({ method, name }) => method === 'GET' && routeExpectations[name] !== PUBLIC)) {
      for (const params of listParams(route, recordsByPath)) {
        texts.push(await readResponseText(await callRoute(client, route, params)));
      }
    }
    for (const key of collectMediaKeys(recordsByPath)) {
      const { status, body } = await client.request('GET', `/media/${key}`);
      if (status === 200) texts.push(await readResponseText(await client.request('GET', body.url)));
    }
    return texts.join('\n');
  }

  it('are all found in what the owner can fetch', async () => {
    const newestRecords = mapValues(sampleRecords, (records, path) => (path === 'quotes' ? records.slice(0, 1) : []));
    const text = await fetchEverything(sampleOwner, newestRecords);
    expect(findMarkedPrices(text)).toEqual(Object.keys(markedPrices));
    expect(text).toContain('£73,400.44');
  });

  it.each(['lead', 'inspector'])(
    'are absent from everything that a booked %s can fetch',
    async (role) => {
      const member = await createMember(server, sampleOwner, role);
      await bookMember(sampleOwner, pricedJob, member);
      const text = await fetchEverything(member, sampleRecords);
      expect(text).toContain(pricedJob.id);
      expect(findMarkedPrices(text)).toEqual([]);
      expect(text.match(/£\d[\d,.]*|"\w*(Pence|HireRate|[bB]ank)\w*"/g)).toBeNull();
    },
    180_000,
  );
});
