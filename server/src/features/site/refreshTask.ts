import { and, isNull, or, sql } from 'drizzle-orm';
import { runRecordTransaction } from '../../records/RecordTransaction';
import type { Task } from '../../tasks/TaskQueue';
import { bookings } from '../schedule/tables';
import { handovers, scaffolds } from './tables';
import { refreshScaffold } from './tags';

const lacksBookingCopy = sql`exists (
  select from ${bookings}
  where ${bookings.companyId} = ${scaffolds.companyId} and ${bookings.jobId} = ${scaffolds.jobId}
    and ${bookings.deletedAt} is null and ${bookings.type} = 'dismantle' and ${bookings.status} <> 'cancelled'
    and not ${scaffolds.plannedAlterations} @> jsonb_build_array(jsonb_build_object('id', ${bookings.id}))
)`;

const exceedsCertificate = sql`${scaffolds.loadClass} > (
  select ${handovers.loadClass} from ${handovers}
  where ${handovers.companyId} = ${scaffolds.companyId} and ${handovers.scaffoldId} = ${scaffolds.id}
    and ${handovers.voidedAt} is null
  order by ${handovers.signedAt} desc limit 1
)`;

/** Migrates standing scaffolds that were stored without their dismantle bookings, or above their certificate's class. */
export const refreshScaffoldsTask: Task<object> = {
  name: 'refresh-scaffolds',
  retryLimit: 5,
  runsAtStartup: true,
  async run(services) {
    const keys = await services.database
      .select({ companyId: sql<string>`${scaffolds.companyId}`, id: sql<string>`${scaffolds.id}` })
      .from(scaffolds)
      .where(and(isNull(scaffolds.deletedAt), isNull(scaffolds.struckAt), or(lacksBookingCopy, exceedsCertificate)));
    for (const { companyId, id } of keys) {
      await runRecordTransaction(services, { companyId }, (transaction) => refreshScaffold(transaction, id));
    }
  },
};
