/** A job that was quoted to a builder under the reverse charge, whose client then becomes a householder. */
import { createSentQuote } from '../support/quotes';
import { expect, getButton, signInBrowser, test } from './support';

function createBuilderQuote(owner) {
  return createSentQuote(owner, { client: { isPrivate: false, reverseCharge: true }, reverseCharge: true });
}

async function makeClientPrivate(owner, { jobId }) {
  const { clientId } = await owner.getRecord('jobs', jobId);
  await owner.updateRecord('clients', clientId, { isPrivate: true, reverseCharge: false });
}

test('the quote can be signed in person only once its tax is updated', async ({ page, server, owner }) => {
  const quote = await createBuilderQuote(owner);
  await makeClientPrivate(owner, quote);
  await signInBrowser(page, server, owner, `quotes/${quote.id}`);
  await expect(getButton(page, 'Update the tax')).toBeVisible();
  await expect(getButton(page, 'Sign in person')).toBeHidden();
});

test('an invoice raised afterwards says that it differs from the quote', async ({ page, server, owner }) => {
  const quote = await createBuilderQuote(owner);
  await owner.send('POST', `${quote.acceptUrl}/accept`);
  await makeClientPrivate(owner, quote);
  await signInBrowser(page, server, owner, `quotes/${quote.id}`);
  await getButton(page, 'Convert to invoice').click();
  await expect(page.getByText('the quoted amount from £1,000.00 to £1,200.00')).toBeVisible();
});

test('an invoice raised before says what the new details would change', async ({ page, server, owner }) => {
  const quote = await createBuilderQuote(owner);
  await owner.send('POST', `${quote.acceptUrl}/accept`);
  const invoice = await owner.runAction('quotes', quote.id, 'convert');
  await makeClientPrivate(owner, quote);
  await signInBrowser(page, server, owner, `invoices/${invoice.id}`);
  await expect(page.getByText('the amount to pay, from £1,000.00 to £1,200.00')).toBeVisible();
});
