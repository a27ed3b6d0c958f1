import { colors } from '@soleboard/core/brand/tokens';
import type { Evidence } from '@soleboard/core/records/evidence';
import type { Letterhead } from '@soleboard/core/records/parties';
import { getCancellationForm, getCancellationNotice } from '@soleboard/core/signing/cancellation';
import { listEvidenceFacts } from '@soleboard/core/signing/evidenceFacts';
import { splitClauses } from '@soleboard/core/terms/wording';
import type { Content } from 'pdfmake/interfaces';
import { buildHeading, buildTypedText } from './blocks';
import { CONTENT_WIDTH, headlineLevels, pointSizes } from './page';
import { buildFactTable } from './tables';

const FORM_PADDING = 14;
const EVIDENCE_LABEL_WIDTH = 118;

/** Prints terms word for word, with each numbered heading in bold. */
export function buildClauses(termsText: string): Content[] {
  return splitClauses(termsText).flatMap(({ heading, text }): Content[] => [
    ...(heading ? [{ text: heading, bold: true, headlineLevel: headlineLevels.line }] : []),
    { stack: [buildTypedText(text)], margin: [0, 0, 0, 7] },
  ]);
}

/** The signature and its evidence, kept on one page. It ends a signed document. */
export function buildEvidenceBlock(heading: string, evidence: Evidence): Content {
  const [nameFact, ...otherFacts] = listEvidenceFacts(evidence).map(([label, text]): [string, Content] => [
    label,
    { text, bold: label === 'Name', fontSize: text === evidence.contentHash ? pointSizes.small : pointSizes.body },
  ]);
  const signatureFacts: [string, Content][] = evidence.signatureKey
    ? [['Signature', { image: evidence.signatureKey, fit: [180, 64] }]]
    : [];
  return {
    unbreakable: true,
    stack: [
      { text: heading, bold: true, fontSize: pointSizes.heading, margin: [0, 16, 0, 6] },
      buildFactTable([nameFact, ...signatureFacts, ...otherFacts], EVIDENCE_LABEL_WIDTH),
    ],
  };
}

function buildCancellationForm(company: Letterhead): Content {
  const form = getCancellationForm(company);
  const lineLength = CONTENT_WIDTH - 2 * FORM_PADDING - 10;
  const stack: Content[] = [
    { text: form.heading, bold: true, fontSize: pointSizes.heading },
    { text: form.instruction, style: 'muted', margin: [0, 0, 0, 8] },
    { text: form.addressee, margin: [0, 0, 0, 6] },
    ...form.prompts.flatMap((prompt): Content[] => [
      prompt,
      {
        canvas: [
          { type: 'line', x1: 0, y1: 12, x2: lineLength, y2: 12, lineWidth: 0.5, lineColor: colors.fieldBorder },
        ],
        margin: [0, 0, 0, 6],
      },
    ]),
    { text: form.footnote, style: 'muted' },
  ];
  const dashedLine = { dash: { length: 4 } };
  return {
    unbreakable: true,
    margin: [0, 12, 0, 0],
    table: { widths: ['100%'], body: [[{ stack, margin: FORM_PADDING }]] },
    layout: {
      hLineColor: () => colors.fieldBorder,
      vLineColor: () => colors.fieldBorder,
      hLineStyle: () => dashedLine,
      vLineStyle: () => dashedLine,
    },
  };
}

/** The statutory notice and form for a private client. */
export function buildCancellationNotice(company: Letterhead): Content[] {
  const notice = getCancellationNotice(company).flatMap(({ heading, paragraphs }) => [
    buildHeading(heading),
    ...paragraphs.map((text): Content => ({ text, margin: [0, 0, 0, 5] })),
  ]);
  return [...notice, buildCancellationForm(company)];
}
