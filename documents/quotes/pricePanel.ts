import { colors } from '@soleboard/core/brand/tokens';
import { describeScaffold } from '@soleboard/core/quotes/priceDrawing';
import { describeHireForClient, getVatNote } from '@soleboard/core/quotes/wording';
import type { QuoteContent } from '@soleboard/core/records/quotes/quote';
import { formatPence } from '@soleboard/core/rules/money';
import { joinParts } from '@soleboard/core/rules/text';
import { calculateTotals } from '@soleboard/core/rules/totals';
import { chunk } from 'lodash-es';
import type { Content, CustomTableLayout, TableCell } from 'pdfmake/interfaces';
import { buildPictureBlock } from '../drawings/picture';
import { CONTENT_WIDTH, pointSizes } from '../parts/page';

const PADDING = 14;
const PICTURE_WIDTH = 310;
const PICTURE_HEIGHT = 220;
const PRICE_BLOCK_HEIGHT = 80;
const PRICE_POINT_SIZE = 26;
/** Longer totals are set smaller, to stay on one line beside the picture. */
const MAX_LARGE_PRICE_LENGTH = 11;

const panelLayout: CustomTableLayout = {
  hLineWidth: () => 0,
  vLineWidth: () => 0,
  fillColor: () => colors.scene,
};

/** The total and the hire terms, beside the first drawing if there is one. */
export function buildPricePanel(content: QuoteContent): Content {
  const { offer } = content;
  const [drawing] = offer.drawings;
  const total = formatPence(calculateTotals(offer).totalPence);
  const price: Content[] = [
    { text: joinParts(['Your price', getVatNote(offer)], ', '), style: 'label' },
    { text: total, bold: true, fontSize: total.length > MAX_LARGE_PRICE_LENGTH ? pointSizes.name : PRICE_POINT_SIZE },
    { text: describeHireForClient(content), color: colors.secondary },
  ];
  const cell: TableCell = drawing
    ? {
        columns: [
          { stack: price, margin: [PADDING, (PICTURE_HEIGHT - PRICE_BLOCK_HEIGHT) / 2, 0, 0] },
          { width: PICTURE_WIDTH, stack: [buildPictureBlock(drawing, PICTURE_WIDTH, PICTURE_HEIGHT)] },
        ],
      }
    : { stack: price, margin: PADDING };
  return { table: { widths: ['*'], body: [[cell]] }, layout: panelLayout, margin: [0, 0, 0, PADDING] };
}

/** Rows of pictures of the drawings after the first. */
export function buildFurtherDrawings({ offer }: QuoteContent): Content[] {
  const width = (CONTENT_WIDTH - PADDING) / 2;
  return chunk(offer.drawings.slice(1), 2).map((row) => ({
    unbreakable: true,
    columnGap: PADDING,
    columns: row.map((drawing) => ({
      width,
      stack: [
        buildPictureBlock(drawing, width, width * 0.75),
        { text: describeScaffold(drawing), style: 'muted', margin: [0, 3, 0, 10] },
      ],
    })),
  }));
}
