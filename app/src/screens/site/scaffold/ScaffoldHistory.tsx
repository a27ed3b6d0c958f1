import { Button, ListRow, RowCard, Section, StatusTag } from '@/components/common';
import { alterationIcons } from '@/components/site/tagStatus';
import { usePagedItems } from '@/hooks/usePagedItems';
import { useRecord, useRecordMap, useRecordsWhere } from '@/hooks/useRecords';
import { useAppNavigation } from '@/navigation/hooks';
import type { Tone } from '@/theme';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { alterationLabels } from '@soleboard/core/site/tagWording';
import { joinParts } from '@soleboard/core/rules/text';
import { orderBy } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { InspectionRow } from '../inspection/InspectionRow';
import { AlterationDetailSheet } from './AlterationDetailSheet';

function getAlterationTone({ kind, voidedAt }: RecordOf<'alterations'>): Tone {
  if (voidedAt) return 'neutral';
  return kind === 'unsafe' ? 'danger' : 'warning';
}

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
  const [openAlterationId, setOpenAlterationId] = useState<string | null>(null);
  const openAlteration = useRecord('alterations', openAlterationId);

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
        tone={getAlterationTone(alteration)}
        title={joinParts([alterationLabels[alteration.kind], alteration.note], ': ')}
        subtitle={joinParts([formatInstant(alteration.date), users.get(alteration.createdBy ?? '')?.name])}
        trailing={alteration.voidedAt ? <StatusTag label="Void" tone="neutral" icon="cancel" /> : undefined}
        onPress={() => setOpenAlterationId(alteration.id)}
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
      {openAlteration && (
        <AlterationDetailSheet alteration={openAlteration} onClose={() => setOpenAlterationId(null)} />
      )}
    </Section>
  );
}
