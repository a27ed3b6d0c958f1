import { readFile } from 'node:fs/promises';
import { createJob } from '../support/fixtures';
import { expectStoredDrawing, getTab, openNewDrawing, startDrawing } from './steps/drawings';
import { expect, getButton, getField, getText, signInBrowser, test } from './support';

async function chooseOption(page, label, option) {
  await page.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
  await getText(page.getByRole('dialog'), option).click();
}

test('a tube drawing switches to Layher, keeps its wall and takes a stairtower', async ({ page, server, owner }) => {
  const params = { elevations: [{ length: 7650 }], compliance: { reference: 'TG20-7' } };
  const drawing = await openNewDrawing(page, server, owner, { type: 'independent', params });
  await page.getByRole('radio', { name: 'Layher' }).click();
  await expect(page.getByText(/do not carry over: compliance sheet/)).toBeVisible();
  await getButton(page, 'Switch').click();
  await expect(getText(page, 'Bays: 60 mm over')).toBeVisible();

  await getTab(page, 'Access').click();
  await chooseOption(page, 'Way up', 'Stairtower');
  await expectStoredDrawing(owner, drawing, {
    system: 'layher',
    params: { elevations: [{ length: 7650 }], compliance: null },
    loadList: expect.arrayContaining([{ code: '1753.257', name: 'U-platform stair, 2.57 m', qty: 3 }]),
  });
});

test('a free-standing Layher tower fails outdoors, and one tap ties it', async ({ page, server, owner }) => {
  await signInBrowser(page, server, owner, `jobs/${(await createJob(owner)).id}`);
  await startDrawing(page, 'Tower', 'Layher Allround');
  await getTab(page, 'Ties').click();
  await chooseOption(page, 'Tied with', 'None');
  await expect(getButton(page, 'Draft PDF')).toBeVisible();
  await getButton(page, 'Tie it to a wall').click();
  await expect(getButton(page, 'A3 PDF')).toBeVisible();
});

test('a company’s own part number and weight reach the load list and its CSV', async ({ page, server, owner }) => {
  const drawing = await owner.createRecord('drawings', {
    jobId: (await createJob(owner)).id,
    type: 'tower',
    system: 'layher',
  });
  await signInBrowser(page, server, owner, 'settings/layher-parts');
  await getField(page, 'Search parts').fill('2602');
  await getText(page, 'Base collar').click();
  await getField(page, 'Your part number').fill('COL-1');
  await getField(page, 'Weight of one').fill('2.5');
  await getButton(page, 'Save part').click();
  await expect(getText(page, 'COL-1 · 2.5 kg')).toBeVisible();

  await page.goto(`${server.url}/app/drawings/${drawing.id}/load-list`);
  await expect(page.getByText(/COL-1/)).toBeVisible();
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Save CSV').click();
  const csv = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(csv).toContain('COL-1,Base collar,4,0,2.5,10');
  expect(csv).toContain('4001.060,Base jack 60 (4001.060),4');
});
