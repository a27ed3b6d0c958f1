import {
  calculateWeeklyHireRate,
  createBlankOffer,
  getQuoteContent,
  NEGATIVE_TOTAL_MESSAGE,
  pickOffer,
  removeInapplicableTax,
  resetVat,
} from '@soleboard/core/quotes/offer';
import { describeScaffold } from '@soleboard/core/quotes/priceDrawing';
import { getRevisionFields } from '@soleboard/core/quotes/quoteState';
import { getQuoteFilename } from '@soleboard/core/quotes/wording';
import type { Offer, QuoteEvent } from '@soleboard/core/records/quotes/quote';
import { formatInvoiceReference } from '@soleboard/core/rules/text';
import { calculateTotals } from '@soleboard/core/rules/totals';
import { buildScaffold } from '@soleboard/core/scaffold/build';
import { difference, differenceWith, isEqual, omit } from 'lodash-es';
import { createRuleError } from '../../http/errors';
import { assertPictures } from '../../media/assertPictures';
import type { RecordBehaviour, Write } from '../../records/behaviour';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { prepareStaffAcceptance } from './acceptance';
import { revertQuotedHire } from './jobHire';
import { getLateSignatureDocument, keepLateSignature } from './lateSignature';
import { queueSignedCopies } from './mail';
import { appendEvent, getOfferContext, getQuoteParties, quoteLinks } from './quoteRecord';

/** Fills the fields that a new quote's body omits from the settings, and derives the VAT and the weekly rate. */
async function completeOffer(transaction: RecordTransaction, write: Write<'quotes'>): Promise<Offer> {
  const { input, previous, body, isSigning } = write;
  const context = await getOfferContext(transaction, input.jobId);
  const defaults = previous ? {} : createBlankOffer(context);
  const merged = { ...input, ...omit(defaults, Object.keys(body)) };
  // A weekly rate sent without a percentage is a fixed sum, unless it is the value that the percentage gives.
  if (
    'weeklyHireRate' in body &&
    !('extraHirePercent' in body) &&
    merged.weeklyHireRate !== calculateWeeklyHireRate(merged)
  ) {
    merged.extraHirePercent = null;
  }
  const offer = isSigning ? merged : removeInapplicableTax(merged, context);
  return { ...offer, weeklyHireRate: calculateWeeklyHireRate(offer) };
}

export const quoteBehaviour: RecordBehaviour<'quotes'> = {
  async prepareWrite(transaction, write) {
    const { id, input, previous, isSigning } = write;
    const isUnchanged = (offer: Offer): boolean => previous !== null && isEqual(offer, pickOffer(previous));
    const offer = isUnchanged(input) ? input : await completeOffer(transaction, write);
    if (isUnchanged(offer)) return offer;
    const { subtotalPence, totalPence } = calculateTotals(offer);
    if (subtotalPence < 0 || totalPence < 0) throw createRuleError('negativeTotal', NEGATIVE_TOTAL_MESSAGE);

    await assertPictures(transaction, 'photoKeys', difference(offer.photoKeys, previous?.photoKeys ?? []));

    const history = [...(previous?.history ?? [])];
    const addEvent = (kind: QuoteEvent['kind'], detail: string): void =>
      void history.push({ kind, at: transaction.now, detail });
    for (const drawing of differenceWith(offer.drawings, previous?.drawings ?? [], isEqual)) {
      const result = buildScaffold(drawing);
      if (!result.ok) throw createRuleError('invalidDrawing', result.message);
      addEvent('priced', describeScaffold(drawing));
    }

    const { firstQuoteNumber } = await transaction.getCompany();
    const number = previous?.number ?? (await transaction.takeNumber('quotes', firstQuoteNumber));
    const patch = { ...offer, number, totalPence, history };
    if (previous && isSigning) addEvent('restored', '');
    if (!previous || previous.status === 'draft') return patch;
    await quoteLinks.close(transaction, id, 'replaced');
    const revised = getRevisionFields(previous);
    if (!isSigning) addEvent('revised', `Revision ${revised.revision}`);
    return { ...patch, ...revised };
  },

  prepareSigning: prepareStaffAcceptance,
  handleRepeatSigning: keepLateSignature,
  prepareDelete: (transaction, quote) => quoteLinks.close(transaction, quote.id, 'revoked'),

  async handleChange(transaction, { previous, current }) {
    if (!previous || !current) return;
    if (current.acceptance && current.pdfKey !== current.signedPdfKey) {
      await transaction.update('quotes', current.id, { signedPdfKey: current.pdfKey });
      // Queued only now, so that the mail tasks do not each render the PDF.
      await queueSignedCopies(transaction, current, current.acceptance);
    }
    if (current.voidedAt && !previous.voidedAt) await revertQuotedHire(transaction, current);
    if (current.invoiceId === previous.invoiceId) return;
    const invoice = current.invoiceId && (await transaction.get('invoices', current.invoiceId));
    const history = invoice
      ? appendEvent(current, 'invoiced', transaction.now, formatInvoiceReference(invoice.number))
      : appendEvent(current, 'invoiceDeleted', transaction.now);
    await transaction.update('quotes', current.id, { history });
  },

  async buildDocument(records, quote, query) {
    if (query.signature) return getLateSignatureDocument(quote, Number(query.signature));
    const { acceptance, cancelUntil, orderNumber } = quote;
    const content = getQuoteContent(quote, await getQuoteParties(records, quote));
    const acceptUrl = quote.status === 'sent' ? quote.acceptUrl : null;
    return {
      kind: 'quote',
      filename: getQuoteFilename(quote, acceptance ? 'signed' : undefined),
      data: { content, acceptance, cancelUntil, orderNumber, acceptUrl },
    };
  },
};

/** Drafts follow a change in VAT registration. Sent and signed quotes do not. */
export const draftVatBehaviour: RecordBehaviour<'companies'> = {
  async handleChange(transaction, { previous, current }) {
    if (!previous || !current || previous.vatRegistered === current.vatRegistered) return;
    for (const draft of await transaction.list('quotes', { status: 'draft' })) {
      const offer = resetVat(pickOffer(draft), current);
      await transaction.update('quotes', draft.id, { ...offer, totalPence: calculateTotals(offer).totalPence });
    }
  },
};
