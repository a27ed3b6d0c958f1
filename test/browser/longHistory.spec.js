/** A firm with a long history opens in two steps: its current work, and then the rest. */
import { times } from 'lodash-es';
import { createJob } from '../support/fixtures';
import { createInvoice, requestPayment } from '../support/money';
import { createQuote, signQuoteOnDevice } from '../support/quotes';
import { expect, getButton, getField, getText, openSection, signInBrowser, test, viewports } from './support';

/** Two such jobs fill a storage segment. */
const BULKY_CLOSED_JOB = { status: 'closed', description: 'x'.repeat(99_000) };
const BULKY_JOB_COUNT = 84;

test.use({ viewport: viewports.desk });

/** Runs in the page. Makes the second read of the stored records wait for `releaseHistory`. */
function holdHistory() {
  const { promise: released, resolve } = Promise.withResolvers();
  window.releaseHistory = resolve;
  const requestLock = navigator.locks.request.bind(navigator.locks);
  let readCount = 0;
  navigator.locks.request = async (name, ...lockArguments) => {
    if (name === 'soleboard.records' && (readCount += 1) === 2) await released;
    return requestLock(name, ...lockArguments);
  };
}

/** Returns a function that lets the history load. */
async function reopenWithoutHistory(page, server, owner) {
  await Promise.all(times(BULKY_JOB_COUNT, () => createJob(owner, BULKY_CLOSED_JOB)));
  await signInBrowser(page, server, owner);
  await page.addInitScript(holdHistory);
  await page.reload();
  await expect(getText(page, 'Unpaid invoices')).toBeVisible();
  return () => page.evaluate(() => window.releaseHistory());
}

async function createClosedJobInvoice(owner, paidPence) {
  const invoice = await createInvoice(owner, await createJob(owner));
  await requestPayment(owner, invoice, paidPence);
  await owner.updateRecord('jobs', invoice.jobId, { status: 'closed' });
}

test('Home shows a closed job’s debt, and not a paid one, before the history loads', async ({
  page,
  server,
  owner,
}) => {
  await createClosedJobInvoice(owner, 120_000);
  await createClosedJobInvoice(owner, 45_000);
  await reopenWithoutHistory(page, server, owner);
  await expect(page.getByRole('button', { name: /Unpaid invoices/ })).toContainText('£750');
});

test('the job register waits for the history', async ({ page, server, owner }) => {
  await createJob(owner);
  const releaseHistory = await reopenWithoutHistory(page, server, owner);
  await openSection(page, 'Jobs');
  await expect(page.getByRole('progressbar').filter({ visible: true })).toBeVisible();
  await expect(getField(page, 'Search jobs')).toBeHidden();
  await releaseHistory();
  await expect(getText(page, `${BULKY_JOB_COUNT + 1} jobs`)).toBeVisible();
});

test('a search typed before the history loads finds a closed job', async ({ page, server, owner }) => {
  await createJob(owner, { siteAddress: '2 Chapel Row', status: 'closed' });
  const releaseHistory = await reopenWithoutHistory(page, server, owner);
  await getField(page, 'Search').fill('chapel');
  await expect(page.getByRole('progressbar').filter({ visible: true })).toBeVisible();
  await releaseHistory();
  await expect(getText(page, '2 Chapel Row')).toBeVisible();
});

test('a firm with only closed jobs is not asked to add its first', async ({ page, server, owner }) => {
  await reopenWithoutHistory(page, server, owner);
  await expect(getText(page, 'Add your first job')).toBeHidden();
});

test('an invoice raised before the history loads reaches the server', async ({ page, server, owner }) => {
  const quote = await createQuote(owner);
  await signQuoteOnDevice(owner, quote);
  const releaseHistory = await reopenWithoutHistory(page, server, owner);
  await getButton(page, /^Convert to invoice/).click();
  await releaseHistory();
  await expect.poll(() => owner.listRecords('invoices')).toMatchObject([{ quoteId: quote.id }]);
});
