import { createJob } from '../support/fixtures';
import { createScaffold } from '../support/site';
import { openAddress } from './steps/navigation';
import { expect, getButton, getField, signInBrowser, test, viewports } from './support';

const MAX_TAB_PRESS_COUNT = 60;

test.use({ viewport: viewports.desk });

/** Presses Tab until `locator` has focus. */
async function tabTo(page, locator) {
  await expect(locator).toBeVisible();
  const element = await locator.elementHandle();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount += 1) {
    await page.keyboard.press('Tab');
    if (await element.evaluate((target) => target === document.activeElement)) return;
  }
  throw new Error(`${locator} did not get focus within ${MAX_TAB_PRESS_COUNT} presses of Tab`);
}

async function activateControl(page, locator, key) {
  await tabTo(page, locator);
  await page.keyboard.press(key);
}

test('Tab follows a form in reading order, and Enter submits it', async ({ page, server, owner }) => {
  await signInBrowser(page, server, owner);
  await activateControl(page, getButton(page, 'Add job'), 'Enter');
  await expect(getField(page, 'Client name')).toBeVisible();
  for (const [expectedLabel, text] of [
    ['Back'],
    ['Save job'],
    ['Client name', 'Peter Whitlow'],
    ['Private'],
    ['Business'],
    ['Client phone'],
    ['Client e-mail'],
    ['Site address', '2 Chapel Row'],
    ['Postcode', 'LS12 3HD'],
  ]) {
    await page.keyboard.press('Tab');
    await expect(page.locator(':focus')).toHaveAccessibleName(expectedLabel);
    if (text) await page.keyboard.insertText(text);
  }
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: '2 Chapel Row' })).toBeVisible();
});

test('each kind of control shows a focus ring and responds to its keys', async ({ page, server, owner }) => {
  const scaffold = await createScaffold(owner, await createJob(owner));
  await signInBrowser(page, server, owner);
  const controlsByAddress = {
    jobs: [
      { role: 'tab', name: 'Enquiry', key: 'Enter' },
      { role: 'tab', name: 'Quoted', key: 'Space' },
    ],
    'booking-form': [
      { role: 'radio', name: 'Alter', key: 'Enter' },
      { role: 'radio', name: 'Dismantle', key: 'Space' },
      { role: 'checkbox', name: 'Sam Hartley', key: 'Space' },
    ],
    [`hand-over/${scaffold.id}`]: [
      { role: 'checkbox', name: 'Built as specified', key: 'Enter' },
      { role: 'checkbox', name: 'Foundations sound', key: 'Space' },
      { role: 'switch', name: 'Nobody here to sign', key: 'Space' },
    ],
  };
  for (const [address, controls] of Object.entries(controlsByAddress)) {
    await openAddress(page, address);
    for (const { role, name, key } of controls) {
      await activateControl(page, page.getByRole(role, { name }), key);
      const state = role === 'tab' ? { selected: true } : { checked: true };
      await expect(page.getByRole(role, { name, ...state })).toHaveCSS('outline', /solid 2px/);
    }
  }
});

test('a dialog keeps focus until Escape returns it to its button', async ({ page, server, owner }) => {
  await signInBrowser(page, server, owner, `jobs/${(await createJob(owner)).id}`);
  await activateControl(page, getButton(page, 'More actions'), 'Space');
  const dialog = page.getByRole('dialog');
  await tabTo(page, dialog.getByRole('button').last());
  await page.keyboard.press('Tab');
  await expect(getButton(dialog, 'Edit job')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await expect(getButton(page, 'More actions')).toBeFocused();
});

test('a reload keeps the screen and its tab, and Back and Forward still work', async ({ page, server, owner }) => {
  await createJob(owner);
  await signInBrowser(page, server, owner);
  await activateControl(page, page.getByRole('tab', { name: 'Jobs' }), 'Enter');
  await activateControl(page, page.getByRole('button', { name: '14 Albion Terrace' }), 'Enter');
  await activateControl(page, page.getByRole('tab', { name: 'Photos' }), 'Enter');
  await expect(page).toHaveURL(/tab=photos/);
  const selectedTab = page.getByRole('tab', { name: 'Photos', selected: true });

  await page.reload();
  await expect(selectedTab).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Jobs' })).toBeVisible();
  await page.goForward();
  await expect(selectedTab).toBeVisible();
});
