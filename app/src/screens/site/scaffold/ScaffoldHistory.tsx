import { Button, ListRow, RowCard, Section } from '@/components/common';
import { alterationIcons } from '@/components/site/tagStatus';
import { usePagedItems } from '@/hooks/usePagedItems';
import { useRecordMap, useRecordsWhere } from '@/hooks/useRecords';
import { useAppNavigation } from '@/navigation/hooks';
import { saveRecord } from '@/services/recordService';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { alterationLabels } from '@soleboard/core/site/tagWording';
import { joinParts } from '@soleboard/core/rules/text';
import { orderBy } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { EditTextSheet } from '../common/EditTextSheet';
import { InspectionRow } from '../inspection/InspectionRow';

type Alteration = RecordOf<'alterations'>;

function describeHandover({
  signedAt,
  createdAt,
  voidedAt,
  clientSignedAt,
  signerName,
}: RecordOf<'handovers'>): string {
  const outstanding = voidedAt ? 'Void' : !clientSignedAt && 'Client still to sign';
  return joinParts([formatInstant(signedAt ?? createdAt), outstanding || signerName]);
}

/** A scaffold's handovers, inspections and alterations, newest first. */
export function ScaffoldHistory({ scaffoldId }: { scaffoldId: string }): ReactElement {
  const navigation = useAppNavigation();
  const users = useRecordMap('users');
  const [editedAlteration, setEditedAlteration] = useState<Alteration | null>(null);

  const inspections = useRecordsWhere('inspections', 'scaffoldId', scaffoldId).map((inspection) => ({
    date: inspection.date,
    element: <InspectionRow key={inspection.id} inspection={inspection} />,
  }));
  const handovers = useRecordsWhere('handovers', 'scaffoldId', scaffoldId).map((handover) => ({
    date: handover.signedAt,
    element: (
      <ListRow
        key={handover.id}
        icon="handshake-outline"
        tone="info"
        title="Handover certificate"
        subtitle={describeHandover(handover)}
        onPress={() => navigation.navigate('Handover', { handoverId: handover.id })}
      />
    ),
  }));
  const alterations = useRecordsWhere('alterations', 'scaffoldId', scaffoldId).map((alteration) => ({
    date: alteration.date,
    element: (
      <ListRow
        key={alteration.id}
        icon={alterationIcons[alteration.kind]}
        tone={alteration.kind === 'unsafe' ? 'danger' : 'warning'}
        title={joinParts([alterationLabels[alteration.kind], alteration.note], ': ')}
        subtitle={joinParts([formatInstant(alteration.date), users.get(alteration.createdBy ?? '')?.name])}
        onPress={() => setEditedAlteration(alteration)}
      />
    ),
  }));
  const { visibleItems, showMore } = usePagedItems(
    orderBy([...inspections, ...handovers, ...alterations], 'date', 'desc'),
  );

  return (
    <Section title="History">
      <RowCard>
        {visibleItems.map(({ element }) => element)}
        {visibleItems.length === 0 && (
          <ListRow
            icon="history"
            title="Nothing recorded yet"
            subtitle="The handover, inspections and alterations appear here."
          />
        )}
      </RowCard>
      {showMore && <Button variant="secondary" label="Show earlier" onPress={showMore} />}
      {editedAlteration && (
        <EditTextSheet
          title={alterationLabels[editedAlteration.kind]}
          label="Details"
          initialText={editedAlteration.note}
          onSave={(note) => saveRecord('alterations', editedAlteration.id, { note })}
          onClose={() => setEditedAlteration(null)}
        />
      )}
    </Section>
  );
}
