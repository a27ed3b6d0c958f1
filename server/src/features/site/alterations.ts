import type { RecordOf } from '@soleboard/core/records/registry';
import { formatDate } from '@soleboard/core/rules/calendar';
import { altersScaffolds, getBookingDayEnd } from '@soleboard/core/site/tagState';
import { compact, pick, uniq } from 'lodash-es';
import { createRuleError } from '../../http/errors';
import type { RecordBehaviour } from '../../records/behaviour';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { capAtNow, refreshScaffold } from './tags';

export const alterationBehaviour: RecordBehaviour<'alterations'> = {
  async prepareWrite(transaction, { input, previous }) {
    if (previous?.voidedAt) throw createRuleError('void', 'This alteration is void, so it cannot be changed.');
    if (previous) return pick(previous, 'scaffoldId', 'kind', 'date');
    const { jobId } = await transaction.get('scaffolds', input.scaffoldId);
    return { jobId, date: capAtNow(transaction, input.date) };
  },

  async prepareDelete() {
    throw createRuleError('safetyRecord', 'This is part of the scaffold’s safety record. The office can void it.');
  },

  async handleChange(transaction, { current }) {
    if (current) await refreshScaffold(transaction, current.scaffoldId);
  },
};

/** The gang's device records a finished booking too. A fast clock has its two requests capped at different times. */
const DUPLICATE_TOLERANCE_MS = 60_000;

async function alterStandingScaffolds(
  transaction: RecordTransaction,
  jobId: string,
  date: string,
  note: string,
): Promise<void> {
  const isDuplicate = (alteration: RecordOf<'alterations'>): boolean =>
    Math.abs(Date.parse(alteration.date) - Date.parse(date)) < DUPLICATE_TOLERANCE_MS;
  for (const { id: scaffoldId } of await transaction.list('scaffolds', { jobId, struckAt: null })) {
    const candidates = await transaction.list('alterations', { scaffoldId, kind: 'alteration', note: note.trim() });
    if (!candidates.some(isDuplicate)) await transaction.insert('alterations', { scaffoldId, jobId, note, date });
  }
}

/** True if `previous` is past its day, so that its work may have begun, and stops applying other than by cancellation. */
function isWithdrawnAfterItsDay(
  previous: RecordOf<'bookings'>,
  current: RecordOf<'bookings'> | null,
  now: string,
): boolean {
  const isUnmoved = current?.date === previous.date && current.jobId === previous.jobId;
  return previous.status === 'planned' && getBookingDayEnd(previous) <= now && !isUnmoved;
}

export const alterBookingBehaviour: RecordBehaviour<'bookings'> = {
  /** Work that is done or may have begun is copied to each standing scaffold, so that editing the booking cannot undo it. */
  async handleChange(transaction, change) {
    const [previous, current] = [change.previous, change.current].map((booking) =>
      booking && altersScaffolds(booking) ? booking : null,
    );
    if (current?.status === 'done' && previous?.status !== 'done') {
      await alterStandingScaffolds(transaction, current.jobId, current.doneAt ?? transaction.now, current.note);
    } else if (previous && isWithdrawnAfterItsDay(previous, current, transaction.now)) {
      const note = `Work booked for ${formatDate(previous.date)} was changed after its day. It may have begun.`;
      await alterStandingScaffolds(transaction, previous.jobId, getBookingDayEnd(previous), note);
    }
    for (const jobId of uniq(compact([previous?.jobId, current?.jobId]))) {
      for (const { id } of await transaction.list('scaffolds', { jobId })) await refreshScaffold(transaction, id);
    }
  },
};
