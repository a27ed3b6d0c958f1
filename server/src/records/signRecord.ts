import { getJobId, isSigned, isVoided } from '@soleboard/core/records/definition';
import * as fields from '@soleboard/core/records/fields';
import { collectMediaKeys } from '@soleboard/core/records/mediaKeys';
import { canWrite, getDefinition, type Collection, type RecordOf } from '@soleboard/core/records/registry';
import * as z from 'zod';
import type { User } from '../auth/sessions';
import { createForbiddenError, createLockedError, createRuleError, parseOrRefuse } from '../http/errors';
import { assertMediaVisible } from '../media/access';
import { storePdfTask } from '../pdf/recordPdf';
import { listBehaviours, type Body, type Patch } from './behaviour';
import { assertActiveAt } from './lateWork';
import type { RecordTransaction } from './RecordTransaction';
import { listReferences, restoreIfDeleted, type RecordAddress } from './references';
import { saveRecord } from './saveRecord';
import { getVisibleRecord, type Viewer } from './visibility';

/** Fields of a sign request beside the record's own. */
export const signingSchema = z.looseObject({
  signedAt: fields.instant.nullish(),
  /** Input fields, by id, of referenced records that the device had not yet delivered when this was signed. */
  related: z.record(z.string(), z.record(z.string(), z.unknown())).default({}),
});

/** Signed work is always kept, so deleted references are restored and undelivered ones are created. */
async function recoverReferences(
  transaction: RecordTransaction,
  viewer: Viewer,
  collection: Collection,
  body: Body,
  related: Record<string, Body>,
): Promise<void> {
  for (const reference of listReferences(collection, body)) {
    if (!fields.id.safeParse(reference.id).success) continue;
    await restoreIfDeleted(transaction, reference);
    const relatedBody = related[reference.id];
    if (!relatedBody || !canWrite(reference.collection, viewer.user.role)) continue;
    if (await transaction.find(reference.collection, reference.id)) continue;
    const { [reference.id]: _created, ...remaining } = related;
    await recoverReferences(transaction, viewer, reference.collection, relatedBody, remaining);
    await saveRecord(transaction, viewer, { ...reference, body: relatedBody });
  }
}

/** Locks a record with the current names and addresses, unless `patch` supplies its own, and queues its stored PDF. */
export async function lockRecord<Name extends Collection>(
  transaction: RecordTransaction,
  collection: Name,
  record: RecordOf<Name>,
  patch: Patch<Name>,
): Promise<RecordOf<Name>> {
  const parties = await transaction.getParties(getJobId(record));
  await transaction.enqueueTask(storePdfTask, { companyId: transaction.companyId, collection, id: record.id });
  return transaction.update(collection, record.id, { signedAt: transaction.now, parties, ...patch });
}

/** Saves `body` and locks the record. The body carries the whole signed content, so it wins over any later edit. */
export async function signRecord<Name extends Collection>(
  transaction: RecordTransaction,
  user: User,
  request: RecordAddress<Name> & { body: Body; ipAddress: string },
): Promise<RecordOf<Name>> {
  const { collection, id, ipAddress } = request;
  const { label, signing } = getDefinition(collection);
  if (!signing?.signers.includes(user.role)) throw createForbiddenError();
  const { signedAt: deviceTime, related } = parseOrRefuse(signingSchema, request.body);
  const signedAt = deviceTime && deviceTime < transaction.now ? deviceTime : transaction.now;
  assertActiveAt(user, signedAt);

  const viewer: Viewer = { user, includesFormerJobs: Boolean(deviceTime) };
  const behaviours = listBehaviours(transaction.services, collection);
  const resolver = behaviours.find((candidate) => candidate.resolveSigningBody);
  const body = (await resolver?.resolveSigningBody?.(transaction, request.body)) ?? request.body;
  await restoreIfDeleted(transaction, request);
  await recoverReferences(transaction, viewer, collection, body, related);
  await assertMediaVisible(transaction, viewer, collectMediaKeys(body));

  const existing = await transaction.find(collection, id);
  if (existing && isSigned(existing)) {
    await getVisibleRecord(transaction, viewer, collection, id);
    const behaviour = behaviours.find((candidate) => candidate.handleRepeatSigning);
    if (!behaviour?.handleRepeatSigning) throw createLockedError(label);
    await behaviour.handleRepeatSigning(transaction, existing, { body, signedAt, ipAddress });
    return transaction.get(collection, id);
  }

  const record = await saveRecord(transaction, viewer, { collection, id, body, isSigning: true });
  const patch: Patch<Name> = {};
  for (const behaviour of behaviours) {
    Object.assign(patch, await behaviour.prepareSigning?.(transaction, record, { body, signedAt, ipAddress }));
  }
  return lockRecord(transaction, collection, record, { signedAt, ...patch });
}

export async function voidRecord(
  transaction: RecordTransaction,
  collection: Collection,
  record: RecordOf<Collection>,
  reason: string,
): Promise<void> {
  const { label, isWarning } = getDefinition(collection);
  if (!isWarning && !isSigned(record)) {
    throw createRuleError('notSigned', `This ${label} is not signed. Delete it instead.`);
  }
  if (isVoided(record)) throw createRuleError('alreadyVoid', `This ${label} is already void.`);
  await transaction.update(collection, record.id, {
    voidedAt: transaction.now,
    voidedBy: transaction.user?.id ?? null,
    voidReason: reason,
  });
}
