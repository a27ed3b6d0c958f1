import type { RecordOf } from '@soleboard/core/records/registry';
import type { ReceivedInvite } from '@soleboard/core/records/staff/invite';
import { and, asc, eq, gt, isNull, sql } from 'drizzle-orm';
import type { Executor } from '../database/connection';
import { companies } from '../features/company/tables';
import { invites, users } from '../features/staff/tables';
import { getRecordColumns } from '../records/CompanyRecords';
import { runRecordTransaction } from '../records/RecordTransaction';
import type { Services } from '../services';

/** An address signs in to at most one company at a time. */
export async function findActiveUser(executor: Executor, email: string): Promise<RecordOf<'users'> | null> {
  const [user] = await executor
    .select(getRecordColumns('users'))
    .from(users)
    .where(and(eq(users.email, email), eq(users.active, true), isNull(users.deletedAt)));
  return (user as RecordOf<'users'> | undefined) ?? null;
}

/** Lists every company's unexpired invites to the verified address `email`, oldest first. */
export async function listReceivedInvites({ database, clock }: Services, email: string): Promise<ReceivedInvite[]> {
  const rows = await database
    .select({ id: invites.id, companyId: invites.companyId, companyName: companies.name, role: users.role })
    .from(invites)
    .innerJoin(companies, eq(companies.companyId, invites.companyId))
    .innerJoin(users, and(eq(users.companyId, invites.companyId), eq(users.id, invites.userId)))
    .where(and(eq(invites.email, email), isNull(invites.deletedAt), gt(invites.expiresAt, clock.now().toISOString())))
    .orderBy(asc(invites.createdAt));
  return rows as ReceivedInvite[];
}

/** Gives `email` the invited person's login. Returns null if the invite was withdrawn or `email` belongs to a company. */
export function acceptInvite(
  services: Services,
  email: string,
  { id, companyId }: ReceivedInvite,
): Promise<RecordOf<'users'> | null> {
  return runRecordTransaction(services, { companyId }, async (transaction) => {
    // The same lock as `POST /companies`, so one address cannot enter two companies at once.
    await transaction.executor.execute(sql`select pg_advisory_xact_lock(hashtext(${email}))`);
    const invite = await transaction.find('invites', id);
    if (invite?.email !== email || (await findActiveUser(transaction.executor, email))) return null;
    await transaction.markDeleted('invites', id);
    return transaction.update('users', invite.userId, { email, joinedAt: transaction.now });
  });
}

/**
 * Returns the member that the verified address `email` signs in as, accepting its invite if it has exactly one.
 * Returns null if it belongs to no company; with several invites, the person chooses through `POST /auth/join`.
 */
export async function resolveAccount(services: Services, email: string): Promise<RecordOf<'users'> | null> {
  const receivedInvites = await listReceivedInvites(services, email);
  if (receivedInvites.length === 1) await acceptInvite(services, email, receivedInvites[0]);
  return findActiveUser(services.database, email);
}
