import { createJob } from '../../support/fixtures';
import { expect, getButton, signInBrowser } from '../support';

export function getTab(page, name) {
  return page.getByRole('tab', { name, exact: true });
}

/** From a job with its Drawings tab showing, opens the editor on the starting point called `name`. */
export async function startDrawing(page, name, systemName) {
  await getButton(page, 'Add drawing').click();
  if (systemName) await page.getByRole('radio', { name: systemName }).click();
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
  await expect(getTab(page, 'Elevation')).toBeVisible();
}

/** Creates a drawing on a new job through the API and opens it in the editor. */
export async function openNewDrawing(page, server, owner, values) {
  const drawing = await owner.createRecord('drawings', { jobId: (await createJob(owner)).id, ...values });
  await signInBrowser(page, server, owner, `drawings/${drawing.id}`);
  await expect(getTab(page, 'Elevation')).toBeVisible();
  return drawing;
}

export function expectStoredDrawing(owner, { id }, expected) {
  return expect.poll(() => owner.getRecord('drawings', id)).toMatchObject(expected);
}

export async function dragAcross(page, locator, distancePixels) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distancePixels, y + height / 2, { steps: 3 });
  await page.mouse.up();
}
