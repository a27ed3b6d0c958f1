import { Card, PanelColumns, Section, Stack } from '@/components/common';
import { ShareDocumentSheet } from '@/components/documents/ShareDocumentSheet';
import { MissingRecordScreen, Screen } from '@/components/frame';
import { MessageLog } from '@/components/records/MessageLog';
import { buildVoidItem } from '@/components/records/recordMenu';
import { VoidNotice } from '@/components/records/VoidNotice';
import { useIsOffice } from '@/hooks/useAccount';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/types';
import { useState, type ReactElement } from 'react';
import { QueuedNotice } from '../common/QueuedNotice';
import { ChecklistSummary, SignatureRow } from '../common/ReportParts';
import { ScaffoldHeading } from '../common/ScaffoldHeading';
import { InspectionFindings } from './InspectionFindings';

const voidMessages = {
  safe: 'It is kept and marked void, and no longer counts for the tag. This cannot be undone.',
  unsafe: 'It is kept and marked void. Only a new inspection clears DO NOT USE from the tag.',
};

export function InspectionScreen({ route, navigation }: ScreenProps<'Inspection'>): ReactElement {
  const inspection = useRecord('inspections', route.params.inspectionId);
  const job = useRecord('jobs', inspection?.jobId);
  const isOffice = useIsOffice();
  const [isSharing, setIsSharing] = useState(false);
  if (!inspection?.scaffold) return <MissingRecordScreen label="inspection" />;

  const { id, scaffoldId } = inspection;
  const address = { collection: 'inspections', id } as const;
  return (
    <Screen
      title="Inspection report"
      actions={[
        { label: 'View PDF', icon: 'file-pdf-box', onPress: () => navigation.navigate('Document', address) },
        { label: 'Send to client', icon: 'send-outline', onPress: () => setIsSharing(true) },
      ]}
      menu={[isOffice && !inspection.voidedAt && buildVoidItem('inspections', id, voidMessages[inspection.result])]}
    >
      <VoidNotice record={inspection} />
      <QueuedNotice record={inspection} />
      <ScaffoldHeading
        scaffold={inspection.scaffold}
        siteAddress={job?.siteAddress}
        onPress={() => navigation.navigate('Scaffold', { scaffoldId }, { pop: true })}
      />
      <PanelColumns>
        <Stack gap="xl">
          <Section title="Result">
            <InspectionFindings inspection={inspection} />
          </Section>
          <Section title="Signed">
            <Card>
              <SignatureRow
                name={inspection.inspectorName}
                capacity={inspection.inspectorPosition}
                signedAt={inspection.signedAt}
                mediaKey={inspection.signature}
              />
            </Card>
          </Section>
          <MessageLog recordId={id} />
        </Stack>
        {inspection.items.length > 0 && <ChecklistSummary items={inspection.items} />}
      </PanelColumns>
      {isSharing && <ShareDocumentSheet address={address} onClose={() => setIsSharing(false)} />}
    </Screen>
  );
}
