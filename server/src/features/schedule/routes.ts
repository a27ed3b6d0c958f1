import type { RecordOf } from '@soleboard/core/records/registry';
import { ALL_ROLES, isOfficeRole } from '@soleboard/core/records/roles';
import { bookingDoneSchema } from '@soleboard/core/records/schedule/booking';
import * as z from 'zod';
import { getUser } from '../../auth/authentication';
import type { User } from '../../auth/sessions';
import type { Api } from '../../http/api';
import { createForbiddenError, createRuleError } from '../../http/errors';
import { registerRecordAction } from '../../records/actions';

function assertCanReportProgress(user: User, booking: RecordOf<'bookings'>): void {
  if (!isOfficeRole(user.role) && !booking.gangUserIds.includes(user.id)) {
    throw createForbiddenError('Only the gang or the office can do this.');
  }
  if (booking.status === 'cancelled') {
    throw createRuleError('bookingCancelled', 'This booking was cancelled. If the work was done, tell the office.');
  }
}

export function registerBookingRoutes(api: Api): void {
  registerRecordAction(api, {
    collection: 'bookings',
    action: 'done',
    summary: 'Mark a booking as done',
    roles: ALL_ROLES,
    body: bookingDoneSchema,
    async run(transaction, booking, body, request) {
      const user = getUser(request);
      assertCanReportProgress(user, booking);
      if (booking.status === 'done') return;
      const doneAt = body.doneAt && body.doneAt < transaction.now ? body.doneAt : transaction.now;
      await transaction.update('bookings', booking.id, { status: 'done', doneAt, doneBy: user.id });
    },
  });

  registerRecordAction(api, {
    collection: 'bookings',
    action: 'reopen',
    summary: 'Mark a booking as not done',
    roles: ALL_ROLES,
    body: z.object({}),
    async run(transaction, booking, _body, request) {
      assertCanReportProgress(getUser(request), booking);
      await transaction.update('bookings', booking.id, { status: 'planned', doneAt: null, doneBy: null });
    },
  });
}
