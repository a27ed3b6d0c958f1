import { randomUUID } from 'node:crypto';
import { createJob } from '../support/fixtures';
import { openAddress } from './steps/navigation';
import { chooseMenuItem, disconnectApi, expect, getButton, getField, getText, signInBrowser, test } from './support';

async function fillJobForm(page) {
  await getField(page, 'Client name').fill('Peter Whitlow');
  await getField(page, 'Site address').fill('2 Chapel Row');
  await getField(page, 'Postcode').fill(' ls123hd ');
}

test('a job added while the API is unreachable survives a reload and then syncs', async ({ page, server, owner }) => {
  await signInBrowser(page, server, owner, 'job-form');
  const reconnectApi = await disconnectApi(page);
  await fillJobForm(page);
  await getButton(page, 'Save job').click();
  await expect(page.getByRole('heading', { name: '2 Chapel Row' })).toBeVisible();

  await page.reload();
  await expect(getText(page, 'No signal. Saved on this phone · 2 waiting')).toBeVisible();
  await reconnectApi();
  await expect(getText(page, /J-0001/)).toBeVisible();
  expect(await owner.listRecords('jobs')).toMatchObject([{ siteAddress: '2 Chapel Row', postcode: 'LS12 3HD' }]);
});

test('a form shows each error beside its field', async ({ page, server, owner }) => {
  await signInBrowser(page, server, owner, 'job-form');
  await getField(page, 'Postcode').fill('LS6');
  await getButton(page, 'Save job').click();
  await expect(getText(page, 'Enter a full postcode, like LS6 2QF.')).toBeVisible();
  await expect(getText(page, 'Enter the client’s name.')).toBeVisible();
});

test('a form keeps its draft across a reload', async ({ page, server, owner }) => {
  await signInBrowser(page, server, owner, 'job-form');
  await fillJobForm(page);
  await getButton(page, 'Back').click();
  await page.goto('/app/job-form');
  await expect(getField(page, 'Site address')).toHaveValue('2 Chapel Row');
});

test('the register finds a job by a postcode typed without its space', async ({ page, server, owner }) => {
  await createJob(owner);
  await createJob(owner, { siteAddress: '71 Station Road', postcode: 'LS29 8HA' });
  await signInBrowser(page, server, owner, 'jobs');
  await getField(page, 'Search jobs').fill('ls298');
  await expect(getText(page, '71 Station Road')).toBeVisible();
  await expect(getText(page, '14 Albion Terrace')).toBeHidden();
});

test('an open screen shows a change made elsewhere', async ({ page, server, owner }) => {
  await signInBrowser(page, server, owner, 'jobs');
  await expect(getText(page, 'No jobs yet')).toBeVisible();
  await createJob(owner);
  await expect(getText(page, '14 Albion Terrace')).toBeVisible();
});

test('an offline edit to a job since deleted needs attention and keeps its content', async ({
  page,
  server,
  owner,
}) => {
  const job = await createJob(owner);
  await signInBrowser(page, server, owner, `jobs/${job.id}`);
  const reconnectApi = await disconnectApi(page);
  await chooseMenuItem(page, 'Edit job');
  await getField(page, 'Description').fill('Mind the conservatory');
  await getButton(page, 'Save job').click();
  await expect(getText(page, /1 waiting/)).toBeVisible();
  await owner.send('DELETE', `/jobs/${job.id}`);
  await reconnectApi();

  await getButton(page, /1 needs attention/).click();
  await getButton(page, 'View').click();
  await expect(getText(page, 'Mind the conservatory')).toBeVisible();
});

test('the register lists closed jobs last', async ({ page, server, owner }) => {
  await createJob(owner);
  await createJob(owner, { siteAddress: '71 Station Road', status: 'closed' });
  await signInBrowser(page, server, owner, 'jobs');
  await expect(page.getByRole('button', { name: /^J-000/ })).toHaveText([/14 Albion Terrace/, /71 Station Road/]);
});

test('a form opened by the address of a missing record says so', async ({ page, server, owner }) => {
  const job = await createJob(owner);
  const missingId = randomUUID();
  await signInBrowser(page, server, owner);
  for (const address of [
    `job-form/${missingId}`,
    `job-form?clientId=${missingId}`,
    `client/${missingId}`,
    `booking-form/${missingId}`,
    `booking-form?jobId=${missingId}`,
    `jobs/${job.id}/hire-terms/${missingId}`,
    `safety/new/rams?jobId=${missingId}`,
    `scaffold-form/${job.id}/${missingId}`,
    `invoice-form/${job.id}/${missingId}`,
    `wallet/document/${missingId}`,
  ]) {
    await openAddress(page, address);
    await expect(page.getByRole('heading', { name: /is not here$/ }), address).toBeVisible();
    await getButton(page, 'Go back').click();
    await expect(page).toHaveURL(/\/app\/home$/);
  }
});
