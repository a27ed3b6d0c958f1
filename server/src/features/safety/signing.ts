import {
  drawnSignatureSchema,
  MAX_SIGNATURE_COUNT,
  safetyDocDefinition,
} from '@soleboard/core/records/safety/safetyDoc';
import { getAnswer } from '@soleboard/core/safety/answers';
import { NO_RESCUE_PLAN_MESSAGE } from '@soleboard/core/safety/forms/rams';
import { findSafetyDocErrors, hasSameAnswers, readSafetyDoc, type SafetyDoc } from '@soleboard/core/safety/safetyDoc';
import { isBlankAnswer } from '@soleboard/core/safety/validation';
import { applyShownParties } from '@soleboard/core/signing/shownParties';
import { compact, differenceWith, get, isEmpty, pick } from 'lodash-es';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { createInvalidError, createLockedError, createRuleError, parseOrRefuse } from '../../http/errors';
import { storePdfTask } from '../../pdf/recordPdf';
import type { Patch, SigningRequest } from '../../records/behaviour';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { saveRecord } from '../../records/saveRecord';
import { lockRecord } from '../../records/signRecord';

type Signature = SafetyDoc['signatures'][number];

const signaturesSchema = z.object({ signatures: z.array(drawnSignatureSchema).max(MAX_SIGNATURE_COUNT).default([]) });

function readDrawnSignatures({ body, signedAt }: SigningRequest): Signature[] {
  return parseOrRefuse(signaturesSchema, body).signatures.map((signature) => ({ ...signature, signedAt }));
}

function buildSignatureFields(signatures: Signature[]): Patch<'safetyDocs'> {
  return { signatures, signedBy: signatures.map((signature) => signature.name) };
}

/** Returns the plan in the request, which is the one the signer saw, or else the company's current one. */
async function resolveRescuePlan(transaction: RecordTransaction, { body }: SigningRequest): Promise<string> {
  const sentPlan: unknown = get(body, 'data.rescuePlan');
  const plan =
    typeof sentPlan === 'string' && !isBlankAnswer(sentPlan) ? sentPlan : (await transaction.getCompany()).rescuePlan;
  if (isBlankAnswer(plan)) throw createRuleError('noRescuePlan', NO_RESCUE_PLAN_MESSAGE);
  return plan;
}

/** A drawn signature needs every answer. Names alone record a paper document, which is kept as given: see `isIncompletePaperRecord`. */
export async function prepareSigning(
  transaction: RecordTransaction,
  record: SafetyDoc,
  request: SigningRequest,
): Promise<Patch<'safetyDocs'>> {
  const drawnSignatures = readDrawnSignatures(request);
  const paperSignatures = record.signedBy.map((name) => ({
    userId: null,
    name,
    imageKey: null,
    signedAt: request.signedAt,
  }));
  const signatures = drawnSignatures.length > 0 ? drawnSignatures : paperSignatures;
  if (signatures.length === 0) throw createInvalidError({ signatures: 'Add a signature.' });

  const data =
    record.kind === 'rams'
      ? { ...record.data, rescuePlan: await resolveRescuePlan(transaction, request) }
      : record.data;
  const errors = drawnSignatures.length > 0 ? findSafetyDocErrors({ ...record, data }, transaction.today) : {};
  if (!isEmpty(errors)) throw createInvalidError(errors);
  const item = getAnswer(readSafetyDoc(record), 'item', 'equipment');
  if (item && item.id !== record.equipmentItemId) {
    throw createInvalidError({ equipmentItemId: 'This is not the item that the answers name.' });
  }
  return {
    data,
    parties: applyShownParties(await transaction.getParties(record.jobId), request.body.shownParties),
    number: await transaction.takeNumber(`safetyDocs/${record.kind}`),
    ...buildSignatureFields(signatures),
  };
}

/** Applies `patch` to a signed document and queues a PDF that shows it. The earlier PDF stays stored, unaltered. */
export async function appendToSignedDoc(
  transaction: RecordTransaction,
  record: SafetyDoc,
  patch: Patch<'safetyDocs'>,
): Promise<void> {
  const { id, earlierPdfKeys, pdfKey } = record;
  await transaction.update('safetyDocs', id, {
    ...patch,
    pdfKey: null,
    earlierPdfKeys: compact([...earlierPdfKeys, pdfKey]),
  });
  await transaction.enqueueTask(storePdfTask, { companyId: transaction.companyId, collection: 'safetyDocs', id });
}

async function addSignatures(
  transaction: RecordTransaction,
  record: SafetyDoc,
  signatures: Signature[],
): Promise<void> {
  const added = differenceWith(
    signatures,
    record.signatures,
    (first, second) => first.imageKey === second.imageKey && first.name === second.name,
  );
  if (added.length === 0) return;
  if (record.signatures.length + added.length > MAX_SIGNATURE_COUNT) {
    throw createRuleError('tooManySignatures', `A document holds ${MAX_SIGNATURE_COUNT} signatures at most.`);
  }
  await appendToSignedDoc(transaction, record, buildSignatureFields([...record.signatures, ...added]));
}

/**
 * Adds later signatures beside the first. A signature is only ever attached to the text its signer saw: if two devices
 * signed one draft with different text, the second version is kept as a document of its own.
 */
export async function handleRepeatSigning(
  transaction: RecordTransaction,
  record: SafetyDoc,
  request: SigningRequest,
): Promise<void> {
  const { user } = transaction;
  const signatures = readDrawnSignatures(request);
  if (!user || signatures.length === 0) throw createLockedError(safetyDocDefinition.label);
  if (record.voidedAt && record.voidedAt <= request.signedAt) {
    throw createRuleError('void', 'This document is void, so it cannot be signed.');
  }

  const sent = parseOrRefuse(safetyDocDefinition.input, { ...record, ...request.body, kind: record.kind });
  const content = { ...sent, data: { ...pick(record.data, 'rescuePlan'), ...sent.data } };
  const versions = [record, ...(await transaction.list('safetyDocs', { kind: record.kind, variantOfId: record.id }))];
  const seenVersion = versions.find((version) => version.jobId === content.jobId && hasSameAnswers(version, content));
  if (seenVersion) return addSignatures(transaction, seenVersion, signatures);
  // Without a device time the request was not queued offline, so it is an attempt to change the signed text.
  if (!request.body.signedAt) throw createLockedError(safetyDocDefinition.label);

  const variant = await saveRecord(
    transaction,
    { user, includesFormerJobs: true },
    { collection: 'safetyDocs', id: randomUUID(), body: content, isSigning: true },
  );
  const patch = await prepareSigning(transaction, variant, request);
  await lockRecord(transaction, 'safetyDocs', variant, {
    ...patch,
    signedAt: request.signedAt,
    variantOfId: record.id,
  });
}
