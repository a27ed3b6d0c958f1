import { colors } from '@soleboard/core/brand/tokens';
import { describeHireForClient, getVatNote } from '@soleboard/core/quotes/wording';
import type { QuoteContent } from '@soleboard/core/records/quotes/quote';
import { formatPence } from '@soleboard/core/rules/money';
import { joinParts } from '@soleboard/core/rules/text';
import { calculateTotals } from '@soleboard/core/rules/totals';
import type { Content } from 'pdfmake/interfaces';

const PANEL_PADDING = 14;
const PRICE_POINT_SIZE = 26;

export function buildPricePanel(content: QuoteContent): Content {
  const { offer } = content;
  const price: Content[] = [
    { text: joinParts(['Your price', getVatNote(offer)], ', '), style: 'label' },
    { text: formatPence(calculateTotals(offer).totalPence), bold: true, fontSize: PRICE_POINT_SIZE },
    { text: describeHireForClient(content), color: colors.secondary },
  ];
  return {
    table: { widths: ['*'], body: [[{ stack: price, fillColor: colors.scene, margin: PANEL_PADDING }]] },
    layout: 'noBorders',
    margin: [0, 0, 0, 14],
  };
}
