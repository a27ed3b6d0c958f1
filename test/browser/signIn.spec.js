import { requestSignInLink } from '../../dev/ApiClient';
import { extractLink } from '../../dev/inbox/MailInbox';
import { createEmail } from '../support/fixtures';
import { expect, getButton, getField, getSectionTabs, getText, test } from './support';

test('opening a sign-in link does not spend it', async ({ page, browser, server, owner }) => {
  const link = await requestSignInLink(server, owner.user.email);
  const scanner = await browser.newPage();
  await scanner.goto(link);
  await expect(getButton(scanner, 'Sign in')).toBeVisible();
  await scanner.close();

  await page.goto(link);
  await getButton(page, 'Sign in').click();
  await expect(getSectionTabs(page)).toBeVisible();
});

test('an expired link says so and offers a new one', async ({ page, server }) => {
  const email = createEmail();
  await page.goto('/app/sign-in?token=expired');
  await getButton(page, 'Sign in').click();
  await expect(getText(page, 'That link has expired or has already been used')).toBeVisible();

  await getField(page, 'E-mail address').fill(email);
  await getButton(page, 'Send a new link').click();
  expect(extractLink(await server.inbox.waitForMail(email))).toContain('token=');
});

test('a link pasted into the app signs in', async ({ page, server }) => {
  const email = createEmail();
  await page.goto('/');
  await getField(page, 'E-mail address').fill(` ${email.toUpperCase()} `);
  await page.keyboard.press('Enter');
  await getField(page, 'Sign-in link').fill(extractLink(await server.inbox.waitForMail(email)));
  await getButton(page, 'Sign in').click();
  await expect(getText(page, 'Create your company')).toBeVisible();
});
