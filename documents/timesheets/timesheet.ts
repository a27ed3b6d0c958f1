import { colors } from '@soleboard/core/brand/tokens';
import type { Letterhead } from '@soleboard/core/records/parties';
import { sumHours, type TimeEntry } from '@soleboard/core/records/timesheets/timesheet';
import { formatDate, formatInstant, listWeekDates } from '@soleboard/core/rules/calendar';
import { countDaysWorked, getJobName, listDailyHours, listJobIds } from '@soleboard/core/timesheets/hours';
import type { NamedTimesheet } from '@soleboard/core/timesheets/payroll';
import type { Column, Content, TDocumentDefinitions } from 'pdfmake/interfaces';
import { buildHeading, buildNotice, buildSignatures, buildTypedText } from '../parts/blocks';
import { buildA4Document, CONTENT_WIDTH, pointSizes } from '../parts/page';
import { buildTable, type TableColumn } from '../parts/tables';

const HOURS_COLUMN_WIDTH = 32;
const FIGURE_WIDTH = 90;

function buildSummary({ workerName, days }: NamedTimesheet): Content {
  const buildFigure = (label: string, text: string): Content[] => [
    { text: label, style: 'label' },
    { text, bold: true, fontSize: pointSizes.name },
  ];
  const columns: Column[] = [
    { width: CONTENT_WIDTH - 2 * FIGURE_WIDTH, stack: buildFigure('Name', workerName) },
    { width: FIGURE_WIDTH, alignment: 'right', stack: buildFigure('Days worked', String(countDaysWorked(days))) },
    { width: FIGURE_WIDTH, alignment: 'right', stack: buildFigure('Total hours', String(sumHours(days))) },
  ];
  return { columns, margin: [0, 0, 0, 14] };
}

function buildHoursTable({ days, weekStart, jobNames }: NamedTimesheet): Content {
  const hoursColumns = [...listWeekDates(weekStart).map((date) => formatDate(date, 'ddd\nD')), 'Total'].map(
    (title): TableColumn => ({ title, width: HOURS_COLUMN_WIDTH, alignment: 'right' }),
  );
  const buildRow = (label: string, entries: TimeEntry[], bold: boolean): Content[] => [
    { text: label, bold },
    ...listDailyHours(entries, weekStart).map((hours) =>
      hours > 0 ? { text: String(hours), bold } : { text: '–', color: colors.secondary },
    ),
    { text: String(sumHours(entries)), bold: true, noWrap: true },
  ];
  const jobRows = listJobIds(days).map((jobId) =>
    buildRow(
      getJobName(jobNames, jobId),
      days.filter((entry) => entry.jobId === jobId),
      false,
    ),
  );
  return buildTable([{ title: 'Job', width: '*' }, ...hoursColumns], [...jobRows, buildRow('Total', days, true)]);
}

function buildSignOff({ signedAt, signerName, signatureKey }: NamedTimesheet): Content {
  if (!signedAt) return buildNotice('warning', 'Not signed off', 'These hours can still be changed.');
  if (!signatureKey) return buildNotice('good', `Signed off by ${signerName}`, formatInstant(signedAt));
  return buildSignatures([{ name: signerName ?? '', capacity: 'Signed off', imageKey: signatureKey, signedAt }]);
}

export function buildTimesheetDocument({
  timesheet,
  company,
}: {
  timesheet: NamedTimesheet;
  company: Letterhead;
}): TDocumentDefinitions {
  return buildA4Document({
    company,
    title: 'Timesheet',
    reference: `Week starting ${formatDate(timesheet.weekStart)}`,
    content: [
      buildSummary(timesheet),
      buildHoursTable(timesheet),
      ...(timesheet.note.trim() ? [buildHeading('Note'), buildTypedText(timesheet.note)] : []),
      buildHeading('Sign-off'),
      buildSignOff(timesheet),
    ],
  });
}
