import { IDEMPOTENCY_HEADER, REVISION_HEADER } from '@soleboard/core/records/protocol';
import { and, eq } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { getUser } from '../auth/authentication';
import type { User } from '../auth/sessions';
import { hashToken } from '../auth/tokens';
import { runRecordTransaction, type RecordTransaction } from './RecordTransaction';
import { idempotencyKeys } from './tables';

type UserWrite = (transaction: RecordTransaction, user: User) => Promise<object>;

async function runOnce(
  transaction: RecordTransaction,
  requestHash: string,
  write: () => Promise<object>,
): Promise<object> {
  const { companyId, executor } = transaction;
  const [stored] = await executor
    .select()
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.companyId, companyId), eq(idempotencyKeys.requestHash, requestHash)));
  if (stored) return stored.response;
  const response = await write();
  await executor.insert(idempotencyKeys).values({ companyId, requestHash, response, createdAt: transaction.now });
  return response;
}

/** Runs a signed-in request's write. A repeated `Idempotency-Key` returns the first response without writing again. */
export async function runUserWrite(request: FastifyRequest, reply: FastifyReply, write: UserWrite): Promise<object> {
  const user = getUser(request);
  const key = request.headers[IDEMPOTENCY_HEADER];
  const { response, revision } = await runRecordTransaction(
    request.server.services,
    { companyId: user.companyId, user },
    async (transaction) => {
      const runWrite = (): Promise<object> => write(transaction, user);
      const response = key
        ? await runOnce(transaction, hashToken([user.id, request.method, request.url, key].join(' ')), runWrite)
        : await runWrite();
      return { response, revision: transaction.revision };
    },
  );
  reply.header(REVISION_HEADER, revision);
  // A deactivated member may deliver signed work but may not read anything back.
  return user.active ? response : { received: true };
}
