import { colors, tones, type Tone } from '@soleboard/core/brand/tokens';
import type { Parties } from '@soleboard/core/records/parties';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { joinParts } from '@soleboard/core/rules/text';
import { chunk, compact } from 'lodash-es';
import type { Column, Content } from 'pdfmake/interfaces';
import { breakLongWords } from './longWords';
import { CONTENT_WIDTH, headlineLevels, pointSizes } from './page';

const COLUMN_GAP = 12;
const PARTY_GAP = 20;
const DETAILS_WIDTH = 180;
const DETAILS_WORD_LENGTH = 20;

export function buildHeading(text: string): Content {
  return {
    text,
    bold: true,
    fontSize: pointSizes.heading,
    headlineLevel: headlineLevels.section,
    margin: [0, 16, 0, 6],
  };
}

/** Keeps `heading` on the same page as the first row. Returns nothing without rows. */
export function buildSection(heading: string, [firstRow, ...otherRows]: readonly Content[]): Content[] {
  return firstRow ? [{ unbreakable: true, stack: [buildHeading(heading), firstRow] }, ...otherRows] : [];
}

/** Prints `text` exactly as typed, with its line breaks and indentation. */
export function buildTypedText(text: string): Content {
  return { stack: text.split(/\r\n?|\n/).map((line) => ({ text: line || ' ', preserveLeadingSpaces: true })) };
}

/** A tinted box for a result or a warning. */
export function buildNotice(tone: Tone, title: string, detail?: string): Content {
  const stack: Content[] = [
    { text: title, bold: true, fontSize: pointSizes.heading, color: tones[tone].color },
    ...(detail ? [detail] : []),
  ];
  return {
    table: {
      widths: ['*'],
      body: [[{ stack: [breakLongWords(stack)], fillColor: tones[tone].tint, margin: [10, 7, 10, 6] }]],
    },
    layout: 'noBorders',
    margin: [0, 8, 0, 8],
  };
}

/** The client, the site, and a column of labelled `details` such as dates. */
export function buildPartiesBlock(
  { client, job }: Parties,
  details: [label: string, value: string][],
  clientLabel: string = 'Client',
): Content {
  const addresses = compact([
    client && [clientLabel, client.name, joinParts([client.address, client.postcode], '\n')],
    job && ['Site', job.siteAddress, joinParts([job.town, job.postcode], ' ')],
  ]);
  // A flexible column grows to its longest word, off the page if need be. A fixed one inside it wraps that word.
  const width = (CONTENT_WIDTH - DETAILS_WIDTH) / addresses.length - PARTY_GAP;
  const columns = addresses.map(([label, name, address]): Column => ({
    columns: [{ width, stack: [{ text: label, style: 'label' }, { text: name, bold: true }, address] }],
  }));
  columns.push({
    width: DETAILS_WIDTH,
    stack: details.map(([label, value]) => ({
      columnGap: 8,
      columns: [
        { text: label, color: colors.secondary, width: 'auto' },
        { text: breakLongWords(value, DETAILS_WORD_LENGTH), bold: true, alignment: 'right' },
      ],
    })),
  });
  return { columns, columnGap: PARTY_GAP, margin: [0, 0, 0, 14] };
}

/** Returns one unbreakable row for each `columnCount` cells. */
export function buildGrid(cells: readonly Content[], columnCount: number, rowGap: number = 10): Content[] {
  const width = (CONTENT_WIDTH - COLUMN_GAP * (columnCount - 1)) / columnCount;
  return chunk(cells, columnCount).map((row) => ({
    unbreakable: true,
    columnGap: COLUMN_GAP,
    margin: [0, 0, 0, rowGap],
    columns: row.map((cell) => ({ width, stack: [cell] })),
  }));
}

export function buildPhotoGrid(photos: readonly { key: string; caption?: string }[]): Content[] {
  const width = (CONTENT_WIDTH - COLUMN_GAP) / 2;
  const cells = photos.map(({ key, caption = '' }): Content => [
    { image: key, fit: [width, width * 0.75] },
    { text: caption, style: 'muted', margin: [0, 3, 0, 0] },
  ]);
  return buildGrid(cells, 2);
}

export interface PrintedSignature {
  name: string;
  /** For example `Inspector` or `For the client`. */
  capacity: string;
  /** Null leaves a blank space to sign on paper. */
  imageKey: string | null;
  signedAt: string | null;
}

export function buildSignatures(signatures: readonly PrintedSignature[]): Content[] {
  const cells = signatures.map(({ name, capacity, imageKey, signedAt }): Content => [
    {
      table: { widths: ['*'], heights: 42, body: [[imageKey ? { image: imageKey, fit: [150, 42] } : '']] },
      layout: {
        hLineWidth: (index) => (index === 1 ? 0.75 : 0),
        vLineWidth: () => 0,
        hLineColor: () => colors.fieldBorder,
        paddingLeft: () => 0,
      },
    },
    { text: name, bold: true, margin: [0, 4, 0, 0] },
    { text: joinParts([capacity, signedAt && formatInstant(signedAt)]), style: 'muted' },
  ]);
  return buildGrid(cells, 3);
}
