/** Site work that is under way on one device while the office changes what it concerns. */
import { bookMember, createJob, createMember } from '../support/fixtures';
import { createScaffold, getPastInstant, signHandover } from '../support/site';
import { passChecklist, signInspectionForm } from './steps/site';
import { chooseMenuItem, disconnectApi, drawOnSignaturePad, expect, getButton, signInBrowser, test } from './support';

async function readTagPage(server, { tagCode }) {
  return (await fetch(`${server.url}/t/${tagCode}`)).text();
}

function getLoadClassText(page, loadClass) {
  return page.getByText(`14 Albion Terrace · Class ${loadClass}`).filter({ visible: true });
}

test('an alteration marked done with no signal reaches the tag after its booking is deleted', async ({
  page,
  server,
  owner,
}) => {
  const lead = await createMember(server, owner, 'lead');
  const job = await createJob(owner);
  const scaffold = await createScaffold(owner, job, { handedOverAt: getPastInstant(1) });
  const booking = await bookMember(owner, job, lead, { type: 'alter' });
  await signInBrowser(page, server, lead, `bookings/${booking.id}`);
  await expect(getButton(page, 'Directions')).toBeVisible();
  const reconnectApi = await disconnectApi(page);
  await getButton(page, 'Mark done').click();
  await owner.send('DELETE', `/bookings/${booking.id}`);
  await reconnectApi();
  await expect.poll(() => readTagPage(server, scaffold)).toContain('INSPECTION NEEDED');
});

test('bad weather applies to a scaffold whose handover syncs afterwards', async ({ page, server, owner }) => {
  const job = await createJob(owner);
  await createScaffold(owner, job, { handedOverAt: getPastInstant(1) });
  const scaffold = await createScaffold(owner, job);
  await signInBrowser(page, server, owner, 'inspections');
  await chooseMenuItem(page, 'Bad weather');
  await getButton(page, 'Make all due').click();
  await signHandover(owner, scaffold, { signedAt: getPastInstant(1) });
  await expect.poll(() => readTagPage(server, scaffold)).toContain('INSPECTION NEEDED');
});

test('a checklist filled in before a closure does not clear it', async ({ page, server, owner }) => {
  const scaffold = await createScaffold(owner, await createJob(owner), { handedOverAt: getPastInstant(7) });
  await signInBrowser(page, server, owner, 'inspections');
  await getButton(page, 'Inspect Rear elevation').click();
  await passChecklist(page);
  await owner.createRecord('alterations', { scaffoldId: scaffold.id, kind: 'unsafe', date: new Date().toISOString() });
  await signInspectionForm(page);
  await expect.poll(() => owner.listRecords('inspections')).toHaveLength(1);
  expect(await readTagPage(server, scaffold)).toContain('DO NOT USE');
});

test('a handover starts from the lower class of a changed drawing', async ({ page, server, owner }) => {
  const job = await createJob(owner);
  const drawing = await owner.createRecord('drawings', {
    jobId: job.id,
    type: 'independent',
    params: { dutyClass: 2 },
  });
  const scaffold = await createScaffold(owner, job, { drawingId: drawing.id, loadClass: 4 });
  await signInBrowser(page, server, owner, `hand-over/${scaffold.id}`);
  await expect(getLoadClassText(page, 2)).toBeVisible();
});

test('a signature in a handover’s draft keeps the terms that were signed', async ({ page, server, owner }) => {
  const scaffold = await createScaffold(owner, await createJob(owner), { loadClass: 2 });
  await signInBrowser(page, server, owner, `scaffolds/${scaffold.id}`);
  await getButton(page, 'Hand over').click();
  await getButton(page, 'Client’s signature').click();
  await drawOnSignaturePad(page);
  await expect(getButton(page, 'Change and sign again')).toBeVisible();
  await getButton(page, 'Back').click();
  await owner.updateRecord('scaffolds', scaffold.id, { loadClass: 4 });
  await expect(page.getByText(/^Class 4,/)).toBeVisible();
  await getButton(page, 'Hand over').click();
  await expect(getLoadClassText(page, 2)).toBeVisible();
});
