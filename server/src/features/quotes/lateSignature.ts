/** A signature taken on a device that had not heard that the quote was already accepted. */
import { getQuoteFilename } from '@soleboard/core/quotes/wording';
import { offerSchema, type LateSignature } from '@soleboard/core/records/quotes/quote';
import type { DocumentRequest } from '@soleboard/documents/registry';
import { createLockedError, createNotFoundError, createRuleError, parseOrRefuse } from '../../http/errors';
import { storeMedia } from '../../media/storage';
import { loadDocument } from '../../pdf/recordPdf';
import type { DocumentSource, SigningRequest } from '../../records/behaviour';
import { CompanyRecords } from '../../records/CompanyRecords';
import { runRecordTransaction, type RecordTransaction } from '../../records/RecordTransaction';
import type { Task } from '../../tasks/TaskQueue';
import { readStaffAcceptance } from './acceptance';
import { appendEvent, type Quote } from './quoteRecord';

const FILENAME_SUFFIX = 'signed-in-person';

function buildDocumentRequest({ content, evidence, orderNumber }: LateSignature): DocumentRequest {
  return {
    kind: 'quote',
    filename: getQuoteFilename(content, FILENAME_SUFFIX),
    data: { content, acceptance: evidence, orderNumber },
  };
}

export const storeLatePdfTask: Task<{ companyId: string; quoteId: string; index: number }> = {
  name: 'store-late-quote-pdf',
  retryLimit: 15,
  async run(services, { companyId, quoteId, index }) {
    const records = new CompanyRecords(services, companyId);
    const signature = (await records.get('quotes', quoteId)).lateSignatures[index];
    const { bytes } = await loadDocument(records, buildDocumentRequest(signature));
    const pdfKey = await storeMedia(records, { bytes, contentType: 'application/pdf' });
    await runRecordTransaction(services, { companyId }, async (transaction) => {
      const { lateSignatures } = await transaction.get('quotes', quoteId);
      lateSignatures[index].pdfKey ??= pdfKey;
      await transaction.update('quotes', quoteId, { lateSignatures });
    });
  },
};

/** Keeps the signature beside the first acceptance. A request with no device time or no new signature gets 423. */
export async function keepLateSignature(
  transaction: RecordTransaction,
  quote: Quote,
  request: SigningRequest,
): Promise<void> {
  const { signedAt, signatureKey } = request.body;
  const storedEvidence = [quote.acceptance, ...quote.lateSignatures.map((signature) => signature.evidence)];
  if (!signedAt || !signatureKey || storedEvidence.some((evidence) => evidence?.signatureKey === signatureKey)) {
    throw createLockedError('quote');
  }

  const signedVersion = { ...quote, ...parseOrRefuse(offerSchema, { ...quote, ...request.body }) };
  const { evidence, content, orderNumber } = await readStaffAcceptance(transaction, signedVersion, request);
  const index = quote.lateSignatures.length;
  await transaction.enqueueTask(storeLatePdfTask, { companyId: transaction.companyId, quoteId: quote.id, index });
  await transaction.update('quotes', quote.id, {
    lateSignatures: [...quote.lateSignatures, { evidence, content, orderNumber, pdfKey: null }],
    history: appendEvent(quote, 'signedLate', evidence.signedAt, evidence.signerName),
  });
}

/** Returns the stored PDF. For a void quote it returns a request instead, which `getRecordPdf` watermarks. */
export function getLateSignatureDocument(quote: Quote, index: number): DocumentSource {
  const signature = quote.lateSignatures[index];
  if (!signature) throw createNotFoundError('signed copy');
  const request = buildDocumentRequest(signature);
  if (quote.voidedAt) return request;
  if (!signature.pdfKey) throw createRuleError('pdfPending', 'This signed copy is being made. Try again in a moment.');
  return { filename: request.filename, mediaKey: signature.pdfKey };
}
