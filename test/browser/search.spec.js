import { createJob } from '../support/fixtures';
import { createQuote } from '../support/quotes';
import { expect, getButton, getField, getText, signInBrowser, test, viewports } from './support';

test.use({ viewport: viewports.desk });

test('the desk search opens the quote that matches', async ({ page, server, owner }) => {
  const job = await createJob(owner, { siteAddress: '2 Chapel Row' });
  const quote = await createQuote(owner, { jobId: job.id });
  await createQuote(owner);
  await signInBrowser(page, server, owner);
  await getField(page, 'Search').pressSequentially('chapel');
  await expect(getText(page, 'Q-2')).toBeHidden();
  await page.getByRole('button', { name: /^Q-1 2 Chapel Row/ }).click();
  await expect(page).toHaveURL(new RegExp(`quotes/${quote.id}$`));
});

test('clearing the desk search brings Home back', async ({ page, server, owner }) => {
  await signInBrowser(page, server, owner);
  await getField(page, 'Search').fill('chapel');
  await expect(getText(page, 'Bookings today')).toBeHidden();
  await getButton(page, 'Clear search').click();
  await expect(getText(page, 'Bookings today')).toBeVisible();
  await expect(getText(page, 'Nothing matches')).toBeHidden();
});
