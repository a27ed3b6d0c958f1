/** The limits in docs/server.md. Those on pixels, drawing parts and links per address are tested beside their code. */
import { chunk, times } from 'lodash-es';
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { ApiClient } from '../../dev/ApiClient';
import { createEmail, createJob } from '../support/fixtures';
import { buildInvoiceBody } from '../support/money';
import { setUpTestServer } from '../support/testServer';
import { createFirm, openSession } from './support/firm';
import { smallPicture } from './support/siteWork';

const MEGABYTE = 1024 * 1024;
const DAY_MS = 86_400_000;

const server = await setUpTestServer({ mailer: { send: async () => undefined } });
const { owner } = await createFirm(server);
const job = await createJob(owner);
const photoKey = await owner.uploadMedia(smallPicture);

const buildLines = (count, values) => times(count, () => ({ desc: 'Scaffold', qty: 1, unitPence: 100, ...values }));
const saveRecord = (collection, body) => owner.request('PUT', `/${collection}/${randomUUID()}`, body);
const saveQuote = (values) => saveRecord('quotes', { jobId: job.id, ...values });

function uploadFile(bytes) {
  const form = new FormData();
  form.set('file', new Blob([bytes]), 'upload');
  return owner.request('POST', '/media', form);
}

function saveBodyOfSize(byteCount) {
  const emptyBody = { name: 'Grace Okafor', padding: '' };
  return saveRecord('clients', { ...emptyBody, padding: 'x'.repeat(byteCount - JSON.stringify(emptyBody).length) });
}

describe.each([
  ['upload bytes', 25 * MEGABYTE, 413, '25 MB', (size) => uploadFile(Buffer.alloc(size, '%PDF-'))],
  ['JSON body bytes', MEGABYTE, 413, '1 MB', saveBodyOfSize],
  ['photos', 40, 400, '40 photos', (count) => saveQuote({ photoKeys: times(count, () => photoKey) })],
  ['quote lines', 500, 400, '500 lines', (count) => saveQuote({ lines: buildLines(count) })],
  [
    'invoice lines',
    500,
    400,
    '500 lines',
    (count) => saveRecord('invoices', buildInvoiceBody(job, { lines: buildLines(count) })),
  ],
  ['quantity', 50_000, 400, '50,000', (qty) => saveQuote({ lines: buildLines(1, { qty }) })],
  ['pence', 100_000_000, 400, '£1,000,000', (unitPence) => saveQuote({ lines: buildLines(1, { unitPence }) })],
  ['text length', 100_000, 400, '100,000 characters', (length) => saveQuote({ termsText: 'x'.repeat(length) })],
  ['name length', 300, 400, '300 characters', (length) => saveRecord('clients', { name: 'x'.repeat(length) })],
])('the limit on %s', (_name, limit, status, statedLimit, sendInput) => {
  test('accepts input at the limit', async () => {
    expect((await sendInput(limit)).status).toBe(200);
  });

  test('refuses one more and states the limit', async () => {
    expect(await sendInput(limit + 1)).toMatchObject({
      status,
      body: { message: expect.stringContaining(statedLimit) },
    });
  });
});

test('an upload is refused, not truncated, when its first excess byte starts a chunk', async () => {
  async function* generateChunks() {
    yield '--boundary\r\nContent-Disposition: form-data; name="file"; filename="upload"\r\n\r\n';
    yield Buffer.alloc(25 * MEGABYTE, '%PDF-');
    // Lets the server consume the bytes within the limit first.
    await sleep(500);
    yield 'x\r\n--boundary--\r\n';
  }
  const response = await server.api.inject({
    method: 'POST',
    url: '/media',
    headers: { authorization: `Bearer ${owner.token}`, 'content-type': 'multipart/form-data; boundary=boundary' },
    payload: Readable.from(generateChunks(), { objectMode: false }),
  });
  expect(response.statusCode).toBe(413);
});

test('the largest quote has an exact total', async () => {
  const { body } = await saveQuote({ lines: buildLines(500, { qty: 50_000, unitPence: 100_000_000 }), vatRate: 20 });
  expect(body.totalPence).toBe(3_000_000_000_000_000);
});

test('a picture over 2,000 px is stored at 2,000 px', async () => {
  const key = await owner.uploadMedia(await sharp(smallPicture).resize(2001, 10).toBuffer());
  const { url } = await owner.send('GET', `/media/${key}`);
  expect((await sharp(await owner.send('GET', url)).metadata()).width).toBe(2000);
});

test.each([
  [89, 200],
  [90, 401],
])('a session unused for %i days gets %i', async (dayCount, expectedStatus) => {
  const client = await openSession(server, owner.user.email);
  server.time = new Date(Date.now() + dayCount * DAY_MS).toISOString();
  expect((await client.request('GET', '/jobs')).status).toBe(expectedStatus);
});

test.each([
  ['sign-in links', 300, (visitor) => visitor.request('POST', '/auth/link', { email: createEmail() })],
  ['client pages', 600, (visitor) => visitor.request('GET', '/t/UNKNOWN')],
])('one IP address is refused %s past %i', async (_name, limit, sendRequest) => {
  await server.database.$client.query('delete from rate_limits');
  const statuses = [];
  for (const visitors of chunk(
    times(limit + 1, () => new ApiClient(server.url)),
    20,
  )) {
    statuses.push(...(await Promise.all(visitors.map(sendRequest))).map(({ status }) => status));
  }
  expect(statuses.indexOf(429)).toBe(limit);
});
