import { drawSitePhoto } from '../../dev/sample/pictures';
import { extractLink } from '../../dev/inbox/MailInbox';
import { createEmail, createJob, createOwner } from '../support/fixtures';
import { readPdfText } from '../support/pdf';
import { createQuote, createSentQuote } from '../support/quotes';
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
  viewports,
} from './support';

const TAP_BUDGET = 15;
const ACCEPT_LABEL = 'Accept and agree to pay';

/** Runs `visit` on `url` in a second browser that has no account. */
async function visitAsClient(browser, url, options, visit) {
  const context = await browser.newContext(options);
  const page = await context.newPage();
  await page.goto(url);
  await visit(page);
  await context.close();
}

async function pressAccept(page) {
  await getButton(page, ACCEPT_LABEL).click();
  await expect(page.getByRole('heading', { name: 'Quote accepted' })).toBeVisible();
}

function expectTotalRow(page, label, amount) {
  return expect(getText(page, label).locator('..')).toHaveText(label + amount);
}

test('Acceptance check 2: With a VAT-registered company, add a quote line of 2 × £500; the quote shows £1,000.00 subtotal, £200.00 VAT and £1,200.00 total.', async ({
  page,
  server,
  owner,
}) => {
  const job = await createJob(owner);
  await signInBrowser(page, server, owner, `jobs/${job.id}?tab=quotes`);
  await getButton(page, 'New quote').click();
  await getButton(page, 'Add line').click();
  await getField(page, 'Description').fill('Front scaffold');
  await getField(page, 'Quantity').fill('2');
  await getField(page, 'Price each').fill('£500');
  await getButton(page, 'Add').click();
  await getButton(page, 'Save quote').click();

  await expect(page.getByRole('heading', { name: 'Quote Q-1' })).toBeVisible();
  await expectTotalRow(page, 'Subtotal', '£1,000.00');
  await expectTotalRow(page, 'VAT at 20%', '£200.00');
  await expectTotalRow(page, 'Total', '£1,200.00');
});

test('Acceptance check 3: With a sent quote, open the client link and press Accept; the quote shows accepted and has a signed PDF; the convert action creates one invoice, and a second attempt is blocked.', async ({
  page,
  browser,
  server,
  owner,
}) => {
  const quote = await createSentQuote(owner);
  await visitAsClient(browser, quote.acceptUrl, { javaScriptEnabled: false }, pressAccept);

  await signInBrowser(page, server, owner, `quotes/${quote.id}`);
  await expect(getText(page, 'Accepted')).toBeVisible();
  await expect(getText(page, 'Quote-1-signed.pdf')).toBeVisible();
  expect(await readPdfText(await owner.send('GET', `/quotes/${quote.id}/pdf`))).toContain('Accepted by Grace Okafor');

  await getButton(page, 'Convert to invoice').click();
  await expect(page.getByRole('heading', { name: /INV-1/ })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Open invoice')).toBeVisible();
  await expect(getButton(page, 'Convert to invoice')).toBeHidden();
  expect((await owner.request('POST', `/quotes/${quote.id}/convert`)).status).toBe(422);
  expect(await owner.listRecords('invoices')).toMatchObject([{ quoteId: quote.id, totalPence: 120_000 }]);
});

for (const size of ['phone', 'desk']) {
  test(`a new job becomes a drawn, priced and sent semi within ${TAP_BUDGET} taps, then an invoice in one, on a ${size}`, async ({
    page,
    browser,
    server,
    owner,
  }) => {
    const email = createEmail('client');
    let tapCount = 0;
    const tapTarget = (locator) => {
      tapCount += 1;
      return locator.click();
    };
    const typeInField = async (label, text) => {
      await tapTarget(getField(page, label));
      await page.keyboard.insertText(text);
    };
    await page.setViewportSize(viewports[size]);
    await signInBrowser(page, server, owner);

    await tapTarget(getButton(page, 'Add job').first());
    await typeInField('Client name', 'Grace Okafor');
    await typeInField('Client e-mail', email);
    await typeInField('Site address', '14 Albion Terrace');
    await typeInField('Postcode', 'ls62qf');
    await tapTarget(getButton(page, 'Save job'));
    await tapTarget(getButton(page, 'Add drawing'));
    await tapTarget(page.getByRole('button', { name: /^Semi/ }));
    await tapTarget(page.getByRole('tab', { name: '3D' }));
    await tapTarget(page.getByRole('button', { name: /^Send link/ }));
    await typeInField('Rate', '11');
    await tapTarget(getButton(page, 'Use this rate'));
    await tapTarget(getButton(page, 'Add starter terms'));
    await expect(getButton(page, 'Add starter terms')).toBeHidden();
    await tapTarget(getButton(page, 'Send e-mail'));
    expect(tapCount).toBeLessThanOrEqual(TAP_BUDGET);

    const url = extractLink(await server.inbox.waitForMail(email));
    await visitAsClient(browser, url, { viewport: viewports.phone }, async (clientPage) => {
      await expect(clientPage.locator('[data-scene-state=ready] canvas')).toBeVisible();
      await pressAccept(clientPage);
    });
    await getButton(page, 'Convert to invoice').click();
    await expect(page.getByRole('heading', { name: /INV-1/ })).toBeVisible();
    expect(await owner.listRecords('invoices')).toMatchObject([{ lines: [{ unit: 'm²', unitPence: 1100 }] }]);
  });
}

test('a quote signed and converted with no signal gets its signed copy and invoice number on reconnecting', async ({
  page,
  server,
  owner,
}) => {
  const quote = await createQuote(owner);
  await signInBrowser(page, server, owner, `quotes/${quote.id}`);
  const reconnectApi = await disconnectApi(page);
  await getButton(page, 'Sign in person').click();
  await getButton(page, 'Your signature').click();
  await drawOnSignaturePad(page);
  await getButton(page, ACCEPT_LABEL).click();
  await getButton(page, 'Convert to invoice').click();
  await expect(page.getByRole('heading', { name: 'New invoice' })).toBeVisible();

  await reconnectApi();
  await expect(page.getByRole('heading', { name: /INV-1/ })).toBeVisible();
  expect(await readPdfText(await owner.send('GET', `/quotes/${quote.id}/pdf`))).toContain('Signed in person');
});

test('a signature drawn on the client’s page is kept through Back and a refused form', async ({ page, owner }) => {
  const quote = await createSentQuote(owner, { client: { email: null } });
  await page.goto(quote.acceptUrl);
  await getText(page, 'Draw your signature (optional)').click();
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await expect(pad).toHaveAttribute('style', /width/);
  await pad.dragTo(pad, { sourcePosition: { x: 30, y: 90 }, targetPosition: { x: 220, y: 40 } });
  await page.getByRole('link', { name: 'Decline' }).click();
  await page.waitForURL(/decline$/);
  await page.goBack();
  await page.getByLabel('E-mail address').fill('grace@example');
  await getButton(page, ACCEPT_LABEL).click();
  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(pad).toBeVisible();
  await page.getByLabel('E-mail address').fill('grace@example.com');
  await pressAccept(page);
  expect((await owner.getRecord('quotes', quote.id)).acceptance.signatureKey).toMatch(/^media_/);
});

test('the office marks a quote as declined', async ({ page, server, owner }) => {
  await signInBrowser(page, server, owner, `quotes/${(await createSentQuote(owner)).id}`);
  await chooseMenuItem(page, 'Mark as declined');
  await page.getByRole('radio', { name: 'No reply' }).click();
  await getButton(page, 'Mark as declined').click();
  await expect(getText(page, 'No reply · Recorded by Sam Hartley').first()).toBeVisible();
});

test('a quote sent before VAT registration is updated from its notice', async ({ page, server }) => {
  const trader = await createOwner(server, { vatRegistered: false });
  const quote = await createSentQuote(trader);
  await trader.updateRecord('companies', quote.companyId, { vatRegistered: true });
  await signInBrowser(page, server, trader, `quotes/${quote.id}`);
  await getButton(page, 'Update the tax').click();
  await getButton(page, 'Revise').click();
  await expect.poll(() => trader.getRecord('quotes', quote.id)).toMatchObject({ revision: 2, totalPence: 120_000 });
});

test('a sent quote whose drawing has changed is repriced as a revision', async ({ page, server, owner }) => {
  const job = await createJob(owner);
  await owner.createRecord('prices', { name: 'Tower', unitPence: 48_000, uses: ['tower'] });
  const drawing = await owner.createRecord('drawings', { jobId: job.id, type: 'tower' });
  const lines = [{ desc: 'Scaffold tower', qty: 1, unitPence: 30_000, drawingId: drawing.id }];
  const quote = await createSentQuote(owner, { jobId: job.id, drawings: [drawing], lines });
  await owner.updateRecord('drawings', drawing.id, { params: { lifts: 3 } });

  await signInBrowser(page, server, owner, `quotes/${quote.id}`);
  await getButton(page, 'Review the price').click();
  await getButton(page, 'Reprice: Scaffold tower').click();
  await getButton(page, 'Save quote').click();
  await getButton(page, 'Revise').click();
  await expect(page.getByRole('heading', { name: 'Quote Q-1 rev 2' })).toBeVisible();
  await expectTotalRow(page, 'Subtotal', '£480.00');
});

test('the editor saves a rate, a new order, a discount and a captioned picture', async ({ page, server, owner }) => {
  await owner.createRecord('prices', { name: 'Pavement licence', unitPence: 12_800 });
  const quote = await createQuote(owner);
  await signInBrowser(page, server, owner, `quotes/${quote.id}`);
  await chooseMenuItem(page, 'Edit quote');
  await getButton(page, 'From prices').click();
  await page.getByRole('button', { name: 'Pavement licence' }).click();
  await getButton(page, 'Options for line 2').click();
  await getButton(page, 'Move up').click();
  await getButton(page, 'Discount').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'A percentage' }).click();
  await getField(page, 'Percentage off').fill('10');
  await getButton(page, 'Add discount').click();
  await chooseFiles(page, getButton(page, 'Choose photos'), [await drawSitePhoto()]);
  await getField(page, 'Caption for photo 1').fill('From the pavement');
  await getButton(page, 'Save quote').click();

  await expect(getText(page, 'From the pavement')).toBeVisible();
  await expect
    .poll(async () => (await owner.getRecord('quotes', quote.id)).lines.map((line) => line.unitPence))
    .toEqual([12_800, 50_000, -11_280]);
});

test('a street picture stays open when the phone is turned', async ({ page, server, owner }) => {
  const quote = await createQuote(owner, { photoKeys: [await owner.uploadMedia(await drawSitePhoto())] });
  await signInBrowser(page, server, owner, `quotes/${quote.id}`);
  await getButton(page, 'Photo 1').click();
  await page.setViewportSize({ width: viewports.phone.height, height: viewports.phone.width });
  await expect(page.getByRole('tablist', { name: 'Sections', includeHidden: true })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeVisible();
});

async function createPicturedQuote(owner) {
  const job = await createJob(owner);
  const drawing = await owner.createRecord('drawings', { jobId: job.id, type: 'tower' });
  return createSentQuote(owner, { jobId: job.id, drawings: [drawing] });
}

test('the client’s page keeps the isometric picture where there is no WebGL', async ({ page, owner }) => {
  const quote = await createPicturedQuote(owner);
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (type, options) {
      if (!type.startsWith('webgl')) return getContext.call(this, type, options);
      window.hasRequestedWebGl = true;
      return null;
    };
  });
  await page.goto(quote.acceptUrl);
  await expect.poll(() => page.evaluate(() => window.hasRequestedWebGl)).toBe(true);
  await expect(page.getByRole('img', { name: /scaffold/i })).toBeVisible();
  await expect(getText(page, 'Drag to turn')).toBeHidden();
});
