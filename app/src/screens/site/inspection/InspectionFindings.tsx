import { AppText, Card, Fill, Inline, StatusTag } from '@/components/common';
import { PhotoStrip } from '@/components/fields';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { listDefects, listFindingFacts } from '@soleboard/core/site/reportFacts';
import { inspectionTitles } from '@soleboard/core/site/reports';
import { joinParts } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { FactList } from '../common/ReportParts';
import { getInspectionStatus } from './InspectionRow';

/** A report's result, findings and photos. */
export function InspectionFindings({ inspection }: { inspection: RecordOf<'inspections'> }): ReactElement {
  const isClean = listDefects(inspection).length === 0 && !inspection.actionTaken && !inspection.actionNeeded;
  return (
    <Card>
      <Inline>
        <Fill>
          <AppText variant="strong">{formatInstant(inspection.date)}</AppText>
          <AppText variant="small">
            {joinParts([inspectionTitles[inspection.reason], inspection.inspectorName])}
          </AppText>
        </Fill>
        <StatusTag {...getInspectionStatus(inspection)} />
      </Inline>
      {isClean ? <AppText>No defects were recorded.</AppText> : <FactList facts={listFindingFacts(inspection)} />}
      {inspection.photoKeys.length > 0 && <PhotoStrip label="Photos" value={inspection.photoKeys} />}
    </Card>
  );
}
