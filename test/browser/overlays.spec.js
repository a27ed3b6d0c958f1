import { starterTerms } from '@soleboard/core/signing/starterTerms';
import { range } from 'lodash-es';
import { createJob } from '../support/fixtures';
import { createQuote } from '../support/quotes';
import { listViolations } from './steps/accessibility';
import { openAddress } from './steps/navigation';
import { expect, getButton, getField, signInBrowser, test, viewports } from './support';

/** One overlay of each shared kind, with the screen and button that open it. */
function listOverlays(quoteId) {
  return [
    { kind: 'menu', address: `quotes/${quoteId}`, buttonName: 'More actions' },
    { kind: 'form sheet', address: `quotes/${quoteId}/edit`, buttonName: 'Add line' },
    { kind: 'scrolling sheet', address: `quotes/${quoteId}/sign`, buttonName: 'Read these before you sign' },
    { kind: 'signature pad', address: `quotes/${quoteId}/sign`, buttonName: 'Your signature' },
    { kind: 'picker', address: 'booking-form', buttonName: 'Job:' },
    { kind: 'confirmation', address: 'settings', buttonName: 'Lost a device?' },
  ];
}

async function expectFocusTrapped(page, dialog) {
  const controlCount = await dialog.locator('button, input, textarea, [tabindex="0"]').count();
  for (let pressCount = 0; pressCount <= controlCount; pressCount += 1) {
    await expect(dialog.locator(':focus')).toHaveCount(1);
    await page.keyboard.press('Tab');
  }
}

/** Opens each overlay by keyboard and calls `verifyOverlay`, which must close it. */
async function visitOverlays({ page, server, owner }, verifyOverlay) {
  const quote = await createQuote(owner, { termsText: starterTerms.private });
  await signInBrowser(page, server, owner);
  for (const { kind, address, buttonName } of listOverlays(quote.id)) {
    await test.step(kind, async () => {
      await openAddress(page, address);
      const button = page.getByRole('button', { name: buttonName });
      await button.press('Enter');
      const dialog = page.getByRole('dialog');
      await expect(dialog).toBeVisible();
      await verifyOverlay({ dialog, button });
      await expect(dialog).toBeHidden();
    });
  }
}

for (const device of ['phone', 'desk']) {
  test.describe(`at ${device} width`, () => {
    test.use({ viewport: viewports[device] });

    test('axe-core finds nothing serious in each kind of overlay', async ({ page, server, owner }) => {
      await visitOverlays({ page, server, owner }, async () => {
        // A long sheet becomes focusable only after its asynchronous layout measurement.
        await expect.poll(() => listViolations(page)).toEqual([]);
        await page.keyboard.press('Escape');
      });
    });

    test('each kind of overlay keeps focus until Escape returns it', async ({ page, server, owner }) => {
      await visitOverlays({ page, server, owner }, async ({ dialog, button }) => {
        await expectFocusTrapped(page, dialog);
        await page.keyboard.press('Escape');
        await expect(button).toBeFocused();
      });
    });
  });
}

test.describe('pickers', () => {
  test.use({ viewport: viewports.desk });

  test('typing in a long picker and pressing Enter chooses the only match', async ({ page, server, owner }) => {
    await Promise.all(range(1, 10).map((number) => createJob(owner, { siteAddress: `${number} Mill Lane` })));
    await createJob(owner, { siteAddress: 'Corn Exchange' });
    await signInBrowser(page, server, owner, 'booking-form');
    await getButton(page, 'Job: Choose a job').press('Enter');
    await expect(page.getByRole('searchbox')).toBeFocused();
    await page.keyboard.insertText('corn');
    await page.keyboard.press('Enter');
    await expect(getButton(page, 'Job: Corn Exchange')).toBeFocused();
  });

  test('an item added from a harness check is chosen for that check', async ({ page, server, owner }) => {
    await signInBrowser(page, server, owner, 'safety/new/harness');
    await getButton(page, 'Item: Choose').click();
    await getButton(page, 'Add an item').click();
    await getField(page, 'Serial number').fill('H-101');
    await page.keyboard.press('Enter');
    await expect(getButton(page, 'Item: Harness H-101')).toBeVisible();
  });
});
