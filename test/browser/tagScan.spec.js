import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { chromiumArguments, findChromium } from '../../dev/chromium';
import { createJob, createMember } from '../support/fixtures';
import { rasterizeFirstPage } from '../support/pdf';
import { createScaffold, getPastInstant, signUnsafeInspection, tagStateCases } from '../support/site';
import { disconnectApi, expect, getButton, getField, getText, signInBrowser, test } from './support';

/** Launches a Chromium whose camera sees the first page of `pdf`. */
async function launchWithCameraOn(pdf, videoPath) {
  const png = await rasterizeFirstPage(pdf, 2);
  await sharp(png).resize(1280, 720, { fit: 'contain', background: 'grey' }).jpeg().toFile(videoPath);
  const cameraArguments = [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${videoPath}`,
  ];
  return chromium.launch({ executablePath: findChromium(), args: [...chromiumArguments, ...cameraArguments] });
}

async function typeTagCode(page, text) {
  await getField(page, 'Tag code').fill(text);
  await getButton(page, 'Find scaffold').click();
}

test('Acceptance check 7: Scan a tag whose latest inspection was unsafe; "DO NOT USE" and that report are shown.', async ({
  server,
  owner,
}, testInfo) => {
  const inspector = await createMember(server, owner, 'inspector');
  const job = await createJob(owner, { inspectorId: inspector.user.id });
  const scaffold = await createScaffold(owner, job, { handedOverAt: getPastInstant(3) });
  await signUnsafeInspection(inspector, scaffold);
  const browser = await launchWithCameraOn(
    await owner.send('GET', `/scaffolds/${scaffold.id}/pdf`),
    testInfo.outputPath('tag.mjpeg'),
  );
  try {
    const page = await browser.newPage();
    await signInBrowser(page, server, inspector);
    await getButton(page, 'Scan tag').click();

    await expect(page.getByRole('heading', { name: 'DO NOT USE' })).toBeVisible();
    await expect(getText(page, 'Ties: Tie removed at the second lift')).toBeVisible();
    await expect(getButton(page, 'Inspect now')).toBeVisible();
  } finally {
    await browser.close();
  }
});

test('with the camera denied, the scanner says how to allow it and takes a typed code', async ({ server, owner }) => {
  const scaffold = await createScaffold(owner, await createJob(owner));
  const cameraArguments = ['--use-fake-ui-for-media-stream=deny', '--use-fake-device-for-media-stream'];
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: [...chromiumArguments, ...cameraArguments],
  });
  try {
    const page = await browser.newPage();
    await signInBrowser(page, server, owner, 'scan');
    await expect(page.getByText(/allow Camera/)).toBeVisible();

    await typeTagCode(page, 'ZZZZ-ZZZZ');
    await expect(page.getByText(/No scaffold on your jobs has this code/)).toBeVisible();
    await typeTagCode(page, ` ${scaffold.tagCode.toLowerCase().replace('-', ' ')} `);
    await expect(page.getByRole('heading', { name: 'NOT HANDED OVER' })).toBeVisible();
  } finally {
    await browser.close();
  }
});

test('the app shows every tag state, and only two of them in green', async ({ page, server, owner }) => {
  const job = await createJob(owner);
  const scaffolds = await Promise.all(tagStateCases.map(({ createInState }) => createInState(owner, job)));
  await signInBrowser(page, server, owner);
  for (const [index, { title, isGreen = false }] of tagStateCases.entries()) {
    await page.goto(`/app/scaffolds/${scaffolds[index].id}`);
    const banner = page.getByRole('status').filter({ has: page.getByRole('heading', { name: title, exact: true }) });
    const color = await banner.evaluate((element) => getComputedStyle(element).backgroundColor);
    expect(color === 'rgb(4, 120, 87)', `${title} is ${color}`).toBe(isGreen);
  }
});

test('a tag looked up without signal shows the age of its information', async ({ page, server, owner }) => {
  const scaffold = await createScaffold(owner, await createJob(owner), { handedOverAt: getPastInstant(1) });
  await signInBrowser(page, server, owner, 'scan');
  await expect(getField(page, 'Tag code')).toBeVisible();
  await disconnectApi(page);
  await expect(page.getByText(/^No signal/).last()).toBeVisible();
  await page.clock.setFixedTime(Date.now() + 3.5 * 3_600_000);
  await typeTagCode(page, scaffold.tagCode);
  await expect(getText(page, 'Last updated 3 hours ago')).toBeVisible();
});
