import { test as base, expect } from '@playwright/test';
import { requestSignInLink } from '../../dev/ApiClient';
import { startBuiltServer } from '../../dev/builtServer';
import { createOwner } from '../support/fixtures';

export { expect };

export const viewports = {
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  desk: { width: 1440, height: 900 },
};

export const test = base.extend({
  /** The built server, with its own database and inbox, shared by one worker's tests. */
  server: [
    async ({ browserName: _browserName }, provide) => {
      const server = await startBuiltServer();
      await provide(server);
      await server.dispose();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  /** An API client for the owner of a new, empty company. */
  owner: async ({ server }, provide) => provide(await createOwner(server)),
  /** Fails the test on any uncaught error in the page. */
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, label) {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Screens lower in the stack stay in the page but hidden, so only visible text counts. */
export function getText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getSectionTabs(page) {
  return page.getByRole('tablist', { name: 'Sections' });
}

/** Signs in as `member` through an e-mailed link, then opens `path` under `/app/` if given. */
export async function signInBrowser(page, server, member, path) {
  await page.goto(await requestSignInLink(server, member.user.email));
  // The app opens at the current address once signed in, which saves loading it twice.
  if (path) await page.evaluate((url) => history.replaceState(null, '', url), `/app/${path}`);
  await getButton(page, 'Sign in').click();
  await expect(getSectionTabs(page).or(getButton(page, 'Back')).first()).toBeVisible();
}

export async function openSection(page, name) {
  const tab = getSectionTabs(page).getByRole('tab', { name, exact: true });
  await expect(getSectionTabs(page)).toBeVisible();
  if (await tab.isVisible()) return tab.click();
  await getSectionTabs(page).getByRole('tab', { name: 'More' }).click();
  await getButton(page, name).click();
}

export async function chooseMenuItem(page, name) {
  await getButton(page, 'More actions').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Draws on the open signature pad and confirms. */
export async function drawOnSignaturePad(page) {
  const { x, y, width, height } = await page.getByRole('img', { name: 'Signature pad' }).boundingBox();
  await page.mouse.move(x + width * 0.15, y + height * 0.7);
  await page.mouse.down();
  for (const [across, down] of [
    [0.3, 0.2],
    [0.4, 0.8],
    [0.55, 0.35],
    [0.85, 0.6],
  ]) {
    await page.mouse.move(x + width * across, y + height * down, { steps: 3 });
  }
  await page.mouse.up();
  await getButton(page, 'Use signature').click();
}

/** Presses `button` and answers its file dialog with `buffers`. */
export async function chooseFiles(page, button, buffers, { extension = 'jpg', mimeType = 'image/jpeg' } = {}) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(
    buffers.map((buffer, index) => ({ name: `file-${index + 1}.${extension}`, mimeType, buffer })),
  );
  // The button stays busy while pictures are resized and stored.
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
}

/** Makes the API unreachable while the website's own files still load. Returns a function that reconnects. */
export async function disconnectApi(page) {
  const isApiUrl = (url) => url.protocol.startsWith('http') && !url.pathname.startsWith('/app/');
  await page.route(isApiUrl, (route) => route.abort());
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));
  return async () => {
    await page.unroute(isApiUrl);
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
  };
}
