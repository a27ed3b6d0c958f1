import { createJob } from '../support/fixtures';
import { createInvoice, requestPayment } from '../support/money';
import { createQuote } from '../support/quotes';
import { disconnectApi, expect, getButton, getText, signInBrowser, test } from './support';

const TERMS_TEXT = 'Keep the drive clear for the wagon.';

async function createClosedJobQuote(owner) {
  const quote = await createQuote(owner, { termsText: TERMS_TEXT });
  await owner.updateRecord('jobs', quote.jobId, { status: 'closed' });
  return quote;
}

test('A copy of a closed job’s quote keeps its terms', async ({ page, server, owner }) => {
  const quote = await createClosedJobQuote(owner);
  await signInBrowser(page, server, owner, `jobs/${quote.jobId}/new-quote?copyOf=${quote.id}`);
  await getButton(page, 'Save quote').click();
  const listTerms = async () => (await owner.listRecords('quotes')).map(({ termsText }) => termsText);
  await expect.poll(listTerms).toEqual([TERMS_TEXT, TERMS_TEXT]);
});

test('A closed job’s quote asks for signal, and opens once it returns', async ({ page, server, owner }) => {
  const quote = await createClosedJobQuote(owner);
  await page.route(`${server.url}/quotes/${quote.id}`, (route) => route.abort(), { times: 1 });
  await signInBrowser(page, server, owner, `quotes/${quote.id}`);
  await expect(getText(page, 'This quote needs signal')).toBeVisible();
  await getButton(page, 'Try again').click();
  await expect(getText(page, 'Front scaffold')).toBeVisible();
});

test('A closed job’s paid invoice shows its e-mails once there is signal', async ({ page, server, owner }) => {
  const invoice = await createInvoice(owner, await createJob(owner));
  await owner.runAction('invoices', invoice.id, 'email', { to: 'grace@example.com' });
  await expect.poll(() => owner.listRecords('messages')).toMatchObject([{ status: 'sent' }]);
  await requestPayment(owner, invoice, invoice.totalPence);
  await owner.updateRecord('jobs', invoice.jobId, { status: 'closed' });
  await signInBrowser(page, server, owner, 'money?view=paid');

  const reconnectApi = await disconnectApi(page);
  await page.getByText(/^INV-/).click();
  await expect(page.getByText(/earlier e-mails need signal/)).toBeVisible();
  await reconnectApi();
  await expect(getText(page, 'Invoice by e-mail')).toBeVisible();
});
