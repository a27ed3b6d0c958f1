import { colors } from '@soleboard/core/brand/tokens';
import { shouldShowVat } from '@soleboard/core/quotes/offer';
import { acceptanceLabels, formatQuoteNumber } from '@soleboard/core/quotes/wording';
import type { Evidence } from '@soleboard/core/records/evidence';
import type { QuoteContent } from '@soleboard/core/records/quotes/quote';
import { formatDate, formatInstant, type CalendarDate } from '@soleboard/core/rules/calendar';
import { getReverseChargeNote } from '@soleboard/core/rules/lineText';
import { joinParts } from '@soleboard/core/rules/text';
import type { Content, TDocumentDefinitions } from 'pdfmake/interfaces';
import {
  buildHeading,
  buildNotice,
  buildPartiesBlock,
  buildPhotoGrid,
  buildSection,
  buildTypedText,
} from '../parts/blocks';
import { buildA4Document } from '../parts/page';
import { buildPricedLines } from '../parts/pricedLines';
import { buildCancellationNotice, buildClauses, buildEvidenceBlock } from '../parts/signing';
import { buildFurtherDrawings, buildPricePanel } from './pricePanel';

export interface QuoteDocumentData {
  content: QuoteContent;
  acceptance?: Evidence | null;
  cancelUntil?: CalendarDate | null;
  orderNumber?: string;
  /** The client's link, while the quote can be accepted online. */
  acceptUrl?: string | null;
}

function listDetails({ content, orderNumber }: QuoteDocumentData): [string, string][] {
  const details: [string, string][] = [['Date', formatDate(content.issuedOn)]];
  if (content.offer.validUntil) details.push(['Valid until', formatDate(content.offer.validUntil)]);
  if (orderNumber) details.push(['Order number', orderNumber]);
  return details;
}

function buildOutcome({ acceptance, cancelUntil, acceptUrl }: QuoteDocumentData): Content {
  if (acceptance) {
    const title = `Accepted by ${acceptance.signerName} on ${formatInstant(acceptance.signedAt, 'D MMM YYYY')}`;
    const cancellation = cancelUntil && `You can cancel until the end of ${formatDate(cancelUntil)}`;
    const detail = `${joinParts([acceptanceLabels[acceptance.method], cancellation], '. ')}.`;
    return { unbreakable: true, stack: [buildNotice('good', title, detail)] };
  }
  if (!acceptUrl) return [];
  const text = 'Accept this quote online';
  return {
    text,
    link: acceptUrl,
    bold: true,
    color: colors.brand,
    decoration: 'underline',
    alignment: 'right',
    margin: [0, 8, 6, 0],
  };
}

function buildPriceSection({ offer, parties }: QuoteContent): Content[] {
  const section = buildPricedLines(offer, shouldShowVat(offer, parties.company));
  const reverseChargeNote = getReverseChargeNote(offer);
  if (offer.summary.trim()) section.unshift({ stack: [buildTypedText(offer.summary)], margin: [0, 0, 0, 12] });
  if (reverseChargeNote) {
    section.push({ text: reverseChargeNote, style: 'muted', alignment: 'right', margin: [0, 4, 6, 0] });
  }
  return section;
}

export function buildQuoteDocument(data: QuoteDocumentData): TDocumentDefinitions {
  const { content, acceptance } = data;
  const { offer, parties } = content;
  const photos = offer.photoKeys.map((key) => ({ key, caption: offer.photoCaptions[key] }));
  return buildA4Document({
    company: parties.company,
    title: 'Quote',
    reference: formatQuoteNumber(content),
    content: [
      buildPartiesBlock(parties, listDetails(data), 'Quote for'),
      buildPricePanel(content),
      ...buildPriceSection(content),
      buildOutcome(data),
      ...buildSection('Also in this quote', buildFurtherDrawings(content)),
      ...buildSection('Street pictures', buildPhotoGrid(photos)),
      ...(offer.termsText.trim() ? [buildHeading('Terms'), ...buildClauses(offer.termsText)] : []),
      ...(parties.client?.isPrivate ? buildCancellationNotice(parties.company) : []),
      ...(acceptance ? [buildEvidenceBlock('Record of acceptance', acceptance)] : []),
    ],
  });
}
