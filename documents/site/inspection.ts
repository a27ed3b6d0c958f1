import type { Parties } from '@soleboard/core/records/parties';
import type { RecordOf } from '@soleboard/core/records/registry';
import { addDays, formatDate, formatInstant, getLondonDate } from '@soleboard/core/rules/calendar';
import { formatLoadClass, formatMaximumLoad } from '@soleboard/core/site/loadClass';
import { inspectionResults, listFindingFacts, listInspectionPhotos, type Fact } from '@soleboard/core/site/reportFacts';
import { inspectionTitles } from '@soleboard/core/site/reports';
import { INSPECTION_INTERVAL_DAYS } from '@soleboard/core/site/tagState';
import type { Content, TDocumentDefinitions } from 'pdfmake/interfaces';
import { buildNotice, buildPartiesBlock, buildSignatures } from '../parts/blocks';
import { buildA4Document } from '../parts/page';
import { buildFactTable } from '../parts/tables';
import { buildChecklistSection, buildPhotoSection } from './sections';

type Inspection = RecordOf<'inspections'>;

export const RETENTION_NOTE =
  'Made under regulation 12 and Schedule 7 of the Work at Height Regulations 2005. Keep it on site until the work is finished, then at an office for three months.';

function buildResultNotice({ result, date }: Inspection): Content {
  const nextDate = formatDate(addDays(getLondonDate(date), INSPECTION_INTERVAL_DAYS));
  const detail =
    result === 'safe'
      ? `Inspect again by ${nextDate}, or sooner after an alteration or bad weather.`
      : 'Keep everyone off this scaffold until it has been put right and has passed another inspection.';
  return buildNotice(inspectionResults[result].tone, inspectionResults[result].label, detail);
}

function listScaffoldFacts({ scaffold }: Inspection): Fact[] {
  if (!scaffold) return [];
  return [
    ['Scaffold inspected', scaffold.description],
    ['Loading class', `${formatLoadClass(scaffold.loadClass)}, ${formatMaximumLoad(scaffold.loadClass)}`],
  ];
}

export function buildInspectionDocument({
  inspection,
  parties,
}: {
  inspection: Inspection;
  parties: Parties;
}): TDocumentDefinitions {
  const details: Fact[] = [
    ['Date', formatInstant(inspection.date, 'D MMM YYYY')],
    ['Time', formatInstant(inspection.date, 'HH:mm')],
  ];
  const signature = {
    name: inspection.inspectorName,
    capacity: inspection.inspectorPosition,
    imageKey: inspection.signature,
    signedAt: inspection.signedAt,
  };
  return buildA4Document({
    company: parties.company,
    title: 'Inspection report',
    reference: `Tag ${inspection.scaffold?.tagCode}`,
    content: [
      buildPartiesBlock(parties, details, 'Carried out for'),
      buildResultNotice(inspection),
      buildFactTable([
        ...listScaffoldFacts(inspection),
        ['Reason', inspectionTitles[inspection.reason]],
        ...listFindingFacts(inspection),
      ]),
      ...buildChecklistSection(inspection.items),
      {
        unbreakable: true,
        margin: [0, 12, 0, 0],
        stack: [...buildSignatures([signature]), { text: RETENTION_NOTE, style: 'muted' }],
      },
      ...buildPhotoSection(listInspectionPhotos(inspection)),
    ],
  });
}
