import { compact, pick, uniq } from 'lodash-es';
import { createRuleError } from '../../http/errors';
import type { RecordBehaviour } from '../../records/behaviour';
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

export const alterBookingBehaviour: RecordBehaviour<'bookings'> = {
  /** A finished alteration is copied to each standing scaffold, so that editing or deleting the booking cannot undo it. */
  async handleChange(transaction, { previous, current }) {
    if (previous?.type !== 'alter' && current?.type !== 'alter') return;
    const [wasDone, isDone] = [previous, current].map(
      (booking) => booking?.type === 'alter' && booking.status === 'done',
    );
    if (current && isDone && !wasDone) {
      const { jobId, note, doneAt } = current;
      for (const { id: scaffoldId } of await transaction.list('scaffolds', { jobId, struckAt: null })) {
        await transaction.insert('alterations', { scaffoldId, jobId, note, date: doneAt ?? transaction.now });
      }
    }
    for (const jobId of uniq(compact([previous?.jobId, current?.jobId]))) {
      for (const { id } of await transaction.list('scaffolds', { jobId })) await refreshScaffold(transaction, id);
    }
  },
};
