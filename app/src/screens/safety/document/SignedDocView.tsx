import { Button, ListRow, Notice, RowCard, StatusTag, SummaryColumns } from '@/components/common';
import { ShareDocumentSheet } from '@/components/documents/ShareDocumentSheet';
import { Screen } from '@/components/frame';
import { MessageLog } from '@/components/records/MessageLog';
import { buildVoidItem } from '@/components/records/recordMenu';
import { VoidNotice } from '@/components/records/VoidNotice';
import { useIsOffice } from '@/hooks/useAccount';
import { useRecord, useRecordsWhere } from '@/hooks/useRecords';
import { useAppNavigation } from '@/navigation/hooks';
import { formatDate } from '@soleboard/core/rules/calendar';
import { joinParts } from '@soleboard/core/rules/text';
import { safetyForms } from '@soleboard/core/safety/forms/registry';
import {
  formatSafetyReference,
  getSafetyDocDate,
  getSafetyStatus,
  getSummary,
  listOutcomes,
  type SafetyDoc,
} from '@soleboard/core/safety/safetyDoc';
import { useState, type ReactElement } from 'react';
import { createStatus, kindStyles } from '../kindStyles';
import { OutcomeNotice } from '../OutcomeNotice';
import { DocAnswers } from './DocAnswers';
import { FollowUpSection } from './FollowUpSection';
import { SignatureSection } from './SignatureSection';

function VariantNotice({ safetyDoc }: { safetyDoc: SafetyDoc }): ReactElement | null {
  const navigation = useAppNavigation();
  const [variant] = useRecordsWhere('safetyDocs', 'variantOfId', safetyDoc.id);
  const safetyDocId = safetyDoc.variantOfId ?? variant?.id;
  if (!safetyDocId) return null;
  return (
    <Notice
      tone="warning"
      title="Two versions were signed"
      message="This was signed on two devices with different answers. Both are kept, and the office can void one."
    >
      <Button
        variant="secondary"
        label="Open the other"
        onPress={() => navigation.replace('SafetyDoc', { safetyDocId })}
      />
    </Notice>
  );
}

export function SignedDocView({ safetyDoc }: { safetyDoc: SafetyDoc }): ReactElement {
  const { id, kind, voidedAt } = safetyDoc;
  const navigation = useAppNavigation();
  const isOffice = useIsOffice();
  const job = useRecord('jobs', safetyDoc.jobId);
  const [isSharing, setIsSharing] = useState(false);
  const address = { collection: 'safetyDocs', id } as const;
  const summary = (
    <>
      <RowCard>
        <ListRow
          icon={kindStyles[kind].icon}
          tone={kindStyles[kind].tone}
          title={
            safetyDoc.parties?.job?.siteAddress ?? job?.siteAddress ?? (getSummary(safetyDoc) || safetyForms[kind].name)
          }
          subtitle={joinParts([formatSafetyReference(safetyDoc), formatDate(getSafetyDocDate(safetyDoc))])}
          trailing={<StatusTag {...createStatus(getSafetyStatus(safetyDoc))} />}
        />
      </RowCard>
      <VoidNotice record={safetyDoc} />
      {!voidedAt && listOutcomes(safetyDoc).map((outcome) => <OutcomeNotice key={outcome.label} outcome={outcome} />)}
      {kind === 'accident' && (
        <Notice tone="neutral" icon="lock-outline" message="Only the office and the author can read this report." />
      )}
      <VariantNotice safetyDoc={safetyDoc} />
      <SignatureSection safetyDoc={safetyDoc} />
      <FollowUpSection safetyDoc={safetyDoc} />
      <MessageLog recordId={id} jobId={safetyDoc.jobId} />
    </>
  );

  return (
    <Screen
      title={safetyForms[kind].name}
      actions={[
        { label: 'View PDF', icon: 'file-pdf-box', onPress: () => navigation.navigate('Document', address) },
        { label: 'Share', icon: 'share-variant-outline', onPress: () => setIsSharing(true) },
      ]}
      menu={[
        job && {
          label: 'Open job',
          icon: 'briefcase-outline',
          onPress: () => navigation.navigate('Job', { jobId: job.id, tab: 'safety' }, { pop: true }),
        },
        job &&
          kind === 'rams' && {
            label: 'Start a new revision',
            hint: 'Copies this RAMS for you to change',
            icon: 'content-copy',
            onPress: () => navigation.navigate('NewSafetyDoc', { kind, jobId: job.id, templateId: id }),
          },
        isOffice && !voidedAt && buildVoidItem('safetyDocs', id),
      ]}
    >
      <SummaryColumns summary={summary}>
        <DocAnswers safetyDoc={safetyDoc} />
      </SummaryColumns>
      {isSharing && <ShareDocumentSheet address={address} onClose={() => setIsSharing(false)} />}
    </Screen>
  );
}
