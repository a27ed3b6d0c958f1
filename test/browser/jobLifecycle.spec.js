import { addDays, getLondonDate } from '@soleboard/core/rules/calendar';
import { extractLink } from '../../dev/inbox/MailInbox';
import { createEmail } from '../support/fixtures';
import { startDrawing } from './steps/drawings';
import { chooseOptions, fillFields, openNextStep, signSafetyForm, tickOptions } from './steps/safety';
import { signInspectionForm } from './steps/site';
import { drawOnSignaturePad, expect, getButton, getField, getText, signInBrowser, test, viewports } from './support';

async function pressButtons(page, ...names) {
  for (const name of names) await getButton(page, name).click();
}

async function drawSignature(page, label) {
  await pressButtons(page, label);
  await drawOnSignaturePad(page);
}

async function addAndDrawJob(page, clientEmail) {
  await page.getByRole('button', { name: 'Add your first job' }).click();
  await fillFields(page, {
    'Client name': 'Grace Okafor',
    'Client e-mail': clientEmail,
    'Site address': '14 Albion Terrace',
    Postcode: 'ls62qf',
    Description: 'Access for re-roofing',
  });
  await pressButtons(page, 'Save job');
  await startDrawing(page, 'Semi');
  await pressButtons(page, 'Back');
}

async function sendQuote(page) {
  await pressButtons(page, 'Price the drawing');
  await fillFields(page, { Rate: '11' });
  await pressButtons(page, 'Use this rate');
  await chooseOptions(page, 'A sum');
  await fillFields(page, { 'Weekly rate': '50' });
  await pressButtons(page, 'Save quote', 'Send link', 'Send e-mail');
}

async function acceptQuote(browser, url) {
  const clientPage = await browser.newPage({ javaScriptEnabled: false });
  await clientPage.goto(url);
  await pressButtons(clientPage, 'Accept and agree to pay');
  await expect(clientPage.getByRole('heading', { name: 'Quote accepted' })).toBeVisible();
  await clientPage.close();
}

async function signTermsAndBook(page) {
  await page.getByRole('button', { name: 'Agree terms' }).click();
  await chooseOptions(page, 'In person');
  await drawSignature(page, 'Your signature');
  await pressButtons(page, 'Sign and agree to pay', 'Book a gang');
  await tickOptions(page, 'Client asked to start early', 'Sam Hartley');
  await pressButtons(page, 'Save booking');
  await expect(getButton(page, 'Save booking')).toBeHidden();
  await pressButtons(page, 'Open job');
}

async function signRams(page) {
  await pressButtons(page, 'Write RAMS');
  await fillFields(page, { 'Expected duration': 'One day' });
  for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) await openNextStep(page);
  await fillFields(page, { 'First aider': 'Sam Hartley', 'Nearest A&E': 'Leeds General Infirmary' });
  await pressButtons(page, 'Add rescue plan');
  await fillFields(page, { 'Rescue plan': 'Raise the alarm.' });
  await pressButtons(page, 'Save plan');
  await signSafetyForm(page);
  await pressButtons(page, 'Back');
}

async function handOverScaffold(page) {
  await pressButtons(page, 'Tag scaffold', 'Save scaffold', 'Hand over', 'Tick all');
  await drawSignature(page, 'Your signature');
  await drawSignature(page, 'Client’s signature');
  await tickOptions(page, 'Tag fitted');
  await pressButtons(page, 'Complete handover');
  await expect(page.getByRole('heading', { name: 'Handover certificate' })).toBeVisible();
  await pressButtons(page, 'Back');
}

async function alterAndInspect(page, size) {
  await pressButtons(page, 'Record an alteration', 'Make an inspection due', 'Back', 'Inspect now', 'Mark all OK');
  if (size === 'phone') await openNextStep(page);
  await signInspectionForm(page);
  await pressButtons(page, 'Back');
}

async function backdateHire(page) {
  await page.getByRole('tab', { name: 'Invoices' }).click();
  await pressButtons(page, 'Edit hire');
  const includedWeeks = Number(await getField(page, 'Included weeks').inputValue());
  await fillFields(page, { 'Hire start': addDays(getLondonDate(new Date()), -7 * (includedWeeks + 2)) });
  await pressButtons(page, 'Save hire');
}

async function invoiceAndRecordPayment(page, label) {
  await pressButtons(page, label, 'Record payment', 'Save payment');
  await expect(getText(page, 'Paid in full')).toBeVisible();
  await pressButtons(page, 'Back');
}

async function strikeScaffold(page) {
  await pressButtons(page, 'Book dismantle', 'Save booking');
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await page.getByRole('button', { name: /Dismantle/ }).click();
  await pressButtons(page, 'Mark done', 'Back', 'Strike scaffold', 'Mark as struck');
}

for (const size of ['phone', 'desk']) {
  test(`a new company takes a job from enquiry to payment on a ${size}`, async ({ page, browser, server, owner }) => {
    const clientEmail = createEmail('client');
    await page.setViewportSize(viewports[size]);
    await signInBrowser(page, server, owner);

    await addAndDrawJob(page, clientEmail);
    await sendQuote(page);
    await acceptQuote(browser, extractLink(await server.inbox.waitForMail(clientEmail)));
    await signTermsAndBook(page);
    await signRams(page);
    await handOverScaffold(page);
    await alterAndInspect(page, size);
    await backdateHire(page);
    await invoiceAndRecordPayment(page, 'Invoice quote');
    await invoiceAndRecordPayment(page, 'Invoice hire');
    await strikeScaffold(page);
    await pressButtons(page, 'Close this job');

    await expect
      .poll(() => owner.listRecords('jobs'))
      .toMatchObject([{ status: 'closed', offHireDate: getLondonDate(new Date()) }]);
    expect(await owner.listRecords('invoices')).toMatchObject([
      { status: 'paid', totalPence: 12_000 },
      { status: 'paid', lines: [{ unitPence: 1100 }] },
    ]);
  });
}
