import { addDays, getLondonDate } from '@soleboard/core/rules/calendar';
import { drawSitePhoto } from '../../dev/sample/pictures';
import { createEmail } from '../support/fixtures';
import { chooseFiles, expect, getButton, getField, getText, signInBrowser, test } from './support';

const PDF_BYTES = Buffer.from('%PDF-1.4');

const getDateInDays = (dayCount) => addDays(getLondonDate(new Date()), dayCount);

test('Acceptance check 12: Share the wallet link; the public page lists the items and flags one expiring within 30 days.', async ({
  page,
  server,
  owner,
}) => {
  await signInBrowser(page, server, owner, 'wallet');
  await getButton(page, 'Add document').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Insurance/ })
    .click();
  await page.getByRole('radio', { name: 'Public liability' }).click();
  await getField(page, 'Expires').fill(getDateInDays(20));
  await chooseFiles(page, getButton(page, 'Choose a PDF'), [PDF_BYTES], {
    extension: 'pdf',
    mimeType: 'application/pdf',
  });
  await expect(getText(page, 'PDF attached')).toBeVisible();
  await getButton(page, 'Save document').click();
  const fileKey = await owner.uploadMedia(await drawSitePhoto());
  await owner.createRecord('walletItems', {
    kind: 'accreditation',
    title: 'CHAS',
    fileKey,
    expires: getDateInDays(200),
  });

  const recipient = createEmail('client');
  await getButton(page, 'Share link').click();
  await getField(page, 'To').fill(recipient);
  await getButton(page, 'Send e-mail').click();
  const mail = await server.inbox.waitForMail(recipient);
  await page.goto(/http\S+\/w\/[\w-]+/.exec(mail.text)[0]);

  const items = page.getByRole('listitem');
  await expect(items).toHaveText([/Public liability.*Expires soon.*in 20 days/, /CHAS.*In date/]);
  const response = await page.request.get(await items.first().getByRole('link').getAttribute('href'));
  expect(response.headers()['content-type']).toBe('application/pdf');
});

test('Home flags an expired document and opens the wallet', async ({ page, server, owner }) => {
  await owner.createRecord('walletItems', { kind: 'insurance', title: 'Motor fleet', expires: '2026-01-31' });
  await signInBrowser(page, server, owner);
  await page.getByRole('button', { name: /1 wallet document to renew.*Motor fleet expired 31 Jan 2026/ }).click();
  await expect(getText(page, 'Expired')).toBeVisible();
});

test('switching off the link closes the public page', async ({ page, server, owner }) => {
  const { url } = await owner.send('POST', '/wallet/share');
  await signInBrowser(page, server, owner, 'wallet');
  await page.getByRole('button', { name: /Your link is on/ }).click();
  await getButton(page, 'Switch off the link').click();
  await getButton(page, 'Switch off').click();
  await expect(getText(page, 'Your link is on')).toBeHidden();
  await page.goto(url);
  await expect(page.getByText('This link has been switched off.')).toBeVisible();
});
