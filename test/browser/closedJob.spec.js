import { createQuote } from '../support/quotes';
import { expect, getButton, getText, signInBrowser, test } from './support';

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
