import type { RecordOf } from '@soleboard/core/records/registry';
import { OFFICE_ROLES } from '@soleboard/core/records/roles';
import { cancelTermsSchema, sendTermsSchema } from '@soleboard/core/records/terms/hireTerms';
import { findCancellationDateError } from '@soleboard/core/terms/cancellationDate';
import { isEqual } from 'lodash-es';
import * as z from 'zod';
import type { Api } from '../../http/api';
import { createInvalidError, createRuleError } from '../../http/errors';
import { queueRequestedMail } from '../../mail/requestedMail';
import { registerRecordAction } from '../../records/actions';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { termsLinks, UNSENT_FIELDS } from './links';
import { hasOutdatedCharges } from './quotedHire';

type HireTerms = RecordOf<'hireTerms'>;

function assertUnsigned(terms: HireTerms): void {
  if (terms.signedAt) throw createRuleError('alreadySigned', 'These hire terms are already signed.');
}

function assertInForce(terms: HireTerms): asserts terms is HireTerms & { signedAt: string } {
  if (!terms.signedAt || terms.voidedAt) {
    throw createRuleError('notInForce', 'These hire terms are not signed, or are void, so there is nothing to cancel.');
  }
}

/** Returns the open link, or a new one if there is none or the names and addresses have changed since it was made. */
async function ensureLink(transaction: RecordTransaction, terms: HireTerms): Promise<string> {
  const parties = await transaction.getParties(terms.jobId);
  if (terms.signUrl && isEqual(parties, terms.parties)) return terms.signUrl;
  await termsLinks.close(transaction, terms.id, 'replaced');
  const { url } = await termsLinks.create(transaction, terms.id);
  await transaction.update('hireTerms', terms.id, { method: 'online', signUrl: url, sentAt: transaction.now, parties });
  return url;
}

async function sendTerms(
  transaction: RecordTransaction,
  terms: HireTerms,
  { to, message }: z.output<typeof sendTermsSchema>,
): Promise<{ url: string }> {
  assertUnsigned(terms);
  if (await hasOutdatedCharges(transaction, terms)) {
    throw createRuleError('hireChanged', 'The job’s hire has changed. Open the hire terms and send them from there.');
  }
  const url = await ensureLink(transaction, terms);
  if (!to) return { url };
  const job = await transaction.get('jobs', terms.jobId);
  await transaction.update('hireTerms', terms.id, { sentTo: to });
  await queueRequestedMail(transaction, {
    to,
    recordId: terms.id,
    jobId: terms.jobId,
    subject: `Hire terms to sign for ${job.siteAddress}`,
    paragraphs: [message || 'Please read and sign our hire terms before we put your scaffold up.'],
    action: { label: 'Read and sign', url },
  });
  return { url };
}

async function cancelTerms(
  transaction: RecordTransaction,
  terms: HireTerms,
  body: z.output<typeof cancelTermsSchema>,
): Promise<void> {
  assertInForce(terms);
  const cancelledOn = body.cancelledOn ?? transaction.today;
  const dateError = findCancellationDateError(cancelledOn, terms.signedAt, transaction.today);
  if (dateError) throw createInvalidError({ cancelledOn: dateError });
  await transaction.update('hireTerms', terms.id, {
    cancelled: true,
    cancelledOn,
    cancelledBy: transaction.user?.id ?? null,
    cancellationNote: body.note,
  });
  for (const booking of await transaction.list('bookings', { jobId: terms.jobId, status: 'planned' })) {
    if (body.bookingIds.includes(booking.id)) await transaction.update('bookings', booking.id, { status: 'cancelled' });
  }
}

export function registerTermsActions(api: Api): void {
  const common = { collection: 'hireTerms', roles: OFFICE_ROLES } as const;
  registerRecordAction(api, {
    ...common,
    action: 'send',
    summary: 'Get the client’s signing link, and e-mail it if `to` is given',
    body: sendTermsSchema,
    run: sendTerms,
  });
  registerRecordAction(api, {
    ...common,
    action: 'withdraw',
    summary: 'Stop the signing link from working',
    body: z.object({}),
    async run(transaction, terms) {
      assertUnsigned(terms);
      await termsLinks.close(transaction, terms.id, 'revoked');
      await transaction.update('hireTerms', terms.id, UNSENT_FIELDS);
    },
  });
  registerRecordAction(api, {
    ...common,
    action: 'cancel',
    summary: 'Record that the client cancelled, and cancel the listed bookings',
    body: cancelTermsSchema,
    run: cancelTerms,
  });
  registerRecordAction(api, {
    ...common,
    action: 'reinstate',
    summary: 'Remove a cancellation that was recorded by mistake',
    body: z.object({}),
    async run(transaction, terms) {
      assertInForce(terms);
      const patch = { cancelled: false, cancelledOn: null, cancelledBy: null, cancellationNote: '' };
      await transaction.update('hireTerms', terms.id, patch);
    },
  });
}
