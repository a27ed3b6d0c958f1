import { colors } from '@soleboard/core/brand/tokens';
import type { Letterhead } from '@soleboard/core/records/parties';
import { formatDate, type CalendarDate } from '@soleboard/core/rules/calendar';
import { EXPIRY_WARNING_DAYS, expiryStates, getExpiryState } from '@soleboard/core/rules/expiry';
import { joinParts } from '@soleboard/core/rules/text';
import { equipmentStatuses, type RegisterRow } from '@soleboard/core/safety/equipmentState';
import {
  equipmentTypes,
  formatSafeWorkingLoad,
  registerTitles,
  type RegisterKind,
} from '@soleboard/core/safety/equipmentTypes';
import type { TrainingCard, TrainingMatrix } from '@soleboard/core/safety/training';
import { chunk, range } from 'lodash-es';
import type { Content, Size, TableCell, TDocumentDefinitions } from 'pdfmake/interfaces';
import { breakLongWords } from '../parts/longWords';
import { buildA4Document, pointSizes } from '../parts/page';
import { ruledLayout } from '../parts/tables';
import { buildHeaderRow, buildToneCell } from './blocks';

const MAX_COURSES_PER_TABLE = 8;
const NAME_COLUMN_PERCENT = 14;

function formatOptionalDate(date: CalendarDate | null): string {
  return date ? formatDate(date) : '';
}

function buildRegisterTable(titles: readonly string[], widths: Size[], rows: TableCell[][]): Content {
  return {
    fontSize: pointSizes.small,
    margin: [0, 0, 0, 12],
    table: {
      headerRows: 1,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      widths,
      body: [buildHeaderRow(titles), ...rows],
    },
    layout: {
      ...ruledLayout,
      paddingTop: () => 3,
      paddingBottom: () => 2,
      vLineWidth: () => 1,
      vLineColor: () => colors.card,
    },
  };
}

interface RegisterData {
  company: Letterhead;
  register: RegisterKind;
  rows: RegisterRow[];
  today: CalendarDate;
}

export function buildEquipmentRegister({ company, register, rows, today }: RegisterData): TDocumentDefinitions {
  const isLifting = register === 'loler';
  const table = buildRegisterTable(
    [
      'Serial number',
      'Item',
      isLifting ? 'Safe working load' : 'Made',
      'Held by or kept at',
      'Interval',
      'Last checked',
      'Next due',
      'Status',
    ],
    [80, '*', 76, 110, 50, 62, 62, 70],
    rows.map(({ item, holderName, status, lastCheckDate, nextDueDate }) => [
      { text: item.serialNumber, bold: true },
      [equipmentTypes[item.type].label, { text: breakLongWords(item.model), style: 'muted' }],
      isLifting ? formatSafeWorkingLoad(item) : formatOptionalDate(item.manufacturedOn),
      joinParts([holderName, item.location], '\n'),
      `${equipmentTypes[item.type].intervalMonths} months`,
      formatOptionalDate(lastCheckDate),
      formatOptionalDate(nextDueDate),
      buildToneCell(
        equipmentStatuses[status].tone,
        equipmentStatuses[status].label,
        formatOptionalDate(item.retiredOn),
      ),
    ]),
  );
  const note: Content = {
    text: 'Do not use an item that is quarantined, overdue or not checked. Check every item before each use.',
    style: 'muted',
  };
  return buildA4Document({
    company,
    title: registerTitles[register],
    reference: `As at ${formatDate(today)}`,
    isLandscape: true,
    content: [table, note],
  });
}

function buildCardCell(card: TrainingCard | null, today: CalendarDate): TableCell {
  if (!card) return '';
  const { tone, label } = expiryStates[getExpiryState(card.expires, today)];
  return buildToneCell(
    tone,
    label,
    joinParts([formatOptionalDate(card.expires) || 'No expiry', card.cardNumber], '\n'),
  );
}

export function buildTrainingMatrixDocument({
  company,
  matrix,
  today,
}: {
  company: Letterhead;
  matrix: TrainingMatrix;
  today: CalendarDate;
}): TDocumentDefinitions {
  const courseCount = matrix.courses.length;
  const tableCount = Math.ceil(courseCount / MAX_COURSES_PER_TABLE);
  const tables = chunk(range(courseCount), Math.ceil(courseCount / tableCount)).map((indexes) =>
    buildRegisterTable(
      ['Name', ...indexes.map((index) => matrix.courses[index])],
      [`${NAME_COLUMN_PERCENT}%`, ...indexes.map(() => `${(100 - NAME_COLUMN_PERCENT) / indexes.length}%`)],
      matrix.rows.map(({ name, cards }) => [
        { text: name, bold: true },
        ...indexes.map((index) => buildCardCell(cards[index], today)),
      ]),
    ),
  );
  const note: Content = {
    text: `Each cell gives the expiry date and card number. “Expires soon” means within ${EXPIRY_WARNING_DAYS} days.`,
    style: 'muted',
    margin: [0, 0, 0, 6],
  };
  return buildA4Document({
    company,
    title: 'Training matrix',
    reference: `As at ${formatDate(today)}`,
    isLandscape: true,
    content: [note, ...tables],
  });
}
