import { getLondonDate } from '@soleboard/core/rules/calendar';
import { requestSignInLink, signIn } from '../../dev/ApiClient';
import { extractLink } from '../../dev/inbox/MailInbox';
import { bookMember, createEmail, createJob, createMember } from '../support/fixtures';
import {
  disconnectApi,
  drawOnSignaturePad,
  expect,
  getButton,
  getField,
  getSectionTabs,
  getText,
  openSection,
  signInBrowser,
  test,
  viewports,
} from './support';

/** Counts the entries in every IndexedDB store whose key names `userId`. */
function countStoredEntries(page, userId) {
  return page.evaluate(async (id) => {
    const getResult = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    let entryCount = 0;
    for (const { name } of await indexedDB.databases()) {
      const database = await getResult(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const keys = await getResult(database.transaction(storeName).objectStore(storeName).getAllKeys());
        entryCount += keys.filter((key) => String(key).includes(id)).length;
      }
      database.close();
    }
    return entryCount;
  }, userId);
}

test('Acceptance check 1: Starting from a fresh install and a new e-mail address, sign in and create a company; Home shows empty states with add actions', async ({
  page,
  server,
}) => {
  const email = createEmail();
  await page.goto('/');
  await getField(page, 'E-mail address').fill(email);
  await getButton(page, 'E-mail me a link').click();
  await page.goto(extractLink(await server.inbox.waitForMail(email)));
  await getButton(page, 'Sign in').click();
  await getField(page, 'Company name').fill('Fresh Start Scaffolding');
  await getButton(page, 'Create company').click();

  await expect(getText(page, 'Fresh Start Scaffolding')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Bookings today' })).toContainText('0');
  await expect(getText(page, 'Nothing booked today')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add your team' })).toBeVisible();
  await page.getByRole('button', { name: 'Add your first job' }).click();
  await expect(page).toHaveURL(/job-form/);
});

test('Acceptance check 9: A lead user logs in; they see only their booked jobs and no Money tab', async ({
  page,
  server,
  owner,
}) => {
  const lead = await createMember(server, owner, 'lead');
  const date = getLondonDate(new Date());
  await bookMember(owner, await createJob(owner, { siteAddress: '14 Albion Terrace' }), lead, { date });
  await bookMember(owner, await createJob(owner, { siteAddress: '2 Chapel Row' }), owner, { date });
  await signInBrowser(page, server, lead);

  for (const viewport of [viewports.phone, viewports.desk]) {
    await page.setViewportSize(viewport);
    for (const section of ['Jobs', 'Schedule', 'Home']) {
      await openSection(page, section);
      await expect(page.getByRole('button', { name: '14 Albion Terrace' }).first()).toBeVisible();
      await expect(page.getByText('2 Chapel Row')).toHaveCount(0);
    }
    await expect(getSectionTabs(page).getByRole('tab', { name: /Money|Quotes/ })).toHaveCount(0);
    await expect(page.getByText('£')).toHaveCount(0);
  }
});

test('a job appears on a lead’s open screen when they are booked, and goes when they are taken off', async ({
  page,
  server,
  owner,
}) => {
  const lead = await createMember(server, owner, 'lead');
  const job = await createJob(owner);
  await owner.createRecord('drawings', { jobId: job.id, name: 'Chimney tower', type: 'tower' });
  await signInBrowser(page, server, lead, `jobs/${job.id}`);
  await expect(getText(page, 'This job is not here')).toBeVisible();

  const booking = await bookMember(owner, job, lead);
  await expect(getText(page, 'Chimney tower')).toBeVisible();
  await owner.updateRecord('bookings', booking.id, { gangUserIds: [] });
  await expect(getText(page, 'This job is not here')).toBeVisible();
});

test('the first inspector invited becomes the default and joins on sign-in', async ({ page, server, owner }) => {
  const email = createEmail();
  await signInBrowser(page, server, owner, 'settings/staff');
  await getButton(page, 'Invite').click();
  await getField(page, 'Name').fill('Jo Reid');
  await page.getByRole('radio', { name: 'Inspector' }).click();
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send invite').click();
  await expect(getButton(page, 'Default inspector: Jo Reid')).toBeVisible();
  await expect(getText(page, 'Invited')).toBeVisible();

  expect((await signIn(server, email)).user.role).toBe('inspector');
  await expect(getText(page, 'Invited')).toHaveCount(0);
});

test('someone invited after signing in joins from the create-company screen', async ({ page, server, owner }) => {
  const email = createEmail();
  await page.goto(await requestSignInLink(server, email));
  await getButton(page, 'Sign in').click();
  await expect(getText(page, 'Create your company')).toBeVisible();
  await owner.send('POST', '/invites', { email, name: 'Danny Marsh', role: 'lead' });
  await page.goto('/app/');
  await getButton(page, 'Join Example Scaffolding').click();
  await expect(getSectionTabs(page)).toBeVisible();
});

test('a deactivated member’s device delivers its signed work, then clears', async ({ page, server, owner }) => {
  const manager = await createMember(server, owner, 'manager');
  const job = await createJob(owner);
  await signInBrowser(page, server, manager, `jobs/${job.id}?tab=terms`);
  await getButton(page, 'Add hire terms').click();
  const reconnectApi = await disconnectApi(page);
  await page.getByRole('radio', { name: 'In person' }).click();
  await getButton(page, 'Your signature').click();
  await drawOnSignaturePad(page);
  await getButton(page, 'Sign and agree to pay').click();
  await expect(getText(page, 'Signed PDF')).toBeVisible();
  expect(await countStoredEntries(page, manager.user.id)).toBeGreaterThan(0);

  await owner.updateRecord('users', manager.user.id, { active: false });
  await reconnectApi();
  await expect(page.getByText('Your access to this company has ended')).toBeVisible();
  expect(await owner.listRecords('hireTerms')).toMatchObject([{ evidence: { method: 'device' } }]);
  expect(await countStoredEntries(page, manager.user.id)).toBe(0);
});
