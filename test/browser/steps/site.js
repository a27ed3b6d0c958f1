import { drawOnSignaturePad, expect, getButton } from '../support';

/** From the result step of the inspection form: chooses `result`, signs, and waits for the report. */
export async function signInspectionForm(page, result = 'Safe to use') {
  await page.getByRole('radio', { name: result }).click();
  await getButton(page, 'Sign and save').click();
  await drawOnSignaturePad(page);
  await expect(page.getByRole('heading', { name: 'Inspection report' })).toBeVisible();
}

/** From the first step of the inspection form on a phone. */
export async function passChecklist(page) {
  await getButton(page, 'Mark all OK').click();
  await getButton(page, 'Next: result and signature').click();
}

/** Resolves once the service worker has cached the website and controls the page. */
export async function waitForOfflineCache(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 60_000 });
}
