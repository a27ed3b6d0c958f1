import { isOfficeRole } from '@soleboard/core/records/roles';
import { createRegisterRequest } from '@soleboard/documents/site/requests';
import { eq } from 'drizzle-orm';
import { createForbiddenError } from '../../http/errors';
import type { RecordBehaviour } from '../../records/behaviour';
import type { RecordTransaction } from '../../records/RecordTransaction';
import type { ServerFeature } from '../feature';
import { alterationBehaviour, alterBookingBehaviour } from './alterations';
import { getWriter } from './assertions';
import { registerCountersignRoutes } from './countersignRoutes';
import { companyDueListTask, dueListTask } from './dueListMail';
import { handoverBehaviour } from './handovers';
import { inspectionBehaviour } from './inspections';
import { refreshScaffoldsTask } from './refreshTask';
import { scaffoldBehaviour } from './scaffolds';
import { reminderPreferences } from './tables';
import { registerTagRoutes } from './tagRoutes';

function assertCanChangePhoto(transaction: RecordTransaction, photo: { createdBy: string | null } | null): void {
  const { id, role } = getWriter(transaction);
  if (photo && photo.createdBy !== id && !isOfficeRole(role)) {
    throw createForbiddenError('Only the office can change a photo that someone else added.');
  }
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

/** A job's PDF is its inspection register. */
const registerBehaviour: RecordBehaviour<'jobs'> = {
  async buildDocument(records, job) {
    return createRegisterRequest(
      await records.list('inspections', { jobId: job.id }),
      await records.getParties(job.id),
    );
  },
};

export const siteFeature: ServerFeature = {
  tasks: [dueListTask, companyDueListTask, refreshScaffoldsTask],
  registerRoutes(api) {
    registerTagRoutes(api);
    registerCountersignRoutes(api);
  },
  behaviours: {
    jobs: registerBehaviour,
    scaffolds: scaffoldBehaviour,
    handovers: handoverBehaviour,
    inspections: inspectionBehaviour,
    alterations: alterationBehaviour,
    bookings: alterBookingBehaviour,
    photos: photoBehaviour,
    reminderPreferences: reminderPreferenceBehaviour,
  },
};
