import { isOfficeRole } from '@soleboard/core/records/roles';
import { eq } from 'drizzle-orm';
import { createForbiddenError } from '../../http/errors';
import type { RecordBehaviour } from '../../records/behaviour';
import type { RecordTransaction } from '../../records/RecordTransaction';
import type { ServerFeature } from '../feature';
import { alterationBehaviour, alterBookingBehaviour } from './alterations';
import { getWriter } from './assertions';
import { handoverBehaviour } from './handovers';
import { inspectionBehaviour } from './inspections';
import { scaffoldBehaviour } from './scaffolds';
import { reminderPreferences } from './tables';

function assertCanChangePhoto(transaction: RecordTransaction, photo: { createdBy: string | null } | null): void {
  const { id, role } = getWriter(transaction);
  if (photo && photo.createdBy !== id && !isOfficeRole(role))
    throw createForbiddenError('Only the office can change a photo that someone else added.');
}

const photoBehaviour: RecordBehaviour<'photos'> = {
  prepareWrite: async (transaction, { previous }) => assertCanChangePhoto(transaction, previous),
  prepareDelete: async (transaction, photo) => assertCanChangePhoto(transaction, photo),
};

async function assertOwnPreference(transaction: RecordTransaction, { id }: { id: string }): Promise<void> {
  if (id !== getWriter(transaction).id) throw createForbiddenError('Each person chooses their own reminders.');
}

const reminderPreferenceBehaviour: RecordBehaviour<'reminderPreferences'> = {
  buildSiteFilter: ({ user }) => eq(reminderPreferences.id, user.id),
  prepareWrite: assertOwnPreference,
  prepareDelete: assertOwnPreference,
};

export const siteFeature: ServerFeature = {
  behaviours: {
    scaffolds: scaffoldBehaviour,
    handovers: handoverBehaviour,
    inspections: inspectionBehaviour,
    alterations: alterationBehaviour,
    bookings: alterBookingBehaviour,
    photos: photoBehaviour,
    reminderPreferences: reminderPreferenceBehaviour,
  },
};
