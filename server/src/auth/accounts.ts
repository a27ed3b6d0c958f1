import type { RecordOf } from '@soleboard/core/records/registry';
import { and, eq, isNull } from 'drizzle-orm';
import type { Executor } from '../database/connection';
import { users } from '../features/staff/tables';
import { getRecordColumns } from '../records/CompanyRecords';
import type { Services } from '../services';

/** An address signs in to at most one company at a time. */
export async function findActiveUser(executor: Executor, email: string): Promise<RecordOf<'users'> | null> {
  const [user] = await executor
    .select(getRecordColumns('users'))
    .from(users)
    .where(and(eq(users.email, email), eq(users.active, true), isNull(users.deletedAt)));
  return (user as RecordOf<'users'> | undefined) ?? null;
}

/** Returns the member that the verified address `email` signs in as, or null if it belongs to no company. */
export function resolveAccount(services: Services, email: string): Promise<RecordOf<'users'> | null> {
  return findActiveUser(services.database, email);
}
