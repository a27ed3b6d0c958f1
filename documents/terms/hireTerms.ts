import { colors } from '@soleboard/core/brand/tokens';
import type { Parties } from '@soleboard/core/records/parties';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatDate, formatInstant } from '@soleboard/core/rules/calendar';
import { formatJobReference } from '@soleboard/core/rules/text';
import { EARLY_START_WORDING } from '@soleboard/core/signing/cancellation';
import { listChargeFacts } from '@soleboard/core/terms/wording';
import type { Column, Content, TDocumentDefinitions } from 'pdfmake/interfaces';
import { buildNotice, buildPartiesBlock } from '../parts/blocks';
import { buildA4Document, CONTENT_WIDTH, pointSizes } from '../parts/page';
import { buildCancellationNotice, buildClauses, buildEvidenceBlock } from '../parts/signing';

type PrintedFields = 'termsText' | 'charges' | 'evidence' | 'cancelUntil' | 'scanKeys';
export type HireTermsDocument = Pick<RecordOf<'hireTerms'>, PrintedFields> & { parties: Parties; hasScanPdf: boolean };

const TICK_BOX_SIZE = 11;
const LINE_GAP = 16;
const SCAN_HEIGHT = 700;

function buildCancellationSummary({ cancelUntil }: HireTermsDocument): Content {
  const title = cancelUntil
    ? `You can cancel until the end of ${formatDate(cancelUntil, 'D MMMM YYYY')}`
    : 'You can cancel within 14 days of signing';
  return {
    stack: [buildNotice('info', title, 'The notice and a cancellation form follow the signature.')],
    margin: [0, -8, 0, 6],
  };
}

function buildWritingLine(label: string): Column {
  const length = (CONTENT_WIDTH - 2 * LINE_GAP) / 3;
  return [
    { canvas: [{ type: 'line', x1: 0, y1: 40, x2: length, y2: 40, lineWidth: 0.75, lineColor: colors.secondary }] },
    { text: label, style: 'muted', margin: [0, 3, 0, 0] },
  ];
}

/** The unsigned document is the copy to print and sign by hand. */
function buildBlankSignature(isPrivate: boolean): Content {
  const earlyStartBox: Content = {
    columnGap: 8,
    margin: [0, 8, 0, 0],
    columns: [
      {
        width: TICK_BOX_SIZE,
        canvas: [{ type: 'rect', x: 0, y: 1, w: TICK_BOX_SIZE, h: TICK_BOX_SIZE, lineColor: colors.ink }],
      },
      { text: [{ text: 'Tick only if you want an early start. ', bold: true }, EARLY_START_WORDING] },
    ],
  };
  return {
    unbreakable: true,
    stack: [
      { text: 'Your signature', bold: true, fontSize: pointSizes.heading, margin: [0, 16, 0, 6] },
      'I have read these terms and agree to them, and I agree to pay.',
      ...(isPrivate ? [earlyStartBox] : []),
      { columnGap: LINE_GAP, columns: ['Name', 'Signature', 'Date'].map(buildWritingLine) },
    ],
  };
}

function buildScanPages(scanKeys: readonly string[]): Content[] {
  return scanKeys.flatMap((key, index): Content[] => [
    {
      text: `Signed paper, ${index + 1} of ${scanKeys.length}`,
      style: 'label',
      pageBreak: 'before',
      margin: [0, 0, 0, 6],
    },
    { image: key, fit: [CONTENT_WIDTH, SCAN_HEIGHT], alignment: 'center' },
  ]);
}

export function buildHireTermsDocument(document: HireTermsDocument): TDocumentDefinitions {
  const { parties, termsText, charges, evidence, scanKeys, hasScanPdf } = document;
  const isPrivate = Boolean(parties.client?.isPrivate);
  const details = listChargeFacts(charges, isPrivate);
  if (evidence) details.unshift(['Signed', formatInstant(evidence.signedAt, 'D MMM YYYY')]);

  const content: Content[] = [buildPartiesBlock(parties, details)];
  if (isPrivate) content.push(buildCancellationSummary(document));
  content.push(...buildClauses(termsText));
  content.push(evidence ? buildEvidenceBlock('Agreed by the client', evidence) : buildBlankSignature(isPrivate));
  if (hasScanPdf) {
    content.push({
      text: 'A scan of the signed paper is kept as a separate PDF.',
      style: 'muted',
      margin: [0, 6, 0, 0],
    });
  }
  // The form has a page of its own, so that the client can return it and keep the terms.
  if (isPrivate) content.push({ stack: buildCancellationNotice(parties.company), pageBreak: 'before' });
  content.push(...buildScanPages(scanKeys));

  const reference = formatJobReference(parties.job?.number ?? null);
  return buildA4Document({ company: parties.company, title: 'Hire terms', reference, content });
}
