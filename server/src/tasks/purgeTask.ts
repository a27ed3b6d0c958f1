import { lt } from 'drizzle-orm';
import { sessions, signInLinks } from '../auth/tables';
import { rateLimits } from '../http/tables';
import { idempotencyKeys } from '../records/tables';
import type { Task } from './TaskQueue';

/** Twice a session's idle lifetime, so that a device cannot replay a request after its key is purged. */
const IDEMPOTENCY_RETENTION_MS = 180 * 86_400_000;

export const purgeTask: Task = {
  name: 'purge-expired',
  retryLimit: 2,
  schedule: '30 3 * * *',
  async run({ database, clock }) {
    const now = clock.now();
    await database.delete(signInLinks).where(lt(signInLinks.expiresAt, now.toISOString()));
    await database.delete(sessions).where(lt(sessions.expiresAt, now.toISOString()));
    await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
    await database
      .delete(idempotencyKeys)
      .where(lt(idempotencyKeys.createdAt, new Date(now.getTime() - IDEMPOTENCY_RETENTION_MS).toISOString()));
  },
};
