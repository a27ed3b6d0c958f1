/** Runs the output of `npm run build`, with PostgreSQL and SMTP behind proxies that the tests can stop. */
import { noop, range } from 'lodash-es';
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import PgBoss from 'pg-boss';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { ApiClient } from '../../dev/ApiClient';
import { killProcess, spawnBuiltServer } from '../../dev/builtServer';
import { createSandbox, findFreePort } from '../../dev/sandbox';
import { createEmail, createJob, createOwner } from '../support/fixtures';
import { bankDetails, createInvoice, requestPayment } from '../support/money';
import { readPdfText } from '../support/pdf';
import { createQuote, createSentQuote } from '../support/quotes';
import { SyncedDevice } from '../support/SyncedDevice';
import { listClientNames, listItemStates, pollValue } from './support/polling';
import { TcpProxy } from './support/TcpProxy';

vi.setConfig({ testTimeout: 150_000, hookTimeout: 150_000 });

const POSTGRES_PORT = 5432;
const sandbox = await createSandbox();
const databaseProxy = new TcpProxy(sandbox.environment.DATABASE_URL, POSTGRES_PORT);
const smtpProxy = new TcpProxy(sandbox.environment.SMTP_URL);
const environment = {
  ...sandbox.environment,
  DATABASE_URL: await databaseProxy.start(),
  SMTP_URL: await smtpProxy.start(),
};
const spawnServer = (overrides) => spawnBuiltServer({ ...environment, ...overrides }, { isQuiet: true });
const pool = new pg.Pool({ connectionString: sandbox.environment.DATABASE_URL }).on('error', noop);
let serverProcess = await spawnServer();
const owner = await createOwner(sandbox, bankDetails);
const job = await createJob(owner);

// A task left over from one test would be caught by the next test's fault.
beforeEach(waitForTasks);
afterEach(() => Promise.all([databaseProxy.start(), smtpProxy.start()]));
afterAll(async () => {
  await killProcess(serverProcess);
  await Promise.all([pool.end(), databaseProxy.stop(), smtpProxy.stop()]);
  await sandbox.dispose();
});

const countRows = async (statement, values) => (await pool.query(statement, values)).rowCount;
const listMail = (recipient, subject) =>
  sandbox.inbox.messages.filter((mail) => mail.recipient === recipient && subject.test(mail.subject));

async function waitForTasks() {
  await pollValue(() =>
    countRows(`select from pgboss.job where state < 'completed' and name in ('store-pdf', 'company-mail')`),
  ).toBe(0);
}

/** Resolves with the status, or with null if the connection is cut. */
function acceptQuote(quote, serverUrl = sandbox.url) {
  const path = `${new URL(quote.acceptUrl).pathname}/accept`;
  return new ApiClient(serverUrl).request('POST', path, { name: 'Grace Okafor' }).then(
    (response) => response.status,
    () => null,
  );
}

/** Blocks writes to `table`, calls `startWork`, and calls `injectFault` once the server is waiting for the table. */
async function interruptWrite(table, startWork, injectFault) {
  const client = await pool.connect();
  try {
    await client.query(`begin; lock table ${table} in share mode`);
    await startWork();
    await pollValue(() =>
      countRows('select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))', [client.processID]),
    ).toBeGreaterThan(0);
    await injectFault();
  } finally {
    await client.query('rollback');
    client.release();
  }
}

/** Does what the task queue's own maintenance does once a running task's timeout has passed. */
async function expireRunningTasks() {
  await pool.query(`update pgboss.job set started_on = started_on - expire_in where state = 'active'`);
  await new PgBoss({ db: { executeSql: (text, values) => pool.query(text, values) } }).expire();
}

describe('a server killed', () => {
  test('in the middle of an acceptance keeps none of it, and the link still works', async () => {
    const quote = await createSentQuote(owner, { includedWeeks: 6, weeklyHireRate: 5000 });
    const jobBefore = await owner.getRecord('jobs', quote.jobId);
    // The quote is written last, after the link is spent and the job is updated.
    await interruptWrite(
      'quotes',
      () => void acceptQuote(quote),
      () => killProcess(serverProcess),
    );
    serverProcess = await spawnServer();

    expect(await owner.getRecord('quotes', quote.id)).toEqual(quote);
    expect(await owner.getRecord('jobs', quote.jobId)).toEqual(jobBefore);
    expect(await acceptQuote(quote)).toBe(200);
  });

  test('while storing the signed PDF stores it and e-mails it after a restart', async () => {
    const email = createEmail('client');
    const quote = await createSentQuote(owner, { client: { email } });
    await interruptWrite(
      'media',
      () => acceptQuote(quote),
      () => killProcess(serverProcess),
    );
    await expireRunningTasks();
    serverProcess = await spawnServer();

    const { attachments } = await sandbox.inbox.waitForMail(email, /signed copy/);
    expect(await readPdfText(attachments[0].content)).toMatch(/Accepted.*Grace Okafor/i);
    expect(attachments[0].content.equals(await owner.send('GET', `/quotes/${quote.id}/pdf`))).toBe(true);
  });

  test('after sending an e-mail repeats it under the same Message-ID', async () => {
    const to = createEmail('client');
    const invoice = await createInvoice(owner, job);
    await smtpProxy.stop();
    await owner.runAction('invoices', invoice.id, 'email', { to });
    await interruptWrite(
      'messages',
      () => smtpProxy.start(),
      () => killProcess(serverProcess),
    );
    await expireRunningTasks();
    serverProcess = await spawnServer();

    await pollValue(() => listMail(to, /Invoice/).length).toBe(2);
    const [first, second] = listMail(to, /Invoice/);
    expect(second.messageId).toBe(first.messageId);
  });
});

describe('when PostgreSQL is cut off', () => {
  test('the health check fails until it is back', async () => {
    const getStatus = async () => (await owner.request('GET', '/health')).status;
    await databaseProxy.stop();
    expect(await getStatus()).toBe(503);
    await databaseProxy.start();
    await pollValue(getStatus).toBe(200);
  });

  test('the server outlives a task that was running, and finishes it later', async () => {
    const quote = await createSentQuote(owner);
    await interruptWrite(
      'media',
      () => acceptQuote(quote),
      () => databaseProxy.stop(),
    );
    expect((await owner.request('GET', '/health')).status).toBe(503);

    await expireRunningTasks();
    await databaseProxy.start();
    await pollValue(() => owner.getRecord('quotes', quote.id)).toMatchObject({ signedPdfKey: expect.any(String) });
  });

  test('a write in progress stays queued through many failures, and is applied once', async () => {
    const reportError = vi.fn();
    const invoice = await createInvoice(owner, job);
    const device = await SyncedDevice.start(owner, { reportError });
    const payment = { invoiceId: invoice.id, amountPence: 10_000, date: '2020-03-09' };
    await interruptWrite(
      'invoices',
      () => device.createRecord('payments', payment),
      () => databaseProxy.stop(),
    );
    await pollValue(() => reportError.mock.calls.length).toBeGreaterThan(20);
    expect(listItemStates(device)).toEqual(['pending']);

    await databaseProxy.start();
    await pollValue(() => listItemStates(device)).toEqual([]);
    expect(await owner.getRecord('invoices', invoice.id)).toMatchObject({ paidPence: 10_000 });
  });
});

test('a quote sent while SMTP is down is e-mailed once when it is back', async () => {
  const email = createEmail('client');
  await smtpProxy.stop();
  const quote = await createQuote(owner, { jobId: job.id });
  await owner.runAction('quotes', quote.id, 'send', { to: email });
  const getStatus = async () => (await owner.listRecords('messages')).find(({ to }) => to === email).status;
  await pollValue(() => countRows(`select from pgboss.job where data->>'to' = $1 and state = 'retry'`, [email])).toBe(
    1,
  );
  expect(await getStatus()).toBe('queued');

  await smtpProxy.start();
  await pollValue(getStatus).toBe('sent');
  expect(listMail(email, /quot/i)).toHaveLength(1);
});

describe('two servers on one database', () => {
  const LONG_POLL_TEST_TIMEOUT_MS = 20_000;
  /** The owner's session on each server. */
  const clients = [owner];
  const runOnBoth = (request) => Promise.all([...clients, ...clients].map(request));

  beforeAll(async () => {
    const port = await findFreePort();
    const secondProcess = await spawnServer({ PORT: String(port) });
    clients.push(new ApiClient(`http://127.0.0.1:${port}`, owner.token, owner.user));
    return () => killProcess(secondProcess);
  });

  test('wake each other’s long polls, also after reconnecting', { timeout: LONG_POLL_TEST_TIMEOUT_MS }, async () => {
    await databaseProxy.stop();
    const countListeners = () =>
      countRows(`select from pg_stat_activity where datname = current_database() and query like 'listen %'`);
    await pollValue(countListeners).toBe(0);
    await databaseProxy.start();
    await pollValue(countListeners).toBe(2);

    const device = await SyncedDevice.start(clients[0]);
    await clients[1].createRecord('clients', { name: 'From the other server' });
    await pollValue(() => listClientNames(device)).toContain('From the other server');
  });

  test('number quotes without gaps or repeats', async () => {
    const quotes = await runOnBoth((client) => createQuote(client, { jobId: job.id }));
    const numbers = quotes.map((quote) => quote.number).sort((first, second) => first - second);
    expect(numbers).toEqual(range(numbers[0], numbers[0] + 4));
  });

  test('accept a quote once and send one signed copy', async () => {
    const email = createEmail('client');
    const quote = await createSentQuote(owner, { client: { email } });
    const statuses = await runOnBoth((client) => acceptQuote(quote, client.serverUrl));
    expect(statuses.sort()).toEqual([200, 410, 410, 410]);
    await sandbox.inbox.waitForMail(email, /signed copy/);
    await waitForTasks();
    expect(listMail(email, /signed copy/)).toHaveLength(1);
  });

  test('refuse payments that together overpay an invoice', async () => {
    const invoice = await createInvoice(owner, job);
    const responses = await runOnBoth((client) => requestPayment(client, invoice, invoice.totalPence));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422, 422]);
  });

  test('apply a repeated request once', async () => {
    const path = `/clients/${randomUUID()}`;
    const headers = { 'idempotency-key': randomUUID() };
    const responses = await runOnBoth((client) => client.request('PUT', path, { name: 'Repeated' }, headers));
    const expected = { status: 200, body: responses[0].body };
    expect(responses).toMatchObject([expected, expected, expected, expected]);
  });
});
