import * as fields from '@soleboard/core/records/fields';
import type { RecordOf } from '@soleboard/core/records/registry';
import { CLIENT_DECLARATION, listHandoverFacts } from '@soleboard/core/site/reportFacts';
import { pick } from 'lodash-es';
import * as z from 'zod';
import { createRuleError } from '../../http/errors';
import { ClientLinks } from '../../links/ClientLinks';
import { createOnlineEvidence, type SignerForm } from '../../links/evidence';
import { queueCompanyMail } from '../../mail/companyMail';
import { queueRequestedMail } from '../../mail/requestedMail';
import { storePdfTask } from '../../pdf/recordPdf';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { COUNTERSIGN_LABEL } from './pages/CountersignPage';

type Handover = RecordOf<'handovers'>;

export const handoverLinks = new ClientLinks('h');

export const sendLinkSchema = z.object({ to: fields.allowBlank(fields.email), message: fields.longText.default('') });

export function canCountersign(handover: Handover): boolean {
  return !handover.clientSignedAt && !handover.voidedAt;
}

/** Returns the certificate's link, creating it if needed, and e-mails it if `to` is set. */
export async function sendCountersignLink(
  transaction: RecordTransaction,
  handover: Handover,
  { to, message }: z.output<typeof sendLinkSchema>,
): Promise<{ url: string }> {
  if (!canCountersign(handover)) {
    throw createRuleError('notAwaitingClient', 'This certificate is already signed by the client, or is void.');
  }
  const url = handover.countersignUrl ?? (await handoverLinks.create(transaction, handover.id)).url;
  await transaction.update('handovers', handover.id, { countersignUrl: url });
  if (to) {
    await queueRequestedMail(transaction, {
      to,
      recordId: handover.id,
      jobId: handover.jobId,
      subject: `Please sign for the scaffold at ${handover.parties?.job?.siteAddress}`,
      paragraphs: [message || 'Your scaffold is finished. Please read the handover certificate and sign to accept it.'],
      action: { label: 'Read and sign', url },
    });
  }
  return { url };
}

/** Adds the client's signature beside the contractor's, and queues a new stored PDF. The earlier PDF is kept. */
export async function countersignHandover(
  transaction: RecordTransaction,
  handover: Handover,
  request: { form: SignerForm; ipAddress: string },
): Promise<void> {
  const address = { collection: 'handovers', id: handover.id } as const;
  const content = {
    ...pick(handover, 'scaffold', 'parties', 'photoKeys', 'signedAt'),
    facts: listHandoverFacts(handover),
    declaration: CLIENT_DECLARATION,
  };
  const evidence = await createOnlineEvidence(transaction, content, {
    ...request,
    client: handover.parties?.client ?? null,
    declaration: COUNTERSIGN_LABEL,
  });
  await transaction.update('handovers', handover.id, {
    clientName: evidence.signerName,
    clientSignature: evidence.signatureKey,
    clientSignedAt: evidence.signedAt,
    clientEvidence: { ...evidence, earlyStart: false },
    countersignUrl: null,
    originalPdfKey: handover.pdfKey,
    pdfKey: null,
  });
  await handoverLinks.close(transaction, handover.id, 'spent');
  await transaction.enqueueTask(storePdfTask, { ...address, companyId: transaction.companyId });

  const { jobId } = await transaction.get('scaffolds', handover.scaffoldId);
  const job = await transaction.get('jobs', jobId);
  const { email } = await transaction.get('clients', job.clientId);
  if (!email) return;
  await queueCompanyMail(transaction, {
    to: email,
    recordId: handover.id,
    jobId: handover.jobId,
    subject: `Your handover certificate for ${job.siteAddress}`,
    paragraphs: ['Thank you. Your signed copy is attached.'],
    attachment: address,
  });
}
