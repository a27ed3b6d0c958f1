import { bookMember, createJob, createMember } from '../support/fixtures';
import { signHireTerms } from '../support/terms';
import { disconnectApi, expect, getButton, getText, signInBrowser, test, viewports } from './support';

async function dragBooking(page, dayName) {
  const card = await page.getByRole('button', { name: '14 Albion Terrace' }).boundingBox();
  const column = await page.getByRole('group', { name: dayName }).boundingBox();
  await page.mouse.move(card.x + card.width / 2, card.y + card.height / 2);
  await page.mouse.down();
  await page.mouse.move(column.x + column.width / 2, card.y + card.height, { steps: 4 });
  await page.mouse.up();
}

test('a recent gang is one tap, and a clash is warned of', async ({ page, server, owner }) => {
  const labourer = await owner.createRecord('users', { name: 'Kyle Brennan' });
  const gangUserIds = [owner.user.id, labourer.id];
  const { date } = await bookMember(owner, await createJob(owner, { siteAddress: '2 Chapel Row' }), owner, {
    gangUserIds,
  });
  const job = await createJob(owner);
  await signInBrowser(page, server, owner, `booking-form?jobId=${job.id}&date=${date}`);
  await page.getByRole('radio', { name: 'Sam, Kyle' }).click();
  await expect(getText(page, 'Sam and Kyle are also due at 2 Chapel Row at 07:30.')).toBeVisible();

  await getButton(page, 'Save booking').click();
  await expect.poll(() => owner.listRecords('bookings')).toMatchObject([{ jobId: job.id, gangUserIds }, {}]);
});

test('a booking marked done with no signal keeps the time it was done', async ({ page, server, owner }) => {
  const lead = await createMember(server, owner, 'lead');
  const booking = await bookMember(owner, await createJob(owner), lead);
  await signInBrowser(page, server, lead, `bookings/${booking.id}`);
  await expect(getButton(page, 'Directions')).toBeVisible();
  const reconnectApi = await disconnectApi(page);
  await getButton(page, 'Mark done').click();
  await expect(getButton(page, 'Open scaffolds')).toBeVisible();

  const reconnectTime = Date.now();
  await reconnectApi();
  await expect.poll(() => owner.getRecord('bookings', booking.id)).toMatchObject({ status: 'done' });
  expect(Date.parse((await owner.getRecord('bookings', booking.id)).doneAt)).toBeLessThan(reconnectTime);
});

test.describe('the week board', () => {
  test.use({ viewport: viewports.desk });

  test('moves a dragged booking to another day', async ({ page, server, owner }) => {
    const booking = await bookMember(owner, await createJob(owner), owner, { date: '2026-03-09' });
    await signInBrowser(page, server, owner, 'schedule?date=2026-03-09');
    await dragBooking(page, 'Thursday 12 March');
    await expect.poll(() => owner.getRecord('bookings', booking.id)).toMatchObject({ date: '2026-03-12' });
    await expect(page.getByRole('group', { name: 'Thursday 12 March' })).toContainText('14 Albion Terrace');
  });

  test('asks for consent before a drag into the cancellation period', async ({ page, server, owner }) => {
    const job = await createJob(owner);
    await signHireTerms(owner, job);
    const booking = await bookMember(owner, job, owner, { date: '2026-03-15' });
    await signInBrowser(page, server, owner, 'schedule?date=2026-03-09');
    await dragBooking(page, 'Thursday 12 March');
    await expect(page.getByRole('checkbox', { name: 'Client asked to start early' })).not.toBeChecked();
    expect((await owner.getRecord('bookings', booking.id)).date).toBe('2026-03-15');
  });
});
