/** A printed tag never states that a scaffold is safe: only the page behind its QR code is current. */
import { colors } from '@soleboard/core/brand/tokens';
import type { Parties } from '@soleboard/core/records/parties';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatLoadClass, formatMaximumLoad } from '@soleboard/core/site/loadClass';
import { formatJobReference, formatSiteAddress, joinParts } from '@soleboard/core/rules/text';
import { times, truncate } from 'lodash-es';
import type { Content, TableCell, TDocumentDefinitions } from 'pdfmake/interfaces';
import { breakLongWords } from '../parts/longWords';
import { buildA4Document, pointSizes } from '../parts/page';
import { buildFactTable } from '../parts/tables';

interface TagData {
  scaffold: RecordOf<'scaffolds'>;
  parties: Parties;
  url: string;
}

const INSTRUCTION = 'SCAN BEFORE YOU CLIMB';
const INSERT_ROW_COUNT = 3;
const INSERT_TEXT_LENGTH = 60;
const INSERT_WORD_LENGTH = 24;

function buildBanner(): Content {
  const cell: TableCell = {
    stack: [
      { text: INSTRUCTION, bold: true, fontSize: 28, characterSpacing: 1 },
      {
        text: 'Point a phone’s camera at the code to see if this scaffold is safe to use today.',
        fontSize: pointSizes.heading,
      },
    ],
    alignment: 'center',
    color: colors.card,
    fillColor: colors.ink,
    margin: [0, 10, 0, 12],
  };
  return { table: { widths: ['*'], body: [[cell]] }, layout: 'noBorders' };
}

function buildInsert({ scaffold, parties, url }: TagData): TableCell {
  const shorten = (text: string): string => truncate(text, { length: INSERT_TEXT_LENGTH });
  const stack: Content[] = [
    { text: INSTRUCTION, bold: true, fontSize: pointSizes.fine, color: colors.brand },
    { text: scaffold.tagCode, bold: true, fontSize: pointSizes.name },
    { text: shorten(scaffold.description), bold: true, fontSize: pointSizes.small },
    { text: `Class ${scaffold.loadClass} · ${formatMaximumLoad(scaffold.loadClass)}`, fontSize: pointSizes.small },
    { text: joinParts([shorten(parties.company.name), parties.company.phone], '\n'), style: 'muted' },
  ];
  return {
    columns: [{ width: 'auto', qr: url, eccLevel: 'M', fit: 100 }, breakLongWords(stack, INSERT_WORD_LENGTH)],
    columnGap: 12,
    margin: [8, 12, 4, 12],
  };
}

/** Small copies to cut out for tag holders. They have their own page because several QR codes in view confuse a scanner. */
function buildInserts(data: TagData): Content {
  const dashedLine = { dash: { length: 4 } };
  return {
    pageBreak: 'before',
    stack: [
      { text: 'Cut these out for the tag holder at each ladder or stair.', style: 'muted', margin: [0, 0, 0, 6] },
      {
        table: { widths: ['*', '*'], body: times(INSERT_ROW_COUNT, () => [buildInsert(data), buildInsert(data)]) },
        layout: {
          hLineColor: () => colors.fieldBorder,
          vLineColor: () => colors.fieldBorder,
          hLineStyle: () => dashedLine,
          vLineStyle: () => dashedLine,
        },
      },
    ],
  };
}

export function buildTagDocument(data: TagData): TDocumentDefinitions {
  const { scaffold, parties, url } = data;
  return buildA4Document({
    company: parties.company,
    title: 'Scaffold tag',
    reference: formatJobReference(parties.job?.number ?? null),
    content: [
      buildBanner(),
      // Level Q still scans with a quarter of the code torn or dirty.
      { qr: url, eccLevel: 'Q', fit: 280, alignment: 'center', margin: [0, 40, 0, 30] },
      { text: scaffold.tagCode, bold: true, fontSize: 34, characterSpacing: 2, lineHeight: 1, alignment: 'center' },
      { text: url, style: 'muted', alignment: 'center', margin: [0, 0, 0, 10] },
      buildFactTable(
        [
          ['Scaffold', { text: scaffold.description, bold: true }],
          ['Site', parties.job ? formatSiteAddress(parties.job) : ''],
          [
            'Maximum load',
            { text: `${formatMaximumLoad(scaffold.loadClass)} · ${formatLoadClass(scaffold.loadClass)}`, bold: true },
          ],
        ],
        90,
      ),
      buildInserts(data),
    ],
  });
}
