import { ATTEMPT_HEADER, COMMIT_HEADER, IDEMPOTENCY_HEADER, REVISION_HEADER } from '@soleboard/core/records/protocol';
import { and, eq, inArray } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { getUser } from '../auth/authentication';
import type { User } from '../auth/sessions';
import { hashToken } from '../auth/tokens';
import { ApiError } from '../http/errors';
import { assertCommitsExist } from '../sync/commitLog';
import { runRecordTransaction, type RecordTransaction } from './RecordTransaction';
import { idempotencyKeys } from './tables';

type UserWrite = (transaction: RecordTransaction, user: User) => Promise<object>;

interface Outcome {
  statusCode: number;
  response: object;
}

type CommittedOutcome = Outcome & Pick<RecordTransaction, 'revision' | 'commitId'>;

const SUCCESS_STATUS = 200;

/** Returns the stored outcome of the request's `Idempotency-Key`, or else stores the one that `getOutcome` returns. */
async function runOnce(
  transaction: RecordTransaction,
  request: FastifyRequest,
  getOutcome: () => Promise<Outcome>,
): Promise<Outcome> {
  const key = request.headers[IDEMPOTENCY_HEADER];
  if (!key) return getOutcome();
  const { companyId, executor } = transaction;
  const successHash = hashToken([getUser(request).id, request.method, request.url, key].join(' '));
  const refusalHash = hashToken([successHash, request.headers[ATTEMPT_HEADER]].join(' '));
  const [stored] = await executor
    .select({ statusCode: idempotencyKeys.statusCode, response: idempotencyKeys.response })
    .from(idempotencyKeys)
    .where(
      and(eq(idempotencyKeys.companyId, companyId), inArray(idempotencyKeys.requestHash, [successHash, refusalHash])),
    )
    .orderBy(idempotencyKeys.statusCode);
  if (stored) return stored;

  const outcome = await getOutcome();
  const requestHash = outcome.statusCode === SUCCESS_STATUS ? successHash : refusalHash;
  await executor.insert(idempotencyKeys).values({ ...outcome, companyId, requestHash, createdAt: transaction.now });
  return outcome;
}

function commitOutcome(
  request: FastifyRequest,
  getOutcome: (transaction: RecordTransaction) => Promise<Outcome>,
): Promise<CommittedOutcome> {
  const user = getUser(request);
  return runRecordTransaction(request.server.services, { companyId: user.companyId, user }, async (transaction) => {
    const outcome = await runOnce(transaction, request, () => getOutcome(transaction));
    return { ...outcome, revision: transaction.revision, commitId: transaction.commitId };
  });
}

/**
 * Runs a signed-in request's write. A repeated `Idempotency-Key` returns the first success without writing again.
 * A refusal is stored for the request's attempt id, so a delayed copy cannot apply a write that the user saw refused.
 * `handleRefusal` runs once for each attempt, in the transaction that stores the refusal.
 */
export async function runUserWrite(
  request: FastifyRequest,
  reply: FastifyReply,
  write: UserWrite,
  handleRefusal?: (transaction: RecordTransaction, error: ApiError) => Promise<void>,
): Promise<object> {
  const user = getUser(request);
  await assertCommitsExist(request, user.companyId);
  const { statusCode, response, revision, commitId } = await commitOutcome(request, async (transaction) => ({
    statusCode: SUCCESS_STATUS,
    response: await write(transaction, user),
  })).catch((error: unknown) => {
    if (!(error instanceof ApiError) || !request.headers[ATTEMPT_HEADER]) throw error;
    return commitOutcome(request, async (transaction) => {
      await handleRefusal?.(transaction, error);
      return { statusCode: error.statusCode, response: error.body };
    });
  });

  reply.status(statusCode);
  if (statusCode !== SUCCESS_STATUS) return response;
  reply.headers({ [REVISION_HEADER]: revision, [COMMIT_HEADER]: commitId ?? '' });
  // A deactivated member may deliver signed work but may not read anything back.
  return user.active ? response : { received: true };
}
