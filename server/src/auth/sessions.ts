import type { RecordOf } from '@soleboard/core/records/registry';
import { DAY_MS } from '@soleboard/core/rules/calendar';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Executor } from '../database/connection';
import { users } from '../features/staff/tables';
import { getRecordColumns } from '../records/CompanyRecords';
import type { Services } from '../services';
import { CHANGE_CHANNEL } from '../sync/ChangeListener';
import { sessions } from './tables';
import { createToken, hashToken } from './tokens';

export type User = RecordOf<'users'>;

export interface Session {
  tokenHash: string;
  email: string;
  user: User | null;
}

/** A session ends after this long without a request. */
const IDLE_LIFETIME_MS = 90 * DAY_MS;

function getExpiry(now: Date): string {
  return new Date(now.getTime() + IDLE_LIFETIME_MS).toISOString();
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession({ database, clock }: Services, email: string, user: User | null): Promise<string> {
  const token = createToken();
  await database.insert(sessions).values({
    tokenHash: hashToken(token),
    email,
    companyId: user?.companyId,
    userId: user?.id,
    expiresAt: getExpiry(clock.now()),
  });
  return token;
}

/** Returns a look-up from bearer token to live session. It runs on every request, so the statement is prepared. */
export function createSessionFinder({ database, clock }: Services): (token: string) => Promise<Session | null> {
  const statement = database
    .select({ session: sessions, user: getRecordColumns('users') })
    .from(sessions)
    .leftJoin(
      users,
      and(eq(users.companyId, sessions.companyId), eq(users.id, sessions.userId), isNull(users.deletedAt)),
    )
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

  return async (token) => {
    const tokenHash = hashToken(token);
    const [row] = await statement.execute({ tokenHash });
    if (!row) return null;
    const user = row.user as User | null;
    const remainingMs = Date.parse(row.session.expiresAt) - clock.now().getTime();
    const isDetachedFromUser = row.session.userId !== null && user?.email !== row.session.email;
    if (remainingMs <= 0 || isDetachedFromUser) return null;
    if (remainingMs < IDLE_LIFETIME_MS - DAY_MS) {
      await database
        .update(sessions)
        .set({ expiresAt: getExpiry(clock.now()) })
        .where(eq(sessions.tokenHash, tokenHash));
    }
    return { tokenHash, email: row.session.email, user };
  };
}

export async function attachUserToSession(executor: Executor, session: Session, user: User): Promise<void> {
  await executor
    .update(sessions)
    .set({ companyId: user.companyId, userId: user.id })
    .where(eq(sessions.tokenHash, session.tokenHash));
}

/** Also ends the company's long polls, so that a revoked device is signed out at once. */
export async function revokeSessions(executor: Executor, session: Session, scope: 'current' | 'all'): Promise<void> {
  await executor
    .delete(sessions)
    .where(scope === 'all' ? eq(sessions.email, session.email) : eq(sessions.tokenHash, session.tokenHash));
  if (session.user) await executor.execute(sql`select pg_notify(${CHANGE_CHANNEL}, ${session.user.companyId})`);
}
