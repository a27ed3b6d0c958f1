import { AppText, Card, ListRow, RowCard, Section } from '@/components/common';
import { ShareDocumentSheet } from '@/components/documents/ShareDocumentSheet';
import { Screen } from '@/components/frame';
import { MediaImage } from '@/components/media/MediaImage';
import { MessageLog } from '@/components/records/MessageLog';
import { buildVoidItem } from '@/components/records/recordMenu';
import { useIsOffice } from '@/hooks/useAccount';
import { useAppNavigation } from '@/navigation/hooks';
import { sizes } from '@/theme';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { listJobIds, type Timesheet } from '@soleboard/core/timesheets/hours';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { WorkerWeek } from '../useTeamWeek';
import { HoursGrid } from './HoursGrid';
import { VoidedVersions, WeekHeading } from './WeekParts';

const VOID_MESSAGE = 'It is kept with its PDF and marked void. The week can then be entered and signed off again.';

export function SignedTimesheet({ week, timesheet }: { week: WorkerWeek; timesheet: Timesheet }): ReactElement {
  const { id, weekStart, days, jobNames, note, signedAt, signerName, signatureKey } = timesheet;
  const navigation = useAppNavigation();
  const isOffice = useIsOffice();
  const [isSharing, setIsSharing] = useState(false);
  const address = { collection: 'timesheets', id } as const;

  return (
    <Screen
      title="Timesheet"
      menu={[isOffice && buildVoidItem('timesheets', id, VOID_MESSAGE)]}
      actions={[
        { label: 'View PDF', icon: 'file-pdf-box', onPress: () => navigation.navigate('Document', address) },
        { label: 'Share', icon: 'share-variant-outline', onPress: () => setIsSharing(true) },
      ]}
    >
      <WeekHeading week={week} />
      <HoursGrid weekStart={weekStart} entries={days} jobIds={listJobIds(days)} jobNames={jobNames} />
      {note.trim() !== '' && (
        <Section title="Note">
          <Card>
            <AppText>{note}</AppText>
          </Card>
        </Section>
      )}
      <RowCard>
        <ListRow
          icon="lock-outline"
          tone="good"
          title={`Signed off by ${signerName}`}
          subtitle={signedAt && formatInstant(signedAt)}
          trailing={
            signatureKey ? (
              <MediaImage mediaKey={signatureKey} label="Signature" fit="contain" style={styles.signature} />
            ) : null
          }
        />
      </RowCard>
      <AppText variant="small">
        {`This week is locked. To correct it, ${isOffice ? 'void it' : 'ask the office to void it,'} and enter it again.`}
      </AppText>
      <VoidedVersions timesheets={week.voidedTimesheets} />
      <MessageLog recordId={id} />
      {isSharing && <ShareDocumentSheet address={address} onClose={() => setIsSharing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ signature: { width: sizes.textArea, height: sizes.touch } });
