import { tones } from '@soleboard/core/brand/tokens';
import type { Parties } from '@soleboard/core/records/parties';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { describeFindings, inspectionResults } from '@soleboard/core/site/reportFacts';
import { inspectionTitles } from '@soleboard/core/site/reports';
import { formatJobReference } from '@soleboard/core/rules/text';
import { pick } from 'lodash-es';
import type { Content, TDocumentDefinitions } from 'pdfmake/interfaces';
import { buildPartiesBlock } from '../parts/blocks';
import { buildA4Document, pointSizes } from '../parts/page';
import { buildTable, type TableColumn } from '../parts/tables';
import { RETENTION_NOTE } from './inspection';

const ENTRY_FIELDS = [
  'date',
  'reason',
  'result',
  'safeExplanation',
  'scaffold',
  'inspectorName',
  'inspectorPosition',
  'voidReason',
] as const;

/** Holds no media keys, so that a long register loads no pictures. */
type RegisterEntry = Pick<RecordOf<'inspections'>, (typeof ENTRY_FIELDS)[number]> & ReturnType<typeof describeFindings>;

export function toRegisterEntry(inspection: RecordOf<'inspections'>): RegisterEntry {
  return { ...pick(inspection, ENTRY_FIELDS), ...describeFindings(inspection) };
}

const columns: TableColumn[] = [
  { title: 'Date and time', width: 100 },
  { title: 'Scaffold', width: 95 },
  { title: 'Risks found', width: 125 },
  { title: 'Action taken', width: 100 },
  { title: 'Further action needed', width: 100 },
  { title: 'Inspected by', width: 70 },
  { title: 'Result', width: 79 },
];

function buildCell(text: string, detail: string, color?: string): Content {
  return [
    { text, bold: true, color },
    { text: detail, style: 'muted' },
  ];
}

function buildRow(entry: RegisterEntry): Content[] {
  const { label, tone } = inspectionResults[entry.result];
  return [
    buildCell(formatInstant(entry.date), inspectionTitles[entry.reason]),
    buildCell(entry.scaffold?.description ?? '', entry.scaffold?.tagCode ?? ''),
    entry.found,
    entry.actionTaken,
    entry.actionNeeded,
    buildCell(entry.inspectorName, entry.inspectorPosition),
    entry.voidReason
      ? buildCell(`Void (was ${entry.result})`, entry.voidReason)
      : buildCell(label, entry.safeExplanation, tones[tone].color),
  ];
}

export function buildRegisterDocument({
  entries,
  parties,
}: {
  entries: RegisterEntry[];
  parties: Parties;
}): TDocumentDefinitions {
  return buildA4Document({
    company: parties.company,
    title: 'Inspection register',
    reference: formatJobReference(parties.job?.number ?? null),
    isLandscape: true,
    content: [
      buildPartiesBlock(parties, [['Reports', String(entries.length)]], 'Carried out for'),
      { text: RETENTION_NOTE, style: 'muted', margin: [0, 0, 0, 6] },
      entries.length > 0
        ? { stack: [buildTable(columns, entries.map(buildRow))], fontSize: pointSizes.small }
        : 'No inspections have been recorded on this job.',
    ],
  });
}
