import type { AppNavigation } from '@/navigation/types';
import { createId } from '@/services/ids';
import { queueAction, saveRecord, waitForDelivery } from '@/services/recordService';
import { askToConfirm, showToast } from '@/stores/overlayStore';
import { useRecordStore } from '@/stores/recordStore';
import { formatDate, type CalendarDate } from '@soleboard/core/rules/calendar';
import { findClashes, type Booking, type Clash } from '@soleboard/core/schedule/bookings';
import { findCancellationPeriod } from '@soleboard/core/schedule/cancellationPeriod';
import { altersScaffolds } from '@soleboard/core/site/tagState';
import { formatGang } from './bookingText';

export function describeClash({ other, userIds }: Clash<Booking>): string {
  const { users, jobs } = useRecordStore.getState();
  const verb = userIds.length === 1 ? 'is' : 'are';
  const names = formatGang(userIds, users).replace(/, (?=[^,]*$)/, ' and ');
  return `${names} ${verb} also due at ${jobs.get(other.jobId)?.siteAddress} at ${other.arrivalTime}.`;
}

/** Unlike the booking's own update, these are accepted even if the office has since changed its gang or deleted it. */
async function recordAlterations({ jobId, note }: Booking, date: string): Promise<void> {
  for (const scaffold of useRecordStore.getState().scaffolds.values()) {
    if (scaffold.jobId !== jobId || scaffold.struckAt) continue;
    await saveRecord('alterations', createId(), { scaffoldId: scaffold.id, note, date }, { jobId });
  }
}

export async function markBookingDone(booking: Booking, userId: string): Promise<void> {
  const doneAt = new Date().toISOString();
  if (altersScaffolds(booking)) await recordAlterations(booking, doneAt);
  await queueAction('bookings', booking.id, {
    action: 'done',
    label: 'Booking marked done',
    body: { doneAt },
    preview: { status: 'done', doneAt, doneBy: userId },
  });
}

export async function reopenBooking(booking: Booking): Promise<void> {
  await queueAction('bookings', booking.id, {
    action: 'reopen',
    label: 'Booking marked not done',
    preview: { status: 'planned', doneAt: null, doneBy: null },
  });
}

export async function confirmCancelBooking(booking: Booking): Promise<void> {
  const isConfirmed = await askToConfirm({
    title: 'Call this booking off?',
    message: 'It comes off the schedule and stays on the job, marked cancelled.',
    confirmLabel: 'Call it off',
    isDestructive: true,
  });
  if (isConfirmed) await saveRecord('bookings', booking.id, { status: 'cancelled' });
}

/** Moves `booking` to `date`. A move that needs the client's consent opens the form instead, and a clash asks first. */
export async function moveBooking(navigation: AppNavigation, booking: Booking, date: CalendarDate): Promise<void> {
  const tables = useRecordStore.getState();
  const hireTerms = [...tables.hireTerms.values()].filter(({ jobId }) => jobId === booking.jobId);
  const quotes = [...tables.quotes.values()].filter(({ jobId }) => jobId === booking.jobId);
  if (!booking.earlyStartConsent && findCancellationPeriod({ hireTerms, quotes }, date)?.needsConsent) {
    navigation.navigate('BookingForm', { bookingId: booking.id, date });
    return;
  }
  const clashes = findClashes({ ...booking, date }, [...tables.bookings.values()]);
  if (clashes.length > 0) {
    const message = clashes.map(describeClash).join('\n');
    if (!(await askToConfirm({ title: 'Gang clash', message, confirmLabel: 'Move anyway' }))) return;
  }
  await waitForDelivery(await saveRecord('bookings', booking.id, { date }));
  showToast(`Moved to ${formatDate(date, 'dddd D MMMM')}`);
}
