import { dragAcross, getTab, openNewDrawing } from './steps/drawings';
import { expect, getButton, getField, getText, test } from './support';

const TOWER = { type: 'tower', params: { length: 2100 } };
const CORNER = {
  type: 'independent',
  params: {
    lifts: 1,
    elevations: [
      { name: 'Front', length: 4000 },
      { name: 'Gable', length: 6000 },
    ],
  },
};

function getOrbitCanvas(page) {
  return page.frameLocator('iframe[title="3D scaffold"]').locator('canvas');
}

async function openOrbitView(page) {
  await getTab(page, '3D').click();
  await expect(getButton(page, 'Next view')).toBeVisible();
}

/** Captures the middle of the 3D view, clear of the controls, once two captures in a row agree. */
async function captureOrbitView(page) {
  const { x, y, width, height } = await getOrbitCanvas(page).boundingBox();
  const clip = { x: x + width / 3, y: y + height / 4, width: width / 3, height: height / 2 };
  const captures = [];
  do {
    await getOrbitCanvas(page).evaluate(() => new Promise(requestAnimationFrame));
    captures.unshift((await page.screenshot({ clip })).toString('base64'));
  } while (captures[0] !== captures[1]);
  return captures[0];
}

test('the elevation follows a drag and the wheel, and returns to its fit', async ({ page, server, owner }) => {
  await openNewDrawing(page, server, owner, TOWER);
  const getDimensionBox = () => getText(page, '2100').boundingBox();
  const fitted = await getDimensionBox();

  await dragAcross(page, page.getByRole('img', { name: 'Elevation drawing' }), 60);
  await expect.poll(async () => (await getDimensionBox()).x).toBeCloseTo(fitted.x + 60, 0);
  await page.mouse.wheel(0, -300);
  await expect.poll(async () => (await getDimensionBox()).y).toBeGreaterThan(fitted.y + 50);
  await getButton(page, 'Fit to screen').click();
  await expect.poll(getDimensionBox).toEqual(fitted);
});

test('tapping an elevation on the plan selects it for editing', async ({ page, server, owner }) => {
  await openNewDrawing(page, server, owner, CORNER);
  await getTab(page, 'Plan').click();
  // The first shape painted is the building; the gable's scaffold stands just to its right.
  const { x, y, width, height } = await page
    .getByRole('img', { name: /^plan$/i })
    .locator('path')
    .first()
    .boundingBox();
  await page.mouse.click(x + width + 8, y + height / 3);
  await expect(getField(page, 'Wall length')).toHaveValue('6.0 m');
});

test('tapping an elevation in 3D selects it for editing', async ({ page, server, owner }) => {
  await openNewDrawing(page, server, owner, CORNER);
  await openOrbitView(page);
  await getButton(page, 'Next view').click({ clickCount: 2 });
  await expect(getText(page, 'Side')).toBeVisible();
  await getOrbitCanvas(page).click();
  await expect(getField(page, 'Wall length')).toHaveValue('6.0 m');
});

test('the 3D view keeps its camera through edits and a visit to the plan', async ({ page, server, owner }) => {
  await openNewDrawing(page, server, owner, TOWER);
  await openOrbitView(page);
  const initial = await captureOrbitView(page);
  await dragAcross(page, getOrbitCanvas(page), 50);
  await page.mouse.wheel(0, -400);
  const orbited = await captureOrbitView(page);
  expect(orbited).not.toBe(initial);

  await getButton(page, 'Increase Lifts').click();
  await expect.poll(() => captureOrbitView(page)).not.toBe(orbited);
  await getTab(page, 'Plan').click();
  await getButton(page, 'Undo').click();
  await openOrbitView(page);
  await expect.poll(async () => (await captureOrbitView(page)) === orbited).toBe(true);
});

test('the 3D view can be retried after it loses its WebGL context', async ({ page, server, owner }) => {
  await openNewDrawing(page, server, owner, TOWER);
  await openOrbitView(page);
  await getOrbitCanvas(page).evaluate((canvas) => {
    const extension = canvas.getContext('webgl2').getExtension('WEBGL_lose_context');
    setTimeout(() => extension.loseContext());
  });
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Next view')).toBeVisible();
});

test('turning the phone keeps the open group of fields and its picker', async ({ page, server, owner }) => {
  await openNewDrawing(page, server, owner, CORNER);
  await getTab(page, 'Ties').click();
  await getButton(page, /^Tied with:/).click();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByRole('tab', { name: 'Timesheets', includeHidden: true })).toBeAttached();
  await expect(page.getByRole('dialog', { name: 'Tied with' })).toBeVisible();
});
