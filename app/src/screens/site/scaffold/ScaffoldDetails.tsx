import { Card, ListRow, RowCard, Section } from '@/components/common';
import { CheckboxField } from '@/components/fields';
import { SiteContactButtons } from '@/components/jobs/SiteContactButtons';
import { useIsOffice } from '@/hooks/useAccount';
import { useRecord } from '@/hooks/useRecords';
import type { ScaffoldRow } from '@/hooks/useScaffoldRows';
import { useAppNavigation } from '@/navigation/hooks';
import { saveRecord } from '@/services/recordService';
import { getDrawingTitle } from '@soleboard/core/records/drawings/labels';
import { formatDate, formatInstant } from '@soleboard/core/rules/calendar';
import { formatLoadClass, formatMaximumLoad } from '@soleboard/core/site/loadClass';
import { formatJobReference, joinParts } from '@soleboard/core/rules/text';
import { useState, type ReactElement } from 'react';
import { InspectorPicker } from '../common/pickers';

export function ScaffoldDetails({ row: { scaffold, job, tag, inspector } }: { row: ScaffoldRow }): ReactElement {
  const navigation = useAppNavigation();
  const isOffice = useIsOffice();
  const drawing = useRecord('drawings', scaffold.drawingId);
  const [isChoosingInspector, setIsChoosingInspector] = useState(false);
  const { priorInspectionDate, struckAt } = scaffold;

  return (
    <Section title="Details">
      <RowCard>
        <ListRow
          icon="map-marker-outline"
          title={job.siteAddress}
          subtitle={joinParts([joinParts([job.town, job.postcode], ' '), formatJobReference(job.number)])}
          onPress={() => navigation.navigate('Job', { jobId: job.id, tab: 'scaffolds' }, { pop: true })}
        />
        <ListRow
          icon="qrcode"
          title={`Tag ${scaffold.tagCode}`}
          subtitle="Print or share the tag"
          onPress={() => navigation.navigate('Document', { collection: 'scaffolds', id: scaffold.id })}
        />
        <ListRow
          icon="weight"
          title={formatLoadClass(scaffold.loadClass)}
          subtitle={joinParts([formatMaximumLoad(scaffold.loadClass), tag.certificate?.restrictions])}
        />
        {tag.handedOverAt !== null && (
          <ListRow
            icon="handshake-outline"
            title={`Handed over ${formatInstant(tag.handedOverAt, 'D MMM YYYY')}`}
            subtitle={joinParts([
              priorInspectionDate && `Earlier inspection on ${formatDate(priorInspectionDate)}`,
              struckAt && `Struck ${formatInstant(struckAt, 'D MMM YYYY')}`,
            ])}
          />
        )}
        {drawing && (
          <ListRow
            icon="pencil-ruler"
            title={getDrawingTitle(drawing)}
            subtitle={`Drawing, revision ${drawing.revision}`}
            onPress={() => navigation.navigate('Drawing', { drawingId: drawing.id })}
          />
        )}
        <ListRow
          icon="account-check-outline"
          tone={!inspector && tag.dueDate ? 'warning' : 'neutral'}
          title={inspector?.name ?? 'No inspector'}
          subtitle={inspector ? 'Inspects this job' : 'Nobody is named to inspect this job'}
          onPress={isOffice ? () => setIsChoosingInspector(true) : undefined}
        />
      </RowCard>
      {tag.dueDate !== null && !scaffold.tagFitted && (
        <Card>
          <CheckboxField
            label="Tag fitted"
            hint="Tick this once the printed tag is on the scaffold."
            value={false}
            onChange={(tagFitted) => saveRecord('scaffolds', scaffold.id, { tagFitted })}
          />
        </Card>
      )}
      <SiteContactButtons job={job} />
      {isChoosingInspector && <InspectorPicker job={job} onClose={() => setIsChoosingInspector(false)} />}
    </Section>
  );
}
