import { colors } from '@soleboard/core/brand/tokens';
import { formatDate } from '@soleboard/core/rules/calendar';
import { joinParts } from '@soleboard/core/rules/text';
import { formatFailureCount, formatTonnes } from '@soleboard/core/scaffold/format';
import { SCAFFOLD_TYPE_LABELS, SYSTEM_LABELS } from '@soleboard/core/scaffold/options';
import { uniq } from 'lodash-es';
import type { Content, TableCell, TDocumentDefinitions } from 'pdfmake/interfaces';
import { buildNotice, buildPartiesBlock } from '../parts/blocks';
import { buildA4Document, CONTENT_WIDTH, pointSizes } from '../parts/page';
import { buildDrawing, type DrawingDocumentData } from './data';
import { buildLoadTable, describeLoadList } from './loadTable';

const SIGN_OFF_LABELS = ['Loaded by', 'Checked by', 'Vehicle'];
/** A longer list is set smaller, so that a whole house still fits one page. */
const MAX_LARGE_TYPE_LINE_COUNT = 22;

function buildSignOffRow(): Content {
  const cells = SIGN_OFF_LABELS.flatMap((label): TableCell[] => [
    { text: label, style: 'label' },
    { text: '', border: [false, false, false, true] },
  ]);
  return {
    table: { widths: SIGN_OFF_LABELS.flatMap(() => ['auto', '*']), body: [cells] },
    layout: {
      defaultBorder: false,
      hLineWidth: () => 0.6,
      hLineColor: () => colors.fieldBorder,
      paddingLeft: (index) => (index === 0 ? 0 : 10),
      paddingBottom: () => 0,
    },
    margin: [0, 0, 0, 12],
  };
}

function buildFailureNotice(failCount: number): Content {
  if (failCount === 0) return [];
  return buildNotice('danger', formatFailureCount(failCount), 'Put the drawing right before loading from this list.');
}

/** The A4 list that the yard ticks off while loading. */
export function buildLoadListDocument(data: DrawingDocumentData): TDocumentDefinitions {
  const drawing = buildDrawing(data);
  const description = joinParts(uniq([data.name, SCAFFOLD_TYPE_LABELS[data.type], SYSTEM_LABELS[data.system]]));
  const isShort = drawing.loadList.lines.length <= MAX_LARGE_TYPE_LINE_COUNT;
  return buildA4Document({
    company: data.parties.company,
    title: 'Load list',
    reference: drawing.fullReference,
    content: [
      buildPartiesBlock({ ...data.parties, client: null }, [
        ['Weight to load', formatTonnes(drawing.loadList.totalWeightKg)],
        ['Drawing', drawing.isDraft ? 'Draft' : 'Final'],
        ['Date', formatDate(data.date)],
      ]),
      buildSignOffRow(),
      buildFailureNotice(drawing.model.summary.failCount),
      { text: description, bold: true, fontSize: pointSizes.heading },
      { text: describeLoadList(drawing), style: 'muted', margin: [0, 0, 0, 6] },
      buildLoadTable(drawing, CONTENT_WIDTH, isShort ? pointSizes.body : pointSizes.small),
    ],
  });
}
