import { addDays, formatDate, getLondonDate } from '@soleboard/core/rules/calendar';
import { extractLink } from '../../dev/inbox/MailInbox';
import { drawSitePhoto } from '../../dev/sample/pictures';
import { bookMember, createEmail, createJob } from '../support/fixtures';
import { readPdfText } from '../support/pdf';
import { signHireTerms } from '../support/terms';
import {
  chooseFiles,
  chooseMenuItem,
  disconnectApi,
  drawOnSignaturePad,
  expect,
  getButton,
  getField,
  getText,
  signInBrowser,
  test,
} from './support';

async function openNewTerms(page, server, owner, job, method) {
  await signInBrowser(page, server, owner, `jobs/${job.id}?tab=terms`);
  await getButton(page, 'Add hire terms').click();
  await page.getByRole('radio', { name: method }).click();
}

function formatCancelUntilFromToday() {
  return formatDate(addDays(getLondonDate(new Date()), 14));
}

test('Acceptance check 4: With a private client signing terms on 1 March, the cancellation date shows 15 March, and a booking on 5 March is refused without early-start consent', async ({
  page,
  server,
  owner,
}) => {
  await openNewTerms(page, server, owner, await createJob(owner), 'On paper');
  await chooseFiles(page, getButton(page, 'Choose photos'), [await drawSitePhoto()]);
  await expect(getButton(page, 'Photo 1')).toBeVisible();
  await getField(page, 'Date on the paper').fill('2026-03-01');
  await getButton(page, 'Save as signed').click();
  await expect(getText(page, '15 Mar 2026')).toBeVisible();
  await expect
    .poll(() => owner.listRecords('hireTerms'))
    .toMatchObject([{ cancelUntil: '2026-03-15', evidence: { method: 'paper' }, pdfKey: expect.any(String) }]);

  await getButton(page, 'Book a gang').click();
  await getField(page, 'Date').fill('2026-03-05');
  await getButton(page, 'Save booking').click();
  await expect(page.getByRole('alert').first()).toContainText('The client can cancel until 15 Mar 2026');
  expect(await owner.listRecords('bookings')).toEqual([]);

  await page.getByRole('checkbox', { name: 'Client asked to start early' }).click();
  await getButton(page, 'Save booking').click();
  await expect
    .poll(() => owner.listRecords('bookings'))
    .toMatchObject([{ date: '2026-03-05', earlyStartRecordedBy: owner.user.id }]);
});

test('a client signs hire terms online', async ({ page, browser, server, owner }) => {
  const email = createEmail('client');
  await openNewTerms(page, server, owner, await createJob(owner, { client: { email } }), 'Online');
  await getButton(page, 'Send link').click();
  await getButton(page, 'Send e-mail').click();

  const clientPage = await browser.newPage({ javaScriptEnabled: false });
  await clientPage.goto(extractLink(await server.inbox.waitForMail(email, /to sign/)));
  await getButton(clientPage, 'Sign and agree to pay').click();
  const copyUrl = await clientPage.getByRole('link', { name: 'Download signed copy' }).getAttribute('href');
  expect(await readPdfText(await (await clientPage.request.get(copyUrl)).body())).toContain('Agreed by the client');
  await clientPage.close();

  await expect(getText(page, formatCancelUntilFromToday())).toBeVisible();
});

test('a client signs hire terms on a phone with no signal', async ({ page, server, owner }) => {
  await openNewTerms(page, server, owner, await createJob(owner), 'In person');
  const reconnectApi = await disconnectApi(page);
  await getButton(page, 'Your signature').click();
  await drawOnSignaturePad(page);
  await getButton(page, 'Sign and agree to pay').click();
  await expect(getText(page, formatCancelUntilFromToday())).toBeVisible();
  await getText(page, 'Signed PDF').click();
  await expect(getText(page, 'Hire-terms-J-0001-signed.pdf')).toBeVisible();

  await reconnectApi();
  await expect
    .poll(() => owner.listRecords('hireTerms'))
    .toMatchObject([{ evidence: { method: 'device' }, pdfKey: expect.any(String) }]);
});

test('recording a cancellation cancels the bookings left ticked', async ({ page, server, owner }) => {
  const job = await createJob(owner);
  const terms = await signHireTerms(owner, job);
  await bookMember(owner, job, owner, { type: 'erect' });
  await bookMember(owner, job, owner, { type: 'dismantle' });
  await signInBrowser(page, server, owner, `jobs/${job.id}/hire-terms/${terms.id}`);
  await chooseMenuItem(page, 'Record a cancellation');
  await page.getByRole('checkbox', { name: 'Dismantle on' }).click();
  await getButton(page, 'Record cancellation').click();

  await expect
    .poll(() => owner.listRecords('bookings'))
    .toMatchObject([
      { type: 'dismantle', status: 'planned' },
      { type: 'erect', status: 'cancelled' },
    ]);
});
