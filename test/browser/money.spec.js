import { addDays, getLondonDate } from '@soleboard/core/rules/calendar';
import { readFile } from 'node:fs/promises';
import { createJob } from '../support/fixtures';
import { bankDetails, createInvoice, requestPayment } from '../support/money';
import { captureOpenedUrls, submitPayment } from './steps/money';
import {
  chooseMenuItem,
  disconnectApi,
  expect,
  getButton,
  getField,
  getText,
  signInBrowser,
  test,
  viewports,
} from './support';

const getDateDaysAgo = (dayCount) => addDays(getLondonDate(new Date()), -dayCount);
/** Two whole weeks and three days beyond the included hire. */
const overrunHire = { hireStart: getDateDaysAgo(59), includedWeeks: 6, weeklyHireRate: 6000 };

async function openNewInvoice({ page, server, owner }, values) {
  await owner.updateRecord('companies', owner.user.companyId, bankDetails);
  const invoice = await createInvoice(owner, await createJob(owner), values);
  await signInBrowser(page, server, owner, `invoices/${invoice.id}`);
  await expect(getButton(page, 'Record payment')).toBeVisible();
  return invoice;
}

test.describe('on a phone', () => {
  test.use({ viewport: viewports.phone });

  test('Acceptance check 8: On an invoice of £1,200, record £500; the status is part-paid. Recording £800 is refused.', async ({
    page,
    server,
    owner,
  }) => {
    const invoice = await openNewInvoice({ page, server, owner });
    await submitPayment(page, '500');
    await expect(getText(page, 'Part-paid')).toBeVisible();
    await submitPayment(page, '£800');
    await expect(getText(page.getByRole('dialog'), 'That is more than the balance of £700.00.').first()).toBeVisible();
    expect(await owner.getRecord('invoices', invoice.id)).toMatchObject({ status: 'part', paidPence: 50_000 });
  });

  test('an overpayment made offline lands in Needs attention', async ({ page, server, owner }) => {
    const invoice = await openNewInvoice({ page, server, owner });
    const reconnect = await disconnectApi(page);
    await submitPayment(page, '800');
    await expect(getText(page, 'Part-paid')).toBeVisible();
    await requestPayment(owner, invoice, 50_000);
    await reconnect();
    await page.getByRole('button', { name: /attention/i }).click();
    await expect(getText(page, 'That is more than the balance of £700.00.')).toBeVisible();
  });

  test('a payment started on Home survives turning the phone', async ({ page, server, owner }) => {
    const invoice = await createInvoice(owner, await createJob(owner));
    await owner.runAction('invoices', invoice.id, 'mark-sent');
    await signInBrowser(page, server, owner);
    await getButton(page, 'Record payment: INV-1').click();
    await getField(page, 'Amount received').fill('450');

    await page.setViewportSize({ width: viewports.phone.height, height: viewports.phone.width });
    await expect(getField(page, 'Search')).toBeVisible();
    await getButton(page, 'Save payment').click();
    await expect.poll(() => owner.listRecords('payments')).toMatchObject([{ amountPence: 45_000 }]);
  });

  test('hire weeks are invoiced in one tap from Home', async ({ page, server, owner }) => {
    await createJob(owner, overrunHire);
    await signInBrowser(page, server, owner);
    await expect(getText(page, '£120 on 1 job')).toBeVisible();
    await getButton(page, 'Invoice hire weeks: 14 Albion Terrace').click();
    await expect(getText(page, 'Invoice INV-1')).toBeVisible();
    expect(await owner.listRecords('invoices')).toMatchObject([
      { totalPence: 14_400, hireWeeksFrom: getDateDaysAgo(17), hireWeeksTo: getDateDaysAgo(4) },
    ]);
    await getButton(page, 'Back').click();
    await expect(page.getByRole('button', { name: /^0 Hire weeks to bill/ })).toBeVisible();
  });

  test('a WhatsApp reminder opens with the text filled in and is logged', async ({ page, server, owner }) => {
    await openNewInvoice({ page, server, owner }, { dueDate: '2020-03-02' });
    const listOpenedUrls = await captureOpenedUrls(page);
    await getButton(page, 'Send reminder').click();
    await getButton(page, 'WhatsApp').click();
    await expect(getText(page, 'Reminder by WhatsApp')).toBeVisible();
    const url = new URL((await listOpenedUrls())[0]);
    expect(url.pathname).toBe('/447700900123');
    expect(url.searchParams.get('text')).toMatch(/2 Mar 2020.*£1,200\.00.*12-34-56.*12345678/s);
  });

  test('an e-mail reminder carries the edited text and the invoice', async ({ page, server, owner }) => {
    await openNewInvoice({ page, server, owner }, { dueDate: '2020-03-02' });
    await getButton(page, 'Send reminder').click();
    const recipient = await getField(page, 'E-mail to').inputValue();
    await getField(page, 'Message').fill('Could you settle this by Friday?');
    await getButton(page, 'Send e-mail').click();
    expect(await server.inbox.waitForMail(recipient, /reminder/)).toMatchObject({
      text: expect.stringContaining('Could you settle this by Friday?'),
      attachments: [{ filename: 'Invoice-1.pdf' }],
    });
    await expect(getText(page, 'Reminder by e-mail')).toBeVisible();
    await expect(getText(page, 'Sent')).toBeVisible();
  });

  test('an invoice goes to WhatsApp as a file alone', async ({ page, server, owner }) => {
    await openNewInvoice({ page, server, owner });
    await page.evaluate(() => {
      navigator.canShare = () => true;
      navigator.share = async (data) =>
        void (window.sharedData = { ...data, files: data.files.map((file) => file.name) });
    });
    await getButton(page, 'Send invoice').click();
    await page.getByRole('button', { name: /^WhatsApp/ }).click();
    await expect(page.getByRole('button', { name: /Invoice-1\.pdf Sent/ })).toBeVisible();
    expect(await page.evaluate(() => window.sharedData)).toEqual({ files: ['Invoice-1.pdf'] });
  });
});

test.describe('in the office', () => {
  test.use({ viewport: viewports.desk });

  test('an invoice without a quote starts with the builder’s reverse charge and CIS', async ({
    page,
    server,
    owner,
  }) => {
    await createJob(owner, { client: { isPrivate: false, reverseCharge: true, cisRate: 20 } });
    await signInBrowser(page, server, owner, 'money');
    await getButton(page, 'New invoice').first().click();
    await page.getByRole('dialog').getByText('14 Albion Terrace').click();
    await getButton(page, 'Add line').click();
    await getField(page, 'Description').fill('Erect and dismantle');
    await getField(page, 'Price each').fill('2,000');
    await getButton(page, 'Add').click();
    await getButton(page, 'Raise invoice').click();
    await getButton(page, 'Record payment').click();
    await expect(getField(page, 'Amount received')).toHaveValue('1,600.00');
    await expect(getField(page, 'CIS withheld')).toHaveValue('400.00');
    await getButton(page, 'Save payment').click();
    await expect(getText(page, 'Paid in full')).toBeVisible();
  });

  test('an invoice takes a line from the company’s prices', async ({ page, server, owner }) => {
    await owner.createRecord('prices', { name: 'Alteration visit', unitPence: 14_000 });
    await signInBrowser(page, server, owner, `invoice-form/${(await createJob(owner)).id}`);
    await getButton(page, 'From prices').click();
    await page.getByRole('button', { name: 'Alteration visit' }).click();
    await getButton(page, 'Raise invoice').click();
    await expect.poll(() => owner.listRecords('invoices')).toMatchObject([{ totalPence: 16_800 }]);
  });

  test('the hire weeks of every job are invoiced together', async ({ page, server, owner }) => {
    await createJob(owner, overrunHire);
    await createJob(owner, overrunHire);
    await signInBrowser(page, server, owner);
    await page.getByRole('button', { name: /^4 Hire weeks to bill/ }).click();
    await getButton(page, 'Invoice all').click();
    await getButton(page, 'Raise invoices').click();
    await expect(page.getByRole('button', { name: /^Send invoice: INV-/ })).toHaveCount(2);
  });

  test('a deleted invoice is exported as cancelled', async ({ page, server, owner }) => {
    await openNewInvoice({ page, server, owner });
    await chooseMenuItem(page, 'Delete invoice');
    await getButton(page, 'Delete').click();
    await expect(getText(page, 'Invoice deleted')).toBeVisible();
    await page.goto('/app/money?view=all');
    await expect(getText(page, 'Cancelled')).toBeVisible();
    await getButton(page, 'Export').click();
    const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Invoices CSV').click()]);
    expect(await readFile(await download.path(), 'utf8')).toMatch(/INV-1,.*Grace Okafor.*Cancelled/);
  });
});
