import { Card, ListRow, Notice, PanelColumns, RowCard, Section, Stack } from '@/components/common';
import { ShareDocumentSheet } from '@/components/documents/ShareDocumentSheet';
import { PhotoStrip } from '@/components/fields';
import { Screen, type MenuItems } from '@/components/frame';
import { MediaImage } from '@/components/media/MediaImage';
import { MessageLog } from '@/components/records/MessageLog';
import { buildVoidItem } from '@/components/records/recordMenu';
import { VoidNotice } from '@/components/records/VoidNotice';
import { useCompany } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { useRecord, useRecordsWhere } from '@/hooks/useRecords';
import { useAppNavigation } from '@/navigation/hooks';
import { queueAction } from '@/services/recordService';
import { sizes } from '@/theme';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatDate } from '@soleboard/core/rules/calendar';
import { joinParts } from '@soleboard/core/rules/text';
import { describeCancellation } from '@soleboard/core/terms/cancellationDate';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CancellationSheet } from './CancellationSheet';
import { TermsSummaryCard } from './TermsSummaryCard';
import { TermsWording } from '@/components/terms/TermsWording';

type SignedTerms = RecordOf<'hireTerms'> & { signedAt: string };

function CancelledNotice({ terms }: { terms: SignedTerms }): ReactElement | null {
  const recorder = useRecord('users', terms.cancelledBy);
  if (!terms.cancelledOn) return null;
  const lines = [
    describeCancellation(terms.cancelledOn, terms.cancelUntil),
    terms.cancellationNote,
    recorder && `Recorded by ${recorder.name}.`,
  ];
  return (
    <Notice
      tone="danger"
      icon="close-circle"
      title={`The client cancelled on ${formatDate(terms.cancelledOn)}`}
      message={joinParts(lines, '\n')}
    />
  );
}

function SignedCopySection({ terms }: { terms: SignedTerms }): ReactElement {
  const navigation = useAppNavigation();
  const address = { collection: 'hireTerms', id: terms.id } as const;
  const signatureKey = terms.evidence?.signatureKey;
  return (
    <Section title="Signed copy">
      <RowCard>
        <ListRow
          title="Signed PDF"
          subtitle={terms.cancelUntil ? 'With the cancellation notice and form' : 'With the record of signing'}
          icon="file-check-outline"
          tone="good"
          onPress={() => navigation.navigate('Document', address)}
        />
        {terms.scanPdfKey !== null && (
          <ListRow
            title="Scan of the paper"
            icon="paperclip"
            onPress={() => navigation.navigate('Document', { ...address, scan: 'true' })}
          />
        )}
        {signatureKey ? (
          <MediaImage mediaKey={signatureKey} label="Client’s signature" fit="contain" style={styles.signature} />
        ) : null}
      </RowCard>
      {terms.scanKeys.length > 0 && (
        <Card>
          <PhotoStrip label="The signed paper" value={terms.scanKeys} />
        </Card>
      )}
    </Section>
  );
}

export function SignedTermsScreen({ terms, job }: { terms: SignedTerms; job: RecordOf<'jobs'> }): ReactElement {
  const navigation = useAppNavigation();
  const company = useCompany();
  const { isWide } = useLayout();
  const [openSheet, setOpenSheet] = useState<'share' | 'cancellation' | null>(null);
  const isBooked = useRecordsWhere('bookings', 'jobId', job.id).some((booking) => booking.status !== 'cancelled');
  const needsBooking = !terms.voidedAt && !terms.cancelled && !isBooked;

  const reinstateTerms = async (): Promise<void> => {
    await queueAction('hireTerms', terms.id, {
      action: 'reinstate',
      label: 'Client’s cancellation removed',
      preview: { cancelled: false, cancelledOn: null },
    });
  };
  const menu: MenuItems = [
    terms.cancelled
      ? {
          label: 'Undo the cancellation',
          hint: 'Cancelled bookings stay cancelled',
          icon: 'undo',
          onPress: reinstateTerms,
        }
      : {
          label: 'Record a cancellation',
          hint: 'The client has told you they are cancelling',
          icon: 'calendar-remove-outline',
          onPress: () => setOpenSheet('cancellation'),
        },
    buildVoidItem('hireTerms', terms.id),
  ];

  return (
    <Screen
      title="Hire terms"
      subtitle={job.siteAddress}
      menu={terms.voidedAt ? [] : menu}
      actions={[
        !needsBooking && {
          label: 'Open job',
          onPress: () => navigation.navigate('Job', { jobId: job.id, tab: 'terms' }, { pop: true }),
        },
        { label: 'Share PDF', icon: 'share-variant-outline', onPress: () => setOpenSheet('share') },
        needsBooking && {
          label: 'Book a gang',
          icon: 'calendar-outline',
          onPress: () => navigation.navigate('BookingForm', { jobId: job.id }),
        },
      ]}
    >
      <VoidNotice record={terms} />
      <CancelledNotice terms={terms} />
      <PanelColumns>
        <Stack gap="lg">
          <TermsSummaryCard terms={terms} />
          <SignedCopySection terms={terms} />
          <MessageLog recordId={terms.id} />
        </Stack>
        <TermsWording
          termsText={terms.termsText}
          charges={terms.charges}
          company={terms.parties?.company ?? company}
          isPrivate={terms.cancelUntil !== null}
          isCollapsible={!isWide}
        />
      </PanelColumns>
      {openSheet === 'share' && (
        <ShareDocumentSheet address={{ collection: 'hireTerms', id: terms.id }} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'cancellation' && <CancellationSheet terms={terms} job={job} onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ signature: { height: sizes.textArea } });
