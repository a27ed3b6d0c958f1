import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { bookMember, createJob, createMember, createOwner } from '../../../test/support/fixtures';
import { setUpTestServer } from '../../../test/support/testServer';

const server = await setUpTestServer();
const owner = await createOwner(server);
const otherOwner = await createOwner(server);
const readFeed = (client, since = 0, wait = 0) => client.send('GET', `/sync?since=${since}&wait=${wait}`);

describe('writing', () => {
  it('keeps the fields that an update leaves out', async () => {
    const job = await createJob(owner, { weeklyHireRate: 6000 });
    expect(await owner.updateRecord('jobs', job.id, { description: 'Rear' })).toMatchObject({
      description: 'Rear',
      weeklyHireRate: 6000,
    });
  });

  it('ignores server-set fields in the body', async () => {
    const job = await createJob(owner);
    const updated = await owner.updateRecord('jobs', job.id, { number: 999, companyId: otherOwner.user.companyId });
    expect(updated).toMatchObject({ number: job.number, companyId: owner.user.companyId });
  });

  it.each([
    ['postcode', 'nowhere'],
    ['description', 'a\0b'],
    ['description', 'x'.repeat(100_001)],
    ['hireStart', '2027-02-30'],
    ['weeklyHireRate', 1.5],
  ])('refuses an invalid %s with a message for that field', async (field, value) => {
    const job = await createJob(owner);
    expect(await owner.request('PUT', `/jobs/${job.id}`, { [field]: value })).toMatchObject({
      status: 400,
      body: { fields: { [field]: expect.any(String) } },
    });
  });

  it('refuses a body over 1 MB', async () => {
    expect((await owner.request('PUT', `/clients/${randomUUID()}`, { name: 'x'.repeat(1_050_000) })).status).toBe(413);
  });

  it('does not apply a replayed request again', async () => {
    const job = await createJob(owner);
    const sendOriginal = () =>
      owner.request('PUT', `/jobs/${job.id}`, { description: 'first' }, { 'idempotency-key': 'k1' });
    await sendOriginal();
    await owner.updateRecord('jobs', job.id, { description: 'second' });
    await sendOriginal();
    expect((await owner.getRecord('jobs', job.id)).description).toBe('second');
  });
});

describe('company isolation', () => {
  it('answers 404 for another company’s record', async () => {
    const job = await createJob(owner);
    expect((await otherOwner.request('GET', `/jobs/${job.id}`)).status).toBe(404);
  });

  it('refuses a reference to another company’s record', async () => {
    const job = await createJob(owner);
    expect((await otherOwner.request('PUT', `/jobs/${randomUUID()}`, job)).status).toBe(404);
  });
});

describe('deleting', () => {
  it('takes a job’s unsigned records with it', async () => {
    const job = await createJob(owner);
    const booking = await bookMember(owner, job, owner);
    await owner.send('DELETE', `/jobs/${job.id}`);
    expect((await owner.request('GET', `/bookings/${booking.id}`)).status).toBe(404);
  });

  it('closes a job that holds an invoice', async () => {
    const job = await createJob(owner);
    await owner.createRecord('invoices', {
      jobId: job.id,
      dueDate: '2030-01-01',
      lines: [{ desc: 'Scaffold', qty: 1, unitPence: 100 }],
    });
    await owner.send('DELETE', `/jobs/${job.id}`);
    expect((await owner.getRecord('jobs', job.id)).status).toBe('closed');
  });

  it('refuses to delete a client with jobs', async () => {
    const job = await createJob(owner);
    expect((await owner.request('DELETE', `/clients/${job.clientId}`)).status).toBe(422);
  });

  it('is not undone by a late edit', async () => {
    const job = await createJob(owner);
    await owner.send('DELETE', `/jobs/${job.id}`);
    expect((await owner.request('PUT', `/jobs/${job.id}`, job)).status).toBe(409);
  });
});

describe('listing', () => {
  it('returns every record once across pages with equal creation times', async () => {
    const company = await createOwner(server);
    server.time = new Date().toISOString();
    const created = await Promise.all(['a', 'b', 'c'].map((name) => company.createRecord('clients', { name })));
    const first = await company.send('GET', '/clients?limit=2');
    const second = await company.send('GET', `/clients?limit=2&after=${first.next}`);
    expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(created.map(({ id }) => id).sort());
    expect(second.next).toBeNull();
  });

  it('describes the record routes in OpenAPI', async () => {
    const { paths } = await owner.send('GET', '/openapi.json');
    expect(paths['/jobs/{id}'].put.requestBody.content['application/json'].schema.required).toEqual([
      'clientId',
      'siteAddress',
      'postcode',
    ]);
  });
});

describe('change feed', () => {
  it('misses nothing while writes commit concurrently', async () => {
    const company = await createOwner(server);
    const writes = Promise.all(
      Array.from({ length: 60 }, (_, index) => company.createRecord('clients', { name: `Client ${index}` })),
    );
    const seenIds = new Set();
    let isWriting = true;
    void writes.finally(() => (isWriting = false));
    for (let cursor = 0, isLastRead = false; !isLastRead;) {
      isLastRead = !isWriting;
      const page = await readFeed(company, cursor);
      for (const change of page.changes) seenIds.add(change.id);
      cursor = page.cursor;
    }
    expect((await writes).filter(({ id }) => !seenIds.has(id))).toEqual([]);
  });

  it('answers a waiting request at the next commit', async () => {
    const company = await createOwner(server);
    const waiting = readFeed(company, (await readFeed(company)).cursor, 25);
    const client = await company.createRecord('clients', { name: 'Late' });
    expect((await waiting).changes).toMatchObject([{ id: client.id }]);
  });

  it('brings a job and its client to a lead who is booked on it', async () => {
    const [lead, job] = await Promise.all([createMember(server, owner, 'lead'), createJob(owner)]);
    const { cursor } = await readFeed(lead);
    await bookMember(owner, job, lead);
    const { changes } = await readFeed(lead, cursor);
    expect(
      changes
        .filter(({ record }) => record)
        .map(({ collection }) => collection)
        .sort(),
    ).toEqual(['bookings', 'clients', 'jobs']);
  });

  it('removes them when the lead is taken off', async () => {
    const [lead, job] = await Promise.all([createMember(server, owner, 'lead'), createJob(owner)]);
    const booking = await bookMember(owner, job, lead);
    const { cursor } = await readFeed(lead);
    await owner.updateRecord('bookings', booking.id, { gangUserIds: [] });
    const { changes } = await readFeed(lead, cursor);
    expect(
      changes
        .filter(({ record }) => !record)
        .map(({ id }) => id)
        .sort(),
    ).toEqual([booking.id, job.clientId, job.id].sort());
  });
});
