import { readFile } from 'node:fs/promises';
import { drawSitePhoto } from '../../dev/sample/pictures';
import { createJob, createMember } from '../support/fixtures';
import { readPdfText } from '../support/pdf';
import { createScaffold, getPastInstant, signHandover } from '../support/site';
import { passChecklist, signInspectionForm, waitForOfflineCache } from './steps/site';
import { chooseFiles, expect, getButton, getText, signInBrowser, test, viewports } from './support';

test.use({ serviceWorkers: 'allow' });

/** Waits for the open PDF to be drawn, saves it and returns its text. */
async function readOpenPdf(page) {
  await expect(page.getByRole('img', { name: /^Page 1 of/ })).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Save').click()]);
  return readPdfText(await readFile(await download.path()));
}

test('Acceptance check 10: In airplane mode, complete an inspection with 2 photos; it is queued. Reconnect; it syncs and appears on the office website.', async ({
  page,
  context,
  browser,
  server,
  owner,
}) => {
  const inspector = await createMember(server, owner, 'inspector');
  const job = await createJob(owner, { inspectorId: inspector.user.id });
  await createScaffold(owner, job, { handedOverAt: getPastInstant(7) });
  const office = await browser.newPage({ viewport: viewports.desk, serviceWorkers: 'block' });
  await signInBrowser(office, server, owner, `jobs/${job.id}?tab=inspections`);
  await signInBrowser(page, server, inspector, 'inspections');
  await waitForOfflineCache(page);

  await context.setOffline(true);
  await getButton(page, 'Inspect Rear elevation').click();
  await passChecklist(page);
  await chooseFiles(page, getButton(page, 'Choose photos'), [await drawSitePhoto(0), await drawSitePhoto(1)]);
  await expect(getButton(page, 'Photo 2')).toBeVisible();
  await signInspectionForm(page);
  await expect(getButton(page, 'Retry upload of Photo 1')).toBeVisible();

  const reportUrl = page.url();
  await page.close();
  const restartedPage = await context.newPage();
  await restartedPage.goto(reportUrl);
  await expect(getText(restartedPage, 'No signal. Saved on this phone · 1 waiting')).toBeVisible();
  await getButton(restartedPage, 'View PDF').click();
  const pdfText = await readOpenPdf(restartedPage);
  expect(pdfText).toMatch(/Safe to use.*Photo 1 Photo 2/);
  await expect(getText(office, 'No inspections yet')).toBeVisible();

  await context.setOffline(false);
  await office.getByRole('button', { name: /Rear elevation.*Safe/ }).click();
  for (const label of ['Photo 1', 'Photo 2']) {
    await expect(getButton(office, label).locator('img')).toHaveJSProperty('naturalWidth', 1200);
  }
  await expect(restartedPage.getByText(/1 waiting/)).toHaveCount(0);
  expect(await owner.listRecords('inspections')).toHaveLength(1);
  await office.close();
});

test('drawings, load lists, tags and certificates open with no signal, even when a picture is not on the device', async ({
  page,
  context,
  server,
  owner,
}) => {
  await owner.updateRecord('companies', owner.user.companyId, {
    logoKey: await owner.uploadMedia(await drawSitePhoto()),
  });
  const job = await createJob(owner);
  const drawing = await owner.createRecord('drawings', { jobId: job.id, type: 'tower', params: {} });
  await owner.send('GET', `/drawings/${drawing.id}/pdf?final=true`);
  const scaffold = await createScaffold(owner, job);
  const handover = await signHandover(owner, scaffold, { clientName: 'Łucja Ștefan' });
  await signInBrowser(page, server, owner);
  await waitForOfflineCache(page);
  await context.setOffline(true);

  const expectedTexts = {
    [`drawings/${drawing.id}`]: /Tower.*DRAFT|DRAFT.*Tower/,
    [`drawings/${drawing.id}?revision=A`]: /^(?!.*DRAFT).*Tower/,
    [`drawings/${drawing.id}?document=load-list`]: /Load list.*Tube/,
    [`scaffolds/${scaffold.id}`]: /Scaffold tag.*Rear elevation/,
    [`handovers/${handover.id}`]: /Handover certificate.*not on the device.*Łucja Ștefan/,
  };
  for (const [path, expectedText] of Object.entries(expectedTexts)) {
    await page.goto(`/app/pdf/${path}`);
    expect(await readOpenPdf(page)).toMatch(expectedText);
  }
});
