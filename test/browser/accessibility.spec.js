import { requestSignInLink } from '../../dev/ApiClient';
import { loadSampleCompany } from '../../dev/sample/loadSampleCompany';
import { createClientPageUrls } from '../support/clientPageUrls';
import { createEmail } from '../support/fixtures';
import { listScreenAddresses } from '../support/screenAddresses';
import { listViolations } from './steps/accessibility';
import { openAddress } from './steps/navigation';
import { expect, getButton, signInBrowser, test, viewports } from './support';

const SWEEP_TIMEOUT_MS = 600_000;

async function expectNoViolations(page, description) {
  expect.soft(await listViolations(page), description).toEqual([]);
}

test('axe-core finds nothing serious on any screen or client page', async ({ page, server }) => {
  test.setTimeout(SWEEP_TIMEOUT_MS);
  const owner = await loadSampleCompany(server);
  const addresses = await listScreenAddresses((collection) => owner.listRecords(collection));
  await signInBrowser(page, server, owner);

  // On a phone these show a tab bar and cards in place of the sidebar and tables.
  for (const address of ['home', 'jobs', 'schedule', 'quotes', 'inspections', 'money', 'timesheets']) {
    await openAddress(page, address);
    await expectNoViolations(page, `${address} on a phone`);
  }
  await page.setViewportSize(viewports.desk);
  for (const address of addresses) {
    await openAddress(page, address);
    await expectNoViolations(page, address);
  }
  await page.setViewportSize(viewports.phone);
  for (const url of await createClientPageUrls(server, owner)) {
    await page.goto(url);
    await expectNoViolations(page, url);
  }
});

test('axe-core finds nothing serious on the way to a new company', async ({ page, server }) => {
  await page.goto('/');
  await getButton(page, 'E-mail me a link').click();
  await expectNoViolations(page, 'sign-in with an error');
  await page.goto(await requestSignInLink(server, createEmail()));
  await getButton(page, 'Sign in').click();
  await expect(getButton(page, 'Create company')).toBeVisible();
  await expectNoViolations(page, 'create company');
});

test('the audit reports a button without a name', async ({ page }) => {
  await page.setContent('<html lang="en"><title>Fixture</title><button></button></html>');
  expect(await listViolations(page)).toEqual(['button-name: <button></button>']);
});
