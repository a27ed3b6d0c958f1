import { expect } from '../support';

/** Opens `address` under `/app/` as the browser's Forward button does, without reloading the website. */
export async function openAddress(page, address) {
  await page.evaluate((path) => {
    window.history.pushState(null, '', path);
    window.dispatchEvent(new PopStateEvent('popstate'));
    return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  }, `/app/${address}`);
  await expect(page.getByRole('progressbar', { name: /^(Loading|Making)/ })).toHaveCount(0);
}
