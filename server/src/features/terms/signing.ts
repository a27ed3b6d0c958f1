import type { Evidence, SigningMethod } from '@soleboard/core/records/evidence';
import type { Parties } from '@soleboard/core/records/parties';
import type { RecordOf } from '@soleboard/core/records/registry';
import { TERMS_DECLARATION, termsSignerSchema } from '@soleboard/core/records/terms/hireTerms';
import { formatDate, getLondonDate, getLondonInstant, type CalendarDate } from '@soleboard/core/rules/calendar';
import { getCancelUntil } from '@soleboard/core/signing/cancellation';
import { applyShownParties } from '@soleboard/core/signing/shownParties';
import { compact } from 'lodash-es';
import { createInvalidError, parseOrRefuse } from '../../http/errors';
import { createEvidence, createOnlineEvidence, type SignerForm } from '../../links/evidence';
import { getCompanyEmail, queueCompanyMail } from '../../mail/companyMail';
import { assertPictures } from '../../media/assertPictures';
import type { Patch, SigningRequest } from '../../records/behaviour';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { lockRecord } from '../../records/signRecord';

type HireTerms = RecordOf<'hireTerms'>;

function getSignedContent({ termsText, charges }: HireTerms, parties: Parties): object {
  return { termsText, charges, parties };
}

function getSignedFields(evidence: Evidence, parties: Parties): Patch<'hireTerms'> {
  const cancelUntil = parties.client?.isPrivate ? getCancelUntil(evidence.signedAt) : null;
  return { signedAt: evidence.signedAt, evidence, parties, cancelUntil, signUrl: null };
}

/** Without a signature or a scan, the evidence says only that the office recorded the agreement. */
function getEvidenceMethod(terms: HireTerms, signatureKey: string | null): SigningMethod {
  if (terms.method === 'device' && signatureKey) return 'device';
  return terms.method === 'paper' && (terms.scanKeys.length > 0 || terms.scanPdfKey) ? 'paper' : 'office';
}

function getPaperInstant(
  transaction: RecordTransaction,
  request: SigningRequest,
  signedOn: CalendarDate | null,
): string {
  const statedDate = signedOn ?? getLondonDate(String(request.body.signedAt ?? request.signedAt));
  if (statedDate > transaction.today) {
    throw createInvalidError({ signedOn: 'The date on the paper cannot be in the future.' });
  }
  return statedDate === getLondonDate(request.signedAt)
    ? request.signedAt
    : getLondonInstant(statedDate, '12:00').toISOString();
}

/** Returns the fields that lock terms signed on a device, on paper, or recorded by the office. */
export async function prepareStaffSigning(
  transaction: RecordTransaction,
  terms: HireTerms,
  request: SigningRequest,
): Promise<Patch<'hireTerms'>> {
  const { signerName, signatureKey, earlyStart, signedOn } = parseOrRefuse(termsSignerSchema, request.body);
  await assertPictures(transaction, 'signatureKey', compact([signatureKey]));
  await assertPictures(transaction, 'scanKeys', terms.scanKeys);
  const parties = applyShownParties(await transaction.getParties(terms.jobId), request.body.shownParties);
  const method = getEvidenceMethod(terms, signatureKey);
  const evidence = createEvidence(transaction, getSignedContent(terms, parties), {
    method,
    signerName: signerName || (parties.client?.name ?? ''),
    signatureKey: method === 'device' ? signatureKey : null,
    signedAt: terms.method === 'paper' ? getPaperInstant(transaction, request, signedOn) : request.signedAt,
    declaration: method === 'device' ? TERMS_DECLARATION : '',
    earlyStart: earlyStart && Boolean(parties.client?.isPrivate),
    ipAddress: request.ipAddress,
  });
  return getSignedFields(evidence, parties);
}

/** Locks terms that the client signed through their link, and tells the office. */
export async function signOnline(
  transaction: RecordTransaction,
  terms: HireTerms,
  signing: { form: SignerForm; ipAddress: string },
): Promise<HireTerms> {
  const parties = terms.parties ?? (await transaction.getParties(terms.jobId));
  const evidence = await createOnlineEvidence(transaction, getSignedContent(terms, parties), {
    ...signing,
    client: parties.client,
    declaration: TERMS_DECLARATION,
  });
  const companyEmail = await getCompanyEmail(transaction);
  if (companyEmail) {
    await queueCompanyMail(transaction, {
      to: companyEmail,
      subject: `Hire terms signed for ${parties.job?.siteAddress}`,
      paragraphs: [`${evidence.signerName} has signed your hire terms online. The signed copy is attached.`],
      attachment: { collection: 'hireTerms', id: terms.id },
    });
  }
  const patch = { ...getSignedFields(evidence, parties), scanKeys: [], scanPdfKey: null };
  return lockRecord(transaction, 'hireTerms', terms, { ...patch, method: 'online' });
}

/** E-mails the client their durable copy. A client who signed on paper already has one. */
export async function mailSignedCopy(transaction: RecordTransaction, terms: HireTerms): Promise<void> {
  if (terms.evidence?.method !== 'online' && terms.evidence?.method !== 'device') return;
  const job = await transaction.get('jobs', terms.jobId);
  const to = terms.sentTo ?? (await transaction.get('clients', job.clientId)).email;
  if (!to) return;
  await queueCompanyMail(transaction, {
    to,
    recordId: terms.id,
    jobId: terms.jobId,
    subject: `Your signed hire terms for ${job.siteAddress}`,
    paragraphs: compact([
      'Thank you for signing our hire terms. Your copy is attached; please keep it.',
      terms.cancelUntil &&
        `You can cancel until the end of ${formatDate(terms.cancelUntil, 'D MMMM YYYY')}. The copy explains how and includes a form.`,
    ]),
    attachment: { collection: 'hireTerms', id: terms.id },
  });
}
