import { getButton, getField } from '../support';

/** Submits a payment of `pounds` from the open invoice screen. */
export async function submitPayment(page, pounds) {
  await getButton(page, 'Record payment').click();
  await getField(page, 'Amount received').fill(pounds);
  await getButton(page, 'Save payment').click();
}

/** Records the URLs that the page opens in a new window, without opening them. Returns a function that lists them. */
export async function captureOpenedUrls(page) {
  await page.evaluate(() => {
    window.openedUrls = [];
    window.open = (url) => void window.openedUrls.push(url);
  });
  return () => page.evaluate(() => window.openedUrls);
}
