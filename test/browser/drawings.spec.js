import { readFile } from 'node:fs/promises';
import { bookMember, createJob, createMember } from '../support/fixtures';
import { expectStoredDrawing, openNewDrawing, startDrawing } from './steps/drawings';
import {
  chooseFiles,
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

const TOWER = { type: 'tower' };
const TOWER_RATE = { name: 'Tower', unit: 'cubicMetre', unitPence: 2000, uses: ['tower'] };

test('Acceptance check 5: In a tower drawing, enter a height that breaks the check; the panel shows a failure, and only the draft PDF is allowed.', async ({
  page,
  server,
  owner,
}) => {
  await signInBrowser(page, server, owner, `jobs/${(await createJob(owner)).id}`);
  await startDrawing(page, 'Tower');
  await expect(page.getByRole('button', { name: /checks pass/ })).toBeVisible();

  await getField(page, 'Top deck').fill('8');
  await expect(page.getByRole('button', { name: /1 check fails/ })).toBeVisible();
  await expect(page.getByText(/8\.0 m is too tall for a 1\.8 m base/)).toBeVisible();
  await expect(getButton(page, 'A3 PDF')).toBeHidden();
  await getButton(page, 'Draft PDF').click();
  await expect(getText(page, 'Drawing-J-0001-01-Rev-A-draft.pdf')).toBeVisible();

  const [drawing] = await owner.listRecords('drawings');
  expect((await owner.request('GET', `/drawings/${drawing.id}/pdf?final=true`)).status).toBe(422);
});

test('a one-tap fix clears its failure, and can be undone and redone', async ({ page, server, owner }) => {
  const drawing = await openNewDrawing(page, server, owner, { ...TOWER, params: { lifts: 4 } });
  await getButton(page, 'Remove a lift').click();
  await expect(page.getByRole('button', { name: /checks pass/ })).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(page.getByRole('button', { name: /1 check fails/ })).toBeVisible();
  await getButton(page, 'Redo').click();
  await expectStoredDrawing(owner, drawing, { params: { lifts: 3 } });
});

test('a nonsense size gets a message beside its field and leaves the drawing as it was', async ({
  page,
  server,
  owner,
}) => {
  await openNewDrawing(page, server, owner, { ...TOWER, params: { length: 2100 } });
  for (const text of ['0', '-3', '10 km', '5500']) {
    await getField(page, 'Length').clear();
    await getField(page, 'Length').pressSequentially(text);
    await expect(page.getByRole('alert')).toHaveText('Enter 0.6 m to 60.0 m.');
    await expect(getText(page, '2100')).toBeVisible();
  }
});

test('a scaffold too large to build shows no checks until it is put back', async ({ page, server, owner }) => {
  await openNewDrawing(page, server, owner, {
    type: 'birdcage',
    params: { length: 30_000, width: 30_000, bayLength: 1000, lifts: 1 },
  });
  await getField(page, 'Lifts').fill('50');
  await expect(getText(page, 'Not drawn or saved')).toBeVisible();
  await expect(page.getByRole('button', { name: /checks? (pass|fail)/ })).toBeHidden();
  await getButton(page, 'Put back').click();
  await expect(getField(page, 'Lifts')).toHaveValue('1');
});

test('a semi drawn without signal and left at once reaches the server on reconnecting', async ({
  page,
  server,
  owner,
}) => {
  await signInBrowser(page, server, owner, `jobs/${(await createJob(owner)).id}`);
  await expect(getButton(page, 'Add drawing')).toBeVisible();
  const reconnect = await disconnectApi(page);
  await startDrawing(page, 'Semi');
  await page.getByRole('radio', { name: 'Gable' }).click();
  await getField(page, 'Wall length').fill('8.2');
  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name: /^Semi.*checks pass/ })).toBeVisible();
  expect(await owner.listRecords('drawings')).toEqual([]);

  await reconnect();
  await expect
    .poll(() => owner.listRecords('drawings'))
    .toMatchObject([{ params: { elevations: [{}, { length: 8200 }, {}] } }]);
});

test('an edit survives a reload that comes before the autosave', async ({ page, server, owner }) => {
  const drawing = await openNewDrawing(page, server, owner, TOWER);
  await getField(page, 'Width').fill('2.2');
  await page.reload();
  await expect(getField(page, 'Width')).toHaveValue('2.2 m');
  await expectStoredDrawing(owner, drawing, { params: { width: 2200 } });
});

test('an open editor builds on a change made on another device', async ({ page, server, owner }) => {
  const drawing = await openNewDrawing(page, server, owner, TOWER);
  await owner.updateRecord('drawings', drawing.id, { params: { width: 2400 } });
  await expect(getField(page, 'Width')).toHaveValue('2.4 m');
  await getButton(page, 'Increase Lifts').click();
  await expectStoredDrawing(owner, drawing, { params: { width: 2400, lifts: 3 } });
});

test('an edit after the final starts Rev B and leaves Rev A reachable', async ({ page, server, owner }) => {
  await openNewDrawing(page, server, owner, TOWER);
  await getButton(page, 'A3 PDF').click();
  await page.getByRole('button', { name: /^Issue final PDF/ }).click();
  await expect(getText(page, 'Drawing-J-0001-01-Rev-A.pdf')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Increase Length').click();
  await expect(getText(page, 'Tower · Rev B')).toBeVisible();
  await getButton(page, 'A3 PDF').click();
  await page.getByRole('button', { name: /^Rev A/ }).click();
  await expect(getText(page, 'Drawing-J-0001-01-Rev-A.pdf')).toBeVisible();
});

test('renaming and deleting a duplicate leaves the original', async ({ page, server, owner }) => {
  const original = await openNewDrawing(page, server, owner, TOWER);
  await chooseMenuItem(page, 'Duplicate');
  await expect(getText(page, 'Tower (2) · Rev A')).toBeVisible();
  await chooseMenuItem(page, 'Rename');
  await getField(page, 'Name').fill('Stairwell');
  await getButton(page, 'Save').click();
  await expect
    .poll(() => owner.listRecords('drawings'))
    .toContainEqual(expect.objectContaining({ name: 'Stairwell', number: 2 }));
  await chooseMenuItem(page, 'Delete drawing');
  await getButton(page, 'Delete').click();
  await expect.poll(() => owner.listRecords('drawings')).toEqual([original]);
});

test('a quote created straight after an edit has the price that the editor showed', async ({ page, server, owner }) => {
  await owner.createRecord('prices', TOWER_RATE);
  await openNewDrawing(page, server, owner, { ...TOWER, params: { length: 2000, width: 2000 } });
  await expect(getText(page, '£320')).toBeVisible();
  await getButton(page, 'Increase Lifts').click();
  await expect(getText(page, '£480')).toBeVisible();
  await getButton(page, 'Create quote').click();
  await expect(getText(page, '£480.00').first()).toBeVisible();
});

test('a lead sees no price, and ticks the load list without signal', async ({ page, server, owner }) => {
  const job = await createJob(owner);
  const lead = await createMember(server, owner, 'lead');
  await bookMember(owner, job, lead);
  await owner.createRecord('prices', TOWER_RATE);
  const drawing = await owner.createRecord('drawings', { jobId: job.id, ...TOWER });
  await signInBrowser(page, server, lead, `drawings/${drawing.id}`);
  await expect(getText(page, 'To load')).toBeVisible();
  await expect(page.getByText(/£|Create quote|Send link/)).toHaveCount(0);

  const reconnect = await disconnectApi(page);
  await getButton(page, 'Load list').click();
  const [{ code, name, qty }] = drawing.loadList;
  await page.getByRole('checkbox', { name: `${qty} × ${name}` }).click();
  await expect(getText(page, `1 of ${drawing.loadList.length} lines loaded`)).toBeVisible();
  await reconnect();
  await expectStoredDrawing(owner, drawing, { loadTicks: [{ key: code, qty }] });
});

test.describe('at a desk', () => {
  test.use({ viewport: viewports.desk });

  test('a design with its file covers a tower that the usual limit fails', async ({ page, server, owner }) => {
    const drawing = await openNewDrawing(page, server, owner, { ...TOWER, params: { lifts: 4 } });
    const pdfBytes = await owner.send('GET', `/drawings/${drawing.id}/pdf?document=load-list`);
    await getButton(page, 'Add sheet or design').click();
    await page.getByRole('radio', { name: 'Engineer’s design' }).click();
    await getField(page, 'Reference').fill('TW-204');
    await getField(page, 'Height ÷ base').fill('4.5');
    await chooseFiles(page, getButton(page, 'Choose a PDF'), [pdfBytes], {
      extension: 'pdf',
      mimeType: 'application/pdf',
    });
    await expect(getText(page, 'PDF attached')).toBeVisible();
    await getButton(page, 'Check against it').click();

    await expect(getButton(page, 'A3 PDF')).toBeVisible();
    await expectStoredDrawing(owner, drawing, {
      params: { compliance: { reference: 'TW-204', fileKey: expect.any(String) } },
    });
  });

  test('the CSV includes a line added by hand', async ({ page, server, owner }) => {
    await openNewDrawing(page, server, owner, TOWER);
    await getButton(page, 'Load list').click();
    await getButton(page, 'Add a line').click();
    await getField(page, 'What to load').fill('Gin wheel');
    await getButton(page, 'Save line').click();
    await expect(page.getByRole('checkbox', { name: '1 × Gin wheel' })).toBeVisible();
    const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Save CSV').click()]);
    expect(await readFile(await download.path(), 'utf8')).toContain('Gin wheel');
  });
});
