import { strFromU8, unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import { createJob } from '../support/fixtures';
import { chooseFiles, expect, getButton, getText, signInBrowser, test } from './support';

const CLIENTS_CSV = Buffer.from(
  'Name,Email\r\nSiân Park,sian@example.com\r\nJo Reid,jo.example.com\r\nCalder Homes Ltd,\r\n',
);

const chooseCsv = (page) =>
  chooseFiles(page, getButton(page, 'Choose file'), [CLIENTS_CSV], { extension: 'csv', mimeType: 'text/csv' });

test('clients are previewed, imported, and skipped on a second run', async ({ page, server, owner }) => {
  await signInBrowser(page, server, owner, 'settings');
  await page.getByRole('button', { name: /Import and export/ }).click();
  await page.getByRole('button', { name: /Import clients/ }).click();
  await chooseCsv(page);
  await expect(page.getByText('“jo.example.com”: Enter an e-mail address')).toBeVisible();
  await getButton(page, 'Import 2 clients').click();
  await getButton(page, 'See your clients').click();
  await expect(getText(page, 'Siân Park')).toBeVisible();

  await page.goto(`${server.url}/app/settings/import/clients`);
  await chooseCsv(page);
  await expect(page.getByRole('radio', { name: 'Skipped 2' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Import \d/ })).toHaveCount(0);
});

test('the owner downloads the company’s records as a zip', async ({ page, server, owner }) => {
  await createJob(owner);
  await signInBrowser(page, server, owner, 'settings/data');
  const downloadPromise = new Promise((resolve) => {
    page.once('download', resolve);
    page.context().once('page', (popup) => popup.once('download', resolve));
  });
  await getButton(page, 'Download everything').click();
  const archive = unzipSync(await readFile(await (await downloadPromise).path()));
  expect(strFromU8(archive['spreadsheets/jobs.csv'])).toContain('14 Albion Terrace');
});
