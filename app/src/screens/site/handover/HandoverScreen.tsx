import { Button, Card, Notice, PanelColumns, Section, Stack } from '@/components/common';
import { ShareDocumentSheet } from '@/components/documents/ShareDocumentSheet';
import { PhotoStrip } from '@/components/fields';
import { MissingRecordScreen, Screen } from '@/components/frame';
import { MessageLog } from '@/components/records/MessageLog';
import { buildVoidItem } from '@/components/records/recordMenu';
import { VoidNotice } from '@/components/records/VoidNotice';
import { useIsOffice, useUser } from '@/hooks/useAccount';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/types';
import { HANDOVER_ROLES } from '@soleboard/core/records/site/handover';
import { describeClientSigning, listHandoverFacts } from '@soleboard/core/site/reportFacts';
import { useState, type ReactElement } from 'react';
import { QueuedNotice } from '../common/QueuedNotice';
import { ChecklistSummary, FactList, SignatureRow } from '../common/ReportParts';
import { ScaffoldHeading } from '../common/ScaffoldHeading';
import { CountersignSheet } from './CountersignSheet';

const VOID_MESSAGE =
  'It is kept and marked void. Unless the scaffold has another certificate, its tag goes back to NOT HANDED OVER.';

export function HandoverScreen({ route, navigation }: ScreenProps<'Handover'>): ReactElement {
  const handover = useRecord('handovers', route.params.handoverId);
  const job = useRecord('jobs', handover?.jobId);
  const { role } = useUser();
  const isOffice = useIsOffice();
  const [openSheet, setOpenSheet] = useState<'share' | 'countersign' | null>(null);
  if (!handover?.scaffold) return <MissingRecordScreen label="certificate" />;

  const { id, scaffoldId, loadClass } = handover;
  const address = { collection: 'handovers', id } as const;
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Screen
      title="Handover certificate"
      actions={[
        { label: 'View PDF', icon: 'file-pdf-box', onPress: () => navigation.navigate('Document', address) },
        { label: 'Send to client', icon: 'send-outline', onPress: () => setOpenSheet('share') },
      ]}
      menu={[isOffice && !handover.voidedAt && buildVoidItem('handovers', id, VOID_MESSAGE)]}
    >
      <VoidNotice record={handover} />
      <QueuedNotice record={handover} />
      {!handover.clientSignedAt && !handover.voidedAt && (
        <Notice
          tone="info"
          icon="draw-pen"
          title="The client has not signed yet"
          message="They can read and sign it on their own phone."
        >
          {HANDOVER_ROLES.includes(role) && (
            <Button
              variant="secondary"
              icon="link-variant"
              label="Send link to sign"
              onPress={() => setOpenSheet('countersign')}
            />
          )}
        </Notice>
      )}
      <ScaffoldHeading
        scaffold={{ ...handover.scaffold, loadClass }}
        siteAddress={job?.siteAddress}
        onPress={() => navigation.navigate('Scaffold', { scaffoldId }, { pop: true })}
      />
      <PanelColumns>
        <Section title="Loading and use">
          <Card>
            <FactList facts={listHandoverFacts(handover)} />
            {handover.photoKeys.length > 0 && <PhotoStrip label="Photos" value={handover.photoKeys} />}
          </Card>
        </Section>
        <Stack gap="xl">
          <Section title="Signed">
            <Card>
              <SignatureRow
                name={handover.signerName}
                capacity={handover.signerPosition}
                signedAt={handover.signedAt}
                mediaKey={handover.signature}
              />
              {handover.clientSignedAt !== null && (
                <SignatureRow
                  name={handover.clientName}
                  capacity={describeClientSigning(handover)}
                  signedAt={handover.clientSignedAt}
                  mediaKey={handover.clientSignature}
                />
              )}
            </Card>
          </Section>
          <ChecklistSummary items={handover.items} />
          <MessageLog recordId={id} />
        </Stack>
      </PanelColumns>
      {openSheet === 'share' && <ShareDocumentSheet address={address} onClose={closeSheet} />}
      {openSheet === 'countersign' && <CountersignSheet handover={handover} onClose={closeSheet} />}
    </Screen>
  );
}
