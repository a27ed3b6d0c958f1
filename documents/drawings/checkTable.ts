import { colors, tones, type Tone } from '@soleboard/core/brand/tokens';
import { formatCount } from '@soleboard/core/rules/text';
import { formatFailureCount } from '@soleboard/core/scaffold/format';
import { OUTCOME_LABELS, type CheckOutcome, type CheckResult, type CheckSummary } from '@soleboard/core/scaffold/model';
import { uniq } from 'lodash-es';
import type { Content, TableCell } from 'pdfmake/interfaces';
import { buildCellText } from './cellText';
import { buildCompactTable, type CompactColumn } from './compactTable';

const LIST_INDENT_EMS = 3;
const OUTCOME_TONES: Record<CheckOutcome, Tone> = {
  pass: 'good',
  fail: 'danger',
  confirm: 'warning',
  asEntered: 'info',
  toDesign: 'info',
};

/** One line with the count of each outcome in its colour. */
export function buildCheckSummary({ failCount, passCount, confirmCount, enteredCount }: CheckSummary): Content {
  const counts: [CheckOutcome, number, string][] = [
    ['fail', failCount, formatFailureCount(failCount)],
    ['pass', passCount, formatCount(passCount, 'passes', 'pass')],
    ['confirm', confirmCount, `${confirmCount} to confirm`],
    ['asEntered', enteredCount, `${enteredCount} as entered`],
  ];
  const text = counts
    .filter(([, count]) => count > 0)
    .flatMap(([outcome, , label]) => [
      ' · ',
      { text: label, noWrap: true, color: tones[OUTCOME_TONES[outcome]].color },
    ]);
  return { text: text.slice(1), bold: true };
}

function buildCheckRow({ outcome, title, message, drawn, limit }: CheckResult, sourceNumber: number): TableCell[] {
  const tone = tones[OUTCOME_TONES[outcome]];
  const heading = { text: title, bold: true };
  return [
    { text: OUTCOME_LABELS[outcome], bold: true, color: tone.color, fillColor: tone.tint },
    // The message of a pass only repeats the drawn value and the limit.
    outcome === 'pass' ? heading : [heading, message],
    drawn,
    limit,
    { text: String(sourceNumber), color: colors.secondary, alignment: 'right' },
  ];
}

/** Every check, followed by the numbered sources of their limits. */
export function buildCheckTable(checks: readonly CheckResult[], width: number, fontSize: number): Content {
  const sources = uniq(checks.map((check) => check.source));
  const columns: CompactColumn[] = [
    { title: 'Result', width: 5.6 * fontSize },
    { title: 'Check', width: '*' },
    { title: 'Drawn', width: 11 * fontSize },
    { title: 'Limit', width: 14 * fontSize },
    { title: 'Source', width: 3.6 * fontSize, alignment: 'right' },
  ];
  const rows = checks.map((check) => buildCheckRow(check, sources.indexOf(check.source) + 1));
  const sourceList: Content = {
    stack: [
      { text: 'Sources', bold: true },
      { ol: sources.map((source) => buildCellText(source, width - LIST_INDENT_EMS * fontSize, fontSize)) },
    ],
    color: colors.secondary,
    lineHeight: 1.2,
    unbreakable: true,
    margin: [4, 10, 0, 0],
  };
  return { stack: [buildCompactTable(columns, rows, width, fontSize), sourceList], fontSize };
}
