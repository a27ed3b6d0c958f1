import { colors } from '@soleboard/core/brand/tokens';
import type { Letterhead } from '@soleboard/core/records/parties';
import { getInitials, joinParts } from '@soleboard/core/rules/text';
import type { Column, Content, TDocumentDefinitions } from 'pdfmake/interfaces';
import { FONT_FAMILY } from '../fonts';
import { breakLongWords } from './longWords';

const PAGE_MARGIN = 44;
/** A4 width in points, less both margins. */
export const CONTENT_WIDTH = 595.28 - 2 * PAGE_MARGIN;
export const pointSizes = { fine: 7.5, small: 8.5, body: 9.5, heading: 11.5, name: 14, title: 20 } as const;
/** Values of `headlineLevel`, by the height of what must follow the heading on its page. */
export const headlineLevels = { line: 1, section: 2, figure: 3 } as const;
/** A heading that starts below this fraction of the page moves to the next one. */
const MAX_HEADING_RATIOS: Record<number, number> = {
  [headlineLevels.line]: 0.955,
  [headlineLevels.section]: 0.9,
  [headlineLevels.figure]: 0.78,
};

/** Longer than an ordinary e-mail address, which should wrap whole. */
const CONTACT_WORD_LENGTH = 45;
const NAME_WORD_LENGTH = 20;
const NO_BREAK_SPACE = '\u00a0';
const FOOTER_PADDING = 40;
const FOOTER_LINE_HEIGHT = 11;
/** Estimated characters per line. The margin grows with the footer, because pdfmake drops lines that do not fit it. */
const FOOTER_LINE_LENGTH = 100;

/** The company's logo, or its initials on an ink square. */
export function buildLogo(company: Letterhead, size: number): Column {
  if (company.logoKey) return { width: 'auto', stack: [{ image: company.logoKey, fit: [size * 2.4, size] }] };
  const fontSize = size * 0.36;
  return {
    width: size,
    stack: [
      { canvas: [{ type: 'rect', x: 0, y: 0, w: size, h: size, r: size * 0.22, color: colors.ink }] },
      {
        text: getInitials(company.name),
        color: colors.card,
        bold: true,
        fontSize,
        lineHeight: 1,
        alignment: 'center',
        margin: [0, -size / 2 - fontSize * 0.6, 0, size / 2 - fontSize * 0.6],
      },
    ],
  };
}

/** The particulars that UK law requires on business documents. */
export function formatLegalFooter(company: Letterhead): string {
  return joinParts([
    company.legalName && company.legalName !== company.name
      ? `${company.legalName}, trading as ${company.name}`
      : company.name,
    company.companyNumber && `Registered in ${company.registeredIn}, no. ${company.companyNumber}`,
    company.registeredOffice && `Registered office: ${company.registeredOffice}`,
    company.vatRegistered && company.vatNumber && `VAT no. ${company.vatNumber}`.replaceAll(' ', NO_BREAK_SPACE),
  ]);
}

export interface A4Document {
  company: Letterhead;
  title: string;
  /** Printed under the title and in the footer, for example `Q-1042`. */
  reference: string;
  content: Content[];
  isLandscape?: boolean;
}

function buildLetterhead({ company, title, reference }: A4Document): Content {
  const contactLines = [
    joinParts([company.address, company.postcode], ', '),
    joinParts([company.phone, company.email]),
  ];
  const columns: Column[] = [
    buildLogo(company, 42),
    {
      width: '*',
      stack: [
        { text: breakLongWords(company.name, NAME_WORD_LENGTH), bold: true, fontSize: pointSizes.name, lineHeight: 1 },
        { text: breakLongWords(joinParts(contactLines, '\n'), CONTACT_WORD_LENGTH), style: 'muted' },
      ],
    },
    {
      width: 'auto',
      alignment: 'right',
      stack: [
        { text: title, bold: true, fontSize: title.length > 14 ? pointSizes.name : pointSizes.title, lineHeight: 1 },
        { text: reference, color: colors.secondary },
      ],
    },
  ];
  return {
    table: { widths: ['*'], body: [[{ columns, columnGap: 12 }]] },
    layout: {
      hLineWidth: (index) => (index === 1 ? 2 : 0),
      vLineWidth: () => 0,
      hLineColor: () => colors.brand,
      paddingLeft: () => 0,
      paddingRight: () => 0,
      paddingTop: () => 0,
      paddingBottom: () => 12,
    },
    margin: [0, 0, 0, 16],
  };
}

/** Wraps `content` in the letterhead, legal footer and page numbers. Defines the `muted` and `label` styles. */
export function buildA4Document(document: A4Document): TDocumentDefinitions {
  const { company, title, reference, content, isLandscape } = document;
  const legalFooter = formatLegalFooter(company);
  const footerLineCount = Math.max(2, Math.ceil(legalFooter.length / FOOTER_LINE_LENGTH));
  return {
    pageSize: 'A4',
    pageOrientation: isLandscape ? 'landscape' : 'portrait',
    pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, FOOTER_PADDING + footerLineCount * FOOTER_LINE_HEIGHT],
    info: { title: joinParts([title, reference], ' '), author: company.name, creator: company.name },
    language: 'en-GB',
    defaultStyle: { font: FONT_FAMILY, fontSize: pointSizes.body, color: colors.ink, lineHeight: 1.15 },
    styles: {
      muted: { color: colors.secondary, fontSize: pointSizes.small },
      label: { color: colors.secondary, fontSize: pointSizes.small, bold: true },
    },
    content: [buildLetterhead(document), ...content],
    footer: (pageNumber, pageCount) => ({
      margin: [PAGE_MARGIN, 16, PAGE_MARGIN, 0],
      color: colors.secondary,
      fontSize: pointSizes.fine,
      columnGap: 16,
      columns: [
        { text: breakLongWords(legalFooter) },
        { width: 'auto', noWrap: true, text: joinParts([reference, `Page ${pageNumber} of ${pageCount}`]) },
      ],
    }),
    pageBreakBefore: ({ headlineLevel, startPosition }) =>
      headlineLevel !== undefined && startPosition.verticalRatio > MAX_HEADING_RATIOS[headlineLevel],
  };
}
