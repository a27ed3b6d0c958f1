import { disconnectApi, expect, getButton, getField, getSectionTabs, getText, signInBrowser, test } from './support';

const getSignOutRow = (page) => page.getByRole('button', { name: /^Sign out/ });

async function saveJob(page) {
  await getField(page, 'Client name').fill('Peter Whitlow');
  await getField(page, 'Site address').fill('2 Chapel Row');
  await getField(page, 'Postcode').fill('LS12 3HD');
  await getButton(page, 'Save job').click();
  await expect(page.getByRole('heading', { name: '2 Chapel Row' })).toBeVisible();
}

/** Opens a second tab at Settings, then saves a job in `page` while neither can reach the API. */
async function queueJobInFirstTab({ page, context, server, owner }) {
  await signInBrowser(page, server, owner, 'job-form');
  const secondTab = await context.newPage();
  await secondTab.goto('/app/settings');
  await expect(getSignOutRow(secondTab)).toBeVisible();
  const reconnectSecondTab = await disconnectApi(secondTab);
  await disconnectApi(page);
  await saveJob(page);
  return { secondTab, reconnectSecondTab };
}

test('a job saved without signal is sent by another tab after its own closes', async ({
  page,
  context,
  server,
  owner,
}) => {
  const { secondTab, reconnectSecondTab } = await queueJobInFirstTab({ page, context, server, owner });
  await page.close();
  await expect(getText(secondTab, /2 waiting/).first()).toBeVisible();
  await reconnectSecondTab();
  await expect.poll(() => owner.listRecords('jobs')).toMatchObject([{ siteAddress: '2 Chapel Row' }]);
});

test('signing out warns of another tab’s unsent work, and then signs out both', async ({
  page,
  context,
  server,
  owner,
}) => {
  const { secondTab } = await queueJobInFirstTab({ page, context, server, owner });
  await getSignOutRow(secondTab).click();
  await expect(getText(secondTab, /^2 changes have not reached the server/)).toBeVisible();
  await getButton(secondTab, 'Sign out anyway').click();
  for (const tab of [page, secondTab]) {
    await expect(getSectionTabs(tab)).toBeHidden();
    await expect(tab.getByRole('textbox', { name: /e-mail/i })).toBeVisible();
  }
});
