import { and, eq, isNull, sql } from 'drizzle-orm';
import { compact, uniq } from 'lodash-es';
import type { RecordBehaviour } from '../../records/behaviour';
import { refreshJobAccess, republishJob } from '../../records/jobAccess';
import { buildJobScope } from '../../records/visibility';
import type { ServerFeature } from '../feature';
import { clients, jobs } from './tables';

const jobBehaviour: RecordBehaviour<'jobs'> = {
  restoredFields: { status: 'closed' },
  buildSiteFilter: (viewer) => buildJobScope(viewer, jobs.id),

  async prepareWrite(transaction, { previous }) {
    return previous ? {} : { number: await transaction.takeNumber('jobs') };
  },

  async handleChange(transaction, { previous, current }) {
    const job = current ?? previous;
    if (job && (!current || (previous?.inspectorId ?? null) !== current.inspectorId)) {
      await refreshJobAccess(transaction, job.id);
    }
    if (!previous || !current) return;
    const hasNewClient = previous.clientId !== current.clientId;
    if (hasNewClient) await transaction.update('clients', previous.clientId, {});
    if (hasNewClient || previous.status === 'closed' || current.status === 'closed') {
      await republishJob(transaction, current);
    }
  },

  async handleBlockedDelete(transaction, job) {
    await transaction.update('jobs', job.id, { status: 'closed' });
  },
};

const clientBehaviour: RecordBehaviour<'clients'> = {
  buildSiteFilter(viewer) {
    const bookedJobs = and(
      eq(jobs.companyId, viewer.user.companyId),
      isNull(jobs.deletedAt),
      buildJobScope(viewer, jobs.id),
    );
    return sql`${clients.id} in (select ${jobs.clientId} from ${jobs} where ${bookedJobs})`;
  },
};

const bookingAccessBehaviour: RecordBehaviour<'bookings'> = {
  async handleChange(transaction, { previous, current }) {
    for (const jobId of uniq(compact([previous?.jobId, current?.jobId]))) await refreshJobAccess(transaction, jobId);
  },
};

/** A closed job's archive depends on whether a scaffold stands; see `buildArchivedFilter`. */
const scaffoldArchiveBehaviour: RecordBehaviour<'scaffolds'> = {
  async handleChange(transaction, { previous, current }) {
    const scaffold = current ?? previous;
    const [wasStanding, isStanding] = [previous, current].map(
      (version) => version !== null && version.status !== 'struck',
    );
    if (!scaffold || wasStanding === isStanding) return;
    const job = await transaction.get('jobs', scaffold.jobId);
    if (job.status === 'closed') await republishJob(transaction, job);
  },
};

export const jobsFeature: ServerFeature = {
  behaviours: {
    jobs: jobBehaviour,
    clients: clientBehaviour,
    bookings: bookingAccessBehaviour,
    scaffolds: scaffoldArchiveBehaviour,
  },
};
