import { acceptanceRequestSchema, FUTURE_AGREEMENT_MESSAGE, getAcceptedAt } from '@soleboard/core/quotes/acceptance';
import { getQuoteContent } from '@soleboard/core/quotes/offer';
import { ACCEPT_LABEL } from '@soleboard/core/quotes/wording';
import type { Evidence } from '@soleboard/core/records/evidence';
import type { QuoteContent } from '@soleboard/core/records/quotes/quote';
import { getCancelUntil } from '@soleboard/core/signing/cancellation';
import { applyShownParties } from '@soleboard/core/signing/shownParties';
import * as z from 'zod';
import { createRuleError, parseOrRefuse } from '../../http/errors';
import { createEvidence } from '../../links/evidence';
import { assertPictures } from '../../media/assertPictures';
import type { Patch, SigningRequest } from '../../records/behaviour';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { advanceJobStatus } from '../jobs/jobStatus';
import { applyQuotedHire } from './jobHire';
import { appendEvent, assertHasLines, getQuoteParties, quoteLinks, type Quote } from './quoteRecord';

export interface Acceptance {
  evidence: Evidence;
  content: QuoteContent;
  orderNumber: string;
}

/** Spends the link and updates the job. Returns the fields to lock the quote with. */
export async function applyAcceptance(
  transaction: RecordTransaction,
  quote: Quote,
  { evidence, content, orderNumber }: Acceptance,
): Promise<Patch<'quotes'>> {
  const { signedAt, signerName } = evidence;
  const cancelUntil = content.parties.client?.isPrivate ? getCancelUntil(signedAt) : null;
  const isAnotherClient = quote.parties !== null && quote.parties.client?.name !== content.parties.client?.name;
  await quoteLinks.close(transaction, quote.id, 'spent');
  await applyQuotedHire(transaction, quote);
  await advanceJobStatus(transaction, quote.jobId, 'quoted');

  return {
    status: 'accepted',
    signedAt,
    acceptedAt: signedAt,
    acceptance: evidence,
    parties: content.parties,
    // The signed copy must not be e-mailed to a previous client.
    sentTo: isAnotherClient ? null : quote.sentTo,
    revision: content.revision,
    cancelUntil,
    orderNumber,
    history: appendEvent(quote, 'accepted', signedAt, signerName),
  };
}

/** Validates a sign request and builds its evidence. `quote` holds the version that was signed. */
export async function readStaffAcceptance(
  transaction: RecordTransaction,
  quote: Quote,
  { body, signedAt, ipAddress }: SigningRequest,
): Promise<Acceptance> {
  const parties = applyShownParties(await getQuoteParties(transaction, quote), body.shownParties);
  const request = parseOrRefuse(acceptanceRequestSchema, {
    method: 'device',
    signerName: parties.client?.name,
    signatureKey: body.signature,
    ...body,
  });
  if (request.method === 'office' && request.agreedOn > transaction.today) {
    throw createRuleError('futureDate', FUTURE_AGREEMENT_MESSAGE, { fields: { agreedOn: FUTURE_AGREEMENT_MESSAGE } });
  }

  if (request.method === 'device') await assertPictures(transaction, 'signatureKey', [request.signatureKey]);

  const acceptedAt = getAcceptedAt(request, signedAt);
  // An offline device may have shown an earlier revision than the stored one.
  const revision = z.int().min(1).max(quote.revision).catch(quote.revision).parse(body.revision);
  const content = getQuoteContent({ ...quote, revision, acceptedAt }, parties);
  const evidence = createEvidence(transaction, content, {
    ...(request.method === 'device'
      ? { signatureKey: request.signatureKey, declaration: ACCEPT_LABEL }
      : { note: request.note }),
    method: request.method,
    signerName: request.signerName,
    earlyStart: request.earlyStart && Boolean(parties.client?.isPrivate),
    signedAt: acceptedAt,
    ipAddress,
  });
  return { evidence, content, orderNumber: request.orderNumber };
}

export async function prepareStaffAcceptance(
  transaction: RecordTransaction,
  quote: Quote,
  request: SigningRequest,
): Promise<Patch<'quotes'>> {
  assertHasLines(quote);
  return applyAcceptance(transaction, quote, await readStaffAcceptance(transaction, quote, request));
}
