import { readFile } from 'node:fs/promises';
import { bookMember, createJob, createMember } from '../support/fixtures';
import { readPdfText } from '../support/pdf';
import {
  chooseMenuItem,
  disconnectApi,
  drawOnSignaturePad,
  expect,
  getButton,
  getField,
  getText,
  signInBrowser,
  test,
  viewports,
} from './support';

const MONDAY = '2026-03-02';

test.use({ viewport: viewports.phone });

const getJobCell = (page, day) => getField(page, `${day} hours, J-0001 · 14 Albion Terrace`);

test('Acceptance check 11: Sign off a timesheet; editing the hours is no longer possible.', async ({
  page,
  server,
  owner,
}) => {
  const lead = await createMember(server, owner, 'lead', 'Danny Marsh');
  const worker = await owner.createRecord('users', { name: 'Kyle Brennan' });
  await bookMember(owner, await createJob(owner), lead, { date: MONDAY, gangUserIds: [lead.user.id, worker.id] });
  await signInBrowser(page, server, lead, `timesheets?date=${MONDAY}`);

  await page.getByRole('button', { name: /Kyle Brennan/ }).click();
  const reconnect = await disconnectApi(page);
  await page.getByRole('button', { name: /Fill from bookings/ }).click();
  await expect(getJobCell(page, 'Monday')).toHaveValue('8');
  await getJobCell(page, 'Tuesday').fill('7:30');
  await getButton(page, 'Sign off').click();
  await getButton(page, 'Your signature').click();
  await drawOnSignaturePad(page);
  await getButton(page, 'Sign off and lock').click();

  await expect(getText(page, 'Signed off by Danny Marsh')).toBeVisible();
  await expect(getText(page, '15.5')).toHaveCount(2);
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await reconnect();
  await expect
    .poll(() => owner.listRecords('timesheets'))
    .toMatchObject([{ status: 'signed', signatureKey: expect.any(String) }]);
  const [{ id }] = await owner.listRecords('timesheets');
  expect((await owner.request('PUT', `/timesheets/${id}`, { days: [] })).status).toBe(423);
});

test('a day of more than 24 hours across jobs cannot be saved until it is corrected', async ({
  page,
  server,
  owner,
}) => {
  await bookMember(owner, await createJob(owner), owner, { date: MONDAY });
  await signInBrowser(page, server, owner, `timesheets/${owner.user.id}/${MONDAY}`);
  await getJobCell(page, 'Monday').fill('16');
  await getButton(page, 'Add a job').click();
  await page.getByRole('button', { name: /Yard, travel or other/ }).click();
  await getField(page, 'Monday hours, Yard, travel or other').fill('9');
  await expect(getText(page, 'Monday adds up to 25 hours. A day has 24 at most.')).toBeVisible();
  await getButton(page, 'Save hours').click();

  await getJobCell(page, 'Monday').fill('6');
  await getJobCell(page, 'Monday').press('Enter');
  await expect.poll(() => owner.listRecords('timesheets')).toMatchObject([{ days: [{ hours: 6 }, { hours: 9 }] }]);
});

test('a voided week is corrected and exported once', async ({ page, server, owner }) => {
  const days = [{ date: MONDAY, hours: 8, jobId: (await createJob(owner)).id }];
  const { id } = await owner.createRecord('timesheets', { userId: owner.user.id, weekStart: MONDAY, days });
  await owner.runAction('timesheets', id, 'sign');
  await signInBrowser(page, server, owner, `timesheets/${owner.user.id}/${MONDAY}`);
  await chooseMenuItem(page, 'Void timesheet');
  await getField(page, 'Reason').fill('Missed Tuesday');
  await getButton(page, 'Void').click();
  await getButton(page, 'Copy its hours').click();
  await getJobCell(page, 'Tuesday').fill('4');
  await getButton(page, 'Save hours').click();
  await getButton(page, 'Sign off 1').click();
  await getButton(page, 'Sign off and lock').click();

  await chooseMenuItem(page, 'Export CSV');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: /For payroll/ }).click(),
  ]);
  const rows = (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
  expect(rows.slice(1)).toEqual(['02/03/2026,Sam Hartley,8,4,0,0,0,0,0,12,2,Signed off,Sam Hartley,']);
});

test('a timesheet PDF is made on the device without signal', async ({ page, server, owner }) => {
  await bookMember(owner, await createJob(owner), owner, { date: MONDAY });
  await signInBrowser(page, server, owner, `timesheets/${owner.user.id}/${MONDAY}`);
  await getJobCell(page, 'Monday').fill('6.25');
  await disconnectApi(page);
  await chooseMenuItem(page, 'Save and view PDF');
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Save').click()]);
  expect(await readPdfText(await readFile(await download.path()))).toMatch(
    /14 Albion Terrace\s+6\.25.*Not signed off/s,
  );
});
