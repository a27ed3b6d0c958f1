import { readPdfText } from '../../support/pdf';
import { drawOnSignaturePad, expect, getButton, getField } from '../support';

export async function fillFields(scope, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await getField(scope, label).fill(text);
}

export async function chooseOptions(scope, ...names) {
  for (const name of names) await scope.getByRole('radio', { name, exact: true }).click();
}

export async function tickOptions(scope, ...names) {
  for (const name of names) await scope.getByRole('checkbox', { name, exact: true }).click();
}

export function openNextStep(page) {
  return page.getByRole('button', { name: /^Next: / }).click();
}

/** Signs the open form as the current user, and waits for the signed view. */
export async function signSafetyForm(page) {
  await getButton(page, 'Sign').click();
  await drawOnSignaturePad(page);
  await expect(getButton(page, 'View PDF')).toBeVisible();
}

/** Presses “View PDF” and returns the text of the PDF that the app receives. */
export async function readViewedPdf(page) {
  const [response] = await Promise.all([page.waitForResponse(/\/pdf(\?|$)/), getButton(page, 'View PDF').click()]);
  return readPdfText(await response.body());
}
