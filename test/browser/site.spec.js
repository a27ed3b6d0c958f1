import { getLondonDate } from '@soleboard/core/rules/calendar';
import { extractLink } from '../../dev/inbox/MailInbox';
import { drawSitePhoto } from '../../dev/sample/pictures';
import { bookMember, createJob, createMember } from '../support/fixtures';
import { createScaffold, getPastInstant, signHandover } from '../support/site';
import { passChecklist, signInspectionForm } from './steps/site';
import {
  chooseFiles,
  chooseMenuItem,
  disconnectApi,
  drawOnSignaturePad,
  expect,
  getButton,
  getField,
  getText,
  openSection,
  signInBrowser,
  test,
  viewports,
} from './support';

async function createDueScaffold(owner) {
  return createScaffold(owner, await createJob(owner), { handedOverAt: getPastInstant(7) });
}

test("Acceptance check 6: With a handed-over scaffold and no inspection for 7 days, the inspector's due list shows it as due.", async ({
  page,
  server,
  owner,
}) => {
  const inspector = await createMember(server, owner, 'inspector');
  const job = await createJob(owner);
  for (const [description, age] of Object.entries({ 'Rear elevation': 7, Chimney: 6 })) {
    const scaffold = await createScaffold(owner, job, { description });
    await signHandover(owner, scaffold, { signedAt: getPastInstant(age), inspectorId: inspector.user.id });
  }
  await signInBrowser(page, server, inspector);
  await openSection(page, 'Inspections');

  await expect(page.getByRole('tab', { name: 'Due 1' })).toBeVisible();
  await expect(getButton(page, 'Inspect Rear elevation')).toBeVisible();
  await expect(getText(page, 'Due today').last()).toBeVisible();
  await expect(getButton(page, 'Inspect Chimney')).toBeHidden();
});

test('a clean inspection from the due list takes six taps and a signature', async ({ page, server, owner }) => {
  await createDueScaffold(owner);
  await signInBrowser(page, server, owner, 'inspections');
  await page.evaluate(() => {
    window.tapCount = 0;
    const countTap = ({ target }) => (window.tapCount += target.tagName === 'CANVAS' ? 0 : 1);
    window.addEventListener('pointerdown', countTap, { capture: true });
  });
  await getButton(page, 'Inspect Rear elevation').click();
  await passChecklist(page);
  await signInspectionForm(page);

  expect(await page.evaluate(() => window.tapCount)).toBe(6);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'No inspections due' })).toBeVisible();
});

test('safe with an open defect cannot be signed until it is explained', async ({ page, server, owner }) => {
  const scaffold = await createDueScaffold(owner);
  await signInBrowser(page, server, owner, `inspect/${scaffold.id}`);
  await page.getByRole('radio', { name: 'Toe boards: defect' }).click();
  await getField(page, 'Toe boards: what is wrong?').fill('Missing on the top lift');
  await getButton(page, 'Mark the rest OK').click();
  await getButton(page, 'Next: result and signature').click();
  await page.getByRole('radio', { name: 'Safe to use' }).click();
  await getButton(page, 'Sign and save').click();
  await expect(page.getByText(/Say why the scaffold is safe/).first()).toBeVisible();

  await getField(page, 'Why is it safe with a defect open?').fill('The top lift is closed off');
  await signInspectionForm(page);
  await expect(getText(page, 'The top lift is closed off')).toBeVisible();
});

test('a signature refuses a dot, does not scroll the form and survives turning the phone', async ({
  browser,
  server,
  owner,
}) => {
  const scaffold = await createDueScaffold(owner);
  const page = await browser.newPage({ viewport: { width: 390, height: 600 }, hasTouch: true });
  await signInBrowser(page, server, owner, `inspect/${scaffold.id}`);
  await passChecklist(page);
  await page.getByRole('radio', { name: 'Safe to use' }).click();
  const lastField = page.getByLabel('Your position');
  await lastField.scrollIntoViewIfNeeded();
  await getButton(page, 'Sign and save').click();
  const pad = page.getByRole('img', { name: 'Signature pad' });

  await pad.tap();
  await getButton(page, 'Use signature').click();
  await expect(page.getByText(/A dot is not enough/)).toBeVisible();

  const fieldBox = await lastField.boundingBox();
  const { x, y } = await pad.boundingBox();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: x + 100, y: y + 20 }] });
  for (const offset of [50, 80, 110, 140]) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: x + 100, y: y + offset }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  expect(await lastField.boundingBox()).toEqual(fieldBox);

  await page.setViewportSize({ width: 844, height: 390 });
  await getButton(page, 'Use signature').click();
  await expect(page.getByRole('heading', { name: 'Inspection report' })).toBeVisible();
  await page.close();
});

test('a lead adds a scaffold and hands it over to the client', async ({ page, server, owner }) => {
  const lead = await createMember(server, owner, 'lead');
  const job = await createJob(owner);
  await bookMember(owner, job, lead);
  await signInBrowser(page, server, lead, `jobs/${job.id}?tab=scaffolds`);
  await getButton(page, 'Add scaffold').click();
  await getField(page, 'Which scaffold is it?').fill('Front elevation');
  await getButton(page, 'Save scaffold').click();
  await getButton(page, 'Hand over').click();
  await getButton(page, 'Tick all').click();
  await getField(page, 'Restrictions').fill('No pallets');
  for (const label of ['Your signature', 'Client’s signature']) {
    await getButton(page, label).click();
    await drawOnSignaturePad(page);
  }
  await expect(getField(page, 'Restrictions')).toBeHidden();
  await page.getByRole('checkbox', { name: 'Tag fitted' }).click();
  await getButton(page, 'Complete handover').click();

  await expect(page.getByRole('heading', { name: 'Handover certificate' })).toBeVisible();
  await expect
    .poll(() => owner.listRecords('handovers'))
    .toMatchObject([{ clientName: 'Grace Okafor', restrictions: 'No pallets', tagFitted: true }]);
});

test('a client who missed the handover countersigns by link', async ({ page, server, owner }) => {
  const scaffold = await createScaffold(owner, await createJob(owner));
  await signInBrowser(page, server, owner, `hand-over/${scaffold.id}`);
  await getButton(page, 'Tick all').click();
  await chooseFiles(page, getButton(page, 'Choose photos'), [await drawSitePhoto()]);
  await getButton(page, 'Your signature').click();
  await drawOnSignaturePad(page);
  await page.getByRole('switch', { name: 'Nobody here to sign' }).click();
  await getButton(page, 'Complete handover').click();
  await getButton(page, 'Send link to sign').click();
  const clientEmail = await getField(page, 'To').inputValue();
  await getButton(page, 'Send e-mail').click();

  const clientPage = await page.context().newPage();
  await clientPage.goto(extractLink(await server.inbox.waitForMail(clientEmail)));
  await getButton(clientPage, 'Accept the scaffold').click();
  await expect(clientPage.getByRole('link', { name: 'Download the certificate' })).toBeVisible();
  await expect(page.getByText(/For the client, signed online/)).toBeVisible();
});

test('a scaffold entered as already standing is due from its last inspection', async ({ page, server, owner }) => {
  await signInBrowser(page, server, owner, `scaffold-form/${(await createJob(owner)).id}`);
  await getField(page, 'Which scaffold is it?').fill('Gable');
  await page.getByRole('switch', { name: 'Already standing' }).click();
  await getField(page, 'Handed over on').fill(getLondonDate(getPastInstant(30)));
  await getField(page, 'Last passed inspection on').fill(getLondonDate(getPastInstant(7)));
  await getButton(page, 'Save scaffold').click();
  await expect(page.getByText(/The next is due today/)).toBeVisible();
});

test('a job photo whose upload fails keeps a retry badge until it syncs', async ({ page, server, owner }) => {
  await signInBrowser(page, server, owner, `jobs/${(await createJob(owner)).id}?tab=photos`);
  const reconnect = await disconnectApi(page);
  await chooseFiles(page, getButton(page, 'Choose photos'), [await drawSitePhoto()]);
  await expect(getButton(page, 'Retry upload of Site photo')).toBeVisible();

  await reconnect();
  await expect(getButton(page, 'Retry upload of Site photo')).toBeHidden();
  await expect.poll(() => owner.listRecords('photos')).toHaveLength(1);
});

test('a scaffold is altered, taken out of use and struck from its screen', async ({ page, server, owner }) => {
  const scaffold = await createDueScaffold(owner);
  await signInBrowser(page, server, owner, `scaffolds/${scaffold.id}`);
  await getButton(page, 'Record an alteration').click();
  await getButton(page, 'Make an inspection due').click();
  await expect(page.getByRole('heading', { name: 'INSPECTION NEEDED' })).toBeVisible();

  await chooseMenuItem(page, 'Take out of use');
  await getField(page, 'What is wrong?').fill('Hit by a skip wagon');
  await getButton(page, 'Take out of use').click();
  await expect(page.getByRole('heading', { name: 'DO NOT USE' })).toBeVisible();

  await chooseMenuItem(page, 'Strike scaffold');
  await getButton(page, 'Mark as struck').click();
  await expect.poll(() => owner.getRecord('jobs', scaffold.jobId)).toMatchObject({ status: 'struck' });
});

test.describe('in the office', () => {
  test.use({ viewport: viewports.desk });

  test('bad weather makes every standing scaffold due', async ({ page, server, owner }) => {
    const job = await createJob(owner);
    for (const description of ['Front', 'Rear']) {
      await createScaffold(owner, job, { description, handedOverAt: getPastInstant(1) });
    }
    await signInBrowser(page, server, owner, 'inspections');
    await chooseMenuItem(page, 'Bad weather');
    await getButton(page, 'Make all due').click();
    await expect(page.getByRole('tab', { name: 'Due 2' })).toBeVisible();
    await expect.poll(() => owner.listRecords('alterations')).toMatchObject([{ kind: 'weather' }, { kind: 'weather' }]);
  });

  test('a scaffold with no inspector is listed until one is assigned', async ({ page, server, owner }) => {
    await createDueScaffold(owner);
    await signInBrowser(page, server, owner, 'inspections');
    await page.getByRole('tab', { name: 'No inspector 1' }).click();
    await getButton(page, 'Assign Rear elevation').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sam Hartley' }).click();
    await expect(getText(page, 'Every scaffold has an inspector')).toBeVisible();
  });
});
