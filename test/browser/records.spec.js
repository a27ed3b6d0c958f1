/** Edits, deletes or voids, and shares every kind of record from its screen, as a manager where a manager may. */
import { getRecordPath } from '@soleboard/core/records/registry';
import { createEmail, createMember, createOwner } from '../support/fixtures';
import { readPdfText } from '../support/pdf';
import { recordCases } from './recordCases';
import { openAddress } from './steps/navigation';
import { test as base, expect, getButton, getField, signInBrowser } from './support';

/** Runs in the page. Headless Chromium has no share sheet, so this one keeps what it is given. */
function installShareSheet() {
  navigator.canShare = () => true;
  navigator.share = async ({ files: [file] }) => {
    window.sharedFile = { filename: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  };
}

/** Returns a signed-in page, its uncaught errors and the revision that it has synced to. */
async function openSession(browser, server, member) {
  const page = await browser.newPage();
  const session = { page, member, errors: [], syncedRevision: 0 };
  page.on('pageerror', (error) => session.errors.push(error.message));
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/sync') session.syncedRevision = Number(searchParams.get('since'));
  });
  await page.addInitScript(installShareSheet);
  await signInBrowser(page, server, member);
  return session;
}

const test = base.extend({
  /** One company for all of a worker's tests, because signing in takes longer than most of them. */
  sessions: [
    async ({ browser, server }, provide) => {
      const owner = await createOwner(server, { rescuePlan: 'Ring 999.' });
      const manager = await createMember(server, owner, 'manager');
      await provide({
        owner: await openSession(browser, server, owner),
        manager: await openSession(browser, server, manager),
      });
    },
    { scope: 'worker' },
  ],
  owner: ({ sessions }, provide) => provide(sessions.owner.member),
});

test.afterEach(({ sessions }) => {
  expect([...sessions.owner.errors, ...sessions.manager.errors]).toEqual([]);
});

/** The last match is the one in the topmost sheet. */
async function runSteps(page, steps) {
  for (const step of steps) await (typeof step === 'function' ? step(page) : getButton(page, step).last().click());
}

/** Creates the case's record and opens it, or opens `listAddress` if that is given. */
async function openNewRecord(sessions, { role = 'manager', createRecord, getAddress, getRowName }, listAddress) {
  const session = sessions[role];
  const record = await createRecord(sessions.owner.member);
  await openAddress(session.page, 'more');
  await expect.poll(() => session.syncedRevision).toBeGreaterThanOrEqual(record.syncRevision);
  await openAddress(session.page, listAddress ?? getAddress(record));
  if (getRowName && !listAddress) await runSteps(session.page, [new RegExp(`^${getRowName(record)}`)]);
  return { ...session, record };
}

test.describe('editing', () => {
  for (const recordCase of recordCases.filter(({ editSteps }) => editSteps)) {
    test(recordCase.name, async ({ sessions, owner }) => {
      const { page, record } = await openNewRecord(sessions, recordCase);
      await runSteps(page, recordCase.editSteps);
      await expect.poll(() => owner.getRecord(recordCase.collection, record.id)).toMatchObject(recordCase.expected);
    });
  }
});

test.describe('deleting', () => {
  for (const recordCase of recordCases.filter(({ deleteSteps }) => deleteSteps)) {
    test(recordCase.name, async ({ sessions, owner }) => {
      const { page, record } = await openNewRecord(sessions, recordCase);
      await runSteps(page, recordCase.deleteSteps);
      await expect
        .poll(() => owner.request('GET', getRecordPath(recordCase.collection, record.id)))
        .toMatchObject({ status: 404 });
    });
  }
});

test.describe('voiding', () => {
  for (const recordCase of recordCases.filter(({ voidSteps }) => voidSteps)) {
    test(recordCase.name, async ({ sessions, owner }) => {
      const voidReason = 'Entered on the wrong job';
      const { page, member, record } = await openNewRecord(sessions, recordCase);
      await runSteps(page, [...recordCase.voidSteps, () => getField(page, 'Reason').fill(voidReason), 'Void']);
      await expect(page.getByText(voidReason).filter({ visible: true }).first()).toBeVisible();
      await expect
        .poll(() => owner.getRecord(recordCase.collection, record.id))
        .toMatchObject({ voidedBy: member.user.id, voidReason });
    });
  }
});

test.describe('sharing the same PDF by WhatsApp and by e-mail for', () => {
  for (const recordCase of recordCases.filter(({ pdf }) => pdf)) {
    test(recordCase.name, async ({ sessions, server }) => {
      const { address, steps, reopenSteps = steps.slice(-1), text } = recordCase.pdf;
      const { page } = await openNewRecord(sessions, recordCase, address);
      await page.evaluate(() => delete window.sharedFile);
      await runSteps(page, [...steps, /^WhatsApp/]);
      const sharedFile = await (await page.waitForFunction(() => window.sharedFile)).jsonValue();
      const sharedText = await readPdfText(sharedFile.bytes);
      expect(sharedText.toLowerCase()).toContain(text.toLowerCase());

      const recipient = createEmail('recipient');
      await runSteps(page, [...reopenSteps, () => getField(page, 'To').fill(recipient), 'Send e-mail']);
      const { attachments } = await server.inbox.waitForMail(recipient);
      expect(attachments).toMatchObject([{ filename: sharedFile.filename, contentType: 'application/pdf' }]);
      expect(await readPdfText(attachments[0].content)).toBe(sharedText);
    });
  }
});
