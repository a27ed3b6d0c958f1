import { range } from 'lodash-es';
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

test('a search of the job register also filters the rows below the first screen', async ({ page, server, owner }) => {
  const streets = ['Canal Road', 'Moor Lane'];
  for (const index of range(36)) await createJob(owner, { siteAddress: `${index + 1} ${streets[index % 2]}` });
  await signInBrowser(page, server, owner, 'jobs');
  await expect(getText(page, '19 Canal Road')).toBeAttached();

  await getField(page, 'Search jobs').fill('moor');
  await expect(page.getByText(/Canal Road/)).toHaveCount(0);
  await getText(page, '2 Moor Lane').click();
  await expect(page.getByRole('heading', { name: '2 Moor Lane', exact: true })).toBeVisible();
});
